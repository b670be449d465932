import { decodeCatalogue, encodeCatalogue } from '../src';
import { GAME, LISTS, NOW } from './catalogue';

const option = (id, label, short, words = []) => ({ id, label, short, words });
const AXES = [
  {
    id: 'level',
    name: 'Level',
    options: [
      option('regular', 'Regular', ''),
      option('neon', 'Neon', 'n'),
      option('mega', 'Mega', 'm', ['mega neon']),
      option('golden', 'Golden', 'g'),
      option('permanent', 'Permanent', 'perm'),
    ],
  },
  {
    id: 'potion',
    name: 'Potion',
    options: [
      option('nopotion', 'No Potion', 'np'),
      option('ride', 'Ride', 'r'),
      option('fly', 'Fly', 'f'),
      option('flyride', 'Fly Ride', 'fr'),
    ],
  },
];

const PET = ['', 'neon', 'mega'].flatMap((level) =>
  ['', 'ride', 'fly', 'flyride'].map((potion) => [level, potion].filter(Boolean).join('-')),
);
const FRUIT = ['', 'permanent'];

const THINGS = [
  { name: 'Frostclaw', value: 5, forms: PET },
  { name: 'Frost Dragon Sticker', value: 1 },
  { name: 'Frost Fury', value: 20, forms: PET },
  { name: 'Frost Dragon', value: 365, forms: PET, aliases: ['frost'] },
  { name: 'Dragon', value: 3, forms: [...PET, 'golden'] },
  { name: 'Golden Dragon', value: 4 },
  { name: 'Bat Dragon', value: 900, forms: PET },
  { name: 'Chocolate Chip Bat Dragon', value: 50, forms: PET },
  { name: 'Owl', value: 260, forms: PET, aliases: ['bird'] },
  { name: 'Crow', value: 180, forms: PET, aliases: ['bird', 'owl'] },
  { name: 'Giant Panda', value: 200, forms: PET, aliases: ['bigboi'] },
  { name: 'Goat', value: 30, forms: PET },
  { name: 'Boat', value: 2 },
  { name: 'Puppy', value: 2 },
  { name: 'Tió de Nadal', value: 9 },
  { name: 'Fly-A-Pet Potion', value: 2 },
  { name: "Traveler's Gun", value: 4000 },
  { name: 'Horse', value: 8 },
  { name: 'Horse and Carriage', value: 6 },
  { name: 'Sun & Moon Earrings', value: 1 },
  { name: 'Tea for Two', value: 1 },
  { name: 'Well, Actually Walrus', value: 1 },
  { name: '2021 Butterfly', value: 1 },
  { name: 'Candy', value: 80, qualifier: 'Godly knife' },
  { name: 'Candy', value: 1, qualifier: 'Common gun' },
  { name: 'Kitsune', value: 480, forms: FRUIT, aliases: ['kit'] },
  { name: 'Dough', value: 30, forms: FRUIT },
  { name: 'Tiger', value: 80, forms: FRUIT, aliases: ['leo'] },
  { name: 'Light', value: 1, forms: FRUIT },
  { name: 'Dark', value: 1, forms: FRUIT },
  { name: 'Blade', value: 1, forms: FRUIT },
  { name: 'Dark Blade', value: 700 },
  { name: 'Dog Blade', value: 70 },
  { name: '2x Money', value: 150, aliases: ['money'] },
  { name: '+1 Fruit Storage', value: 140 },
  { name: 'Rocket', value: 10, forms: FRUIT, unpriced: [''] },
];

/** Names of every kind that makes searching and parsing hard. */
export const NAMED = decodeCatalogue(
  encodeCatalogue({
    game: { ...GAME, formAxes: AXES },
    lists: LISTS,
    families: THINGS.map(({ value, forms = [''], unpriced = [], ...family }, at) => ({
      ...family,
      number: at + 1,
      items: forms.map((form) => ({
        form,
        prices: unpriced.includes(form) ? [] : [{ sourceId: 'a', value, measuredAt: NOW }],
      })),
    })),
  }),
);

export const NAMED_ITEMS = NAMED.names.flatMap((_, at) => NAMED.forms(NAMED.familyAt(at).id));
