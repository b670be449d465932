import type { NumberFormat } from '../format';
import type { Judgement, TradeFigures } from './judge';

const fromTo = (low: string, high: string) => (low === high ? low : `${low} to ${high}`);

/** "+3" and "+3.0%", or ranges such as "−20 to +20". */
export const figuresText = (
  { diff, pct }: TradeFigures,
  marginPct: number,
  format: NumberFormat,
) => ({
  diff: fromTo(format.signed(diff.low), format.signed(diff.high)),
  pct: fromTo(format.percent(pct.low, marginPct), format.percent(pct.high, marginPct)),
});

/** "LOSS", or "LOSS to WIN" where the two cases differ. */
const outcomesText = ({ worst, best }: TradeFigures): string => fromTo(worst.verdict, best.verdict);

/** The verdict on one line: "LOSS, −50 (−25.0%)". */
export function verdictText(judgement: Judgement, format: NumberFormat): string {
  const { verdict, figures, marginPct, withoutPrice } = judgement;
  if (!figures) return `${verdict}, an item has no price`;
  const { diff, pct } = figuresText(figures, marginPct, format);
  const reading = `${outcomesText(figures)}, ${diff} (${pct})`;
  if (verdict !== 'UNCERTAIN') return reading;
  return `${verdict}, ${withoutPrice.length > 0 ? 'last known prices say' : 'from'} ${reading}`;
}
