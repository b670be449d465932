import { foldName } from '@evenhand/contracts';
import type { ValueRow } from './rows';

/** What tells a row's item from others on its list, short of an id. */
export const describedAs = ({ name, category = '', rarity = '' }: ValueRow): string =>
  `${foldName(name)}\n${foldName(category)}\n${foldName(rarity)}`;

/**
 * Some lists number every form separately. Where rows of one name never claim the same form under
 * two ids, they are one item, and all take the id of its plainest form.
 */
export function shareIdsAcrossForms(rows: ValueRow[]): ValueRow[] {
  if (!rows.some((row) => row.form && row.externalId)) return rows;
  const groups = new Map<string, ValueRow[]>();
  for (const row of rows) {
    const key = describedAs(row);
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return [...groups.values()].flatMap((group) => {
    const ids = new Map(group.map((row) => [row.form, row.externalId]));
    if (group.some((row) => ids.get(row.form) !== row.externalId)) return group;
    const { externalId } = group.reduce((best, row) => (row.form < best.form ? row : best));
    return group.map((row) => (row.externalId === externalId ? row : { ...row, externalId }));
  });
}
