import { createSignal } from '@/lib/signal';
import type { AlertChannel, AlertPermission } from '@/ports/alert-channel';

/** `unavailable`: this build was handed no channel. `unknown`: not read yet. */
type PermissionState = AlertPermission | 'unavailable' | 'unknown';

export function trackPermission(channel: AlertChannel | undefined) {
  const changed = createSignal();
  let state: PermissionState = channel ? 'unknown' : 'unavailable';

  async function take(answer: Promise<AlertPermission> | undefined): Promise<void> {
    const next = (await answer?.catch(() => state)) ?? state;
    // Android allows a second question after a refusal, but the refusal stands until then.
    if (next === state || (state === 'denied' && next === 'undecided')) return;
    state = next;
    changed.emit();
  }

  return {
    get: () => state,
    subscribe: changed.subscribe,
    ask: () => take(channel?.register()),
    recheck: () => take(channel?.permission()),
  };
}
