import { judgeTrade } from '@evenhand/contracts';
import { Option, type Command } from 'commander';
import { Problem } from '../../lib/problem';
import { loadCatalogue } from '../../services/values/catalogue';
import { gameCommand, type GameOptions } from '../options';
import type { CuratorSession } from '../session';
import { tradeJson, tradeText } from '../text/trade';
import { linesFromNames, linesFromText } from '../trade-lines';

type Options = GameOptions<{ text?: string; give?: string[]; get?: string[] }>;

const ONE_SIDED = 'A trade needs an item on each side: use --give and --get, or --text.';

export function addTradeCommands(program: Command, session: CuratorSession): void {
  const whole = new Option('--text <trade>', 'all of it, as in "my fr frost for their fr owl"');
  gameCommand(program, 'trade', 'judge a trade as the app would')
    .option('--give <item...>', 'each item given, as "NAME" or "NAME x2"')
    .option('--get <item...>', 'each item got')
    .addOption(whole.conflicts(['give', 'get']))
    .action(async ({ game, text, ...sides }: Options) => {
      const ctx = await session.context();
      const now = ctx.now();
      const catalogue = await loadCatalogue(ctx, game);
      const lines = text
        ? linesFromText(catalogue, text, now)
        : linesFromNames(catalogue, sides, now);
      const judgement = judgeTrade(lines, catalogue, now);
      if (!judgement) throw new Problem('invalid', ONE_SIDED);
      session.print(tradeJson(judgement, catalogue), () => tradeText(judgement, catalogue, now));
    });
}
