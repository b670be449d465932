import { COUNTING_WINDOW, formatAge, plural } from '@evenhand/contracts';
import type { FileSummary } from '../../services/imports/import-file';
import type { ImportSummary } from '../../services/imports/import-values';
import type { LoggedImport } from '../../services/imports/log';
import type { StockOutcome } from '../../services/shop/import-stock';
import { lines, table } from '../terminal';

type Report = ImportSummary | LoggedImport;

const STOCK_OUTCOMES: Record<StockOutcome, string> = {
  confirmed: 'this confirms its rotation',
  stale: "this confirms nothing, as it may be an earlier rotation's stock",
  overruled: 'the curator or other feeds say otherwise',
  late: 'a later reading is already known',
};

const warningLines = ({ warnings }: { warnings: string[] }) =>
  warnings.map((warning) => `Warning: ${warning}`);

export function fileText(summary: FileSummary, now: number): string {
  if ('status' in summary) return reportText(summary, now);
  if ('shops' in summary) {
    const shops = summary.shops.map(
      ({ shopId, outcome }) => `${shopId}: ${STOCK_OUTCOMES[outcome]}.`,
    );
    return lines(...shops, ...warningLines(summary));
  }
  const { codes, active, added, dropped } = summary;
  return lines(
    `${plural(codes, 'code')}: ${active} active, ${added} new, ${dropped} given up.`,
    ...warningLines(summary),
  );
}

export function reportText(report: Report, now: number): string {
  const { id, gameId, sourceId, status, rows, priced, changed, newItems, ambiguous } = report;
  const subject = `of ${sourceId} into ${gameId}`;
  const ratio = 'ratio' in report ? report.ratio : null;
  return lines(
    id ? `Import ${id} ${subject} is ${status}.` : `An import ${subject} would be ${status}.`,
    `${plural(rows, 'row')}, ${priced} of them priced. ` +
      `${plural(newItems, 'new item')}, and ${plural(changed, 'latest figure')} new or changed.`,
    ageText(report, now),
    ratio !== null && `1 on this list is ${ratio} in the game's unit.`,
    ambiguous > 0 &&
      `${plural(ambiguous, 'row is', 'rows are')} ambiguous. See "items unmatched --game ${gameId}".`,
    report.holdReason,
    id !== null && status === 'held' && holdAdvice(id),
    ...warningLines(report),
  );
}

function ageText({ measuredAt }: Report, now: number): string {
  const at = new Date(measuredAt).getTime();
  const tooOld = now - at > COUNTING_WINDOW ? ', which is too long ago to decide a trade' : '';
  return `Last measured ${formatAge(at, now)}${tooOld}.`;
}

const holdAdvice = (id: number) =>
  `Nothing has changed. See "imports show ${id}", then accept or reject it. ` +
  `"imports accept ${id} --own-unit" converts a list that counts in its own unit.`;

export function importText(entry: LoggedImport, now: number): string {
  const moves = entry.largestMoves.map(({ name, form, from, to }) => [
    name,
    form || null,
    from,
    to,
  ]);
  return lines(
    reportText(entry, now),
    moves.length > 0 && table(['Largest moves', 'Form', 'From', 'To'], moves),
  );
}

export const logText = (log: LoggedImport[], now: number): string =>
  table(
    ['Import', 'Game', 'List', 'Status', 'When', 'Rows', 'Changed', 'Warnings'],
    log.map((entry) => [
      entry.id,
      entry.gameId,
      entry.sourceId,
      entry.status,
      formatAge(entry.importedAt.getTime(), now),
      entry.rows,
      entry.changed,
      entry.warnings.length,
    ]),
  );
