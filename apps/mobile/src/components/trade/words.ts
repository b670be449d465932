import {
  plural,
  qualifiedName,
  type Catalogue,
  type PricedLine,
  type TradeSide,
  type Verdict,
} from '@evenhand/contracts';

export const SIDE_NAMES: Record<TradeSide, string> = { give: 'You give', get: 'You get' };

export const VERDICT_TONES = {
  WIN: 'gain',
  FAIR: 'ink',
  LOSS: 'loss',
  UNCERTAIN: 'muted',
} as const satisfies Record<Verdict, string>;

/** A shared link can name an item that this phone's catalogue does not have. */
export function itemName(catalogue: Catalogue, itemId: string): string {
  const item = catalogue.item(itemId);
  return item ? qualifiedName(item) : 'Unknown item';
}

/** Names the first line that lacks a current price, and counts the rest. */
export function missingPriceText(lines: readonly PricedLine[], catalogue: Catalogue): string {
  const [first] = lines;
  if (!first) return '';
  const name = itemName(catalogue, first.itemId);
  const lack = lines.every(({ value }) => value.status === 'unpriced') ? 'price' : 'recent price';
  if (lines.length === 1) return `${name} has no ${lack}.`;
  return `${name} and ${plural(lines.length - 1, 'other')} have no ${lack}.`;
}
