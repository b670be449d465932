import { InventoryEntry, toInstant } from '@evenhand/contracts';
import * as z from 'zod';

const { id, itemId, kind, quantity } = InventoryEntry.shape;
const EpochMs = z.number().min(-1e15).max(1e15);

/** An entry at half the size of its JSON. It ends with `updatedAt`, then 1 for a tombstone. */
export const InventoryRow = z.tuple([id, itemId, kind, quantity, EpochMs, z.literal([0, 1])]);
type InventoryRow = z.infer<typeof InventoryRow>;

export function toRow({
  id,
  itemId,
  kind,
  quantity,
  updatedAt,
  deleted,
}: InventoryEntry): InventoryRow {
  return [id, itemId, kind, quantity, Date.parse(updatedAt), deleted ? 1 : 0];
}

export function fromRow([id, itemId, kind, quantity, at, deleted]: InventoryRow): InventoryEntry {
  const gameId = itemId.slice(0, itemId.indexOf('_'));
  return { id, gameId, itemId, kind, quantity, updatedAt: toInstant(at), deleted: deleted === 1 };
}
