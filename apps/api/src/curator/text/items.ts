import {
  formatAge,
  NO_FIGURE,
  numberFormat,
  qualifiedName,
  type Item,
  type ItemValue,
  type ItemValues,
} from '@evenhand/contracts';
import type { UnmatchedRow } from '../../services/items/unmatched';
import { lines, table } from '../terminal';

/** More rows than anyone reads in a terminal. `--json` gives them all. */
const MAX_TABLE_ROWS = 300;

const format = numberFormat();

/** "365", "102 (disputed: 100 to 900)" or "8 to 10.7 (disputed)". */
export function valueText({ status, consensus, low, high, disputed, votes }: ItemValue): string {
  if (low === null || high === null) return 'no price';
  const range = low === high ? format.full(low) : `${format.full(low)} to ${format.full(high)}`;
  if (consensus === null) return `${range} (${status === 'expired' ? 'last known' : 'disputed'})`;
  if (disputed) return `${format.full(consensus)} (disputed: ${range})`;
  return format.full(consensus) + (votes === 1 ? ' (one list only)' : '');
}

export function itemText(
  item: Item,
  value: ItemValues,
  rows: { row: string; name: string }[],
  now: number,
): string {
  const age = value.measuredAt ? `, measured ${formatAge(value.measuredAt, now)}` : '';
  return lines(
    `${qualifiedName(item)} [${item.id}]`,
    item.aliases.length > 0 && `Nicknames: ${item.aliases.join(', ')}`,
    `Value: ${valueText(value)}${age}`,
    changesText(value),
    rows.length > 0 && `Rows: ${rows.map(({ row, name }) => `${row} "${name}"`).join(', ')}`,
    value.sources.length > 0 && listsText(value, now),
  );
}

function changesText({ changeTodayPct, change7d, change30d }: ItemValues): string {
  const [today, week, month] = [changeTodayPct, change7d?.pct, change30d?.pct].map((pct) =>
    pct == null ? NO_FIGURE : format.percent(pct),
  );
  return `Change: today ${today}, 7 days ${week}, 30 days ${month}`;
}

const listsText = ({ sources }: ItemValues, now: number): string =>
  table(
    ['List', 'Value', 'As listed', 'Demand', 'Measured'],
    sources.map(({ sourceName, copyOf, value, listedValue, demand, measuredAt }) => [
      copyOf ? `${sourceName} (copy of ${copyOf})` : sourceName,
      format.full(value),
      format.full(listedValue ?? value),
      demand,
      formatAge(measuredAt, now),
    ]),
  );

export function unmatchedText(found: UnmatchedRow[]): string {
  const shown = found.slice(0, MAX_TABLE_ROWS);
  const rows = shown.map(({ status, row, name, category, rarity, suggestions }) => [
    row,
    name,
    [rarity, category].filter(Boolean).join(' ') || null,
    status,
    suggestions.map((each) => `${each.name} [${each.familyId}]`).join('; ') || null,
  ]);
  const more = found.length - shown.length;
  return lines(
    table(['Row', 'Name', 'Kind', 'Status', 'Might be'], rows),
    more > 0 && `And ${more} more, which --json shows.`,
    rows.length > 0 &&
      'An ambiguous row is hidden until "items link" settles it. The others are items already.',
  );
}
