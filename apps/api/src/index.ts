import { openContext } from './context';
import { readEnv } from './env';
import { runUntilSignal } from './lib/process';
import { startServer } from './server';

await runUntilSignal(async () => {
  const ctx = await openContext(readEnv());
  const server = await startServer(ctx);
  ctx.log.info({ port: server.port }, 'listening');
  return async () => {
    await server.stop();
    await ctx.close();
  };
});
