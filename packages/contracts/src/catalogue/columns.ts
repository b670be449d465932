interface Pooled<T> {
  values: T[];
  cells: string;
}

export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

export function writeCells(cells: readonly (number | string)[]): string {
  let end = cells.length;
  while (cells[end - 1] === '') end -= 1;
  return cells.slice(0, end).join(',');
}

export function readCells(text: string): (row: number) => string {
  let cells: string[] | undefined;
  return (row) => (cells ??= text.split(','))[row] ?? '';
}

/** A row that is `undefined` is never read back, so it takes the shortest cell. */
export function writePooled<T>(
  rows: readonly (T | undefined)[],
  keyOf: (value: T) => unknown = (value) => value,
): Pooled<T> {
  const pool = new Map<unknown, { value: T; uses: number; cell: number | '' }>();
  const entries = rows.map((value) => {
    if (value === undefined) return undefined;
    const key = keyOf(value);
    let entry = pool.get(key);
    if (!entry) pool.set(key, (entry = { value, uses: 0, cell: '' }));
    entry.uses += 1;
    return entry;
  });
  const byUse = [...pool.values()].sort((a, b) => b.uses - a.uses);
  byUse.forEach((entry, at) => (entry.cell = at || ''));
  return {
    values: byUse.map((entry) => entry.value),
    cells: writeCells(entries.map((entry) => entry?.cell ?? '')),
  };
}

export function readPooled<T>({ values, cells }: Pooled<T>, otherwise: T): (row: number) => T {
  const cellAt = readCells(cells);
  return (row) => values[Number(cellAt(row))] ?? otherwise;
}

/** By bisection, how many rows pass a test that all of them fail from some row on. */
export function countWhile<T>(rows: readonly T[], passes: (row: T) => boolean): number {
  let start = 0;
  for (let end = rows.length; start < end;) {
    const at = (start + end) >> 1;
    const row = rows[at];
    if (row !== undefined && passes(row)) start = at + 1;
    else end = at;
  }
  return start;
}
