import { SECOND } from '@evenhand/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import type { Runtime } from '../runtime';
import type { UserData } from '../storage/schema';
import { alertsOf } from './alerts';

/** Each check asks the server only for what has gone stale. */
const CHECK_EVERY = 30 * SECOND;

/** Lets the screen draw an edit first, and makes one plan of a burst of edits. */
const SETTLE_MS = 250;

/** A change of quantity alters no alert. */
const alertInputs = ({ bells, alertSettings, inventory }: UserData) => [
  bells,
  alertSettings,
  inventory.filter((entry) => !entry.deleted).length,
];

/** Keeps alerts current while the app is open. Returns the way to stop. */
export function watchAlerts(runtime: Runtime): () => void {
  const { store, clock, queryClient } = runtime;
  const { replan, check, permission } = alertsOf(runtime);
  let seen = alertInputs(store.get());
  let settling: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    clearTimeout(settling);
    void replan();
    void check();
  }

  function onEdit(): void {
    const [before, after] = [seen, alertInputs(store.get())];
    if (shallow(before, after)) return;
    seen = after;
    clearTimeout(settling);
    settling = setTimeout(refresh, SETTLE_MS);
  }

  const ticking = setInterval(check, CHECK_EVERY);
  const stops = [
    store.subscribe(onEdit),
    clock.onCorrected(replan),
    permission.subscribe(replan),
    // Leaving counts too: a bell set just before the user returns to the game must not wait.
    focusManager.subscribe(refresh),
    onlineManager.subscribe((online) => online && refresh()),
    queryClient.getQueryCache().subscribe((event) => {
      const read = event.type === 'updated' && event.action.type === 'success';
      if (read && ['shops', 'catalogue'].includes(event.query.queryKey[0])) void replan();
    }),
  ];
  refresh();

  return () => {
    clearInterval(ticking);
    clearTimeout(settling);
    stops.forEach((stop) => stop());
  };
}
