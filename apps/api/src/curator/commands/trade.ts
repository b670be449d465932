import {
  formatAge,
  judgeTrade,
  numberFormat,
  qualifiedName,
  toInstant,
  verdictText,
  type Catalogue,
  type Judgement,
  type Outcome,
} from '@evenhand/contracts';
import { Option, type Command } from 'commander';
import { Problem } from '../../lib/problem';
import { loadCatalogue } from '../../services/values/catalogue';
import { valueText } from '../item-text';
import type { CuratorSession } from '../session';
import { table } from '../terminal';
import { linesFromNames, linesFromText } from '../trade-lines';

export function addTradeCommands(program: Command, session: CuratorSession): void {
  program
    .command('trade')
    .description('judge a trade as the app would')
    .requiredOption('--game <id>', 'the game')
    .option('--give <item...>', 'each item given, as "NAME" or "NAME x2"')
    .option('--get <item...>', 'each item got')
    .addOption(
      new Option(
        '--text <trade>',
        'the whole trade, as in "my fr frost for their fr owl"',
      ).conflicts(['give', 'get']),
    )
    .action(
      async ({
        game,
        text,
        ...sides
      }: {
        game: string;
        text?: string;
        give?: string[];
        get?: string[];
      }) => {
        const ctx = await session.context();
        const now = ctx.now();
        const catalogue = await loadCatalogue(ctx, game);
        const lines = text
          ? linesFromText(catalogue, text, now)
          : linesFromNames(catalogue, sides, now);
        const judgement = judgeTrade(lines, catalogue, now);
        if (!judgement) {
          throw new Problem(
            'invalid',
            'A trade needs an item on each side: use --give and --get, or --text.',
          );
        }
        session.print(toJson(judgement, catalogue), () => toText(judgement, catalogue, now));
      },
    );
}

const nameOf = (catalogue: Catalogue, itemId: string) =>
  qualifiedName(catalogue.item(itemId) ?? { name: itemId, qualifier: null });

const outcomeJson = ({ verdict, give, get, diff, pct }: Outcome) => ({
  verdict,
  give: give.toFixed(),
  get: get.toFixed(),
  diff: diff.toFixed(),
  pct: pct?.toFixed() ?? null,
});

const toJson = (
  { verdict, figures, marginPct, lines, lists, withoutPrice, pricesAt }: Judgement,
  catalogue: Catalogue,
) => ({
  verdict,
  diff: figures?.single?.diff.toFixed() ?? null,
  pct: figures?.single?.pct?.toFixed() ?? null,
  marginPct,
  worst: figures && outcomeJson(figures.worst),
  best: figures && outcomeJson(figures.best),
  pricesAt: pricesAt === null ? null : toInstant(pricesAt),
  withoutPrice: withoutPrice.map(({ itemId }) => nameOf(catalogue, itemId)),
  lists: lists.map((list) => ({ sourceId: list.sourceId, ...outcomeJson(list) })),
  lines: lines.map((line) => ({ name: nameOf(catalogue, line.itemId), ...line })),
});

function toText(judgement: Judgement, catalogue: Catalogue, now: number): string {
  const format = numberFormat();
  const { verdict, marginPct, lines, lists } = judgement;
  const rows = lines.map(({ side, itemId, quantity, value }) => [
    side,
    nameOf(catalogue, itemId),
    quantity,
    valueText(value),
    value.measuredAt && formatAge(value.measuredAt, now),
  ]);
  return [
    table(['You', 'Item', 'Quantity', 'Each', 'Measured'], rows),
    verdictText(judgement, format) +
      (verdict === 'FAIR' ? `, within normal margin (±${marginPct}%)` : ''),
    ...lists.map(
      (list) =>
        `  ${list.sourceName}: ${list.verdict}, ${format.signed(list.diff)} (${format.percent(list.pct, marginPct)})`,
    ),
  ].join('\n');
}
