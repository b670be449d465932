import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { UserData } from '@/services/storage/schema';
import { useRuntime } from './use-runtime';

/** Redraws only when the selection changes, compared one level deep. */
export function useUserData<T>(selector: (data: UserData) => T): T {
  const { store } = useRuntime();
  const select = useShallow(selector);
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
