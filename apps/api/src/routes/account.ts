import {
  AlertSettings,
  AuthConfig,
  Done,
  SessionReply,
  SessionRequest,
  SYNC_BATCH_SIZE,
  syncBatchOf,
  SYNCED_LIST_NAMES,
  SYNCED_LISTS,
  syncPageOf,
  type SyncedEntry,
} from '@evenhand/contracts';
import { Elysia } from 'elysia';
import * as z from 'zod';
import type { Context } from '../context';
import { clientAddress, createRateLimit } from '../plugins/rate-limit';
import { alertSettingsOf, mergeAlertSettings } from '../services/accounts/alert-settings';
import { deleteAccount } from '../services/accounts/deletion';
import { mergeEntries, readEntries } from '../services/accounts/entries';
import { createLoginProvider } from '../services/accounts/login-provider';
import { endSession, openSession, resumeSession, signedOut } from '../services/accounts/sessions';
import { describeRoute, SIGNED_IN } from './describe';

type RateLimit = ReturnType<typeof createRateLimit>;

const DONE: Done = { done: true };
const PageQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

const bearerToken = (request: Request): string =>
  /^Bearer (\S+)$/i.exec(request.headers.get('authorization') ?? '')?.[1] ?? '';

/** zod reports every fault in an array, and a long batch of junk has enough to fill the memory. */
const upToFirstFault = (entry: z.ZodType<SyncedEntry>) =>
  z.preprocess((given) => {
    if (!Array.isArray(given) || given.length <= SYNC_BATCH_SIZE) return given;
    const fault = given.findIndex((each) => !entry.safeParse(each).success);
    return fault < 0 ? given : given.slice(0, fault + 1);
  }, z.array(entry));

export function accountRoutes(ctx: Context) {
  const limit = createRateLimit(ctx, 'account', ctx.env.ACCOUNT_REQUESTS_PER_MINUTE);
  return new Elysia().use(signInRoutes(ctx, limit)).use(signedInRoutes(ctx, limit));
}

function signInRoutes(ctx: Context, limit: RateLimit) {
  const login = createLoginProvider(ctx);
  return new Elysia()
    .get('/auth/config', () => login.describe(), {
      detail: describeRoute('How to start a sign-in, if this server offers one', AuthConfig),
    })
    .post(
      '/auth/session',
      async ({ request, body }) => {
        await limit(clientAddress(ctx, request));
        return openSession(ctx, await login.identify(body));
      },
      {
        parse: 'json',
        body: SessionRequest,
        detail: describeRoute("Exchange the platform's code for a bearer token", SessionReply),
      },
    );
}

function signedInRoutes(ctx: Context, limit: RateLimit) {
  const routes = new Elysia({ detail: SIGNED_IN })
    .derive(async ({ request }) => {
      const token = bearerToken(request);
      const account = await resumeSession(ctx, token);
      await limit(account?.rateKey ?? clientAddress(ctx, request));
      if (!account) throw signedOut();
      return { account, token };
    })
    .delete('/auth/session', ({ token }) => endSession(ctx, token).then(() => DONE), {
      parse: 'none',
      detail: describeRoute('Sign out: revoke the bearer token', Done),
    })
    .delete('/me', ({ account }) => deleteAccount(ctx, account.id).then(() => DONE), {
      parse: 'none',
      detail: describeRoute('Delete the account, its data and all its sign-ins', Done),
    })
    .get('/me/alerts', ({ account }) => alertSettingsOf(account), {
      detail: describeRoute('The alert settings', AlertSettings),
    })
    .put('/me/alerts', ({ account, body }) => mergeAlertSettings(ctx, account.id, body), {
      parse: 'json',
      body: AlertSettings,
      detail: describeRoute('Offer alert settings; the later version stands', AlertSettings),
    });

  for (const list of SYNCED_LIST_NAMES) {
    const entry: z.ZodType<SyncedEntry> = SYNCED_LISTS[list].schema;
    routes
      .get(`/me/${list}`, ({ account, query }) => readEntries(ctx, account.id, list, query.since), {
        query: PageQuery,
        detail: describeRoute(`A page of changes to the ${list}`, syncPageOf(entry)),
      })
      .put(
        `/me/${list}`,
        async ({ account, body }) => ({
          entries: await mergeEntries(ctx, account.id, list, body.entries),
        }),
        {
          parse: 'json',
          body: z.object({ entries: upToFirstFault(entry) }),
          detail: describeRoute(`Merge a batch into the ${list}`, syncBatchOf(entry)),
        },
      );
  }
  return routes;
}
