import Big from 'big.js';
import { ageOf, type ItemValue } from '../values';
import { createTally } from './tally';
import type { Holding } from './holdings';

export interface PricedHolding extends Holding {
  value: ItemValue;
}

/** The ends are equal where the lists agree. */
export interface Worth {
  low: Big;
  high: Big;
}

export interface InventoryTotal {
  /** Null if nothing has a price. */
  worth: Worth | null;
  /** Price movement since yesterday at today's quantities, over the rows that can be compared. */
  change: { abs: Big; pct: Big | null; rows: number } | null;
  /** How many rows are in each state. Unpriced ones are left out of the total. */
  rows: { priced: number; unpriced: number; withoutConsensus: number; old: number };
}

export function worthOf({ value, quantity }: PricedHolding): Worth | null {
  const [least, most] = [value.consensus ?? value.low, value.consensus ?? value.high];
  if (least === null || most === null) return null;
  const low = new Big(least).times(quantity);
  return { low, high: least === most ? low : new Big(most).times(quantity) };
}

export function totalOf(holdings: readonly PricedHolding[], now: number): InventoryTotal {
  const [low, high, moved, yesterday] = [
    createTally(),
    createTally(),
    createTally(),
    createTally(),
  ];
  const rows = { priced: 0, unpriced: 0, withoutConsensus: 0, old: 0 };
  let compared = 0;

  for (const { value, quantity } of holdings) {
    if (value.low === null || value.high === null) {
      rows.unpriced += 1;
      continue;
    }
    rows.priced += 1;
    if (value.consensus === null && value.low !== value.high) rows.withoutConsensus += 1;
    if (value.measuredAt && ageOf(value.measuredAt, now) === 'old') rows.old += 1;
    low.add(value.consensus ?? value.low, quantity);
    high.add(value.consensus ?? value.high, quantity);
    if (value.changeTodayAbs === null || value.yesterdayValue === null) continue;
    compared += 1;
    moved.add(value.changeTodayAbs, quantity);
    yesterday.add(value.yesterdayValue, quantity);
  }

  const [abs, from] = [moved.total(), yesterday.total()];
  const pct = from.eq(0) ? null : abs.times(100).div(from);
  return {
    worth: rows.priced > 0 ? { low: low.total(), high: high.total() } : null,
    change: compared > 0 ? { abs, pct, rows: compared } : null,
    rows,
  };
}
