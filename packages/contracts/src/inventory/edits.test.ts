import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursAgo } from '../../test/catalogue';
import { catalogue, edit, inventoryOf, quantitiesOf } from '../../test/inventory';
import { tradeEdits } from './edits';
import { holdingsOf } from './holdings';
import { entryKey, InventoryEntry } from './schemas';

const FOX = { itemId: 'pets_1', kind: 'owned' };

test('a deletion is a tombstone, and undoing it is a later edit of the same entry', () => {
  const [first] = inventoryOf({ 'owned:pets_1': 7 });
  const slowClock = { now: hoursAgo(5) };
  const removed = edit([first], [{ ...FOX, to: 0 }], slowClock);
  const [tombstone] = removed.inventory;
  const [back] = edit(removed.inventory, removed.undo, slowClock).inventory;

  expect(tombstone).toMatchObject({ id: first.id, deleted: true });
  expect(back).toMatchObject({ id: first.id, deleted: false, quantity: 7 });
  expect(first.updatedAt < tombstone.updatedAt && tombstone.updatedAt < back.updatedAt).toBe(true);
});

test('an edit that changes nothing leaves the inventory as it is', () => {
  const before = inventoryOf({ 'owned:pets_1': 9999 });
  const edits = [
    { ...FOX, by: 1 },
    { ...FOX, kind: 'wanted', to: 0 },
  ];
  expect(edit(before, edits).inventory).toBe(before);
});

test('forms are rows of their own, merged ids share one, and an unknown id keeps its row', () => {
  const entries = inventoryOf({
    'owned:pets_2': 1,
    'owned:pets_2_golden': 1,
    'owned:pets_90': 2,
    'owned:pets_1': 3,
    'owned:pets_404': 4,
  });
  expect(
    holdingsOf(entries, catalogue).map(({ item, quantity }) => [item?.name, quantity]),
  ).toEqual([
    ['Dragon', 1],
    ['Golden Dragon', 1],
    ['Fox', 5],
    [undefined, 4],
  ]);
});

test('an edit reaches entries made under a merged id', () => {
  const before = inventoryOf({ 'owned:pets_90': 2 });
  expect(quantitiesOf(edit(before, [{ ...FOX, by: 1 }]).inventory)).toEqual({ 'owned:pets_1': 3 });
  expect(quantitiesOf(edit(before, [{ ...FOX, to: 0 }]).inventory)).toEqual({});
});

test('a trade takes what was given, adds what was got, and wants it less', () => {
  const before = { 'owned:pets_1': 3, 'owned:pets_2': 1, 'wanted:pets_6': 3 };
  const lines = [
    { side: 'get', itemId: 'pets_6', quantity: 2 },
    { side: 'give', itemId: 'pets_1', quantity: 1 },
    { side: 'give', itemId: 'pets_2', quantity: 5 },
    { side: 'give', itemId: 'pets_4', quantity: 1 },
  ];
  const traded = edit(inventoryOf(before), tradeEdits(lines));
  expect(quantitiesOf(traded.inventory)).toEqual({
    'owned:pets_1': 2,
    'owned:pets_6': 2,
    'wanted:pets_6': 1,
  });

  const editedSince = edit(traded.inventory, [{ ...FOX, by: 10 }]).inventory;
  expect(quantitiesOf(edit(editedSince, traded.undo).inventory)).toEqual({
    ...before,
    'owned:pets_1': 13,
  });
});

test('any edits leave valid entries, one to an item, and can be undone exactly', () => {
  const edits = fc.array(
    fc
      .tuple(
        fc.constantFrom('pets_1', 'pets_90', 'pets_2_golden', 'other_1'),
        fc.constantFrom('owned', 'wanted'),
        fc.constantFrom('to', 'by'),
        fc.integer({ min: -12_000, max: 12_000 }),
      )
      .map(([itemId, kind, how, amount]) => ({ itemId, kind, [how]: amount })),
  );
  fc.assert(
    fc.property(edits, edits, (first, second) => {
      const before = edit([], first).inventory;
      const { inventory, undo } = edit(before, second);
      expect(InventoryEntry.array().safeParse(inventory).error).toBeUndefined();
      expect(new Set(inventory.map(entryKey)).size).toBe(inventory.length);
      expect(quantitiesOf(edit(inventory, undo).inventory)).toEqual(quantitiesOf(before));
    }),
    { seed: 11, numRuns: 300 },
  );
});
