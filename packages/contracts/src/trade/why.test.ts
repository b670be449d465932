import { describe, expect, test } from 'vitest';
import { catalogueOf, judge } from '../../test/catalogue';
import { decidingItem, linesOn, slotsOver, TRADE_SIDES, weeklyFall } from '.';

describe('the deciding item', () => {
  function why(items, give, get) {
    const catalogue = catalogueOf(items);
    const deciding = decidingItem(judge(catalogue, give, get));
    if (!deciding) return null;
    const tips = deciding.tips.map((tip) => `${tip.verdict} ${tip.when} ${tip.price}`);
    return [catalogue.item(deciding.itemId).name, ...tips, deciding.others];
  }

  test('tips at both edges of the margin', () => {
    const items = { Owl: 100, Crow: [80, 120] };
    expect(why(items, { Owl: 1 }, { Crow: 1 })).toEqual([
      'Crow',
      'LOSS below 95',
      'WIN above 105',
      null,
    ]);
    expect(why(items, { Crow: 2 }, { Owl: 2 })).toEqual([
      'Crow',
      'WIN below 95.23',
      'LOSS above 105.3',
      null,
    ]);
  });

  test('is the one that swings the trade most', () => {
    const items = { Owl: 100, Ant: [8, 12], Crow: [60, 90] };
    expect(why(items, { Owl: 1 }, { Ant: 1, Crow: 1 })).toEqual([
      'Crow',
      'LOSS below 85',
      'middle',
    ]);
  });

  test('may tip only with the others against the user', () => {
    const items = { Owl: 20, Ant: [9.2, 10.8], Bee: [9.1, 10.9] };
    expect(why(items, { Owl: 1 }, { Ant: 1, Bee: 1 })).toEqual(['Bee', 'LOSS below 9.8', 'worst']);
  });

  test('may stand on both sides', () => {
    const items = { Ant: 5, Crow: [80, 120] };
    expect(why(items, { Crow: 1 }, { Crow: 1, Ant: 1 })).toEqual(['Crow', 'WIN below 100', null]);
  });

  test('is not named for a firm verdict or a missing price', () => {
    expect(why({ Owl: 500, Crow: [80, 120] }, { Owl: 1 }, { Crow: 1 })).toBeNull();
    expect(why({ Owl: null, Crow: [80, 120] }, { Owl: 1 }, { Crow: 1 })).toBeNull();
  });
});

test('notes a fall in what is received and a side past its slots, and the verdict stands', () => {
  const catalogue = catalogueOf(
    {
      Given: { value: 0.99, weekAgo: 5 },
      Fallen: { value: 0.99, weekAgo: 1.1 },
      Dipped: { value: 1.98, weekAgo: 2.19 },
    },
    { tradeSlots: 2 },
  );
  const { lines, verdict } = judge(catalogue, { Given: 3 }, { Fallen: 1, Dipped: 1 });
  expect(verdict).toBe('FAIR');
  expect(lines.map(weeklyFall)).toEqual([null, -10, null]);
  expect(TRADE_SIDES.map((side) => slotsOver(linesOn(lines, side), catalogue.game))).toEqual([
    1, 0,
  ]);
  expect(slotsOver(lines, { tradeSlots: null })).toBe(0);
});
