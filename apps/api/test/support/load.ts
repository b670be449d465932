import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { toInstant } from '@evenhand/contracts';
import fc from 'fast-check';
import { PLAN_READS } from '../../src/jobs/tasks';
import { newReport } from './orchard';
import { priceSheet } from './polling';

const READS = ['items', 'codes', 'history?items=demo_1'].map((path) => `/games/demo/${path}`);

/**
 * Phones and a list that keep the game "demo" busy. Like the app, a phone sends the same write
 * again until it is acknowledged. `done` counts what was, and `faults` holds any wrong reply.
 */
export function startLoad(t, { addresses, codeId, serverToken }) {
  const done = { works: 0, fails: 0, entries: 0, imports: 0, reads: 0 };
  const follower = { cursor: 0, seen: [] };
  const faults = [];
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: 7, numRuns: 997 });
  let drawn = 0;
  let itemNumber = 0;
  let isRunning = true;
  let isAbandoned = false;
  const pick = (choices) => choices[draws[drawn++ % draws.length] % choices.length];

  async function send(method, path, content = undefined) {
    const headers = { authorization: `Bearer ${serverToken}`, 'content-type': 'application/json' };
    for (; !isAbandoned; await sleep(50)) {
      const request = { method, headers, body: JSON.stringify(content) };
      const { status, text } = await fetch(pick([...addresses]) + path, request)
        .then(async (reply) => ({ status: reply.status, text: await reply.text() }))
        .catch(() => ({}));
      if (status === 200) return JSON.parse(text);
      if (status && status !== 503) faults.push(`${method} ${path}: ${status} ${text}`);
    }
    throw new Error('The load was abandoned');
  }

  async function report() {
    const worked = pick([true, false]);
    await send('POST', `/codes/${codeId}/reports`, newReport(t, worked));
    done[worked ? 'works' : 'fails'] += 1;
  }

  async function own() {
    const item = { gameId: 'demo', itemId: `demo_${++itemNumber}`, kind: 'owned', quantity: 1 };
    const entry = { ...item, id: randomUUID(), updatedAt: toInstant(t.clock.now), deleted: false };
    await send('PUT', '/me/inventory', { entries: [entry] });
    done.entries += 1;
  }

  async function follow() {
    for (let page = { more: true }; page.more; follower.cursor = page.cursor) {
      page = await send('GET', `/me/inventory?since=${follower.cursor}`);
      follower.seen.push(...page.entries.map(({ itemId }) => itemId));
    }
  }

  async function read() {
    await send('GET', pick(READS));
    done.reads += 1;
  }

  /** Raises the list's prices and makes it due, then stands in for the cron until it is read. */
  async function poll() {
    const { pool } = t.ctx;
    const longAgo = new Date(done.imports);
    const unread = () => pool.query('select from sources where last_attempt_at = $1', [longAgo]);
    t.site.serve('/prices', priceSheet(101 + done.imports));
    await pool.query(`update sources set last_attempt_at = $1 where id = 'prices'`, [longAgo]);
    for (; !isAbandoned && (await unread()).rowCount > 0; await sleep(150)) {
      await pool.query('select graphile_worker.add_job($1, job_key := $1)', [PLAN_READS]);
    }
    done.imports += 1;
  }

  const loops = [report, report, own, own, follow, read, poll].map(async (step) => {
    for (; isRunning; await sleep(pick([0, 10, 40]))) await step();
  });

  return {
    done,
    faults,
    /** Finishes the writes under way, and gives every change that another phone was told of. */
    async finish() {
      isRunning = false;
      await Promise.all(loops);
      await follow();
      return follower.seen;
    },
    abandon() {
      isRunning = false;
      isAbandoned = true;
      return Promise.allSettled(loops);
    },
  };
}
