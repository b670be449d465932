import { MINUTE, splitItemId, utcDate } from '../core';
import type { Code } from '../codes';
import type { NumberFormat } from '../format';
import { isStockConfirmed, type ShopState } from '../shop';
import type { Zone } from './local-time';
import type { Alert, ShopBell } from './schemas';

const MOVE_ALERT_PCT = 10;
const MOVES_CONSIDERED = 200;

/** A held item's change since yesterday. */
export interface PriceMove {
  itemId: string;
  name: string;
  pct: number;
  /** Yesterday's price. */
  from: number;
}

/** The largest moves come first, so that they get the day's last slots. */
export function moveAlerts(
  moves: readonly PriceMove[],
  now: number,
  format: NumberFormat,
): Alert[] {
  return moves
    .filter(({ pct }) => Math.abs(pct) >= MOVE_ALERT_PCT)
    .sort((a, b) => Math.abs(b.pct) - Math.abs(a.pct))
    .slice(0, MOVES_CONSIDERED)
    .map(({ itemId, name, pct, from }) => ({
      id: `move:${itemId}:${utcDate(now)}`,
      title: `${name} is ${pct > 0 ? 'up' : 'down'}`,
      body: `${format.percent(pct)} since yesterday, when it was ${format.short(from)}.`,
      target: { kind: 'move', gameId: splitItemId(itemId).gameId, itemId },
    }));
}

export const codeAlert = ({ id, gameId, code, reward }: Code, gameName: string): Alert => ({
  id: `code:${id}`,
  title: `New ${gameName} code`,
  body: reward ? `${code}: ${reward}` : code,
  target: { kind: 'code', gameId, codeId: id },
});

export interface Ring {
  alert: Alert;
  dueAt: number;
  /** When the stock leaves, after which ringing is pointless. */
  until: number;
}

/** The one alert for all of a user's bells in a shop's current, confirmed rotation. */
export function ringFor(
  shop: ShopState,
  bells: readonly ShopBell[],
  now: number,
  zone: Zone,
): Ring | undefined {
  const set = bells.filter((bell) => !bell.deleted && shop.items.includes(bell.itemId));
  if (set.length === 0 || !shop.confirmedUntil || !isStockConfirmed(shop, now)) return undefined;

  const { gameId, shopId, rotationMinutes } = shop;
  const until = Date.parse(shop.confirmedUntil);
  const leads = set.map(({ leadMinutes }) =>
    leadMinutes >= rotationMinutes ? rotationMinutes / 2 : leadMinutes,
  );
  const names = shop.wares
    .filter((ware) => set.some((bell) => bell.itemId === ware.itemId))
    .map((ware) => ware.name);
  return {
    dueAt: until - Math.max(...leads) * MINUTE,
    until,
    alert: {
      id: `bell:${gameId}:${shopId}:${until}`,
      title: `In stock: ${names.join(', ')}`,
      body: `${shop.name} changes its stock at ${zone.clockTime(until)}.`,
      target: { kind: 'bell', gameId, shopId },
    },
  };
}
