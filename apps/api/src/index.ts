import { runDaemon } from './daemon';
import { startServer } from './server';

await runDaemon('DATABASE_TIMEOUT_SECONDS', async (ctx) => {
  const server = await startServer(ctx);
  ctx.log.info({ port: server.port }, 'listening');
  return server;
});
