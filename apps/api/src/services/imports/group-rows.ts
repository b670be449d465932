import { groupBy } from '../../lib/group';
import type { ValueRow } from '../../upstream/rows';
import { nameKey, traitKey, TRAITS, traitsKey, type Traits } from '../items/names';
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

export type TimeOf = (row: ValueRow) => number;
type Some<T> = [T, ...T[]];

export function groupRows(rows: readonly ValueRow[], timeOf: TimeOf): RowGroup[] {
  const isDated = rows.some((row) => row.measuredAt);
  const groups: RowGroup[] = [];
  for (const [key, namesakes] of byName(rows)) {
    for (const own of tellApart(namesakes)) {
      if (isDated) own.sort((a, b) => timeOf(a) - timeOf(b));
      groups.push({ key, rows: own, oldest: own[0], newest: own.at(-1) ?? own[0] });
    }
  }
  return isDated ? followHistory(groups, timeOf) : groups;
}

/** A name comes up once for each form and day, so each spelling is folded only once. */
function byName(rows: readonly ValueRow[]): Map<string, Some<ValueRow>> {
  const keys = new Map<string, string>();
  return groupBy(rows, ({ name }) => {
    const key = keys.get(name) ?? nameKey(name);
    keys.set(name, key);
    return key;
  });
}

/** Rows of one name are several things where their ids differ or, without ids, their traits do. */
function tellApart(rows: Some<ValueRow>): Some<ValueRow>[] {
  const { externalId } = rows[0];
  if (rows.some((row) => row.externalId !== externalId)) {
    return [...groupBy(rows, (row) => row.externalId).values()].flatMap(tellApart);
  }
  if (externalId || rows.length === 1) return [rows];
  const traitsDiffer = TRAITS.some((trait) => differIn(trait, rows));
  return traitsDiffer ? [...groupBy<ValueRow, string>(rows, traitsKey).values()] : [rows];
}

function differIn(trait: keyof Traits, rows: ValueRow[]): boolean {
  const words = [...new Set(rows.map((row) => row[trait]))];
  return new Set(words.map(traitKey).filter(Boolean)).size > 1;
}

/** In a dated history, one thing may change its id, its rarity or its name from a day to the next. */
function followHistory(groups: RowGroup[], timeOf: TimeOf): RowGroup[] {
  const ofOneName = groupBy(
    groups,
    ({ key, newest }) =>
      `${key} ${newest.externalId ? traitsKey(newest) : traitKey(newest.category)}`,
  );
  const named = [...ofOneName.values()].flatMap((chain) => joinChain(chain, timeOf, () => true));
  const renumbered = named.some(({ oldest, newest }) => oldest.externalId !== newest.externalId);
  if (renumbered) return named;

  const ofOneId = groupBy(named, (group) => group.newest.externalId ?? group);
  return [...ofOneId.values()].flatMap((chain) => joinChain(chain, timeOf, looksRenamed));
}

const looksRenamed = (before: ValueRow, after: ValueRow): boolean =>
  isRespelling(before.name, after.name) || isSteady(before.value, after.value);

/** Makes the groups one, if each starts on a day after the last has ended, and continues it. */
function joinChain(
  chain: Some<RowGroup>,
  timeOf: TimeOf,
  continues: (before: ValueRow, after: ValueRow) => boolean,
): RowGroup[] {
  const [first, ...rest] = chain.sort((a, b) => timeOf(a.oldest) - timeOf(b.oldest));
  let last = first;
  for (const next of rest) {
    const overlaps = dayOf(timeOf(last.newest)) >= dayOf(timeOf(next.oldest));
    if (overlaps || !continues(last.newest, next.oldest)) return chain;
    last = next;
  }
  return [{ ...last, oldest: first.oldest, rows: chain.flatMap(({ rows }) => rows) }];
}
