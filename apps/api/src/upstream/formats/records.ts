import { cleanText, foldName, isPriceInRange, parseNumber } from '@evenhand/contracts';
import * as z from 'zod';
import { checkJsonSize } from '../../lib/json-size';
import { Problem } from '../../lib/problem';
import { MAX_LENGTH } from '../fields';
import type { StockRow, ValueReading, ValueRow } from '../rows';

/** Several times as many as the longest list has. */
export const MAX_RECORDS = 200_000;
const MAX_STOCK_RECORDS = 2000;
/** Past every field's own limit. Tidying a run of accents takes the square of its length. */
const MAX_FIELD_LENGTH = 1000;

export const listText = (value: string | number): string =>
  cleanText(String(value).trim().slice(0, MAX_FIELD_LENGTH));

const Scalar = z.union([z.string(), z.number()]).transform(listText);

export const RecordId = Scalar.pipe(z.string().min(1).max(MAX_LENGTH.id));
export const RecordName = Scalar.refine((name) => name.length <= MAX_LENGTH.name && foldName(name));

/** A short optional text, such as a rarity. Junk is left out. */
export function listLabel(value: unknown): string | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') return undefined;
  const text = listText(value);
  const isJunk = /^(|-|-1|none|nan|null|n\/a|\$.*)$/i.test(text);
  return isJunk || text.length > MAX_LENGTH.demand ? undefined : text;
}

/** On a community list, 0 and anything that is not a plain number mean unpriced. */
export function listPrice(value: unknown): number | null {
  const price = typeof value === 'string' ? parseNumber(listText(value)) : value;
  return typeof price === 'number' && isPriceInRange(price) ? price : null;
}

export const unreadable = (cause: string): Problem =>
  new Problem('invalid', `Cannot read the list: ${cause}.`);

export function parseJson<Shape extends z.ZodType>(
  text: string,
  shape: Shape,
  maxRecords = MAX_RECORDS,
): z.output<Shape> {
  checkJsonSize(text, 'The list', maxRecords);
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw unreadable(
      /^\s*</.test(text) ? 'it is a web page, not JSON' : 'it is not JSON, or is cut off',
    );
  }
  const parsed = shape.safeParse(json);
  if (!parsed.success) throw changedShape(parsed.error);
  return parsed.data;
}

export const parseJsonArray = (text: string): unknown[] => parseJson(text, z.array(z.unknown()));

/** A feed's every record must fit, so each bad one would add its faults to the refusal. */
export const parseStock = <Shape extends z.ZodType>(text: string, shape: Shape): z.output<Shape> =>
  parseJson(text, shape, MAX_STOCK_RECORDS);

function changedShape({ issues: [issue] }: z.ZodError): Problem {
  const place = issue?.path.length ? `${issue.path.join('.')}: ` : '';
  return unreadable(`its shape has changed (${place}${issue?.message})`);
}

/** A few odd records are junk and are left out. When most are odd, the format has changed. */
export function readRecords<Shape extends z.ZodType>(entries: unknown[], shape: Shape) {
  const records: z.output<Shape>[] = [];
  let odd = 0;
  for (const entry of entries) {
    const parsed = shape.safeParse(entry);
    if (parsed.success) records.push(parsed.data);
    else if (++odd > Math.min(entries.length / 2, 5000)) throw changedShape(parsed.error);
  }
  return { records, warnings: odd > 0 ? [`Unreadable records left out: ${odd}.`] : [] };
}

/** A list without a single price has renamed its fields, and must not wipe the stored prices. */
export function pricedReading(rows: ValueRow[], warnings: string[]): ValueReading {
  if (!rows.some((row) => row.value !== null)) throw unreadable('it holds no prices');
  return { rows, warnings };
}

/** The forms that have a price. An item with none is kept, unpriced, in its first form. */
export function pricedForms(forms: ValueRow[]): ValueRow[] {
  const priced = forms.filter((row) => row.value !== null);
  return priced.length > 0 ? priced : forms.slice(0, 1);
}

export function someStock(rows: StockRow[]): StockRow[] {
  if (rows.length === 0) throw unreadable('it shows no stock');
  return rows;
}
