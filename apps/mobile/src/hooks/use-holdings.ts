import {
  type Catalogue,
  type EntryKind,
  type Holding,
  holdingsOf,
  type PricedHolding,
  totalCurve,
  type TotalCurve,
} from '@evenhand/contracts';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { ownedHistoryQuery } from '@/services/inventory/history';
import { type Cached, useCached } from './use-cached';
import { useEntries } from './use-inventory';
import { useRuntime } from './use-runtime';

export function useHoldings(catalogue: Catalogue, kind: EntryKind): Holding[] {
  const entries = useEntries(catalogue.game.id, kind);
  return useMemo(() => holdingsOf(entries, catalogue), [entries, catalogue]);
}

export function useTotalCurve(gameId: string, latest: readonly Holding[]): Cached<TotalCurve> {
  const { backend } = useRuntime();
  // An edit shows in its row first, and in the curve when there is time.
  const holdings = useDeferredValue(latest);
  const itemIds = useMemo(() => holdings.map(({ itemId }) => itemId), [holdings]);
  const history = useCached(ownedHistoryQuery(backend, gameId, itemIds));
  const { data, refetch } = history;

  useEffect(() => {
    if (data && itemIds.some((itemId) => !data.items[itemId])) void refetch();
  }, [data, itemIds, refetch]);

  return { ...history, data: useMemo(() => data && totalCurve(holdings, data), [holdings, data]) };
}

/** A row that has not changed stays the same object, so an edit redraws only its own. */
export function usePricedHoldings(catalogue: Catalogue, holdings: Holding[], now: number) {
  const price = useMemo(() => createPricer(catalogue, now), [catalogue, now]);
  return useMemo(() => holdings.map(price), [holdings, price]);
}

function createPricer(catalogue: Catalogue, now: number) {
  const known = new Map<string, PricedHolding>();
  return (holding: Holding): PricedHolding => {
    const last = known.get(holding.itemId);
    if (last?.quantity === holding.quantity) return last;
    const priced = { ...holding, value: catalogue.value(holding.itemId, now) };
    known.set(holding.itemId, priced);
    return priced;
  };
}
