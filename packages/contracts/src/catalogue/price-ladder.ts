import { COUNTING_WINDOW } from '../values';
import { countWhile } from './columns';
import type { ListReader } from './list-columns';

interface Rung {
  row: number;
  price: number;
}

/** Finds rows by price without reconciling them. Its medians are doubles, good for order only. */
export function priceLadder(voters: readonly ListReader[], rowCount: () => number) {
  const times = voters.flatMap((voter) => voter.times);
  let ladder: { counting: number; rungs: Rung[] } | undefined;

  function rungsAt(now: number): Rung[] {
    const since = now - COUNTING_WINDOW;
    // The order changes only when another reading ages out.
    const counting = times.filter((at) => at >= since).length;
    if (ladder?.counting !== counting)
      ladder = { counting, rungs: build(voters, rowCount(), since) };
    return ladder.rungs;
  }

  return function* rowsBetween(low: number, high: number, now: number): Generator<number> {
    const rungs = rungsAt(now);
    const middle = (low + high) / 2;
    let up = countWhile(rungs, (rung) => rung.price < middle);
    let down = up - 1;
    for (;;) {
      const above = (rungs[up]?.price ?? Infinity) - middle;
      const below = middle - (rungs[down]?.price ?? -Infinity);
      const next = above <= below ? rungs[up++] : rungs[down--];
      if (!next || next.price < low || next.price > high) return;
      yield next.row;
    }
  };
}

function build(voters: readonly ListReader[], rowCount: number, since: number): Rung[] {
  const rungs: Rung[] = [];
  for (let row = 0; row < rowCount; row++) {
    const figures: number[] = [];
    for (const { valueAt, timeAt } of voters) {
      const value = valueAt(row);
      if (value !== undefined && timeAt(row) >= since) figures.push(value);
    }
    const { length } = figures;
    if (length > 2) figures.sort((a, b) => a - b);
    const price = ((figures[(length - 1) >> 1] ?? 0) + (figures[length >> 1] ?? 0)) / 2;
    if (length > 0) rungs.push({ row, price });
  }
  return rungs.sort((a, b) => a.price - b.price);
}
