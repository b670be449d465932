import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { oneAtATime } from '@/lib/one-at-a-time';
import { shelfName, type Shelves } from './shelves';

/** Change this whenever a cached reply changes shape. Shelves of another format are dropped. */
const CACHE_FORMAT = '1';

/** Bounds the shelves that hold a query for each item opened. */
const MOST_QUERIES_PER_SHELF = 40;

function shelfOf({ queryKey: [kind, gameId = ''] }: Pick<Query, 'queryKey'>): string {
  return shelfName(String(gameId), String(kind));
}

/** After a restart an earlier failure means nothing, and the data is checked when first shown. */
const AS_RESTORED = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...AS_RESTORED },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Keeps each kind of read for each game on its own shelf, so a small reply is a small write. */
export function createStoredCache(queryClient: QueryClient, shelves: Shelves) {
  const cache = queryClient.getQueryCache();
  const inTurn = oneAtATime();
  const waiting = new Set<string>();

  function optionsFor(key: string) {
    const persister = createAsyncStoragePersister({ storage: shelves, key, serialize });
    return { queryClient, persister, buster: CACHE_FORMAT };
  }

  function save(shelf: string): Promise<void> {
    waiting.delete(shelf);
    const kept = cache
      .findAll({ predicate: (query) => shelfOf(query) === shelf && query.state.data !== undefined })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, MOST_QUERIES_PER_SHELF);
    return persistQueryClientSave({
      ...optionsFor(shelf),
      dehydrateOptions: { shouldDehydrateQuery: (query) => kept.includes(query) },
    });
  }

  cache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const shelf = shelfOf(event.query);
    if (!waiting.has(shelf)) void inTurn(() => save(shelf));
    waiting.add(shelf);
  });

  return {
    /** A shelf that cannot be read is dropped: the server has it all. */
    async restore(): Promise<void> {
      const names = await shelves.names().catch(() => []);
      await Promise.allSettled(
        names.map((name) => persistQueryClientRestore({ ...optionsFor(name), maxAge: Infinity })),
      );
    },
    /** Resolves once everything read so far has been stored. */
    settled: (): Promise<void> => inTurn(async () => {}),
  };
}
