import { afterAll, beforeAll, expect, test } from 'vitest';
import { migrateDatabase } from '../../src/db/client';
import { readEnv } from '../../src/env';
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

test('the OpenAPI document lists the routes', async () => {
  expect((await service.get('/openapi.json')).body.paths).toHaveProperty('/health');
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
