import { randomUUID } from 'node:crypto';
import { HOUR, MAX_REQUEST_BYTES, MINUTE, toInstant } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { codeReports } from '../../src/db/schema/codes';
import { startServer } from '../../src/server';
import { addOrchard, newReport } from '../support/orchard';
import { startService } from '../support/service';

let service;
let second;
let urls;
let game;
let code;
beforeAll(async () => {
  service = await startService({
    definitions: [],
    env: { REPORTS_PER_MINUTE: '6', PROXY_HOPS: '1' },
  });
  second = await startServer(service.ctx);
  urls = [service.url, `http://127.0.0.1:${second.port}`];
});
beforeEach(async () => {
  game = await addOrchard(service);
  code = await curate('add', 'SPRING');
});
afterAll(async () => {
  await second.stop();
  await service.stop();
});

const curate = (...args) => service.curator('codes', ...args, '--game', game);
const shown = async (url = service.url) =>
  (await (await fetch(`${url}/games/${game}/codes`)).json())[0];

/** Each request comes from a caller of its own, unless one is named. */
async function post(
  body,
  { url = service.url, id = code.id, caller = randomUUID(), type = 'application/json' } = {},
) {
  const headers = { 'content-type': type, 'x-forwarded-for': caller };
  const reply = await fetch(`${url}/codes/${id}/reports`, {
    method: 'POST',
    headers,
    body,
    duplex: 'half',
  });
  return { status: reply.status, headers: reply.headers, body: await reply.json() };
}
const send = (report, options = {}) => post(JSON.stringify(report), options);
const answer = (count, worked, changes = {}) =>
  Promise.all(Array.from({ length: count }, () => send(newReport(service, worked, changes))));

test('five No expire a code, and ten Yes make it active again', async () => {
  await answer(5, false);
  expect(await shown()).toMatchObject({
    status: 'likely_expired',
    failsCount: 5,
    lastWorkedAt: null,
  });
  await answer(10, true);
  const lastWorkedAt = toInstant(service.clock.now);
  expect(await shown()).toMatchObject({
    status: 'active',
    worksCount: 10,
    failsCount: 5,
    lastWorkedAt,
  });
});

test('a cached list changes by itself when successes leave the window', async () => {
  await answer(4, true);
  service.clock.now += 48 * HOUR - 1;
  await answer(5, false);
  expect((await shown()).status).toBe('active');
  service.clock.now += 1;
  expect(await shown()).toMatchObject({ status: 'likely_expired', worksCount: 4 });
});

test('retries that race on two servers count once, and the first answer stands', async () => {
  const reports = Array.from({ length: 8 }, () => newReport(service, true));
  const replies = await Promise.all(
    reports.flatMap((report) => [...urls, ...urls].map((url) => send(report, { url }))),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  await send({ ...reports[1], deviceId: randomUUID() });
  const changed = await send(newReport(service, false, { deviceId: reports[0].deviceId }));
  expect(changed).toMatchObject({ status: 200, body: { worksCount: 8, failsCount: 0 } });
});

test('a device is stored only as a hash that differs from code to code', async () => {
  const report = newReport(service, true);
  await send(report);
  await send(report, { id: (await curate('add', 'AUTUMN')).id });
  const rows = await service.ctx.db.select().from(codeReports).where(eq(codeReports.id, report.id));
  expect(new Set(rows.map(({ deviceHash }) => deviceHash)).size).toBe(2);
  expect(JSON.stringify([rows, service.logs])).not.toContain(report.deviceId);
});

test('reports queued for days add to the counts but not to the window', async () => {
  const createdAt = toInstant(service.clock.now + HOUR);
  service.clock.now += 72 * HOUR;
  await answer(6, false, { createdAt });
  await answer(1, true, { createdAt });
  await answer(1, true, { createdAt: '0000-01-01T00:00:00Z' });
  expect(await shown()).toMatchObject({
    status: 'active',
    worksCount: 2,
    failsCount: 6,
    lastWorkedAt: createdAt,
  });
});

test('a report from the future counts from when it arrived', async () => {
  const lastWorkedAt = toInstant(service.clock.now);
  await answer(5, true, { createdAt: '9999-12-31T23:59:59-23:59' });
  service.clock.now += 49 * HOUR;
  await answer(5, false);
  expect(await shown()).toMatchObject({ status: 'likely_expired', lastWorkedAt });
});

test('one server learns of a report made to the other, and answers 304 until then', async () => {
  const address = `${urls[1]}/games/${game}/codes`;
  const headers = { 'if-none-match': (await fetch(address)).headers.get('etag') };
  expect((await fetch(address, { headers })).status).toBe(304);
  await answer(1, false);
  await vi.waitFor(async () => expect((await shown(urls[1])).failsCount).toBe(1), 10_000);
});

test('two servers share one rate limit for each caller', async () => {
  const replies = [];
  for (let n = 0; n < 8; n++)
    replies.push(await send(newReport(service, true), { url: urls[n % 2], caller: 'keen' }));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 200, 429, 429]);
  expect(Number(replies[7].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await send(newReport(service, true))).body.worksCount).toBe(7);
});

test('the curator sees a burst, voids it, and can count it again', async () => {
  await answer(2, true);
  service.clock.now = Math.ceil(service.clock.now / HOUR + 1) * HOUR;
  const since = toInstant(service.clock.now);
  const liar = newReport(service, false);
  await Promise.all([send(liar), answer(8, false), answer(1, true)]);
  service.clock.now += MINUTE;
  await answer(1, false);

  const burst = [
    'SPRING',
    '--since',
    since,
    '--until',
    toInstant(service.clock.now),
    '--answer',
    'no',
  ];
  expect(await curate('void', ...burst)).toMatchObject({
    reports: 9,
    code: { status: 'active', worksCount: 3, failsCount: 1 },
  });
  expect((await send(liar)).body.failsCount).toBe(1);
  expect((await curate('reports', 'spring')).periods).toMatchObject([
    { from: since, works: 1, fails: 1, voided: 9 },
    { works: 2, fails: 0, voided: 0 },
  ]);
  expect((await curate('void', ...burst, '--undo')).code).toMatchObject({
    status: 'likely_expired',
    failsCount: 10,
  });
});

test('a body over 2 MB is refused, whether or not its length is declared', async () => {
  const padded = (size) => JSON.stringify(newReport(service, true)).padEnd(size);
  for (const wrap of [(text) => text, (text) => new Blob([text]).stream()]) {
    expect((await post(wrap(padded(MAX_REQUEST_BYTES)))).status).toBe(200);
    for (const size of [MAX_REQUEST_BYTES + 1, 5 * MAX_REQUEST_BYTES]) {
      expect(await post(wrap(padded(size)))).toMatchObject({
        status: 413,
        body: { error: { code: 'too_large' } },
      });
    }
  }
  expect((await shown()).worksCount).toBe(2);
});

test('bad input gets a clear refusal and counts nothing', async () => {
  const good = JSON.stringify(newReport(service, true));
  const wrongFields = fc.sample(fc.tuple(fc.constantFrom('id', 'createdAt'), fc.jsonValue()), {
    seed: 1,
    numRuns: 40,
  });
  const bodies = [
    ...['', '{', 'null', '[]', good.slice(0, -1), '['.repeat(100_000) + ']'.repeat(100_000)],
    new Uint8Array([0xff, 0xfe]),
    ...[...wrongFields, ['worked', 'yes'], ['deviceId', 'short']].map(([field, value]) =>
      JSON.stringify(newReport(service, true, { [field]: value })),
    ),
  ];
  const refusal = { status: 400, body: { error: { code: 'invalid' } } };
  for (const body of bodies)
    expect(await post(body), String(body).slice(0, 80)).toMatchObject(refusal);
  expect(await post(good, { type: 'text/plain' })).toMatchObject(refusal);
  for (const id of ['%00', '%ff', "x'--"]) expect(await post(good, { id })).toMatchObject(refusal);
  expect((await post(good, { id: 'unknown' })).status).toBe(404);
  expect((await shown()).worksCount).toBe(0);
});
