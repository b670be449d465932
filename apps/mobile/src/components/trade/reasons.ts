import {
  decidingItem,
  linesOn,
  linesTotal,
  NO_FIGURE,
  TRADE_SIDES,
  type Catalogue,
  type DecidingItem,
  type Judgement,
} from '@evenhand/contracts';
import type { Format } from '@/lib/format';
import { itemName, missingPriceText } from './words';

const OTHERS = {
  middle: 'in the middle',
  worst: 'at their worst for you',
  best: 'at their best for you',
};

/** The reasons for a verdict, as short paragraphs. */
export function reasonsFor(judgement: Judgement, catalogue: Catalogue, format: Format): string[] {
  const { verdict, lines, withoutPrice, marginPct } = judgement;
  if (withoutPrice.length > 0) {
    return [
      withoutPrice.map((line) => missingPriceText([line], catalogue)).join(' '),
      'A verdict needs a price from the last 3 days for every item. Evenhand never guesses one.',
    ];
  }
  const deciding = decidingItem(judgement);
  if (deciding) return disputeReasons(deciding, catalogue, format);

  const [give, get] = TRADE_SIDES.map((side) => {
    const total = linesTotal(linesOn(lines, side));
    return total ? format.range(total.low, total.high, format.full) : NO_FIGURE;
  });
  const gap = verdict === 'FAIR' ? 'is inside that' : 'is bigger';
  return [
    `You give ${give} and get ${get}.`,
    `A gap of up to ${format.full(marginPct)}% is normal in ${catalogue.game.name}. This one ${gap}.`,
  ];
}

function disputeReasons(deciding: DecidingItem, catalogue: Catalogue, format: Format): string[] {
  const { itemId, low, high, tips, others } = deciding;
  const name = itemName(catalogue, itemId);
  const range = `The lists put it anywhere from ${format.full(low)} to ${format.full(high)}.`;
  if (tips.length === 0) {
    return [`${name} matters most. ${range}`, 'It takes several disputed items to tip this trade.'];
  }
  const edges = tips.map(
    ({ verdict, when, price }) =>
      `${when === 'above' ? 'Above' : 'Below'} ${format.full(price)}, this trade is a ${verdict}.`,
  );
  const meanwhile = others ? ` That is with the other disputed prices ${OTHERS[others]}.` : '';
  return [`${name} decides it. ${range}`, `${edges.join(' ')} Otherwise it is FAIR.${meanwhile}`];
}
