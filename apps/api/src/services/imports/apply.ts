import type { FormAxis } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportJournal } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { saveFamilies, saveListings } from '../items/store';
import { figureChanges, saveFigures } from '../values/figure-store';
import type { ImportPlan } from './plan';
import { compareLists } from './reconcile-lists';

/** Stores a plan, and gives what it replaced. */
export async function applyPlan(ctx: Context, plan: ImportPlan): Promise<ImportJournal> {
  const {
    source,
    readTimes,
    items: { entries, families, lastListing },
  } = plan;
  const measuredAt = readTimes.at(-1) ?? plan.newest;
  const reworded = entries.filter(({ before, listing }) => before && before !== listing);
  const figures = plan.frozen
    ? { removed: [], added: [] }
    : figureChanges(plan.figures, source.key, measuredAt);
  await saveFamilies(
    ctx.db,
    families.edited.map(({ after }) => after),
    families.added,
  );
  await saveListings(
    ctx.db,
    reworded.map(({ listing }) => listing),
    entries.filter(({ before }) => !before).map(({ listing }) => listing),
  );
  await saveFigures(ctx.db, figures);

  const stamps = {
    readTimes,
    measuredAt: new Date(measuredAt),
    unitChecked: plan.unitChecked,
    lastChangeAt:
      plan.report.changed > 0
        ? new Date(Math.max(plan.newest, Number(source.lastChangeAt)))
        : source.lastChangeAt,
    lastSuccessAt: new Date(ctx.now()),
    lastError: null,
  };
  await ctx.db.update(sources).set(stamps).where(eq(sources.key, source.key));
  plan.own.source = { ...source, ...stamps };

  return {
    source: {
      readTimes: source.readTimes,
      unitChecked: source.unitChecked,
      lastChangeAt: source.lastChangeAt?.getTime() ?? null,
      lastSuccessAt: source.lastSuccessAt?.getTime() ?? null,
    },
    ratios: await compareLists(ctx, plan.lists),
    lastListing,
    listings: reworded.flatMap(({ before }) => before ?? []),
    figures: { ...figures, added: figures.added.filter((row) => row.listingNumber <= lastListing) },
    newFamilies: families.created,
    families: families.edited,
  };
}

/** A game's axes with those of a reading, which was made before another import may have added some. */
export function withAxes(held: readonly FormAxis[], brought: readonly FormAxis[] = []): FormAxis[] {
  const known = new Set(held.flatMap(({ options }) => options.map(({ id }) => id)));
  const grown = held.map((axis) => {
    const options = brought.find(({ id }) => id === axis.id)?.options ?? [];
    return { ...axis, options: [...axis.options, ...options.filter(({ id }) => !known.has(id))] };
  });
  return [...grown, ...brought.filter((axis) => !held.some(({ id }) => id === axis.id))];
}
