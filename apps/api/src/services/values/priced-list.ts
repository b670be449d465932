import type { Database } from '../../db/client';
import type { SourceRow } from '../../db/schema/sources';
import { loadLinks, type Link } from '../items/store';
import { loadFigures, type ListFigures } from './figure-store';
import type { Run } from './runs';

type RunsByForm = ReadonlyMap<string, { runs: readonly Run[] }>;

/** A list with its figures, in its own unit, under the families that its records are linked to. */
export interface PricedList {
  source: SourceRow;
  families: Map<number, RunsByForm>;
}

export function toPricedList(
  source: SourceRow,
  links: readonly Link[],
  figures: ListFigures,
): PricedList {
  const families = new Map<number, RunsByForm>();
  for (const { number, familyNumber } of links) {
    const forms = figures.get(number);
    if (familyNumber === null || !forms) continue;
    const others = families.get(familyNumber);
    families.set(familyNumber, others ? combine(others, forms) : forms);
  }
  return { source, families };
}

function combine(first: RunsByForm, second: RunsByForm): RunsByForm {
  const both = new Map(first);
  for (const [form, { runs }] of second) {
    both.set(form, { runs: [...(first.get(form)?.runs ?? []), ...runs] });
  }
  return both;
}

/** With each item's latest run and, if a day is given, every run that reaches it or is newer. */
export const loadPricedList = async (db: Database, source: SourceRow, sinceDay?: number) =>
  toPricedList(source, await loadLinks(db, source.key), await loadFigures(db, source, sinceDay));
