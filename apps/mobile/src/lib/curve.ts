import { DAY, utcDate } from '@evenhand/contracts';
import type { Figure } from './format';

/** All null: not measured. A null `value` with `low` and `high`: the lists did not agree. */
export interface CurvePoint {
  date: string;
  value: Figure | null;
  low: Figure | null;
  high: Figure | null;
}

interface Spread {
  top: number;
  bottom: number;
}

/** A day's place in the plot, in pixels from its top left. */
export interface Mark {
  day: number;
  x: number;
  y: number | null;
  spread: Spread | null;
}

export type CurveLayout = NonNullable<ReturnType<typeof layOutCurve>>;

const INSET = 10;
const SHORTEST_BAR = 4;
/** The scale leaves out a list this many times off the line, which it would flatten. */
const BAND_REACH = 2;

export const isMeasured = (point: CurvePoint): boolean =>
  point.value !== null || point.low !== null;

/** As many days, ending today. The days since a saved curve was read are gaps like any other. */
export function upToToday(points: readonly CurvePoint[], now: number): CurvePoint[] {
  return points.map((_, day) => {
    const date = utcDate(now - (points.length - 1 - day) * DAY);
    return (
      points.find((point) => point.date === date) ?? { date, value: null, low: null, high: null }
    );
  });
}

const numbers = (figures: (Figure | null)[]) =>
  figures.filter((figure) => figure !== null).map(Number);

function scaleOf(points: readonly CurvePoint[]) {
  const drawn = numbers(
    points.flatMap(({ value, low, high }) => (value === null ? [low, high] : [value])),
  );
  const floor = Math.min(...drawn) / BAND_REACH;
  const ceiling = Math.max(...drawn) * BAND_REACH;
  const nearby = numbers(points.flatMap(({ low, high }) => [low, high])).filter(
    (end) => end >= floor && end <= ceiling,
  );
  return { min: Math.min(...drawn, ...nearby), max: Math.max(...drawn, ...nearby) };
}

/** Runs of days with a value. Nothing is ever drawn from one run to the next. */
function runsOf(marks: readonly Mark[]): Mark[][] {
  const runs: Mark[][] = [[]];
  for (const mark of marks) {
    if (mark.y === null) runs.push([]);
    else runs.at(-1)?.push(mark);
  }
  return runs.filter((run) => run.length > 0);
}

/** A range far narrower than the scale still shows. */
function visible({ top, bottom }: Spread): Spread {
  const extra = Math.max(0, SHORTEST_BAR - (bottom - top)) / 2;
  return { top: top - extra, bottom: bottom + extra };
}

/** Gives each day an equal column. Null when no day was measured. */
export function layOutCurve(points: readonly CurvePoint[], width: number, height: number) {
  if (!points.some(isMeasured)) return null;
  const { min, max } = scaleOf(points);
  const column = width / points.length;

  function yOf(figure: Figure): number {
    const value = Number(figure);
    if (value > max) return 0;
    if (value < min) return height;
    return INSET + (max === min ? 0.5 : (max - value) / (max - min)) * (height - 2 * INSET);
  }

  const marks = points.map(({ value, low, high }, day): Mark => ({
    day,
    x: (day + 0.5) * column,
    y: value === null ? null : yOf(value),
    spread: low === null || high === null ? null : { top: yOf(high), bottom: yOf(low) },
  }));
  const runs = runsOf(marks);
  return {
    width,
    height,
    column,
    marks,
    lines: runs.filter((run) => run.length > 1),
    dots: runs.filter((run) => run.length === 1).flat(),
    bars: marks.flatMap(({ spread, ...mark }) =>
      mark.y === null && spread ? { ...mark, spread: visible(spread) } : [],
    ),
    gaps: marks.filter((mark) => mark.y === null && !mark.spread),
    levels: [...new Set([max, min])].map((value) => ({ value, y: yOf(value) })),
  };
}
