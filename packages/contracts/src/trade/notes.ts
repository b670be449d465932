import type { Game } from '../core';
import type { TradeLine } from './lines';
import type { PricedLine } from './priced-lines';

// Things worth knowing before accepting. Neither changes the verdict.

const FALL_PCT = -10;

/** The week's change in an item that the user would get, if it has fallen by a tenth or more. */
export function weeklyFall({ side, value }: PricedLine): number | null {
  const pct = value.change7d?.pct ?? 0;
  return side === 'get' && pct <= FALL_PCT ? pct : null;
}

/** How many more items one side's lines hold than the game has slots for. */
export function slotsOver(lines: readonly TradeLine[], { tradeSlots }: Game): number {
  const count = lines.reduce((sum, line) => sum + line.quantity, 0);
  return Math.max(0, count - (tradeSlots ?? count));
}
