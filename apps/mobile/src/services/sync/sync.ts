import type { DeviceSession, SyncedEntry } from '@evenhand/contracts';
import type { UserData } from '../storage/schema';
import { syncAlertSettings } from './alert-settings';
import type { SyncLink } from './link';
import { pullList, pushList } from './lists';
import type { Replica } from './replica';

/** Pulls, then pushes. It can be cut short at any point and run again. */
export async function syncOnce(link: SyncLink, { account, syncMarks }: UserData): Promise<void> {
  const note = (news: Partial<DeviceSession>) =>
    link.update(({ account: state }) => ({
      account: { ...state, session: state.session && { ...state.session, ...news } },
    }));
  const isFirst = !account.session?.summary;
  const inventory = await pullList(link, 'inventory', isFirst ? 0 : syncMarks.inventory.cursor);
  const bells = await pullList(link, 'bells', isFirst ? 0 : syncMarks.bells.cursor);
  if (isFirst) {
    const serverHeld = { inventory: inventory.heldKeys.size, bells: bells.heldKeys.size };
    const phoneAdded = { inventory: countOnlyHere(inventory), bells: countOnlyHere(bells) };
    await note({ summary: { serverHeld, phoneAdded } });
  }

  const { serverTime } = bells;
  const inventoryRefusal = await pushList(link, 'inventory', serverTime);
  const bellsRefusal = await pushList(link, 'bells', serverTime);
  await syncAlertSettings(link, serverTime);
  await note({ lastSyncAt: serverTime, refusal: inventoryRefusal ?? bellsRefusal });
}

function countOnlyHere<T extends SyncedEntry>(pulled: {
  replica: Replica<T>;
  heldKeys: Set<string>;
}) {
  const { entries, keyOf } = pulled.replica;
  return entries.filter((entry) => !entry.deleted && !pulled.heldKeys.has(keyOf(entry))).length;
}
