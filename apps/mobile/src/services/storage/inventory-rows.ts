import { InventoryEntry, toInstant } from '@evenhand/contracts';
import * as z from 'zod';

export interface LocalEntry extends InventoryEntry {
  /** The `updatedAt` of the version that the account's server last acknowledged. */
  syncedAt?: string;
}

const { id, itemId, kind, quantity } = InventoryEntry.shape;
const Milliseconds = z.number().min(-1e15).max(1e15);

/**
 * An entry as it is stored, at half the size of its JSON. After the quantity come `updatedAt`,
 * 1 for a tombstone, and how long before `updatedAt` the synced version was made.
 */
export const InventoryRow = z.tuple([
  id,
  itemId,
  kind,
  quantity,
  Milliseconds,
  z.literal([0, 1]),
  Milliseconds.nullable(),
]);
type InventoryRow = z.infer<typeof InventoryRow>;

export function toRow(entry: LocalEntry): InventoryRow {
  const at = Date.parse(entry.updatedAt);
  const lag = entry.syncedAt ? at - Date.parse(entry.syncedAt) : null;
  return [entry.id, entry.itemId, entry.kind, entry.quantity, at, entry.deleted ? 1 : 0, lag];
}

export function fromRow([id, itemId, kind, quantity, at, deleted, lag]: InventoryRow): LocalEntry {
  const gameId = itemId.slice(0, itemId.indexOf('_'));
  const updatedAt = toInstant(at);
  const entry: LocalEntry = {
    id,
    gameId,
    itemId,
    kind,
    quantity,
    updatedAt,
    deleted: deleted === 1,
  };
  if (lag !== null) entry.syncedAt = lag === 0 ? updatedAt : toInstant(at - lag);
  return entry;
}
