import { SECOND } from '@evenhand/contracts';
import { openContext, type Context } from './context';
import { readEnv } from './env';
import { Problem } from './lib/problem';
import { runUntilSignal } from './lib/process';

/** Within the 30 s that process managers usually allow. Unfinished work is rolled back. */
const STOP_TIME = 25 * SECOND;

/** Runs the server or the worker until it is told to stop. */
export const runDaemon = (
  timeout: 'DATABASE_TIMEOUT_SECONDS' | 'IMPORT_TIMEOUT_SECONDS',
  start: (ctx: Context) => Promise<{ stop(): Promise<void> }>,
): Promise<void> =>
  runUntilSignal(async () => {
    const env = readEnv();
    const ctx = await openContext(env, { timeoutSeconds: env[timeout] });
    function giveUp(err: unknown): void {
      ctx.log.fatal({ err }, 'giving up');
      process.exit(1);
    }
    process.on('uncaughtException', giveUp);
    const running = await start(ctx);
    return async () => {
      ctx.log.info('stopping');
      setTimeout(giveUp, STOP_TIME, new Problem('unavailable', 'Stopping took too long.'));
      await running.stop();
      await ctx.close();
    };
  });
