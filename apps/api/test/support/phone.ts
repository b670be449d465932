import { nextStamp, SYNCED_LISTS } from '@evenhand/contracts';
import { withSettings } from '../../../mobile/src/services/account/settings';
import { createHttpBackend } from '../../../mobile/src/services/backend/http-backend';
import { createRuntime } from '../../../mobile/src/services/runtime';
import { signInAs } from '../../../mobile/test/stand-in/account';
import { createMemoryDevice } from '../../../mobile/test/stand-in/device';
import { MAPLE } from './accounts';

const INTERCEPTED = [
  'pullEntries',
  'pushEntries',
  'pullAlertSettings',
  'pushAlertSettings',
  'endSession',
  'deleteAccount',
];

export const connected = (send) => send();
export const offline = () => Promise.reject(new Error('No network'));

/** The app's own services, on storage in memory, talking to the real API. */
export async function createPhone(service) {
  const http = createHttpBackend(service.url);
  const backend = { ...http };
  for (const name of INTERCEPTED) {
    backend[name] = (...args) => phone.network(() => http[name](...args), name, ...args.slice(1));
  }

  const phone = {
    device: createMemoryDevice(),
    runtime: undefined,
    /** Each account call passes through this, which may drop, hold or repeat it. */
    network: connected,
    data: () => phone.runtime.store.get(),
    session: () => phone.data().account.session,
    restart() {
      phone.runtime = createRuntime({ backend, device: phone.device });
      return phone.runtime.ready;
    },
    async sync() {
      await phone.runtime.account.requestSync();
      await phone.runtime.outbox.flush();
    },
    async logIn(player = MAPLE) {
      const { code, ...request } = await service.authorize(player);
      await signInAs(phone.runtime, code, request);
    },
    signIn: (player = MAPLE) => phone.logIn(player).then(phone.runtime.outbox.flush),
    signOut: () => phone.runtime.account.signOut().then(phone.runtime.outbox.flush),
    /** Saves entries, each stamped as the app stamps an edit. */
    save: (entries, list = 'inventory') =>
      phone.runtime.store.update((data) => {
        const { keyOf } = SYNCED_LISTS[list];
        const byKey = new Map(data[list].map((entry) => [keyOf(entry), entry]));
        for (const entry of entries) {
          const updatedAt = nextStamp(byKey.get(keyOf(entry)), phone.runtime.clock.now());
          byKey.set(keyOf(entry), { ...entry, updatedAt });
        }
        return { [list]: [...byKey.values()] };
      }),
    set: (change) =>
      phone.runtime.store.update((data) => withSettings(data, change, phone.runtime.clock.now())),
  };
  await phone.restart();
  // Any reply tells the app the server's time.
  await http.authConfig();
  return phone;
}

/** The quantity of each item that has not been removed. */
export const quantities = (entries) =>
  Object.fromEntries(
    entries.filter((one) => !one.deleted).map((one) => [one.itemId, one.quantity]),
  );
