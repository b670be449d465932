import { MINUTE } from '../core';
import type { GameShops, ShopState } from './schemas';

export interface ShopSchedule {
  rotationMinutes: number;
  /** Minutes after 1970-01-01 00:00 UTC at which some rotation started. */
  offsetMinutes: number;
}

/** The rotation that holds an instant. Its start belongs to it, and its end to the next. */
export function rotationAt({ rotationMinutes, offsetMinutes }: ShopSchedule, now: number) {
  const length = rotationMinutes * MINUTE;
  const offset = offsetMinutes * MINUTE;
  const startsAt = Math.floor((now - offset) / length) * length + offset;
  return { startsAt, endsAt: startsAt + length };
}

/** Whether `items` is known to be what the shop sells at this moment. */
export const isStockConfirmed = (shop: Pick<ShopState, 'confirmedUntil'>, now: number): boolean =>
  shop.confirmedUntil !== null && now < Date.parse(shop.confirmedUntil);

/**
 * Whether the countdown has run out and the new stock is still awaited. Once a whole rotation
 * has passed unconfirmed, nothing is about to arrive, and the schedule's countdown says more.
 */
export function isRotating(shop: ShopState, now: number): boolean {
  const endsAt = Date.parse(shop.nextRotationAt);
  const startsAt = endsAt - shop.rotationMinutes * MINUTE;
  return now >= endsAt || Date.parse(shop.confirmedUntil ?? '') === startsAt;
}

/** A game's shops, the main one first. */
export const allShops = ({ others, ...main }: GameShops): ShopState[] => [main, ...others];
