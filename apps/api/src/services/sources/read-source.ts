import { cleanText } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isDatabaseOutage } from '../../db/failures';
import { sources, type SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { changeGame } from '../games';
import { fetchList, type FetchOptions } from './fetch-list';
import { importPages } from './import-pages';
import { withReadLocks, type ReadLocks } from './read-locks';

export interface ReadOutcome {
  sourceId: string;
  /** `skipped`: someone else is reading the list, or has just done so. */
  status: 'applied' | 'held' | 'failed' | 'skipped';
  rows?: number;
  warnings?: string[];
  /** Why it failed or is held. */
  error?: string;
}

export interface ReadSourceOptions extends FetchOptions {
  dryRun?: boolean;
}

/** Fetches a list and imports it. A fault in the list is recorded and returned, not thrown. */
export function readSource(
  ctx: Context,
  seen: SourceRow,
  options: ReadSourceOptions = {},
): Promise<ReadOutcome> {
  return withReadLocks(ctx, async (locks) => {
    const source = await claim(ctx, seen, locks);
    if (!source) return { sourceId: seen.id, status: 'skipped' };
    const lastAttemptAt = new Date(ctx.now());
    try {
      return await fetchAndImport(ctx, { ...source, lastAttemptAt }, locks, options);
    } catch (failure) {
      // Our own troubles are not the list's: it stays due, and is read again within a minute.
      options.signal?.throwIfAborted();
      locks.signal.throwIfAborted();
      if (isDatabaseOutage(failure)) throw failure;
      const error = describeFailure(ctx, failure);
      if (!options.dryRun) await stamp(ctx, source, { lastAttemptAt, lastError: error });
      return { sourceId: source.id, status: 'failed', error };
    }
  });
}

/** The list's current settings, unless another read is under way or came after `seen`. */
async function claim(ctx: Context, seen: SourceRow, locks: ReadLocks) {
  if (!(await locks.claimList(seen.key))) return undefined;
  const [source] = await ctx.db.select().from(sources).where(eq(sources.key, seen.key));
  return source?.lastAttemptAt?.getTime() === seen.lastAttemptAt?.getTime() ? source : undefined;
}

/** The attempt is stamped in the import's transaction, so a killed worker leaves the list due. */
async function fetchAndImport(
  ctx: Context,
  source: SourceRow,
  locks: ReadLocks,
  { dryRun = false, ...options }: ReadSourceOptions,
): Promise<ReadOutcome> {
  const pages = await fetchList(ctx, source, locks, options);
  const summary = await changeGame(ctx, source.gameId, async (change) => {
    if (!dryRun) await stamp(change, source, { lastAttemptAt: source.lastAttemptAt });
    return importPages(change, source, pages, dryRun);
  });
  const error = ('holdReason' in summary && summary.holdReason) || undefined;
  return { ...summary, status: error ? 'held' : 'applied', error };
}

const stamp = (ctx: Context, { key }: SourceRow, fields: Partial<SourceRow>) =>
  ctx.db.update(sources).set(fields).where(eq(sources.key, key));

function describeFailure(ctx: Context, err: unknown): string {
  if (err instanceof Problem) return cleanText(err.message);
  ctx.log.error({ err }, 'a read failed unexpectedly');
  return 'The read failed unexpectedly. The log has the details.';
}
