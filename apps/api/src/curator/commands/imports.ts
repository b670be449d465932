import { plural } from '@evenhand/contracts';
import type { Command } from 'commander';
import { changeGame, requireGame } from '../../services/games';
import { listImports, requireImport } from '../../services/imports/log';
import { reconcileLists } from '../../services/imports/reconcile-lists';
import { acceptImport, rejectImport } from '../../services/imports/review';
import { undoImport } from '../../services/imports/undo';
import { addFileImport } from '../file-import';
import { countOption, gameCommand, type GameOptions } from '../options';
import type { CuratorSession } from '../session';
import { table } from '../terminal';
import { importText, logText, reportText } from '../text/imports';

export function addImportCommands(program: Command, session: CuratorSession): void {
  addFileImport(program, session, 'import a list, or a spreadsheet of values');
  const imports = program.command('imports').description('review, accept and undo imports');
  addLog(imports, session);
  addDecisions(imports, session);
  addReconcile(program, session);
}

const importCommand = (imports: Command, name: string, description: string) =>
  imports
    .command(name)
    .description(description)
    .argument('<id>', 'as "imports list" shows it', countOption);

function addLog(imports: Command, session: CuratorSession): void {
  type Options = { game?: string; source?: string; held?: true; limit: number };
  imports
    .command('list')
    .description('show recent imports of values, newest first')
    .option('--game <id>', 'only this game')
    .option('--source <id>', 'only this list')
    .option('--held', 'only those that wait for you')
    .option('--limit <count>', 'how many', countOption, 20)
    .action(async ({ game, source, held, limit }: Options) => {
      const ctx = await session.context();
      if (game) await requireGame(ctx, game);
      const status = held && 'held';
      const log = await listImports(ctx, { gameId: game, sourceId: source, status }, limit);
      session.print(log, () => logText(log, ctx.now()));
    });

  importCommand(imports, 'show', 'show an import and its largest moves').action(
    async (id: number) => {
      const ctx = await session.context();
      const entry = await requireImport(ctx, id);
      session.print(entry, () => importText(entry, ctx.now()));
    },
  );
}

function addDecisions(imports: Command, session: CuratorSession): void {
  importCommand(imports, 'accept', 'apply a held import')
    .option('--own-unit', 'the list counts in a unit of its own, so convert it from now on')
    .action(async (id: number, options: { ownUnit?: boolean }) => {
      const ctx = await session.context();
      const summary = await acceptImport(ctx, id, options);
      session.print(summary, () => reportText(summary, ctx.now()));
    });

  importCommand(imports, 'reject', 'discard a held import').action(async (id: number) => {
    const rejected = await rejectImport(await session.context(), id);
    session.print(rejected, () => `Import ${id} is rejected.`);
  });

  importCommand(imports, 'undo', 'put a list back as it was before an import')
    .option('--with-later', "also undo the list's later imports")
    .action(async (id: number, options: { withLater?: boolean }) => {
      const undone = await undoImport(await session.context(), id, options);
      const text = `Undid ${plural(undone.length, 'import')}: ${undone.join(', ')}.`;
      session.print({ undone }, () => text);
    });
}

function addReconcile(program: Command, session: CuratorSession): void {
  const description = "measure the ratios of a game's lists and look for copies again";
  gameCommand(program, 'reconcile', description).action(async ({ game }: GameOptions) => {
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
