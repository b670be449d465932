import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, NOW } from '../../test/catalogue';
import { NAMED, NAMED_ITEMS } from '../../test/named-items';
import { qualifiedName } from '../search';
import { linesOn, TRADE_SIDES } from '../trade';
import { answerChoices, parseTradeText } from '.';

const parse = (text) => parseTradeText(NAMED, text, NOW);
const doubts = ({ parts }) => parts.filter(({ kind }) => kind !== 'item');
const written = ({ lines }) =>
  TRADE_SIDES.map((side) =>
    linesOn(lines, side)
      .map(
        ({ itemId, quantity }) =>
          qualifiedName(NAMED.item(itemId)) + (quantity > 1 ? ` *${quantity}` : ''),
      )
      .join('; '),
  ).join(' > ');

describe('fills in', () => {
  test.each([
    ['nfr frost + 2x owl for mfr crow', 'Neon Fly Ride Frost Dragon; Owl *2 > Mega Fly Ride Crow'],
    ['my perm kit for their dough and leo, wfl?', 'Permanent Kitsune > Dough; Tiger'],
    ['their dough for my kit', 'Kitsune > Dough'],
    ['dough for my kit', 'Kitsune > Dough'],
    ['W/F/L: they offered me crow for owl', 'Owl > Crow'],
    ['should i trade my owl for his crow? win, fair or lose', 'Owl > Crow'],
    ['me: owl\nthem: crow & goat', 'Owl > Crow; Goat'],
    ['trading owl, looking for crow', 'Owl > Crow'],
    ['is it worth it to get crow for owl', 'Owl > Crow'],
    ['what do you offer for my owl', 'Owl > '],
    ['i give owl you give crow', 'Owl > Crow'],
    ['You get: crow\nYou give: owl', 'Owl > Crow'],
    ['a dough for an owl', 'Dough > Owl'],
    ['neon owl fr for mega crow no potion', 'Neon Fly Ride Owl > Mega Crow'],
    ['me: owl 4 crows them: goat', 'Owl; Crow *4 > Goat'],
    ['should i give my owl 4 their crow', 'Owl > Crow'],
    ['owl n crow for 2 n goats + owl n', 'Owl; Crow > Neon Goat *2; Neon Owl'],
    ['fr owl n 2 crows for n goat', 'Fly Ride Owl; Crow *2 > Neon Goat'],
    ['i got offered a fr owl for my nfr crow', 'Neon Fly Ride Crow > Fly Ride Owl'],
    ['is my mfr crow worth a fr owl', 'Mega Fly Ride Crow > Fly Ride Owl'],
    ['is owl for crow worth it', 'Owl > Crow'],
    ['ft: owl nd goat lf: crow', 'Owl; Goat > Crow'],
    ['owl->crow', 'Owl > Crow'],
    ['owl 4 crow', 'Owl > Crow'],
    ['owl + 4 crows for two puppies', 'Owl; Crow *4 > Puppy *2'],
    [
      'owl x2, crow ×3, goat*4 for 2xdough, 3 x kit',
      'Owl *2; Crow *3; Goat *4 > Dough *2; Kitsune *3',
    ],
    ['owl 2x crow for owl x2 crow', 'Owl; Crow *2 > Owl *2; Crow'],
    ['owl + owl for crow (nfr) + goat f', 'Owl *2 > Neon Fly Ride Crow; Fly Goat'],
    ['fr owl fr crow for dark blade', 'Fly Ride Owl; Fly Ride Crow > Dark Blade'],
    ['dark + blade for dark and blade', 'Dark; Blade > Dark; Blade'],
    ['tea for two for horse and carriage and horse', 'Tea for Two > Horse and Carriage; Horse'],
    ['sun and moon earrings for horse & carriage', 'Sun & Moon Earrings > Horse and Carriage'],
    [
      'well, actually walrus, 2021 butterfly for owl',
      'Well, Actually Walrus; 2021 Butterfly > Owl',
    ],
    ['2x money for 2x 2x money', '2x Money > 2x Money *2'],
    ['x2 money for 3 money', '2x Money > 2x Money *3'],
    [
      'kit +1 fruit storage for 2x +1 Fruit Storage',
      'Kitsune; +1 Fruit Storage > +1 Fruit Storage *2',
    ],
    ['fly a pet potion for traveler’s gun', "Fly-A-Pet Potion > Traveler's Gun"],
    ['nfr forst dragon for dark blde', 'Neon Fly Ride Frost Dragon > Dark Blade'],
    ['candy (common gun) for rocket', 'Candy (Common gun) > Permanent Rocket'],
  ])('%j', (text, trade) => {
    expect(written(parse(text))).toBe(trade);
    expect(doubts(parse(text))).toEqual([]);
  });

  test('says where it forgave a typo', () => {
    expect(parse('kitsnue for owls').parts.map(({ corrected }) => corrected)).toEqual([
      true,
      false,
    ]);
  });

  test('takes a word of small talk for an item where there is one of that name', () => {
    expect(
      parseTradeText(catalogueOf({ Help: 1, Owl: 2 }), 'help for owl', NOW).lines,
    ).toHaveLength(2);
  });
});

describe('asks about', () => {
  test.each([
    ['a nickname of two items', 'nfr bird', ['Neon Fly Ride Owl', 'Neon Fly Ride Crow']],
    ['a shared name', 'candy', ['Candy (Godly knife)', 'Candy (Common gun)']],
    ['a typo of two names', 'coat', ['Goat', 'Boat']],
    ['a form that could be a first letter', 'f rostclaw', ['Frostclaw', 'Fly Frostclaw']],
    ['a typo that spells small talk', 'do blade', ['Blade', 'Dog Blade']],
    ['initials', 'ccbd', ['Chocolate Chip Bat Dragon']],
    ['part of a name that holds a whole one', 'choc bat dragon', ['Chocolate Chip Bat Dragon']],
    ['a form that does not exist', 'perm dark blade', ['Dark Blade']],
    ['another year', '2022 butterfly', ['2021 Butterfly']],
    ['part of a name that starts with a count', '2x mon', ['2x Money']],
  ])('%s', (_, text, names) => {
    const { parts, lines } = parse(text);
    expect(lines).toEqual([]);
    expect(parts).toMatchObject([{ kind: 'choice', text, quantity: 1 }]);
    expect(parts[0].items.map(qualifiedName)).toEqual(names);
  });

  test('chat that is one slip from a name', () => {
    expect(doubts(parse('owl for crow right?'))).toMatchObject([{ kind: 'choice', text: 'right' }]);
  });

  test('and keeps the side and count for the answer', () => {
    const answered = answerChoices(parse('kit for 3 birds'), ({ items }) => items[1]);
    expect(written(answered)).toBe('Kitsune > Crow *3');
  });
});

describe('shows as unread', () => {
  test.each([
    ['owl + qwerty zxcv for crow', 'qwerty zxcv', 'Not understood'],
    ['owl for crow + adds', 'adds', 'Name each item to have it counted'],
    ['owl for crow or goat', 'or', 'Not understood'],
    ['owl + 🦉 for crow', '🦉', 'Not understood'],
    ['owl for crow for goat', 'for', 'A trade has only two sides'],
    ['100x owl for crow', '100x owl', 'A line holds 1 to 99 of an item'],
    ['0 owl for crow', '0 owl', 'A line holds 1 to 99 of an item'],
    ['99 owls + owl for crow', 'owl', 'A line holds 1 to 99 of an item'],
  ])('%j', (text, words, reason) => {
    expect(doubts(parse(text))).toEqual([{ kind: 'unread', text: words, reason }]);
  });

  test('a 21st line on a side', () => {
    const names = NAMED_ITEMS.slice(0, 21).map(({ name }) => name);
    const read = parse(`${names.join(', ')} for owl`);
    expect(read.lines).toHaveLength(21);
    expect(doubts(read)).toEqual([
      { kind: 'unread', text: names[20], reason: 'A side holds at most 20 lines' },
    ]);
  });

  test.each(['owl '.repeat(1_000_000), 'a '.repeat(600)])(
    'text too long to be a trade (%#)',
    (text) => {
      expect(parse(text)).toMatchObject({
        lines: [],
        parts: [{ reason: 'Too long to be a trade' }],
      });
    },
  );
});

test('any text gives a trade within the limits, and no strange word goes missing', () => {
  const words =
    'for and my their nfr perm x 2x x3 4 99 0 1e9 + , & ( → \n __proto__ /trade?n=1'.split(' ');
  const piece = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom(...NAMED.names),
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  const text = fc.array(piece, { maxLength: 25 }).map((pieces) => pieces.join(' '));
  const property = fc.property(text, text, (before, after) => {
    const { parts, lines } = parse(`${before} qzjxv ${after}`);
    expect(parts.some((part) => part.kind !== 'item' && part.text.includes('qzjxv'))).toBe(true);
    for (const { itemId, quantity } of lines) {
      expect(NAMED.item(itemId)).toBeDefined();
      expect(Number.isInteger(quantity) && quantity >= 1 && quantity <= 99).toBe(true);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
