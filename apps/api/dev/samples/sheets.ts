import { DAY, foldName, rotationAt, startOfUtcDay, toInstant } from '@evenhand/contracts';
import { chance } from './chance';
import { DROPPED_AGO, listedPrice, quirkOf } from './market';
import type { SampleGame } from './sample-game';

// What the sample lists publish, as rows in the general readers' formats.

const tidy = (value: number): number => Number(value.toPrecision(3));

/** One list's prices at each of these times, the last of which is the present. */
export function valueSheet(game: SampleGame, list: number, times: number[], origin: string) {
  const now = Math.max(...times);
  const dated = times.length > 1;
  return game.items.flatMap((item, position) => {
    const quirk = quirkOf(position);
    const lastListed = now - ((quirk && DROPPED_AGO[quirk]) ?? 0);
    const earlier = times.filter((at) => at < lastListed);
    return (dated || lastListed === now ? [...earlier, lastListed] : []).flatMap((at) => {
      const price = listedPrice(item, position, list, at);
      if (price === undefined) return [];
      return Object.entries(item.forms).map(([form, factor]) => ({
        name: item.name,
        form,
        value: price === null ? 'N/A' : tidy(price * factor),
        category: item.category,
        rarity: item.rarity,
        demand: list === 1 ? ['Low', 'Medium', 'High'][Math.floor(chance(item.name) * 3)] : '',
        image_url: `${origin}/${game.id}/pictures/${foldName(item.name)}.svg`,
        ...(dated && { measured_at: toInstant(at) }),
      }));
    });
  });
}

export function codeSheet(game: SampleGame, now: number) {
  return game.codes.map(([code, reward], position) => ({
    code,
    reward,
    status: position < game.codes.length - 2 ? 'active' : 'expired',
    first_seen: toInstant(startOfUtcDay(now) - (1 + position ** 2) * DAY),
  }));
}

const WARES = 12;
const IN_STOCK = 4;

export function stockSheet(game: SampleGame, at: number) {
  return game.shops.flatMap((shop) => {
    const shuffle = <T extends { name: string }>(items: T[], seed: string | number) =>
      items.toSorted((a, b) => chance(a.name, seed) - chance(b.name, seed));
    const wares = shuffle(game.items, shop.id).slice(0, WARES);
    return shuffle(wares, rotationAt(shop, at).startsAt)
      .slice(0, IN_STOCK)
      .map(({ name, worth }) => ({
        name,
        shop: shop.id,
        price: Number((250 * Math.sqrt(worth)).toPrecision(2)),
      }));
  });
}
