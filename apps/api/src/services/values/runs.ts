import { DAY } from '@evenhand/contracts';

/** What a list said at one moment. The value is in the list's own unit; null is unpriced. */
export interface Measurement {
  value: number | null;
  demand: string | null;
  measuredAt: number;
  changedAt: number | null;
}

/** One figure, seen on every day from `firstDay` to the day of `measuredAt`. */
export interface Run extends Measurement {
  firstDay: number;
}

/** The UTC day that holds an instant, counted from 1970. */
export const dayOf = (at: number): number => Math.floor(at / DAY);

export const covers = (run: Run, day: number): boolean =>
  run.firstDay <= day && day <= dayOf(run.measuredAt);

/**
 * The newest run, on a day if one is given. Runs overlap where several of a list's records are
 * linked to one item, and then a priced one wins a tie.
 */
export function newestRun(runs: readonly Run[], day?: number): Run | undefined {
  let best: Run | undefined;
  for (const run of runs) {
    if (day !== undefined && !covers(run, day)) continue;
    const lead = best ? run.measuredAt - best.measuredAt : 1;
    if (lead > 0 || (lead === 0 && best?.value === null)) best = run;
  }
  return best;
}

/**
 * Adds a measurement to runs that stand oldest first. A day keeps its last measurement, so this
 * returns false, and changes nothing, where a later one on that day gave another figure.
 * `lastReadOn` dates the days inside a run.
 */
export function addMeasurement(
  runs: Run[],
  { value, demand, measuredAt, changedAt }: Measurement,
  lastReadOn: (day: number) => number,
): boolean {
  const day = dayOf(measuredAt);
  const point: Run = { firstDay: day, value, demand, measuredAt, changedAt };
  if (runs.length === 0) {
    runs.push(point);
    return true;
  }

  const at = runs.findLastIndex((run) => run.firstDay <= day);
  const run = runs[at];
  if (run && covers(run, day)) {
    const goesOn = covers(run, day + 1);
    const knownAt = goesOn ? lastReadOn(day) : run.measuredAt;
    if (knownAt > measuredAt) return run.value === value;
    const before = run.firstDay < day ? [{ ...run, measuredAt: lastReadOn(day - 1) }] : [];
    const after = goesOn ? [{ ...run, firstDay: day + 1 }] : [];
    runs.splice(at, 1, ...before, point, ...after);
  } else {
    runs.splice(at + 1, 0, point);
  }
  const place = runs.lastIndexOf(point);
  joinToPrevious(runs, place + 1);
  if (place > 0) joinToPrevious(runs, place);
  return true;
}

/** Makes a run and the one before it one, if they hold the same figure on days that touch. */
function joinToPrevious(runs: Run[], at: number): void {
  const previous = runs[at - 1];
  const run = runs[at];
  if (run && previous?.value === run.value && covers(previous, run.firstDay - 1)) {
    runs.splice(at - 1, 2, { ...run, firstDay: previous.firstDay });
  }
}
