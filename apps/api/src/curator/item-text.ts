import {
  formatAge,
  NO_FIGURE,
  numberFormat,
  qualifiedName,
  type Item,
  type ItemValue,
  type ItemValues,
} from '@evenhand/contracts';
import { table } from './terminal';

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
  const changes = {
    today: value.changeTodayPct,
    '7 days': value.change7d?.pct,
    '30 days': value.change30d?.pct,
  };
  const lines = [
    `${qualifiedName(item)} [${item.id}]`,
    item.aliases.length > 0 && `Nicknames: ${item.aliases.join(', ')}`,
    `Value: ${valueText(value)}${value.measuredAt ? `, measured ${formatAge(value.measuredAt, now)}` : ''}`,
    `Change: ${Object.entries(changes)
      .map(([span, pct]) => `${span} ${pct == null ? NO_FIGURE : format.percent(pct)}`)
      .join(', ')}`,
    rows.length > 0 && `Rows: ${rows.map(({ row, name }) => `${row} "${name}"`).join(', ')}`,
    value.sources.length > 0 &&
      table(
        ['List', 'Value', 'As listed', 'Demand', 'Measured'],
        value.sources.map(
          ({ sourceName, copyOf, value: figure, listedValue, demand, measuredAt }) => [
            copyOf ? `${sourceName} (copy of ${copyOf})` : sourceName,
            format.full(figure),
            format.full(listedValue ?? figure),
            demand,
            formatAge(measuredAt, now),
          ],
        ),
      ),
  ];
  return lines.filter(Boolean).join('\n');
}
