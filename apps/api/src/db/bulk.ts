import { getTableColumns, sql, type SQL, type SQLChunk } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './client';

const ROWS_PER_STATEMENT = 20_000;

type Row<T extends PgTable> = T['$inferSelect'];

/** Rows as one JSON array per column, which is many times quicker than a parameter per cell. */
function* batches(table: PgTable, rows: readonly Record<string, unknown>[], keys?: string[]) {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => keys?.includes(key) ?? true,
  );
  const names = columns.map(([key]) => sql.identifier(key));
  const typed = columns.map(
    ([key, column]) => sql`${sql.identifier(key)}::${sql.raw(column.getSQLType())}`,
  );
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    const batch = rows.slice(at, at + ROWS_PER_STATEMENT);
    const arrays = columns.map(([key, column]) => {
      const cells = batch.map((row) =>
        row[key] == null ? null : column.mapToDriverValue(row[key]),
      );
      return sql`json_array_elements_text(${JSON.stringify(cells)})`;
    });
    yield sql`select ${commas(typed)} from rows from (${commas(arrays)}) as given(${commas(names)})`;
  }
}

const commas = (parts: SQLChunk[]) => sql.join(parts, sql`, `);

export async function insertRows<T extends PgTable>(
  db: Database,
  table: T,
  rows: readonly Row<T>[],
) {
  for (const batch of batches(table, rows)) await db.insert(table).select(batch);
}

/** Deletes the rows that equal one of `rows` in the `keys` columns. */
export async function deleteRows<T extends PgTable, K extends keyof Row<T> & string>(
  db: Database,
  table: T,
  keys: K[],
  rows: readonly Pick<Row<T>, K>[],
) {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key]) => keys.includes(key as K))
    .map(([, column]) => column);
  for (const batch of batches(table, rows, keys)) {
    await db.delete(table).where(sql`(${commas(columns)}) in (${batch})`);
  }
}

/**
 * Reads many rows, in no order, as one JSON array per column: several times quicker than having
 * the driver parse each cell. Only for tables whose values JSON can hold, so none with timestamps.
 */
export async function selectRows<T extends PgTable>(
  db: Database,
  table: T,
  where: SQL | undefined,
): Promise<Row<T>[]> {
  const arrays = Object.entries(getTableColumns(table)).map(
    ([key, column]) => [key, sql<unknown[] | null>`json_agg(${column})`] as const,
  );
  const [columns = {}] = await db
    .select(Object.fromEntries(arrays))
    .from(table as PgTable)
    .where(where);
  const rows: Record<string, unknown>[] = [];
  for (const [key, cells] of Object.entries(columns)) {
    cells?.forEach((cell, at) => ((rows[at] ??= { ...columns })[key] = cell));
  }
  return rows;
}
