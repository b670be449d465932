import type { ListingRow } from '../../db/schema/items';
import { groupBy, sole } from '../../lib/group';
import { contradict, nameKey, traitsKey } from '../items/names';
import type { ListFigures } from '../values/figure-store';
import { isRespelling, isSteady } from './continuity';
import type { ListRecord } from './records';

type Entry = ListRecord | ListingRow;

/**
 * Finds the listing that each record had in the list's earlier readings. Lists renumber their
 * rows and reuse ids, so an id or a name alone counts only after the two together.
 */
export function recognise(
  records: readonly ListRecord[],
  listings: readonly ListingRow[],
  figures: ListFigures,
  isItemName: (key: string) => boolean,
) {
  const known = new Map<ListRecord, ListingRow>();
  /** Records whose id stood for something else before, which may or may not be a new name. */
  const doubted = new Map<ListRecord, ListingRow>();
  const open = new Set(records);
  const free = new Set(listings);

  function pair(
    keyOf: (entry: Entry) => string | null,
    accept: (record: ListRecord, listing: ListingRow) => boolean = () => true,
  ): void {
    if (open.size === 0 || free.size === 0) return;
    const byKey = groupBy(free, keyOf);
    for (const [key, group] of groupBy(open, keyOf)) {
      const [record, listing] = [sole(group), sole(byKey.get(key))];
      if (key === null || !record || !listing || !accept(record, listing)) continue;
      known.set(record, listing);
      open.delete(record);
      free.delete(listing);
    }
  }

  const priceHolds = (record: ListRecord, listing: ListingRow) =>
    [...record.forms].some(([form, [seen]]) => {
      const before = figures.get(listing.number)?.get(form)?.runs.at(-1)?.value;
      return isSteady(before, seen?.value);
    });

  pair(
    ({ externalId, name, category, rarity }) => `${externalId}\n${name}\n${category}\n${rarity}`,
  );
  pair((entry) => `${nameKey(entry.name)} ${traitsKey(entry)}`);
  pair(({ externalId, name }) => externalId && `${externalId}\n${nameKey(name)}`);
  pair(
    ({ name }) => nameKey(name),
    (record, listing) =>
      !contradict(record, listing) ||
      (!(record.externalId && listing.externalId) && priceHolds(record, listing)),
  );

  const renumbered = [...known].some(
    ([now, before]) => now.externalId && before.externalId && now.externalId !== before.externalId,
  );
  pair(
    ({ externalId }) => externalId,
    (record, listing) => {
      if (isItemName(record.key)) return false;
      const respelt = isRespelling(record.name, listing.name);
      const steady = priceHolds(record, listing) && !contradict(record, listing);
      if (renumbered ? respelt && steady : respelt || steady) return true;
      if (!renumbered) doubted.set(record, listing);
      return false;
    },
  );
  return { known, doubted, absent: [...free] };
}
