import type { Catalogue } from '../catalogue';
import type { Item } from '../core';
import type { EntryKind, InventoryEntry } from './schemas';

/** One row of My stuff. */
export interface Holding {
  /** The id that the item has now. */
  itemId: string;
  /** Missing if the catalogue does not know the id. */
  item: Item | undefined;
  quantity: number;
}

export const liveEntries = <E extends InventoryEntry>(
  inventory: readonly E[],
  gameId: string,
  kind: EntryKind,
): E[] =>
  inventory.filter((entry) => entry.gameId === gameId && entry.kind === kind && !entry.deleted);

/** Entries whose items have since been merged make one holding. An unknown id keeps its own. */
export function holdingsOf(
  entries: readonly InventoryEntry[],
  catalogue: Pick<Catalogue, 'item'>,
): Holding[] {
  const holdings = new Map<string, Holding>();
  for (const entry of entries) {
    const item = catalogue.item(entry.itemId);
    const itemId = item?.id ?? entry.itemId;
    const quantity = entry.quantity + (holdings.get(itemId)?.quantity ?? 0);
    holdings.set(itemId, { itemId, item, quantity });
  }
  return [...holdings.values()];
}
