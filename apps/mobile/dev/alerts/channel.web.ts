import { type Alert, type AlertTarget, MINUTE, SECOND } from '@evenhand/contracts';
import { createSignal } from '@/lib/signal';
import type { AlertChannel, AlertPermission } from '@/ports/alert-channel';

/** A timer stands still while the computer sleeps, so a long wait looks at the clock again. */
const LONGEST_WAIT = 30 * SECOND;

/** An alert that was slept through would tell of stock that has gone. */
const TOO_LATE = 5 * MINUTE;

const toPermission = (answer: NotificationPermission): AlertPermission =>
  answer === 'default' ? 'undecided' : answer;

/** Browser notifications, which arrive only while the tab is open. Phones' browsers have none. */
export function createAlertChannel(): AlertChannel | undefined {
  // Android's browsers have the class, but allow its use only to a service worker.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return undefined;
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const opened = createSignal<AlertTarget>();

  function show({ id, title, body, target }: Alert): void {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      opened.emit(target);
    });
  }

  function cancel(id: string): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  function schedule(alert: Alert, at: Date): void {
    cancel(alert.id);
    const wait = at.getTime() - Date.now();
    if (wait > 0)
      timers.set(
        alert.id,
        setTimeout(() => schedule(alert, at), Math.min(wait, LONGEST_WAIT)),
      );
    else if (wait > -TOO_LATE) show(alert);
  }

  return {
    permission: async () => toPermission(Notification.permission),
    register: async () => toPermission(await Notification.requestPermission()),
    schedule: async (alert, at) => schedule(alert, at),
    cancel: async (id) => cancel(id),
    onReceive: opened.subscribe,
  };
}
