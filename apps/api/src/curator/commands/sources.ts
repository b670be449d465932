import { ListKind, SECOND } from '@evenhand/contracts';
import { Option, type Command } from 'commander';
import type { Context } from '../../context';
import type { SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { REQUEST_TIMEOUT } from '../../services/sources/fetch-list';
import { describeSource, listSources } from '../../services/sources/overview';
import {
  addSource,
  changeSource,
  markCopy,
  orderSources,
  switchSources,
} from '../../services/sources/settings';
import type { CuratorSession } from '../session';
import {
  positiveNumber,
  toSettings,
  withSettingOptions,
  type SettingOptions,
} from '../sources/options';
import { enabledText, sourcesText } from '../sources/print';
import { readNow, type ReadNowOptions } from '../sources/read-now';

interface GameOption {
  game: string;
}

export function addSourceCommands(program: Command, session: CuratorSession): void {
  const group = program.command('sources').description('the lists that data is read from');
  const command = (usage: string, description: string) =>
    group.command(usage).description(description).requiredOption('--game <id>', 'the game');

  async function show(work: (ctx: Context) => Promise<SourceRow[]>): Promise<void> {
    const ctx = await session.context();
    const lists = (await work(ctx)).map((source) => describeSource(ctx, source));
    session.print(lists, () => sourcesText(lists, ctx.now()));
  }

  group
    .command('list')
    .description('show the lists with their health and age')
    .option('--game <id>', 'only this game')
    .action(({ game }: Partial<GameOption>) => show((ctx) => listSources(ctx, game)));

  withSettingOptions(command('add <id>', 'add a list in the spreadsheet format, switched off'))
    .addOption(
      new Option('--kind <kind>', 'what it lists').choices(ListKind.options).default('values'),
    )
    .action((id: string, { kind, ...options }: SettingOptions & { kind: ListKind }) =>
      show((ctx) => addSource(ctx, options.game, { id, kind, ...toSettings(options) })),
    );

  withSettingOptions(command('set <id>', "change a list's address, credit or unit"))
    .addOption(new Option('--reset-url', 'drop your address and switch it off').conflicts('url'))
    .action((id: string, options: SettingOptions) =>
      show((ctx) => changeSource(ctx, options.game, id, toSettings(options))),
    );

  command('enable [ids...]', "switch lists on, or all of the game's, and show their terms").action(
    (ids: string[], { game }: GameOption) => enable(session, game, ids),
  );

  command('disable [ids...]', "switch lists off, or all of the game's; their data ages").action(
    (ids: string[], { game }: GameOption) => show((ctx) => switchSources(ctx, game, ids, false)),
  );

  command('copy <id>', 'mark a list as a copy, which is shown but casts no vote')
    .option('--of <id>', 'the list that it copies')
    .addOption(new Option('--clear', 'let it vote again').conflicts('of'))
    .action((id: string, { game, of, clear }: GameOption & { of?: string; clear?: boolean }) => {
      if (!of && !clear)
        throw new Problem('invalid', 'Name the original with --of, or use --clear.');
      return show((ctx) => markCopy(ctx, game, id, of ?? null));
    });

  command('order <ids...>', 'put lists first in the order of trust').action(
    (ids: string[], { game }: GameOption) => show((ctx) => orderSources(ctx, game, ids)),
  );

  command('read [ids...]', "read lists now, or all of the game's that are on")
    .option('--dry-run', 'show what would happen and change no data')
    .option(
      '--timeout <seconds>',
      'time limit for a page',
      positiveNumber,
      REQUEST_TIMEOUT / SECOND,
    )
    .action((ids: string[], options: ReadNowOptions) => readNow(session, ids, options));
}

async function enable(session: CuratorSession, gameId: string, ids: string[]): Promise<void> {
  const ctx = await session.context();
  const lists = (await switchSources(ctx, gameId, ids, true))
    .filter(({ id, enabled }) => enabled && (ids.length === 0 || ids.includes(id)))
    .map((source) => describeSource(ctx, source));
  session.print(lists, () => enabledText(gameId, lists));
  if (!ctx.env.CONTACT_EMAIL) {
    session.progress("Set CONTACT_EMAIL for the worker, so that the lists' owners can reach you.");
  }
}
