import type { ListKind } from '@evenhand/contracts';
import type { Command } from 'commander';
import { importFile } from '../services/imports/import-file';
import { gameCommand, timeOption, type GameOptions } from './options';
import { readInputFile, type CuratorSession } from './session';
import { fileText } from './text/imports';

/** Characters, past which an import takes long enough to announce. */
const LARGE_FILE = 500_000;
/** No list has these as a format of its own. */
const SHEET_FILE = /\.[ct]sv$/i;

type Options = GameOptions<{ source: string; measuredAt?: number; dryRun?: true; sheet?: true }>;

/** Adds `import FILE`, for lists of one kind or of any. */
export function addFileImport(
  parent: Command,
  session: CuratorSession,
  description: string,
  kind?: ListKind,
): void {
  gameCommand(parent, 'import <file>', description)
    .requiredOption('--source <id>', 'the list; a new id adds one')
    .option('--measured-at <time>', 'the date of rows that have none (default: now)', timeOption)
    .option('--sheet', "read it as a spreadsheet, as any .csv is, and not in the list's own format")
    .option('--dry-run', 'report what it would do, and change nothing')
    .action(async (file: string, { game, source, measuredAt, dryRun, sheet }: Options) => {
      const text = await readInputFile(file);
      const ctx = await session.context();
      if (text.length > LARGE_FILE) session.progress(`Importing ${file}…`);
      const summary = await importFile(ctx, text, {
        gameId: game,
        sourceId: source,
        measuredAt: measuredAt ?? ctx.now(),
        sheet: sheet ?? SHEET_FILE.test(file),
        kind,
        dryRun,
      });
      const ending = dryRun ? '\nThis was a dry run. Nothing changed.' : '';
      session.print(summary, () => fileText(summary, ctx.now()) + ending);
    });
}
