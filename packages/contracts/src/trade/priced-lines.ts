import Big from 'big.js';
import type { Catalogue } from '../catalogue';
import type { ItemValue } from '../values';
import type { TradeLine } from './lines';
import { ZERO } from './outcome';

export interface PricedLine extends TradeLine {
  value: ItemValue;
}

/** A figure known only to lie between two ends, which are equal where it is a single figure. */
export interface Span<T = Big> {
  low: T;
  high: T;
}

export const priceLines = (
  lines: readonly TradeLine[],
  catalogue: Catalogue,
  now: number,
): PricedLine[] => lines.map((line) => ({ ...line, value: catalogue.value(line.itemId, now) }));

/** What lines add up to: a range where one has no consensus, and null where one has no price. */
export function linesTotal(lines: readonly PricedLine[]): Span | null {
  const total = { low: ZERO, high: ZERO };
  for (const { value, quantity } of lines) {
    for (const end of ['low', 'high'] as const) {
      const price = value.consensus ?? value[end];
      if (price === null) return null;
      total[end] = total[end].plus(new Big(price).times(quantity));
    }
  }
  return total;
}
