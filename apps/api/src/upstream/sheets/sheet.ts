import {
  foldName,
  MAX_TABLE_ROWS,
  quoteCell,
  readTable,
  TableError,
  type Table,
  type TableRow,
  type TableShape,
} from '@evenhand/contracts';
import { checkJsonSize } from '../../lib/json-size';
import { Problem } from '../../lib/problem';
import { MAX_LENGTH } from '../fields';

/** Reads a sheet with `read`, and gives any fault in it as a `Problem`. */
export function readSheet<const Column extends string, Result>(
  text: string,
  shape: TableShape<Column>,
  read: (table: Table<Column>) => Result,
): Result {
  checkJsonSize(text, 'The file', shape.maxRows ?? MAX_TABLE_ROWS);
  try {
    return read(readTable(text, shape));
  } catch (error) {
    throw error instanceof TableError ? new Problem('invalid', error.message) : error;
  }
}

/** Maps the rows, and names the row in any fault. */
export function mapRows<Column extends string, Result>(
  table: Table<Column>,
  read: (row: TableRow<Column>) => Result,
): Result[] {
  return table.rows.map((row) => {
    try {
      return read(row);
    } catch (error) {
      throw error instanceof TableError
        ? new TableError(`Row ${row.line}: ${error.message}`)
        : error;
    }
  });
}

/** A cell within its length limit, or undefined if it is empty. */
export function optionalCell(text: string, field: keyof typeof MAX_LENGTH): string | undefined {
  if (text.length <= MAX_LENGTH[field]) return text || undefined;
  throw new TableError(`the ${field} ${quoteCell(text)} is over ${MAX_LENGTH[field]} characters.`);
}

export function requiredCell(text: string, field: keyof typeof MAX_LENGTH): string {
  if (!optionalCell(text, field)) throw new TableError(`the ${field} is empty.`);
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(text)) {
    throw new TableError(`the ${field} is the spreadsheet error ${text}`);
  }
  if (foldName(text)) return text;
  throw new TableError(`the ${field} ${quoteCell(text)} has no letter or digit.`);
}
