import { and, eq, sql } from 'drizzle-orm';
import { deleteRows, insertRows } from '../../db/bulk';
import type { Database } from '../../db/client';
import { families, listings, type FamilyRow, type ListingRow } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';

export const figuresOfListing = and(
  eq(figures.sourceKey, listings.sourceKey),
  eq(figures.listingNumber, listings.number),
);

/** Whether users see a family: it is neither merged away nor left over from an undone import. */
export const isShown = (family: FamilyRow): boolean => family.forms.length > 0;

export const loadFamilies = (db: Database, gameId: string): Promise<FamilyRow[]> =>
  db.select().from(families).where(eq(families.gameId, gameId)).orderBy(families.number);

export const loadListings = (db: Database, sourceKey: number): Promise<ListingRow[]> =>
  db.select().from(listings).where(eq(listings.sourceKey, sourceKey)).orderBy(listings.number);

export async function saveFamilies(db: Database, changed: FamilyRow[], added: FamilyRow[] = []) {
  await deleteRows(db, families, ['gameId', 'number'], changed);
  await insertRows(db, families, [...changed, ...added]);
}

export async function saveListings(db: Database, changed: ListingRow[], added: ListingRow[] = []) {
  await deleteRows(db, listings, ['sourceKey', 'number'], changed);
  await insertRows(db, listings, [...changed, ...added]);
}

/** The forms for which some list has ever had a row, by family number. */
export async function loadListedForms(db: Database, gameId: string, familyNumber?: number) {
  const rows = await db
    .select({
      number: listings.familyNumber,
      forms: sql<string[]>`array_agg(distinct ${figures.form})`,
    })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .innerJoin(figures, figuresOfListing)
    .where(
      and(
        eq(sources.gameId, gameId),
        familyNumber ? eq(listings.familyNumber, familyNumber) : undefined,
      ),
    )
    .groupBy(listings.familyNumber);
  return new Map(rows.map(({ number, forms }) => [number, forms]));
}
