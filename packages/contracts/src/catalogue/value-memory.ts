import { startOfUtcDay } from '../core';
import { COUNTING_WINDOW, type ItemValue } from '../values';
import { countWhile, once } from './columns';
import type { ListReader } from './list-columns';

/**
 * Gives the values, by row, that have been reconciled and still hold at `now`. Time changes a value
 * only when one of its readings stops counting, or stops being today's.
 */
export function valueMemory(voters: readonly ListReader[]) {
  const times = once(() => voters.flatMap((voter) => voter.times).sort((a, b) => a - b));
  const readBefore = (instant: number) => countWhile(times(), (at) => at < instant);
  const values = new Map<number, ItemValue>();
  let last = { now: NaN, agedOut: 0, beforeToday: 0 };

  return (now: number): Map<number, ItemValue> => {
    if (now === last.now) return values;
    const agedOut = readBefore(now - COUNTING_WINDOW);
    const beforeToday = readBefore(startOfUtcDay(now));
    if (agedOut !== last.agedOut || beforeToday !== last.beforeToday) values.clear();
    last = { now, agedOut, beforeToday };
    return values;
  };
}
