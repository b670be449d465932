import { eq } from 'drizzle-orm';
import { deleteRows, insertRows } from '../../db/bulk';
import type { Database } from '../../db/client';
import { families, listings, type FamilyRow, type ListingRow } from '../../db/schema/items';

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
