import { cleanText } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { isDatabaseOutage } from '../../db/failures';
import { sources, type SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import type { Page } from '../../upstream/http/client';
import { changeGame } from '../games';
import { fetchList, type FetchOptions } from './fetch-list';
import { importPages } from './import-pages';
import { withReadLocks } from './read-locks';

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
    const source = (await locks.claimList(seen.key)) && (await unreadSince(ctx, seen));
    if (!source) return skipped(seen);
    const lastAttemptAt = new Date(ctx.now());
    try {
      const pages = await fetchList(ctx, source, locks, options);
      return await importRead(ctx, source, { pages, lastAttemptAt }, options.dryRun);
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

const skipped = ({ id }: SourceRow): ReadOutcome => ({ sourceId: id, status: 'skipped' });

/** The list's current settings, unless another read came after `seen`. */
async function unreadSince(ctx: Context, seen: SourceRow) {
  const [source] = await ctx.db.select().from(sources).where(eq(sources.key, seen.key));
  return source?.lastAttemptAt?.getTime() === seen.lastAttemptAt?.getTime() ? source : undefined;
}

/** The attempt is stamped in the import's transaction, so a killed worker leaves the list due. */
const importRead = (
  outer: Context,
  source: SourceRow,
  { pages, lastAttemptAt }: { pages: Page[]; lastAttemptAt: Date },
  dryRun = false,
) =>
  changeGame(outer, source.gameId, async (ctx): Promise<ReadOutcome> => {
    // Our claim may have been lost without our knowing, and the list read by another worker.
    if (!(await unreadSince(ctx, source))) return skipped(source);
    if (!dryRun) await stamp(ctx, source, { lastAttemptAt });
    const summary = await importPages(ctx, source, pages, dryRun);
    const error = ('holdReason' in summary && summary.holdReason) || undefined;
    return { ...summary, status: error ? 'held' : 'applied', error };
  });

const stamp = (ctx: Context, { key }: SourceRow, fields: Partial<SourceRow>) =>
  ctx.db.update(sources).set(fields).where(eq(sources.key, key));

function describeFailure(ctx: Context, err: unknown): string {
  if (err instanceof Problem) return cleanText(err.message);
  ctx.log.error({ err }, 'a read failed unexpectedly');
  return 'The read failed unexpectedly. The log has the details.';
}
