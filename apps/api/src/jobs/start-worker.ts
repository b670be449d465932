import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@evenhand/contracts';
import { Logger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../db/client';
import { createTasks, CRONTAB, PLAN_READS } from './tasks';

const SETTINGS = {
  concurrentJobs: 6,
  // After this long, a stopping worker gives up its downloads. Imports carry on.
  gracefulShutdownAbortTimeout: 10 * SECOND,
  // Unbatched, losing the database as a job ends is an unhandled rejection, which ends the
  // process. Batched, it only stops the runner.
  completeJobBatchDelay: 0,
  failJobBatchDelay: 0,
};

/** Reads every list that is switched on, when it is due. `stop` lets reads under way finish. */
export async function startWorker(ctx: Context): Promise<{ stop(): Promise<void> }> {
  const pool = createPool(ctx.env.DATABASE_URL, ctx.env.IMPORT_TIMEOUT_SECONDS * SECOND);
  const stopping = new AbortController();
  const running = keepRunning(ctx, pool, await startRunner(ctx, pool), stopping.signal);
  return {
    async stop() {
      stopping.abort();
      await running;
      await pool.end();
    },
  };
}

/** A runner that loses the database may stop by itself. Another starts once it is back. */
async function keepRunning(ctx: Context, pool: pg.Pool, first: Runner, signal: AbortSignal) {
  const report = (err: unknown) => void ctx.log.warn({ err }, 'the job runner is down');
  const stopAsked = once(signal, 'abort');
  let runner: Runner | undefined = first;
  while (runner || !signal.aborted) {
    if (runner && (await Promise.race([runner.promise.catch(report), stopAsked]))) {
      return runner.stop().catch(report);
    }
    await sleep(SECOND);
    runner = signal.aborted ? undefined : await startRunner(ctx, pool).catch(report);
  }
}

async function startRunner(ctx: Context, pgPool: pg.Pool): Promise<Runner> {
  const runner = await run({
    pgPool,
    taskList: createTasks(ctx),
    crontab: CRONTAB,
    preset: { worker: SETTINGS },
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      const isTrouble = level === 'error' || level === 'warning';
      ctx.log[isTrouble ? 'warn' : 'debug'](message);
    }),
  });
  await runner
    .addJob(PLAN_READS, {}, { jobKey: PLAN_READS, maxAttempts: 1 })
    .catch((err: unknown) => ctx.log.warn({ err }, 'the first reads wait for the next minute'));
  return runner;
}
