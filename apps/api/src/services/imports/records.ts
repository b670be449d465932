import { MINUTE, toInstant } from '@evenhand/contracts';
import { Problem } from '../../lib/problem';
import type { ValueRow } from '../../upstream/rows';
import { MAX_NAME_LENGTH, tidy, type Traits } from '../items/names';
import type { Measurement } from '../values/runs';
import { withoutNoise } from '../values/units';
import { groupRows, type RowGroup } from './group-rows';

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

interface Times {
  /** Dates the rows that carry no date. */
  measuredAt: number;
  now: number;
}

/** Checks a reading's rows and gathers them into records. */
export function toRecords(
  rows: readonly ValueRow[],
  times: Times,
  warn: (message: string) => void,
): ListRecord[] {
  if (rows.length === 0) throw new Problem('invalid', 'The list has no rows.');
  for (const row of rows) check(row, times);
  const timeOf = (row: ValueRow) =>
    Math.floor(Math.min(row.measuredAt ?? times.measuredAt, times.now));
  return groupRows(rows, timeOf).map((group) =>
    toRecord(group, measurementsOf(group.rows, timeOf, warn)),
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

function measurementsOf(
  rows: ValueRow[],
  timeOf: (row: ValueRow) => number,
  warn: (message: string) => void,
) {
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
      if (row.line) throw refusal(row, TWO_PRICES);
      warn(`"${tidy(row.name)}" is listed twice with different prices, so it counts as unpriced.`);
      twin.value = null;
    }
  }
  return forms;
}

const TWO_PRICES =
  'an earlier row gives it another price. Remove one, or tell them apart by id, category or rarity';

function label(row: ValueRow, text: string | undefined): string | null {
  if (!text) return null;
  if (text.length > MAX_NAME_LENGTH)
    throw refusal(row, `a cell is over ${MAX_NAME_LENGTH} characters long`);
  return tidy(text) || null;
}
