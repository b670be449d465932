import {
  AlertSettings,
  AuthConfig,
  Done,
  PUBLIC_PAGES,
  SessionReply,
  syncBatchOf,
  SYNCED_LISTS,
  syncPageOf,
} from '@evenhand/contracts';
import type { AccountBackend } from '@/ports/account-backend';
import type { Request } from '../backend/http-client';

export const accountCalls = (request: Request, baseUrl: string): AccountBackend => ({
  authConfig: () => request('/auth/config', AuthConfig),
  createSession: (body) => request('/auth/session', SessionReply, { method: 'POST', body }),
  async endSession(token) {
    await request('/auth/session', Done, { method: 'DELETE', token });
  },
  async deleteAccount(token) {
    await request('/me', Done, { method: 'DELETE', token });
  },
  pullEntries: (token, list, since) =>
    request(`/me/${list}?since=${since}`, syncPageOf(SYNCED_LISTS[list].schema), { token }),
  async pushEntries(token, list, entries) {
    const options = { method: 'PUT', token, body: { entries } } as const;
    return (await request(`/me/${list}`, syncBatchOf(SYNCED_LISTS[list].schema), options)).entries;
  },
  pullAlertSettings: (token) => request('/me/alerts', AlertSettings, { token }),
  pushAlertSettings: (token, body) =>
    request('/me/alerts', AlertSettings, { method: 'PUT', token, body }),
  pageUrl: (page) => baseUrl.replace(/\/?$/, PUBLIC_PAGES[page]),
});
