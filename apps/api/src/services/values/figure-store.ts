import { DAY } from '@evenhand/contracts';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import { deleteRows, insertRows, selectRows } from '../../db/bulk';
import type { Database } from '../../db/client';
import type { SourceRow } from '../../db/schema/sources';
import { figures, type FigureRow } from '../../db/schema/values';
import type { Run } from './runs';

/** The figures of one form of one record. `stored` is how the database holds `runs`. */
interface Series {
  runs: Run[];
  stored: FigureRow[];
}

/** A list's figures by listing number and form. */
export type ListFigures = Map<number, Map<string, Series>>;

interface FigureChanges {
  removed: FigureRow[];
  added: FigureRow[];
}

export const hasValues = (source: SourceRow): boolean => source.measuredAt !== null;

export const latestOrSince = (day: number) =>
  or(eq(figures.latest, true), gte(figures.measuredAt, day * DAY));

export const toRun = (
  row: Pick<FigureRow, keyof Run>,
  source: Pick<SourceRow, 'measuredAt'>,
): Run => ({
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
  list.forEach((forms, listingNumber) => {
    forms.forEach(({ runs, stored }, form) => {
      const wanted = runs.map((run, at) => ({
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
      collectMissing(stored, wanted, changes.removed);
      collectMissing(wanted, stored, changes.added);
    });
  });
  return changes;
}

/** Collects the `rows` that `others` lack. Both stand oldest first. */
function collectMissing(rows: FigureRow[], others: FigureRow[], missing: FigureRow[]): void {
  let at = 0;
  for (const row of rows) {
    while ((others[at]?.firstDay ?? Infinity) < row.firstDay) at += 1;
    if (!sameFigure(row, others[at])) missing.push(row);
  }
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
