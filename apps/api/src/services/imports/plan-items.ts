import type { FamilyRow, ListingRow } from '../../db/schema/items';
import type { SourceRow } from '../../db/schema/sources';
import { openFamilyBook, type FamilyBook } from '../items/family-book';
import { nameKey, withAliases, type Traits } from '../items/names';
import type { ListFigures } from '../values/figure-store';
import { linkEntries, type Entry } from './link';
import { recognise } from './recognise';
import type { ListRecord } from './records';

interface Stored {
  source: SourceRow;
  families: FamilyRow[];
  listings: ListingRow[];
  figures: ListFigures;
  /** The game definition's nicknames by official name. */
  nicknames: Record<string, string[]>;
}

/** Works out, without storing anything, which item each record is and what that changes. */
export function planItems(
  records: readonly ListRecord[],
  stored: Stored,
  warn: (message: string) => void,
) {
  const { source, listings, figures } = stored;
  const book = openFamilyBook(source.gameId, stored.families);
  const { known, doubted, absent } = recognise(
    records,
    listings,
    figures,
    (key) => book.named(key).length > 0,
  );
  const lastListing = listings.at(-1)?.number ?? 0;
  let next = lastListing;

  const entries = records.map((record): Entry => {
    const before = known.get(record);
    if (before && sameWords(before, record)) return { record, before, listing: before };
    if (before && nameKey(before.name) !== record.key)
      warn(`"${before.name}" is now listed as "${record.name}".`);
    const formerFamily = doubted.get(record)?.familyNumber;
    const listing = {
      sourceKey: source.key,
      number: before?.number ?? ++next,
      externalId: record.externalId,
      name: record.name,
      category: record.category,
      rarity: record.rarity,
      familyNumber: before?.familyNumber ?? null,
      candidates: formerFamily ? [formerFamily] : null,
    };
    return { record, before, listing };
  });
  linkEntries(entries, absent, book);
  describeFamilies(entries, book, stored.nicknames);
  return { entries, absent, lastListing, families: book.changes() };
}
export type ItemPlan = ReturnType<typeof planItems>;

const sameWords = (listing: ListingRow, record: ListRecord): boolean =>
  listing.externalId === record.externalId &&
  listing.name === record.name &&
  listing.category === record.category &&
  listing.rarity === record.rarity;

/** A family follows the list that brought it in. Other lists add forms and fill in blanks. */
function describeFamilies(
  entries: readonly Entry[],
  book: FamilyBook,
  nicknames: Stored['nicknames'],
) {
  const defined = new Map(
    Object.entries(nicknames).map(([name, aliases]) => [nameKey(name), aliases]),
  );
  const described = new Set<number>();
  for (const { record, listing, before } of entries) {
    if (listing.familyNumber === null) continue;
    const family = book.get(listing.familyNumber);
    const leads =
      family.describedBy === listing.sourceKey &&
      family.name === (before ?? listing).name &&
      !described.has(family.number);
    if (leads) described.add(family.number);
    const name = leads ? record.name : family.name;
    const [first, second] = leads ? [record, family] : [family, record];
    const newForms = [...record.forms.keys()].filter((form) => !family.forms.includes(form));
    book.edit(family.number, {
      name,
      category: asGameSpells(book, family, 'category', first.category ?? second.category),
      rarity: asGameSpells(book, family, 'rarity', first.rarity ?? second.rarity),
      imageUrl: first.imageUrl ?? second.imageUrl,
      aliases: withAliases({ name, aliases: family.aliases }, [
        ...((listing !== before && defined.get(record.key)) || []),
        ...record.aliases,
        ...(name === family.name ? [] : [family.name]),
      ]),
      forms: newForms.length > 0 ? [...family.forms, ...newForms] : family.forms,
    });
  }
}

const asGameSpells = (
  book: FamilyBook,
  family: Traits,
  trait: keyof Traits,
  word: string | null,
) => (word === family[trait] ? word : (book.spelling(trait, word) ?? word));
