import { foldName, quoteCell, TableError } from '@evenhand/contracts';
import { describedAs } from '../identity';
import type { ValueRow } from '../rows';

/** Drops rows that say the same thing again, and refuses two that disagree. */
export function withoutRepeats(rows: ValueRow[]): ValueRow[] {
  const seen = new Map<string, ValueRow>();
  for (const row of rows) {
    const key = `${row.externalId ?? describedAs(row)}\n${row.form}\n${row.measuredAt ?? ''}`;
    const first = seen.get(key);
    if (first) checkAgreement(first, row);
    else seen.set(key, row);
  }
  return [...seen.values()];
}

function checkAgreement(first: ValueRow, second: ValueRow): void {
  if (foldName(first.name) !== foldName(second.name)) {
    throw new TableError(
      `Row ${second.line}: ${quoteCell(second.name)} has the same id as ` +
        `${quoteCell(first.name)} in row ${first.line}.`,
    );
  }
  if (first.value !== second.value) {
    throw new TableError(
      `Row ${second.line}: ${quoteCell(second.name)} already has another value in row ` +
        `${first.line}. Remove one, or tell them apart by id, form, category, rarity or date.`,
    );
  }
}
