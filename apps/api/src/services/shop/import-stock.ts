import { rotationAt } from '@evenhand/contracts';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/client';
import {
  shops,
  stockReadings,
  wares,
  type ShopRow,
  type Stock,
  type WareRow,
} from '../../db/schema/shops';
import { sources } from '../../db/schema/sources';
import { groupBy } from '../../lib/group';
import type { StockRow } from '../../upstream/rows';
import { applyRead, type ListRead } from '../sources/apply-read';
import {
  inSameRotation,
  stockBefore,
  takeReading,
  winningStock,
  type Fingerprint,
} from './confirmation';
import { gameShops, pickShop } from './shops';
import { addWares, loadWares } from './wares';

/**
 * `stale`: it may show an earlier rotation's stock. `overruled`: the curator or other feeds say
 * otherwise. `late`: it is dated before what is already known.
 */
export type StockOutcome = 'confirmed' | 'stale' | 'overruled' | 'late';

/** Takes one reading of a feed, which may cover several of the game's shops. */
export const importStock = (ctx: Context, read: ListRead<StockRow>) =>
  applyRead(ctx, 'stock', read, async (change, source, observedAt) => {
    const all = await gameShops(change, source.gameId);
    const warnings: string[] = [];
    const stocks = new Map<ShopRow, Stock>();
    const placed = groupBy(read.rows, (row) => pickShop(all, row.shop));
    for (const shop of all) {
      const rows = placed.get(shop);
      if (rows) stocks.set(shop, await addWares(change.db, shop, rows));
      else warnings.push(`The feed gives no stock for ${shop.name}.`);
    }

    const sold = await loadWares(change.db, source.gameId);
    const results: { shopId: string; outcome: StockOutcome }[] = [];
    for (const [shop, stock] of stocks) {
      const own = sold.filter((ware) => ware.shopKey === shop.key);
      const reading = { sourceKey: source.key, stock, observedAt };
      const outcome = await weighReading(change.db, shop, reading, fingerprintBy(own));
      results.push({ shopId: shop.id, outcome });
      warnings.push(...unmatchedWarnings(own, stock));
    }
    return { shops: results, warnings };
  });

function fingerprintBy(sold: WareRow[]): Fingerprint {
  const itemIds = new Map(sold.map((ware) => [ware.nameKey, ware.itemId]));
  return (stock) =>
    [...new Set(stock.map(({ nameKey }) => itemIds.get(nameKey) ?? nameKey))].sort().join('\n');
}

function unmatchedWarnings(sold: WareRow[], stock: Stock): string[] {
  const keys = new Set(stock.map(({ nameKey }) => nameKey));
  const names = sold
    .filter((ware) => !ware.itemId && keys.has(ware.nameKey))
    .map(({ name }) => name);
  return names.length > 0 ? [`No single item matches: ${names.join(', ')}. See "shop link".`] : [];
}

async function weighReading(
  db: Database,
  shop: ShopRow,
  { sourceKey, ...seen }: { sourceKey: number; stock: Stock; observedAt: Date },
  fingerprint: Fingerprint,
): Promise<StockOutcome> {
  const at = seen.observedAt;
  const last = (await readingsOf(db, shop)).find((each) => each.sourceKey === sourceKey);
  const isOvertaken = Number(shop.observedAt) >= rotationAt(shop, +at).endsAt;
  if (isOvertaken || (last && last.observedAt > at)) return 'late';

  const { reading, isNews } = takeReading(shop, last, seen, fingerprint);
  await db
    .insert(stockReadings)
    .values({ shopKey: shop.key, sourceKey, ...reading })
    .onConflictDoUpdate({ target: [stockReadings.shopKey, stockReadings.sourceKey], set: reading });
  if (!isNews) return 'stale';
  if (shop.setByCurator && inSameRotation(shop, shop.observedAt, at)) return 'overruled';

  const votes = (await readingsOf(db, shop))
    .filter(({ observedAt }) => inSameRotation(shop, observedAt, at))
    .flatMap(({ vote }) => (vote ? [vote] : []));
  const stock = winningStock(votes, fingerprint) ?? seen.stock;
  await confirmStock(db, shop, { stock, observedAt: at, setByCurator: false });
  return fingerprint(stock) === fingerprint(seen.stock) ? 'confirmed' : 'overruled';
}

const readingsOf = (db: Database, shop: ShopRow) =>
  db
    .select(getTableColumns(stockReadings))
    .from(stockReadings)
    .innerJoin(sources, eq(sources.key, stockReadings.sourceKey))
    .where(eq(stockReadings.shopKey, shop.key))
    .orderBy(sources.position, sources.key);

/** A stock counts as "last seen" only once its rotation is over, so a correction leaves no trace. */
export async function confirmStock(
  db: Database,
  shop: ShopRow,
  next: { stock: Stock; observedAt: Date; setByCurator: boolean },
): Promise<void> {
  if (!inSameRotation(shop, shop.observedAt, next.observedAt)) {
    await db.execute(sql`
      update ${wares}
      set last_seen_at = ${shop.observedAt}, price = coalesce(gone.price, ${wares.price})
      from jsonb_to_recordset(${JSON.stringify(shop.stock)}) as gone ("nameKey" text, price float8)
      where shop_key = ${shop.key} and name_key = gone."nameKey"`);
  }
  await db
    .update(shops)
    .set({ ...next, earlierStock: stockBefore(shop, shop, next.observedAt) })
    .where(eq(shops.key, shop.key));
}
