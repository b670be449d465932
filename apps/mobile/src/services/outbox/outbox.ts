import { HOUR, MINUTE, SECOND } from '@evenhand/contracts';
import { backOff } from '@/lib/back-off';
import { oneAtATime } from '@/lib/one-at-a-time';
import { BackendError, isFinal } from '@/ports/backend';
import type { UserStore } from '../storage/store';
import type { OutboxEntry } from './entries';

const FIRST_WAIT_MS = 2 * SECOND;
const LONGEST_WAIT_MS = 5 * MINUTE;

/**
 * Sends the stored entries in order, and removes each only after `send` has finished. A
 * kill in between sends it again, so `send` must be idempotent.
 */
export function createOutbox(store: UserStore, send: (entry: OutboxEntry) => Promise<void>) {
  const inTurn = oneAtATime();
  let started = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const next = () => store.get().outbox[0];

  async function deliver(entry: OutboxEntry) {
    try {
      await send(entry);
    } catch (error) {
      if (!isFinal(error)) throw error;
    }
    await store.update(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== entry.id) }));
  }

  async function drain() {
    stopWaiting();
    try {
      for (let entry = next(); entry; entry = next()) {
        await deliver(entry);
        failures = 0;
      }
    } catch (error) {
      if (started) retry = setTimeout(flush, waitAfter(failures++, error));
    }
  }

  function stopWaiting() {
    clearTimeout(retry);
    retry = undefined;
  }

  const flush = () => inTurn(drain);

  function sendUnlessWaiting() {
    if (next()) void inTurn(async () => (started && !retry ? drain() : undefined));
  }

  return {
    /** Sends now, even during a back-off. Resolves when all is sent or something has failed. */
    flush,
    /** Sends entries as they are saved, and retries. Returns the way to stop. */
    start(): () => void {
      started = true;
      const unsubscribe = store.subscribe(sendUnlessWaiting);
      sendUnlessWaiting();
      return () => {
        started = false;
        unsubscribe();
        stopWaiting();
      };
    },
  };
}

function waitAfter(failures: number, error: unknown): number {
  const asked = error instanceof BackendError ? Math.min(error.retryAfterMs, HOUR) : 0;
  return Math.max(asked, backOff(failures, FIRST_WAIT_MS, LONGEST_WAIT_MS));
}
