import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_REQUEST_BYTES } from '@evenhand/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { openSession } from '../../src/services/accounts/sessions';
import { REDIRECT_URI, startAccountService } from '../support/accounts';
import { goodRequests, operationsOf, sendRaw, spoiledRequest } from '../support/api-requests';
import { casesOf } from '../support/bad-input';
import { priceSheet } from '../support/polling';
import { heapOf, launch, SERVER, until } from '../support/processes';

const known = {
  '/games': 'demo',
  '/items': 'demo_1',
  gameId: 'demo',
  itemId: 'demo_1',
  items: 'demo_1,demo_2',
  redirectUri: REDIRECT_URI,
};
let t, server, port, operations;

beforeAll(async () => {
  t = await startAccountService();
  t.clock.now = Date.now();
  server = launch(SERVER, {
    ...t.login.env,
    ...heapOf(128),
    DATABASE_URL: t.ctx.env.DATABASE_URL,
    LOG_LEVEL: 'debug',
    PROXY_HOPS: '1',
    WEB_ORIGINS: 'https://app.example',
    REPORTS_PER_MINUTE: '1000000',
    ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
  });
  const inGame = (...args) => t.curator(...args, '--game', 'demo');
  await t.curator('games', 'add', 'demo', '--name', 'Demo');
  await inGame('import', t.file('prices.csv', priceSheet(100)), '--source', 'prices');
  await inGame('shop', 'define', 'stall', '--name', 'Stall', '--every', '60');
  await inGame('shop', 'set', 'Item 1=5');
  known['/codes'] = (await inGame('codes', 'add', 'HELLO')).id;
  operations = operationsOf((await t.get('/openapi.json')).body);
  ({ port } = await server.logged('listening'));
});
afterAll(async () => {
  await server.kill();
  await t.stop();
});

async function send(request) {
  expect(server.isRunning(), server.errors.join('\n')).toBe(true);
  return sendRaw(port, request);
}

async function signedIn() {
  const { serverToken } = await openSession(t.ctx, { issuer: 'a', subject: 'b', displayName: 'c' });
  return (request) =>
    send({ ...request, headers: { authorization: `Bearer ${serverToken}`, ...request.headers } });
}

const bodyOf = ({ text }) => JSON.parse(/^[[{].*/m.exec(text)[0]);
const withBodies = () => operations.filter(({ requestBody }) => requestBody);

test('every route takes and gives what the OpenAPI document says', async () => {
  for (const operation of operations) {
    const login = operation.operationId === 'postAuthSession' && (await t.authorize());
    const [request] = casesOf(goodRequests(operation, { ...known, ...login }), 1);
    let reply = await send(request);
    if (operation.security) {
      expect(reply.status, operation.operationId).toBe(401);
      reply = await (await signedIn())(request);
    }
    expect(reply.status, `${operation.operationId}: ${reply.text}`).toBe(200);
    const { schema } = operation.responses[200].content['application/json'];
    expect(z.fromJSONSchema(schema).safeParse(bodyOf(reply)).error).toBeUndefined();
  }
});

test('no spoiled request gets a server error', async () => {
  const failures = [];
  for (const operation of operations) {
    const ask = await signedIn();
    const requests = goodRequests(operation, known).chain(spoiledRequest);
    for (const request of casesOf(requests, operation.requestBody ? 150 : 40)) {
      const { status } = await ask(request);
      if (status < 200 || status >= 500)
        failures.push([status, JSON.stringify(request).slice(0, 400)]);
    }
  }
  expect(failures).toEqual([]);
});

test('an odd target or Host is routed or refused', async () => {
  for (const host of ['a', 'api', 'a:99999', '999.999.999.999', '[', '']) {
    expect((await send({ path: '/games', headers: { host } })).status, host).toBe(200);
    const dotted = await send({ path: '/x/../games', headers: { host } });
    expect([200, 400], host).toContain(dotted.status);
  }
  for (const path of ['*', '//', 'http://[', 'http://a:99999/games', 'x://', '/%', '/\\']) {
    expect([400, 404], path).toContain((await send({ path })).status);
  }
});

test('bodies that are too big, or built to swell, are refused within a 128 MB heap', async () => {
  const ask = await signedIn();
  const filled = (part, bytes = MAX_REQUEST_BYTES - 100) => part.repeat(bytes / part.length);
  for (const { method, path, requestBody } of withBodies()) {
    const fields = Object.entries(requestBody.content['application/json'].schema.properties);
    const [key] = fields.find(([, { type }]) => type === 'array') ?? fields[0];
    const bodies = [
      filled(' ', MAX_REQUEST_BYTES + 1),
      filled('['),
      filled('[', 1e6) + filled(']', 1e6),
      `{"${key}":"${filled('a-')}"}`,
      ...[5, 60].map(
        (depth) => `${'['.repeat(depth)}${filled(`[${filled('0,', 2e4)}0],`)}0${']'.repeat(depth)}`,
      ),
      ...[2e6, 2e5, 5e4].flatMap((bytes) =>
        ['{},', '0,'].map((part) => `{"${key}":[${filled(part, bytes)}0]}`),
      ),
    ];
    const replies = await Promise.all(bodies.map((body) => ask({ method, path, body })));
    for (const { status, text } of replies) {
      expect([400, 413], path).toContain(status);
      expect(text.length).toBeLessThan(1000);
    }
  }
});

test('a body that never ends is refused while it is still coming', async () => {
  const path = `/codes/${known['/codes']}/reports`;
  const headers = { 'content-type': 'application/json' };
  const upload = httpRequest({ host: '127.0.0.1', port, method: 'POST', path, headers });
  const pour = () =>
    upload.write(Buffer.alloc(65_536, ' '), (failed) => failed || setImmediate(pour));
  pour();
  const [reply] = await once(upload, 'response');
  expect((await json(reply)).error.code).toBe('too_large');
  upload.destroy();
  expect((await send({ path: '/health' })).status).toBe(200);
});

test("the log explains a failure, and holds no token or player's data", async () => {
  const login = await t.authorize();
  const session = bodyOf(
    await send({ method: 'POST', path: '/auth/session', body: JSON.stringify(login) }),
  );
  await t.ctx.pool.query(
    'alter table synced_entries add constraint broken check (false) not valid',
  );
  const reply = await send({
    method: 'PUT',
    path: '/me/inventory',
    values: { token: session.serverToken },
    headers: { authorization: `Bearer ${session.serverToken}` },
    body: JSON.stringify({ entries: [t.entry(4242)] }),
  });
  expect([reply.status, bodyOf(reply).error.code]).toEqual([500, 'internal']);
  await until(() =>
    expect(server.logs().findLast(({ level }) => level === 'error')).toMatchObject({
      method: 'PUT',
      path: '/me/inventory',
      err: { code: '23514', message: expect.stringContaining('"broken"') },
    }),
  );
  const secrets = [login.code, login.codeVerifier, t.login.env.LOGIN_CLIENT_SECRET, 'pets_4242'];
  const log = server.lines.join('\n');
  expect([...secrets, ...Object.values(session)].filter((text) => log.includes(text))).toEqual([]);
  expect(server.errors).toEqual([]);
});
