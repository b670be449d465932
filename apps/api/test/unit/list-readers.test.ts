import { makeForm } from '@evenhand/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Problem } from '../../src/lib/problem';
import {
  ELVEBREDD_RECORDS,
  nextPage,
  readAs,
  SAMPLES,
  SHIPPED_LISTS,
} from '../support/list-samples';

const prices = ({ rows }) => rows.map(({ name, form, value }) => `${form} ${name}=${value}`.trim());

describe('Elvebredd', () => {
  const { rows } = readAs('elvebredd');

  test("reads a pet's 12 suffixed prices and not its bare one", () => {
    const otter = rows.filter((row) => row.externalId === '0');
    expect(Object.fromEntries(otter.map((row) => [row.form, row.value]))).toEqual({
      '': 10,
      ride: 11,
      fly: 12,
      flyride: 13,
      neon: 20,
      'neon-ride': 21,
      'neon-fly': 22,
      'neon-flyride': 23,
      mega: 30,
      'mega-ride': 31,
      'mega-fly': 32,
      'mega-flyride': 33,
    });
    expect(otter[0]).toMatchObject({
      category: 'Pets',
      rarity: 'Ultra Rare',
      imageUrl: 'https://elvebredd.com/images/Moss%20Otter.png',
    });
  });

  test('makes no item, price or picture of junk', () => {
    const others = rows.slice(12);
    expect(prices({ rows: others })).toEqual([
      'Marsh Egg=7',
      'Reed "[Flute"=0.5',
      'Kite=0.5',
      'Kite=0.1',
      'Paper Hat=null',
    ]);
    expect(others.filter((row) => row.imageUrl)).toEqual([]);
  });

  test('takes bare records and the older key alike', () => {
    expect(readAs('elvebredd', JSON.stringify(ELVEBREDD_RECORDS)).rows).toEqual(rows);
    expect(readAs('elvebredd', nextPage({ initialPets: ELVEBREDD_RECORDS })).rows).toEqual(rows);
  });

  test('leaves out an odd record with a warning', () => {
    const reading = readAs('elvebredd', JSON.stringify([null, ...ELVEBREDD_RECORDS]));
    expect(reading).toEqual({ rows, warnings: ['Unreadable records left out: 1.'] });
  });
});

test('AMVGG: "regular" means fly and ride, and no form is derived', () => {
  const reading = readAs('amvgg', SAMPLES.amvgg, 5);
  expect(prices(reading)).toEqual([
    'Moss Otter=0.06',
    'flyride Moss Otter=0.08',
    'neon-ride Moss Otter=0.13',
    'neon-flyride Moss Otter=0.14',
    'mega-fly Moss Otter=0.19',
    'mega-flyride Moss Otter=0.2',
    'Paper Hat=0.002',
  ]);
  expect(reading.rows[1]).toMatchObject({ demand: 'High', changedAt: Date.UTC(2027, 0, 1, 10) });
  expect(reading.rows.at(-1).category).toBe('Pet Wear');
});

test('bloxvalues.net: a fruit has only the forms that are priced', () => {
  const reading = readAs('bloxvalues');
  expect(prices(reading)).toEqual([
    'Tide=4100000',
    'permanent Tide=900000000',
    'permanent Pebble=2000000',
    'Old Banner=null',
  ]);
  expect(reading.rows[0]).toMatchObject({
    category: 'Fruits',
    demand: '8/10',
    changedAt: 1798797600000,
  });
});

test("Gamersberg: borrowed values are not read, and a permanent row is its fruit's form", () => {
  const reading = readAs('gamersberg');
  expect(prices(reading)).toEqual(['Tide=4000000', 'permanent Tide=880000000', 'Pebble=null']);
  expect(reading.rows[1]).toMatchObject({ category: 'Fruits', rarity: 'Mythical' });
  expect(readAs('gamersberg', SAMPLES.gamersberg.replaceAll('\n\n', '\r\n'))).toEqual(reading);
  expect(() => readAs('gamersberg', SAMPLES.gamersberg.replace('data: [END]', ''))).toThrow(
    'cut off',
  );
});

test.each(['fruityblox-stock', 'gamersberg-stock', 'bloxvalues-stock'])(
  '%s gives both shops',
  (id) => {
    expect(readAs(id)).toEqual([
      { name: 'Pebble', shop: 'normal', price: 5000 },
      { name: 'X-Ray', shop: 'mirage', price: 90_000 },
    ]);
  },
);

test('Fandom: "Tap" and "Open" in the steps for redeeming do not become codes', () => {
  expect(readAs('fandom-codes')).toEqual([
    {
      code: 'High_Tide',
      reward: 'Title “Sailor” and $5',
      expired: false,
      firstSeenAt: Date.UTC(2025, 8, 3),
    },
    { code: 'PEBBLES', reward: 'Stat reset', expired: false },
  ]);
  expect(() => readAs('fandom-codes', '{"error":{"code":"maxlag"}}')).toThrow('maxlag');
});

test('MM2Values: barter text is no number, and a chroma keeps its name', () => {
  const reading = readAs('mm2values', SAMPLES.mm2values, 4);
  expect(prices(reading)).toEqual([
    'Thorn & Rose=2175',
    'Chroma Thorn=23000',
    'Twig=null',
    'Twig=null',
  ]);
  expect(reading.rows.map((row) => row.externalId)).toEqual(['3', '4', '5', '6']);
  expect(reading.rows[0]).toMatchObject({ category: 'Legendary', demand: '6.5' });
});

test('BIG Games: every row keeps its own identity, even with a trait that is not known', () => {
  const { rows } = readAs('biggames');
  expect(rows.map(({ externalId, form, value }) => [externalId, form, value])).toEqual([
    ['Pet:Huge Newt', '', 1_000_000_000_001],
    ['Pet:Huge Newt', 'golden-shiny-colour2', 90],
    ['Pet:Huge Newt', 'rainbow', null],
    ['Pet:Huge Newt (pt 3)', '', 70],
    ['Tower:Huge Newt', 'rainbow-shiny', 12],
    ['Potion:Swift', 'tier10', 5],
  ]);
  expect(rows.at(-1)).toMatchObject({ category: 'Potions', aliases: ['Swift Potion'] });
});

test('a list whose price fields were renamed is refused', () => {
  expect(() => readAs('bloxvalues', SAMPLES.bloxvalues.replaceAll('value_', 'worth_'))).toThrow(
    'no prices',
  );
});

test('readers give only forms that their game defines', () => {
  for (const { id, game } of SHIPPED_LISTS.filter((list) => list.reader.kind === 'values')) {
    for (const { form } of readAs(id).rows)
      expect(makeForm(game.formAxes, form.split('-'))).toBe(form);
  }
});

describe.each(SHIPPED_LISTS.map((list) => list.id))('%s', (id) => {
  test('refuses replies of another shape', () => {
    for (const text of ['', '{}', '[]', 'null', '[{"title":"x"}]', '<html>Just a moment…</html>']) {
      expect(() => readAs(id, text)).toThrow(Problem);
    }
  });

  test('meets damage with a result or a Problem, never a crash', () => {
    const sample = SAMPLES[id];
    const patch = fc.constantFrom('', '"', '\\', '[', ']', '}', 'null', '\0', '-', '1e999', '<b>');
    const property = fc.property(fc.nat(sample.length), fc.nat(12), patch, (at, length, text) => {
      try {
        readAs(id, sample.slice(0, at) + text + sample.slice(at + length));
      } catch (error) {
        expect(error).toBeInstanceOf(Problem);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
