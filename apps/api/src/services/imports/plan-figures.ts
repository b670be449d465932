import { DAY, plural } from '@evenhand/contracts';
import type { PriceMove } from '../../db/schema/imports';
import type { SourceRow } from '../../db/schema/sources';
import { seriesOf, type ListFigures } from '../values/figure-store';
import { addMeasurement, dayOf, type Measurement, type Run } from '../values/runs';
import { FROZEN_NOTICE, isFrozen, shortList } from './guards';
import type { Entry } from './link';
import type { ReadTimes, Warn } from './records';

interface Setting {
  source: SourceRow;
  polled: boolean;
  figures: ListFigures;
  times: ReadTimes;
}

/** Where a day has several times, the one that comes last in the array stays. */
const byDay = (times: number[]) => new Map(times.map((at) => [dayOf(at), at]));

/** Adds a reading's measurements to the list's `figures` in memory, and tells what they changed. */
export function planFigures(entries: readonly Entry[], setting: Setting, warn: Warn) {
  const { source, polled, figures, times } = setting;
  if (times.newest >= Number(source.measuredAt)) warn(shortList(entries.length, source, figures));

  const allTimes = [...times.all, ...source.readTimes];
  const reads = byDay(allTimes);
  const lastReadOn = (day: number) => reads.get(day) ?? day * DAY;
  const { changed, overtaken, moves } = addEntries(figures, entries, lastReadOn);
  if (overtaken > 0) {
    warn(
      `Left out ${plural(overtaken, 'row')} for which a later figure is known on that day. ` +
        'To correct a day, give the row a later time.',
    );
  }

  const frozen = polled && changed === 0 && isFrozen(source, times.newest);
  if (frozen) warn(FROZEN_NOTICE);
  const lastOfEachDay = [...byDay(allTimes.sort((a, b) => a - b)).values()];
  return { figures, changed, moves, frozen, readTimes: frozen ? source.readTimes : lastOfEachDay };
}

function addEntries(
  figures: ListFigures,
  entries: readonly Entry[],
  lastReadOn: (day: number) => number,
) {
  let changed = 0;
  let overtaken = 0;
  /** One for each figure that had a price before, moved or not. */
  const moves: PriceMove[] = [];
  for (const { record, listing } of entries) {
    record.forms.forEach((measurements, form) => {
      const { runs } = seriesOf(figures, listing.number, form);
      const latest = runs.at(-1)?.value;
      const newest = measurements.at(-1);
      const from = newest && priceBefore(newest, runs);
      if (from) moves.push({ name: record.name, form, from, to: newest.value });
      for (const seen of measurements) {
        if (!addMeasurement(runs, seen, lastReadOn)) overtaken += 1;
      }
      if (runs.at(-1)?.value !== latest) changed += 1;
    });
  }
  return { changed, overtaken, moves };
}

/** What stood on a measurement's day. One from before the list's history is held up to its start. */
function priceBefore({ measuredAt }: Measurement, runs: Run[]): number | null | undefined {
  const day = dayOf(measuredAt);
  return (runs.findLast((run) => run.firstDay <= day) ?? runs[0])?.value;
}
