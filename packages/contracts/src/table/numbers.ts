import { quoteCell, TableError, type Table, type TableRow } from './table';

export type DecimalMark = '.' | ',';

const POWERS: Record<string, number> = { k: 3, m: 6, b: 9, t: 12 };
const PARTS = /^([+-]?)([\d.,][\d.,' ]{0,39}?)(?:e([+-]?0?\d\d?)| ?([kmbt]))?$/;
const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};
const WHOLE = /^\d{1,15}$/;
const HAS_MARK = /[.,\uff0c\uff0e]/;

/** Reads 2,175, 1.5k, 4.1m or 1.2E+3 exactly. Anything else is undefined. */
export function parseNumber(text: string, mark: DecimalMark = '.'): number | undefined {
  if (WHOLE.test(text)) return Number(text);
  const plain = text.normalize('NFKC').trim().toLowerCase().replaceAll('’', "'");
  const [, sign, digits, exponent, suffix = ''] = PARTS.exec(plain) ?? [];
  if (digits === undefined) return undefined;
  // A spreadsheet leaves 1.5k as it was typed, whichever mark it gives to bare numbers.
  const match =
    DIGITS[mark].exec(digits) ?? (suffix && DIGITS[mark === '.' ? ',' : '.'].exec(digits));
  if (!match) return undefined;
  const [, whole = '', fraction = '0'] = match;
  // Moving the point in the text keeps 4.1m exact, where 4.1 * 1e6 is 4099999.9999999995.
  return Number(
    `${sign}${whole.replace(/\D/g, '')}.${fraction}e${exponent ?? POWERS[suffix] ?? 0}`,
  );
}

/**
 * Whether a column's 2,175 is two thousand or two. Its other numbers decide. Failing that, JSON
 * and comma-separated files use a point, and any other file is refused.
 */
export function settleDecimalMark<Column extends string>(
  { rows, separator }: Table<Column>,
  column: Column,
): DecimalMark {
  const show = (row: TableRow<Column>) => quoteCell(row.cells[column]);
  const { points, commas, unclear } = sortByMark(rows, column);
  // Only bare numbers can contradict each other.
  const [point, comma] = [points, commas].map((group) =>
    group.find((row) => /\d$/.test(row.cells[column])),
  );
  if (point && comma) {
    throw new TableError(
      `Row ${point.line} has a decimal point (${show(point)}) and row ${comma.line} a decimal ` +
        `comma (${show(comma)}). Use one of them throughout.`,
    );
  }
  const [doubt] = unclear;
  if (!doubt) return comma ? ',' : '.';
  const mark = weighMarks(points.length, commas.length, unclear.length, separator);
  if (mark) return mark;
  const beside = commas[0] ? `, given ${show(commas[0])} in row ${commas[0].line}` : '';
  throw new TableError(
    `Row ${doubt.line}: the mark in ${show(doubt)} could separate thousands or decimals${beside}. ` +
      'Leave it out for thousands, or add a 0 after the decimals.',
  );
}

/** The mark for numbers such as 2,175, from how many others show each mark and how many neither. */
function weighMarks(
  points: number,
  commas: number,
  unclear: number,
  separator: string | null,
): DecimalMark | undefined {
  const isJson = separator === null;
  if (commas === 0) return points > 0 || isJson || separator === ',' ? '.' : undefined;
  // One slip such as 1,23 must not turn a sheet's thousands into fractions, nor JSON's own
  // numbers into thousands.
  const mayBeSlips = isJson || (separator === ',' && unclear > commas);
  return points > 0 || mayBeSlips ? undefined : ',';
}

function sortByMark<Column extends string>(rows: TableRow<Column>[], column: Column) {
  const points: TableRow<Column>[] = [];
  const commas: TableRow<Column>[] = [];
  const unclear: TableRow<Column>[] = [];
  for (const row of rows) {
    if (!HAS_MARK.test(row.cells[column])) continue;
    const bare = row.cells[column].replace(/[kmbt]$/i, '');
    const byPoint = parseNumber(bare, '.') !== undefined;
    const byComma = parseNumber(bare, ',') !== undefined;
    if (byPoint && byComma) unclear.push(row);
    else if (byPoint) points.push(row);
    else if (byComma) commas.push(row);
  }
  return { points, commas, unclear };
}
