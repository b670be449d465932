import type { Alert, AlertRecord } from '@evenhand/contracts';
import type { AlertChannel } from '@/ports/alert-channel';
import type { Clock } from '../clock';

export interface PlanChange {
  before: readonly AlertRecord[];
  after: readonly AlertRecord[];
  due: readonly Alert[];
  rung: readonly Alert[];
}

/** Makes the channel's schedule match a plan, telling it only of what differs. */
export function createDelivery(channel: AlertChannel, clock: Clock) {
  // Starts empty, so each launch hands pending alerts over again: a browser forgets its timers.
  const handedOver = new Map<string, string>();

  return async ({ before, after, due }: PlanChange, allowed: boolean): Promise<void> => {
    const waiting = before.filter((record) => !record.sent).map((record) => record.id);
    for (const id of new Set([...waiting, ...handedOver.keys()])) {
      if (after.some((record) => record.id === id)) continue;
      await channel.cancel(id);
      handedOver.delete(id);
    }
    if (!allowed) return;

    for (const alert of due) await channel.schedule(alert, new Date());
    for (const { sent, deliverAt, ...alert } of after) {
      if (sent) continue;
      const at = new Date(clock.toDevice(Date.parse(deliverAt)));
      const version = JSON.stringify([alert.title, alert.body, at]);
      if (handedOver.get(alert.id) === version) continue;
      await channel.schedule(alert, at);
      handedOver.set(alert.id, version);
    }
  };
}
