import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { announceChange } from '../../db/changes';
import { sources, type SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { changeGame, ensureGame } from '../games';
import { ensureSource } from './registry';

const KINDS = {
  codes: { topic: 'codes', maxRows: 5000 },
  stock: { topic: 'shop', maxRows: 500 },
} as const;

/** One read of a list of codes or of a stock feed. */
export interface ListRead<Row> {
  gameId: string;
  sourceId: string;
  rows: Row[];
  measuredAt: number;
  dryRun?: boolean;
}

/** Stores a read in one transaction, with the list's new health. `at` is never in the future. */
export async function applyRead<Summary>(
  ctx: Context,
  kind: keyof typeof KINDS,
  { gameId, sourceId, rows, measuredAt, dryRun = false }: ListRead<unknown>,
  store: (ctx: Context, source: SourceRow, at: Date) => Promise<Summary>,
) {
  const { topic, maxRows } = KINDS[kind];
  if (rows.length === 0) throw new Problem('invalid', `The list has no ${kind}. Nothing changed.`);
  if (rows.length > maxRows) {
    throw new Problem('too_large', `A list of ${kind} may have ${maxRows} rows at most.`);
  }
  async function work(change: Context) {
    await ensureGame(change, gameId);
    const source = await ensureSource(change, gameId, sourceId, kind);
    const summary = await store(change, source, new Date(Math.min(measuredAt, ctx.now())));
    await change.db
      .update(sources)
      .set({ lastSuccessAt: new Date(ctx.now()), lastError: null })
      .where(eq(sources.key, source.key));
    // A list's first read adds it to the game's credits.
    await announceChange(change.db, gameId, source.lastSuccessAt ? topic : 'game');
    return { gameId, sourceId, dryRun, rows: rows.length, ...summary };
  }
  return changeGame(ctx, gameId, work, { dryRun });
}
