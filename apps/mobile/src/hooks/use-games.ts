import type { Game } from '@evenhand/contracts';
import { useCallback } from 'react';
import { type Cached, useCached } from './use-cached';
import { useCatalogue } from './use-game-data';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

export const useGames = (): Cached<Game[]> => useCached(useRuntime().queries.games());

interface CurrentGame extends Cached<Game> {
  /** Null until the user has chosen one. */
  gameId: string | null;
  choose(gameId: string): Promise<boolean>;
}

export function useCurrentGame(): CurrentGame {
  const { store } = useRuntime();
  const gameId = useUserData((data) => data.currentGameId);
  const games = useGames();
  const catalogue = useCatalogue(gameId);
  const choose = useCallback(
    (currentGameId: string) => store.tryUpdate(() => ({ currentGameId })),
    [store],
  );
  const listed = games.data?.find((game) => game.id === gameId);
  // A game that has left the list is still known from its catalogue.
  const game = listed ? { ...games, data: listed } : { ...catalogue, data: catalogue.data?.game };
  return { ...game, gameId, choose };
}
