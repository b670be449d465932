import {
  type Catalogue,
  type CatalogueWire,
  decodeCatalogue,
  HOUR,
  MINUTE,
  splitItemId,
} from '@evenhand/contracts';
import { QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import type { Backend, Tagged } from '@/ports/backend';

const FRESH_FOR_MS = 5 * MINUTE;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Storage decides what is dropped: a collected query would also leave the stored cache.
        gcTime: Infinity,
        // A read fails at once rather than wait for a network, so no screen spins for ever.
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: FRESH_FOR_MS,
      },
    },
  });

export type Queries = ReturnType<typeof createQueries>;

/** Every key is the kind of data, then its game, so that the cache can be evicted by game. */
export function createQueries(backend: Backend) {
  const itemKey = (kind: string, itemId: string) => [kind, splitItemId(itemId).gameId, itemId];
  const read = <T>(queryKey: QueryKey, queryFn: () => Promise<T>, staleTime = FRESH_FOR_MS) =>
    queryOptions({ queryKey, queryFn, staleTime });

  return {
    games: () => read(['games'], () => backend.games()),
    credits: (gameId: string) => read(['credits', gameId], () => backend.credits(gameId), HOUR),
    codes: (gameId: string) => read(['codes', gameId], () => backend.codes(gameId), MINUTE),
    shops: (gameId: string) => read(['shops', gameId], () => backend.shops(gameId), MINUTE),
    itemValues: (id: string) => read(itemKey('item-values', id), () => backend.itemValues(id)),
    itemHistory: (id: string) => read(itemKey('item-history', id), () => backend.itemHistory(id)),
    catalogue: (gameId: string) =>
      queryOptions<Tagged<CatalogueWire>>({
        queryKey: ['catalogue', gameId],
        queryFn: ({ client, queryKey }) => backend.catalogue(gameId, client.getQueryData(queryKey)),
        // The tag already says whether it changed, without a walk through 12,000 prices.
        structuralSharing: false,
      }),
  };
}

const decoded = new WeakMap<CatalogueWire, Catalogue>();

/** The same reply always gives the same object, so whatever is built on it can be memoised. */
export function catalogueOf({ wire }: Tagged<CatalogueWire>): Catalogue {
  const catalogue = decoded.get(wire) ?? decodeCatalogue(wire);
  decoded.set(wire, catalogue);
  return catalogue;
}
