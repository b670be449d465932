import { furtherApart, median } from './exact';
import type { DailyPoint } from './schemas';

const DISPUTE_SHARE = 0.15;
const AGREEMENT_SHARE = 0.075;

export const agrees = (value: number, middle: number): boolean =>
  !furtherApart(value, middle, AGREEMENT_SHARE, middle);

/** What one or more independent figures say together. */
export function consensusOf(values: readonly number[]) {
  const middle = median(values);
  const low = Math.min(...values);
  const high = Math.max(...values);
  const disputed = furtherApart(low, high, DISPUTE_SHARE, middle);
  const agreed = !disputed || values.filter((v) => agrees(v, middle)).length * 2 > values.length;
  return { consensus: agreed ? middle : null, low, high, disputed };
}

/** A day on the curve, from the figure of each voting list that was read on that day. */
export function dayPoint(values: readonly number[]): Pick<DailyPoint, 'value' | 'low' | 'high'> {
  if (values.length === 0) return { value: null, low: null, high: null };
  const { consensus, low, high } = consensusOf(values);
  return { value: consensus, low, high };
}
