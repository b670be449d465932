import Papa from 'papaparse';
import { columnFinder, TableError, type TableShape } from './table';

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
 * line are passed over.
 */
export function findHeader<Column extends string>(
  text: string,
  shape: TableShape<Column>,
): CsvHeader<Column> {
  const findColumn = columnFinder(shape);
  let missing = shape.required;
  let end = 0;

  for (const [at, line] of text.split('\n', LINES_SEARCHED).entries()) {
    end += line.length + 1;
    const { separator, columns, named } = splitBest(line, findColumn);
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

/** Splits a line at the separator that finds most columns in it. */
function splitBest<Column extends string>(
  line: string,
  findColumn: (heading: string) => Column | undefined,
) {
  const splits = SEPARATORS.map((separator) => {
    const [cells = []] = Papa.parse<string[]>(line, { delimiter: separator }).data;
    const columns = cells.map(findColumn);
    return { separator, columns, named: columns.filter(Boolean) };
  });
  return splits.reduce((best, next) => (next.named.length > best.named.length ? next : best));
}
