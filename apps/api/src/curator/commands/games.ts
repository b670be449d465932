import type { Game } from '@evenhand/contracts';
import { InvalidArgumentError, type Command } from 'commander';
import { Problem } from '../../lib/problem';
import { addGame, listAllGames, setGame, type GameSettings } from '../../services/game-settings';
import { countOption, textOption } from '../options';
import type { CuratorSession } from '../session';
import { table } from '../terminal';

interface Options {
  name?: string;
  margin?: number;
  unit?: string;
  slots?: number | '';
  redeem?: string;
}

function marginOption(text: string): number {
  const margin = /^\d+(\.\d+)?%?$/.test(text) ? parseFloat(text) : NaN;
  if (margin <= 100) return margin;
  throw new InvalidArgumentError('Write a percentage from 0 to 100, such as 5 or 7.5.');
}

const slotsOption = (text: string) => text && countOption(text);

const NAME = ['--name <name>', 'what users see', textOption(1, 80)] as const;

const withSettings = (command: Command) =>
  command
    .option('--margin <pct>', 'the difference that still counts as fair', marginOption)
    .option('--unit <name>', 'what values are counted in; "" for none', textOption(0, 30))
    .option('--slots <count>', 'items that a side of a trade holds; "" for any', slotsOption)
    .option('--redeem <text>', 'one line on how to redeem a code; "" for none', textOption(0, 300));

const cleared = <T>(value: T | '' | undefined) => (value === '' ? null : value);

const toSettings = ({ name, margin, unit, slots, redeem }: Options): GameSettings => ({
  name,
  marginPct: margin,
  unit: cleared(unit),
  tradeSlots: cleared(slots),
  redeemHint: cleared(redeem),
});

export function addGameCommands(program: Command, session: CuratorSession): void {
  const games = program.command('games').description('add games and change their settings');
  const show = (game: Game) =>
    session.print(game, () =>
      table(
        ['Game', 'Name', 'Margin', 'Unit', 'Slots', 'Redeem'],
        [[game.id, game.name, `${game.marginPct}%`, game.unit, game.tradeSlots, game.redeemHint]],
      ),
    );

  games
    .command('list')
    .description('show every game')
    .action(async () => {
      const all = await listAllGames(await session.context());
      const rows = all.map(({ id, name, marginPct, unit, items }) => [
        id,
        name,
        `${marginPct}%`,
        unit,
        items,
      ]);
      session.print(all, () => table(['Game', 'Name', 'Margin', 'Unit', 'Items'], rows));
    });

  withSettings(games.command('add <id>').requiredOption(...NAME))
    .description('add a game, which users see once it has data')
    .action(async (id: string, options: Options & { name: string }) => {
      const settings = { ...toSettings(options), name: options.name };
      show(await addGame(await session.context(), id, settings));
    });

  withSettings(games.command('set <id>').option(...NAME))
    .description("change a game's settings")
    .action(async (id: string, options: Options) => {
      if (Object.keys(options).length === 0) {
        throw new Problem('invalid', 'Name a setting to change, such as --margin 5.');
      }
      show(await setGame(await session.context(), id, toSettings(options)));
    });
}
