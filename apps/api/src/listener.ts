import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { ERROR_STATUS, SECOND, type ErrorReply } from '@evenhand/contracts';
import type { Logger } from 'pino';
import { toNodeHandler } from 'srvx/node';
import type { ReplyCache } from './plugins/reply-cache';

const SLOW = SECOND;
const BAD_ADDRESS: ErrorReply = { error: { code: 'invalid', message: 'That is not an address.' } };

type Fetch = (request: Request) => Response | Promise<Response>;

/** Hands Node's requests to the app, and logs them. */
export function createListener(fetch: Fetch, cache: ReplyCache, log: Logger): RequestListener {
  const handle = toNodeHandler(fetch) as (
    ...exchange: Parameters<RequestListener>
  ) => Promise<void>;
  async function serve(request: IncomingMessage, reply: ServerResponse): Promise<void> {
    const start = performance.now();
    try {
      await handle(request, reply);
    } catch (err) {
      refuse(reply, err, log);
    }
    logRequest(log, request, reply.statusCode, performance.now() - start);
  }
  return (request, reply) => {
    if (cache.repeat(request, reply)) logRequest(log, request, reply.statusCode, 0);
    else void serve(request, reply);
  };
}

/** An address is parsed before the app's own error handling begins, and `http://[` throws there. */
function refuse(reply: ServerResponse, err: unknown, log: Logger): void {
  if (err instanceof TypeError && 'code' in err && err.code === 'ERR_INVALID_URL') {
    reply.writeHead(ERROR_STATUS.invalid, { 'content-type': 'application/json' });
    reply.end(JSON.stringify(BAD_ADDRESS));
  } else {
    log.error({ err }, 'request failed');
    reply.destroy();
  }
}

/** No query, header, body or caller's address is logged. */
function logRequest(log: Logger, { method, url }: IncomingMessage, status: number, ms: number) {
  const level = ms >= SLOW ? 'warn' : status >= 400 ? 'info' : 'debug';
  if (!log.isLevelEnabled(level)) return;
  log[level]({ method, path: url?.split('?', 1)[0], status, ms: Math.round(ms) }, 'request');
}
