import { and, eq, like } from 'drizzle-orm';
import type { Context } from '../../context';
import { imports, type ImportRow } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { changeGame } from '../games';
import { heldNotice, importValues } from './import-values';
import { closeImport, requireImport, type LoggedImport } from './log';

/** Runs `work` on an import under its game's lock, provided that it still has this status. */
export async function withImport<T>(
  outer: Context,
  id: number,
  status: ImportRow['status'],
  work: (ctx: Context, entry: ImportRow & Pick<LoggedImport, 'gameId' | 'sourceId'>) => Promise<T>,
): Promise<T> {
  const { gameId, sourceId } = await requireImport(outer, id);
  return changeGame(outer, gameId, async (ctx) => {
    const [row] = await ctx.db.select().from(imports).where(eq(imports.id, id));
    if (row?.status !== status) {
      throw new Problem('conflict', `Import ${id} is ${row?.status ?? 'gone'}, not ${status}.`);
    }
    return work(ctx, { ...row, gameId, sourceId });
  });
}

/** Applies a held reading, at its own date, as a new import. */
export const acceptImport = (outer: Context, id: number, { ownUnit = false }) =>
  withImport(
    outer,
    id,
    'held',
    async (ctx, { gameId, sourceId, sourceKey, reading, polled, measuredAt }) => {
      if (ownUnit) await ctx.db.update(sources).set({ ownUnit }).where(eq(sources.key, sourceKey));
      await closeImport(ctx, id, 'accepted');
      return importValues(ctx, {
        gameId,
        sourceId,
        reading: reading ?? { rows: [] },
        measuredAt: measuredAt.getTime(),
        polled,
        accepted: true,
      });
    },
  );

export const rejectImport = (outer: Context, id: number) =>
  withImport(outer, id, 'held', async (ctx, { sourceKey }) => {
    await closeImport(ctx, id, 'rejected');
    await ctx.db
      .update(sources)
      .set({ lastError: null })
      .where(and(eq(sources.key, sourceKey), like(sources.lastError, `${heldNotice(id)}%`)));
    return requireImport(ctx, id);
  });
