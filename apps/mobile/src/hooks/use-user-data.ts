import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { UserData } from '@/services/storage/schema';
import { useOnShow } from './use-on-show';
import { useRuntime } from './use-runtime';

const ignoreChanges = () => () => {};

/** Redraws only when the selection changes, compared one level deep, and the screen is on show. */
export function useUserData<T>(selector: (data: UserData) => T): T {
  const { store } = useRuntime();
  const select = useShallow(selector);
  const subscribe = useOnShow() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => select(store.get()));
}
