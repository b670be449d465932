import { SECOND } from '@evenhand/contracts';
import type { Context } from '../context';
import { sources } from '../db/schema/sources';

/** Reading the lists' ages also proves the database. */
export async function readHealth(ctx: Context) {
  const rows = await ctx.db.select().from(sources).orderBy(sources.gameId, sources.position);
  return {
    database: 'up' as const,
    sources: rows.map(({ gameId, id, kind, enabled, lastSuccessAt, lastError }) => ({
      gameId,
      id,
      kind,
      enabled,
      lastSuccessAt: lastSuccessAt?.toISOString() ?? null,
      ageSeconds: lastSuccessAt && Math.round((ctx.now() - lastSuccessAt.getTime()) / SECOND),
      failing: lastError !== null,
    })),
  };
}
