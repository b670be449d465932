import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalogueOf, hoursAgo, idOf, judge, NOW } from '../../test/catalogue';
import { trades } from '../../test/trades';
import { evenUp, judgeTrade, withAdded } from '.';

function suggest(spare, { give = { Big: 1 }, get = { Small: 1 }, holdings = [] } = {}) {
  const catalogue = catalogueOf({ Big: 200, Small: 150, ...spare });
  const mine = holdings.map(([kind, name, quantity]) => ({
    kind,
    quantity,
    itemId: idOf(catalogue, name),
  }));
  const result = evenUp(judge(catalogue, give, get), catalogue, NOW, mine);
  const named = ({ itemId, quantity, mine }) =>
    `${quantity} ${catalogue.item(itemId).name}${mine ? ' (mine)' : ''}`;
  return result && { ...result, additions: result.additions.map(named) };
}

test('says what is missing, and offers single items before several of one', () => {
  const result = suggest({ Near: 52, Edge: 40, Over: 61, Under: 39, Half: 25, Exact: 50, Bit: 1 });
  expect(result.side).toBe('get');
  expect(result.missing.low.toFixed()).toBe('50');
  expect(result.additions).toEqual(['1 Exact', '1 Near', '1 Edge', '2 Half', '40 Bit']);
});

test('prefers fresh, undisputed prices, and never offers an expired one', () => {
  const { additions } = suggest({
    Expired: { value: 50, measuredAt: hoursAgo(80) },
    Old: { value: 50, measuredAt: hoursAgo(30) },
    Disputed: [42, 58],
    TooDisputed: [30, 70],
    Alone: 50,
    Agreed: [55, 56],
  });
  expect(additions).toEqual(['1 Agreed', '1 Alone', '1 Disputed', '1 Old']);
});

test('puts wanted items first when getting, and spare owned ones when giving', () => {
  const spare = { Exact: 50, Wanted: 55, Owned: 26, Scarce: 24 };
  const holdings = [
    ['wanted', 'Wanted', 1],
    ['owned', 'Owned', 2],
    ['owned', 'Scarce', 1],
  ];
  expect(suggest(spare, { holdings }).additions[0]).toBe('1 Wanted (mine)');
  expect(suggest(spare, { holdings, give: { Small: 1 }, get: { Big: 1 } })).toMatchObject({
    side: 'give',
    additions: ['2 Owned (mine)', '1 Exact', '1 Wanted', '2 Scarce'],
  });
});

test('a full side is offered only more of what it holds', () => {
  const twenty = Object.fromEntries(Array.from({ length: 20 }, (_, at) => [`Ant ${at}`, 1]));
  const { additions } = suggest({ ...twenty, Exact: 80 }, { give: { Exact: 1 }, get: twenty });
  expect(additions).toEqual([0, 1, 2, 3, 4].map((at) => `56 Ant ${at}`));
});

test('offers nothing where the lists differ by more than the margin', () => {
  expect(suggest({ Small: [80, 120], Ant: 100 })).toMatchObject({ possible: false, additions: [] });
});

test('a fair or uncertain trade has nothing to even up', () => {
  expect(suggest({ Small: 200 })).toBeNull();
  expect(suggest({ Small: [150, 250] })).toBeNull();
});

test('every suggestion makes the trade FAIR', () => {
  const figures = fc
    .tuple(fc.integer({ min: 0, max: 400 }), fc.constantFrom([100], [100], [100, 104], [100, 118]))
    .map(([tenths, shares]) => shares.map((share) => (tenths * share) / 1000));
  let checked = 0;
  fc.assert(
    fc.property(trades({ figures, spare: 25 }), ({ catalogue, judgement }) => {
      const additions = evenUp(judgement, catalogue, NOW)?.additions ?? [];
      expect(additions.length).toBeLessThanOrEqual(5);
      for (const addition of additions) {
        const evened = judgeTrade(withAdded(judgement.lines, addition), catalogue, NOW);
        expect(evened.verdict).toBe('FAIR');
        checked += 1;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(checked).toBeGreaterThan(1000);
});
