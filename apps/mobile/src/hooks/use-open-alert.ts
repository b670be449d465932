import type { AlertTarget } from '@evenhand/contracts';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useRuntime } from './use-runtime';

/** Opens what an alert is about. The tabs show the current game, so it switches to the alert's. */
export function useOpenAlert() {
  const { store } = useRuntime();
  return useCallback(
    async (target: AlertTarget): Promise<void> => {
      if (target.kind === 'move') return router.push(`/item/${target.itemId}`);
      await store.tryUpdate(() => ({ currentGameId: target.gameId }));
      if (router.canDismiss()) router.dismissAll();
      router.navigate(
        target.kind === 'bell'
          ? { pathname: '/shop', params: { shop: target.shopId } }
          : { pathname: '/codes', params: { code: target.codeId } },
      );
    },
    [store],
  );
}
