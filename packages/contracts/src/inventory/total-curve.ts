import { DAY, utcDate } from '../core';
import { type BatchPoint, CURVE_DAYS, type DailyPoint, type HistoryBatch } from '../values';
import { createTally } from './tally';
import type { Holding } from './holdings';

export interface TotalCurve {
  /** Empty if no holding has any history. */
  points: Omit<DailyPoint, 'itemId'>[];
  /** How many holdings are in none of the points. */
  leftOut: number;
}

interface Series {
  quantity: number;
  points: readonly BatchPoint[];
  /** How many days were measured. */
  length: number;
}

const DAYS = Array.from({ length: CURVE_DAYS }, (_, day) => day);

/**
 * What today's quantities were worth on each day. Every point covers the same items, so a day on
 * which one of them was not measured is a gap, never a dip.
 */
export function totalCurve(holdings: readonly Holding[], history: HistoryBatch): TotalCurve {
  const { counted, measuredDays } = chooseSeries(
    holdings.map(({ itemId, quantity }) => {
      const points = history.items[itemId] ?? [];
      return { quantity, points, length: points.filter((point) => point !== null).length };
    }),
  );
  const points = (counted.length > 0 ? DAYS : []).map((day) => ({
    date: utcDate(Date.parse(history.firstDate) + day * DAY),
    ...(measuredDays.includes(day) ? sumDay(counted, day) : { value: null, low: null, high: null }),
  }));
  return { points, leftOut: holdings.length - counted.length };
}

/** One newly listed item would blank the month, so none may cost the curve over half its days. */
function chooseSeries(all: Series[]) {
  const fullestFirst = all.sort((a, b) => b.length - a.length);
  const fewestDays = Math.max(1, (fullestFirst[0]?.length ?? 0) / 2);
  const counted: Series[] = [];
  let measuredDays = DAYS;
  for (const series of fullestFirst) {
    const shared = measuredDays.filter((day) => series.points[day] != null);
    if (shared.length < fewestDays) continue;
    measuredDays = shared;
    counted.push(series);
  }
  return { counted, measuredDays };
}

function sumDay(counted: readonly Series[], day: number) {
  const [agreed, lows, highs] = [createTally(), createTally(), createTally()];
  for (const { points, quantity } of counted) {
    const point = points[day];
    if (typeof point === 'number') agreed.add(point, quantity);
    else if (point) {
      lows.add(point[0], quantity);
      highs.add(point[1], quantity);
    }
  }
  const base = agreed.total();
  const [low, high] = [base.plus(lows.total()).toNumber(), base.plus(highs.total()).toNumber()];
  return { value: low === high ? low : null, low, high };
}
