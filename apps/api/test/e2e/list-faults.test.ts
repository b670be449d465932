import { gzipSync } from 'node:zlib';
import { ageOf, DAY, HOUR, toInstant } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { answer } from '../support/list-server';
import { priceSheet, startPolling } from '../support/polling';

const MB = 1024 * 1024;
let t;
let firstReadAt;

beforeEach(async () => {
  t = await startPolling();
  firstReadAt = toInstant(t.clock.now);
  await t.addList('sheet', priceSheet(100));
  await t.sources('read');
});
afterEach(() => t.stop());

function readLater(wait, page, ...options) {
  t.clock.now += wait;
  t.site.serve('/sheet', page);
  return t.sources('read', ...options);
}

const cutOff = (headers) => (reply) =>
  reply.writeHead(200, headers).write('name,value\nItem 1,1', () => reply.destroy());

test('each kind of failed read is shown, and leaves the old prices to age', async () => {
  const faults = [
    ['403', answer(403, {}, priceSheet(101))],
    ['429', answer(429)],
    ['503', answer(503)],
    ['206', answer(206, {}, priceSheet(101))],
    ['longer than 0.2 s', () => undefined, '--timeout', '0.2'],
    ['longer than 0.2 s', (reply) => reply.write(priceSheet(101)), '--timeout', '0.2'],
    ['cut off', cutOff({ 'content-length': 500 })],
    ['cut off', cutOff({})],
    ['Cannot reach', (reply) => reply.destroy()],
    ['a web page', '<!DOCTYPE html><title>Just a moment</title>'],
    ['must be an array', '{}'],
    ['No row has a "value"', '[{"name":"Item 1","worth":5}]'],
    ['is empty', ''],
    ['no prices', 'name,value\nItem 1,\n'],
    ['limit of 20 MB', (reply) => reply.writeHead(200, { 'content-length': 21 * MB }).write('n')],
    [
      'limit of 20 MB',
      answer(200, { 'content-encoding': 'gzip' }, gzipSync(Buffer.alloc(21 * MB))),
    ],
  ];
  for (const [cause, page, ...options] of faults) {
    await expect(readLater(2 * HOUR, page, ...options)).rejects.toThrow(cause);
    expect(await t.source('sheet')).toMatchObject({
      health: 'failing',
      lastError: expect.stringContaining(cause),
      lastAttemptAt: toInstant(t.clock.now),
    });
    expect(await t.item('Item 1')).toMatchObject({ consensus: 100, measuredAt: firstReadAt });
  }
  expect((await t.get('/health')).body.sources[0]).toMatchObject({
    failing: true,
    ageSeconds: 32 * 3600,
  });

  await readLater(HOUR, priceSheet(101));
  expect(await t.source('sheet')).toMatchObject({ health: 'ok', lastError: null, ageSeconds: 0 });
  expect((await t.item('Item 1')).consensus).toBe(101);
});

test('a read that succeeds with a copy 30 hours old is labelled old', async () => {
  await readLater(40 * HOUR, answer(200, { age: 30 * 3600 }, priceSheet(101)));
  const { consensus, measuredAt } = await t.item('Item 1');
  expect([consensus, measuredAt]).toEqual([101, toInstant(t.clock.now - 30 * HOUR)]);
  expect(ageOf(measuredAt, t.clock.now)).toBe('old');
});

test('a stale copy does not replace a fresher reading', async () => {
  await readLater(HOUR, answer(200, { age: 5 * 3600 }, priceSheet(90)));
  expect(await t.item('Item 1')).toMatchObject({ consensus: 100, measuredAt: firstReadAt });
});

test('a list whose every price drops 90% is held for the curator', async () => {
  const [outcome] = await readLater(HOUR, priceSheet(10));
  expect(outcome).toMatchObject({ status: 'held', error: expect.stringContaining('90%') });
  expect(await t.item('Item 1')).toMatchObject({ consensus: 100, measuredAt: firstReadAt });
  expect((await t.source('sheet')).lastError).toContain('held');
});

test('a short list is accepted with a warning, and its missing rows age', async () => {
  const [outcome] = await readLater(HOUR, priceSheet(100, 10));
  expect(outcome).toMatchObject({
    status: 'applied',
    warnings: [expect.stringContaining('short')],
  });
  expect((await t.item('Item 1')).measuredAt).toBe(toInstant(t.clock.now));
  expect((await t.item('Item 25')).measuredAt).toBe(firstReadAt);
});

test('a list that has not changed for 14 days stops counting as fresh', async () => {
  await readLater(13 * DAY, priceSheet(100));
  const lastFreshAt = toInstant(t.clock.now);
  await readLater(2 * DAY, priceSheet(100));
  expect((await t.item('Item 1')).measuredAt).toBe(lastFreshAt);
  expect((await t.source('sheet')).health).toBe('frozen');
});

test('a dry run changes nothing, whether it works or fails', async () => {
  const [outcome] = await readLater(HOUR, priceSheet(101), '--dry-run');
  expect(outcome).toMatchObject({ status: 'applied', changed: 25 });
  await expect(readLater(HOUR, answer(403), '--dry-run')).rejects.toThrow('403');
  expect(await t.source('sheet')).toMatchObject({ health: 'ok', lastAttemptAt: firstReadAt });
  expect((await t.item('Item 1')).consensus).toBe(100);
});
