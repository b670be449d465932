import { formatAge, plural } from '@evenhand/contracts';
import type { SourceDescription } from '../../services/sources/overview';
import type { ReadOutcome } from '../../services/sources/read-source';
import { lines, table } from '../terminal';

export function sourcesText(lists: SourceDescription[], now: number): string {
  const rows = lists.map((list) => [
    list.gameId,
    list.id,
    list.kind,
    list.enabled ? 'on' : list.urls.length > 0 ? 'off' : 'files only',
    list.health,
    list.measuredAt && formatAge(list.measuredAt, now),
    remarks(list),
  ]);
  const errors = lists.flatMap(({ gameId, id, lastError }) =>
    lastError ? `${gameId}/${id}: ${lastError}` : [],
  );
  const head = ['Game', 'List', 'Kind', 'Reading', 'Health', 'Measured', 'Remarks'];
  return lines(table(head, rows), ...errors);
}

function remarks({ ownUnit, ratio, copyOf, suspectedCopyOf }: SourceDescription): string {
  return [
    ownUnit && (ratio ? `own unit × ${ratio}` : 'own unit, no ratio yet'),
    copyOf && `copy of ${copyOf}`,
    suspectedCopyOf && `may copy ${suspectedCopyOf}`,
  ]
    .filter(Boolean)
    .join('; ');
}

export const enabledText = (gameId: string, lists: SourceDescription[]): string =>
  lines(
    ...lists.map(({ id, kind, terms }) => `${id} (${kind}) is on.\n  Terms: ${terms}`),
    `\nThe worker reads them when due. To read now: sources read --game ${gameId}`,
  );

export function outcomeText(outcome: ReadOutcome, dryRun: boolean): string {
  const { sourceId, status, rows = 0, warnings = [], error } = outcome;
  const texts = {
    applied: `${dryRun ? 'would import' : 'imported'} ${plural(rows, 'row')}.`,
    held: `${dryRun ? 'would be' : 'is'} held. ${error}`,
    failed: `failed. ${error}`,
    skipped: 'skipped, as a worker is reading it or just has.',
  };
  return lines(`${sourceId}: ${texts[status]}`, ...warnings.map((text) => `  Warning: ${text}`));
}
