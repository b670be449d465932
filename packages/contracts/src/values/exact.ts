import Big from 'big.js';

// Each figure stands for the decimal that it prints as. Doubles settle the cases in which they
// cannot be wrong, which is nearly all of them, and big.js the rest.

const MILLION = 1e6;

/** A figure as a whole number of millionths, or NaN if it is too large or too fine for that. */
function millionths(value: number): number {
  const scaled = Math.round(value * MILLION);
  return scaled / MILLION === value && Math.abs(scaled) < 1e15 ? scaled : NaN;
}

export function exactSum(a: number, b: number): number {
  if (Number.isSafeInteger(a) && Number.isSafeInteger(b)) return a + b;
  const sum = millionths(a) + millionths(b);
  return Number.isNaN(sum) ? new Big(a).plus(b).toNumber() : sum / MILLION;
}

export function median(values: readonly number[]): number {
  const sorted = values.length > 2 ? [...values].sort((a, b) => a - b) : values;
  const below = sorted[(sorted.length - 1) >> 1];
  const above = sorted[sorted.length >> 1];
  if (below === undefined || above === undefined) throw new RangeError('No values have a median');
  return below === above ? below : exactSum(below, above) / 2;
}

/** Whether `a` and `b` are further apart than `share` of `base`. */
export function furtherApart(a: number, b: number, share: number, base: number): boolean {
  const excess = Math.abs(a - b) - share * base;
  if (Math.abs(excess) > (a + b) * 1e-12) return excess > 0;
  return new Big(a).minus(b).abs().gt(new Big(base).times(share));
}
