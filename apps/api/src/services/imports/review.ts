import { and, eq, like } from 'drizzle-orm';
import type { Context } from '../../context';
import { imports, type ImportRow } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { changeGame } from '../games';
import { heldNotice, importValues } from './import-values';
import { closeImport, requireImport, type LoggedImport } from './log';

export type OpenImport = ImportRow & Pick<LoggedImport, 'gameId' | 'sourceId'>;

/** Runs `work` on an import under its game's lock, provided that it still has this status. */
export async function withImport<T>(
  outer: Context,
  id: number,
  status: ImportRow['status'],
  work: (ctx: Context, entry: OpenImport) => Promise<T>,
): Promise<T> {
  const { gameId, sourceId } = await requireImport(outer, id);
  return changeGame(outer, gameId, async (ctx) => {
    const [row] = await ctx.db.select().from(imports).where(eq(imports.id, id));
    if (row?.status !== status) {
      const hint = row?.status === 'accepted' ? ' It became a new import: see "imports list".' : '';
      throw new Problem(
        'conflict',
        `Import ${id} is ${row?.status ?? 'gone'}, not ${status}.${hint}`,
      );
    }
    return work(ctx, { ...row, gameId, sourceId });
  });
}

/** Applies a held reading, at its own date, as a new import. */
export const acceptImport = (outer: Context, id: number, { ownUnit = false }) =>
  withImport(outer, id, 'held', async (ctx, held) => {
    const { gameId, sourceId, sourceKey, reading, polled } = held;
    if (!reading) throw new Error(`Import ${id} has no reading`);
    if (ownUnit) await ctx.db.update(sources).set({ ownUnit }).where(eq(sources.key, sourceKey));
    await closeImport(ctx, id, 'accepted');
    const measuredAt = held.measuredAt.getTime();
    return importValues(ctx, { gameId, sourceId, reading, measuredAt, polled, accepted: true });
  });

export const rejectImport = (outer: Context, id: number) =>
  withImport(outer, id, 'held', async (ctx, { sourceKey }) => {
    await closeImport(ctx, id, 'rejected');
    await ctx.db
      .update(sources)
      .set({ lastError: null })
      .where(and(eq(sources.key, sourceKey), like(sources.lastError, `${heldNotice(id)}%`)));
    return requireImport(ctx, id);
  });
