import Big from 'big.js';
import type { Catalogue } from '../catalogue';
import { COUNTING_WINDOW } from '../values';
import type { TradeLine } from './lines';
import { NOTHING, outcomeOf, plusItem, type Outcome } from './outcome';

export interface ListVerdict extends Outcome {
  sourceId: string;
  sourceName: string;
  /** Of its oldest figure in the trade. */
  measuredAt: number;
}

/** What each independent list says by itself, if it has a current price for every line. */
export function listVerdicts(
  lines: readonly TradeLine[],
  catalogue: Catalogue,
  now: number,
): ListVerdict[] {
  const quoted = lines.map((line) => ({ line, sources: catalogue.sources(line.itemId) }));
  return catalogue.lists.flatMap(({ id, name, copyOf }) => {
    if (copyOf !== null) return [];
    let totals = NOTHING;
    let measuredAt = Infinity;
    for (const { line, sources } of quoted) {
      const source = sources.find(({ sourceId }) => sourceId === id);
      if (!source) return [];
      totals = plusItem(totals, { [line.side]: line.quantity }, new Big(source.value));
      measuredAt = Math.min(measuredAt, Date.parse(source.measuredAt));
    }
    if (now - measuredAt > COUNTING_WINDOW) return [];
    const outcome = outcomeOf(totals, catalogue.game.marginPct);
    return { ...outcome, sourceId: id, sourceName: name, measuredAt };
  });
}
