import Papa from 'papaparse';
import { foldName } from '../core';
import { columnsOf, TableError, type TableShape } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 30;

export interface CsvHeader<Column extends string> {
  line: number;
  /** Where the text below it starts. */
  end: number;
  separator: string;
  /** By position. A column that is not read is undefined. */
  columns: (Column | undefined)[];
}

/**
 * The header is the first line that names every required column, so titles and Excel's `sep=`
 * line are passed over. The separator is the one that finds most columns in it.
 */
export function findHeader<Column extends string>(
  text: string,
  shape: TableShape<Column>,
): CsvHeader<Column> {
  const byKey = new Map(columnsOf(shape).map((column) => [foldName(column), column]));
  let missing = shape.required;
  let end = 0;

  for (const [at, line] of text.split('\n', LINES_SEARCHED).entries()) {
    end += line.length + 1;
    const { separator, columns, named } = SEPARATORS.map((delimiter) => {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const found = cells.map((cell) => byKey.get(foldName(cell)));
      return { separator: delimiter, columns: found, named: found.filter(Boolean) };
    }).reduce((best, next) => (next.named.length > best.named.length ? next : best));

    const lacking = shape.required.filter((column) => !named.includes(column));
    if (lacking.length < missing.length) missing = lacking;
    if (lacking.length > 0) continue;
    const repeated = named.find((column, place) => named.indexOf(column) < place);
    if (repeated) throw new TableError(`Row ${at + 1}: two columns are named "${repeated}".`);
    return { line: at + 1, end, separator, columns };
  }
  throw new TableError(
    `There is no ${missing.map((column) => `"${column}"`).join(' or ')} column. ` +
      `One of the first ${LINES_SEARCHED} rows must name the columns: ${shape.required.join(', ')}.`,
  );
}
