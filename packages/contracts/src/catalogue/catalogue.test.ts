import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, GAME, hoursAgo, LISTS, NOW } from '../../test/catalogue';
import { DAY, makeItemId } from '../core';
import { reconcile } from '../values';
import { CatalogueWire, decodeCatalogue, encodeCatalogue } from '.';

const axis = (id, ...labels) => ({
  id,
  name: id,
  options: labels.map((label) => ({ id: label.toLowerCase(), label, short: '', words: [] })),
});
const game = { ...GAME, formAxes: [axis('glow', 'Dull', 'Neon'), axis('potion', 'None', 'Ride')] };
const FORMS = ['', 'ride', 'neon', 'neon-ride'];

function throughTheWire(families, merged) {
  const sent = JSON.stringify(encodeCatalogue({ game, lists: LISTS, families, merged }));
  return decodeCatalogue(CatalogueWire.parse(JSON.parse(sent)));
}

const priced = (form, hours) => ({
  form,
  prices: [{ sourceId: 'a', value: 5, measuredAt: hoursAgo(hours) }],
});

test('whatever is encoded is decoded unchanged', () => {
  const figure = fc.oneof(
    fc.nat(3),
    fc.maxSafeNat(),
    fc.double({ min: 1e-9, max: 1e12, noNaN: true }),
  );
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('a,b', '__proto__', '-'));
  const price = fc.record({
    sourceId: fc.constantFrom(...LISTS.map((list) => list.id)),
    value: figure,
    measuredAt: fc.nat(100).map(hoursAgo),
    demand: fc.option(text),
    yesterday: fc.option(figure),
    weekAgo: fc.option(figure),
  });
  const item = fc.record({
    form: fc.constantFrom(...FORMS),
    inShop: fc.boolean(),
    prices: fc.uniqueArray(price, { selector: ({ sourceId }) => sourceId }),
  });
  const family = fc.record({
    number: fc.integer({ min: 1, max: 30 }),
    name: text,
    aliases: fc.array(text, { maxLength: 2 }),
    category: fc.option(text),
    rarity: fc.option(text),
    qualifier: fc.option(text),
    items: fc.uniqueArray(item, { selector: ({ form }) => form }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(family, { selector: ({ number }) => number }), (families) => {
      const catalogue = throughTheWire(families);
      expect(catalogue.names).toHaveLength(families.length);
      for (const { number, items, ...described } of families) {
        const familyId = `pets_${number}`;
        expect(catalogue.family(familyId)).toMatchObject(described);
        expect(catalogue.forms(familyId).map(({ form }) => form)).toEqual(
          FORMS.filter((form) => items.some((item) => item.form === form)),
        );
        for (const { form, inShop, prices } of items) {
          const id = makeItemId(familyId, form);
          const votes = prices.filter(({ sourceId }) => sourceId !== 'copy');
          const said = (rows) => rows.map((row) => [row.sourceId, row.value, row.demand]).sort();
          expect(catalogue.item(id)).toMatchObject({ id, form, inShop, familyId });
          expect(catalogue.value(id, NOW)).toEqual(reconcile(id, votes, NOW));
          expect(said(catalogue.sources(id))).toEqual(said(prices));
        }
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a value that was asked for before is still right at any other time', () => {
  const votes = [80, 30, 1].map((hours, at) => ({
    sourceId: 'a',
    value: 5 + at,
    yesterday: 4,
    measuredAt: hoursAgo(hours),
  }));
  const items = votes.map((vote, at) => ({ form: FORMS[at], prices: [vote] }));
  const catalogue = throughTheWire([{ number: 1, name: 'Owl', items }]);
  const moment = fc.tuple(fc.integer({ min: -100, max: 100 }), fc.integer({ min: -1, max: 1 }));
  const holds = fc.property(moment, ([hours, ms]) => {
    const now = hoursAgo(hours) + ms;
    for (const { form, prices } of items) {
      const id = makeItemId(catalogue.familyAt(0).id, form);
      expect(catalogue.value(id, now)).toEqual(reconcile(id, prices, now));
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});

test('picture addresses come back whatever the name holds', () => {
  const pictures = [
    ['Frost Dragon', 'https://lists.test/pets/Frost%20Dragon.png'],
    ['Frost Dragon', 'https://lists.test/frost-dragon/frost-dragon.webp'],
    ['Frost Dragon', 'https://lists.test/77.png'],
    ["$& Coin$'", "https://lists.test/$&_Coin$'.png"],
    ['{slug}', 'https://lists.test/%7Bslug}.png'],
    ['t', 'https://lists.test/t'],
    ['Owl', null],
  ];
  const catalogue = throughTheWire(
    pictures.map(([name, imageUrl], at) => ({ number: at + 1, name, imageUrl, items: [{}] })),
  );
  expect(pictures.map(([name], at) => [name, catalogue.familyAt(at).imageUrl])).toEqual(pictures);
});

test.each([
  ['a current price', [priced('neon', 1), priced('ride', 80), {}], 'Neon Owl'],
  ['any price', [priced('neon', 80), priced('ride', 80), {}], 'Ride Owl'],
  ['none', [{ form: 'neon-ride' }, { form: 'neon' }], 'Neon Owl'],
])('a family starts on its plainest form with %s', (_, items, name) => {
  const catalogue = throughTheWire([{ number: 1, name: 'Owl', items }]);
  expect(catalogue.startingForm('pets_1', NOW).name).toBe(name);
});

describe('ids', () => {
  const catalogue = throughTheWire([{ number: 3, name: 'Owl', items: [{}, priced('neon', 1)] }], {
    pets_1: 'pets_2',
    pets_2: 'pets_3',
    pets_4: 'pets_3_neon',
    pets_8: 'pets_9',
    pets_9: 'pets_8',
  });

  test.each(['pets_1_neon', 'pets_2_neon', 'pets_4'])('%s follows its merge', (id) => {
    expect(catalogue.item(id).name).toBe('Neon Owl');
    expect(catalogue.value(id, NOW)).toMatchObject({ itemId: 'pets_3_neon', consensus: 5 });
  });

  test.each(['pets_8', 'pets_3_ride', 'other_3', 'nonsense'])('%s is unknown', (id) => {
    expect(catalogue.item(id)).toBeUndefined();
    expect(catalogue.sources(id)).toEqual([]);
    expect(catalogue.value(id, NOW).status).toBe('unpriced');
  });
});

describe('without reconciling', () => {
  const catalogue = catalogueOf({
    Ant: 89,
    Bee: [{ value: 90, weekAgo: 90 }],
    Cat: [{ value: 5, weekAgo: 6 }, { value: 101, weekAgo: 6 }, 102],
    Dog: [{ value: 104, measuredAt: hoursAgo(60) }],
    Eel: [null, null, null, { value: 100, weekAgo: 1 }],
  });
  const names = (ids) => [...ids].map((id) => catalogue.item(id).name);

  test('finds items by price, nearest first, for as long as they are current', () => {
    expect(names(catalogue.pricedBetween(90, 110, NOW))).toEqual(['Cat', 'Dog', 'Bee']);
    expect(names(catalogue.pricedBetween(90, 110, NOW + DAY))).toEqual(['Cat', 'Bee']);
  });

  test('finds what moved and what to list first, leaving copies out', () => {
    expect(names(catalogue.movedItemIds())).toEqual(['Cat']);
    expect([0, 4].map(catalogue.worthAt)).toEqual([89, -1]);
  });
});
