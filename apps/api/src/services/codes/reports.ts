import { hash } from 'node:crypto';
import type { Code, CodeReportRequest } from '@evenhand/contracts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { announceChange } from '../../db/changes';
import { codeReports, codes, type StoredCode } from '../../db/schema/codes';
import { Problem } from '../../lib/problem';
import { toCode } from './codes';
import { withReport } from './standing';

type Report = Pick<typeof codeReports.$inferSelect, 'worked' | 'createdAt' | 'receivedAt'>;

/** All that a code's row holds of its reports, so that no request has to read them. */
export type Counts = Pick<StoredCode, 'worksCount' | 'failsCount' | 'lastWorkedAt' | 'standing'>;

export function countReport(counts: Counts, report: Report, firstSeenAt: Date): Counts {
  const { worked, createdAt, receivedAt } = report;
  // A phone whose clock is years slow must not date a code from before it was known.
  const workedAt = Math.max(+createdAt, +(counts.lastWorkedAt ?? firstSeenAt));
  return {
    worksCount: counts.worksCount + Number(worked),
    failsCount: counts.failsCount + Number(!worked),
    lastWorkedAt: worked ? new Date(workedAt) : counts.lastWorkedAt,
    standing: withReport(counts.standing, worked, +createdAt, +receivedAt),
  };
}

/** Counts a device's first answer for a code. A repeat succeeds and changes nothing. */
export const reportCode = (ctx: Context, id: string, request: CodeReportRequest): Promise<Code> =>
  ctx.db.transaction(async (tx) => {
    const [code] = await tx
      .select()
      .from(codes)
      .where(and(eq(codes.id, id), eq(codes.hidden, false)))
      .for('no key update');
    if (!code) throw new Problem('not_found', 'There is no such code.');

    const now = ctx.now();
    const report = {
      codeId: id,
      deviceHash: hash('sha256', `${id}:${request.deviceId}`, 'base64url'),
      id: request.id,
      worked: request.worked,
      createdAt: new Date(Math.min(now, Math.max(0, Date.parse(request.createdAt)))),
      receivedAt: new Date(now),
    };
    const { rowCount } = await tx.insert(codeReports).values(report).onConflictDoNothing();
    if (rowCount === 0) return toCode(code, now);

    const counts = countReport(code, report, code.firstSeenAt);
    await tx.update(codes).set(counts).where(eq(codes.id, id));
    await announceChange(tx, code.gameId, 'codes');
    return toCode({ ...code, ...counts }, now);
  });
