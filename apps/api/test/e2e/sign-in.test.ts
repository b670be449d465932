import { DAY } from '@evenhand/contracts';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { dumpDatabase, HERON, MAPLE, REDIRECT_URI, startAccountService } from '../support/accounts';
import { startService } from '../support/service';

let service;
beforeAll(async () => {
  service = await startAccountService({ LOG_LEVEL: 'debug', CONTACT_EMAIL: 'help@example.org' });
});
afterAll(() => service.stop());

const exchange = (body) => service.call('POST', '/auth/session', body);

test("the local provider has Roblox's shape, and the app learns no secret", async () => {
  const { LOGIN_ISSUER, LOGIN_CLIENT_ID } = service.login.env;
  const discovery = await fetch(`${LOGIN_ISSUER}.well-known/openid-configuration`);
  expect(await discovery.json()).toMatchObject({
    issuer: expect.stringMatching(/\/oauth\/$/),
    id_token_signing_alg_values_supported: ['ES256'],
  });
  expect((await service.get('/auth/config')).body.login).toEqual({
    authorizationEndpoint: `${LOGIN_ISSUER}v1/authorize`,
    clientId: LOGIN_CLIENT_ID,
    scopes: ['openid', 'profile'],
    redirectUris: [REDIRECT_URI],
    platforms: ['ios', 'android', 'web'],
  });
});

test('a player has one account, and a new token at each sign-in', async () => {
  const [first, second] = await Promise.all([service.signIn(HERON), service.signIn(HERON)]);
  expect(first).toMatchObject({ userId: second.userId, displayName: 'Night Heron' });
  expect(first.serverToken).toMatch(/^[\w-]{43}$/);
  expect(first.serverToken).not.toBe(second.serverToken);
  expect((await service.signIn(MAPLE)).userId).not.toBe(first.userId);
});

test.each([
  ['another verifier', { codeVerifier: 'v'.repeat(43) }, 401],
  ['another nonce', { nonce: 'another' }, 401],
  ['an unknown code', { code: 'unknown' }, 401],
  ['a redirect that is not configured', { redirectUri: `${REDIRECT_URI}/other` }, 400],
  ['a code with a NUL', { code: 'a\0b' }, 400],
  ['no verifier', { codeVerifier: undefined }, 400],
])('a sign-in with %s is refused', async (_name, change, status) => {
  expect((await exchange({ ...(await service.authorize()), ...change })).status).toBe(status);
});

test('a code works once, and for one minute', async () => {
  const [used, late] = [await service.authorize(), await service.authorize()];
  expect([(await exchange(used)).status, (await exchange(used)).status]).toEqual([200, 401]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61_000 });
  onTestFinished(() => vi.useRealTimers());
  expect((await exchange(late)).status).toBe(401);
});

test("no token reaches the database or the logs, and the platform's are revoked", async () => {
  const { provider, env } = service.login;
  const issued = [];
  provider.on('grant.success', ({ body }) => issued.push(body));
  const request = await service.authorize();
  const { serverToken } = (await exchange(request)).body;
  await exchange({ ...(await service.authorize()), nonce: 'fails once tokens are issued' });

  expect(await provider.RefreshToken.find(issued[0].refresh_token)).toBeUndefined();
  expect(service.logs.map(({ msg }) => msg)).toContain('login exchange failed');
  const kept = (await dumpDatabase(service.ctx)) + JSON.stringify(service.logs);
  const platform = issued.flatMap((body) => [body.access_token, body.refresh_token, body.id_token]);
  expect(platform).toEqual(Array(6).fill(expect.any(String)));
  const secrets = [...platform, serverToken, request.code, env.LOGIN_CLIENT_SECRET];
  for (const secret of [...secrets, MAPLE.preferred_username]) expect(kept).not.toContain(secret);
});

test('signing out revokes that token and no other', async () => {
  const [phone, tablet] = [await service.signIn(), await service.signIn()];
  expect((await phone.call('DELETE', '/auth/session')).status).toBe(200);
  expect((await phone.call('GET', '/me/alerts')).status).toBe(401);
  expect((await tablet.call('GET', '/me/alerts')).status).toBe(200);
});

test('a token expires after 90 days without use', async () => {
  const [used, idle] = [await service.signIn(), await service.signIn()];
  service.clock.now += 89 * DAY;
  await used.call('GET', '/me/alerts');
  service.clock.now += DAY;
  expect((await used.call('GET', '/me/alerts')).status).toBe(200);
  expect((await idle.call('GET', '/me/alerts')).status).toBe(401);
});

test('with no provider, sign-in is unavailable and the rest works', async () => {
  const bare = await startService();
  onTestFinished(() => bare.stop());
  expect((await bare.get('/auth/config')).body).toEqual({ login: null });
  const { status, body } = await bare.call('POST', '/auth/session', await service.authorize());
  expect([status, body.error.message]).toEqual([503, 'Sign-in is unavailable on this server.']);
  expect((await bare.get('/privacy')).body).toContain("the app's store page");
});

test('a provider that is down gives 503, and sign-in returns when it does', async () => {
  const flaky = await startAccountService();
  onTestFinished(() => flaky.stop());
  const realFetch = fetch;
  let down = true;
  const spy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      down && String(url).startsWith(flaky.login.env.LOGIN_ISSUER)
        ? Promise.resolve(new Response('Bad gateway', { status: 502 }))
        : realFetch(url, options),
    );
  onTestFinished(() => spy.mockRestore());

  expect((await flaky.get('/auth/config')).status).toBe(503);
  down = false;
  const request = await flaky.authorize();
  down = true;
  expect((await flaky.call('POST', '/auth/session', request)).status).toBe(503);
  down = false;
  expect((await flaky.signIn()).displayName).toBe(MAPLE.name);
});

test.each([
  ['/privacy', 'Privacy policy'],
  ['/terms', 'Terms of use'],
  ['/delete-account', 'Delete your account'],
])('%s is a page with the contact address, and loads nothing else', async (path, title) => {
  const { headers, body } = await service.get(path);
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(body).toContain(`<h1>${title}</h1>`);
  expect(body).toContain('mailto:help@example.org');
});
