import { cleanText } from './clean-text';
import { readCsv } from './csv';
import { readJsonArray } from './json-array';
import {
  columnsOf,
  MAX_TABLE_ROWS,
  TableError,
  tooManyRows,
  type Table,
  type TableShape,
} from './table';

const MAX_CELL_LENGTH = 2000;
// A title such as "[Updated] Pet values" also starts with a bracket.
const JSON_START = /^\s*(\{\s*["}]|\[\s*([[{"\]]|null|$))/;
const CODE_START = /^\s*(```|\/\/.*[\r\n]+\[)/;
const WEB_PAGE_START = /^\s*<(!doctype|html|head|body|\?xml)/i;

/** Reads CSV as people save it, or a JSON array of objects. Throws a `TableError`. */
export function readTable<const Column extends string>(
  text: string,
  shape: TableShape<Column>,
): Table<Column> {
  if (!text.trim()) throw new TableError('The file is empty.');
  if (WEB_PAGE_START.test(text)) {
    throw new TableError('This is a web page, not a table. Export or publish the sheet as CSV.');
  }
  if (CODE_START.test(text)) {
    throw new TableError('The file starts with a code fence or a comment. Remove it.');
  }
  const table = JSON_START.test(text) ? readJsonArray(text, shape) : readCsv(text, shape);
  const { maxRows = MAX_TABLE_ROWS, lists = [] } = shape;
  if (table.rows.length === 0) throw new TableError('The file has no rows.');
  if (table.rows.length > maxRows) throw tooManyRows(maxRows);

  const columns = columnsOf(shape);
  for (const { line, cells } of table.rows) {
    for (const column of columns) {
      const cell = cells[column];
      if (cell.length > MAX_CELL_LENGTH) {
        throw new TableError(`Row ${line}: the ${column} is over ${MAX_CELL_LENGTH} characters.`);
      }
      if (cell) cells[column] = cleanText(lists.includes(column) ? cell.replace(/\n/g, ',') : cell);
    }
  }
  return table;
}
