import type { AlertSettings } from '@evenhand/contracts';
import { withSettings, type SettingsChange } from '@/services/account/settings';
import { useRuntime } from './use-runtime';
import { useUserData } from './use-user-data';

export function useAlertSettings() {
  const { store, clock } = useRuntime();
  const save = (changeOf: (stored: AlertSettings) => SettingsChange) =>
    void store.tryUpdate((data) => withSettings(data, changeOf(data.alertSettings), clock.now()));

  return {
    settings: useUserData((data) => data.alertSettings),
    change: (change: SettingsChange) => save(() => change),
    follow: (gameId: string, followed: boolean) =>
      save(({ followedGameIds }) => {
        const others = followedGameIds.filter((id) => id !== gameId);
        return { followedGameIds: followed ? [...others, gameId] : others };
      }),
  };
}
