const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019]/g;
// Explicit ranges, because not every Hermes build has \p{…}. Letters of other scripts stay.
const SEPARATORS = /[^a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;

/** A name as lower-case words, without accents, apostrophes or punctuation. */
export function foldWords(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  const plain = NOT_ASCII.test(bare) ? bare.normalize('NFKD').replace(ACCENTS, '') : bare;
  return plain.toLowerCase().replace(SEPARATORS, ' ').trim();
}

/** The key under which two spellings of a name are equal: "T-Rex" and "t rex" give "trex". */
export const foldName = (text: string): string => foldWords(text).replaceAll(' ', '');

/** Names that differ in a digit are different things, however alike they are otherwise. */
export const sameDigits = (a: string, b: string): boolean =>
  a.replace(/\D+/g, '') === b.replace(/\D+/g, '');
