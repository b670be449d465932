import { NO_SYNC_MARKS, SIGNED_OUT, type SessionRequest } from '@evenhand/contracts';
import { isFinal } from '@/ports/backend';
import type { Device } from '@/ports/device';
import { enqueue } from '../outbox/entries';
import type { UserData } from '../storage/schema';
import { syncOnce } from '../sync/sync';
import { startSyncTriggers } from '../sync/triggers';
import { asSignedIn, signedIn, type AccountParts } from './session';
import { createSignIn } from './sign-in';
import { createVault } from './vault';

/** The optional account. Nothing here ever removes the device's own items, bells or settings. */
export function createAccount(parts: AccountParts, device: Device) {
  const vault = createVault(device);
  const { backend, store } = parts;
  const isSignedIn = () => store.get().account.session !== null;
  const queueSync = (data: UserData) => ({
    outbox: enqueue(data.outbox, { kind: 'sync', id: device.newId() }),
  });

  async function requestSync(): Promise<void> {
    if (isSignedIn()) await store.tryUpdate(queueSync);
  }

  async function exchange(request: SessionRequest) {
    const reply = await backend.createSession(request);
    const sessionId = device.newId();
    await vault.keep(sessionId, reply.serverToken);
    await store.update((data) => ({ ...signedIn(data, sessionId, reply), ...queueSync(data) }));
  }

  async function revokeRetired() {
    for (const token of (await vault.read()).retired) {
      await backend.endSession(token).catch((error: unknown) => {
        if (!isFinal(error)) throw error;
      });
      await vault.discard(token);
    }
  }

  /** An iPhone's keychain outlives the app, so a new install can find an old token. */
  async function retireStrayToken() {
    if (!store.isOpen() || isSignedIn()) return;
    if ((await vault.retire()).current) await store.update(queueSync);
  }

  return {
    signIn: createSignIn(vault, exchange),
    requestSync,

    /** Works offline too: the outbox revokes the token once the server can be reached. */
    async signOut(): Promise<void> {
      await vault.retire();
      await store.update((data) => ({ account: SIGNED_OUT, ...queueSync(data) }));
    },

    /** Rejects, with the user still signed in, unless the server has deleted the account. */
    remove: (): Promise<void> =>
      asSignedIn(parts, vault, async ({ token }) => {
        const { userId } = store.get().syncMarks;
        await backend.deleteAccount(token);
        await store.update(({ syncMarks }) =>
          syncMarks.userId === userId ? { account: SIGNED_OUT, syncMarks: NO_SYNC_MARKS } : {},
        );
        await vault.discard(token);
      }),

    /** The outbox's handler for a sync. */
    async deliver(): Promise<void> {
      await revokeRetired();
      if (isSignedIn()) await asSignedIn(parts, vault, (link) => syncOnce(link, store.get()));
    },

    start(): () => void {
      // Secure storage that cannot be read now is tried again at the next start.
      retireStrayToken().catch(() => undefined);
      return startSyncTriggers(store, requestSync);
    },
  };
}
