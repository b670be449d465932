import {
  type Catalogue,
  type CatalogueWire,
  decodeCatalogue,
  HOUR,
  MINUTE,
  onceFor,
  splitItemId,
} from '@evenhand/contracts';
import { QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';
import type { Backend, Tagged } from '@/ports/backend';

const FRESH_FOR_MS = 5 * MINUTE;

/** Players wind their clocks on and back. What was read meanwhile must not stay fresh for days. */
const freshFor =
  (ms: number) =>
  ({ state }: { state: { dataUpdatedAt: number } }): number =>
    state.dataUpdatedAt > Date.now() ? -Infinity : ms;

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
        staleTime: freshFor(FRESH_FOR_MS),
      },
    },
  });

type Queries = ReturnType<typeof createQueries>;

/** Every key is the kind of data, then its game, so that the cache can be evicted by game. */
export function createQueries(backend: Backend) {
  const itemKey = (kind: string, itemId: string) => [kind, splitItemId(itemId).gameId, itemId];
  const read = <T>(queryKey: QueryKey, queryFn: () => Promise<T>, freshMs = FRESH_FOR_MS) =>
    queryOptions({ queryKey, queryFn, staleTime: freshFor(freshMs) });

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

const decodeOnce = onceFor(decodeCatalogue);

/** The same reply always gives the same object, so whatever is built on it can be memoised. */
export const catalogueOf = ({ wire }: Tagged<CatalogueWire>): Catalogue => decodeOnce(wire);

export interface CacheParts {
  queryClient: QueryClient;
  queries: Queries;
}

/** A game's catalogue if the device has one, however old. It never asks the server. */
export function cachedCatalogue({ queryClient, queries }: CacheParts, gameId: string) {
  const reply = queryClient.getQueryData(queries.catalogue(gameId).queryKey);
  return reply && catalogueOf(reply);
}
