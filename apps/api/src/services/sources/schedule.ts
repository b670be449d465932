import { HOUR, MINUTE } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { sources, type SourceRow } from '../../db/schema/sources';
import { stockWanted } from '../shop/shops';

const INTERVALS = { values: HOUR, codes: 15 * MINUTE };

/** Feeds usually catch up within minutes, but can lag for hours or freeze for weeks. */
function stockInterval(sinceRotation: number): number {
  if (sinceRotation < 10 * MINUTE) return MINUTE;
  return sinceRotation < HOUR ? 5 * MINUTE : 15 * MINUTE;
}

/** The lists to read now. A game's stock feeds fall due together, so that they can outvote one. */
export async function dueSources(ctx: Context): Promise<SourceRow[]> {
  const enabled = await ctx.db
    .select()
    .from(sources)
    .where(eq(sources.enabled, true))
    .orderBy(sources.position, sources.key);
  const due: SourceRow[] = [];
  for (const source of enabled) if (await isDue(ctx, source)) due.push(source);
  return due;
}

async function isDue(ctx: Context, { kind, gameId, lastAttemptAt }: SourceRow): Promise<boolean> {
  const now = ctx.now();
  const triedAt = lastAttemptAt?.getTime() ?? -Infinity;
  const untriedThis = (interval: number) => triedAt < now - (now % interval);
  if (kind !== 'stock') return untriedThis(INTERVALS[kind]);
  const rotatedAt = await stockWanted(ctx, gameId);
  return rotatedAt !== null && (triedAt < rotatedAt || untriedThis(stockInterval(now - rotatedAt)));
}
