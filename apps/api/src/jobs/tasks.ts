import type { JobHelpers, TaskList } from 'graphile-worker';
import * as z from 'zod';
import type { Context } from '../context';
import { readSource } from '../services/sources/read-source';
import { gameSources } from '../services/sources/registry';
import { dueSources } from '../services/sources/schedule';

export const PLAN_READS = 'plan-reads';
const READ_LIST = 'read-list';

/**
 * What is due follows from each list's last attempt, never from a job. graphile-worker keeps a dead
 * worker's jobs and named queues locked for four hours, so jobs here have no queue and no retries:
 * the next minute's plan adds a new job for whatever is still due.
 */
export const CRONTAB = `* * * * * ${PLAN_READS} ?max=1&jobKey=${PLAN_READS}`;

const ReadJob = z.object({ gameId: z.string(), id: z.string(), triedAt: z.number().nullable() });
type ReadJob = z.infer<typeof ReadJob>;

export function createTasks(ctx: Context): TaskList {
  const report = (err: unknown) => ctx.log.error({ err }, 'job failed');
  return {
    [PLAN_READS]: (_payload, helpers) => planReads(ctx, helpers).catch(report),
    [READ_LIST]: (payload, { abortSignal }) =>
      readList(ctx, ReadJob.parse(payload), abortSignal).catch((error: unknown) => {
        if (!abortSignal.aborted) report(error);
      }),
  };
}

async function planReads(ctx: Context, { addJob }: JobHelpers): Promise<void> {
  for (const { key, gameId, id, kind, lastAttemptAt } of await dueSources(ctx)) {
    const job: ReadJob = { gameId, id, triedAt: lastAttemptAt?.getTime() ?? null };
    // Lower runs first, and people are waiting for a new rotation's stock.
    const priority = kind === 'stock' ? 0 : 1;
    await addJob(READ_LIST, job, { jobKey: `${READ_LIST}:${key}`, maxAttempts: 1, priority });
  }
}

async function readList(ctx: Context, { gameId, id, triedAt }: ReadJob, signal: AbortSignal) {
  const source = (await gameSources(ctx, gameId)).find((each) => each.id === id);
  if (!source?.enabled || (source.lastAttemptAt?.getTime() ?? null) !== triedAt) return;
  const { status, rows, warnings, error } = await readSource(ctx, source, { signal });
  if (status === 'skipped') return;
  const level = status === 'applied' ? 'info' : 'warn';
  ctx.log[level]({ gameId, sourceId: id, status, rows, warnings, error }, 'list read');
}
