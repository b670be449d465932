import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parsePrice, settleDecimalMark } from '.';

test.each([
  ['1.5k', 1500],
  ['4.1m', 4_100_000],
  ['3.91 B', 3_910_000_000],
  ['1T', 1e12],
  ['2,175', 2175],
  ['1,234,567.25', 1_234_567.25],
  ['1\u00a0234.5', 1234.5],
  ['1’234', 1234],
  ['１２．５', 12.5],
  ['1.2345E+03', 1234.5],
  ['.5', 0.5],
  ['0', 0],
  ['999999999999999', 999_999_999_999_999],
])('%s is exactly %d', (text, value) => expect(parsePrice(text)).toBe(value));

test('a suffix never brings in rounding', () => {
  const property = fc.property(fc.integer({ min: 1, max: 999_999 }), (hundredths) => {
    const figure = Big(hundredths).div(100);
    expect(parsePrice(`${figure.toFixed(2)}m`)).toBe(figure.times(1e6).toNumber());
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  '',
  '-1',
  '-',
  '???',
  'N/A',
  'null',
  'Priceless',
  'O/C',
  '2 X (T1) Legend',
  'x3 T1 Rares',
])('"%s" is unpriced', (text) => expect(parsePrice(text)).toBeNull());

test.each([
  'NaN',
  'Infinity',
  '#N/A',
  'about 12',
  '100-120',
  '1,23',
  '0x10',
  '12 34',
  '.',
  '-5',
  '1e16',
  '1e999',
  '1e-999',
])('"%s" is refused', (text) => expect(() => parsePrice(text)).toThrow(text));

describe('the decimal mark', () => {
  function read(separator, ...cells) {
    const rows = cells.map((value, at) => ({ line: at + 2, cells: { value } }));
    const mark = settleDecimalMark({ rows, separator }, 'value');
    return cells.map((cell) => parsePrice(cell, mark));
  }

  test('is a point in comma-separated files and JSON', () => {
    expect(read(',', '2,175', '1.234')).toEqual([2175, 1.234]);
    expect(read(null, '2,175', '1.234')).toEqual([2175, 1.234]);
  });

  test("follows the column's other numbers", () => {
    expect(read(';', '2,175', '1.234', '12,5')).toEqual([2.175, 1234, 12.5]);
    expect(read(',', '2,175', '0,125')).toEqual([2.175, 0.125]);
    expect(read(';', '2,175', '1.5k')).toEqual([2175, 1500]);
    expect(read('\t', '2.175', '1.000.000')).toEqual([2175, 1e6]);
  });

  test('leaves 1.5k as typed in a sheet with decimal commas', () => {
    expect(read(';', '1.5k', '12,5')).toEqual([1500, 12.5]);
    expect(read(',', '1,5k', '12.5')).toEqual([1500, 12.5]);
  });

  test('is never guessed', () => {
    expect(() => read(',', '2,175', '3,400', '1,23')).toThrow('given "1,23" in row 4');
    expect(() => read(null, '1.234', '12,5')).toThrow('Row 2: the mark');
    expect(() => read(';', '40', '2,175')).toThrow('Row 3: the mark in "2,175" could');
    expect(() => read(';', '1.5k', '12,5', '2,175')).toThrow('Row 4: the mark');
    expect(() => read(',', '1.5', '2,5')).toThrow(/Row 2 has a decimal point.*row 3/);
  });
});
