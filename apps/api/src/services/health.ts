import { setTimeout as sleep } from 'node:timers/promises';
import { Instant, ListKind, SECOND } from '@evenhand/contracts';
import * as z from 'zod';
import type { Context } from '../context';
import { sources } from '../db/schema/sources';
import { describeSource } from './sources/overview';

/** A monitor wants its answer sooner than a silent connection would time out. */
const PATIENCE = 5 * SECOND;

export const Health = z.object({
  database: z.enum(['up', 'down']),
  sources: z.array(
    z.object({
      gameId: z.string(),
      id: z.string(),
      kind: ListKind,
      enabled: z.boolean(),
      lastSuccessAt: Instant.nullable(),
      ageSeconds: z.number().nullable().describe('The age of its data, as users see it'),
      failing: z.boolean().describe('Its last read failed, or is held for the curator'),
    }),
  ),
});

/** Reading the lists' ages also proves the database. */
export async function readHealth(ctx: Context): Promise<z.infer<typeof Health>> {
  const reading = ctx.db
    .select()
    .from(sources)
    .orderBy(sources.gameId, sources.position)
    .catch((err: unknown) => ctx.log.warn({ err }, 'health check failed'));
  const rows = await Promise.race([reading, sleep(PATIENCE, undefined, { ref: false })]);
  if (!rows) return { database: 'down', sources: [] };
  return {
    database: 'up',
    sources: rows.map((row) => {
      const { gameId, id, kind, enabled, ageSeconds, health } = describeSource(ctx, row);
      const lastSuccessAt = row.lastSuccessAt?.toISOString() ?? null;
      return {
        gameId,
        id,
        kind,
        enabled,
        lastSuccessAt,
        ageSeconds,
        failing: health === 'failing',
      };
    }),
  };
}
