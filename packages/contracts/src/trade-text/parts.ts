import type { Item } from '../core';
import {
  MAX_TRADE_LINES,
  MAX_TRADE_QUANTITY,
  quantityOf,
  withAdded,
  type TradeSide,
  type TradeLine,
} from '../trade';

export interface ItemPart {
  kind: 'item';
  /** The words as they were typed. */
  text: string;
  side: TradeSide;
  quantity: number;
  item: Item;
  /** A typo was forgiven. */
  corrected: boolean;
}

export interface ChoicePart {
  kind: 'choice';
  text: string;
  side: TradeSide;
  quantity: number;
  items: Item[];
}

export interface UnreadPart {
  kind: 'unread';
  text: string;
  reason: string;
}

export type TradeTextPart = ItemPart | ChoicePart | UnreadPart;

export interface TradeText {
  /** Everything in the text but its joining words and small talk, in order. */
  parts: TradeTextPart[];
  /** The items among the parts, with repeats added up. */
  lines: TradeLine[];
}

export const unread = (text: string, reason: string): UnreadPart => ({
  kind: 'unread',
  text,
  reason,
});

/** Makes lines of the items. One that would break a trade's limits is left out, with the reason. */
export function collectLines(found: TradeTextPart[]): TradeText {
  let lines: TradeLine[] = [];
  const parts = found.map((part) => {
    if (part.kind !== 'item') return part;
    const line = { side: part.side, itemId: part.item.id, quantity: part.quantity };
    const total = line.quantity + quantityOf(lines, line);
    if (line.quantity < 1 || total > MAX_TRADE_QUANTITY) {
      return unread(part.text, `A line holds 1 to ${MAX_TRADE_QUANTITY} of an item`);
    }
    const added = withAdded(lines, line);
    if (!added) return unread(part.text, `A side holds at most ${MAX_TRADE_LINES} lines`);
    lines = added;
    return part;
  });
  return { parts, lines };
}

/** The same text, with the choices that have been answered turned into items. */
export const answerChoices = (
  { parts }: TradeText,
  answerTo: (choice: ChoicePart, at: number) => Item | undefined,
): TradeText =>
  collectLines(
    parts.map((part, at) => {
      const item = part.kind === 'choice' && answerTo(part, at);
      if (!item) return part;
      const { text, side, quantity } = part;
      return { kind: 'item', text, side, quantity, item, corrected: false };
    }),
  );
