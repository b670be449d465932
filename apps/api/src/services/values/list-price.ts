import type { ListPrice } from '@evenhand/contracts';
import { covers, dayOf, type Run } from './runs';
import { inGameUnit, type ListUnit } from './units';

export interface DetailedPrice extends ListPrice {
  demand: string | null;
  listedValue: number;
  changedAt: number | null;
  monthAgo: number | null;
}

/**
 * The newest run, on a day if one is given. Runs overlap where several of a list's records are
 * linked to one item, and then a priced one wins a tie.
 */
function newestRun(runs: readonly Run[], day?: number): Run | undefined {
  let best: Run | undefined;
  for (const run of runs) {
    if (day !== undefined && !covers(run, day)) continue;
    const lead = best ? run.measuredAt - best.measuredAt : 1;
    if (lead > 0 || (lead === 0 && best?.value === null)) best = run;
  }
  return best;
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

  // Neither a new ratio nor a list that rescales its figures is a price move. Of the earlier figure
  // at that day's ratio and at today's, the nearer one leaves only what moved in both units.
  const daysBefore = (days: number): number | null => {
    const day = dayOf(run.measuredAt) - days;
    const listed = newestRun(runs, day)?.value;
    if (listed == null) return null;
    if (listed === run.value) return value;
    const then = inGameUnit(list, listed, day) ?? value;
    const today = inGameUnit(list, listed) ?? value;
    return Math.abs(then - value) < Math.abs(today - value) ? then : today;
  };

  return {
    sourceId: list.id,
    value,
    measuredAt: run.measuredAt,
    demand: run.demand,
    listedValue: run.value,
    changedAt: run.changedAt,
    yesterday: daysBefore(1),
    weekAgo: daysBefore(7),
    monthAgo: daysBefore(30),
  };
}
