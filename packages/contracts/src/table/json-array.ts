import {
  columnFinder,
  columnsOf,
  MAX_TABLE_ROWS,
  TableError,
  tooManyRows,
  type Table,
  type TableShape,
} from './table';

export function readJsonArray<Column extends string>(
  text: string,
  shape: TableShape<Column>,
): Table<Column> {
  const columns = columnsOf(shape);
  const findColumn = columnFinder(shape);
  const blank = Object.fromEntries(columns.map((column) => [column, ''])) as Record<Column, string>;
  const seen = new Set<Column>();

  const rows = parseArray(text).map((entry, at) => {
    const line = at + 1;
    if (typeof entry !== 'object' || entry === null || Array.isArray(entry)) {
      throw new TableError(`Row ${line} is not an object with ${shape.required.join(' and ')}.`);
    }
    const cells = { ...blank };
    for (const [key, value] of Object.entries(entry)) {
      const column = findColumn(key);
      if (!column) continue;
      const parts: unknown[] =
        Array.isArray(value) && shape.lists?.includes(column) ? value : [value];
      if (parts.some((part) => typeof part === 'object' && part !== null)) {
        throw new TableError(`Row ${line}: the ${column} must be text or a number.`);
      }
      cells[column] = parts.join(',');
      seen.add(column);
    }
    return { line, cells };
  });

  const missing = shape.required.find((column) => !seen.has(column));
  if (missing && rows.length > 0) throw new TableError(`No row has a "${missing}" field.`);
  return { rows, separator: null };
}

function parseArray(text: string): unknown[] {
  let parsed: unknown;
  try {
    parsed = JSON.parse(text.trim());
  } catch (cause) {
    const detail = cause instanceof Error ? cause.message : cause;
    throw new TableError(`The JSON is cut off or malformed: ${detail}`);
  }
  if (!Array.isArray(parsed)) throw new TableError('The JSON must be an array of rows.');
  if (parsed.length > MAX_TABLE_ROWS) throw tooManyRows(MAX_TABLE_ROWS);
  return parsed;
}
