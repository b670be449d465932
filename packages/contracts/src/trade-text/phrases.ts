import type { Catalogue } from '../catalogue';
import { onceFor } from '../core';
import { qualifiedName } from '../search/resolve';
import { readMention, type Mention } from './mentions';
import { MARK, tokenize, type Role, type Token } from './tokens';

/** A stretch of the text: an item, one word with a role, or words that were not understood. */
export interface Phrase {
  tokens: Token[];
  role: Role | null;
  mention: Mention | null;
}

/** Two exact items cost less than one with a typo, unless nothing stands between them. */
const COST = {
  role: 1,
  unusual: 2,
  exact: 20,
  plural: 30,
  runOn: 20,
  noSuchForm: 45,
  typo: 50,
  unknown: 100,
};
const SIDE_ROLES: Role[] = ['divider', 'mine', 'theirs', 'me', 'them'];
const MOST_NAME_TOKENS = 16;

interface Path {
  cost: number;
  phrase: Phrase;
  before: Path | undefined;
}

/**
 * The cheapest way to cut the tokens into phrases. Weighing all cuts at once is what lets a name
 * hold "for", "and", a comma or a number.
 */
export function cutIntoPhrases(catalogue: Catalogue, tokens: Token[], now: number): Phrase[] {
  const best: (Path | undefined)[] = [];
  tokens.forEach((_, start) => {
    const before = best[start];
    for (const { phrase, cost } of phrasesAt(catalogue, tokens, start, now)) {
      const end = start + phrase.tokens.length;
      const total = (before?.cost ?? 0) + cost;
      if (total < (best[end]?.cost ?? Infinity)) best[end] = { cost: total, phrase, before };
    }
  });
  const phrases: Phrase[] = [];
  for (let path = best[tokens.length]; path; path = path.before) phrases.unshift(path.phrase);
  return phrases;
}

function phrasesAt(catalogue: Catalogue, all: Token[], start: number, now: number) {
  const isPlain = (at: number) => all[at]?.role === null;
  const role = all[start]?.role ?? null;
  const alone: Phrase = { tokens: all.slice(start, start + 1), role, mention: null };
  const found = [{ phrase: alone, cost: role ? COST.role : COST.unknown }];
  const runOn = isPlain(start - 1);

  for (const tokens of stretchesAt(catalogue, all, start)) {
    // A typo is forgiven only in words that stand apart, or chat would turn into items.
    const apart = !runOn && !isPlain(start + tokens.length);
    const typos = apart && tokens.some((token) => token.role === null);
    const read = (some: Token[]) => readMention(catalogue, some, { now, typos });
    const mention = read(tokens);
    if (!mention) continue;
    const rivals = mention.fit === 'typo' ? rivalsBesideChat(tokens, mention, read) : [];
    const fit = rivals.length > 0 ? 'exact' : mention.fit;
    const extra = (runOn ? COST.runOn : 0) + (mention.unusual ? COST.unusual : 0);
    const items = [...rivals, ...mention.items];
    found.push({
      phrase: { tokens, role: null, mention: { ...mention, items } },
      cost: COST[fit] + extra,
    });
  }
  return found;
}

/** "do blade" is Blade after small talk, or a typo of Dog Blade. Neither may win unasked. */
function rivalsBesideChat(
  tokens: Token[],
  { items }: Mention,
  read: (tokens: Token[]) => Mention | undefined,
) {
  const rest = tokens.filter(({ role }) => role === null || SIDE_ROLES.includes(role));
  const others = rest.length < tokens.length ? (read(rest)?.items ?? []) : [];
  return others.filter(({ id }) => !items.some((item) => item.id === id));
}

/** The stretches from `start` that could be one item. None begins or ends with a mark. */
function stretchesAt(catalogue: Catalogue, all: Token[], start: number): Token[][] {
  const ahead = all.slice(start, start + MOST_NAME_TOKENS);
  const stretches: Token[][] = [];
  for (const [at, { role, word, raw }] of ahead.entries()) {
    if (role === null || word !== '') stretches.push(ahead.slice(0, at + 1));
    else if (at === 0 || !marksInNames(catalogue).has(raw + ahead[at + 1]?.word)) break;
  }
  return stretches;
}

/** Each mark that some name holds, with the word after it: "+1", ",actually". */
const marksInNames = onceFor((catalogue: Catalogue) => {
  const marked = catalogue.names
    .map((_, at) => qualifiedName(catalogue.familyAt(at)))
    .filter((name) => MARK.test(name))
    .flatMap((name) => tokenize(name, () => false));
  return new Set(
    marked.flatMap(({ role, raw }, at) => (role === 'mark' ? raw + marked[at + 1]?.word : [])),
  );
});
