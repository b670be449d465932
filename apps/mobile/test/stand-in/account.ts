import { randomUUID } from 'node:crypto';
import {
  DEFAULT_ALERT_SETTINGS,
  mergeVersions,
  PUBLIC_PAGES,
  SYNCED_LISTS,
  toInstant,
} from '@evenhand/contracts';
import type { AccountBackend } from '../../src/ports/account-backend';
import { BackendError } from '../../src/ports/backend';

export const REDIRECT_URI = 'evenhand://sign-in';

const newAccount = () => ({
  userId: randomUUID(),
  // Every version that has stood, in order. A cursor is a place in this log.
  inventory: [],
  bells: [],
  alertSettings: DEFAULT_ALERT_SETTINGS,
});

/** The account half of the stand-in. A sign-in's code is the name of the player. */
export function createStandInAccounts(answer) {
  const accounts = {
    login: {
      authorizationEndpoint: 'https://login.invalid/authorize',
      clientId: 'stand-in',
      scopes: ['openid', 'profile'],
      redirectUris: [REDIRECT_URI],
      platforms: ['ios', 'android', 'web'],
    },
    players: new Map(),
    /** Players' names by token. Clear it to make every token get a 401. */
    tokens: new Map(),
  };

  const as = (token, reply) =>
    answer(() => {
      const account = accounts.players.get(accounts.tokens.get(token));
      if (!account) throw new BackendError('unauthorized', 'Sign in to do this.', { status: 401 });
      return reply(account);
    });

  const calls: AccountBackend = {
    authConfig: () => answer(() => ({ login: accounts.login })),
    createSession: ({ code: displayName }) =>
      answer(() => {
        if (!accounts.players.has(displayName)) accounts.players.set(displayName, newAccount());
        const serverToken = randomUUID();
        accounts.tokens.set(serverToken, displayName);
        return { userId: accounts.players.get(displayName).userId, displayName, serverToken };
      }),
    endSession: (token) => as(token, () => accounts.tokens.delete(token)),
    deleteAccount: (token) =>
      as(token, () => {
        const player = accounts.tokens.get(token);
        accounts.players.delete(player);
        for (const [other, name] of accounts.tokens)
          if (name === player) accounts.tokens.delete(other);
      }),
    pullEntries: (token, list, since) =>
      as(token, ({ [list]: log }) => {
        const latest = new Map(log.slice(since).map((one) => [SYNCED_LISTS[list].keyOf(one), one]));
        return {
          entries: [...latest.values()],
          cursor: log.length,
          more: false,
          serverTime: toInstant(Date.now()),
        };
      }),
    pushEntries: (token, list, entries) =>
      as(token, ({ [list]: log }) =>
        entries.map((entry) => {
          const { keyOf } = SYNCED_LISTS[list];
          const held = log.findLast((other) => keyOf(other) === keyOf(entry));
          const standing = mergeVersions(held, entry, Date.now());
          if (standing !== held) log.push(standing);
          return standing;
        }),
      ),
    pullAlertSettings: (token) => as(token, (account) => account.alertSettings),
    pushAlertSettings: (token, settings) =>
      as(
        token,
        (account) =>
          (account.alertSettings = mergeVersions(account.alertSettings, settings, Date.now())),
      ),
    pageUrl: (page) => `https://api.invalid${PUBLIC_PAGES[page]}`,
  };
  return { accounts, calls };
}

/** Signs a runtime in without a browser. */
export function signInAs({ account }, code, request = {}) {
  const attempt = {
    state: randomUUID(),
    nonce: 'nonce',
    codeVerifier: 'v'.repeat(43),
    redirectUri: REDIRECT_URI,
    ...request,
  };
  return account.signIn.start(attempt, async () => ({ code, state: attempt.state }));
}
