import type { Catalogue } from '../catalogue';
import { foldWords, onceFor } from '../core';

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
    spaced: folded.split('\n'),
    keys: folded.replaceAll(' ', '').split('\n'),
    ownerAt: (at) => others[at - names.length] ?? { position: at, alias: null },
  };
});

/**
 * A padded line for each text. Without a JIT, a few native passes over all of them are several
 * times quicker than folding each, so only the rare characters go through `foldWords`.
 */
function foldTogether(texts: string[]): string {
  const lines = texts.join('').includes('\n') ? texts.map(foldWords) : texts;
  let folded = ` ${lines.join(' \n ')} `
    .toLowerCase()
    .replace(/[^a-z0-9 \n]+/g, (rare) => foldWords(`a${rare}a`).slice(1, -1));
  while (folded.includes('  ')) folded = folded.replaceAll('  ', ' ');
  return folded;
}
