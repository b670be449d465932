import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOW } from '../../test/catalogue';
import { NAMED, NAMED_ITEMS } from '../../test/named-items';
import { ItemId } from '../core';
import { parseTradeText, readTradeLink, tradeLinkParams, tradeShareText } from '.';

const sideOf = (side) =>
  fc.uniqueArray(
    fc.record({
      side: fc.constant(side),
      itemId: fc.constantFrom(...NAMED_ITEMS.map(({ id }) => id)),
      quantity: fc.constantFrom(1, 1, 2, 4, 99),
    }),
    { selector: ({ itemId }) => itemId, minLength: 1, maxLength: 20 },
  );
const trades = fc.tuple(sideOf('give'), sideOf('get')).map((sides) => sides.flat());

const queryOf = (lines) => String(new URLSearchParams(tradeLinkParams('pets', lines)));
const readQuery = (query) => readTradeLink(Object.fromEntries(new URLSearchParams(query)));
const parse = (text) => parseTradeText(NAMED, text, NOW);
const SUMMARY = { verdict: 'LOSS, −50 (−25.0%)', pricesAt: NOW };

describe('shared text', () => {
  test("gives the sides, the verdict and the prices' date", () => {
    const { lines } = parse('nfr frost + 2 owls for regular rocket');
    expect(tradeShareText(NAMED, lines, NOW, SUMMARY).split('\n')).toEqual([
      'I give: Neon Fly Ride Frost Dragon, 2x Owl',
      'I get: Rocket (Regular No Potion)',
      'Evenhand says LOSS, −50 (−25.0%). Pets prices of 2027-01-02.',
    ]);
  });

  test('gives the same trade when pasted back, also on one line or as the link alone', () => {
    const property = fc.property(trades, (lines) => {
      const link = `evenhand://trade?${queryOf(lines)}`;
      const text = tradeShareText(NAMED, lines, NOW, { ...SUMMARY, link });
      for (const pasted of [text, text.replaceAll('\n', ' '), link]) {
        expect(parse(pasted)).toMatchObject({ lines, parts: { length: lines.length } });
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('words every item so that it reads back', () => {
    for (const line of NAMED_ITEMS.flatMap(({ id }) =>
      [1, 2].map((quantity) => ({ side: 'get', itemId: id, quantity })),
    )) {
      expect(parse(tradeShareText(NAMED, [line], NOW, SUMMARY)).lines).toEqual([line]);
    }
  });
});

describe('a link', () => {
  test('gives the same trade, and never another when it is cut short', () => {
    const property = fc.property(trades, fc.nat(), (lines, cut) => {
      const query = queryOf(lines);
      expect(readQuery(query)).toEqual({ ok: true, gameId: 'pets', lines });
      expect(readQuery(query.slice(0, cut % query.length)).ok).toBe(false);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    ['give=1&n=1', 'does not name a game'],
    ['game=../x&give=1&n=1', 'does not name a game'],
    ['game=pets&give=1&get=2', 'is incomplete'],
    ['game=pets&n=0', 'holds no items'],
    ['game=pets&give=owl&n=1', 'is damaged'],
    ['game=pets&give=0x1&n=1', 'is damaged'],
    ['game=pets&give=1.1&n=2', 'is damaged'],
    ['game=pets&give=100x1&n=1', 'has more than 99 of an item'],
    [`game=pets&give=${'1.'.repeat(20)}1&n=21`, 'has more than 20 lines on a side'],
  ])('%s %s', (query, cause) => {
    const message = `This trade link ${cause}. Ask for it to be sent again.`;
    expect(readQuery(query)).toEqual({ ok: false, message });
  });

  test('pasted as text, says when it is for another game or holds an unknown item', () => {
    expect(parse('evenhand://trade?game=mm&give=1&n=1').parts).toMatchObject([
      { reason: 'It is for another game' },
    ]);
    expect(parse('evenhand://trade?game=pets&give=999&n=1').parts).toMatchObject([
      { kind: 'unread' },
    ]);
  });

  test('of any shape gives well-formed lines or a message', () => {
    const side = fc.oneof(fc.anything(), fc.string({ unit: fc.constantFrom(...'1129x.-n') }));
    const params = fc.record({
      game: fc.constant('pets'),
      give: side,
      get: side,
      n: fc.constantFrom('1', '2'),
    });
    const property = fc.property(params, (given) => {
      const link = readTradeLink(given);
      if (!link.ok) expect(link.message).toMatch(/^This trade link/);
      else for (const { itemId } of link.lines) expect(ItemId.safeParse(itemId).success).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
