import {
  clampStamp,
  isSameVersion,
  mergeVersions,
  stampOf,
  type ListMarks,
  type SyncedEntry,
} from '@evenhand/contracts';

/** One list as this device holds it, with what it knows of the server's copy. */
export interface Replica<T extends SyncedEntry> extends ListMarks {
  entries: T[];
  keyOf: (entry: T) => string;
}

/** The mark of an entry that the server may have, in a version that this device doesn't know. */
const UNCONFIRMED = -1;

const isUnsent = <T extends SyncedEntry>({ stamps, keyOf }: Replica<T>, entry: T) =>
  stamps[keyOf(entry)] !== stampOf(entry);

export const hasUnsent = <T extends SyncedEntry>(replica: Replica<T>): boolean =>
  replica.entries.some((entry) => isUnsent(replica, entry));

/** Whether an entry would take up room that it does not yet have in the account. */
export const isAddition = <T extends SyncedEntry>({ stamps, keyOf }: Replica<T>, entry: T) =>
  !entry.deleted && (stamps[keyOf(entry)] ?? UNCONFIRMED) === UNCONFIRMED;

/** What is waiting to be sent. Removals go first and additions last, to suit a full account. */
export function unsentOf<T extends SyncedEntry>(replica: Replica<T>): T[] {
  const unsent = replica.entries.filter((entry) => isUnsent(replica, entry));
  return [
    ...unsent.filter((entry) => entry.deleted),
    ...unsent.filter((entry) => !entry.deleted && !isAddition(replica, entry)),
    ...unsent.filter((entry) => isAddition(replica, entry)),
  ];
}

/**
 * At a sign-in everything is compared with the server afresh. A deletion is kept only if this
 * device had synced the entry with the account: otherwise it was not about the server's entry.
 */
export function startAfresh<T extends SyncedEntry>({
  entries,
  stamps,
  keyOf,
}: Replica<T>): Replica<T> {
  return {
    keyOf,
    entries: entries.filter((entry) => !entry.deleted || keyOf(entry) in stamps),
    stamps: Object.fromEntries(Object.keys(stamps).map((key) => [key, UNCONFIRMED])),
    cursor: 0,
  };
}

/**
 * Saved before anything is sent, since a reply can be lost. Times are clamped here once, or the
 * server would clamp each repeat anew and so rank it above edits made in between.
 */
export function readyToSend<T extends SyncedEntry>(replica: Replica<T>, now: number): Replica<T> {
  const outcomes = unsentOf(replica).map((entry) => {
    const mark = replica.stamps[replica.keyOf(entry)] ?? UNCONFIRMED;
    return { entry: clampStamp(entry, now, mark), mark };
  });
  return withOutcomes(replica, outcomes);
}

/** Takes in versions that the server holds. It has already ruled on those that were `sent`. */
export function withHeld<T extends SyncedEntry>(
  replica: Replica<T>,
  held: T[],
  now: number,
  sent: T[] = [],
): Replica<T> {
  if (held.length === 0) return replica;
  const { keyOf } = replica;
  const byKey = (entries: T[]) => new Map(entries.map((entry) => [keyOf(entry), entry]));
  const [locals, offers] = [byKey(replica.entries), byKey(sent)];
  const outcomes = held.map((theirs) => {
    const ours = locals.get(keyOf(theirs));
    const settled = !ours || isSameVersion(ours, offers.get(keyOf(theirs)) ?? theirs);
    const entry = settled ? theirs : mergeVersions(theirs, ours, now);
    return { entry, mark: markAfterMerge(theirs, entry) };
  });
  return withOutcomes(replica, outcomes);
}

/** A local version that wins must differ from its mark, even if it won at equal times. */
const markAfterMerge = (held: SyncedEntry, winner: SyncedEntry): number =>
  winner === held ? stampOf(held) : Math.min(stampOf(held), stampOf(winner) - 1);

/** Keeps the order, and whatever is unchanged, so that storage rewrites as little as it can. */
function withOutcomes<T extends SyncedEntry>(
  replica: Replica<T>,
  outcomes: { entry: T; mark: number }[],
): Replica<T> {
  const { keyOf } = replica;
  let { entries, stamps } = replica;
  const incoming = new Map<string, T>();
  for (const { entry, mark } of outcomes) {
    const key = keyOf(entry);
    incoming.set(key, entry);
    if (stamps[key] === mark) continue;
    if (stamps === replica.stamps) stamps = { ...stamps };
    stamps[key] = mark;
  }
  replica.entries.forEach((ours, at) => {
    const entry = incoming.size > 0 && incoming.get(keyOf(ours));
    if (!entry) return;
    incoming.delete(keyOf(ours));
    if (isSameVersion(entry, ours)) return;
    if (entries === replica.entries) entries = [...entries];
    entries[at] = entry;
  });
  if (incoming.size > 0) entries = [...entries, ...incoming.values()];
  return { ...replica, entries, stamps };
}
