import { makeFamilyId } from '@evenhand/contracts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { listings, type ListingRow } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { nameKey } from './names';

/** A list's record as the curator sees it. `row` is what `items link` takes, such as "amvgg:412". */
export interface NamedListing extends ListingRow {
  row: string;
  sourceId: string;
}

/** The records of a game's lists, or only those linked to one family. Trusted lists come first. */
export async function loadNamedListings(
  ctx: Context,
  gameId: string,
  familyNumber?: number,
): Promise<NamedListing[]> {
  const rows = await ctx.db
    .select({ listing: listings, sourceId: sources.id })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .where(
      and(
        eq(sources.gameId, gameId),
        familyNumber ? eq(listings.familyNumber, familyNumber) : undefined,
      ),
    )
    .orderBy(sources.position, sources.key, listings.number);
  return rows.map(({ listing, sourceId }) => ({
    ...listing,
    sourceId,
    row: `${sourceId}:${listing.number}`,
  }));
}

/** The record that "amvgg:412" or "amvgg:Rib Guitar" stands for. */
export async function requireListing(
  ctx: Context,
  gameId: string,
  text: string,
): Promise<NamedListing> {
  const [sourceId, ...rest] = text.split(':');
  const ofList = (await loadNamedListings(ctx, gameId)).filter(
    (each) => each.sourceId === sourceId,
  );
  const numbered = ofList.find(({ row }) => row === text);
  const key = nameKey(rest.join(':'));
  const matches = numbered ? [numbered] : ofList.filter(({ name }) => nameKey(name) === key);
  const [listing] = matches;
  if (!listing) {
    throw new Problem(
      'not_found',
      `There is no row "${text}". Write LIST:NUMBER or LIST:NAME, as "items unmatched" shows.`,
    );
  }
  if (matches.length > 1) {
    throw new Problem(
      'invalid',
      `"${text}" could be ${matches.map(({ row }) => row).join(' or ')}.`,
    );
  }
  return listing;
}

export const describeListing = (
  gameId: string,
  { row, sourceId, externalId, name, category, rarity, familyNumber }: NamedListing,
) => ({
  row,
  sourceId,
  externalId,
  name,
  category,
  rarity,
  familyId: familyNumber === null ? null : makeFamilyId(gameId, familyNumber),
});
