import { formOption, itemRange, type SampleGame } from '../sample-game';

const KINDS = {
  Raven: 250,
  Crimson: 352,
  Ivy: 130,
  Moonlit: 215,
  Amber: 38,
  'Butler’s': 200,
  Cobweb: 280,
  Frostbit: 188,
  Pumpkin: 24,
  Clockwork: 46,
  Orchid: 305,
  Hollow: 160,
  Thorn: 90,
  Velvet: 330,
  Candle: 52,
  Sapphire: 228,
  Cinder: 10,
  Jade: 148,
};

export const midnightManor: SampleGame = {
  id: 'midnight-manor',
  name: 'Midnight Manor',
  unit: null,
  marginPct: 8,
  tradeSlots: 4,
  redeemHint: null,
  formAxes: [
    {
      id: 'finish',
      name: 'Finish',
      options: [formOption('Standard'), formOption('Spectral', 'spec')],
    },
  ],
  shops: [],
  listNames: ['Manor Market', 'Parlor Prices', 'The Appraiser'],
  nicknames: { 'Raven Dagger': ['rav'], 'Moonlit Blade': ['moony'], 'Clockwork Key': ['cwk'] },
  items: [
    ...itemRange({
      category: 'Blades',
      kinds: KINDS,
      things: { Dagger: 'blade', Blade: 'blade' },
      worth: [8, 48_000],
      forms: { Spectral: 5 },
    }),
    ...itemRange({
      category: 'Curios',
      kinds: KINDS,
      things: { Lamp: 'lantern', Key: 'key', Tiara: 'crown', Brooch: 'gem' },
      worth: [1, 3000],
    }),
  ],
  codes: [],
};
