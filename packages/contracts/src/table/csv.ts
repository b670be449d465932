import Papa from 'papaparse';
import { findHeader, type CsvHeader } from './csv-header';
import { tidyQuotes } from './csv-quotes';
import {
  columnsOf,
  MAX_TABLE_ROWS,
  TableError,
  tooManyRows,
  type Table,
  type TableRow,
  type TableShape,
} from './table';

const MAX_LINE_LENGTH = 50_000;
const MAX_COLUMNS = 256;

interface CsvRow<Column extends string> extends TableRow<Column> {
  /** How many cells it has, those that are not read included. */
  width: number;
  /** It has text past the header's last column. */
  overflows: boolean;
}

export function readCsv<Column extends string>(
  saved: string,
  shape: TableShape<Column>,
): Table<Column> {
  checkSize(saved);
  const text = saved.replace(/\r\n?/g, '\n');
  const header = findHeader(text, shape);
  const rows: CsvRow<Column>[] = [];
  const places = columnsOf(shape).map((column) => ({ column, at: header.columns.indexOf(column) }));
  forEachRecord(text.slice(header.end), header, (line, fields) => {
    const cells = {} as Record<Column, string>;
    for (const { column, at } of places) cells[column] = at < 0 ? '' : (fields[at] ?? '');
    const overflows = fields.slice(header.columns.length).some(hasText);
    rows.push({ line, cells, width: fields.length, overflows });
  });
  if (!text.endsWith('\n')) checkLastRow(rows, header);
  checkWidths(rows, header, shape.required);
  return { rows: rows.map(({ line, cells }) => ({ line, cells })), separator: header.separator };
}

/** Refuses a file that is too big before any memory goes on its cells. */
function checkSize(text: string): void {
  const lines = /[^\r\n]*(\r\n?|\n|$)/g;
  for (let line = 1, start = 0; start < text.length && lines.test(text); line++) {
    if (line > MAX_TABLE_ROWS + 1) throw tooManyRows(MAX_TABLE_ROWS);
    if (lines.lastIndex - start > MAX_LINE_LENGTH) {
      throw new TableError(`Row ${line} is over ${MAX_LINE_LENGTH} characters.`);
    }
    start = lines.lastIndex;
  }
}

const hasText = (field: string): boolean => field.trim() !== '';

/** Visits the records that are not empty. */
function forEachRecord(
  body: string,
  header: CsvHeader<string>,
  visit: (line: number, fields: string[]) => void,
): void {
  const { separator } = header;
  const csv = tidyQuotes(body, separator);
  let line = header.line;
  function step({ data: fields, errors }: Papa.ParseStepResult<string[]>): void {
    line += 1;
    if (errors.length > 0) {
      throw new TableError(
        `Row ${line}: a quotation mark is misplaced or never closed. The file may be cut off.`,
      );
    }
    if (fields.length > MAX_COLUMNS) {
      throw new TableError(`Row ${line} has over ${MAX_COLUMNS} cells.`);
    }
    if (fields.some(hasText)) visit(line, fields);
  }
  Papa.parse<string[]>(csv, { delimiter: separator, newline: '\n', step });
}

/** Typed rows may leave out their last cells. When only the final one does, the rest was lost. */
function checkLastRow(rows: CsvRow<string>[], { columns }: CsvHeader<string>): void {
  const short = rows.find(({ width }) => width < columns.length);
  if (short && short === rows.at(-1) && rows.length > 1) {
    throw new TableError(
      `Row ${short.line} stops after ${short.width} of ${columns.length} cells. ` +
        'The file looks cut off.',
    );
  }
}

/** An unquoted 2,175 shifts every later cell, so a row that is too wide is never trimmed. */
function checkWidths(
  rows: CsvRow<string>[],
  { columns }: CsvHeader<string>,
  required: readonly string[],
): void {
  const needed = Math.max(...required.map((column) => columns.indexOf(column))) + 1;
  const narrowest = rows.reduce((least, { width }) => Math.min(least, width), Infinity);
  for (const { line, width, overflows } of rows) {
    if (width < needed) {
      throw new TableError(`Row ${line} ends before its "${columns[needed - 1]}" cell.`);
    }
    if (overflows || width > Math.max(columns.length, narrowest)) {
      throw new TableError(
        `Row ${line} has ${width} cells, but the header has ${columns.length}. ` +
          'Put quotation marks around a cell that holds the separator, as in "2,175".',
      );
    }
  }
}
