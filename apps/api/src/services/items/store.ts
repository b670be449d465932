import { and, eq, isNull, max, min, sql } from 'drizzle-orm';
import { deleteRows, insertRows, selectRows } from '../../db/bulk';
import type { Database } from '../../db/client';
import { families, listings, type FamilyRow, type ListingRow } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { FamilyBook, type FamilyChanges } from './family-book';

export const figuresOfListing = and(
  eq(figures.sourceKey, listings.sourceKey),
  eq(figures.listingNumber, listings.number),
);

const byNumber = (a: { number: number }, b: { number: number }) => a.number - b.number;

export const loadFamilies = async (db: Database, gameId: string): Promise<FamilyRow[]> =>
  (await selectRows(db, families, eq(families.gameId, gameId))).sort(byNumber);

export const loadFamilyBook = async (db: Database, gameId: string): Promise<FamilyBook> =>
  new FamilyBook(gameId, await loadFamilies(db, gameId));

const ofFamily = (number?: number) => (number ? eq(listings.familyNumber, number) : undefined);

/** A list's records, or those that are linked to one family. */
export async function loadListings(
  db: Database,
  sourceKey: number,
  familyNumber?: number,
): Promise<ListingRow[]> {
  const wanted = and(eq(listings.sourceKey, sourceKey), ofFamily(familyNumber));
  return (await selectRows(db, listings, wanted)).sort(byNumber);
}

export type Link = Pick<ListingRow, 'number' | 'familyNumber'>;

/** Which family each of a list's records is. */
export async function loadLinks(db: Database, sourceKey: number): Promise<Link[]> {
  const ofList = eq(listings.sourceKey, sourceKey);
  return (await selectRows(db, listings, ofList, ['number', 'familyNumber'])).sort(byNumber);
}

export async function saveFamilies(db: Database, { edited, added }: FamilyChanges) {
  const changed = edited.map(({ after }) => after);
  await deleteRows(db, families, ['gameId', 'number'], changed);
  await insertRows(db, families, [...changed, ...added]);
}

export async function saveListings(db: Database, changed: ListingRow[], added: ListingRow[] = []) {
  await deleteRows(db, listings, ['sourceKey', 'number'], changed);
  await insertRows(db, listings, [...changed, ...added]);
}

/** What the lists have ever said of each family, or of one, by family number. */
export async function loadListed(db: Database, gameId: string, familyNumber?: number) {
  const rows = await db
    .select({
      number: listings.familyNumber,
      forms: sql<string[]>`array_agg(distinct ${figures.form})`,
      firstDay: min(figures.firstDay),
      /** Some list's newest read had it. */
      current: sql<boolean>`bool_or(${isNull(figures.measuredAt)})`,
      leftAt: max(figures.measuredAt),
    })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .innerJoin(figures, figuresOfListing)
    .where(and(eq(sources.gameId, gameId), ofFamily(familyNumber)))
    .groupBy(listings.familyNumber);
  return new Map(rows.map((row) => [row.number, row]));
}
export type Listed = Awaited<ReturnType<typeof loadListed>>;
