import type { FamilyRow } from '../../db/schema/items';
import type { GameDefinition } from '../../games/definition';
import type { FamilyBook } from '../items/family-book';
import { nameKey, withAliases, type Traits } from '../items/names';
import type { Entry } from './link';
import type { ListRecord } from './records';

/** A family follows the list that brought it in. Other lists add forms and fill in blanks. */
export function describeFamilies(
  entries: readonly Entry[],
  book: FamilyBook,
  nicknames: GameDefinition['nicknames'],
): void {
  const defined = new Map(Object.entries(nicknames).map(([name, words]) => [nameKey(name), words]));
  const led = new Set<number>();
  for (const { record, listing, before } of entries) {
    if (listing.familyNumber === null) continue;
    const family = book.get(listing.familyNumber);
    const leads =
      family.describedBy === listing.sourceKey &&
      family.name === (before ?? listing).name &&
      !led.has(family.number);
    if (leads) led.add(family.number);
    // Only a new or reworded row brings the definition's nicknames, so one that is removed stays so.
    const starting = listing === before ? undefined : defined.get(record.key);
    const aliases = starting ? [...starting, ...record.aliases] : record.aliases;
    book.edit(family.number, describe(family, record, { leads, aliases, book }));
  }
}

function describe(
  family: FamilyRow,
  record: ListRecord,
  { leads, aliases, book }: { leads: boolean; aliases: string[]; book: FamilyBook },
): Partial<FamilyRow> {
  const first = leads ? record : family;
  const second = leads ? family : record;
  const { name } = first;

  function trait(which: keyof Traits): string | null {
    const word = first[which] ?? second[which];
    return word === family[which] ? word : (book.spelling(which, word) ?? word);
  }

  const newForms = [...record.forms.keys()].filter((form) => !family.forms.includes(form));
  const newAliases = name === family.name ? aliases : [...aliases, family.name];
  return {
    name,
    category: trait('category'),
    rarity: trait('rarity'),
    imageUrl: first.imageUrl ?? second.imageUrl,
    aliases: withAliases({ name, aliases: family.aliases }, newAliases),
    forms: newForms.length > 0 ? family.forms.concat(newForms) : family.forms,
  };
}
