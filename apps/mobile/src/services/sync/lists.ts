import { SYNC_BATCH_SIZE, SYNCED_LISTS, type SyncedList } from '@evenhand/contracts';
import { BackendError } from '@/ports/backend';
import { serverNow, type SyncLink } from './link';
import { isAddition, readyToSend, unsentOf, withHeld } from './replica';
import { changeReplica, replicaOf, type ReplicaOf } from './stored-replica';

async function save<L extends SyncedList>(
  link: SyncLink,
  list: L,
  change: (replica: ReplicaOf<L>) => ReplicaOf<L>,
) {
  return replicaOf(await link.update((data) => changeReplica(data, list, change)), list);
}

/** Takes in what changed after `since`. `heldKeys` are those that were not removals. */
export async function pullList<L extends SyncedList>(link: SyncLink, list: L, since: number) {
  const { keyOf } = SYNCED_LISTS[list];
  const heldKeys = new Set<string>();
  for (let cursor = since; ;) {
    const page = await link.backend.pullEntries(link.token, list, cursor);
    const replica = await save(link, list, (before) => ({
      ...withHeld(before, page.entries, serverNow(link, page.serverTime)),
      cursor: page.cursor,
    }));
    for (const entry of page.entries) heldKeys[entry.deleted ? 'delete' : 'add'](keyOf(entry));
    if (!page.more) return { replica, heldKeys, serverTime: page.serverTime };
    cursor = page.cursor;
  }
}

/**
 * Sends what is waiting, in batches. A refused batch is halved until the entry at fault stands
 * alone, so that it holds back no other. Resolves to the server's reason, if it refused any.
 */
export async function pushList<L extends SyncedList>(
  link: SyncLink,
  list: L,
  serverTime: string,
): Promise<string | null> {
  const now = () => serverNow(link, serverTime);
  const replica = await save<L>(link, list, (before) => readyToSend(before, now()));
  const waiting = unsentOf(replica);
  let refusal: string | null = null;
  let size = SYNC_BATCH_SIZE;
  while (waiting.length > 0) {
    const batch = waiting.splice(0, size);
    try {
      const held = await link.backend.pushEntries(link.token, list, batch);
      await save(link, list, (before) => withHeld(before, held, now(), batch));
      size = Math.min(size * 2, SYNC_BATCH_SIZE);
    } catch (error) {
      if (!(error instanceof BackendError && error.kind === 'refused')) throw error;
      if (batch.length > 1) {
        waiting.unshift(...batch);
        size = Math.ceil(batch.length / 2);
        continue;
      }
      refusal = error.message;
      if (error.code === 'over_limit' && batch.every((entry) => isAddition(replica, entry))) break;
    }
  }
  return refusal;
}
