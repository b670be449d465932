import { hash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { DatabaseOutage } from '../db/failures';
import { rateLimits } from '../db/schema/rate-limits';
import { callerOf } from '../lib/caller';
import { Problem } from '../lib/problem';

/** A limit per minute that all servers share. The returned function throws once it is passed. */
export function createRateLimit(ctx: Context, name: string, perMinute: number) {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.pool,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: perMinute,
    duration: 60,
    inMemoryBlockOnConsumed: perMinute + 1,
  });

  return async (caller: string): Promise<void> => {
    try {
      await limiter.consume(hash('sha256', caller, 'base64url'));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw new DatabaseOutage(error);
      throw new Problem('rate_limited', `Too many requests: the limit is ${perMinute} a minute.`, {
        retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)),
      });
    }
  };
}

/** The caller's address: the socket's, or the one that the outermost trusted proxy saw. */
export function clientAddress(ctx: Context, request: Request & { ip?: string }): string {
  const { PROXY_HOPS } = ctx.env;
  const forwarded = PROXY_HOPS > 0 ? request.headers.get('x-forwarded-for') : null;
  return callerOf(forwarded?.split(',').at(-PROXY_HOPS)?.trim() ?? request.ip ?? 'unknown');
}
