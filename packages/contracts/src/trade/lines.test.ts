import { expect, test } from 'vitest';
import { withAdded, withItemChanged, withLine, withSidesSwapped } from '.';

const give = (itemId, quantity = 1) => ({ side: 'give', itemId, quantity });
const get = (itemId, quantity = 1) => ({ side: 'get', itemId, quantity });

test('adding an item again raises its line, on its own side', () => {
  expect(withAdded([give('a'), get('a')], give('a', 2))).toEqual([give('a', 3), get('a')]);
});

test('a quantity of 0 removes the line', () => {
  expect(withLine([give('a'), get('a')], give('a', 0))).toEqual([get('a')]);
});

test('a side holds 20 lines, and a line 99', () => {
  const full = Array.from({ length: 20 }, (_, at) => give(`item ${at}`, 98));
  expect(withAdded(full, give('another'))).toBeNull();
  expect(withAdded(full, get('another'))).toHaveLength(21);
  expect(withAdded(full, give('item 0'))[0].quantity).toBe(99);
  expect(withAdded(full, give('item 0', 2))).toBeNull();
});

test('a changed form keeps its place, or joins its twin without losing any', () => {
  const lines = [give('a', 2), give('b', 3), give('c', 98)];
  expect(withItemChanged(lines, lines[0], 'z')).toEqual([give('z', 2), ...lines.slice(1)]);
  expect(withItemChanged(lines, lines[0], 'a')).toEqual(lines);
  expect(withItemChanged(lines, lines[0], 'b')).toEqual([give('b', 5), give('c', 98)]);
  expect(withItemChanged(lines, lines[0], 'c')).toBeNull();
});

test('swapping moves every line across', () => {
  expect(withSidesSwapped([give('a', 2), get('b')])).toEqual([get('a', 2), give('b')]);
});
