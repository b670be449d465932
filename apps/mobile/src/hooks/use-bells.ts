import { alertsOf } from '@/services/alerts/alerts';
import { belledItemId, setBell } from '@/services/bells/bells';
import { useAlertPermission } from './use-alert-permission';
import { useCatalogue } from './use-game-data';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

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

  /** A bell is kept even if notifications are then refused, which makes it `silent`. */
  async function set(itemId: string, on: boolean): Promise<'on' | 'silent' | 'off' | 'unsaved'> {
    if (!(await setBell(runtime, catalogue, itemId, on))) return 'unsaved';
    if (!on) return 'off';
    await ask();
    return alertsOf(runtime).permission.get() === 'denied' ? 'silent' : 'on';
  }

  return { itemIds, set };
}
