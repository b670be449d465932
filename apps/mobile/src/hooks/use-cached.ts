import { MINUTE, SECOND } from '@evenhand/contracts';
import { onlineManager, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { isFinal } from '@/ports/backend';
import { useOnShow } from './use-on-show';
import { useRuntime } from './use-runtime';

/** After this long without an answer, the screen says that what it shows is saved data. */
const SLOW_AFTER_MS = 4 * SECOND;
const RETRY_EVERY_MS = 20 * SECOND;
const REFRESH_EVERY_MS = 5 * MINUTE;

export interface Cached<T> {
  data: T | undefined;
  /** `ready` whenever there is data, however old. */
  status: 'loading' | 'ready' | 'failed';
  /** When the data was read, if it cannot be renewed now. */
  offlineSince: number | null;
  refetch(): Promise<void>;
}

export function useCached<Reply, T = Reply>(options: UseQueryOptions<Reply, Error, T>): Cached<T> {
  const { clock } = useRuntime();
  const { data, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    refetchInterval: ({ state }) =>
      state.error && !isFinal(state.error) ? RETRY_EVERY_MS : REFRESH_EVERY_MS,
    subscribed: useOnShow(),
    ...options,
  });
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const slow = useLasting(isFetching, SLOW_AFTER_MS);
  const ready = data !== undefined;

  return {
    data,
    status: ready ? 'ready' : isError ? 'failed' : 'loading',
    offlineSince: ready && (!online || isError || slow) ? clock.fromDevice(dataUpdatedAt) : null,
    refetch: useCallback(async () => void (await refetch({ cancelRefetch: false })), [refetch]),
  };
}

/** Whether `active` has been true for this long without a break. */
function useLasting(active: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [active, ms]);
  return active && lasted;
}
