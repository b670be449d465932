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

  /** Resolves to whether it was saved. A bell is kept even if notifications are then refused. */
  async function set(itemId: string, on: boolean): Promise<boolean> {
    const saved = await setBell(runtime, catalogue, itemId, on);
    if (saved && on) void ask();
    return saved;
  }

  return { itemIds, set };
}
