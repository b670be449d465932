import { foldName, foldWords, makeForm, type FormAxis } from '../core';

const PLAIN_WORDS = new Set(['normal', 'regular', 'plain', 'default', 'standard', 'none', 'na']);
const MAX_WORDS = 12;

interface Choice {
  axis: FormAxis;
  optionId: string;
}

/**
 * The form that a cell names by labels, other words or shorthand, in any order: "Neon Fly Ride",
 * "ride fly, neon" and "NFR" are one form. Undefined if a word is unknown or contradicts another.
 */
export function readFormText(axes: readonly FormAxis[], text: string): string | undefined {
  const words = foldWords(text).split(' ').filter(Boolean);
  if (words.length === 0) return /^[\s\-–—]*$/.test(text) ? '' : undefined;
  const choices = words.length > MAX_WORDS ? undefined : readWords(axes, words);
  const clashes = (one: Choice) =>
    choices?.some((other) => other.axis === one.axis && other.optionId !== one.optionId);
  if (!choices || choices.some(clashes)) return undefined;
  const optionIds = choices.map((choice) => choice.optionId);
  return makeForm(axes, optionIds);
}

/** Takes the longest phrase first, so that "mega neon" is not read as mega and neon. */
function readWords(axes: readonly FormAxis[], words: string[]): Choice[] | undefined {
  if (words.length === 0) return [];
  for (let length = words.length; length > 0; length--) {
    const first = readPhrase(axes, words.slice(0, length).join(''));
    const rest = first && readWords(axes, words.slice(length));
    if (rest) return [...first, ...rest];
  }
  return undefined;
}

function readPhrase(axes: readonly FormAxis[], phrase: string): Choice[] | undefined {
  for (const axis of axes) {
    const option = axis.options.find(({ id, label, words }) =>
      [id, label, ...words].some((spelling) => foldName(spelling) === phrase),
    );
    if (option) return [{ axis, optionId: option.id }];
  }
  return PLAIN_WORDS.has(phrase) ? [] : readShorthand(axes, phrase);
}

function readShorthand(axes: readonly FormAxis[], letters: string): Choice[] | undefined {
  const [axis, ...later] = axes;
  if (!letters) return [];
  if (!axis) return undefined;
  for (const { id, short } of axis.options) {
    const rest =
      short && letters.startsWith(short) && readShorthand(later, letters.slice(short.length));
    if (rest) return [{ axis, optionId: id }, ...rest];
  }
  return readShorthand(later, letters);
}
