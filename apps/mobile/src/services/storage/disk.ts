import { readJson } from '@/lib/read-json';
import type { Device } from '@/ports/device';
import { ASIDE_PREFIX, Head, HEAD_KEY, type Snapshot } from './layout';
import { FORMAT_VERSION } from './migrations';
import { readUserData } from './read';
import { defaultUserData, type UserData } from './schema';
import { commit, planWrite } from './write';

/** All that a future format is sure to share with this one. */
const Versioned = Head.pick({ version: true });

/** The user's data in storage. Call these only while holding the device's lock. */
export function createDisk(device: Device, makeRoom: () => Promise<void>) {
  const defaults = () => defaultUserData(device.newId());
  const emptySlot = (): Head => ({
    version: FORMAT_VERSION,
    slot: device.newId().slice(0, 8),
    pages: {},
  });

  async function save(data: UserData, over: Head, unchanged?: Snapshot): Promise<Snapshot> {
    const plan = planWrite(data, unchanged);
    return { data, head: await withRoom(() => commit(device, plan, over)) };
  }

  const withRoom = <T>(write: () => Promise<T>) => write().catch(() => makeRoom().then(write));

  /** Keeps the old head, leaves its pages where they are, and carries on in a new slot. */
  async function setAside(headText: string, rescued: UserData): Promise<Snapshot> {
    const slot = emptySlot();
    await withRoom(() => device.storage.setItem(ASIDE_PREFIX + slot.slot, headText));
    return save(rescued, slot);
  }

  /** What is stored now, which is `known` itself unless something else has written since. */
  async function load(known?: Snapshot): Promise<Snapshot> {
    const text = await device.storage.getItem(HEAD_KEY);
    if (text === null) return save(defaults(), emptySlot());
    if (known && text === JSON.stringify(known.head)) return known;

    if ((readJson(text, Versioned).data?.version ?? 0) > FORMAT_VERSION) {
      if (known) throw new Error('A newer version of the app is using this data.');
      return setAside(text, { ...defaults(), setAside: 'newer' });
    }
    const head = readJson(text, Head).data;
    if (!head) return setAside(text, { ...(known?.data ?? defaults()), setAside: 'unreadable' });

    const { data, whole } = await readUserData(device, head, known);
    if (!whole) return setAside(text, { ...data, setAside: 'unreadable' });
    return head.version < FORMAT_VERSION ? save(data, head) : { head, data };
  }

  return { load, save: (data: UserData, before: Snapshot) => save(data, before.head, before) };
}
