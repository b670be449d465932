export const TRADE_SIDES = ['give', 'get'] as const;
export type TradeSide = (typeof TRADE_SIDES)[number];

export const MAX_TRADE_QUANTITY = 99;
/** On each side. */
export const MAX_TRADE_LINES = 20;

export interface TradeLine {
  side: TradeSide;
  itemId: string;
  quantity: number;
}

type LineKey = Pick<TradeLine, 'side' | 'itemId'>;

const sameLine = (a: LineKey, b: LineKey) => a.side === b.side && a.itemId === b.itemId;

export const otherSide = (side: TradeSide): TradeSide => (side === 'give' ? 'get' : 'give');

export const linesOn = <L extends TradeLine>(lines: readonly L[], side: TradeSide): L[] =>
  lines.filter((line) => line.side === side);

export const quantityOf = (lines: readonly TradeLine[], key: LineKey): number =>
  lines.find((line) => sameLine(line, key))?.quantity ?? 0;

/** The trade with one line set, or removed at 0. Null if that would pass a limit. */
export function withLine(lines: readonly TradeLine[], line: TradeLine): TradeLine[] | null {
  if (line.quantity > MAX_TRADE_QUANTITY) return null;
  if (line.quantity < 1) return lines.filter((other) => !sameLine(other, line));
  if (quantityOf(lines, line) > 0) {
    return lines.map((other) => (sameLine(other, line) ? line : other));
  }
  return linesOn(lines, line.side).length < MAX_TRADE_LINES ? [...lines, line] : null;
}

/** The trade with more of an item. Null if that would pass a limit. */
export const withAdded = (lines: readonly TradeLine[], { side, itemId, quantity }: TradeLine) =>
  withLine(lines, { side, itemId, quantity: quantity + quantityOf(lines, { side, itemId }) });

/** The trade with a line's item changed in place, joining a line that has that item already. */
export function withItemChanged(lines: readonly TradeLine[], from: LineKey, itemId: string) {
  const changed = { side: from.side, itemId, quantity: quantityOf(lines, from) };
  const others = lines.filter((line) => !sameLine(line, from));
  if (quantityOf(others, changed) > 0) return withAdded(others, changed);
  return lines.map((line) => (sameLine(line, from) ? changed : line));
}

export const withSidesSwapped = (lines: readonly TradeLine[]): TradeLine[] =>
  lines.map((line) => ({ ...line, side: otherSide(line.side) }));
