import type { Game } from '../core';
import { linesOn, TRADE_SIDES, type TradeSide } from './lines';
import type { PricedLine } from './priced-lines';

export type TradeNote =
  | { kind: 'falling'; itemId: string; pct: number }
  | { kind: 'slots'; side: TradeSide; count: number; slots: number };

const FALL_PCT = -10;

/** What is worth knowing before accepting. None of it changes the verdict. */
export function tradeNotes(lines: readonly PricedLine[], { tradeSlots: slots }: Game): TradeNote[] {
  const falling = linesOn(lines, 'get').flatMap(({ itemId, value }): TradeNote[] => {
    const pct = value.change7d?.pct ?? 0;
    return pct <= FALL_PCT ? [{ kind: 'falling', itemId, pct }] : [];
  });
  const crowded = TRADE_SIDES.flatMap((side): TradeNote[] => {
    const count = linesOn(lines, side).reduce((sum, line) => sum + line.quantity, 0);
    return slots !== null && count > slots ? [{ kind: 'slots', side, count, slots }] : [];
  });
  return [...falling, ...crowded];
}
