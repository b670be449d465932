import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { alertsOf } from '@/services/alerts/alerts';
import type { Runtime } from '@/services/runtime';

const TASK = 'evenhand-alerts';

/** The shortest interval that phones allow. They often wait far longer. */
const EVERY_MINUTES = 15;

/** Call while the entry loads: the system may start the app for the task alone, with no screens. */
export function checkAlertsInBackground(runtime: Runtime): void {
  if (Platform.OS === 'web') return;
  defineTask(TASK, async () => {
    await runtime.ready;
    await alertsOf(runtime).check();
    await runtime.cacheSaved();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(console.warn);
}
