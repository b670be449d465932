import { openContext } from './context';
import { readEnv } from './env';
import { startWorker } from './jobs/start-worker';
import { runUntilSignal } from './lib/process';

await runUntilSignal(async () => {
  const ctx = await openContext(readEnv());
  const worker = await startWorker(ctx);
  ctx.log.info('worker started');
  return async () => {
    await worker.stop();
    await ctx.close();
  };
});
