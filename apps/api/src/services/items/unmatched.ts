import { makeFamilyId, qualifiedName } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { FamilyRow } from '../../db/schema/items';
import { groupBy } from '../../lib/group';
import { requireGame } from '../games';
import { gameSources } from '../sources/registry';
import { pickSource } from '../sources/settings';
import { dayOf } from '../values/runs';
import { isShown, type FamilyBook } from './family-book';
import { likenessIndex } from './likeness';
import { describeListing, loadNamedListings, type NamedListing } from './list-records';
import { contradict } from './names';
import { qualifiersOf } from './qualifiers';
import { loadFamilyBook, loadListed, type Listed } from './store';

const MAX_SUGGESTIONS = 3;
const MIN_LIKENESS = 0.6;
/** Lists categorise differently, so another category only counts against a suggestion. */
const OTHER_CATEGORY = 0.8;

interface Finding {
  status: 'ambiguous' | 'dropped' | 'unmatched';
  families: FamilyRow[];
}

/**
 * The rows that need a curator's eye, those with a suggestion first:
 * - `ambiguous` rows wait without an item.
 * - `dropped` rows have left every list, and an item with a like name has appeared since.
 * - `unmatched` rows became an item that no other list has. Those of the most trusted list are
 *   shown only when it is asked for.
 */
export async function listUnmatched(ctx: Context, gameId: string, sourceId?: string) {
  await requireGame(ctx, gameId);
  const only = sourceId ? pickSource(await gameSources(ctx, gameId), sourceId) : undefined;
  const listings = await loadNamedListings(ctx, gameId);
  const book = await loadFamilyBook(ctx.db, gameId);
  const review = reviewer(book, listings, await loadListed(ctx.db, gameId));
  const trustedKey = only ? undefined : listings[0]?.sourceKey;

  const qualifiers = qualifiersOf(book.all().filter(isShown));
  const suggest = ({ number, name }: FamilyRow) => ({
    familyId: makeFamilyId(gameId, number),
    name: qualifiedName({ name, qualifier: qualifiers.get(number) ?? null }),
  });

  return listings
    .filter((listing) => !only || listing.sourceKey === only.key)
    .flatMap((listing) => {
      const found = review(listing, listing.sourceKey === trustedKey);
      if (!found) return [];
      const suggestions = found.families.map(suggest);
      return { status: found.status, ...describeListing(gameId, listing), suggestions };
    })
    .sort(
      (a, b) =>
        a.status.localeCompare(b.status) ||
        Math.sign(b.suggestions.length) - Math.sign(a.suggestions.length),
    );
}
export type UnmatchedRow = Awaited<ReturnType<typeof listUnmatched>>[number];

function reviewer(book: FamilyBook, listings: NamedListing[], listed: Listed) {
  const similar = similarFamilies(book.all().filter(isShown));
  const byFamily = groupBy(listings, (listing) => listing.familyNumber);
  const listsOf = (number: number) => (byFamily.get(number) ?? []).map((each) => each.sourceId);

  function successors(listing: NamedListing): FamilyRow[] {
    const span = listed.get(listing.familyNumber);
    if (!span?.leftAt || span.current) return [];
    const from = Math.max(dayOf(span.leftAt), (span.firstDay ?? 0) + 1);
    return similar(listing, ({ number }) => (listed.get(number)?.firstDay ?? 0) >= from);
  }

  return (listing: NamedListing, isTrusted: boolean): Finding | undefined => {
    const { familyNumber, candidates, sourceId } = listing;
    if (familyNumber === null) {
      const heirs = new Set(candidates?.map((number) => book.heirOf(number)));
      return { status: 'ambiguous', families: [...heirs].filter(isShown) };
    }
    const newer = successors(listing);
    if (newer.length > 0) return { status: 'dropped', families: newer };
    if (isTrusted || listsOf(familyNumber).some((id) => id !== sourceId)) return undefined;
    const families = similar(listing, ({ number }) => !listsOf(number).includes(sourceId));
    return { status: 'unmatched', families };
  };
}

/** Finds the wanted families with a name or nickname like a record's, the likest first. */
function similarFamilies(families: readonly FamilyRow[]) {
  const names = families.flatMap((family) =>
    [family.name, ...family.aliases].map((name) => ({ name, family })),
  );
  const alike = likenessIndex(names, MIN_LIKENESS);

  return ({ name, category }: NamedListing, isWanted: (family: FamilyRow) => boolean) => {
    const ranked = alike(name)
      .map(({ thing: { family }, likeness }) => ({
        family,
        score: contradict({ category }, family) ? likeness * OTHER_CATEGORY : likeness,
      }))
      .filter(({ family, score }) => score >= MIN_LIKENESS && isWanted(family))
      .sort((a, b) => b.score - a.score || a.family.number - b.family.number);
    return [...new Set(ranked.map(({ family }) => family))].slice(0, MAX_SUGGESTIONS);
  };
}
