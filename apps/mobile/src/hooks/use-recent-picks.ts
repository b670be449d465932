import { useCallback } from 'react';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

const MOST_KEPT = 6;

/** The ids of the items last picked in a game, the newest first. */
export function useRecentPicks(gameId: string) {
  const { store } = useRuntime();
  const recent = useUserData((data) => idsIn(data.recentPicks, gameId));

  const remember = useCallback(
    (itemId: string) => {
      void store.update(({ recentPicks }) => {
        const others = idsIn(recentPicks, gameId).filter((id) => id !== itemId);
        return {
          recentPicks: { ...recentPicks, [gameId]: [itemId, ...others].slice(0, MOST_KEPT) },
        };
      });
    },
    [store, gameId],
  );
  return { recent, remember };
}

const idsIn = (picks: Record<string, string[]>, gameId: string) => picks[gameId] ?? [];
