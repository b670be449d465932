import { alertsOf } from '@/services/alerts/alerts';
import { areBellsOn, belledItemId, setBell } from '@/services/bells/bells';
import { useAlertPermission } from './use-alert-permission';
import { useCatalogue } from './use-game-data';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

/** Whether a bell that has just been set can ring, or else why not. */
export type BellOutlook = 'rings' | 'denied' | 'switched-off';

export type Bells = ReturnType<typeof useBells>;

/** The user's bells in one game. */
export function useBells(gameId: string) {
  const runtime = useRuntime();
  const { ask } = useAlertPermission();
  const catalogue = useCatalogue(gameId).data;
  const itemIds = useUserData(({ bells }) =>
    bells
      .filter((bell) => bell.gameId === gameId && !bell.deleted)
      .map((bell) => belledItemId(bell, catalogue)),
  );

  /** Resolves to null for a bell that was taken off, or could not be saved. */
  async function set(itemId: string, on: boolean): Promise<BellOutlook | null> {
    const saved = await setBell(runtime, catalogue, itemId, on);
    if (!saved || !on) return null;
    await ask();
    if (!areBellsOn(runtime.store.get())) return 'switched-off';
    return alertsOf(runtime).permission.get() === 'denied' ? 'denied' : 'rings';
  }

  return { itemIds, set };
}
