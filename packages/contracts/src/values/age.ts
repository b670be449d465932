import { HOUR } from '../core';

export type Age = 'fresh' | 'aging' | 'old';

/** A list's figure counts towards the consensus for this long, the last instant included. */
export const COUNTING_WINDOW = 72 * HOUR;

export function ageOf(measuredAt: number | string, now: number): Age {
  const elapsed = now - new Date(measuredAt).getTime();
  if (elapsed < 6 * HOUR) return 'fresh';
  return elapsed <= 24 * HOUR ? 'aging' : 'old';
}
