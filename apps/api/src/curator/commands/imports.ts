import { formatAge, plural } from '@evenhand/contracts';
import type { Command } from 'commander';
import { changeGame, requireGame } from '../../services/games';
import { importFile } from '../../services/imports/import-file';
import type { ImportSummary } from '../../services/imports/import-values';
import { listImports, requireImport, type LoggedImport } from '../../services/imports/log';
import { reconcileLists } from '../../services/imports/reconcile-lists';
import { acceptImport, rejectImport } from '../../services/imports/review';
import { undoImport } from '../../services/imports/undo';
import { countOption } from '../number-option';
import { readInputFile, type CuratorSession } from '../session';
import { table } from '../terminal';
import { timeOption } from '../time-option';

/** Characters, past which an import takes long enough to announce. */
const LARGE_FILE = 500_000;

export function addImportCommands(program: Command, session: CuratorSession): void {
  addFileImport(program, session);
  const imports = program
    .command('imports')
    .description('review, accept and undo imports of values');
  addLog(imports, session);
  addDecisions(imports, session);
  addReconcile(program, session);
}

function addFileImport(program: Command, session: CuratorSession): void {
  type Options = { game: string; source: string; measuredAt?: number; dryRun?: true; sheet?: true };
  program
    .command('import <file>')
    .description('import a list, or a spreadsheet of values')
    .requiredOption('--game <id>', 'the game')
    .requiredOption('--source <id>', 'the list; a new id adds one')
    .option('--measured-at <time>', 'the date of rows that have none (default: now)', timeOption)
    .option('--sheet', "the file is a spreadsheet, not in the list's own format")
    .option('--dry-run', 'report what it would do, and change nothing')
    .action(async (file: string, { game, source, measuredAt, dryRun, sheet }: Options) => {
      const text = await readInputFile(file);
      const ctx = await session.context();
      if (text.length > LARGE_FILE) session.progress(`Importing ${file}…`);
      const summary = await importFile(ctx, text, {
        gameId: game,
        sourceId: source,
        measuredAt: measuredAt ?? ctx.now(),
        dryRun,
        sheet,
      });
      const report =
        'status' in summary
          ? reportText(summary)
          : [`Read ${plural(summary.rows, 'row')}.`, ...summary.warnings].join('\n');
      session.print(summary, () =>
        dryRun ? `${report}\nThis was a dry run. Nothing changed.` : report,
      );
    });
}

const onImport = (imports: Command, name: string, description: string) =>
  imports
    .command(name)
    .description(description)
    .argument('<id>', 'as "imports list" shows it', countOption);

function addLog(imports: Command, session: CuratorSession): void {
  type Options = { game?: string; source?: string; held?: true; limit: number };
  imports
    .command('list')
    .description('show recent imports, newest first')
    .option('--game <id>', 'only this game')
    .option('--source <id>', 'only this list')
    .option('--held', 'only those that wait for you')
    .option('--limit <count>', 'how many', countOption, 20)
    .action(async ({ game, source, held, limit }: Options) => {
      const ctx = await session.context();
      if (game) await requireGame(ctx, game);
      const log = await listImports(
        ctx,
        { gameId: game, sourceId: source, status: held && 'held' },
        limit,
      );
      const rows = log.map((entry) => [
        entry.id,
        entry.gameId,
        entry.sourceId,
        entry.status,
        formatAge(entry.importedAt.getTime(), ctx.now()),
        entry.rows,
        entry.changed,
        entry.warnings.length,
      ]);
      session.print(log, () =>
        table(['Import', 'Game', 'List', 'Status', 'When', 'Rows', 'Changed', 'Warnings'], rows),
      );
    });

  onImport(imports, 'show', 'show one import, with its largest moves').action(
    async (id: number) => {
      const entry = await requireImport(await session.context(), id);
      const moves = entry.largestMoves.map(({ name, form, from, to }) => [
        name,
        form || null,
        from,
        to,
      ]);
      session.print(entry, () =>
        moves.length > 0
          ? `${reportText(entry)}\n${table(['Largest moves', 'Form', 'From', 'To'], moves)}`
          : reportText(entry),
      );
    },
  );
}

function addDecisions(imports: Command, session: CuratorSession): void {
  onImport(imports, 'accept', 'apply a held import')
    .option('--own-unit', 'the list counts in a unit of its own, so convert it from now on')
    .action(async (id: number, options: { ownUnit?: boolean }) => {
      const summary = await acceptImport(await session.context(), id, options);
      session.print(summary, () => reportText(summary));
    });

  onImport(imports, 'reject', 'discard a held import').action(async (id: number) => {
    session.print(
      await rejectImport(await session.context(), id),
      () => `Import ${id} is rejected.`,
    );
  });

  onImport(imports, 'undo', 'put a list back as it was before an import')
    .option('--with-later', "also undo the list's later imports")
    .action(async (id: number, options: { withLater?: boolean }) => {
      const undone = await undoImport(await session.context(), id, options);
      session.print(
        { undone },
        () => `Undid ${plural(undone.length, 'import')}: ${undone.join(', ')}.`,
      );
    });
}

function addReconcile(program: Command, session: CuratorSession): void {
  program
    .command('reconcile')
    .description("measure the ratios of a game's lists and look for copies again")
    .requiredOption('--game <id>', 'the game')
    .action(async ({ game }: { game: string }) => {
      const ctx = await session.context();
      await requireGame(ctx, game);
      const sources = await changeGame(ctx, game, (change) => reconcileLists(change, game));
      const lists = sources.map(({ id, ownUnit, ratio, copyOf, suspectedCopyOf }) => ({
        id,
        ratio: ownUnit ? ratio : 1,
        copyOf,
        suspectedCopyOf,
      }));
      const rows = lists.map((list) => [
        list.id,
        list.ratio ?? 'waiting',
        list.copyOf,
        list.suspectedCopyOf,
      ]);
      session.print(lists, () => table(['List', 'Ratio', 'Copy of', 'Looks like a copy of'], rows));
    });
}

function reportText(report: ImportSummary | LoggedImport): string {
  const { id, gameId, sourceId, status, rows, priced, changed, newItems, ambiguous, holdReason } =
    report;
  const lines = [
    `${id ? `Import ${id}` : 'An import'} of ${sourceId} into ${gameId} ${id ? 'is' : 'would be'} ${status}.`,
    `${plural(rows, 'row')}: ${priced} priced, ${changed} new or changed, ${plural(newItems, 'new item')}.`,
    'ratio' in report && report.ratio && `1 on this list is ${report.ratio} in the game's unit.`,
    ambiguous > 0 &&
      `${plural(ambiguous, 'row is', 'rows are')} ambiguous. See "items unmatched --game ${gameId}".`,
    holdReason,
    id &&
      status === 'held' &&
      `Nothing has changed. See "imports show ${id}", then accept or reject it.`,
    ...report.warnings.map((warning) => `Warning: ${warning}`),
  ];
  return lines.filter(Boolean).join('\n');
}
