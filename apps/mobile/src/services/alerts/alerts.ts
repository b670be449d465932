import { type Alert, type AlertFacts, onceFor, planAlerts } from '@evenhand/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { oneAtATime } from '@/lib/one-at-a-time';
import { createSignal } from '@/lib/signal';
import type { Runtime } from '../runtime';
import { createDelivery, type PlanChange } from './delivery';
import { gatherFacts, pullWatched } from './facts';
import { trackPermission } from './permission';

function createAlerts(runtime: Runtime) {
  const { store, clock, alertChannel } = runtime;
  const permission = trackPermission(alertChannel);
  const deliver = alertChannel && createDelivery(alertChannel, clock);
  const unannounced = createSignal<Alert>();
  const inTurn = oneAtATime();

  /** The ledger is written before anything is sent, so that no crash can send an alert twice. */
  async function plan(codes: AlertFacts['codes']): Promise<void> {
    await permission.recheck();
    let change: PlanChange = { before: [], after: [], due: [], rung: [] };
    await store.update((data) => {
      const { ledger, ...news } = planAlerts(data.alertLedger, {
        ...gatherFacts(runtime, data),
        codes,
      });
      change = { before: data.alertLedger.records, after: ledger.records, ...news };
      return { alertLedger: replaceEqualDeep(data.alertLedger, ledger) };
    });
    const allowed = permission.get() === 'granted';
    if (!allowed) [...change.rung, ...change.due].forEach(unannounced.emit);
    await deliver?.(change, allowed);
  }

  // A failed write is reported by the store, and a refused schedule is tried again next time.
  const replan = (codes: AlertFacts['codes'] = []) => inTurn(() => plan(codes)).catch(console.warn);

  return {
    permission,
    /** Plans from what is cached. */
    replan: () => replan(),
    /** Reads the server, then plans. */
    check: async () => replan(await pullWatched(runtime)),
    /** Tells of each alert that falls due while the system cannot show it. */
    onUnannounced: unannounced.subscribe,
  };
}

/** The screens and the background task share one, so that they take turns. */
export const alertsOf = onceFor(createAlerts);
