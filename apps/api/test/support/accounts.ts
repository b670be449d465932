import { hash, randomBytes, randomUUID } from 'node:crypto';
import { toInstant } from '@evenhand/contracts';
import { startLoginProvider } from '../../dev/login';
import { TEST_LOGINS } from '../../dev/login/test-logins';
import { startService } from './service';

export const REDIRECT_URI = 'evenhand://sign-in';
export const [MAPLE, OTTER, HERON] = TEST_LOGINS;

/** Does what a browser does on the provider's pages, and gives the address it is sent back to. */
async function browse(address, sub) {
  const cookies = new Map();
  let url = new URL(address);
  while (url.protocol === 'http:') {
    const form = url.pathname.startsWith('/login/') && { method: 'POST', body: `sub=${sub}` };
    const headers = { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') };
    const reply = await fetch(url, { redirect: 'manual', headers, ...form });
    for (const cookie of reply.headers.getSetCookie()) cookies.set(...cookie.split(/[=;]/));
    const page = await reply.text();
    if (!reply.headers.has('location')) throw new Error(page);
    url = new URL(reply.headers.get('location'), url);
  }
  return url;
}

/** The API with a local login provider. */
export async function startAccountService(env = {}) {
  const login = await startLoginProvider({ redirectUris: [REDIRECT_URI] });
  const service = await startService({
    env: { ...login.env, ACCOUNT_REQUESTS_PER_MINUTE: '1000000', ...env },
  });

  /** Logs a player in at the provider, and gives the body for `POST /auth/session`. */
  async function authorize(player = MAPLE) {
    const settings = (await service.get('/auth/config')).body.login;
    const codeVerifier = randomBytes(32).toString('base64url');
    const nonce = randomUUID();
    const query = new URLSearchParams({
      client_id: settings.clientId,
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      scope: settings.scopes.join(' '),
      code_challenge: hash('sha256', codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
      nonce,
    });
    const back = await browse(`${settings.authorizationEndpoint}?${query}`, player.sub);
    return { code: back.searchParams.get('code'), codeVerifier, redirectUri: REDIRECT_URI, nonce };
  }

  async function signIn(player = MAPLE) {
    const { body } = await service.call('POST', '/auth/session', await authorize(player));
    const call = (method, path, content = undefined) =>
      service.call(method, path, content, { authorization: `Bearer ${body.serverToken}` });
    return {
      ...body,
      call,
      put: (entries, list = 'inventory') => call('PUT', `/me/${list}`, { entries }),
      /** Every page of a list. */
      async all(list = 'inventory') {
        const entries = [];
        for (let page = { cursor: 0, more: true }; page.more; entries.push(...page.entries)) {
          page = (await call('GET', `/me/${list}?since=${page.cursor}`)).body;
        }
        return entries;
      },
    };
  }

  const common = (number) => ({
    id: randomUUID(),
    gameId: 'pets',
    itemId: `pets_${number}`,
    updatedAt: toInstant(service.clock.now),
    deleted: false,
  });

  return {
    ...service,
    login,
    authorize,
    signIn,
    entry: (number, fields = {}) => ({ ...common(number), kind: 'owned', quantity: 1, ...fields }),
    bell: (number, fields = {}) => ({
      ...common(number),
      leadMinutes: 10,
      createdAt: toInstant(service.clock.now),
      ...fields,
    }),
    stop: () => Promise.all([service.stop(), login.stop()]),
  };
}

/** Every row of every table, as text. */
export async function dumpDatabase({ pool }) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const dumps = tables.rows.map(({ tablename }) => pool.query(`select * from "${tablename}"`));
  return JSON.stringify((await Promise.all(dumps)).map((result) => result.rows));
}
