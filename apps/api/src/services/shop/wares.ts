import { cleanText, foldName, quoteCell } from '@evenhand/contracts';
import { eq, getTableColumns } from 'drizzle-orm';
import { announceChange } from '../../db/changes';
import type { Database } from '../../db/client';
import { games } from '../../db/schema/games';
import { families } from '../../db/schema/items';
import { shops, wares, type ShopRow, type Stock, type WareRow } from '../../db/schema/shops';
import { Problem } from '../../lib/problem';
import { MAX_LENGTH } from '../../upstream/fields';
import type { StockRow } from '../../upstream/rows';
import { itemMatcher } from './match-items';

/** All that a game's shops sell. Items are matched now, so stock may be read before values are. */
export async function loadWares(db: Database, gameId: string): Promise<WareRow[]> {
  const rows = await db
    .select(getTableColumns(wares))
    .from(wares)
    .innerJoin(shops, eq(shops.key, wares.shopKey))
    .where(eq(shops.gameId, gameId))
    .orderBy(wares.nameKey);
  if (rows.length === 0) return [];

  const { number, name, forms, mergedInto } = families;
  const [game] = await db.select().from(games).where(eq(games.id, gameId));
  const known = await db
    .select({ number, name, forms, mergedInto })
    .from(families)
    .where(eq(families.gameId, gameId));
  const findItem = itemMatcher(gameId, game?.formAxes ?? [], known);
  return rows.map((ware) => ({ ...ware, itemId: findItem(ware) }));
}

/** The items that one of the game's shops sells, now or in some rotations. */
export const soldItemIds = async (db: Database, gameId: string): Promise<Set<string>> =>
  new Set((await loadWares(db, gameId)).flatMap((ware) => ware.itemId ?? []));

/** Notes that the shop sells these, and gives them as a stock. A repeated name counts once. */
export async function addWares(db: Database, shop: ShopRow, rows: StockRow[]): Promise<Stock> {
  const found = new Map<string, { name: string; price: number | null }>();
  for (const row of rows) {
    const name = cleanText(row.name);
    const key = foldName(name);
    if (!key || name.length > MAX_LENGTH.name) {
      throw new Problem(
        'invalid',
        `${quoteCell(name)}: a name has 1 to ${MAX_LENGTH.name} letters.`,
      );
    }
    const first = found.get(key);
    found.set(key, { name: first?.name ?? name, price: first?.price ?? row.price ?? null });
  }
  const { rowCount } = await db
    .insert(wares)
    .values([...found].map(([nameKey, { name }]) => ({ shopKey: shop.key, nameKey, name })))
    .onConflictDoNothing();
  // The catalogue says which items a shop sells.
  if (rowCount) await announceChange(db, shop.gameId, 'game');
  return [...found].map(([nameKey, { price }]) => ({ nameKey, price }));
}
