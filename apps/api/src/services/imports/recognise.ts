import type { ListingRow } from '../../db/schema/items';
import { groupBy, sole } from '../../lib/group';
import { contradict, nameKey, traitsKey } from '../items/names';
import type { ListFigures } from '../values/figure-store';
import { isRespelling, isSteady } from './continuity';
import type { ListRecord } from './records';

type Worded = ListRecord | ListingRow;
type KeyOf = (worded: Worded) => string | null;
type Test = (record: ListRecord, listing: ListingRow) => boolean;

const everyWord: KeyOf = ({ externalId, name, category, rarity }) =>
  `${externalId}\n${name}\n${category}\n${rarity}`;
const nameAndTraits: KeyOf = (worded) => `${nameKey(worded.name)} ${traitsKey(worded)}`;
const idAndName: KeyOf = ({ externalId, name }) => externalId && `${externalId}\n${nameKey(name)}`;
const nameAlone: KeyOf = ({ name }) => nameKey(name);
const idAlone: KeyOf = ({ externalId }) => externalId;

interface Known {
  listings: readonly ListingRow[];
  figures: ListFigures;
  isItemName: (key: string) => boolean;
  polled: boolean;
}

/**
 * Finds the listing that each record had in the list's earlier readings. Lists renumber their
 * rows and reuse ids, so an id or a name alone counts only after the two together.
 */
export function recognise(records: readonly ListRecord[], known: Known) {
  const { listings, figures, isItemName, polled } = known;
  const { pairs, unpaired, pairBy } = startPairing(records, listings);
  const priceHolds: Test = (record, listing) =>
    [...record.forms].some(([form, [seen]]) =>
      isSteady(figures.get(listing.number)?.get(form)?.runs.at(-1)?.value, seen?.value),
    );

  pairBy(everyWord);
  pairBy(nameAndTraits);
  pairBy(idAndName);
  pairBy(nameAlone, (record, listing) => !contradict(record, listing));

  // A whole list that gives a name other traits has corrected them. A part may mean a namesake.
  const isWholeList = pairs.size < records.length && repeatsMostNames(records, listings);
  pairBy(nameAlone, (record, listing) => {
    const idsDiffer = record.externalId && listing.externalId;
    return !idsDiffer && (isWholeList || priceHolds(record, listing));
  });

  const renumbered = [...pairs].some(
    ([now, before]) => now.externalId && before.externalId && now.externalId !== before.externalId,
  );
  /** Records whose id stood for something else before, which may or may not be a new name. */
  const doubted = new Map<ListRecord, ListingRow>();
  pairBy(idAlone, (record, listing) => {
    if (isItemName(record.key)) return false;
    const respelt = isRespelling(record.name, listing.name);
    const steady = priceHolds(record, listing) && !contradict(record, listing);
    if (renumbered) return respelt && steady;
    // Many items share a price, so that is enough only for a file, whose curator sees the warning.
    if (respelt || (steady && !polled)) return true;
    doubted.set(record, listing);
    return false;
  });
  return { pairs, doubted, absent: [...unpaired] };
}

function startPairing(records: readonly ListRecord[], listings: readonly ListingRow[]) {
  const pairs = new Map<ListRecord, ListingRow>();
  const open = new Set(records);
  const unpaired = new Set(listings);

  /** Pairs a record and a listing that, of those left, are the only ones with their key. */
  function pairBy(keyOf: KeyOf, accept: Test = () => true): void {
    if (open.size === 0 || unpaired.size === 0) return;
    const byKey = groupBy(unpaired, keyOf);
    for (const [key, group] of groupBy(open, keyOf)) {
      const record = sole(group);
      const listing = sole(byKey.get(key));
      if (key === null || !record || !listing || !accept(record, listing)) continue;
      pairs.set(record, listing);
      open.delete(record);
      unpaired.delete(listing);
    }
  }
  return { pairs, unpaired, pairBy };
}

function repeatsMostNames(records: readonly ListRecord[], listings: readonly ListingRow[]) {
  if (listings.length < 2) return false;
  const names = new Set(records.map(({ key }) => key));
  return listings.filter(({ name }) => names.has(nameKey(name))).length > listings.length / 2;
}
