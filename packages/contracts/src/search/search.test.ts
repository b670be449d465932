import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, NOW } from '../../test/catalogue';
import { NAMED } from '../../test/named-items';
import { foldName } from '../core';
import { spellingsOf } from './spellings';
import { createSearch, MAX_SEARCH_HITS, qualifiedName, resolveItem } from '.';

const search = createSearch(NAMED);
const found = (query, catalogue = NAMED) =>
  createSearch(catalogue)(query).map(({ family, item }) => (item ?? family).name);

describe('search', () => {
  test.each([
    ['traveler’s', "Traveler's Gun"],
    ["traveler's", "Traveler's Gun"],
    ['travelers', "Traveler's Gun"],
    ['tio de', 'Tió de Nadal'],
    ['frostdragon', 'Frost Dragon'],
    ['chipbat', 'Chocolate Chip Bat Dragon'],
    ['dragon frost', 'Frost Dragon'],
    ['forst dragon', 'Frost Dragon'],
    ['frost dragn', 'Frost Dragon'],
    ['kitsunne', 'Kitsune'],
    ['choclate bat', 'Chocolate Chip Bat Dragon'],
    ['pamda', 'Giant Panda'],
    ['ccbd', 'Chocolate Chip Bat Dragon'],
    ['sun and moon', 'Sun & Moon Earrings'],
    ['nfr frost', 'Neon Fly Ride Frost Dragon'],
    ['fly ride mega neon owl', 'Mega Fly Ride Owl'],
    ['crow mr', 'Mega Ride Crow'],
    ['nfr fd', 'Neon Fly Ride Frost Dragon'],
    ['nfr gaint panda', 'Neon Fly Ride Giant Panda'],
    ['perm kit', 'Permanent Kitsune'],
    ['perm dark blade', 'Dark Blade'],
    ['fly a pet', 'Fly-A-Pet Potion'],
    ['frost f', 'Frost Fury'],
  ])('%s finds %s first', (query, name) => {
    expect(found(query)[0]).toBe(name);
  });

  test('gives one row a family: the best fit first, then the most valuable', () => {
    expect(found('dragon')).toEqual([
      'Dragon',
      'Bat Dragon',
      'Frost Dragon',
      'Chocolate Chip Bat Dragon',
      'Golden Dragon',
      'Frost Dragon Sticker',
    ]);
  });

  test('says which nickname matched, but not when the name did as well', () => {
    expect(search('bigboi')).toMatchObject([{ family: { name: 'Giant Panda' }, alias: 'bigboi' }]);
    expect(search('bird').map(({ alias }) => alias)).toEqual(['bird', 'bird']);
    expect(search('fro')[0]).toMatchObject({ family: { name: 'Frost Dragon' }, alias: null });
  });

  test('puts a name that starts with a form word before that form of another', () => {
    expect(search('golden dragon').map(({ family }) => family.name)).toEqual([
      'Golden Dragon',
      'Dragon',
    ]);
  });

  test('leaves out what does not come in the form asked for', () => {
    expect(found('nfr frost')).not.toContain('Frost Dragon Sticker');
  });

  test('shows the most valuable in a form while only the form has been typed', () => {
    expect(found('mfr ').slice(0, 2)).toEqual([
      'Mega Fly Ride Bat Dragon',
      'Mega Fly Ride Frost Dragon',
    ]);
  });

  test('keeps the most valuable when there are too many hits', () => {
    const many = Array.from({ length: 200 }, (_, at) => [`Cat ${at}`, at]);
    const names = found('cat', catalogueOf(Object.fromEntries(many)));
    expect(names).toHaveLength(MAX_SEARCH_HITS);
    expect(names[0]).toBe('Cat 199');
  });

  test('finds a name by itself, whatever characters the names beside it hold', () => {
    const odd = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', 'Tió’s  T-Rex', '!!', 'a\nb'),
    );
    const property = fc.property(fc.array(odd), (names) => {
      const catalogue = catalogueOf(
        Object.fromEntries([...names, 'Ледяной Owl'].map((name) => [name, 1])),
      );
      expect(spellingsOf(catalogue).keys.slice(0, catalogue.names.length)).toEqual(
        catalogue.names.map(foldName),
      );
      expect(found('ледяной owl', catalogue)[0]).toBe('Ледяной Owl');
    });
    fc.assert(property, { seed: 1 });
  });

  test.each(['', '  ', '(.*', 'zzzzzz'])('finds nothing for %j', (query) => {
    expect(search(query)).toEqual([]);
    expect(found(query, catalogueOf({}))).toEqual([]);
  });
});

describe('resolveItem', () => {
  const resolve = (text) => {
    const result = resolveItem(NAMED, text, NOW);
    return result.kind === 'item' ? qualifiedName(result.item) : result.items?.map(qualifiedName);
  };

  test.each([
    ['fr frost dragon', 'Fly Ride Frost Dragon'],
    [' BIGBOI ', 'Giant Panda'],
    ['owl', 'Owl'],
    ['Candy (Common gun)', 'Candy (Common gun)'],
    ['pets_9_neon', 'Neon Owl'],
    ['regular rocket', 'Rocket'],
  ])('%s is %s', (text, name) => {
    expect(resolve(text)).toBe(name);
  });

  test('an item priced only in its permanent form starts on that form', () => {
    expect(resolve('rocket')).toBe('Permanent Rocket');
  });

  test('tells names apart that differ only in their marks', () => {
    const swords = catalogueOf({ Sword: 1, 'Sword+': 2, 'Sword++': 3 });
    for (const name of swords.names) expect(resolveItem(swords, name, NOW).item.name).toBe(name);
    expect(resolveItem(swords, 'sword!', NOW).items).toHaveLength(3);
  });

  test('an exact name wins over a form of another', () => {
    expect(resolveItem(NAMED, 'golden dragon', NOW).item.form).toBe('');
  });

  test.each([
    ['bird', ['Owl', 'Crow']],
    ['candy', ['Candy (Godly knife)', 'Candy (Common gun)']],
    ['kitsnue', ['Kitsune']],
    ['giant', ['Giant Panda']],
    ['neon puppy', ['Puppy']],
    ['zzzzzz', undefined],
    ['', undefined],
  ])('never guesses at %j', (text, choices) => {
    expect(resolve(text)).toEqual(choices);
  });
});
