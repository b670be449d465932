import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildApp } from '../../src/app';
import { migrateDatabase } from '../../src/db/client';
import { readEnv } from '../../src/env';
import { createReplyCache } from '../../src/plugins/reply-cache';
import { operationsOf } from '../support/api-requests';
import { startService } from '../support/service';

let service;
beforeAll(async () => {
  service = await startService({ env: { WEB_ORIGINS: 'https://app.example' } });
});
afterAll(() => service.stop());

test('health shows the database, and the reply is dated by the service clock', async () => {
  const { status, body, headers } = await service.get('/health');
  expect([status, body]).toEqual([200, { database: 'up', sources: [] }]);
  expect(headers.get('date')).toBe('Sat, 02 Jan 2027 16:00:00 GMT');
});

test('an unknown route gets the shared error shape', async () => {
  const { status, body } = await service.get('/nowhere');
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test('only configured origins may call from a browser', async () => {
  const allowed = async (origin) =>
    (await service.get('/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed('https://app.example')).toBe('https://app.example');
  expect(await allowed('https://other.example')).toBeNull();
});

test('the OpenAPI document describes every JSON route', async () => {
  const operations = operationsOf((await service.get('/openapi.json')).body);
  const described = operations.map(
    ({ method, path }) => `${method} ${path.replace('{id}', ':id')}`,
  );
  const undescribed = buildApp(service.ctx, undefined)
    .routes.map(({ method, path }) => `${method} ${path}`)
    .filter((route) => !route.startsWith('OPTIONS') && !described.includes(route));
  expect(undescribed.sort()).toEqual(
    ['delete-account', 'openapi.json', 'privacy', 'terms'].map((page) => `GET /${page}`),
  );
  const json = { content: { 'application/json': { schema: { type: expect.any(String) } } } };
  for (const operation of operations) {
    expect(operation).toMatchObject({
      summary: expect.any(String),
      responses: { 200: json, default: {} },
      ...(/POST|PUT/.test(operation.method) && { requestBody: json }),
    });
  }
});

test('a repeated answer is the one that the app gives to that way of asking', async () => {
  const asked = async (path, headers) => {
    const reply = await service.get(path, headers);
    return { ...reply, headers: Object.fromEntries(reply.headers) };
  };
  const { etag } = (await asked('/games')).headers;
  const ways = [
    {},
    { origin: 'https://app.example' },
    { origin: 'https://other.example' },
    { 'accept-encoding': 'br' },
    { 'accept-encoding': 'identity' },
    { 'if-none-match': etag },
    { 'if-none-match': '"older"' },
  ];
  for (const headers of [...ways, ...ways, ...ways]) {
    // An address with a query always goes through the app.
    expect(await asked('/games', headers)).toEqual(await asked('/games?again', headers));
    service.clock.now += 100;
  }
});

test('a burst of changes costs one more build of a reply, which sees them all', async () => {
  const cache = await createReplyCache(service.ctx);
  const read = [];
  let version = 0;
  let finishFirst;
  const firstMayFinish = new Promise((resolve) => (finishFirst = resolve));
  const ask = () =>
    cache.send('codes:demo', new Request(service.url), { headers: {} }, async () => {
      const body = version;
      read.push(body);
      await firstMayFinish;
      return { body };
    });
  const replies = [ask()];
  while (version < 3) {
    await new Promise(setImmediate);
    version += 1;
    cache.forget('codes:demo');
    replies.push(ask());
  }
  finishFirst();
  expect((await Promise.all(replies)).map(Number)).toEqual([0, 3, 3, 3]);
  expect([Number(await ask()), read]).toEqual([3, [0, 3]]);
  await cache.close();
});

test('a missing or unusable database gets one line that says what to do', async () => {
  expect(() => readEnv({})).toThrow(/^DATABASE_URL: set it to your database/);
  await expect(migrateDatabase(`${service.ctx.env.DATABASE_URL}_missing`)).rejects.toThrow(
    /^Cannot use PostgreSQL at .*does not exist.*set DATABASE_URL[^\n]*$/,
  );
});

test('the curator reports a wrong command as JSON and exits non-zero', async () => {
  const { code, out } = await service.run('--json', '--nonsense');
  expect([code, JSON.parse(out).error.code]).toEqual([1, 'invalid']);
});
