import { makeFamilyId, makeItemId, Slug, splitItemId } from '../core';
import {
  linesOn,
  MAX_TRADE_LINES,
  MAX_TRADE_QUANTITY,
  TRADE_SIDES,
  type TradeSide,
  type TradeLine,
} from '../trade';

export type TradeLink =
  { ok: true; gameId: string; lines: TradeLine[] } | { ok: false; message: string };

const LINE = /^(?:([1-9]\d{0,8})x)?([1-9]\d{0,8})(?:-([a-z0-9-]{1,100}))?$/;

/**
 * `game=adopt-me&give=412-neon-flyride.2x17&get=90&n=3`. It avoids the characters that chat apps
 * take for formatting, and ends with the count of lines so that a link cut short is noticed.
 */
export function tradeLinkParams(gameId: string, lines: readonly TradeLine[]) {
  const write = (side: TradeSide) =>
    linesOn(lines, side)
      .map(({ itemId, quantity }) => {
        const { familyNumber, form } = splitItemId(itemId);
        return `${quantity > 1 ? `${quantity}x` : ''}${familyNumber}${form && `-${form}`}`;
      })
      .join('.');
  return { game: gameId, give: write('give'), get: write('get'), n: String(lines.length) };
}

export function readTradeLink(params: Readonly<Record<string, unknown>>): TradeLink {
  const broken = (cause: string) => ({
    ok: false as const,
    message: `This trade link ${cause}. Ask for it to be sent again.`,
  });
  const game = Slug.safeParse(params.game);
  if (!game.success) return broken('does not name a game');

  const lines: TradeLine[] = [];
  for (const side of TRADE_SIDES) {
    const read = readSide(game.data, side, params[side] ?? '');
    if (typeof read === 'string') return broken(read);
    lines.push(...read);
  }
  if (params.n !== String(lines.length)) return broken('is incomplete');
  return lines.length > 0 ? { ok: true, gameId: game.data, lines } : broken('holds no items');
}

/** The side's lines, or what is wrong with them. */
function readSide(gameId: string, side: TradeSide, text: unknown): TradeLine[] | string {
  if (typeof text !== 'string') return 'is damaged';
  const entries = text === '' ? [] : text.split('.', MAX_TRADE_LINES + 1);
  if (entries.length > MAX_TRADE_LINES) return `has more than ${MAX_TRADE_LINES} lines on a side`;
  const lines: TradeLine[] = [];
  for (const entry of entries) {
    const [, count = '1', number, form = ''] = LINE.exec(entry) ?? [];
    const itemId = makeItemId(makeFamilyId(gameId, Number(number)), form);
    if (!number || lines.some((line) => line.itemId === itemId)) return 'is damaged';
    if (Number(count) > MAX_TRADE_QUANTITY) return `has more than ${MAX_TRADE_QUANTITY} of an item`;
    lines.push({ side, itemId, quantity: Number(count) });
  }
  return lines;
}
