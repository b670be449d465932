import {
  foldName,
  rotationAt,
  toInstant,
  type GameShops,
  type ShopState,
  type Ware,
} from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { shops, type ShopRow, type WareRow } from '../../db/schema/shops';
import { Problem } from '../../lib/problem';
import { requireGame } from '../games';
import { inSameRotation } from './confirmation';
import { loadWares } from './wares';

/** A game's shops, the main one first. */
export const gameShops = (ctx: Context, gameId: string): Promise<ShopRow[]> =>
  ctx.db.select().from(shops).where(eq(shops.gameId, gameId)).orderBy(shops.position, shops.key);

/** The shop with this id or name, or the main shop if none is given. */
export function pickShop(all: ShopRow[], wanted: string | undefined): ShopRow {
  const [main] = all;
  if (!main) throw new Problem('not_found', 'This game has no shop. Add one with "shop define".');
  if (!wanted?.trim()) return main;
  const having = (field: 'id' | 'name') =>
    all.find((shop) => foldName(shop[field]) === foldName(wanted));
  const shop = having('id') ?? having('name');
  if (shop) return shop;
  const ids = all.map(({ id }) => id).join(', ');
  throw new Problem('not_found', `There is no shop "${wanted}". This game has: ${ids}.`);
}

/** The start of the newest rotation that awaits confirmation, or null if none does. */
export async function stockWanted(ctx: Context, gameId: string): Promise<number | null> {
  const now = ctx.now();
  const starts = (await gameShops(ctx, gameId))
    .filter((shop) => !inSameRotation(shop, shop.observedAt, new Date(now)))
    .map((shop) => rotationAt(shop, now).startsAt);
  return starts.length > 0 ? Math.max(...starts) : null;
}

export async function readShops(ctx: Context, gameId: string): Promise<GameShops> {
  const game = await requireGame(ctx, gameId);
  const all = await gameShops(ctx, gameId);
  const wares = await loadWares(ctx.db, gameId);
  const waresOf = ({ key }: ShopRow) => wares.filter((ware) => ware.shopKey === key);
  const [main, ...others] = all.map((shop) => describeShop(shop, waresOf(shop), ctx.now()));
  if (!main) throw new Problem('not_found', `${game.name} has no rotating shop.`);
  return { ...main, others };
}

function describeShop(shop: ShopRow, wares: WareRow[], now: number): ShopState {
  const { gameId, name, currency, rotationMinutes, observedAt } = shop;
  const byKey = new Map(wares.map((ware) => [ware.nameKey, ware]));
  const inStock = shop.stock.flatMap(({ nameKey, price }) => {
    const ware = byKey.get(nameKey);
    return ware ? { ...ware, price: price ?? ware.price, lastSeenAt: observedAt } : [];
  });
  return {
    gameId,
    shopId: shop.id,
    name,
    currency,
    rotationMinutes,
    items: [...new Set(inStock.flatMap((ware) => ware.itemId ?? []))],
    unmatched: inStock.filter((ware) => !ware.itemId).map(({ name, price }) => ({ name, price })),
    observedAt: observedAt?.toISOString() ?? null,
    confirmedUntil: observedAt && toInstant(rotationAt(shop, +observedAt).endsAt),
    nextRotationAt: toInstant(rotationAt(shop, now).endsAt),
    wares: onePerItem([...wares, ...inStock]),
  };
}

/** Feeds may know one item by two names. Its latest sighting stands for it. */
function onePerItem(sightings: WareRow[]): Ware[] {
  const latest = new Map<string, WareRow>();
  for (const ware of sightings) {
    if (!ware.itemId) continue;
    const known = latest.get(ware.itemId);
    if (!known || Number(ware.lastSeenAt) > Number(known.lastSeenAt)) latest.set(ware.itemId, ware);
  }
  return [...latest].map(([itemId, { name, price, lastSeenAt }]) => ({
    itemId,
    name,
    price,
    lastSeenAt: lastSeenAt?.toISOString() ?? null,
  }));
}
