import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, hoursAgo, idOf, NOW } from '../../test/catalogue';
import { createTally } from './tally';
import { totalOf } from './total';
import { totalCurve } from './total-curve';

function total(prices, quantities) {
  const catalogue = catalogueOf(prices);
  const { worth, change, rows } = totalOf(
    Object.entries(quantities).map(([name, quantity]) => ({
      quantity,
      value: catalogue.value(idOf(catalogue, name), NOW),
    })),
    NOW,
  );
  return {
    worth: worth && [worth.low.toFixed(), worth.high.toFixed()],
    change: change && [change.abs.toFixed(), change.pct?.toFixed(1), change.rows],
    ...rows,
  };
}

describe('the total', () => {
  test('is exact past 2^53', () => {
    const { worth } = total({ Titan: 1e12, Ant: 1 }, { Titan: 9999, Ant: 1 });
    expect(worth).toEqual(['9999000000000001', '9999000000000001']);
  });

  test('is exact in decimals', () => {
    expect(total({ Ant: 0.1, Bee: 0.2 }, { Ant: 3, Bee: 1 }).worth).toEqual(['0.5', '0.5']);
  });

  test('is a range only for an item without a consensus', () => {
    const prices = { Wolf: [80, 120], Owl: [100, 104, 900] };
    expect(total(prices, { Owl: 1 })).toMatchObject({ worth: ['104', '104'], withoutConsensus: 0 });
    expect(total(prices, { Owl: 1, Wolf: 2 })).toMatchObject({
      worth: ['264', '344'],
      withoutConsensus: 1,
    });
  });

  test('counts unpriced items instead of taking them as zero', () => {
    const prices = { Egg: null, Fox: 100, Stick: 0 };
    expect(total(prices, { Egg: 5, Fox: 1 })).toMatchObject({ worth: ['100', '100'], unpriced: 1 });
    expect(total(prices, { Egg: 5 }).worth).toBeNull();
    expect(total(prices, { Stick: 5 }).worth).toEqual(['0', '0']);
  });

  test('keeps a last known price, as old and with no change', () => {
    const prices = { Fox: { value: 100, yesterday: 90, measuredAt: hoursAgo(100) } };
    expect(total(prices, { Fox: 2 })).toMatchObject({
      worth: ['200', '200'],
      old: 1,
      change: null,
    });
  });

  test("changes by price movement at today's quantities, where there is a yesterday", () => {
    const prices = {
      Hare: { value: 50, yesterday: 48 },
      Frog: { value: 30, yesterday: 29 },
      New: 7,
    };
    expect(total(prices, { Hare: 2, Frog: 1, New: 1 }).change).toEqual(['5', '4.0', 2]);
  });

  test('adds up as big.js does, whatever the figures', () => {
    const price = fc.oneof(
      fc.tuple(fc.integer(), fc.integer({ min: -9, max: 9 })).map(([n, e]) => Number(`${n}e${e}`)),
      fc.double({ min: -1e13, max: 1e13, noNaN: true }),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(price, fc.integer({ min: 1, max: 9999 }))), (terms) => {
        const sum = createTally();
        for (const term of terms) sum.add(...term);
        const slow = terms.reduce((all, [p, n]) => all.plus(new Big(p).times(n)), new Big(0));
        expect(sum.total().eq(slow)).toBe(true);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe("the total's curve", () => {
  const month = (figure, changes = {}) => Object.assign(Array(30).fill(figure), changes);
  const curve = (items, quantities) =>
    totalCurve(
      Object.entries(quantities).map(([itemId, quantity]) => ({ itemId, quantity })),
      { firstDate: '2026-12-04', items },
    );

  test('has a gap, not a dip, on a day when one item was not measured', () => {
    const { points, leftOut } = curve({ a: month(50), b: month(30, { 11: null }) }, { a: 2, b: 1 });
    expect(points.map((point) => point.value)).toEqual(month(130, { 11: null }));
    expect(points[11]).toEqual({ date: '2026-12-15', value: null, low: null, high: null });
    expect(points[29].date).toBe('2027-01-02');
    expect(leftOut).toBe(0);
  });

  test('has a range on a day without a consensus', () => {
    const { points } = curve({ a: month(0.1), b: month(100, { 3: [80, 120] }) }, { a: 3, b: 2 });
    expect(points[3]).toMatchObject({ value: null, low: 160.3, high: 240.3 });
  });

  test('leaves out, and counts, items with little or no history', () => {
    const items = {
      a: month(50),
      listedYesterday: month(null, { 28: 9, 29: 9 }),
      never: month(null),
    };
    const { points, leftOut } = curve(items, { listedYesterday: 1, a: 1, never: 1, unread: 1 });
    expect(points.map((point) => point.value)).toEqual(month(50));
    expect(leftOut).toBe(3);
  });

  test('is a lone point for a game first read today, and nothing without any history', () => {
    const items = { a: month(null, { 29: 5 }), b: month(null, { 29: 6 }) };
    expect(curve(items, { a: 1, b: 1 }).points.map((point) => point.value)).toEqual(
      month(null, { 29: 11 }),
    );
    expect(curve({}, { a: 1 })).toEqual({ points: [], leftOut: 1 });
  });
});
