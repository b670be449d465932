import {
  MAX_TRADE_LINES,
  MAX_TRADE_QUANTITY,
  parseTradeText,
  quoteCell,
  resolveItem,
  TRADE_SIDES,
  withAdded,
  type Catalogue,
  type TradeLine,
  type TradeSide,
} from '@evenhand/contracts';
import { Problem } from '../lib/problem';
import { choicesText, requireItem } from '../services/items/lookup';

const QUANTITY = /\s[x×] ?(\d+)$/i;

/** A trade from each side's "NAME[ xN]". */
export function linesFromNames(
  catalogue: Catalogue,
  sides: Partial<Record<TradeSide, string[]>>,
  now: number,
): TradeLine[] {
  let lines: TradeLine[] = [];
  for (const side of TRADE_SIDES) {
    for (const text of sides[side] ?? []) {
      // An item may itself be called "Luck x2".
      const counted =
        resolveItem(catalogue, text, now).kind === 'item' ? null : QUANTITY.exec(text.trimEnd());
      const quantity = Number(counted?.[1] ?? 1);
      const item = requireItem(catalogue, text.slice(0, counted?.index), now);
      const grown = quantity > 0 && withAdded(lines, { side, itemId: item.id, quantity });
      if (!grown) {
        throw new Problem(
          'invalid',
          `${quoteCell(text)}: a side holds up to ${MAX_TRADE_LINES} lines, each with 1 to ${MAX_TRADE_QUANTITY} of an item.`,
        );
      }
      lines = grown;
    }
  }
  return lines;
}

/** A trade as a trader would write it. Any part that is not understood is refused, never dropped. */
export function linesFromText(catalogue: Catalogue, text: string, now: number): TradeLine[] {
  const { lines, parts } = parseTradeText(catalogue, text, now);
  const doubts = parts.flatMap((part) => {
    if (part.kind === 'item') return [];
    return `${quoteCell(part.text)}: ${part.kind === 'choice' ? `did you mean ${choicesText(part.items)}?` : part.reason}`;
  });
  if (doubts.length > 0) throw new Problem('invalid', doubts.join('\n'));
  return lines;
}
