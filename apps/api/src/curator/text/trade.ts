import {
  formatAge,
  numberFormat,
  qualifiedName,
  toInstant,
  verdictText,
  type Catalogue,
  type Judgement,
  type Outcome,
} from '@evenhand/contracts';
import { lines, table } from '../terminal';
import { valueText } from './items';

const nameOf = (catalogue: Catalogue, itemId: string) =>
  qualifiedName(catalogue.item(itemId) ?? { name: itemId, qualifier: null });

const outcomeJson = ({ verdict, give, get, diff, pct }: Outcome) => ({
  verdict,
  give: give.toFixed(),
  get: get.toFixed(),
  diff: diff.toFixed(),
  pct: pct?.toFixed() ?? null,
});

/** Figures are decimal strings, since a total can be past what JSON's numbers hold exactly. */
export const tradeJson = (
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

export function tradeText(judgement: Judgement, catalogue: Catalogue, now: number): string {
  const format = numberFormat();
  const { verdict, marginPct, lists } = judgement;
  const rows = judgement.lines.map(({ side, itemId, quantity, value }) => [
    side,
    nameOf(catalogue, itemId),
    quantity,
    valueText(value),
    value.measuredAt && formatAge(value.measuredAt, now),
  ]);
  const margin = verdict === 'FAIR' ? `, within normal margin (±${marginPct}%)` : '';
  const figures = ({ diff, pct }: Outcome) =>
    `${format.signed(diff)} (${format.percent(pct, marginPct)})`;
  return lines(
    table(['You', 'Item', 'Quantity', 'Each', 'Measured'], rows),
    verdictText(judgement, format) + margin,
    ...lists.map((list) => `  ${list.sourceName}: ${list.verdict}, ${figures(list)}`),
  );
}
