import { runDaemon } from './daemon';
import { startWorker } from './jobs/start-worker';

await runDaemon('IMPORT_TIMEOUT_SECONDS', async (ctx) => {
  const worker = await startWorker(ctx);
  ctx.log.info('worker started');
  return worker;
});
