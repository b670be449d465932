import type { ListPrice } from '@evenhand/contracts';
import { dayOf, newestRun, type Run } from './runs';
import { inGameUnit, ratioOn, type ListUnit } from './units';

interface DetailedPrice extends ListPrice {
  demand: string | null;
  listedValue: number;
  changedAt: number | null;
  monthAgo: number | null;
}

/** A list's figure for an item on one day, in the game's unit. Null if it gave none. */
export function valueOn(unit: ListUnit, runs: readonly Run[], day: number): number | null {
  const listed = newestRun(runs, day)?.value;
  return listed == null ? null : inGameUnit(unit, listed, day);
}

/** What a list last said of an item, with the earlier figures that changes are measured from. */
export function listPrice(
  list: ListUnit & { id: string },
  runs: readonly Run[],
): DetailedPrice | undefined {
  const run = newestRun(runs);
  if (run?.value == null) return undefined;
  const value = inGameUnit(list, run.value);
  if (value === null) return undefined;
  const day = dayOf(run.measuredAt);
  return {
    sourceId: list.id,
    value,
    measuredAt: run.measuredAt,
    demand: run.demand,
    listedValue: run.value,
    changedAt: run.changedAt,
    yesterday: comparable(list, runs, day - 1, run.value),
    weekAgo: comparable(list, runs, day - 7, run.value),
    monthAgo: comparable(list, runs, day - 30, run.value),
  };
}

/**
 * An earlier day's figure, to measure a change from. Neither a new ratio nor a list that rescales
 * its figures is a price move, so of that day's ratio and today's, it takes the one that moves less.
 */
function comparable(
  unit: ListUnit,
  runs: readonly Run[],
  day: number,
  latest: number,
): number | null {
  const listed = newestRun(runs, day)?.value;
  if (listed == null) return null;
  if (!unit.ownUnit || ratioOn(unit, day) === unit.ratio) return inGameUnit(unit, listed);
  const value = inGameUnit(unit, latest) ?? 0;
  const atOldRatio = inGameUnit(unit, listed, day) ?? 0;
  const atNewRatio = inGameUnit(unit, listed) ?? 0;
  return Math.abs(atOldRatio - value) < Math.abs(atNewRatio - value) ? atOldRatio : atNewRatio;
}
