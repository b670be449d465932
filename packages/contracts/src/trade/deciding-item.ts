import Big from 'big.js';
import { bestCase, stakesOf, totalsIn, worstCase, type Case, type Doubt } from './cases';
import type { Judgement } from './judge';
import { plusItem, verdictOf, ZERO, type Totals } from './outcome';
import type { Span } from './priced-lines';

/** The trade is a `verdict` when the item is worth more (`above`) or less than `price`. */
export interface Tip {
  verdict: 'WIN' | 'LOSS';
  when: 'above' | 'below';
  /** To four digits or to the unit, whichever is finer, and rounded so that the tip stays true. */
  price: Big;
}

export interface DecidingItem extends Span {
  itemId: string;
  /** By price. Empty where no item can tip the trade alone, and this one only swings it most. */
  tips: Tip[];
  /** Where the other disputed prices stand meanwhile, or null if there are none. */
  others: 'middle' | 'worst' | 'best' | null;
}

const middleCase: Case = ({ consensus, low, high }) => consensus ?? low.plus(high).times(0.5);
const swing = ({ low, high, give, get }: Doubt) => high.minus(low).times(Math.abs(get - give));

/** The disputed item that makes a trade UNCERTAIN. Null where a dispute is not the cause. */
export function decidingItem(judgement: Judgement): DecidingItem | null {
  const { verdict, withoutPrice, lines, marginPct } = judgement;
  const stakes = verdict === 'UNCERTAIN' && withoutPrice.length === 0 ? stakesOf(lines) : null;
  const suspects = [...(stakes?.doubts ?? [])].sort((a, b) => swing(b).cmp(swing(a)));
  const [widest] = suspects;
  if (!stakes || !widest) return null;

  const cases = { middle: middleCase, worst: worstCase(stakes), best: bestCase(stakes) };
  for (const others of ['middle', 'worst', 'best'] as const) {
    for (const suspect of suspects) {
      const rest = totalsIn(stakes, (doubt) => (doubt === suspect ? ZERO : cases[others](doubt)));
      const tips = tipsOf(suspect, rest, marginPct);
      if (tips.length === 0) continue;
      return { ...suspect, tips, others: suspects.length > 1 ? others : null };
    }
  }
  return { ...widest, tips: [], others: 'middle' };
}

/** Each edge of the margin that the trade crosses as one price goes from its low to its high. */
function tipsOf(doubt: Doubt, rest: Totals, marginPct: number): Tip[] {
  const atLow = verdictOf(plusItem(rest, doubt, doubt.low), marginPct);
  const atHigh = verdictOf(plusItem(rest, doubt, doubt.high), marginPct);
  if (atLow === atHigh) return [];
  const ends = [
    { verdict: atLow, when: 'below' },
    { verdict: atHigh, when: 'above' },
  ] as const;
  return ends.flatMap(({ verdict, when }) => {
    if (verdict === 'FAIR') return [];
    // Solves get = ratio × give for the item's price.
    const ratio = new Big(verdict === 'WIN' ? marginPct : -marginPct).times(0.01).plus(1);
    const slope = new Big(doubt.get).minus(ratio.times(doubt.give));
    const price = ratio.times(rest.give).minus(rest.get).div(slope);
    const rounding = when === 'above' ? Big.roundUp : Big.roundDown;
    return { verdict, when, price: price.prec(Math.max(4, price.e + 1), rounding) };
  });
}
