import Big from 'big.js';
import { expect, test } from 'vitest';
import { hoursAgo, NOW } from '../../test/catalogue';
import { formatAge, numberFormat, plural } from '.';

const format = numberFormat();

test.each([
  [0, '0'],
  [0.004, '0.004'],
  [0.0000004, '0.0000004'],
  [0.1 + 0.2, '0.3'],
  [365.125, '365.13'],
  [1234.5, '1,234.5'],
  [99_999.999, '100K'],
  [999_949, '999.9K'],
  [999_950, '1M'],
  [90_240_000, '90.24M'],
  [999_950_000_000, '1T'],
  [2e19, '20,000Q'],
  [-1500, '−1,500'],
])('%s is %s in a list', (value, text) => expect(format.short(value)).toBe(text));

test('a full figure keeps digits that a double cannot', () => {
  expect(format.full(new Big(1e12).times(9999).plus(1))).toBe('9,999,000,000,000,001');
});

test('only a figure that moved has a sign', () => {
  expect([38_464, -50, 0, -0].map(format.signed)).toEqual(['+38,464', '−50', '0', '0']);
  expect(format.signedShort(-2_500_000)).toBe('−2.5M');
});

test("every style takes the phone's separators", () => {
  const { full, short, signed, percent } = numberFormat({ decimal: ',', group: '.' });
  expect([full(1234.5), short(1234.5), signed(1234.5), short(1_500_000), percent(3)]).toEqual([
    '1.234,5',
    '1.234,5',
    '+1.234,5',
    '1,5M',
    '+3,0%',
  ]);
});

test('the ends of a range never read the same', () => {
  expect(format.range(80, 120)).toBe('80–120');
  expect(format.range(5, 5)).toBe('5');
  expect(format.range(1_000_001, 1_000_002)).toBe('1,000,001–1,000,002');
});

test.each([
  [3, 5, '+3.0%'],
  [-25, 5, '−25.0%'],
  [5, 5, '+5.0%'],
  [4.96, 5, '+5.0%'],
  [5.04, 5, '+5.04%'],
  [-5.0004, 5, '−5.0004%'],
  [2.55, 2.55, '+2.55%'],
  [0.01, 0, '+0.01%'],
  [null, 5, '—'],
])('%s per cent beside a margin of %s is %s', (pct, margin, text) => {
  expect(format.percent(pct, margin)).toBe(text);
});

test('ages round down, and a fast clock is no age at all', () => {
  expect([-1, 0.5, 5.99, 30, 95].map((hours) => formatAge(hoursAgo(hours), NOW))).toEqual([
    'just now',
    '30 min ago',
    '5 h ago',
    '30 h ago',
    '3 days ago',
  ]);
});

test('plurals', () => {
  expect([plural(1, 'list'), plural(0, 'list'), plural(2, 'entry', 'entries')]).toEqual([
    '1 list',
    '0 lists',
    '2 entries',
  ]);
});
