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
import { gameCommand, positiveOption, type GameOptions } from '../options';
import { readNow, type ReadNowOptions } from '../read-now';
import type { CuratorSession } from '../session';
import { toSettings, withSettingOptions, type SettingOptions } from '../source-options';
import { enabledText, sourcesText } from '../text/sources';

export function addSourceCommands(program: Command, session: CuratorSession): void {
  const sources = program.command('sources').description('the lists that data is read from');
  sources
    .command('list')
    .description('show the lists with their health and age')
    .option('--game <id>', 'only this game')
    .action(({ game }: Partial<GameOptions>) => show(session, (ctx) => listSources(ctx, game)));
  addSettings(sources, session);
  addReading(sources, session);
}

/** Does some work, and shows the lists as it leaves them. */
async function show(session: CuratorSession, work: (ctx: Context) => Promise<SourceRow[]>) {
  const ctx = await session.context();
  const lists = (await work(ctx)).map((source) => describeSource(ctx, source));
  session.print(lists, () => sourcesText(lists, ctx.now()));
}

function addSettings(sources: Command, session: CuratorSession): void {
  withSettingOptions(gameCommand(sources, 'add <id>', 'add a spreadsheet as a list, switched off'))
    .addOption(
      new Option('--kind <kind>', 'what it lists').choices(ListKind.options).default('values'),
    )
    .action((id: string, { kind, ...options }: SettingOptions & { kind: ListKind }) =>
      show(session, (ctx) => addSource(ctx, options.game, { id, kind, ...toSettings(options) })),
    );

  withSettingOptions(gameCommand(sources, 'set <id>', "change a list's address, credit or unit"))
    .addOption(new Option('--reset-url', 'drop your address and switch it off').conflicts('url'))
    .action((id: string, options: SettingOptions) =>
      show(session, (ctx) => changeSource(ctx, options.game, id, toSettings(options))),
    );

  gameCommand(sources, 'copy <id>', 'mark a list as a copy, which is shown but casts no vote')
    .option('--of <id>', 'the list that it copies')
    .addOption(new Option('--clear', 'let it vote again').conflicts('of'))
    .action((id: string, { game, of, clear }: GameOptions<{ of?: string; clear?: true }>) => {
      if (of || clear) return show(session, (ctx) => markCopy(ctx, game, id, of ?? null));
      throw new Problem('invalid', 'Name the original with --of, or use --clear.');
    });

  gameCommand(sources, 'order <ids...>', 'put lists first in the order of trust').action(
    (ids: string[], { game }: GameOptions) => show(session, (ctx) => orderSources(ctx, game, ids)),
  );
}

function addReading(sources: Command, session: CuratorSession): void {
  gameCommand(sources, 'enable [ids...]', 'switch lists on, or all, and show their terms').action(
    (ids: string[], { game }: GameOptions) => enable(session, game, ids),
  );

  gameCommand(sources, 'disable [ids...]', 'switch lists off, or all; their data ages').action(
    (ids: string[], { game }: GameOptions) =>
      show(session, (ctx) => switchSources(ctx, game, ids, false)),
  );

  gameCommand(sources, 'read [ids...]', 'read lists now, or all that are on')
    .option('--dry-run', 'show what would happen and change no data')
    .option('--timeout <seconds>', 'the limit for a page', positiveOption, REQUEST_TIMEOUT / SECOND)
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
