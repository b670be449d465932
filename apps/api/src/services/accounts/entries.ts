import {
  MAX_ACCOUNT_ENTRIES,
  mergeVersions,
  SYNC_BATCH_SIZE,
  SYNCED_LISTS,
  toInstant,
  type SyncedEntries,
  type SyncedEntry,
  type SyncedList,
  type SyncPage,
} from '@evenhand/contracts';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/client';
import { accounts, syncedEntries, type AccountRow } from '../../db/schema/accounts';
import { Problem } from '../../lib/problem';
import { withAccount } from './sessions';

/** Past this many, the oldest are forgotten, so that adding and removing cannot fill the disk. */
const MAX_TOMBSTONES = MAX_ACCOUNT_ENTRIES;

interface Change {
  key: string;
  before: SyncedEntry | undefined;
  entry: SyncedEntry;
}

const inList = (accountId: string, list: SyncedList) =>
  and(eq(syncedEntries.accountId, accountId), eq(syncedEntries.list, list));

/** One page of what changed after the cursor `since`, removals included, oldest first. */
export async function readEntries(
  ctx: Context,
  accountId: string,
  list: SyncedList,
  since: number,
): Promise<SyncPage<SyncedEntry>> {
  const rows = await ctx.db
    .select({ revision: syncedEntries.revision, entry: syncedEntries.entry })
    .from(syncedEntries)
    .where(and(inList(accountId, list), gt(syncedEntries.revision, since)))
    .orderBy(syncedEntries.revision)
    .limit(SYNC_BATCH_SIZE + 1);
  const page = rows.slice(0, SYNC_BATCH_SIZE);
  return {
    entries: page.map((row) => row.entry),
    cursor: page.at(-1)?.revision ?? since,
    more: rows.length > page.length,
    serverTime: toInstant(ctx.now()),
  };
}

/** Merges a batch, all or nothing, and gives the version of each entry that now stands. */
export function mergeEntries<L extends SyncedList>(
  ctx: Context,
  accountId: string,
  list: L,
  offered: SyncedEntries[L][],
): Promise<SyncedEntry[]> {
  const { keyOf } = SYNCED_LISTS[list];
  return withAccount(ctx, accountId, async (tx, account) => {
    const now = ctx.now();
    const held = await readHeld(tx, accountId, list, offered.map(keyOf));
    const merged = new Map(held);
    for (const entry of offered) {
      merged.set(keyOf(entry), mergeVersions(merged.get(keyOf(entry)), entry, now));
    }
    const changes = [...merged]
      .map(([key, entry]) => ({ key, before: held.get(key), entry }))
      .filter(({ before, entry }) => entry !== before);
    if (changes.length > 0) await saveChanges(tx, account, list, changes, now);
    return [...merged.values()];
  });
}

/** One index probe per key. Left to choose, the planner scans an account it takes to be small. */
async function readHeld(tx: Database, accountId: string, list: SyncedList, keys: string[]) {
  const { rows } = await tx.execute<{ key: string; entry: SyncedEntry }>(sql`
    select wanted.key, held.entry
    from unnest(${sql.param([...new Set(keys)])}::text[]) as wanted(key), lateral (
      select entry from ${syncedEntries}
      where ${inList(accountId, list)} and ${syncedEntries.key} = wanted.key limit 1
    ) as held`);
  return new Map(rows.map((row) => [row.key, row.entry]));
}

async function saveChanges(
  tx: Database,
  account: AccountRow,
  list: SyncedList,
  changes: Change[],
  now: number,
): Promise<void> {
  const { entryCount, tombstoneCount } = countAfter(account, changes);
  if (entryCount > MAX_ACCOUNT_ENTRIES) {
    const limit = MAX_ACCOUNT_ENTRIES.toLocaleString('en');
    throw new Problem(
      'over_limit',
      `An account holds up to ${limit} entries. Remove some to sync the rest.`,
    );
  }
  // Revisions keep up with the clock, so phones' cursors still work after a backup is restored.
  const first = Math.max(account.revision, now) + 1;
  const rows = changes.map(({ key, entry }, at) => ({ key, revision: first + at, entry }));
  await tx
    .insert(syncedEntries)
    .select(
      sql`select ${account.id}::uuid, ${list}, key, revision, (entry -> 'deleted')::boolean, entry
        from jsonb_to_recordset(${JSON.stringify(rows)}) as t(key text, revision bigint, entry jsonb)`,
    )
    .onConflictDoUpdate({
      target: [syncedEntries.accountId, syncedEntries.list, syncedEntries.key],
      set: {
        revision: sql`excluded.revision`,
        deleted: sql`excluded.deleted`,
        entry: sql`excluded.entry`,
      },
    });
  const surplus = Math.max(0, tombstoneCount - MAX_TOMBSTONES);
  if (surplus > 0) await forgetOldestTombstones(tx, account.id, surplus);
  await tx
    .update(accounts)
    .set({
      revision: first + rows.length - 1,
      entryCount,
      tombstoneCount: tombstoneCount - surplus,
    })
    .where(eq(accounts.id, account.id));
}

function countAfter({ entryCount, tombstoneCount }: AccountRow, changes: Change[]) {
  const counts = { entryCount, tombstoneCount };
  const counterOf = (entry: SyncedEntry) => (entry.deleted ? 'tombstoneCount' : 'entryCount');
  for (const { before, entry } of changes) {
    if (before) counts[counterOf(before)] -= 1;
    counts[counterOf(entry)] += 1;
  }
  return counts;
}

async function forgetOldestTombstones(tx: Database, accountId: string, count: number) {
  const tombstones = and(eq(syncedEntries.accountId, accountId), sql`${syncedEntries.deleted}`);
  const oldest = tx
    .select({ revision: syncedEntries.revision })
    .from(syncedEntries)
    .where(tombstones)
    .orderBy(syncedEntries.revision)
    .limit(count);
  await tx.delete(syncedEntries).where(and(tombstones, inArray(syncedEntries.revision, oldest)));
}
