import type * as z from 'zod';
import { ShopBell } from '../alerts/schemas';
import { splitItemId } from '../core';
import { entryKey, InventoryEntry } from '../inventory/schemas';

export interface SyncedEntries {
  inventory: InventoryEntry;
  bells: ShopBell;
}
export type SyncedList = keyof SyncedEntries;
export type SyncedEntry = SyncedEntries[SyncedList];

export const SYNCED_LIST_NAMES = ['inventory', 'bells'] as const;

const ofItsGame = <T extends SyncedEntry>(schema: z.ZodType<T>) =>
  schema.refine((entry) => splitItemId(entry.itemId).gameId === entry.gameId, {
    path: ['itemId'],
    error: 'The item belongs to another game',
  });

/** The lists that sync entry by entry, each at `/me/<name>`. */
export const SYNCED_LISTS: {
  [L in SyncedList]: {
    schema: z.ZodType<SyncedEntries[L]>;
    keyOf: (entry: SyncedEntries[L]) => string;
  };
} = {
  inventory: { schema: ofItsGame(InventoryEntry), keyOf: entryKey },
  bells: { schema: ofItsGame(ShopBell), keyOf: (bell) => bell.itemId },
};
