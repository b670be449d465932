import { shallow } from 'zustand/vanilla/shallow';
import { oneAtATime } from '@/lib/one-at-a-time';
import { createSignal } from '@/lib/signal';
import type { Device } from '@/ports/device';
import { createDisk } from './disk';
import { HEAD_KEY, type Snapshot } from './layout';
import { defaultUserData, type UserData } from './schema';

/** Takes the newest stored data, and returns the fields to change. It must not mutate. */
export type Recipe = (data: UserData) => Partial<UserData>;

export type UserStore = ReturnType<typeof createUserStore>;

/** `makeRoom` is called, with the lock held, before a failed write is tried once more. */
export function createUserStore(device: Device, makeRoom = async () => {}) {
  const disk = createDisk(device, makeRoom);
  const inTurn = oneAtATime();
  const changed = createSignal();
  const failed = createSignal();
  const untilRead = defaultUserData(device.newId());
  let snapshot: Snapshot | undefined;

  function show(next: Snapshot): Snapshot {
    if (next !== snapshot) {
      snapshot = next;
      changed.emit();
    }
    return next;
  }

  async function apply(recipe: Recipe) {
    const before = show(await disk.load(snapshot));
    const data = { ...before.data, ...recipe(before.data) };
    if (!shallow(data, before.data)) show(await disk.save(data, before));
  }

  const update = (recipe: Recipe): Promise<void> =>
    inTurn(async () => {
      try {
        await device.exclusive(() => apply(recipe));
      } catch (error) {
        failed.emit();
        throw error;
      }
    });

  /** A read that fails changes nothing, and the next update reads again before it writes. */
  const refresh = (): Promise<void> =>
    inTurn(() => device.exclusive(() => apply(() => ({})))).catch(() => undefined);

  return {
    ready: refresh(),
    get: (): UserData => snapshot?.data ?? untilRead,
    /** False while storage cannot be opened, when `get` gives only defaults. */
    isOpen: (): boolean => snapshot !== undefined,
    subscribe: changed.subscribe,
    /** Resolves once the change is written. Nothing shows it before then. */
    update,
    tryUpdate: (recipe: Recipe): Promise<boolean> =>
      update(recipe).then(
        () => true,
        () => false,
      ),
    onSaveFailed: failed.subscribe,
    /** Follows what other tabs and background tasks write. Returns the way to stop. */
    follow: (): (() => void) => device.watch(HEAD_KEY, refresh),
  };
}
