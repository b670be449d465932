import type { Catalogue } from '../catalogue';
import { utcDate, type Item } from '../core';
import { optionsOf, qualifiedName } from '../search';
import { linesOn, type TradeLine, type TradeSide } from '../trade';
import { parseTradeText, VERDICT_PREFIX } from './parse';

interface Summary {
  /** As the screen shows it: "LOSS, −50 (−25.0%)". */
  verdict: string;
  /** When the oldest price in the trade was measured. */
  pricesAt: number | null;
  link?: string;
}

/** A trade to send in chat. Pasted back, it gives the same trade. */
export function tradeShareText(
  catalogue: Catalogue,
  lines: readonly TradeLine[],
  now: number,
  { verdict, pricesAt, link }: Summary,
): string {
  const write = (side: TradeSide) =>
    linesOn(lines, side)
      .map((line) => writeLine(catalogue, line, now))
      .join(', ');
  const dated = pricesAt === null ? '' : ` ${catalogue.game.name} prices of ${utcDate(pricesAt)}.`;
  return [
    `I give: ${write('give')}`,
    `I get: ${write('get')}`,
    `${VERDICT_PREFIX} ${verdict}.${dated}`,
    ...(link ? [link] : []),
  ].join('\n');
}

/** The plainest wording that can be read in only one way. */
function writeLine(catalogue: Catalogue, { itemId, quantity }: TradeLine, now: number): string {
  const item = catalogue.item(itemId);
  if (!item) return `${quantity}x an unlisted item`;
  const wordings = [qualifiedName(item), withEveryAxis(catalogue, item)].flatMap((name) =>
    quantity > 1 ? [`${quantity}x ${name}`, `${name} x${quantity}`] : name,
  );
  const readsBack = (text: string) => {
    const { parts, lines } = parseTradeText(catalogue, text, now);
    return parts.length === 1 && lines[0]?.itemId === item.id && lines[0].quantity === quantity;
  };
  return wordings.find(readsBack) ?? wordings[0] ?? '';
}

function withEveryAxis(catalogue: Catalogue, item: Item): string {
  const labels = optionsOf(catalogue.game.formAxes, item.form).map(({ label }) => label);
  return `${qualifiedName(catalogue.family(item.familyId) ?? item)} (${labels.join(' ')})`;
}
