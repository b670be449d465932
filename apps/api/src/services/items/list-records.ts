import { makeFamilyId } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { ListingRow } from '../../db/schema/items';
import { Problem } from '../../lib/problem';
import { gameSources } from '../sources/registry';
import { nameKey } from './names';
import { loadListings } from './store';

/** A list's record as the curator sees it. `row` is what `items link` takes, such as "amvgg:412". */
export interface NamedListing extends ListingRow {
  row: string;
  sourceId: string;
}

/** The records of a game's lists, or those of one list or one family. Trusted lists come first. */
export async function loadNamedListings(
  ctx: Context,
  gameId: string,
  only: { sourceId?: string; familyNumber?: number } = {},
): Promise<NamedListing[]> {
  const named: NamedListing[] = [];
  for (const { key, id: sourceId } of await gameSources(ctx, gameId)) {
    if (only.sourceId !== undefined && only.sourceId !== sourceId) continue;
    for (const listing of await loadListings(ctx.db, key, only.familyNumber)) {
      named.push({ sourceId, row: `${sourceId}:${listing.number}`, ...listing });
    }
  }
  return named;
}

/** The record that "amvgg:412" or "amvgg:Rib Guitar" stands for. */
export async function requireListing(ctx: Context, gameId: string, text: string) {
  const [sourceId, ...rest] = text.split(':');
  const ofList = await loadNamedListings(ctx, gameId, { sourceId });
  const numbered = ofList.find(({ row }) => row === text);
  if (numbered) return numbered;

  const key = nameKey(rest.join(':'));
  const named = ofList.filter(({ name }) => nameKey(name) === key);
  if (named.length > 1) {
    const rows = named.map(({ row }) => row).join(' or ');
    throw new Problem('invalid', `"${text}" could be ${rows}.`);
  }
  if (named[0]) return named[0];
  throw new Problem(
    'not_found',
    `There is no row "${text}". Write LIST:NUMBER or LIST:NAME, as "items unmatched" shows.`,
  );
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
