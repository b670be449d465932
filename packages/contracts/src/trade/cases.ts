import Big from 'big.js';
import { NOTHING, plusItem, ZERO, type Counts, type Totals } from './outcome';
import type { PricedLine, Span } from './priced-lines';

/** An item whose price is in doubt. Whatever it is worth, it is worth the same on both sides. */
export interface Doubt extends Counts, Span {
  itemId: string;
  consensus: Big | null;
}

/** A trade as the totals of its settled lines, and the items in doubt. */
export interface Stakes {
  settled: Totals;
  doubts: Doubt[];
}

/** A price for each item in doubt. */
export type Case = (doubt: Doubt) => Big;

/** Null if a line has no price at all. An expired line stands at its last known range. */
export function stakesOf(lines: readonly PricedLine[], onTopOf?: Stakes): Stakes | null {
  let settled = onTopOf?.settled ?? NOTHING;
  const doubts = new Map(onTopOf?.doubts.map((doubt) => [doubt.itemId, doubt]));
  for (const { side, quantity, value } of lines) {
    const { itemId, consensus, low, high, disputed } = value;
    if (low === null || high === null) return null;
    if (consensus !== null && !disputed) {
      settled = plusItem(settled, { [side]: quantity }, new Big(consensus));
      continue;
    }
    const doubt = doubts.get(itemId) ?? {
      itemId,
      give: 0,
      get: 0,
      low: new Big(low),
      high: new Big(high),
      consensus: consensus === null ? null : new Big(consensus),
    };
    doubts.set(itemId, { ...doubt, [side]: doubt[side] + quantity });
  }
  return { settled, doubts: [...doubts.values()] };
}

export const totalsIn = ({ settled, doubts }: Stakes, priceOf: Case): Totals =>
  doubts.reduce((totals, doubt) => plusItem(totals, doubt, priceOf(doubt)), settled);

/** The lows and highs that give the user the lowest percentage. */
export const worstCase = (stakes: Stakes): Case => leaningTo('give', 'get', stakes);

export const bestCase = (stakes: Stakes): Case => leaningTo('get', 'give', stakes);

/**
 * The case with the greatest ratio of `heavy` to `light`. Raising an item pulls that ratio towards
 * the item's own ratio of counts, so the items worth raising are those that lean furthest: it is
 * enough to raise them in that order and keep the best step.
 */
function leaningTo(heavy: keyof Counts, light: keyof Counts, stakes: Stakes): Case {
  const raised = new Set(stakes.doubts.filter((doubt) => doubt[light] === 0));
  const priceOf: Case = (doubt) => (raised.has(doubt) ? doubt.high : doubt.low);
  const onBothSides = stakes.doubts
    .filter((doubt) => doubt.give > 0 && doubt.get > 0)
    .sort((a, b) => b[heavy] * a[light] - a[heavy] * b[light]);
  if (onBothSides.length === 0) return priceOf;

  let totals = totalsIn(stakes, priceOf);
  let record = asRatio(totals);
  let steps = 0;
  onBothSides.forEach((doubt, at) => {
    totals = plusItem(totals, doubt, doubt.high.minus(doubt.low));
    const ratio = asRatio(totals);
    if (ratio[heavy].times(record[light]).lte(record[heavy].times(ratio[light]))) return;
    record = ratio;
    steps = at + 1;
  });
  for (const doubt of onBothSides.slice(0, steps)) raised.add(doubt);
  return priceOf;
}

const EVEN: Totals = { give: new Big(1), get: new Big(1) };

/** Nothing for nothing is an even trade. */
const asRatio = (totals: Totals): Totals =>
  totals.give.eq(ZERO) && totals.get.eq(ZERO) ? EVEN : totals;
