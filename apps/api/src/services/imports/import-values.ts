import { plural, toInstant } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportReport } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { changeGame, ensureGame, touchGame } from '../games';
import { ensureSource } from '../sources/registry';
import { applyPlan, withAxes } from './apply';
import { MIN_SAMPLE } from './compare';
import { logImport } from './log';
import { planImport, type Delivery, type ImportPlan } from './plan';

const MAX_WARNINGS = 20;

export const heldNotice = (id: number): string => `Import ${id} is held.`;

export interface ValueImport extends Delivery {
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
export function importValues(outer: Context, request: ValueImport): Promise<ImportSummary> {
  const { gameId, sourceId, reading, measuredAt, polled, dryRun, accepted } = request;
  async function work(ctx: Context): Promise<ImportSummary> {
    const game = await ensureGame(ctx, gameId);
    const source = await ensureSource(ctx, gameId, sourceId, 'values');
    const plan = await planImport(ctx, source, request);
    const holdReason = accepted ? null : plan.report.holdReason;
    const journal = holdReason ? null : await applyPlan(ctx, plan);
    if (journal)
      await touchGame(ctx, gameId, { formAxes: withAxes(game.formAxes, reading.formAxes) });

    const status = journal ? 'applied' : 'held';
    const report = { ...plan.report, holdReason, warnings: warningsOf(plan) };
    const id = await logImport(ctx, {
      sourceKey: source.key,
      status,
      polled,
      measuredAt: new Date(journal ? plan.newest : measuredAt),
      report,
      journal,
      reading: journal ? null : reading,
    });
    if (holdReason) {
      const lastError = `${heldNotice(id)} ${holdReason}`;
      await ctx.db.update(sources).set({ lastError }).where(eq(sources.key, source.key));
    }
    const ratio = source.ownUnit ? plan.own.source.ratio : null;
    return {
      id: dryRun ? null : id,
      gameId,
      sourceId,
      status,
      measuredAt: toInstant(plan.newest),
      ratio,
      ...report,
    };
  }
  return changeGame(outer, gameId, work, { dryRun });
}

function warningsOf({ report, own: { source }, lists }: ImportPlan): string[] {
  const warnings = lists
    .map((list) => list.source)
    .filter(
      ({ id, suspectedCopyOf }) => suspectedCopyOf && [id, suspectedCopyOf].includes(source.id),
    )
    .map(
      ({ id, suspectedCopyOf }) =>
        `${id} looks like a copy of ${suspectedCopyOf}. It votes until it is marked as one.`,
    );
  if (source.ownUnit && source.ratio === null) {
    warnings.push(
      `Its figures wait for a ratio, which takes ${MIN_SAMPLE} items shared with the reference list.`,
    );
  }
  const all = [...new Set([...warnings, ...report.warnings])];
  const more = all.length - MAX_WARNINGS;
  return more > 0 ? [...all.slice(0, MAX_WARNINGS), `And ${plural(more, 'more warning')}.`] : all;
}
