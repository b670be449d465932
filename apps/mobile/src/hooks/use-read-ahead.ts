import { useEffect } from 'react';
import { useRuntime } from './use-runtime';

/** Reads a game's codes and shop before their tabs are opened, so that they are there offline. */
export function useReadAhead(gameId: string | null): void {
  const { queryClient, queries } = useRuntime();
  useEffect(() => {
    if (!gameId) return;
    void queryClient.prefetchQuery(queries.codes(gameId));
    void queryClient.prefetchQuery(queries.shops(gameId));
  }, [gameId, queries, queryClient]);
}
