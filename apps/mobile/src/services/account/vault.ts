import { SessionRequest } from '@evenhand/contracts';
import * as z from 'zod';
import { readJson } from '@/lib/read-json';
import type { Device } from '@/ports/device';

const KEY = 'evenhand.secrets';
/** Keeps the value within the 2 KB that iOS has been known to accept. */
const MAX_RETIRED = 20;

const SignInAttempt = SessionRequest.omit({ code: true }).extend({ state: z.string() });
export type SignInAttempt = z.infer<typeof SignInAttempt>;

const Secrets = z.object({
  /** Stored, because Android may end the app while the browser is open. */
  attempt: SignInAttempt.nullable(),
  current: z.object({ sessionId: z.string(), token: z.string() }).nullable(),
  /** Tokens that were signed out of, and that the server has yet to revoke. */
  retired: z.array(z.string()),
});
type Secrets = z.infer<typeof Secrets>;

const NO_SECRETS: Secrets = { attempt: null, current: null, retired: [] };

export type Vault = ReturnType<typeof createVault>;

/** The account's secrets, in the device's secure storage. */
export function createVault({ secrets, exclusive }: Device) {
  const read = async () => readJson((await secrets.getItem(KEY)) ?? '', Secrets).data ?? NO_SECRETS;

  /** Resolves to the secrets as they were before. */
  const change = (recipe: (before: Secrets) => Partial<Secrets> | false) =>
    exclusive(async () => {
      const before = await read();
      const changes = recipe(before);
      if (changes) await secrets.setItem(KEY, JSON.stringify({ ...before, ...changes }));
      return before;
    });

  const retiring = ({ current, retired }: Secrets) =>
    current ? [...retired, current.token].slice(-MAX_RETIRED) : retired;

  return {
    read,
    saveAttempt: (attempt: SignInAttempt) => change(() => ({ attempt })),
    /** Gives the waiting attempt. If it has this state, nobody is given it again. */
    takeAttempt: async (state: unknown) =>
      (await change(({ attempt }) => attempt?.state === state && { attempt: null })).attempt,
    keep: (sessionId: string, token: string) =>
      change((before) => ({ current: { sessionId, token }, retired: retiring(before) })),
    retire: () =>
      change((before) => before.current !== null && { current: null, retired: retiring(before) }),
    /** Forgets a token that the server no longer honours. */
    discard: (token: string) =>
      change(({ current, retired }) => ({
        current: current?.token === token ? null : current,
        retired: retired.filter((other) => other !== token),
      })),
  };
}
