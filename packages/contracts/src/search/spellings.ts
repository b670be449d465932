import type { Catalogue } from '../catalogue';
import { foldWords } from '../core';
import { onceFor } from './once-for';

export interface Owner {
  /** The family's position in the catalogue. */
  position: number;
  /** The nickname, where the spelling is not the family's own name. */
  alias: string | null;
}

/** Every name and nickname of a catalogue, folded. The arrays run in parallel. */
export interface Spellings {
  /** With a space on both sides of each word: " frost dragon ". */
  spaced: string[];
  /** Without spaces: "frostdragon". */
  keys: string[];
  ownerAt(at: number): Owner;
}

// Not a character of any script, but one that folding keeps.
const JOINT = '\ud7ff';

export const spellingsOf = onceFor((catalogue: Catalogue): Spellings => {
  const { names, aliases } = catalogue;
  const texts = [...names];
  const others: Owner[] = [];
  const add = (text: string, owner: Owner) => {
    texts.push(text);
    others.push(owner);
  };
  names.forEach((name, position) => {
    if (name.includes('&')) add(name.replaceAll('&', ' and '), { position, alias: null });
  });
  aliases.forEach((nicknames, position) => {
    for (const alias of nicknames) add(alias, { position, alias });
  });

  const folded = foldTogether(texts);
  return {
    spaced: folded.split(JOINT),
    keys: folded.replaceAll(' ', '').split(JOINT),
    ownerAt: (at) => others[at - names.length] ?? { position: at, alias: null },
  };
});

/** Without a JIT, one native pass over all names is several times quicker than a call for each. */
function foldTogether(texts: string[]): string {
  const clean = texts.join('').includes(JOINT)
    ? texts.map((text) => text.replaceAll(JOINT, ''))
    : texts;
  return ` ${foldWords(clean.join(` ${JOINT} `))} `;
}
