import { quoteCell, SECOND, TableError, UtcDate, type Table } from '@evenhand/contracts';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME =
  /(?:t|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(am|pm)? ?(?:z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?$/;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/](\d\d?)[-/](\d{4})\b/;
const CLEAR_DAYS = [
  YEAR_FIRST,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4})$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{4})$/,
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})$/,
];
const DAY_FIRST = /^(?<day>\d\d?)[-/](?<month>\d\d?)[-/](?<year>\d{4})$/;
const MONTH_FIRST = /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4})$/;

const pad = (part: string | number) => String(part).padStart(2, '0');

/** A date, with or without a time, in epoch milliseconds. Without a zone it is in UTC. */
export function parseDate(text: string, layouts = CLEAR_DAYS): number | undefined {
  if (/^1\d{9}$/.test(text)) return Number(text) * SECOND;
  if (/^1\d{12}$/.test(text)) return Number(text);
  const lower = text.toLowerCase();
  const time = TIME.exec(lower);
  const date = readDay(lower.slice(0, time?.index), layouts);
  const at = date ? Date.parse(`${date}T${readTime(time ?? [])}`) : NaN;
  return Number.isNaN(at) ? undefined : at;
}

function readDay(text: string, layouts: RegExp[]): string | undefined {
  const layout = layouts.find((pattern) => pattern.test(text));
  const { year = '', month = '', day = '' } = layout?.exec(text)?.groups ?? {};
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const date = `${year}-${pad(monthNumber)}-${pad(day)}`;
  return year.startsWith('2') && UtcDate.safeParse(date).success ? date : undefined;
}

function readTime(parts: (string | undefined)[]): string {
  const [, hour = '0', minute = '00', second = '00', fraction = '', half, zone, zoneMinute] = parts;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : hour;
  const offset = zone ? `${zone}:${zoneMinute ?? '00'}` : 'Z';
  return `${pad(hours)}:${minute}:${second}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`;
}

/** Reads one column's dates. 01/02/2027 is read only if others, such as 25/02/2027, settle it. */
export function dateReader<Column extends string>({ rows }: Table<Column>, column: Column) {
  const texts = [...new Set(rows.map((row) => row.cells[column]))];
  const slashed = texts.filter((text) => YEAR_LAST.test(text));
  const fits = (text: string, layout: RegExp) => parseDate(text, [layout]) !== undefined;
  const dayFirst = slashed.some((text) => fits(text, DAY_FIRST) && !fits(text, MONTH_FIRST));
  const monthFirst = slashed.some((text) => fits(text, MONTH_FIRST) && !fits(text, DAY_FIRST));

  function read(text: string): number {
    const at = parseDate(text, [...CLEAR_DAYS, dayFirst ? DAY_FIRST : MONTH_FIRST]);
    const unsettled = dayFirst === monthFirst && YEAR_LAST.test(text);
    if (unsettled && parseDate(text, [DAY_FIRST]) !== parseDate(text, [MONTH_FIRST])) {
      throw badDate(text, 'could have its day or its month first');
    }
    if (at !== undefined) return at;
    const isSerial = /^\d{5}([.,]\d+)?$/.test(text);
    throw badDate(text, isSerial ? "is a spreadsheet's serial number" : 'is not a date');
  }

  // A history repeats a few dates over many rows.
  const known = new Map<string, number>();
  return (text: string): number | undefined => {
    if (text && !known.has(text)) known.set(text, read(text));
    return known.get(text);
  };
}

const badDate = (text: string, cause: string) =>
  new TableError(`${quoteCell(text)} ${cause}. Write dates as 2027-01-31 or 2027-01-31T16:00Z.`);
