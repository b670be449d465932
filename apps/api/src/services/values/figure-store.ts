import { DAY } from '@evenhand/contracts';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { deleteRows, insertRows, selectRows } from '../../db/bulk';
import type { Database } from '../../db/client';
import type { SourceRow } from '../../db/schema/sources';
import { figures, type FigureRow } from '../../db/schema/values';
import type { Run } from './runs';

/** The figures of one form of one record. `stored` is how the database holds `runs`. */
export interface Series {
  runs: Run[];
  stored: FigureRow[];
}

/** A list's figures by listing number and form. */
export type ListFigures = Map<number, Map<string, Series>>;

export interface FigureChanges {
  removed: FigureRow[];
  added: FigureRow[];
}

export const latestOrSince = (day: number) =>
  or(eq(figures.latest, true), gte(figures.measuredAt, day * DAY));

export const toRun = (row: FigureRow, source: Pick<SourceRow, 'measuredAt'>): Run => ({
  firstDay: row.firstDay,
  value: row.value,
  demand: row.demand,
  measuredAt: row.measuredAt ?? source.measuredAt?.getTime() ?? 0,
  changedAt: row.changedAt,
});

export function seriesOf(list: ListFigures, listingNumber: number, form: string): Series {
  let forms = list.get(listingNumber);
  if (!forms) list.set(listingNumber, (forms = new Map<string, Series>()));
  let series = forms.get(form);
  if (!series) forms.set(form, (series = { runs: [], stored: [] }));
  return series;
}

/** Each series' latest run and, if a day is given, every run that reaches it or is newer. */
export async function loadFigures(
  db: Database,
  source: SourceRow,
  sinceDay?: number,
): Promise<ListFigures> {
  const wanted = sinceDay === undefined ? sql`${figures.latest}` : latestOrSince(sinceDay);
  const rows = await selectRows(db, figures, and(eq(figures.sourceKey, source.key), wanted));
  rows.sort((a, b) => a.firstDay - b.firstDay);
  const list: ListFigures = new Map();
  for (const row of rows) {
    const series = seriesOf(list, row.listingNumber, row.form);
    series.runs.push(toRun(row, source));
    series.stored.push(row);
  }
  return list;
}

/** The rows to replace so that the database holds `list`, once the list is dated `listMeasuredAt`. */
export function figureChanges(
  list: ListFigures,
  sourceKey: number,
  listMeasuredAt: number,
): FigureChanges {
  const changes: FigureChanges = { removed: [], added: [] };
  for (const [listingNumber, forms] of list) {
    for (const [form, { runs, stored }] of forms) {
      const rows = runs.map((run, at) => ({
        sourceKey,
        listingNumber,
        form,
        firstDay: run.firstDay,
        value: run.value,
        demand: run.demand,
        measuredAt: run.measuredAt === listMeasuredAt ? null : run.measuredAt,
        changedAt: run.changedAt,
        latest: at === runs.length - 1,
      }));
      compare(stored, rows, changes);
    }
  }
  return changes;
}

/** Walks two lists of rows, both oldest first, and notes those that only one of them has. */
function compare(
  stored: FigureRow[],
  wanted: FigureRow[],
  { removed, added }: FigureChanges,
): void {
  let at = 0;
  for (const row of stored) {
    for (let next = wanted[at]; next && next.firstDay < row.firstDay; next = wanted[++at])
      added.push(next);
    if (sameFigure(row, wanted[at])) at += 1;
    else removed.push(row);
  }
  added.push(...wanted.slice(at));
}

const sameFigure = (a: FigureRow, b: FigureRow | undefined): boolean =>
  a.firstDay === b?.firstDay &&
  a.value === b.value &&
  a.demand === b.demand &&
  a.measuredAt === b.measuredAt &&
  a.changedAt === b.changedAt &&
  a.latest === b.latest;

export async function saveFigures(db: Database, { removed, added }: FigureChanges): Promise<void> {
  await deleteRows(db, figures, ['sourceKey', 'listingNumber', 'form', 'firstDay'], removed);
  await insertRows(db, figures, added);
}
