import * as z from 'zod';
import { Instant } from '../core';

/** The reply of `GET /auth/config`. `login` is null on a server that has no provider. */
export const AuthConfig = z.object({
  login: z
    .object({
      authorizationEndpoint: z.url({ protocol: /^https?$/ }),
      clientId: z.string(),
      scopes: z.array(z.string()),
      redirectUris: z.array(z.string()),
      /** Those of `ios`, `android` and `web` on which the app offers sign-in. */
      platforms: z.array(z.string()),
    })
    .nullable(),
});
export type AuthConfig = z.infer<typeof AuthConfig>;
export type LoginSettings = NonNullable<AuthConfig['login']>;

const printable = (most: number) =>
  z
    .string()
    .max(most)
    .regex(/^[ -~]+$/, 'Use printable ASCII');

/** The body of `POST /auth/session`. */
export const SessionRequest = z.object({
  code: printable(4096),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'Not a PKCE verifier'),
  redirectUri: printable(256),
  nonce: printable(256),
});
export type SessionRequest = z.infer<typeof SessionRequest>;

export const SessionReply = z.object({
  userId: z.string(),
  displayName: z.string(),
  serverToken: z.string(),
});
export type SessionReply = z.infer<typeof SessionReply>;

/** The reply to a sign-out or a deletion. */
export const Done = z.object({ done: z.literal(true) });
export type Done = z.infer<typeof Done>;

/** Inventory entries and bells together. Removed ones do not count. */
export const MAX_ACCOUNT_ENTRIES = 20_000;

/** How many entries a reply holds and the app sends at once: 400 KB with the longest ids. */
export const SYNC_BATCH_SIZE = 1000;

/** The body of a `PUT`, and its reply: the version of each entry that the server now holds. */
export const syncBatchOf = <T>(entry: z.ZodType<T>) => z.object({ entries: z.array(entry) });

/** The reply to a `GET`: what changed after `since`. `cursor` is the next `since`. */
export const syncPageOf = <T>(entry: z.ZodType<T>) =>
  syncBatchOf(entry).extend({ cursor: z.number().int(), more: z.boolean(), serverTime: Instant });
export type SyncPage<T> = z.infer<ReturnType<typeof syncPageOf<T>>>;
