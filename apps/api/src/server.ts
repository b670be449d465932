import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND } from '@evenhand/contracts';
import { buildApp } from './app';
import type { Context } from './context';
import { Problem } from './lib/problem';
import { createListener } from './listener';
import { createReplyCache } from './plugins/reply-cache';

const TIME_LIMITS = {
  requestTimeout: 60 * SECOND,
  // Longer than the 60 s for which proxies keep an idle connection, so none reuses one as it closes.
  keepAliveTimeout: 75 * SECOND,
};
const DRAIN_TIME = 10 * SECOND;

/** Serves the API. `stop` lets the requests under way finish. */
export async function startServer(ctx: Context) {
  const cache = await createReplyCache(ctx);
  const listener = createListener(buildApp(ctx, cache).fetch, cache, ctx.log);
  // The adapter's own `listen` hides a port that is taken, and exits by itself on a signal.
  const server = createServer(TIME_LIMITS, listener).listen(ctx.env.PORT, ctx.env.HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new Problem('unavailable', `${error.message}. Set PORT to a free port.`);
  });

  async function stop(): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIME);
    server.prependListener('request', (_request, reply) => (reply.shouldKeepAlive = false));
    await new Promise((resolve) => server.close(resolve));
    clearInterval(sweep);
    clearTimeout(deadline);
    await cache.close();
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
