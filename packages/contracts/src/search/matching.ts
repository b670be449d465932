import type { Spellings } from './spellings';
import { nearlyEquals, nearlyStarts, SHORTEST_TYPO } from './typos';

/** How well a spelling fits what was typed, best first. */
export const FIT = {
  exact: 0,
  startOrWholeWords: 1,
  wordStarts: 2,
  initials: 3,
  typo: 4,
  inside: 5,
  typoInPart: 6,
  formAlone: 7,
} as const;

type Found = (at: number, fit: number) => void;

const SHORTEST_INSIDE = 3;
const INITIALS = /^[a-z0-9]{2,6}$/;

// Each scan turns nearly every spelling away with one or two native string calls. Without a JIT
// that is quicker than a search library's index, and there is nothing to build first.

export function scanAsTyped({ keys, spaced }: Spellings, words: string[], found: Found): void {
  const typed = words.join('');
  const wholeWords = ` ${words.join(' ')} `;
  const parts = longestFirst(words);
  const wordStart = ` ${parts[0]}`;
  const [texts, probe] = typed.length === 1 ? [spaced, wordStart] : [keys, parts[0] ?? ''];
  texts.forEach((text, at) => {
    if (!text.includes(probe)) return;
    const key = keys[at] ?? '';
    const name = spaced[at] ?? '';
    if (key === typed) found(at, FIT.exact);
    else if (key.startsWith(typed) || name.includes(wholeWords)) found(at, FIT.startOrWholeWords);
    else if (name.includes(wordStart) && startsWords(parts, name, 0)) found(at, FIT.wordStarts);
    else if (typed.length >= SHORTEST_INSIDE && key.includes(typed)) found(at, FIT.inside);
  });
}

export function scanInitials({ spaced }: Spellings, words: string[], found: Found): void {
  const typed = words.join(' ');
  if (!INITIALS.test(typed)) return;
  const first = typed[0];
  const pattern = new RegExp(`^ ${typed.replace(/./g, '$&[^ ]* ')}$`);
  spaced.forEach((name, at) => {
    if (name[1] === first && pattern.test(name)) found(at, FIT.initials);
  });
}

export function scanTypos({ keys, spaced }: Spellings, words: string[], found: Found): void {
  const typed = words.join('');
  if (typed.length < SHORTEST_TYPO) return;
  const parts = longestFirst(words);
  const [head, tail] = endsOf(
    words.filter((word) => word.length >= SHORTEST_INSIDE || word === parts[0]),
  );
  keys.forEach((key, at) => {
    if (!key.includes(head) && !key.includes(tail)) return;
    if (nearlyEquals(typed, key)) found(at, FIT.typo);
    else if (nearlyStarts(typed, key) || startsWords(parts, spaced[at] ?? '', 1)) {
      found(at, FIT.typoInPart);
    }
  });
}

/** Two stretches that one slip cannot both spoil, whichever order the words are in. */
function endsOf(words: string[]): [string, string] {
  const { length } = words.join('');
  const half = Math.floor((length - 1) / 2);
  const last = words.at(-1) ?? '';
  return [
    (words[0] ?? '').slice(0, length - 1 - half),
    last.slice(Math.max(0, last.length - half)),
  ];
}

const longestFirst = (words: string[]) => [...words].sort((a, b) => b.length - a.length);

/** Whether each part starts a word of its own in the name, in any order. */
function startsWords(parts: string[], name: string, slips: 0 | 1): boolean {
  let rest = name;
  let misspelt = '';
  for (const part of parts) {
    const without = rest.replace(` ${part}`, ' -');
    if (without === rest) {
      if (slips === 0 || misspelt || part.length < SHORTEST_TYPO) return false;
      misspelt = part;
    }
    rest = without;
  }
  return !misspelt || rest.split(' ').some((word) => nearlyStarts(misspelt, word));
}
