import * as z from 'zod';
import { Instant, ItemId, Slug } from '../core';

export const MAX_ENTRY_QUANTITY = 9999;

export const EntryKind = z.enum(['owned', 'wanted']);
export type EntryKind = z.infer<typeof EntryKind>;

export const InventoryEntry = z.object({
  id: z.uuid(),
  gameId: Slug,
  itemId: ItemId,
  kind: EntryKind,
  quantity: z.number().int().min(1).max(MAX_ENTRY_QUANTITY),
  updatedAt: Instant,
  deleted: z.boolean(),
});
export type InventoryEntry = z.infer<typeof InventoryEntry>;

/** An entry's identity. The item id holds the game. */
export const entryKey = (entry: Pick<InventoryEntry, 'itemId' | 'kind'>): string =>
  `${entry.kind}:${entry.itemId}`;
