import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

/** Resolves to false where the settings cannot be opened for the user. */
export const openSystemSettings = (): Promise<boolean> =>
  openSettings().then(
    () => true,
    () => false,
  );

/** From Android 12, a bell is on time only with the "Alarms & reminders" permission. */
export const openAlarmSettings =
  Platform.OS === 'android' && Platform.Version >= 31
    ? () =>
        void sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSystemSettings)
    : undefined;
