import { type EntryKind, type InventoryEntry, liveEntries } from '@evenhand/contracts';
import { useMemo } from 'react';
import { inventoryActions } from '@/services/inventory/actions';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

/** Their item ids may since have been merged: `holdingsOf` resolves them. */
export function useEntries(gameId: string | null | undefined, kind: EntryKind): InventoryEntry[] {
  // Wrapped, so that thousands of entries are not compared one by one.
  const { inventory } = useUserData(({ inventory }) => ({ inventory }));
  return useMemo(() => liveEntries(inventory, gameId ?? '', kind), [inventory, gameId, kind]);
}

export function useInventoryActions() {
  const runtime = useRuntime();
  return useMemo(() => inventoryActions(runtime), [runtime]);
}
