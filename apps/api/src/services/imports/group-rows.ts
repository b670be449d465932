import { groupBy } from '../../lib/group';
import type { ValueRow } from '../../upstream/rows';
import { nameKey, traitKey, TRAITS, traitsKey } from '../items/names';
import { dayOf } from '../values/runs';
import { isRespelling, isSteady } from './continuity';

/** The rows that speak of one thing, oldest first. */
export interface RowGroup {
  /** The newest row's name, as `nameKey` gives it. */
  key: string;
  rows: ValueRow[];
  oldest: ValueRow;
  newest: ValueRow;
}

type Rows = [ValueRow, ...ValueRow[]];

export function groupRows(
  rows: readonly ValueRow[],
  timeOf: (row: ValueRow) => number,
): RowGroup[] {
  const spellings = groupBy(rows, ({ name }) => name).values();
  const groups = [...groupBy(spellings, ([{ name }]) => nameKey(name))].flatMap(
    ([key, [first, ...others]]) =>
      tellApart(others.length === 0 ? first : [...first, ...others.flat()]).map((part) => {
        part.sort((a, b) => timeOf(a) - timeOf(b));
        return { key, rows: part, oldest: part[0], newest: part.at(-1) ?? part[0] };
      }),
  );
  return rows.some((row) => row.measuredAt) ? followHistory(groups, timeOf) : groups;
}

/** Rows of one name are several things where their ids differ or, without ids, their traits do. */
function tellApart(rows: Rows): Rows[] {
  const [{ externalId }] = rows;
  if (rows.some((row) => row.externalId !== externalId)) {
    return [...groupBy(rows, (row) => row.externalId).values()].flatMap(tellApart);
  }
  const varies =
    !externalId &&
    rows.length > 1 &&
    TRAITS.some((trait) => {
      const words = [...new Set(rows.map((row) => row[trait]))];
      return new Set(words.map(traitKey).filter(Boolean)).size > 1;
    });
  return varies ? [...groupBy<ValueRow, string>(rows, traitsKey).values()] : [rows];
}

/** In a dated history, one thing may change its id, its rarity or its name from a day to the next. */
function followHistory(groups: RowGroup[], timeOf: (row: ValueRow) => number): RowGroup[] {
  const join = (
    parts: RowGroup[],
    keyOf: (part: RowGroup) => unknown,
    goesOn: (a: ValueRow, b: ValueRow) => boolean,
  ) =>
    [...groupBy(parts, keyOf).values()].flatMap((chain): RowGroup[] => {
      const [first, ...rest] = chain.sort((a, b) => timeOf(a.oldest) - timeOf(b.oldest));
      let last = first;
      for (const next of rest) {
        const [before, after] = [last.newest, next.oldest];
        if (dayOf(timeOf(before)) >= dayOf(timeOf(after)) || !goesOn(before, after)) return chain;
        last = next;
      }
      return [{ ...last, oldest: first.oldest, rows: chain.flatMap((part) => part.rows) }];
    });

  const named = join(
    groups,
    ({ key, newest }) =>
      `${key} ${newest.externalId ? traitsKey(newest) : traitKey(newest.category)}`,
    () => true,
  );
  const renumbered = named.some(({ oldest, newest }) => oldest.externalId !== newest.externalId);
  if (renumbered) return named;
  return join(
    named,
    (part) => part.newest.externalId ?? part,
    (a, b) => isRespelling(a.name, b.name) || isSteady(a.value, b.value),
  );
}
