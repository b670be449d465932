import { onceFor, type TradeLine } from '@evenhand/contracts';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useRuntime } from './use-runtime';

type Lines = readonly TradeLine[];

const NO_LINES: Lines = [];

/** Each game's trade is kept in memory only, for as long as the app runs. */
const storeOf = onceFor(() => createStore<ReadonlyMap<string, Lines>>(() => new Map()));

export function useTrade(gameId: string) {
  const store = storeOf(useRuntime());
  const lines = useStore(store, (trades) => trades.get(gameId) ?? NO_LINES);

  const actions = useMemo(() => {
    const get = () => store.getState().get(gameId) ?? NO_LINES;
    const set = (next: Lines) => store.setState((all) => new Map(all).set(gameId, next), true);
    return {
      /** Applies a change unless it gives null, as one past a limit does. Says whether it did. */
      edit(change: (lines: Lines) => Lines | null): boolean {
        const next = change(get());
        if (next) set(next);
        return next !== null;
      },
      /** Gives the way back, if there was a trade to lose. */
      replace(next: Lines): (() => void) | undefined {
        const previous = get();
        set(next);
        return previous.length > 0 ? () => set(previous) : undefined;
      },
    };
  }, [store, gameId]);

  return { lines, ...actions };
}
