import type { Catalogue } from '../catalogue';
import { foldName, onceFor, sameDigits } from '../core';
import { spellingsOf } from './spellings';
import { nearlyEquals, SHORTEST_TYPO } from './typos';

/** Family positions by whole folded spelling. A name hides a nickname that is spelt the same. */
const positionsByKey = onceFor((catalogue: Catalogue) => {
  const { keys, ownerAt } = spellingsOf(catalogue);
  const names = new Map<string, number[]>();
  const others = new Map<string, number[]>();
  keys.forEach((key, at) => {
    const { position, alias } = ownerAt(at);
    if (key !== '') file(alias === null ? names : others, key, position);
  });
  names.forEach((positions, key) => {
    for (const position of positions) {
      const { qualifier } = catalogue.familyAt(position);
      if (qualifier) file(others, key + foldName(qualifier), position);
    }
  });
  return new Map([...others, ...names]);
});

/** One slip leaves the first letter or the last as it was, and changes the length by at most one. */
const shelves = (key: string, length: number) => [`${key[0]}<${length}`, `${length}>${key.at(-1)}`];

const keysByShelf = onceFor((catalogue: Catalogue) => {
  const shelved = new Map<string, string[]>();
  for (const key of positionsByKey(catalogue).keys()) {
    for (const shelf of shelves(key, key.length)) file(shelved, shelf, key);
  }
  return shelved;
});

function file<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Finds the positions of the families that a whole folded spelling stands for. */
export type LookUp = (catalogue: Catalogue, key: string) => number[];

export const spelledExactly: LookUp = (catalogue, key) => positionsByKey(catalogue).get(key) ?? [];

export const spelledInPlural: LookUp = (catalogue, key) =>
  key.endsWith('s')
    ? [key.slice(0, -1), key.replace(/([hosxz])es$/, '$1'), key.replace(/ies$/, 'y')].flatMap(
        (singular) => spelledExactly(catalogue, singular),
      )
    : [];

/** A wrong digit is no typo: it is another year, or a quantity. */
export const spelledNearly: LookUp = (catalogue, key) =>
  key.length < SHORTEST_TYPO
    ? []
    : [-1, 0, 1]
        .flatMap((longer) => shelves(key, key.length + longer))
        .flatMap((shelf) => keysByShelf(catalogue).get(shelf) ?? [])
        .filter((known) => nearlyEquals(key, known) && sameDigits(key, known))
        .flatMap((known) => spelledExactly(catalogue, known));
