import { MINUTE, toInstant } from '@evenhand/contracts';
import { groupBy } from '../../lib/group';
import { Problem } from '../../lib/problem';
import type { ValueRow } from '../../upstream/rows';
import {
  MAX_NAME_LENGTH,
  nameKey,
  tidy,
  traitKey,
  TRAITS,
  traitsKey,
  type Traits,
} from '../items/names';
import { dayOf, type Measurement } from '../values/runs';
import { withoutNoise } from '../values/units';

/** How far ahead of ours another clock may run. */
const CLOCK_SLACK = 5 * MINUTE;
const PICTURE_ADDRESS = /^(https?:\/\/|data:image\/)/i;

/** Everything that one reading says of one thing. */
export interface ListRecord extends Traits {
  externalId: string | null;
  name: string;
  /** As `nameKey` gives it. */
  key: string;
  imageUrl: string | null;
  aliases: string[];
  /** Each form's measurements, oldest first. */
  forms: Map<string, Measurement[]>;
}

type Rows = [ValueRow, ...ValueRow[]];

interface Times {
  /** Dates the rows that carry no date. */
  measuredAt: number;
  now: number;
}

/** Checks a reading's rows and gathers them into records, in the order in which they came. */
export function toRecords(
  rows: readonly ValueRow[],
  times: Times,
  warn: (message: string) => void,
): ListRecord[] {
  if (rows.length === 0) throw new Problem('invalid', 'The list has no rows.');
  for (const row of rows) check(row, times);
  const keys = new Map(
    [...new Set(rows.map(({ name }) => name))].map((name) => [name, nameKey(tidy(name))]),
  );
  const timeOf = (row: ValueRow) => Math.min(row.measuredAt ?? times.measuredAt, times.now);
  const keyOf = (row: ValueRow) => keys.get(row.name) ?? '';
  const groups = groupBy(rows, (row) => (row.externalId ? `\0${row.externalId}` : keyOf(row)));
  return [...groups.values()]
    .flatMap((group) => separate(group, keyOf, timeOf))
    .map((group) =>
      toRecord(
        group.sort((a, b) => timeOf(a) - timeOf(b)),
        keyOf,
        timeOf,
        warn,
      ),
    );
}

function check(row: ValueRow, { measuredAt, now }: Times): void {
  const at = row.measuredAt ?? measuredAt;
  if (row.value !== null && !(row.value >= 0 && Number.isFinite(row.value))) {
    throw refusal(row, `${row.value} is not a price`);
  }
  if (!(at > 0)) throw refusal(row, 'its date is not a real one');
  if (at > now + CLOCK_SLACK) {
    const fault = `${toInstant(at)} is in the future`;
    throw row.measuredAt ? refusal(row, fault) : new Problem('invalid', `${fault}.`);
  }
}

const refusal = ({ line, name }: ValueRow, fault: string): Problem =>
  new Problem(
    'invalid',
    `${line ? `Row ${line}` : 'The row'} ("${tidy(name.slice(0, 60))}"): ${fault}.`,
  );

/**
 * Rows of one id are several things where their names differ, and rows of one name where their
 * category or rarity does. In a dated history, a change from one day to the next is not that.
 */
function separate(
  rows: Rows,
  keyOf: (row: ValueRow) => string,
  timeOf: (row: ValueRow) => number,
): Rows[] {
  const [first] = rows;
  const varies = (trait: keyof Traits) =>
    new Set([...new Set(rows.map((row) => row[trait]))].map(traitKey).filter(Boolean)).size > 1;
  const alike = first.externalId
    ? rows.every((row) => keyOf(row) === keyOf(first))
    : !TRAITS.some(varies);
  if (alike) return [rows];
  const parts = [...groupBy<ValueRow, string>(rows, first.externalId ? keyOf : traitsKey).values()];
  const days = parts.flatMap((part) => [...new Set(part.map((row) => dayOf(timeOf(row))))]);
  const successive =
    new Set(days).size === days.length && (first.externalId || !varies('category'));
  return successive ? [rows] : parts;
}

function toRecord(
  rows: Rows,
  keyOf: (row: ValueRow) => string,
  timeOf: (row: ValueRow) => number,
  warn: (message: string) => void,
): ListRecord {
  const newest = rows.at(-1) ?? rows[0];
  const latest = (field: 'category' | 'rarity' | 'imageUrl') =>
    rows.findLast((row) => row[field])?.[field];
  const name = label(newest, newest.name);
  if (!name) throw refusal(newest, 'it has no name');
  const picture = tidy(latest('imageUrl') ?? '');
  const forms = new Map<string, Measurement[]>();
  for (const row of rows) {
    const seen = {
      value: row.value === null ? null : withoutNoise(row.value),
      demand: label(row, row.demand),
      measuredAt: Math.floor(timeOf(row)),
      changedAt: row.changedAt ? new Date(row.changedAt).getTime() || null : null,
    };
    const series = forms.get(row.form);
    const twin = series?.at(-1);
    if (!series) forms.set(row.form, [seen]);
    else if (twin?.measuredAt !== seen.measuredAt) series.push(seen);
    else if (twin.value !== seen.value) {
      if (row.line) throw refusal(row, TWO_PRICES);
      warn(`"${name}" is listed twice with different prices, so it counts as unpriced.`);
      twin.value = null;
    }
  }
  return {
    externalId: label(newest, newest.externalId),
    name,
    key: keyOf(newest),
    category: label(newest, latest('category')),
    rarity: label(newest, latest('rarity')),
    imageUrl: PICTURE_ADDRESS.test(picture) ? picture : null,
    aliases: rows
      .filter((row) => row.aliases)
      .flatMap((row) => row.aliases?.flatMap((alias) => label(row, alias) ?? []) ?? []),
    forms,
  };
}

const TWO_PRICES =
  'an earlier row gives it another price. Remove one, or tell them apart by id, category or rarity';

function label(row: ValueRow, text: string | undefined): string | null {
  if (!text) return null;
  if (text.length > MAX_NAME_LENGTH)
    throw refusal(row, `a cell is over ${MAX_NAME_LENGTH} characters long`);
  return tidy(text) || null;
}
