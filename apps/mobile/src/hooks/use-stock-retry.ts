import { isStockConfirmed, MINUTE, SECOND, type ShopState } from '@evenhand/contracts';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { backOff } from '@/lib/back-off';

const FIRST_WAIT_MS = 4 * SECOND;
const LONGEST_WAIT_MS = MINUTE;

/** Reads the shop again at zero, then with back-off for as long as it is on show unconfirmed. */
export function useStockRetry(shop: ShopState, now: number, refetch: () => Promise<void>): void {
  const waiting = useIsFocused() && !isStockConfirmed(shop, now);
  const { shopId, rotationMinutes, nextRotationAt } = shop;
  // The same before and after the reply that brings the next countdown, so that it starts once.
  const endsAt = Date.parse(nextRotationAt);
  const rotatedAt = now >= endsAt ? endsAt : endsAt - rotationMinutes * MINUTE;

  useEffect(() => {
    if (!waiting) return;
    let timer: ReturnType<typeof setTimeout>;
    function attempt(count: number) {
      if (focusManager.isFocused()) void refetch();
      timer = setTimeout(() => attempt(count + 1), backOff(count, FIRST_WAIT_MS, LONGEST_WAIT_MS));
    }
    attempt(0);
    return () => clearTimeout(timer);
  }, [waiting, shopId, rotatedAt, refetch]);
}
