import { makeFamilyId, qualifiedName } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { FamilyRow } from '../../db/schema/items';
import { groupBy } from '../../lib/group';
import { requireGame } from '../games';
import { dayOf } from '../values/runs';
import { openFamilyBook } from './family-book';
import { describeListing, loadNamedListings, type NamedListing } from './list-records';
import { letterPairs, overlap, traitKey } from './names';
import { qualifiersOf } from './qualifiers';
import { isShown, loadFamilies, loadListed, type Listed } from './store';

const MAX_SUGGESTIONS = 3;
const MIN_LIKENESS = 0.6;
/** Lists categorise differently, so another category only counts against a suggestion. */
const OTHER_CATEGORY = 0.8;

/**
 * The rows that need a curator's eye:
 * - `ambiguous` rows wait without an item.
 * - `dropped` rows have left every list, and an item with a like name has appeared since.
 * - `unmatched` rows became an item that no other list has. Those of the most trusted list are
 *   shown only when it is asked for.
 */
export async function listUnmatched(ctx: Context, gameId: string, sourceId?: string) {
  await requireGame(ctx, gameId);
  const listings = await loadNamedListings(ctx, gameId);
  const stored = await loadFamilies(ctx.db, gameId);
  const qualifiers = qualifiersOf(stored.filter(isShown));
  const review = reviewer(gameId, listings, stored, await loadListed(ctx.db, gameId));
  const trusted = sourceId ? undefined : listings[0]?.sourceId;
  return listings
    .filter((listing) => !sourceId || listing.sourceId === sourceId)
    .flatMap((listing) => {
      const found = review(listing, listing.sourceId === trusted);
      if (!found) return [];
      const suggestions = found.families.map(({ number, name }) => ({
        familyId: makeFamilyId(gameId, number),
        name: qualifiedName({ name, qualifier: qualifiers.get(number) ?? null }),
      }));
      return { status: found.status, ...describeListing(gameId, listing), suggestions };
    })
    .sort((a, b) => a.status.localeCompare(b.status));
}

function reviewer(gameId: string, listings: NamedListing[], stored: FamilyRow[], listed: Listed) {
  const { heirOf } = openFamilyBook(gameId, stored);
  const similarTo = similarityIndex(stored.filter(isShown));
  const byFamily = groupBy(listings, (listing) => listing.familyNumber);
  const listsOf = (number: number) => (byFamily.get(number) ?? []).map((each) => each.sourceId);

  return (listing: NamedListing, trusted: boolean) => {
    const { familyNumber, candidates, sourceId } = listing;
    if (familyNumber === null) {
      return {
        status: 'ambiguous',
        families: [...new Set(candidates?.map(heirOf))].filter(isShown),
      };
    }
    const span = listed.get(familyNumber);
    if (span?.leftAt && !span.current) {
      const from = Math.max(dayOf(span.leftAt), (span.firstDay ?? 0) + 1);
      const newer = similarTo(listing).filter(
        ({ number }) => (listed.get(number)?.firstDay ?? 0) >= from,
      );
      if (newer.length > 0) return { status: 'dropped', families: newer.slice(0, MAX_SUGGESTIONS) };
    }
    if (trusted || listsOf(familyNumber).some((id) => id !== sourceId)) return undefined;
    const elsewhere = similarTo(listing).filter(
      ({ number }) => !listsOf(number).includes(sourceId),
    );
    return { status: 'unmatched', families: elsewhere.slice(0, MAX_SUGGESTIONS) };
  };
}

/** Finds the families with a name or nickname like a record's, the likest first. */
function similarityIndex(families: readonly FamilyRow[]) {
  const names = families.flatMap((family) =>
    [family.name, ...family.aliases].map((name) => ({ family, pairs: letterPairs(name) })),
  );
  const holders = groupBy(
    names.flatMap(({ pairs }, at) => [...pairs].map((pair) => ({ pair, at }))),
    ({ pair }) => pair,
  );

  return ({ name, category }: NamedListing): FamilyRow[] => {
    const pairs = letterPairs(name);
    const shared = new Uint8Array(names.length);
    for (const pair of pairs)
      for (const { at } of holders.get(pair) ?? []) shared[at] = (shared[at] ?? 0) + 1;
    const alike: { family: FamilyRow; score: number }[] = [];
    names.forEach(({ family, pairs: theirs }, at) => {
      const likeness = overlap(shared[at] ?? 0, pairs.size, theirs.size);
      if (likeness < MIN_LIKENESS) return;
      const elsewhere =
        category && family.category && traitKey(category) !== traitKey(family.category);
      const score = elsewhere ? likeness * OTHER_CATEGORY : likeness;
      if (score >= MIN_LIKENESS) alike.push({ family, score });
    });
    return [...new Set(alike.sort((a, b) => b.score - a.score).map(({ family }) => family))];
  };
}
