import { toInstant } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportReport } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { changeGame, ensureGame } from '../games';
import { ensureSource } from '../sources/registry';
import { applyPlan } from './apply';
import { logImport } from './log';
import { planImport, type Delivery } from './plan';
import { warningsOf } from './warnings';

export const heldNotice = (id: number): string => `Import ${id} is held.`;

interface ValueImport extends Delivery {
  gameId: string;
  sourceId: string;
  dryRun?: boolean;
  /** The curator has seen why it was held, and wants it anyway. */
  accepted?: boolean;
}

export interface ImportSummary extends ImportReport {
  /** Null on a dry run. */
  id: number | null;
  gameId: string;
  sourceId: string;
  status: 'applied' | 'held';
  measuredAt: string;
  /** Game units for one of the list's, if it has its own. */
  ratio: number | null;
}

/** Imports one reading of a value list in one transaction, or holds it for the curator. */
export const importValues = (ctx: Context, request: ValueImport): Promise<ImportSummary> =>
  changeGame(ctx, request.gameId, (change) => applyOrHold(change, request), request);

async function applyOrHold(ctx: Context, request: ValueImport): Promise<ImportSummary> {
  const { gameId, sourceId, reading, polled } = request;
  const game = await ensureGame(ctx, gameId);
  const source = await ensureSource(ctx, gameId, sourceId, 'values');
  const plan = await planImport(ctx, game, source, request);
  const holdReason = request.accepted ? null : plan.report.holdReason;

  // A held import keeps what accepting it needs, and an applied one what undoing it does.
  const outcome = holdReason
    ? { status: 'held' as const, measuredAt: new Date(request.measuredAt), reading }
    : {
        status: 'applied' as const,
        measuredAt: new Date(plan.times.newest),
        journal: await applyPlan(ctx, plan),
      };
  const report = { ...plan.report, holdReason, warnings: warningsOf(plan) };
  const id = await logImport(ctx, { ...outcome, sourceKey: source.key, polled, report });
  if (holdReason) {
    const lastError = `${heldNotice(id)} ${holdReason}`;
    await ctx.db.update(sources).set({ lastError }).where(eq(sources.key, source.key));
  }
  return {
    id: request.dryRun ? null : id,
    gameId,
    sourceId,
    status: outcome.status,
    measuredAt: toInstant(plan.times.newest),
    ratio: source.ownUnit ? plan.own.source.ratio : null,
    ...report,
  };
}
