import type * as z from 'zod';
import { ShopBell } from '../alerts/schemas';
import { entryKey, InventoryEntry } from '../inventory/schemas';

export interface SyncedEntries {
  inventory: InventoryEntry;
  bells: ShopBell;
}
export type SyncedList = keyof SyncedEntries;
export type SyncedEntry = SyncedEntries[SyncedList];

export const SYNCED_LIST_NAMES = ['inventory', 'bells'] as const;

/** The lists that sync entry by entry, each at `/me/<name>`. */
export const SYNCED_LISTS: {
  [L in SyncedList]: {
    schema: z.ZodType<SyncedEntries[L]>;
    keyOf: (entry: SyncedEntries[L]) => string;
  };
} = {
  inventory: { schema: InventoryEntry, keyOf: entryKey },
  bells: { schema: ShopBell, keyOf: (bell) => bell.itemId },
};
