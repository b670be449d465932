import { foldName, type Holding, type PricedHolding, qualifiedName } from '@evenhand/contracts';

export type HoldingOrder = 'value' | 'change' | 'name';

export const holdingName = ({ item }: Pick<Holding, 'item'>): string =>
  item ? qualifiedName(item) : 'Unlisted item';

/** Lowest first. Doubles will do here, since these are never shown. */
const RANKS: Record<HoldingOrder, (holding: PricedHolding) => number | string> = {
  value: ({ value, quantity }) => -(value.consensus ?? value.low ?? -1) * quantity,
  change: ({ value, quantity }) => -Math.abs(value.changeTodayAbs ?? 0) * quantity,
  name: (holding) => foldName(holdingName(holding)),
};

export const sortHoldings = (holdings: readonly PricedHolding[], order: HoldingOrder) =>
  holdings
    .map((holding) => ({ holding, rank: RANKS[order](holding) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ holding }) => holding);

/** Those whose name or nicknames hold every word typed. */
export function filterHoldings<H extends Holding>(holdings: H[], query: string): H[] {
  const words = query.split(' ').map(foldName).filter(Boolean);
  if (words.length === 0) return holdings;
  return holdings.filter((holding) => {
    const text = foldName([holdingName(holding), ...(holding.item?.aliases ?? [])].join(' '));
    return words.every((word) => text.includes(word));
  });
}
