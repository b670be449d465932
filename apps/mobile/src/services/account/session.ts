import { SIGNED_OUT, type SessionReply } from '@evenhand/contracts';
import type { AccountBackend } from '@/ports/account-backend';
import { BackendError } from '@/ports/backend';
import type { Clock } from '../clock';
import type { UserData } from '../storage/schema';
import type { Recipe, UserStore } from '../storage/store';
import type { SyncLink } from '../sync/link';
import { linkToAccount } from '../sync/stored-replica';
import type { Vault } from './vault';

export interface AccountParts {
  backend: AccountBackend;
  store: UserStore;
  clock: Clock;
}

const ended = () => new BackendError('unauthorized', 'You are signed out.');

export const isUnauthorized = (error: unknown): boolean =>
  error instanceof BackendError && error.kind === 'unauthorized';

export function signedIn(
  data: UserData,
  id: string,
  { userId, displayName }: SessionReply,
): UserData {
  const session = { id, userId, displayName, lastSyncAt: null, summary: null, refusal: null };
  return { ...linkToAccount(data, userId), account: { ...SIGNED_OUT, session } };
}

/**
 * Does work as the present sign-in. A 401 ends that sign-in and keeps the device's data. Whatever
 * arrives after it has ended, a 401 included, leaves the next one alone.
 */
export async function asSignedIn(
  { backend, store, clock }: AccountParts,
  vault: Vault,
  work: (link: SyncLink) => Promise<void>,
): Promise<void> {
  const sessionId = store.get().account.session?.id;
  if (!sessionId) throw ended();
  const isCurrent = (data: UserData) => data.account.session?.id === sessionId;

  async function update(recipe: Recipe): Promise<UserData> {
    let result: UserData | undefined;
    await store.update((data) => {
      if (isCurrent(data)) result = { ...data, ...recipe(data) };
      return result ?? {};
    });
    if (!result) throw ended();
    return result;
  }

  const { current } = await vault.read();
  const token = current?.sessionId === sessionId ? current.token : null;
  try {
    // A phone restored from a backup has the sign-in but not its token.
    if (!token) throw ended();
    await work({ backend, token, clock, update });
  } catch (error) {
    if (isUnauthorized(error)) {
      const account = { session: null, endedByServer: true };
      await store.update((data) => (isCurrent(data) ? { account } : {}));
    }
    throw error;
  }
}
