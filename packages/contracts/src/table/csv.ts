import Papa from 'papaparse';
import { findHeader, type CsvHeader } from './csv-header';
import {
  columnsOf,
  MAX_TABLE_ROWS,
  TableError,
  tooManyRows,
  type Table,
  type TableShape,
} from './table';

const MAX_LINE_LENGTH = 50_000;
const MAX_COLUMNS = 256;

interface CsvRecord {
  line: number;
  fields: string[];
}

export function readCsv<Column extends string>(
  saved: string,
  shape: TableShape<Column>,
): Table<Column> {
  checkSize(saved);
  const text = saved.replace(/\r\n?/g, '\n');
  const header = findHeader(text, shape);
  const records = parseRecords(text.slice(header.end), header);
  if (!text.endsWith('\n')) checkLastRecord(records, header);
  checkWidths(records, header, shape.required);

  const places = columnsOf(shape).map((column) => ({ column, at: header.columns.indexOf(column) }));
  const rows = records.map(({ line, fields }) => {
    const cells = {} as Record<Column, string>;
    for (const { column, at } of places) cells[column] = at < 0 ? '' : (fields[at] ?? '');
    return { line, cells };
  });
  return { rows, separator: header.separator };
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

function parseRecords(body: string, header: CsvHeader<string>): CsvRecord[] {
  const { separator } = header;
  // People type a space after the separator, and CSV only opens a quote straight after it.
  const spacedQuote = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*){0,1000}")`, 'gm');
  const csv = body.includes(' "') ? body.replace(spacedQuote, '$1$2') : body;
  const records: CsvRecord[] = [];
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
    if (fields.some(hasText)) records.push({ line, fields });
  }
  Papa.parse<string[]>(csv, { delimiter: separator, newline: '\n', step });
  return records;
}

/** Typed rows may leave out their last cells. When only the final one does, the rest was lost. */
function checkLastRecord(records: CsvRecord[], { columns }: CsvHeader<string>): void {
  const short = records.find(({ fields }) => fields.length < columns.length);
  if (short && short === records.at(-1) && records.length > 1) {
    throw new TableError(
      `Row ${short.line} stops after ${short.fields.length} of ${columns.length} cells. ` +
        'The file looks cut off.',
    );
  }
}

/** An unquoted 2,175 shifts every later cell, so a row that is too wide is never trimmed. */
function checkWidths(
  records: CsvRecord[],
  { columns }: CsvHeader<string>,
  required: readonly string[],
): void {
  const needed = Math.max(...required.map((column) => columns.indexOf(column))) + 1;
  const narrowest = records.reduce((least, { fields }) => Math.min(least, fields.length), Infinity);
  for (const { line, fields } of records) {
    if (fields.length < needed) {
      throw new TableError(`Row ${line} ends before its "${columns[needed - 1]}" cell.`);
    }
    if (fields.length <= columns.length) continue;
    if (fields.length > narrowest || fields.slice(columns.length).some(hasText)) {
      throw new TableError(
        `Row ${line} has ${fields.length} cells, but the header has ${columns.length}. ` +
          'Put quotation marks around a cell that holds the separator, as in "2,175".',
      );
    }
  }
}
