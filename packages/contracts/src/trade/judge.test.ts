import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueOf, hoursAgo, judge } from '../../test/catalogue';
import { trades } from '../../test/trades';
import { numberFormat } from '../format';
import { verdictText } from '.';

const swap = (mine, theirs) =>
  judge(catalogueOf({ Mine: mine, Theirs: theirs }), { Mine: 1 }, { Theirs: 1 });
const said = (judgement) => verdictText(judgement, numberFormat());

test.each([
  [100, 103, 'FAIR, +3 (+3.0%)'],
  [200, 150, 'LOSS, −50 (−25.0%)'],
  [1, 1.05, 'FAIR, +0.05 (+5.0%)'],
  [1, 0.95, 'FAIR, −0.05 (−5.0%)'],
  [10_000, 10_504, 'WIN, +504 (+5.04%)'],
  [90_201_536, 90_240_000, 'FAIR, +38,464 (+0.0%)'],
  [0, 5, 'WIN, +5 (—)'],
  [0, 0, 'FAIR, 0 (0.0%)'],
  [null, 100, 'UNCERTAIN, an item has no price'],
  [100, [80, 120], 'UNCERTAIN, from LOSS to WIN, −20 to +20 (−20.0% to +20.0%)'],
  [200, [80, 120], 'LOSS, −120 to −80 (−60.0% to −40.0%)'],
  [50, [100, 104, 900], 'WIN, +54 (+108.0%)'],
  [100, [100, 104, 900], 'UNCERTAIN, from FAIR to WIN, +4 (+4.0%)'],
  [100, [94, 106], 'FAIR, 0 (0.0%)'],
  [
    200,
    { value: 150, measuredAt: hoursAgo(73) },
    'UNCERTAIN, last known prices say LOSS, −50 (−25.0%)',
  ],
])('%j for %j is %s', (mine, theirs, text) => expect(said(swap(mine, theirs))).toBe(text));

test('there is no verdict until both sides have a line', () => {
  expect(judge(catalogueOf({ Owl: 1 }), { Owl: 1 }, {})).toBeNull();
});

test('a line without a current price is named', () => {
  expect(swap(null, 100).withoutPrice).toMatchObject([{ side: 'give', itemId: 'pets_1' }]);
});

test('totals stay exact past 2^53', () => {
  const catalogue = catalogueOf({ Titan: 999_999_999_999_999, Ant: 0.01 });
  const { figures } = judge(catalogue, { Titan: 99 }, { Titan: 99, Ant: 1 });
  expect(figures.single.get.toFixed()).toBe('98999999999999901.01');
  expect(figures.single.diff.toFixed()).toBe('0.01');
});

test('a disputed item has one price on both sides', () => {
  const catalogue = catalogueOf({ Owl: [80, 120] });
  expect(said(judge(catalogue, { Owl: 1 }, { Owl: 1 }))).toBe('FAIR, 0 (0.0%)');
});

test('the trade is as old as its oldest price', () => {
  expect(swap(100, { value: 100, measuredAt: hoursAgo(30) }).pricesAt).toBe(hoursAgo(30));
});

describe("each list's own verdict", () => {
  const verdicts = ({ lists }) => lists.map((list) => `${list.sourceName}: ${list.verdict}`);

  test('shows lists that pull opposite ways', () => {
    const judgement = swap([80, 120], [120, 80]);
    expect(judgement.verdict).toBe('UNCERTAIN');
    expect(verdicts(judgement)).toEqual(['List A: WIN', 'List B: LOSS']);
  });

  test('leaves out a list that lacks a line, is out of date or is a copy', () => {
    const stale = { value: 100, measuredAt: hoursAgo(73) };
    expect(verdicts(swap([100, null, stale, 100], [100, 100, 100, 100]))).toEqual(['List A: FAIR']);
  });
});

test('the worst and best cases are the extremes over every choice of lows and highs', () => {
  const figures = fc.array(fc.oneof(fc.nat(2), fc.nat(200)), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(trades({ figures }), ({ judgement: { lines, figures } }) => {
      const ids = [...new Set(lines.map((line) => line.itemId))];
      const cases = Array.from({ length: 2 ** ids.length }, (_, highs) => {
        const total = { give: 0, get: 0 };
        for (const { side, itemId, quantity, value } of lines) {
          const end = highs & (1 << ids.indexOf(itemId)) ? value.high : value.low;
          total[side] += quantity * (value.disputed ? end : value.consensus);
        }
        const diff = total.get - total.give;
        return { diff, pct: diff === 0 ? 0 : (100 * diff) / total.give };
      });
      const pcts = cases.map(({ pct }) => pct);
      expect(figures.worst.pct?.toNumber() ?? Infinity).toBeCloseTo(Math.min(...pcts), 8);
      expect(figures.best.pct?.toNumber() ?? Infinity).toBeCloseTo(Math.max(...pcts), 8);
      if (figures.single) return;
      const diffs = cases.map(({ diff }) => diff);
      expect(figures.diff.low.toNumber()).toBe(Math.min(...diffs));
      expect(figures.diff.high.toNumber()).toBe(Math.max(...diffs));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
