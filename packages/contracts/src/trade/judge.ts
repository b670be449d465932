import type Big from 'big.js';
import type { Catalogue } from '../catalogue';
import { bestCase, stakesOf, totalsIn, worstCase, type Stakes } from './cases';
import { linesOn, TRADE_SIDES, type TradeLine } from './lines';
import { listVerdicts, type ListVerdict } from './list-verdicts';
import { outcomeOf, type Outcome, type Verdict } from './outcome';
import { priceLines, type PricedLine, type Span } from './priced-lines';

export interface TradeFigures {
  /** The worst and the best that the disputed prices can make of the trade, for the user. */
  worst: Outcome;
  best: Outcome;
  /** At consensus prices, if every line has one. */
  single: Outcome | null;
  /** What to show: `single` at both ends, or else a range. */
  diff: Span;
  pct: Span<Big | null>;
}

export interface Judgement {
  verdict: Verdict;
  marginPct: number;
  lines: PricedLine[];
  /** Lines that are unpriced or expired. Any of them makes the verdict UNCERTAIN. */
  withoutPrice: PricedLine[];
  /** Null if a line is unpriced. With an expired line, this is what last known prices say. */
  figures: TradeFigures | null;
  lists: ListVerdict[];
  /** When the oldest price in the trade was measured. */
  pricesAt: number | null;
}

/** Null until both sides have a line. */
export function judgeTrade(
  trade: readonly TradeLine[],
  catalogue: Catalogue,
  now: number,
): Judgement | null {
  if (TRADE_SIDES.some((side) => linesOn(trade, side).length === 0)) return null;
  const { marginPct } = catalogue.game;
  const lines = priceLines(trade, catalogue, now);
  const withoutPrice = lines.filter((line) => line.value.status !== 'priced');
  const stakes = stakesOf(lines);
  const figures = stakes && figuresOf(stakes, marginPct);
  const firm =
    figures && withoutPrice.length === 0 && figures.worst.verdict === figures.best.verdict;
  const times = lines.flatMap(({ value }) =>
    value.measuredAt ? Date.parse(value.measuredAt) : [],
  );
  return {
    verdict: firm ? figures.worst.verdict : 'UNCERTAIN',
    marginPct,
    lines,
    withoutPrice,
    figures,
    lists: listVerdicts(trade, catalogue, now),
    pricesAt: times.length > 0 ? Math.min(...times) : null,
  };
}

function figuresOf(stakes: Stakes, marginPct: number): TradeFigures {
  const worst = outcomeOf(totalsIn(stakes, worstCase(stakes)), marginPct);
  const best = outcomeOf(totalsIn(stakes, bestCase(stakes)), marginPct);
  if (stakes.doubts.some((doubt) => doubt.consensus === null)) {
    const pct = { low: worst.pct, high: best.pct };
    return { worst, best, single: null, diff: diffRange(stakes), pct };
  }
  const single = outcomeOf(
    totalsIn(stakes, (doubt) => doubt.consensus ?? doubt.low),
    marginPct,
  );
  const { diff, pct } = single;
  return { worst, best, single, diff: { low: diff, high: diff }, pct: { low: pct, high: pct } };
}

/** With an item on both sides, the lowest difference need not come with the lowest percentage. */
function diffRange(stakes: Stakes): Span {
  const diffWith = (gained: keyof Span, lost: keyof Span) => {
    const { give, get } = totalsIn(
      stakes,
      (doubt) => doubt[doubt.get > doubt.give ? gained : lost],
    );
    return get.minus(give);
  };
  return { low: diffWith('low', 'high'), high: diffWith('high', 'low') };
}
