import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportJournal } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { touchGame } from '../games';
import { saveFamilies, saveListings } from '../items/store';
import { figureChanges, saveFigures } from '../values/figure-store';
import type { ImportPlan } from './plan';
import { compareLists } from './reconcile-lists';

/** Stores a plan, and gives what it replaced. */
export async function applyPlan(ctx: Context, plan: ImportPlan): Promise<ImportJournal> {
  const { source, prices, forms } = plan;
  const { entries, families, lastListing } = plan.items;
  const stamps = sourceStamps(plan, ctx.now());
  const reworded = entries.filter(({ before, listing }) => before && before !== listing);
  const figures = prices.frozen
    ? { removed: [], added: [] }
    : figureChanges(prices.figures, source.key, stamps.measuredAt.getTime());

  await saveFamilies(ctx.db, families);
  await saveListings(
    ctx.db,
    reworded.map(({ listing }) => listing),
    entries.filter(({ before }) => !before).map(({ listing }) => listing),
  );
  await saveFigures(ctx.db, figures);
  await ctx.db.update(sources).set(stamps).where(eq(sources.key, source.key));
  plan.own.source = { ...source, ...stamps };
  const ratios = await compareLists(ctx, plan.lists);
  await touchGame(ctx, source.gameId, { formAxes: forms.axes });

  return {
    source: {
      readTimes: source.readTimes,
      unitChecked: source.unitChecked,
      lastChangeAt: source.lastChangeAt?.getTime() ?? null,
      lastSuccessAt: source.lastSuccessAt?.getTime() ?? null,
    },
    ratios,
    lastListing,
    listings: reworded.flatMap(({ before }) => before ?? []),
    figures: { ...figures, added: figures.added.filter((row) => row.listingNumber <= lastListing) },
    newFamilies: families.created,
    families: families.edited,
    newFormOptions: forms.added,
  };
}

function sourceStamps({ source, prices, times, unitChecked }: ImportPlan, now: number) {
  const changedAt = new Date(Math.max(times.newest, Number(source.lastChangeAt)));
  return {
    readTimes: prices.readTimes,
    measuredAt: new Date(prices.readTimes.at(-1) ?? times.newest),
    unitChecked,
    lastChangeAt: prices.changed > 0 ? changedAt : source.lastChangeAt,
    lastSuccessAt: new Date(now),
    lastError: null,
  };
}
