import { MINUTE, toInstant } from '@evenhand/contracts';
import { Problem } from '../../lib/problem';
import type { ValueRow } from '../../upstream/rows';
import { tidy, type Traits } from '../items/names';
import type { Measurement } from '../values/runs';
import { withoutNoise } from '../values/units';
import { groupRows, type RowGroup, type TimeOf } from './group-rows';

/** How far ahead of ours another clock may run. */
const CLOCK_SLACK = 5 * MINUTE;
const MAX_CELL_LENGTH = 200;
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

/** When a reading's rows were measured, in epoch milliseconds. */
export interface ReadTimes {
  /** Each time once, oldest first. */
  all: number[];
  oldest: number;
  newest: number;
}

/** Notes a warning for the curator, if there is one. */
export type Warn = (message: string | undefined) => void;

interface Clock {
  /** Dates the rows that carry no date. */
  measuredAt: number;
  now: number;
}

/** Checks a reading's rows and gathers them into records. */
export function toRecords(rows: readonly ValueRow[], clock: Clock, warn: Warn) {
  for (const row of rows) check(row, clock);
  const timeOf: TimeOf = (row) =>
    Math.floor(Math.min(row.measuredAt ?? clock.measuredAt, clock.now));
  const all = [...new Set(rows.map(timeOf))].sort((a, b) => a - b);
  const [oldest] = all;
  if (oldest === undefined) throw new Problem('invalid', 'The list has no rows.');
  const times: ReadTimes = { all, oldest, newest: all.at(-1) ?? oldest };
  const records = groupRows(rows, timeOf).map((group) =>
    toRecord(group, measurementsOf(group.rows, timeOf, warn)),
  );
  return { records, times };
}

function check(row: ValueRow, { measuredAt, now }: Clock): void {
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

const latest = (rows: ValueRow[], field: 'category' | 'rarity' | 'imageUrl') =>
  rows.findLast((row) => row[field])?.[field];

function toRecord({ key, rows, newest }: RowGroup, forms: ListRecord['forms']): ListRecord {
  const name = label(newest, newest.name);
  if (!name) throw refusal(newest, 'it has no name');
  const picture = tidy(latest(rows, 'imageUrl') ?? '');
  const aliases = new Set<string>();
  for (const row of rows) row.aliases?.forEach((alias) => aliases.add(alias));
  return {
    externalId: label(newest, newest.externalId),
    name,
    key,
    category: label(newest, latest(rows, 'category')),
    rarity: label(newest, latest(rows, 'rarity')),
    imageUrl: PICTURE_ADDRESS.test(picture) ? picture : null,
    aliases: [...aliases].flatMap((alias) => label(newest, alias) ?? []),
    forms,
  };
}

function measurementsOf(rows: ValueRow[], timeOf: TimeOf, warn: Warn) {
  const forms = new Map<string, Measurement[]>();
  for (const row of rows) {
    const seen = {
      value: row.value === null ? null : withoutNoise(row.value),
      demand: label(row, row.demand),
      measuredAt: timeOf(row),
      changedAt: row.changedAt ? new Date(row.changedAt).getTime() || null : null,
    };
    const series = forms.get(row.form);
    const twin = series?.at(-1);
    if (!series) forms.set(row.form, [seen]);
    else if (twin?.measuredAt !== seen.measuredAt) series.push(seen);
    else if (twin.value !== seen.value) {
      if (row.line) throw twoPrices(row, rows, timeOf);
      warn(`"${tidy(row.name)}" is listed twice with different prices, so it counts as unpriced.`);
      twin.value = null;
    }
  }
  return forms;
}

/** A sheet's author can settle which price is meant, so a sheet is refused where a list is not. */
function twoPrices(row: ValueRow, rows: ValueRow[], timeOf: TimeOf): Problem {
  const first = rows.find((other) => other.form === row.form && timeOf(other) === timeOf(row));
  return refusal(
    row,
    `row ${first?.line} gives it another price. Remove one, or tell them apart by id, category or rarity`,
  );
}

function label(row: ValueRow, text: string | undefined): string | null {
  if (!text) return null;
  if (text.length > MAX_CELL_LENGTH) {
    throw refusal(row, `a cell is over ${MAX_CELL_LENGTH} characters long`);
  }
  return tidy(text) || null;
}
