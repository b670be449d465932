import { foldName } from '@evenhand/contracts';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { announceChange } from '../../db/changes';
import type { Database } from '../../db/client';
import { shops, wares, type ShopRow } from '../../db/schema/shops';
import type { ShopDefinition } from '../../games/definition';
import { Problem } from '../../lib/problem';
import type { StockRow } from '../../upstream/rows';
import { changeGame, ensureGame, requireSlug } from '../games';
import { confirmStock } from './import-stock';
import { gameShops, pickShop } from './shops';
import { addWares } from './wares';

const changeShops = <T>(
  ctx: Context,
  gameId: string,
  work: (db: Database, all: ShopRow[]) => Promise<T>,
) =>
  changeGame(ctx, gameId, async (change) => {
    await ensureGame(change, gameId);
    await announceChange(change.db, gameId, 'game');
    return work(change.db, await gameShops(change, gameId));
  });

/** Adds a shop after the game's others, or changes the settings given of one that exists. */
export const defineShop = (
  ctx: Context,
  gameId: string,
  given: Pick<ShopDefinition, 'id'> & Partial<Omit<ShopDefinition, 'sells'>>,
) =>
  changeShops(ctx, gameId, async (db, all) => {
    requireSlug(given.id, 'shop');
    const known = all.find(({ id }) => id === given.id);
    const { name, rotationMinutes, offsetMinutes = 0 } = given;
    if (known) {
      await db.update(shops).set(given).where(eq(shops.key, known.key));
    } else if (name && rotationMinutes) {
      const settings = { name, rotationMinutes, offsetMinutes, position: all.length };
      await db.insert(shops).values({ ...given, ...settings, gameId });
    } else {
      throw new Problem('invalid', 'A new shop needs --name and --every.');
    }
  });

/** Confirms the current rotation by hand. No feed overrules it. */
export const setStock = (
  ctx: Context,
  gameId: string,
  shopId: string | undefined,
  rows: StockRow[],
) =>
  changeShops(ctx, gameId, async (db, all) => {
    const shop = pickShop(all, shopId);
    const stock = await addWares(db, shop, rows);
    await confirmStock(db, shop, { stock, observedAt: new Date(ctx.now()), setByCurator: true });
  });

/** Lets users set bells on wares that are too rare to have been seen yet. */
export const declareWares = (
  ctx: Context,
  gameId: string,
  shopId: string | undefined,
  names: string[],
) =>
  changeShops(ctx, gameId, async (db, all) => {
    const rows = names.map((name) => ({ name }));
    await addWares(db, pickShop(all, shopId), rows);
  });

/** Says which item a name stands for, in all of the game's shops. */
export const linkWare = (ctx: Context, gameId: string, name: string, itemId: string) =>
  changeShops(ctx, gameId, async (db, all) => {
    const { rowCount } = await db.update(wares).set({ itemId }).where(named(all, name));
    if (!rowCount) throw notSold(name);
  });

/** Removes a name that got in by mistake, from all of the game's shops. */
export const forgetWare = (ctx: Context, gameId: string, name: string) =>
  changeShops(ctx, gameId, async (db, all) => {
    if (all.some(({ stock }) => stock.some(({ nameKey }) => nameKey === foldName(name)))) {
      throw new Problem('conflict', `"${name}" is in stock. Correct that first with "shop set".`);
    }
    const { rowCount } = await db.delete(wares).where(named(all, name));
    if (!rowCount) throw notSold(name);
  });

function named(all: ShopRow[], name: string) {
  const shopKeys = all.map(({ key }) => key);
  return and(inArray(wares.shopKey, shopKeys), eq(wares.nameKey, foldName(name)));
}

const notSold = (name: string) => new Problem('not_found', `No shop of this game sells "${name}".`);
