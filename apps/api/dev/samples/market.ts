import { DAY, HOUR } from '@evenhand/contracts';
import { chance } from './chance';
import type { SampleItem } from './sample-game';

/** Every state that the app must show falls to some item, by its place in the game's list. */
const QUIRKS = ['aging', 'disputed', 'old', 'outlier', 'unpriced', 'one list', 'expired'] as const;
export const quirkOf = (position: number) => QUIRKS[((position + 20) % 29) / 3];

/** How long before the start the lists last held an item that they have dropped. */
export const DROPPED_AGO: Partial<Record<(typeof QUIRKS)[number], number>> = {
  aging: 9 * HOUR,
  old: 30 * HOUR,
  expired: 5 * DAY,
};

/** A price holds for some hours or days, then steps along a slow wave with some noise. */
function marketPrice({ name, worth }: SampleItem, at: number): number {
  const pace = chance(name, 'pace');
  const holds = pace < 0.15 ? HOUR : Math.ceil(pace * 4) * DAY;
  const stepAt = Math.floor(at / holds) * holds;
  const wave = Math.sin(stepAt / DAY / (3 + 6 * chance(name, 'wave')) + 7 * pace);
  const noise = chance(name, Math.floor(stepAt / DAY)) - 0.5;
  return worth * Math.exp(chance(name, 'swing') * (0.22 * wave + 0.1 * noise));
}

/** What list 0, 1 or 2 asks for an item's plain form. Null: no price. Undefined: not listed. */
export function listedPrice(item: SampleItem, position: number, list: number, at: number) {
  const price = marketPrice(item, at) * (0.97 + 0.06 * chance(item.name, 'list', list));
  switch (quirkOf(position)) {
    case 'unpriced':
      return null;
    case 'one list':
      return list === 0 ? price : undefined;
    case 'disputed':
      return price * (0.8 + 0.2 * list);
    case 'outlier':
      return list === 2 ? price * 1.6 : price;
    default:
      return price;
  }
}
