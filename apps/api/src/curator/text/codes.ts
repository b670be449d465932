import { formatAge, type Code } from '@evenhand/contracts';
import type { ReportSummary } from '../../services/codes/moderation';
import { lines, table } from '../terminal';

export const codesText = (codes: Code[], now: number): string =>
  table(
    ['Code', 'Reward', 'Status', 'First seen', 'Last worked', 'Yes', 'No'],
    codes.map((code) => [
      code.code,
      code.reward,
      code.status === 'active' ? 'active' : 'likely expired',
      formatAge(code.firstSeenAt, now),
      code.lastWorkedAt && formatAge(code.lastWorkedAt, now),
      code.worksCount,
      code.failsCount,
    ]),
  );

export function reportsText({ code, periods }: ReportSummary, now: number): string {
  const rows = periods.map((each) => [
    each.from.toISOString(),
    each.works,
    each.fails,
    each.voided,
  ]);
  return lines(codesText([code], now), table(['From', 'Yes', 'No', 'Voided'], rows));
}
