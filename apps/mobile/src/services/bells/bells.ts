import {
  type Catalogue,
  nextStamp,
  type ShopBell,
  splitItemId,
  toInstant,
} from '@evenhand/contracts';
import type { Runtime } from '../runtime';
import type { UserData } from '../storage/schema';

export const areBellsOn = ({ alertSettings }: UserData): boolean =>
  alertSettings.enabled && alertSettings.bells;

/** A bell's item may since have been merged into another. */
export const belledItemId = ({ itemId }: ShopBell, catalogue: Catalogue | undefined): string =>
  catalogue?.item(itemId)?.id ?? itemId;

/** Resolves to whether it was saved. A removed bell stays as a tombstone, so that this syncs. */
export const setBell = (
  { store, clock, newId }: Runtime,
  catalogue: Catalogue | undefined,
  itemId: string,
  on: boolean,
) =>
  store.tryUpdate(({ bells, alertSettings }) => {
    const now = clock.now();
    const state = { leadMinutes: alertSettings.bellLeadMinutes, deleted: !on };
    const affects = (bell: ShopBell) =>
      bell.itemId === itemId || (!bell.deleted && belledItemId(bell, catalogue) === itemId);
    if (bells.some(affects) || !on) {
      const edit = (bell: ShopBell) => ({ ...bell, ...state, updatedAt: nextStamp(bell, now) });
      return { bells: bells.map((bell) => (affects(bell) ? edit(bell) : bell)) };
    }
    const { gameId } = splitItemId(itemId);
    const stamps = { createdAt: toInstant(now), updatedAt: toInstant(now) };
    return { bells: [...bells, { id: newId(), gameId, itemId, ...state, ...stamps }] };
  });
