import * as z from 'zod';
import { Instant, ItemId, Slug } from '../core';

/** Something that a shop sells in some rotations. */
export const Ware = z.object({
  itemId: ItemId,
  name: z.string(),
  /** In the shop's currency, which is not trade value. */
  price: z.number().nullable(),
  lastSeenAt: Instant.nullable(),
});
export type Ware = z.infer<typeof Ware>;

export const ShopState = z.object({
  gameId: Slug,
  shopId: Slug,
  name: z.string(),
  currency: z.string().nullable(),
  rotationMinutes: z.number(),
  /** The last confirmed stock. */
  items: z.array(ItemId),
  /** The rest of that stock: names that match no item, and so have no trade value or bell. */
  unmatched: z.array(Ware.pick({ name: true, price: true })).default([]),
  observedAt: Instant.nullable(),
  /** When the rotation that `items` belongs to ends. From then on the stock is unconfirmed. */
  confirmedUntil: Instant.nullable(),
  /** By the shop's schedule, whether or not the stock is confirmed. */
  nextRotationAt: Instant,
  /** Everything that it sells, `items` included. */
  wares: z.array(Ware),
});
export type ShopState = z.infer<typeof ShopState>;

/** The reply of `GET /games/{id}/shop`: the main shop, with the others beside it. */
export const GameShops = ShopState.extend({ others: z.array(ShopState) });
export type GameShops = z.infer<typeof GameShops>;
