import {
  NO_SYNC_MARKS,
  stampOf,
  SYNCED_LIST_NAMES,
  SYNCED_LISTS,
  type SyncedEntries,
  type SyncedList,
} from '@evenhand/contracts';
import type { UserData } from '../storage/schema';
import { hasUnsent, startAfresh, type Replica } from './replica';

type Lists = { [L in SyncedList]: SyncedEntries[L][] };
export type ReplicaOf<L extends SyncedList> = Replica<SyncedEntries[L]>;

export function replicaOf<L extends SyncedList>(data: UserData, list: L): ReplicaOf<L> {
  const lists: Lists = data;
  return { ...data.syncMarks[list], entries: lists[list], keyOf: SYNCED_LISTS[list].keyOf };
}

export function changeReplica<L extends SyncedList>(
  data: UserData,
  list: L,
  change: (replica: ReplicaOf<L>) => ReplicaOf<L>,
): UserData {
  const { entries, cursor, stamps } = change(replicaOf(data, list));
  const marks = data.syncMarks[list];
  const unmoved = cursor === marks.cursor && stamps === marks.stamps;
  const syncMarks = unmoved ? data.syncMarks : { ...data.syncMarks, [list]: { cursor, stamps } };
  return { ...data, [list]: entries, syncMarks };
}

/** Readies the device's data for a sign-in. Marks left by another account mean nothing to it. */
export function linkToAccount(data: UserData, userId: string): UserData {
  const syncMarks =
    data.syncMarks.userId === userId ? data.syncMarks : { ...NO_SYNC_MARKS, userId };
  return SYNCED_LIST_NAMES.reduce((linked, list) => changeReplica(linked, list, startAfresh), {
    ...data,
    syncMarks,
  });
}

export const hasUnsentChanges = (data: UserData): boolean =>
  stampOf(data.alertSettings) !== data.syncMarks.alertsStamp ||
  SYNCED_LIST_NAMES.some((list) => hasUnsent(replicaOf(data, list)));
