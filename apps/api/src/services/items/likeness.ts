import { nameKey } from './names';

function letterPairs(name: string): Set<string> {
  const key = ` ${nameKey(name)} `;
  const pairs = new Set<string>();
  for (let at = 0; at < key.length - 1; at++) pairs.add(key.slice(at, at + 2));
  return pairs;
}

/** Dice's coefficient: 1 for sets that are equal, 0 for sets that share nothing. */
const overlap = (shared: number, a: number, b: number): number => (2 * shared) / (a + b);

export function likeness(a: string, b: string): number {
  const [first, second] = [letterPairs(a), letterPairs(b)];
  return overlap([...first].filter((pair) => second.has(pair)).length, first.size, second.size);
}

/** Indexes many named things, to find those whose likeness to a name is `least` or more. */
export function likenessIndex<T extends { name: string }>(things: readonly T[], least: number) {
  type Indexed = { thing: T; at: number; size: number };
  const holders = new Map<string, Indexed[]>();
  things.forEach((thing, at) => {
    const pairs = letterPairs(thing.name);
    const indexed = { thing, at, size: pairs.size };
    for (const pair of pairs) {
      const others = holders.get(pair);
      if (others) others.push(indexed);
      else holders.set(pair, [indexed]);
    }
  });

  return (name: string): { thing: T; likeness: number }[] => {
    const pairs = letterPairs(name);
    // With fewer pairs in common, not even a name that has no others is alike enough.
    const fewest = Math.max(1, Math.floor((least * pairs.size) / (2 - least)));
    const shared = new Uint8Array(things.length);
    const close: Indexed[] = [];
    for (const pair of pairs) {
      for (const holder of holders.get(pair) ?? []) {
        const count = (shared[holder.at] ?? 0) + 1;
        shared[holder.at] = count;
        if (count === fewest) close.push(holder);
      }
    }
    return close
      .map(({ thing, at, size }) => ({
        thing,
        likeness: overlap(shared[at] ?? 0, pairs.size, size),
      }))
      .filter((found) => found.likeness >= least);
  };
}
