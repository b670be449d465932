import {
  allShops,
  formatAge,
  isStockConfirmed,
  type GameShops,
  type ShopState,
} from '@evenhand/contracts';
import { lines, table } from '../terminal';

const NO_MATCH = 'no match: see "shop link"';

export const shopsText = (shops: GameShops, now: number): string =>
  allShops(shops)
    .map((shop) => shopText(shop, now))
    .join('\n\n');

function shopText(shop: ShopState, now: number): string {
  const { name, shopId, rotationMinutes, nextRotationAt, confirmedUntil } = shop;
  const lapsed = confirmedUntil ? `unconfirmed since ${confirmedUntil}` : 'never seen';
  return lines(
    `${name} (${shopId}) rotates every ${rotationMinutes} min, next at ${nextRotationAt}.`,
    `Stock ${isStockConfirmed(shop, now) ? 'confirmed' : lapsed}.`,
    waresText(shop, now),
  );
}

function waresText(shop: ShopState, now: number): string {
  const seen = (at: string | null) => at && formatAge(at, now);
  const stocked = isStockConfirmed(shop, now) ? 'in stock' : seen(shop.observedAt);
  const unmatched = shop.unmatched.map(({ name, price }) => [name, price, stocked, NO_MATCH]);
  const wares = shop.wares
    .toSorted((a, b) => (b.lastSeenAt ?? '').localeCompare(a.lastSeenAt ?? ''))
    .map(({ name, price, itemId, lastSeenAt }) => [
      name,
      price,
      shop.items.includes(itemId) ? stocked : seen(lastSeenAt),
      itemId,
    ]);
  return table(['Name', shop.currency ?? 'Price', 'Seen', 'Item'], [...unmatched, ...wares]);
}
