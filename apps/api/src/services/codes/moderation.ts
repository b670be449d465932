import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { announceChange } from '../../db/changes';
import type { Database } from '../../db/client';
import { codeReports, codes, type StoredCode } from '../../db/schema/codes';
import { lockCode, toCode } from './codes';
import { countReport, type Counts } from './reports';
import { NO_REPORTS } from './standing';

export const PERIODS = ['minute', 'hour', 'day'] as const;
export type Period = (typeof PERIODS)[number];

const PERIODS_SHOWN = 100;
const { codeId, worked, createdAt, receivedAt, voided } = codeReports;

/** A code's reports by when they arrived, newest first, which is how a burst shows. */
export async function summariseReports(
  ctx: Context,
  gameId: string,
  spelling: string,
  period: Period,
) {
  const code = await lockCode(ctx.db, gameId, spelling);
  const countOf = (kind: SQL) => sql`count(*) filter (where ${kind})`.mapWith(Number);
  const periods = await ctx.db
    .select({
      from: sql`date_trunc(${period}, ${receivedAt}, 'UTC')`.mapWith(receivedAt).as('period'),
      works: countOf(sql`${worked} and not ${voided}`),
      fails: countOf(sql`not ${worked} and not ${voided}`),
      voided: countOf(sql`${voided}`),
    })
    .from(codeReports)
    .where(eq(codeId, code.id))
    .groupBy(({ from }) => from)
    .orderBy(({ from }) => desc(from))
    .limit(PERIODS_SHOWN);
  return { code: toCode(code, ctx.now()), periods };
}
export type ReportSummary = Awaited<ReturnType<typeof summariseReports>>;

interface Burst {
  /** By arrival, which a sender cannot forge. `since` is included and `until` is not. */
  since: number;
  until?: number;
  /** Only the reports with this answer. */
  worked?: boolean;
}

/** Voids reports, or restores them. A voided report still uses up its device's one answer. */
export const setReportsVoided = (
  ctx: Context,
  gameId: string,
  spelling: string,
  burst: Burst,
  isVoided: boolean,
) =>
  ctx.db.transaction(async (tx) => {
    const code = await lockCode(tx, gameId, spelling);
    const { rowCount } = await tx
      .update(codeReports)
      .set({ voided: isVoided })
      .where(
        and(
          eq(codeId, code.id),
          eq(voided, !isVoided),
          gte(receivedAt, new Date(burst.since)),
          burst.until === undefined ? undefined : lt(receivedAt, new Date(burst.until)),
          burst.worked === undefined ? undefined : eq(worked, burst.worked),
        ),
      );
    const counts = await recount(tx, code);
    await tx.update(codes).set(counts).where(eq(codes.id, code.id));
    await announceChange(tx, gameId, 'codes');
    return { reports: rowCount ?? 0, code: toCode({ ...code, ...counts }, ctx.now()) };
  });

/** The counts as if the voided reports had never arrived. */
async function recount(db: Database, code: StoredCode): Promise<Counts> {
  const reports = await db
    .select({ worked, createdAt, receivedAt })
    .from(codeReports)
    .where(and(eq(codeId, code.id), eq(voided, false)))
    .orderBy(receivedAt, desc(worked));
  const none: Counts = { worksCount: 0, failsCount: 0, lastWorkedAt: null, standing: NO_REPORTS };
  return reports.reduce((counts, report) => countReport(counts, report, code.firstSeenAt), none);
}
