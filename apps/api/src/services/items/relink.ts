import type { Context } from '../../context';
import type { FamilyRow, ListingRow } from '../../db/schema/items';
import { reconcileLists } from '../imports/reconcile-lists';
import { editFamilies } from './edit-families';
import { describeListing, loadNamedListings, requireListing } from './list-records';
import { merge } from './merge';
import { nameKey, withAliases } from './names';
import { loadListed, saveListings } from './store';

/**
 * Links a list's record, with all of its history, to a family or else to a new one of its own.
 * A family that this leaves on no list is merged into the other, so its ids keep resolving.
 */
export const linkListing = (outer: Context, gameId: string, row: string, into?: number) =>
  editFamilies(outer, gameId, async (book, ctx) => {
    const listing = await requireListing(ctx, gameId, row);
    const former = listing.familyNumber;
    const wasAlone =
      former !== null &&
      (await loadNamedListings(ctx, gameId, { familyNumber: former })).length === 1;
    const chosen = into && book.heirOf(into).number;
    const isSoAlready = chosen ? chosen === former : wasAlone;
    if (isSoAlready) return describeListing(gameId, listing);

    const number =
      chosen ?? book.create({ ...listing, key: nameKey(listing.name) }, listing.sourceKey);
    const linked = { ...listing, familyNumber: number, candidates: null };
    await saveListings(ctx.db, [linked]);
    const forms = (await loadListed(ctx.db, gameId, number)).get(number)?.forms ?? [];
    book.edit(number, takeIn(book.get(number), listing, forms));
    if (wasAlone) await merge(ctx, book, book.get(former), book.get(number));
    await reconcileLists(ctx, gameId);
    return describeListing(gameId, linked);
  });

/** A waiting row of the list that a family follows is its new name. Any other is a nickname. */
function takeIn(family: FamilyRow, listing: ListingRow, forms: string[]): Partial<FamilyRow> {
  const renames = listing.familyNumber === null && family.describedBy === listing.sourceKey;
  const { name } = renames ? listing : family;
  return {
    name,
    category: family.category ?? listing.category,
    rarity: family.rarity ?? listing.rarity,
    aliases: withAliases({ name, aliases: family.aliases }, [family.name, listing.name]),
    forms: [...new Set([...family.forms, ...forms])],
  };
}
