import type { Catalogue } from '../catalogue';
import { spelledExactly } from '../search/dictionary';
import { suggestItems } from '../search/resolve';
import { MAX_TRADE_LINES, type TradeSide } from '../trade';
import { readTradeLink } from './link';
import { collectLines, unread, type ChoicePart, type TradeText, type TradeTextPart } from './parts';
import { cutIntoPhrases, type Phrase } from './phrases';
import { countsOf } from './quantities';
import { assignSides, type Run } from './sides';
import { tokenize, type Token } from './tokens';

const MAX_TRADE_TEXT_LENGTH = 4000;
const MAX_WORDS = 500;
/** Each costs a search, and no trade has room for more. */
const MOST_RUNS_ASKED_ABOUT = 2 * MAX_TRADE_LINES;

export const VERDICT_PREFIX = 'Evenhand says';
const VERDICT_LINE = new RegExp(`${VERDICT_PREFIX}.*`, 'g');
const LINK = /(?:^|\s)\S{0,200}\/trade\?(\S*)/;
/** Traders' word for small extras that they leave unnamed. */
const ADDS = /^(?:(?:some|small|big|few) )?adds?[.\s]*$/i;

interface Reader {
  catalogue: Catalogue;
  text: string;
  now: number;
}

/**
 * Reads a trade as people write it in chat: "my perm kit for their dough and 2 leo, wfl?". Every
 * word is matched, offered as a choice or reported as unread.
 */
export function parseTradeText(catalogue: Catalogue, pasted: string, now: number): TradeText {
  const tooLong = () => collectLines([unread(`${pasted.slice(0, 40)}…`, 'Too long to be a trade')]);
  if (pasted.length > MAX_TRADE_TEXT_LENGTH) return tooLong();
  const text = pasted.replace(LINK, '').replace(VERDICT_LINE, '');
  const tokens = tokenize(text, (word) => spelledExactly(catalogue, word).length > 0);
  if (tokens.length > MAX_WORDS) return tooLong();

  const runs = assignSides(cutIntoPhrases(catalogue, tokens, now));
  const query = LINK.exec(pasted)?.[1];
  if (runs.length === 0 && query !== undefined) return collectLines(linkParts(catalogue, query));
  const reader = { catalogue, text, now };
  return collectLines(runs.flatMap((run, at) => runParts(reader, run, at < MOST_RUNS_ASKED_ABOUT)));
}

function runParts(reader: Reader, { phrases, side, strayDivider }: Run, ask: boolean) {
  const stray = strayDivider
    ? [unread(textOf(reader, strayDivider.tokens), 'A trade has only two sides')]
    : [];
  const pieces = joinUnknown(phrases);
  // "choc bat dragon" holds Bat Dragon, but is more likely all one name.
  const doubtful = ask && pieces.length > 1 && pieces.some(({ mention }) => !mention);
  const whole =
    doubtful &&
    suggestion(
      reader,
      pieces.flatMap(({ tokens }) => tokens),
      side,
    );
  if (whole) return [...stray, whole];
  return [...stray, ...pieces.map((piece) => phrasePart(reader, piece, side, ask))];
}

function phrasePart(reader: Reader, phrase: Phrase, side: TradeSide, ask: boolean): TradeTextPart {
  const text = textOf(reader, phrase.tokens);
  if (!phrase.mention) {
    if (ADDS.test(text)) return unread(text, 'Name each item to have it counted');
    return (ask && suggestion(reader, phrase.tokens, side)) || unread(text, 'Not understood');
  }
  const { items, quantity, fit } = phrase.mention;
  const [item] = items;
  return item && items.length === 1 && fit !== 'noSuchForm'
    ? { kind: 'item', text, side, quantity, item, corrected: fit === 'typo' }
    : { kind: 'choice', text, side, quantity, items };
}

function suggestion(reader: Reader, tokens: Token[], side: TradeSide): ChoicePart | null {
  for (const { quantity, words } of countsOf(tokens.map(({ word }) => word)).reverse()) {
    const items = suggestItems(reader.catalogue, words.join(' '), reader.now);
    // In "2x mon", the count belongs to the name that is offered.
    const ownCount = quantity > 1 && items.some(({ name }) => name.startsWith(`${quantity}x`));
    if (items.length > 0 && !ownCount) {
      return { kind: 'choice', text: textOf(reader, tokens), side, quantity, items };
    }
  }
  return null;
}

function joinUnknown(phrases: Phrase[]): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const last = joined.at(-1);
    if (last && !last.mention && !phrase.mention) last.tokens.push(...phrase.tokens);
    else joined.push({ ...phrase, tokens: [...phrase.tokens] });
  }
  return joined;
}

function textOf({ text }: Reader, tokens: Token[]): string {
  const last = tokens.at(-1);
  return text.slice(tokens[0]?.start, last && last.start + last.raw.length);
}

function linkParts(catalogue: Catalogue, query: string): TradeTextPart[] {
  const link = readTradeLink(Object.fromEntries(query.split('&').map((pair) => pair.split('='))));
  if (!link.ok) return [unread('The link', link.message)];
  if (link.gameId !== catalogue.game.id) return [unread('The link', 'It is for another game')];
  return link.lines.map(({ side, itemId, quantity }) => {
    const item = catalogue.item(itemId);
    return item
      ? { kind: 'item', text: item.name, side, quantity, item, corrected: false }
      : unread('An item in the link', 'Not in this catalogue');
  });
}
