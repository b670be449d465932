import type { ListingRow } from '../../db/schema/items';
import type { SourceRow } from '../../db/schema/sources';
import type { GameDefinition } from '../../games/definition';
import type { FamilyBook } from '../items/family-book';
import { nameKey } from '../items/names';
import type { ListFigures } from '../values/figure-store';
import { describeFamilies } from './describe-families';
import { linkEntries, type Entry } from './link';
import { recognise } from './recognise';
import type { ListRecord, Warn } from './records';

interface Setting {
  source: SourceRow;
  polled: boolean;
  book: FamilyBook;
  listings: ListingRow[];
  figures: ListFigures;
  nicknames: GameDefinition['nicknames'];
}

/** Works out, without storing anything, which item each record is and what that changes. */
export function planItems(records: readonly ListRecord[], setting: Setting, warn: Warn) {
  const { source, book, listings } = setting;
  const { pairs, doubted, absent } = recognise(records, { ...setting, isItemName: book.hasName });
  const lastListing = listings.at(-1)?.number ?? 0;
  let lastNumber = lastListing;

  const entries = records.map((record): Entry => {
    const before = pairs.get(record);
    if (before && sameWords(before, record)) return { record, before, listing: before };
    if (before && nameKey(before.name) !== record.key) {
      warn(`"${before.name}" is now listed as "${record.name}".`);
    }
    const formerFamily = doubted.get(record)?.familyNumber;
    const listing = {
      sourceKey: source.key,
      number: before?.number ?? ++lastNumber,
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
  describeFamilies(entries, book, setting.nicknames);
  return { entries, absent, lastListing, families: book.changes() };
}

const sameWords = (listing: ListingRow, record: ListRecord): boolean =>
  listing.externalId === record.externalId &&
  listing.name === record.name &&
  listing.category === record.category &&
  listing.rarity === record.rarity;
