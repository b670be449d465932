import type { Catalogue } from '../catalogue';
import { splitItemId } from '../core';
import { likelyAdditions, type Addition } from './additions';
import { bestCase, stakesOf, totalsIn, worstCase, type Stakes } from './cases';
import type { Judgement, TradeFigures } from './judge';
import type { TradeSide } from './lines';
import { verdictOf } from './outcome';
import type { Span } from './priced-lines';

export interface EvenUp {
  /** The side that is short. */
  side: TradeSide;
  missing: Span;
  /** False where the lists differ by more than the margin, so that nothing can make it FAIR. */
  possible: boolean;
  /** Any one of these makes the trade FAIR. */
  additions: Addition[];
}

/** A row of the user's inventory. */
interface Holding {
  itemId: string;
  kind: 'owned' | 'wanted';
  quantity: number;
}

const MAX_ADDITIONS = 5;
/** Keeps an addition that lands just on the margin from being lost to rounding. */
const SLACK = 1e-9;

/** How to make a WIN or a LOSS fair. Null for any other verdict. */
export function evenUp(
  { verdict, figures, lines, marginPct }: Judgement,
  catalogue: Catalogue,
  now: number,
  holdings: readonly Holding[] = [],
): EvenUp | null {
  const stakes = verdict === 'WIN' || verdict === 'LOSS' ? stakesOf(lines) : null;
  if (!stakes || !figures) return null;
  const side = verdict === 'LOSS' ? 'get' : 'give';
  const { diff } = figures;
  const missing = side === 'give' ? diff : { low: diff.high.abs(), high: diff.low.abs() };
  const worth = fairWorth(figures, side, marginPct / 100);
  if (worth.low > worth.high) return { side, missing, possible: false, additions: [] };

  const mine = new Map(
    holdings
      .filter(({ kind }) => kind === (side === 'give' ? 'owned' : 'wanted'))
      .map(({ itemId, quantity }) => [itemId, quantity]),
  );
  const byFamily = new Map<string, Addition>();
  for (const addition of likelyAdditions({ side, worth, lines, mine }, catalogue, now)) {
    const { familyId } = splitItemId(addition.itemId);
    if (byFamily.has(familyId) || !isFair(stakesOf([addition], stakes), marginPct)) continue;
    if (byFamily.set(familyId, addition).size === MAX_ADDITIONS) break;
  }
  return { side, missing, possible: true, additions: [...byFamily.values()] };
}

/** The least and the most that can join a side with both cases ending inside the margin. */
function fairWorth({ worst, best }: TradeFigures, side: TradeSide, margin: number): Span<number> {
  const [behind, ahead] = side === 'get' ? [worst, best] : [best, worst];
  const edge = side === 'get' ? -margin : margin;
  const needed = (totals: typeof worst, ratio: number) => {
    const [give, get] = [totals.give.toNumber(), totals.get.toNumber()];
    return side === 'get' ? give * ratio - get : get / Math.max(ratio, SLACK) - give;
  };
  return {
    low: needed(behind, 1 + edge) * (1 - SLACK),
    high: needed(ahead, 1 - edge) * (1 + SLACK),
  };
}

const isFair = (stakes: Stakes | null, marginPct: number): boolean =>
  stakes !== null &&
  [worstCase, bestCase].every(
    (pick) => verdictOf(totalsIn(stakes, pick(stakes)), marginPct) === 'FAIR',
  );
