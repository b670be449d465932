import { nextStamp } from '../account/merge';
import type { Catalogue } from '../catalogue';
import { splitItemId } from '../core';
import type { TradeLine } from '../trade';
import { entryKey, type EntryKind, type InventoryEntry, MAX_ENTRY_QUANTITY } from './schemas';

/** Sets a quantity `to` a figure or moves it `by` one. At zero or below, the entry is removed. */
export type QuantityEdit = { itemId: string; kind: EntryKind } & ({ to: number } | { by: number });

export interface EditContext {
  now: number;
  newId(): string;
  /** Lets an edit reach entries that were made under an id since merged into another. */
  catalogue: Pick<Catalogue, 'item'>;
}

/**
 * Entries keep their places, and those that are not edited their identity. `undo` moves each
 * quantity back by what it really moved, so it leaves later edits standing.
 */
export function editInventory(
  before: InventoryEntry[],
  edits: readonly QuantityEdit[],
  { now, newId, catalogue }: EditContext,
): { inventory: InventoryEntry[]; undo: QuantityEdit[] } {
  const inventory = [...before];
  const undo: QuantityEdit[] = [];
  const currentId = (itemId: string) => catalogue.item(itemId)?.id ?? itemId;
  const resolved = edits.map((edit) => ({ ...edit, itemId: currentId(edit.itemId) }));
  const placesByKey = findPlaces(before, resolved, currentId);

  function write(at: number, quantity: number, { itemId, kind }: QuantityEdit) {
    const previous = inventory[at];
    if (quantity === countOf(previous)) return;
    inventory[at] = {
      ...(previous ?? { id: newId(), gameId: splitItemId(itemId).gameId, itemId, kind }),
      quantity: quantity || (previous?.quantity ?? 1),
      updatedAt: nextStamp(previous, now),
      deleted: quantity === 0,
    };
  }

  for (const edit of resolved) {
    const places = placesByKey.get(entryKey(edit)) ?? [];
    const held = places.reduce((sum, at) => sum + countOf(inventory[at]), 0);
    const asked = 'to' in edit ? edit.to : held + edit.by;
    const quantity = Math.min(Math.max(asked, 0), MAX_ENTRY_QUANTITY);
    if (asked === held || quantity === held) continue;

    const own = places.find((at) => inventory[at]?.itemId === edit.itemId) ?? inventory.length;
    if (own === inventory.length) places.push(own);
    for (const at of places) write(at, at === own ? quantity : 0, edit);
    undo.push({ itemId: edit.itemId, kind: edit.kind, by: held - quantity });
  }
  return { inventory: undo.length > 0 ? inventory : before, undo: undo.reverse() };
}

const countOf = (entry: InventoryEntry | undefined) =>
  entry?.deleted === false ? entry.quantity : 0;

/** Where the entries for each edited item stand. */
function findPlaces(
  inventory: readonly InventoryEntry[],
  edits: readonly QuantityEdit[],
  currentId: (itemId: string) => string,
) {
  const places = new Map(edits.map((edit): [string, number[]] => [entryKey(edit), []]));
  const gameIds = new Set(edits.map((edit) => splitItemId(edit.itemId).gameId));
  inventory.forEach(({ gameId, itemId, kind }, at) => {
    if (gameIds.has(gameId)) places.get(entryKey({ itemId: currentId(itemId), kind }))?.push(at);
  });
  return places;
}

/** What is given leaves Owned. What is received joins it, and is wanted that much less. */
export function tradeEdits(lines: readonly TradeLine[]): QuantityEdit[] {
  const move = (side: TradeLine['side'], kind: EntryKind, sign: number) =>
    lines
      .filter((line) => line.side === side)
      .map(({ itemId, quantity }) => ({ itemId, kind, by: sign * quantity }));
  return [...move('give', 'owned', -1), ...move('get', 'owned', 1), ...move('get', 'wanted', -1)];
}
