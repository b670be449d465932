import { makeFamilyId, makeItemId, splitItemId } from '../core';
import { countWhile, once, readCells, readPooled } from './columns';
import type { CatalogueWire } from './wire';

/** Where an item stands: `position` among the families, `row` in the lists' columns. */
export interface Place {
  id: string;
  form: string;
  position: number;
  row: number;
}

/** Finds families and items in a catalogue's columns, following merges. */
export function readLayout({ game, families, merged }: CatalogueWire) {
  const formsAt = readPooled(families.forms, []);
  const mergedInto = new Map(merged);
  const found = new Map<string, Place>();

  const index = once(() => {
    const skippedAt = readCells(families.skipped);
    const numbers: number[] = [];
    const firstRows: number[] = [];
    let row = 0;
    for (let position = 0, number = 0; position < families.names.length; position++) {
      number += +skippedAt(position) + 1;
      numbers.push(number);
      firstRows.push(row);
      row += formsAt(position).length;
    }
    return { numbers, firstRows, rowCount: row };
  });
  const positions = once(() => new Map(index().numbers.map((number, at) => [number, at])));

  const familyIdAt = (position: number) => makeFamilyId(game.id, index().numbers[position] ?? 0);
  const firstRowAt = (position: number) => index().firstRows[position] ?? 0;

  function placeAt(position: number, formIndex: number): Place {
    const form = formsAt(position)[formIndex] ?? '';
    const id = makeItemId(familyIdAt(position), form);
    const place = { id, form, position, row: firstRowAt(position) + formIndex };
    found.set(id, place);
    return place;
  }

  /** What `read` makes of an id, or failing that of the id that it was merged into. */
  function follow<T>(first: string, read: (position: number, form: string) => T | undefined) {
    let id: string | undefined = first;
    for (let hops = 0; id !== undefined && hops <= mergedInto.size; hops++) {
      const { gameId, familyId, familyNumber, form } = splitItemId(id);
      const position = gameId === game.id ? positions().get(familyNumber) : undefined;
      const result = position === undefined ? undefined : read(position, form);
      if (result !== undefined) return result;
      const heir = mergedInto.get(familyId);
      id = mergedInto.get(id) ?? (heir && makeItemId(splitItemId(heir).familyId, form));
    }
    return undefined;
  }

  function placeOfForm(position: number, form: string): Place | undefined {
    const formIndex = formsAt(position).indexOf(form);
    return formIndex < 0 ? undefined : placeAt(position, formIndex);
  }

  return {
    familyIdAt,
    formsAt,
    firstRowAt,
    placeAt,
    rowCount: () => index().rowCount,
    idOfRow(row: number): string {
      const position = countWhile(index().firstRows, (first) => first <= row) - 1;
      return placeAt(position, row - firstRowAt(position)).id;
    },
    positionOf: (familyId: string) => follow(familyId, (position) => position),
    placeOf: (itemId: string) => found.get(itemId) ?? follow(itemId, placeOfForm),
  };
}
