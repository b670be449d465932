import Big from 'big.js';

export type FirmVerdict = 'WIN' | 'FAIR' | 'LOSS';
export type Verdict = FirmVerdict | 'UNCERTAIN';

export interface Totals {
  give: Big;
  get: Big;
}

/** How many of one item stand on each side. */
export interface Counts {
  give: number;
  get: number;
}

/** A trade at one set of prices. */
export interface Outcome extends Totals {
  verdict: FirmVerdict;
  diff: Big;
  /** Null where something is got for nothing. */
  pct: Big | null;
}

export const ZERO = new Big(0);
export const NOTHING: Totals = { give: ZERO, get: ZERO };

export const plusItem = (totals: Totals, counts: Partial<Counts>, price: Big): Totals => ({
  give: counts.give ? totals.give.plus(price.times(counts.give)) : totals.give,
  get: counts.get ? totals.get.plus(price.times(counts.get)) : totals.get,
});

/** Compares without dividing, so that a trade exactly on the margin is fair. */
export function verdictOf({ give, get }: Totals, marginPct: number): FirmVerdict {
  const diff = get.minus(give);
  if (diff.abs().times(100).lte(give.times(marginPct))) return 'FAIR';
  return diff.gt(ZERO) ? 'WIN' : 'LOSS';
}

export function outcomeOf({ give, get }: Totals, marginPct: number): Outcome {
  const diff = get.minus(give);
  const forNothing = diff.eq(ZERO) ? ZERO : null;
  const pct = give.eq(ZERO) ? forNothing : diff.times(100).div(give);
  return { give, get, verdict: verdictOf({ give, get }, marginPct), diff, pct };
}
