import { plural } from '@evenhand/contracts';
import { isMeasured, type CurvePoint } from './curve';
import type { Format } from './format';

/** What a day held, and what the lists' spread adds to that. */
export function describeDay({ value, low, high }: CurvePoint, format: Format) {
  if (low === null || high === null) {
    return { figure: value === null ? 'Not measured' : format.full(value), note: null };
  }
  const range = format.range(low, high);
  if (value === null) return { figure: range, note: 'sources disagree' };
  return {
    figure: format.full(value),
    note: Number(low) === Number(high) ? null : `lists ${range}`,
  };
}

/** The whole curve in words, for someone who cannot see it. */
export function describeCurve(points: readonly CurvePoint[], format: Format): string {
  const measured = points.filter(isMeasured);
  const said = (point: CurvePoint) =>
    `${describeDay(point, format).figure} on ${format.utcDay(point.date)}`;
  const ends = measured.filter((_, at) => at === 0 || at === measured.length - 1).map(said);
  const byValue = measured
    .filter((point) => point.value !== null)
    .sort((a, b) => Number(a.value) - Number(b.value));
  const [lowest, highest] = [byValue[0], byValue.at(-1)];
  const missing = points.length - measured.length;
  const disputed = measured.length - byValue.length;

  const sentences = [`${ends.length > 1 ? 'From' : 'Only'} ${ends.join(' to ')}`];
  if (lowest && highest && Number(lowest.value) < Number(highest.value)) {
    sentences.push(`Lowest ${said(lowest)}, highest ${said(highest)}`);
  }
  if (missing > 0) sentences.push(`${plural(missing, 'day')} not measured`);
  if (disputed > 0) sentences.push(`Sources disagreed on ${plural(disputed, 'day')}`);
  return `${sentences.join('. ')}.`;
}
