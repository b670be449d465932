import { HOUR, MINUTE } from '@evenhand/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isActive, NO_REPORTS, standingAt, withReport } from '../../src/services/codes/standing';

/** Each batch is an hour and its answers, as in [0, 'NNY']. */
function activeAt(hour, batches, delistedHour = undefined) {
  let standing = NO_REPORTS;
  for (const [at, answers] of batches) {
    for (const answer of answers)
      standing = withReport(standing, answer === 'Y', at * HOUR, at * HOUR);
  }
  const delistedAt = delistedHour === undefined ? null : new Date(delistedHour * HOUR);
  return isActive(standingAt(standing, hour * HOUR), delistedAt);
}

test.each([
  ['NNNN', true],
  ['NNNNN', false],
  ['YYNNNNN', false],
  ['YYYNNNNNN', true],
  ['YYYNNNNNNN', false],
  ['NNNNNYY', false],
  ['NNNNNYYY', true],
])('after %s, active is %s', (answers, active) => {
  expect(activeAt(0, [[0, answers]])).toBe(active);
});

test('only the last 48 hours count towards expiry', () => {
  expect(
    activeAt(50, [
      [0, 'NNNN'],
      [47.99, 'N'],
    ]),
  ).toBe(false);
  expect(
    activeAt(50, [
      [0, 'NNNN'],
      [48, 'N'],
    ]),
  ).toBe(true);
});

test('a code expires, with no new report, once its successes leave the window', () => {
  const batches = [
    [0, 'YYYYYY'],
    [40, 'NNNNN'],
  ];
  expect([47, 48, 1000].map((hour) => activeAt(hour, batches))).toEqual([true, false, false]);
});

test('silence never revives a code, and neither do two successes', () => {
  expect(activeAt(1000, [[0, 'NNNNN']])).toBe(false);
  expect(
    activeAt(1000, [
      [0, 'NNNNN'],
      [999, 'YY'],
    ]),
  ).toBe(false);
});

test('only successes since its lists gave it up revive a code', () => {
  expect(
    activeAt(
      3,
      [
        [0, 'YYYYY'],
        [2, 'YY'],
      ],
      1,
    ),
  ).toBe(false);
  expect(activeAt(1000, [[2, 'YYY']], 1)).toBe(true);
});

test('the standing is what checking every report at every hour would give', () => {
  const arrivals = fc.array(fc.record({ gap: fc.nat(9), delay: fc.nat(60), roll: fc.nat(3) }), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(arrivals, (generated) => {
      let hour = 0;
      const reports = generated.map(({ gap, delay, roll }) => ({
        arrives: (hour += gap),
        made: hour - delay,
        worked: roll === 0,
      }));
      const arrived = [];
      let standing = NO_REPORTS;
      let active = true;
      const check = (now) => {
        const recent = arrived.filter(({ made }) => now - made < 48);
        const works = recent.filter(({ worked }) => worked).length;
        const fails = recent.length - works;
        active = fails >= 5 && fails > 2 * works ? false : active || works >= 3;
        return isActive(standingAt(standing, now * HOUR), null) === active;
      };
      for (let now = 0; now < hour + 50; now++) {
        if (!check(now)) return false;
        for (const report of reports.filter(({ arrives }) => arrives === now)) {
          arrived.push(report);
          standing = withReport(standing, report.worked, report.made * HOUR, now * HOUR);
          if (!check(now)) return false;
        }
      }
      return true;
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a flood of reports takes bounded room and loses no count', () => {
  let standing = NO_REPORTS;
  for (let n = 0; n < 28_000; n++)
    standing = withReport(standing, true, (n * MINUTE) / 10, (n * MINUTE) / 10);
  expect(standing.recent.length).toBeLessThanOrEqual(100);
  expect(standing.recent.reduce((sum, [, works]) => sum + works, 0)).toBe(28_000);
});
