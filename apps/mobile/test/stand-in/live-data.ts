import { type Code, type GameShops, HOUR, MINUTE, toInstant } from '@evenhand/contracts';
import { GAME, ITEMS } from './catalogue';

export const CODE = { id: 'code-1', code: 'FREEPETS', reward: '2 pet eggs' };

export const startingCodes = (now: number): Code[] => [
  {
    ...CODE,
    gameId: GAME.id,
    firstSeenAt: toInstant(now - 5 * HOUR),
    lastWorkedAt: toInstant(now - HOUR),
    worksCount: 3,
    failsCount: 1,
    status: 'active',
  },
];

/** It rotates in 11 minutes. */
export const startingShop = (now: number): GameShops => ({
  gameId: GAME.id,
  shopId: 'stall',
  name: 'Pet Stall',
  currency: 'Coins',
  rotationMinutes: 240,
  items: [ITEMS.fox, ITEMS.otter],
  unmatched: [],
  observedAt: toInstant(now - HOUR),
  confirmedUntil: toInstant(now + 11 * MINUTE),
  nextRotationAt: toInstant(now + 11 * MINUTE),
  wares: [
    { itemId: ITEMS.fox, name: 'Amber Fox', price: 5000, lastSeenAt: toInstant(now - HOUR) },
    { itemId: ITEMS.otter, name: 'Brook Otter', price: 6000, lastSeenAt: toInstant(now - HOUR) },
    {
      itemId: ITEMS.panda,
      name: 'Giant Panda',
      price: 9000,
      lastSeenAt: toInstant(now - 9 * HOUR),
    },
  ],
  others: [],
});
