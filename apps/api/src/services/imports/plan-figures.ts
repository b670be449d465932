import { DAY } from '@evenhand/contracts';
import type { PriceMove } from '../../db/schema/imports';
import { seriesOf, type ListFigures } from '../values/figure-store';
import { addMeasurement, dayOf } from '../values/runs';
import type { Entry } from './link';
import type { ListRecord } from './records';

/** The last measurement of each day that a reading covers, oldest first. */
export function readTimesOf(records: readonly ListRecord[]): number[] {
  const times = new Set<number>();
  for (const { forms } of records) {
    for (const series of forms.values()) for (const { measuredAt } of series) times.add(measuredAt);
  }
  return lastOfEachDay([...times]);
}

const byDay = (times: number[]) => new Map(times.map((at) => [dayOf(at), at]));

export const lastOfEachDay = (times: number[]): number[] => [
  ...byDay(times.toSorted((a, b) => a - b)).values(),
];

/** Adds a reading's measurements to the list's figures in memory, and tells what they changed. */
export function addEntries(
  figures: ListFigures,
  entries: readonly Entry[],
  times: { stored: number[]; read: number[] },
) {
  const reads = byDay([...times.read, ...times.stored]);
  const lastReadOn = (day: number) => reads.get(day) ?? day * DAY;
  const outcome = {
    changed: 0,
    /** Measurements left out because a later one on their day says otherwise. */
    overtaken: 0,
    /** One for each figure that had a price before, moved or not. */
    moves: [] as PriceMove[],
  };
  for (const { record, listing } of entries) {
    for (const [form, measurements] of record.forms) {
      const { runs } = seriesOf(figures, listing.number, form);
      const before = runs.at(-1)?.value;
      const newest = measurements.at(-1);
      const day = dayOf(newest?.measuredAt ?? 0);
      const previous = (runs.findLast((run) => run.firstDay <= day) ?? runs[0])?.value;
      if (previous)
        outcome.moves.push({ name: record.name, form, from: previous, to: newest?.value ?? null });
      for (const seen of measurements)
        if (!addMeasurement(runs, seen, lastReadOn)) outcome.overtaken += 1;
      if (runs.at(-1)?.value !== before) outcome.changed += 1;
    }
  }
  return outcome;
}
