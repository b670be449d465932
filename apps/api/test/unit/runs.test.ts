import { DAY, HOUR } from '@evenhand/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMeasurement, covers, dayOf } from '../../src/services/values/runs';

const DAYS = 8;
const measurement = fc.record({
  value: fc.constantFrom(1, 2, null),
  measuredAt: fc.nat(DAYS * 3 - 1).map((third) => DAY + third * 8 * HOUR),
});

test("in any order, runs hold each day's last figure and nothing else, in the fewest rows", () => {
  const property = fc.property(
    fc.array(measurement, { maxLength: 40, size: 'max' }),
    (measurements) => {
      const runs = [];
      const days = new Map();
      for (const seen of measurements) {
        addMeasurement(runs, seen, (day) => days.get(day).measuredAt);
        const day = dayOf(seen.measuredAt);
        if (seen.measuredAt >= (days.get(day)?.measuredAt ?? 0)) days.set(day, seen);
      }
      let starts = 0;
      for (let day = 0; day <= DAYS + 1; day++) {
        const held = runs.filter((run) => covers(run, day)).map(({ value }) => value);
        expect(held).toEqual(days.has(day) ? [days.get(day).value] : []);
        if (days.has(day) && days.get(day).value !== days.get(day - 1)?.value) starts += 1;
      }
      expect(runs).toHaveLength(starts);
      for (const { measuredAt } of runs)
        expect(measuredAt).toBe(days.get(dayOf(measuredAt)).measuredAt);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
