import { getTableColumns, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './client';

// Rows travel as one JSON array for each column, which is many times quicker than having the
// driver handle each cell. So these are only for tables whose values JSON can hold: no timestamps.

const ROWS_PER_STATEMENT = 20_000;

type Row<T extends PgTable> = T['$inferSelect'];
type Key<T extends PgTable> = keyof Row<T> & string;

const commas = (parts: SQLChunk[]) => sql.join(parts, sql`, `);

/** The columns with these keys, or all of them, in the table's order. */
const columnsOf = (table: PgTable, keys?: string[]) =>
  Object.entries(getTableColumns(table))
    .filter(([key]) => keys?.includes(key) ?? true)
    .map(([key, column]) => ({ key, column }));

/** Rows that all differ from each other, as a few `select` statements. */
function* batches(table: PgTable, rows: readonly Record<string, unknown>[], keys?: string[]) {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    const batch = rows.slice(at, at + ROWS_PER_STATEMENT);
    const columns = columnsOf(table, keys).map(({ key, column }) => {
      const cells = batch.map((row) => row[key]);
      return sql`${cellsOf(column, cells)}::${sql.raw(column.getSQLType())}`;
    });
    yield sql`select ${commas(columns)}`;
  }
}

/** A column's cells as a set, or as one value where they are all the same. */
function cellsOf(column: PgColumn, cells: unknown[]): SQL {
  const encode = (cell: unknown) => (cell == null ? null : column.mapToDriverValue(cell));
  return cells.every((cell) => cell === cells[0])
    ? sql`${encode(cells[0])}`
    : sql`json_array_elements_text(${JSON.stringify(cells.map(encode))})`;
}

export async function insertRows<T extends PgTable>(
  db: Database,
  table: T,
  rows: readonly Row<T>[],
) {
  for (const batch of batches(table, rows)) await db.insert(table).select(batch);
}

/** Deletes the rows that equal one of `rows` in the `keys` columns. */
export async function deleteRows<T extends PgTable, K extends Key<T>>(
  db: Database,
  table: T,
  keys: K[],
  rows: readonly Pick<Row<T>, K>[],
) {
  const columns = columnsOf(table, keys).map(({ column }) => column);
  for (const batch of batches(table, rows, keys)) {
    await db.delete(table).where(sql`(${commas(columns)}) in (${batch})`);
  }
}

/** Reads many rows, in no order, with all of their columns or only the `keys`. */
export async function selectRows<T extends PgTable, K extends Key<T> = Key<T>>(
  db: Database,
  table: T,
  where: SQL | undefined,
  keys?: K[],
): Promise<Pick<Row<T>, K>[]> {
  const arrays = columnsOf(table, keys).map(
    ({ key, column }) => [key, sql<unknown[] | null>`json_agg(${column})`] as const,
  );
  const [columns = {}] = await db
    .select(Object.fromEntries(arrays))
    .from(table as PgTable)
    .where(where);
  // Copies of one object share its shape, which makes filling them in quick.
  const rows =
    Object.values(columns)[0]?.map((): Record<string, unknown> => ({ ...columns })) ?? [];
  for (const [key, cells] of Object.entries(columns)) {
    rows.forEach((row, at) => (row[key] = cells?.[at]));
  }
  return rows as Pick<Row<T>, K>[];
}
