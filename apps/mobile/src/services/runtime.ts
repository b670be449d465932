import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AdSlot } from '@/ports/ad-slot';
import type { AlertChannel } from '@/ports/alert-channel';
import type { Backend } from '@/ports/backend';
import type { Device } from '@/ports/device';
import { createAccount } from './account/account';
import { createQueries, createQueryClient } from './cache/queries';
import { createShelves } from './cache/shelves';
import { createStoredCache } from './cache/stored-cache';
import { createClock } from './clock';
import { sendCodeReport } from './outbox/code-reports';
import { createOutbox } from './outbox/outbox';
import { createUserStore, type UserStore } from './storage/store';

interface Ports {
  backend: Backend;
  device: Device;
  alertChannel?: AlertChannel;
  adSlot?: AdSlot;
}

export type Runtime = ReturnType<typeof createRuntime>;

/** The app without its screens. Wait for `ready` before using it. */
export function createRuntime({ backend, device, alertChannel, adSlot }: Ports) {
  const shelves = createShelves(device, () => store.get().currentGameId);
  const store: UserStore = createUserStore(device, shelves.vacate);
  const clock = createClock(store);
  const account = createAccount({ backend, store, clock }, device);
  const queryClient = createQueryClient();
  const queries = createQueries(backend);
  const cache = createStoredCache(queryClient, shelves);
  const parts = { backend, alertChannel, adSlot, store, clock, queryClient, queries };
  const outbox = createOutbox(store, (entry) =>
    entry.kind === 'sync' ? account.deliver() : sendCodeReport(parts, entry),
  );

  backend.onServerTime(clock.correct);
  // Systems report no network on some that work, such as a VPN. An answer settles it.
  backend.onServerTime(() => onlineManager.setOnline(true));

  return {
    ...parts,
    account,
    outbox,
    newId: device.newId,
    ready: store.ready.then(cache.restore),
    /** A background task waits for this before it ends. */
    cacheSaved: cache.settled,
    /** Starts what goes on for as long as the app is open. Returns the way to stop it. */
    start(): () => void {
      const flushIf = (back: boolean) => back && void outbox.flush();
      const stops = [
        store.follow(),
        outbox.start(),
        account.start(),
        onlineManager.subscribe(flushIf),
        focusManager.subscribe(flushIf),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
