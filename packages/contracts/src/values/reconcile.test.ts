import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hoursAgo, NOW } from '../../test/catalogue';
import { DAY } from '../core';
import { ageOf, dayPoint, ItemValue, median, reconcile } from '.';

const priceOf = (...votes) =>
  reconcile(
    'pets_1',
    votes.map((vote) => ({
      measuredAt: NOW,
      ...(typeof vote === 'number' ? { value: vote } : vote),
    })),
    NOW,
  );
const aged = (value, hours) => ({ value, measuredAt: hoursAgo(hours) });
const instant = (hours) => new Date(hoursAgo(hours)).toISOString();

describe('the consensus', () => {
  test.each([
    [[100], 100, false],
    [[0], 0, false],
    [[100, 104], 102, false],
    [[0.57, 0.58], 0.575, false],
    [[80, 120], null, true],
    [[100, 104, 900], 104, true],
    [[100, 102, 99_999_999], 102, true],
    [[50, 100, 150], null, true],
    [[100, 100, 200, 200], null, true],
    [[0, 0, 5], 0, true],
    [[0.37, 0.43], 0.4, false],
    [[0.37, 0.430000000001], null, true],
    [[0.37, 0.4, 9], 0.4, true],
    [[0.369999999999, 0.4, 9], null, true],
    [[1e12, 1e12 + 1], 1_000_000_000_000.5, false],
  ])('of %j is %s, disputed %s', (values, consensus, disputed) => {
    expect(ItemValue.parse(priceOf(...values))).toMatchObject({
      status: 'priced',
      consensus,
      disputed,
      low: Math.min(...values),
      high: Math.max(...values),
      votes: values.length,
    });
  });

  test('a spread of exactly 15% is never a dispute, at any size', () => {
    const middles = fc.tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: -6, max: 7 }));
    fc.assert(
      fc.property(middles, ([digits, power]) => {
        const middle = new Big(`${digits}e${power}`);
        const ends = [0.925, 1.075].map((share) => middle.times(share).toNumber());
        expect(priceOf(...ends)).toMatchObject({ disputed: false, consensus: middle.toNumber() });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('medians and changes are those of exact decimals, at any size', () => {
    const figure = fc
      .tuple(fc.oneof(fc.nat(9999), fc.maxSafeNat()), fc.integer({ min: -14, max: 2 }))
      .map(([digits, power]) => Number(`${digits}e${power}`));
    fc.assert(
      fc.property(figure, figure, (a, b) => {
        expect(median([a, b])).toBe(new Big(a).plus(b).times(0.5).toNumber());
        expect(priceOf({ value: a, yesterday: b }).changeTodayAbs).toBe(
          new Big(a).minus(b).toNumber(),
        );
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('the median takes values in any order', () => {
    expect([median([9, 100, 20]), median([0.2, 0.1]), median([4, 1, 3, 2])]).toEqual([
      20, 0.15, 2.5,
    ]);
  });
});

describe('time', () => {
  test('a figure counts for 72 hours and no longer', () => {
    expect(priceOf(100, aged(200, 72))).toMatchObject({ votes: 2, disputed: true });
    expect(priceOf(100, aged(200, 72.001))).toMatchObject({ votes: 1, consensus: 100, high: 100 });
  });

  test('with nothing current, the last known range stays, with its date', () => {
    expect(priceOf(aged(100, 80), aged(104, 90), aged(5, 900))).toMatchObject({
      status: 'expired',
      consensus: null,
      low: 100,
      high: 104,
      votes: 0,
      measuredAt: instant(90),
    });
  });

  test('no votes is no price, not zero', () => {
    expect(priceOf()).toMatchObject({ status: 'unpriced', consensus: null, low: null });
  });

  test('a fresh outlier does not make an old price look new', () => {
    expect(priceOf(aged(100, 30), aged(102, 40), 900).measuredAt).toBe(instant(30));
    expect(priceOf(aged(80, 30), 120).measuredAt).toBe(instant(30));
  });

  test.each([
    [-1, 'fresh'],
    [5.999, 'fresh'],
    [6, 'aging'],
    [24, 'aging'],
    [24.001, 'old'],
  ])('%s hours is %s', (hours, age) => expect(ageOf(instant(hours), NOW)).toBe(age));
});

describe('change', () => {
  test('is exact', () => {
    expect(priceOf({ value: 0.33, yesterday: 0.3, weekAgo: 1.1 })).toMatchObject({
      changeTodayAbs: 0.03,
      changeTodayPct: 10,
      yesterdayValue: 0.3,
      change7d: { abs: -0.77, pct: -70, from: 1.1 },
    });
  });

  test('a list coming or going is not a move', () => {
    const steady = { value: 100, yesterday: 100 };
    expect(priceOf(steady, 112)).toMatchObject({ consensus: 106, changeTodayAbs: 0 });
    expect(priceOf(steady, { ...aged(112, 17), yesterday: 50 }).changeTodayAbs).toBe(0);
  });

  test('is unknown without a list that was read on both days', () => {
    const unknown = { changeTodayAbs: null, yesterdayValue: null, change7d: null };
    const vote = { value: 110, measuredAt: NOW, yesterday: 100, weekAgo: 100 };
    expect(priceOf(100)).toMatchObject(unknown);
    expect(reconcile('pets_1', [vote], NOW + DAY)).toMatchObject(unknown);
  });

  test('from zero has no percentage', () => {
    expect(priceOf({ value: 5, weekAgo: 0 }).change7d).toEqual({ abs: 5, pct: null, from: 0 });
  });
});

test('a day is a point, a range or a gap', () => {
  expect([[100, 104], [80, 120], []].map(dayPoint)).toEqual([
    { value: 102, low: 100, high: 104 },
    { value: null, low: 80, high: 120 },
    { value: null, low: null, high: null },
  ]);
});
