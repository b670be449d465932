import { type HistoryBatch, MAX_HISTORY_BATCH, MINUTE } from '@evenhand/contracts';
import { queryOptions } from '@tanstack/react-query';
import { chunk } from '@/lib/chunk';
import type { Backend } from '@/ports/backend';

/** Lists are read hourly, and a large inventory takes many requests. */
const RENEW_AFTER_MS = 30 * MINUTE;

interface OwnedHistory extends HistoryBatch {
  /** When all of it was last read, on the device's clock. */
  readAt: number;
}

/** One query per game, whatever is owned: adding an item reads only that item's history. */
export const ownedHistoryQuery = (backend: Backend, gameId: string, itemIds: readonly string[]) =>
  queryOptions<OwnedHistory>({
    queryKey: ['owned-history', gameId],
    async queryFn({ client, queryKey }) {
      const known = client.getQueryData<OwnedHistory>(queryKey);
      if (known && Math.abs(Date.now() - known.readAt) < RENEW_AFTER_MS) {
        const missing = itemIds.filter((itemId) => !known.items[itemId]);
        if (missing.length === 0) return known;
        const more = await readBatches(backend, gameId, missing);
        const items = { ...known.items, ...more.items };
        if (more.firstDate === known.firstDate) return { ...known, items };
      }
      return { ...(await readBatches(backend, gameId, itemIds)), readAt: Date.now() };
    },
    enabled: itemIds.length > 0,
    structuralSharing: false,
  });

async function readBatches(
  backend: Backend,
  gameId: string,
  itemIds: readonly string[],
): Promise<HistoryBatch> {
  const all: HistoryBatch = { firstDate: '', items: {} };
  for (const ids of chunk(itemIds, MAX_HISTORY_BATCH)) {
    const { firstDate, items } = await backend.historyBatch(gameId, ids);
    // Midnight has passed since the last batch, so their days no longer line up.
    if (all.firstDate && firstDate !== all.firstDate) return readBatches(backend, gameId, itemIds);
    all.firstDate = firstDate;
    for (const itemId of ids) all.items[itemId] = items[itemId] ?? [];
  }
  return all;
}
