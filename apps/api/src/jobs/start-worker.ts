import { SECOND } from '@evenhand/contracts';
import { Logger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../db/client';
import { createTasks, CRONTAB, PLAN_READS } from './tasks';

const CONCURRENT_READS = 6;
/** After this long, a stopping worker gives up its downloads. Imports always finish. */
const DRAIN_TIME = 10 * SECOND;

/** A job runner that loses the database exits, which by default would end the whole pool. */
const replaceLostRunners: GraphileConfig.Plugin = {
  name: 'ReplaceLostRunners',
  version: '1.0.0',
  worker: {
    middleware: { poolWorkerPrematureExit: (_next, event) => event.replaceWithNewWorker() },
  },
};

/** Reads every list that is switched on, when it is due. `stop` lets reads under way finish. */
export async function startWorker(ctx: Context): Promise<{ stop(): Promise<void> }> {
  const pool = createPool(ctx.env.DATABASE_URL);
  const runner = await startRunner(ctx, pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
  await runner.addJob(PLAN_READS, {}, { jobKey: PLAN_READS, maxAttempts: 1 });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}

const startRunner = (ctx: Context, pgPool: pg.Pool): Promise<Runner> =>
  run({
    pgPool,
    taskList: createTasks(ctx),
    crontab: CRONTAB,
    concurrency: CONCURRENT_READS,
    preset: { plugins: [replaceLostRunners] },
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: DRAIN_TIME,
    logger: new Logger(() => (level, message) => {
      const isTrouble = level === 'error' || level === 'warning';
      ctx.log[isTrouble ? 'warn' : 'debug'](message);
    }),
  });
