import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { HOUR, MINUTE, SECOND } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { administer } from '../../dev/database';
import { connect, withConnection } from '../../src/db/client';
import { startWorker } from '../../src/jobs/start-worker';
import { PLAN_READS } from '../../src/jobs/tasks';
import { readSource } from '../../src/services/sources/read-source';
import { dueSources } from '../../src/services/sources/schedule';
import { priceSheet, startPolling } from '../support/polling';

const WORKER = fileURLToPath(new URL('../../src/worker.ts', import.meta.url));
let t;
let cleanups;

beforeEach(async () => {
  t = await startPolling();
  cleanups = [];
  await t.addList('prices', priceSheet(100));
});
afterEach(async () => {
  await Promise.all(cleanups.map((cleanup) => cleanup()));
  await t.stop();
});

const until = (check) => vi.waitFor(check, { timeout: 60 * SECOND, interval: 100 });
const query = async (text) => (await t.ctx.pool.query(text)).rows;
const priceBecomes = (price) =>
  until(async () => expect((await t.item('Item 1')).consensus).toBe(price));
/** What the cron does at the turn of each minute. */
const nextMinute = () => query(`select graphile_worker.add_job('${PLAN_READS}')`);

function spawnWorker() {
  const env = { ...process.env, DATABASE_URL: t.ctx.env.DATABASE_URL };
  const child = spawn(process.execPath, ['--import', 'tsx', WORKER], { env, stdio: 'ignore' });
  cleanups.push(() => child.kill('SIGKILL'));
  return child;
}

/** Leaves the next request for the prices unanswered, and gives its reply. */
const nextRequest = () => new Promise((resolve) => t.site.serve('/prices', resolve));

test('values fall due hourly, codes every 15 minutes, and stock until it is confirmed', async () => {
  await t.curator('shop', 'define', 'stall', '--game', 'demo', '--name', 'Stall', '--every', '120');
  await t.addList('codes', 'code,reward\nHELLO,5 gems\n', 'codes');
  await t.addList('stock', 'name\nItem 1\n', 'stock');
  const start = t.clock.now;
  async function readAt(minutes) {
    t.clock.now = start + minutes * MINUTE;
    const due = await dueSources(t.ctx);
    for (const source of due) await readSource(t.ctx, source);
    return due.map(({ id }) => id).join(' ');
  }
  expect(await readAt(0)).toBe('prices codes stock');
  expect(await readAt(14)).toBe('');
  expect(await readAt(15)).toBe('codes');
  expect(await readAt(60)).toBe('prices codes');
  expect(await readAt(120)).toBe('prices codes stock');
  // The feed still shows the old stock, and is asked less often as that goes on.
  expect(await readAt(121.5)).toBe('stock');
  expect(await readAt(130)).toBe('stock');
  expect(await readAt(131)).toBe('');
  t.site.serve('/stock', 'name\nItem 2\n');
  expect(await readAt(135)).toBe('codes stock');
  expect(await readAt(140)).toBe('');
  await t.sources('disable');
  expect(await readAt(240)).toBe('');
});

test('several workers read a list once, even when it is planned again mid-read', async () => {
  const request = nextRequest();
  const workers = await Promise.all([1, 2, 3].map(() => startWorker(t.ctx)));
  cleanups.push(...workers.map(({ stop }) => stop));
  const jobsLeft = (count) =>
    until(async () =>
      expect(await query('select id from graphile_worker.jobs')).toHaveLength(count),
    );
  const reply = await request;
  await nextMinute();
  await jobsLeft(1);
  reply.end(priceSheet(100));
  await nextMinute();
  await jobsLeft(0);
  expect(t.site.hits('/prices')).toBe(1);
  expect(await query('select id from imports')).toHaveLength(1);
});

test('a read that another worker has overtaken imports nothing', async () => {
  const request = nextRequest();
  const reading = t.sources('read');
  const reply = await request;
  await query('update sources set last_attempt_at = now()');
  reply.end(priceSheet(100));
  expect(await reading).toMatchObject([{ status: 'skipped' }]);
  expect(await query('select id from imports')).toEqual([]);
});

test('a worker killed mid-import loses and doubles nothing, and SIGTERM drains the next', async () => {
  t.clock.now = Date.now() - 2 * HOUR;
  await t.sources('read');
  t.clock.now += 3 * HOUR;
  t.site.serve('/prices', priceSheet(110, 30));

  // The import's log row is written last, so this lock stops it with its prices written.
  const blocker = await connect(t.ctx.env.DATABASE_URL);
  await blocker.query('begin; lock table imports in share mode');
  const first = spawnWorker();
  await until(async () =>
    expect(
      await query(
        `select pid from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
      ),
    ).toHaveLength(1),
  );
  first.kill('SIGKILL');
  await once(first, 'exit');
  await blocker.end();
  expect((await t.item('Item 1')).consensus).toBe(100);
  expect(await query('select number from families')).toHaveLength(25);

  const request = nextRequest();
  const second = spawnWorker();
  const reply = await request;
  second.kill('SIGTERM');
  setTimeout(() => reply.end(priceSheet(110, 30)), 200);
  expect(await once(second, 'exit')).toEqual([0, null]);
  expect((await t.item('Item 1')).consensus).toBe(110);
  expect(await query('select number from families')).toHaveLength(30);
  expect(await query('select id from imports')).toHaveLength(2);
});

test('a worker that loses the database mid-read carries on by itself', async () => {
  const url = t.ctx.env.DATABASE_URL;
  const allowConnections = (allow) =>
    administer(url, (name) => `alter database ${name} allow_connections ${allow}`);
  const request = nextRequest();
  cleanups.push((await startWorker(t.ctx)).stop);
  const abandoned = once(await request, 'close');
  t.site.serve('/prices', priceSheet(120));

  await withConnection(url, async (client) => {
    await allowConnections(false);
    await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
  });
  await abandoned;
  await until(() => expect(t.logs.map(({ msg }) => msg)).toContain('the job runner is down'));
  await allowConnections(true);

  await priceBecomes(120);
  expect(await query('select id from imports')).toHaveLength(1);
});
