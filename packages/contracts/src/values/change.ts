import { startOfUtcDay } from '../core';
import { exactSum, median } from './exact';
import type { Change } from './schemas';
import type { Vote } from './vote';

/**
 * Today's median against an earlier day's, over only the lists that were read on both days, so
 * that a list coming or going is never a move. Null where there is no such list.
 */
export function changeSince<V extends Vote>(
  votes: readonly V[],
  earlierOf: (vote: V) => number | null | undefined,
  now: number,
): Change | null {
  const today = startOfUtcDay(now);
  const before: number[] = [];
  const after: number[] = [];
  for (const vote of votes) {
    const earlier = earlierOf(vote);
    if (earlier == null || vote.measuredAt < today) continue;
    before.push(earlier);
    after.push(vote.value);
  }
  return before.length > 0 ? changeBetween(median(before), median(after)) : null;
}

function changeBetween(from: number, to: number): Change {
  if (from === to) return { abs: 0, pct: 0, from };
  const abs = exactSum(to, -from);
  // Division's noise sits past the 14th digit, so a move of just 10% comes out as 10.
  const pct = from === 0 ? null : Number(((abs / from) * 100).toPrecision(14));
  return { abs, pct, from };
}
