import { AlertTarget, SECOND } from '@evenhand/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertChannel, AlertPermission } from '@/ports/alert-channel';

const channelId = 'alerts';

/** Android drops a date that has passed by the time it is scheduled, and iOS rejects it. */
const TOO_NEAR = 2 * SECOND;

function toPermission(status: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undecided' : 'denied';
}

/** Android 13 shows its question only once a channel exists. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Bells, prices and codes',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function triggerAt(date: Date): Notifications.NotificationTriggerInput {
  if (date.getTime() - Date.now() > TOO_NEAR) {
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId };
  }
  return Platform.OS === 'android' ? { channelId } : null;
}

/** Notifications that the phone itself holds and shows, also while the app is closed. */
export function createAlertChannel(): AlertChannel {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async register() {
      await ensureAndroidChannel();
      const current = toPermission(await Notifications.getPermissionsAsync());
      if (current !== 'undecided') return current;
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    async schedule({ id, title, body, target }, at) {
      await ensureAndroidChannel();
      // Showing an alert at once does not replace a pending one of the same id on Android.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: triggerAt(at),
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    onReceive(listener) {
      const opened = new Set<string>();
      function open(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        const { identifier, content } = response.notification.request;
        const target = AlertTarget.safeParse(content.data);
        Notifications.clearLastNotificationResponse();
        if (target.success && !opened.has(identifier)) listener(target.data);
        opened.add(identifier);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      // A tap that launched the app came before anything was listening.
      open(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
