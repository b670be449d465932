import type { Catalogue } from '../catalogue';
import { readMention, type Mention } from './mentions';
import type { Role, Token } from './tokens';

/** A stretch of the text: an item, one word with a role, or words that were not understood. */
export interface Phrase {
  tokens: Token[];
  role: Role | null;
  mention: Mention | null;
}

/** Two exact items cost less than one with a typo, unless nothing stands between them. */
const COST = { role: 1, unusual: 2, exact: 20, plural: 30, runOn: 20, noSuchForm: 45, typo: 50, unknown: 100 };
const MOST_NAME_TOKENS = 16;
const MOST_MARKS_IN_NAME = 1;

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

  for (const tokens of stretchesAt(all, start)) {
    // A typo is forgiven only in words that stand apart, or chat would turn into items.
    const apart = !runOn && !isPlain(start + tokens.length);
    const typos = apart && tokens.some((token) => token.role === null);
    const mention = readMention(catalogue, tokens, { now, typos });
    if (!mention) continue;
    const extra = (runOn ? COST.runOn : 0) + (mention.unusual ? COST.unusual : 0);
    found.push({ phrase: { tokens, role: null, mention }, cost: COST[mention.fit] + extra });
  }
  return found;
}

/** The stretches from `start` that could be one item. None begins or ends with a mark. */
function stretchesAt(all: Token[], start: number): Token[][] {
  const ahead = all.slice(start, start + MOST_NAME_TOKENS);
  const stretches: Token[][] = [];
  let marks = 0;
  for (const [at, { role, word }] of ahead.entries()) {
    if (role === null || word !== '') stretches.push(ahead.slice(0, at + 1));
    else if (at === 0 || role !== 'mark' || ++marks > MOST_MARKS_IN_NAME) break;
  }
  return stretches;
}
