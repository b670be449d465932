import type { FamilyRow } from '../../db/schema/items';
import { groupBy, sole } from '../../lib/group';
import { contradict, nameKey, traitKey, type Traits } from './names';
import { isShown } from './store';

/** A game's families while they are being edited. Nothing is stored until `changes` is saved. */
export function openFamilyBook(gameId: string, stored: readonly FamilyRow[]) {
  const rows = new Map(stored.map((family) => [family.number, family]));
  const lastStored = stored.at(-1)?.number ?? 0;
  let last = lastStored;
  let byName: Map<string, FamilyRow[]> | undefined;
  const created: number[] = [];
  const revived = new Set<number>();
  const spellings = (trait: keyof Traits) =>
    new Map(
      [...new Set(stored.filter(isShown).map((family) => family[trait]))].map((word) => [
        traitKey(word),
        word,
      ]),
    );
  const words = { category: spellings('category'), rarity: spellings('rarity') };

  const everNamed = (key: string) =>
    (byName ??= groupBy(stored, ({ name }) => nameKey(name))).get(key) ?? [];

  function get(number: number): FamilyRow {
    const family = rows.get(number);
    if (!family) throw new RangeError(`${gameId} has no family ${number}`);
    return family;
  }

  const heirOf = (number: number): FamilyRow => get(get(number).mergedInto ?? number);

  return {
    get,
    /** The family, or the one that it was merged into. */
    heirOf,
    /** The families that went by this name when the book was opened, under merged names too. */
    named: (key: string): FamilyRow[] =>
      [...new Set(everNamed(key).map(({ number }) => heirOf(number)))].filter(isShown),
    /** A category or rarity as the game already spells it, if the game uses it. */
    spelling: (trait: keyof Traits, word: string | null) =>
      word && words[trait].size > 0 ? words[trait].get(traitKey(word)) : undefined,

    /** Starts a family, which shows once it has a form. One that an undo hid gets its id back. */
    create(thing: Traits & { name: string; key: string }, describedBy: number): number {
      const hidden = everNamed(thing.key).filter(
        (family) =>
          !isShown(family) &&
          family.mergedInto === null &&
          !revived.has(family.number) &&
          !contradict(family, thing),
      );
      const number = sole(hidden)?.number ?? ++last;
      if (number <= lastStored) revived.add(number);
      created.push(number);
      rows.set(number, {
        gameId,
        number,
        name: thing.name,
        category: null,
        rarity: null,
        imageUrl: null,
        aliases: [],
        forms: [],
        describedBy,
        mergedInto: null,
      });
      return number;
    },

    /** An array counts as changed unless it is the one that the family already holds. */
    edit(number: number, fields: Partial<FamilyRow>): void {
      const family = get(number);
      const keys = Object.keys(fields) as (keyof FamilyRow)[];
      if (keys.some((key) => fields[key] !== family[key]))
        rows.set(number, { ...family, ...fields });
    },

    changes: () => ({
      created,
      added: created.filter((number) => number > lastStored).map(get),
      edited: stored
        .map((before) => ({ before, after: get(before.number) }))
        .filter(({ before, after }) => before !== after),
    }),
  };
}
export type FamilyBook = ReturnType<typeof openFamilyBook>;
