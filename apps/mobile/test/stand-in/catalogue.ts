import {
  encodeCatalogue,
  type FamilyInput,
  type Game,
  HOUR,
  MINUTE,
  startOfUtcDay,
} from '@evenhand/contracts';

const option = (id: string, label: string, short: string) => ({ id, label, short, words: [] });

export const GAME: Game = {
  id: 'pet-park',
  name: 'Pet Park',
  marginPct: 5,
  shopRotationMinutes: 240,
  updatedAt: '2027-01-01T00:00:00.000Z',
  unit: null,
  sample: false,
  tradeSlots: 9,
  redeemHint: 'Open the menu and tap Codes.',
  formAxes: [
    {
      id: 'glow',
      name: 'Glow',
      options: [option('normal', 'Normal', ''), option('neon', 'Neon', 'n')],
    },
    {
      id: 'coat',
      name: 'Coat',
      options: [option('plain', 'Plain', ''), option('golden', 'Golden', 'g')],
    },
  ],
};

/** It has one item, no codes and no shop. */
export const OTHER_GAME: Game = {
  ...GAME,
  id: 'sword-isles',
  name: 'Sword Isles',
  shopRotationMinutes: null,
  redeemHint: null,
  formAxes: [],
};

export const ITEMS = {
  /** Amber Fox: 100. In stock. */
  fox: 'pet-park_1',
  /** Brook Otter: 103. In stock. */
  otter: 'pet-park_2',
  /** Giant Panda: 200, and 160 yesterday. Also called "bigboi". Sold by the shop, not in stock. */
  panda: 'pet-park_3',
  /** Dusk Owl: 150, and 180 a week ago. */
  owl: 'pet-park_4',
  /** Field Hare: 50, and 48 yesterday. */
  hare: 'pet-park_5',
  /** Pond Frog: 30, and 29 yesterday. */
  frog: 'pet-park_6',
  /** Mist Wolf: disputed, with the lists at 80 and 120. */
  wolf: 'pet-park_7',
  /** Slow Tortoise: 75, measured 30 hours ago. */
  tortoise: 'pet-park_8',
  /** Mystery Egg: unpriced. */
  egg: 'pet-park_9',
  /** Cave Dragon: 10. */
  dragon: 'pet-park_10',
  /** Golden Cave Dragon: 90. */
  goldenDragon: 'pet-park_10_golden',
  /** Neon Cave Dragon: 40. */
  neonDragon: 'pet-park_10_neon',
  /** Golden Sun Lion: 500. The plain form is unpriced. */
  goldenLion: 'pet-park_11_golden',
  /** An id that was merged into Amber Fox. */
  mergedFox: 'pet-park_12',
};

export const LISTS = [
  { id: 'north', name: 'North List', homepage: null, note: null },
  { id: 'south', name: 'South List', homepage: null, note: null },
];

export function catalogueWire(game: Game, now: number) {
  const fresh = Math.max(now - 10 * MINUTE, startOfUtcDay(now));
  const price = (sourceId: string, value: number, more = {}) => ({
    sourceId,
    value,
    measuredAt: fresh,
    yesterday: value,
    weekAgo: value,
    ...more,
  });
  const both = (value: number, more = {}) => LISTS.map(({ id }) => price(id, value, more));

  const pets: Omit<FamilyInput, 'number'>[] = [
    { name: 'Amber Fox', items: [{ prices: both(100), inShop: true }] },
    { name: 'Brook Otter', items: [{ prices: both(103), inShop: true }] },
    {
      name: 'Giant Panda',
      aliases: ['bigboi'],
      items: [{ prices: both(200, { yesterday: 160, weekAgo: 160 }), inShop: true }],
    },
    { name: 'Dusk Owl', items: [{ prices: both(150, { weekAgo: 180 }) }] },
    { name: 'Field Hare', items: [{ prices: both(50, { yesterday: 48 }) }] },
    { name: 'Pond Frog', items: [{ prices: both(30, { yesterday: 29 }) }] },
    { name: 'Mist Wolf', items: [{ prices: [price('north', 80), price('south', 120)] }] },
    { name: 'Slow Tortoise', items: [{ prices: both(75, { measuredAt: now - 30 * HOUR }) }] },
    { name: 'Mystery Egg', category: 'Eggs', items: [{}] },
    {
      name: 'Cave Dragon',
      items: [
        { prices: both(10) },
        { form: 'golden', prices: both(90) },
        { form: 'neon', prices: both(40) },
      ],
    },
    { name: 'Sun Lion', items: [{}, { form: 'golden', prices: both(500) }] },
  ];
  const swords = [{ name: 'Iron Sword', category: 'Swords', items: [{ prices: both(25) }] }];

  return encodeCatalogue({
    game,
    lists: LISTS,
    merged: game.id === GAME.id ? { [ITEMS.mergedFox]: ITEMS.fox } : {},
    families: (game.id === GAME.id ? pets : swords).map((family, at) => ({
      number: at + 1,
      category: 'Pets',
      ...family,
    })),
  });
}
