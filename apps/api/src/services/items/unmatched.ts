import { makeFamilyId, qualifiedName } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { FamilyRow } from '../../db/schema/items';
import { groupBy } from '../../lib/group';
import { requireGame } from '../games';
import { describeListing, loadNamedListings, type NamedListing } from './list-records';
import { letterPairs, overlap, traitKey } from './names';
import { qualifiersOf } from './qualifiers';
import { isShown, loadFamilies } from './store';

const MAX_SUGGESTIONS = 3;
const MIN_LIKENESS = 0.6;
/** Lists categorise differently, so another category only counts against a suggestion. */
const OTHER_CATEGORY = 0.8;

/**
 * The rows that need a curator's eye: `ambiguous` ones wait without an item, and `unmatched` ones
 * became an item that no other list has. The most trusted list's own items are taken as they are.
 */
export async function listUnmatched(ctx: Context, gameId: string, sourceId?: string) {
  await requireGame(ctx, gameId);
  const listings = await loadNamedListings(ctx, gameId);
  const stored = await loadFamilies(ctx.db, gameId);
  const families = new Map(stored.map((family) => [family.number, family]));
  const qualifiers = qualifiersOf(stored.filter(isShown));
  const similarTo = similarityIndex(stored.filter(isShown));
  const byFamily = groupBy(listings, (listing) => listing.familyNumber);
  const listsOf = (number: number) => (byFamily.get(number) ?? []).map((each) => each.sourceId);

  const wanted = (listing: NamedListing) =>
    (!sourceId || listing.sourceId === sourceId) &&
    (listing.familyNumber === null ||
      ((sourceId !== undefined || listing.sourceId !== listings[0]?.sourceId) &&
        listsOf(listing.familyNumber).every((id) => id === listing.sourceId)));

  function suggest(listing: NamedListing): FamilyRow[] {
    if (listing.candidates) {
      const heirs = new Set(
        listing.candidates.map((number) => families.get(number)?.mergedInto ?? number),
      );
      return [...heirs].flatMap((number) => families.get(number) ?? []).filter(isShown);
    }
    return similarTo(listing)
      .filter(({ number }) => !listsOf(number).includes(listing.sourceId))
      .slice(0, MAX_SUGGESTIONS);
  }

  return listings
    .filter(wanted)
    .map((listing) => ({
      status: listing.familyNumber === null ? 'ambiguous' : 'unmatched',
      ...describeListing(gameId, listing),
      suggestions: suggest(listing).map(({ number, name }) => ({
        familyId: makeFamilyId(gameId, number),
        name: qualifiedName({ name, qualifier: qualifiers.get(number) ?? null }),
      })),
    }))
    .sort((a, b) => a.status.localeCompare(b.status));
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
