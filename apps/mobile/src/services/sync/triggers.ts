import { MINUTE, SECOND } from '@evenhand/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import type { UserData } from '../storage/schema';
import type { UserStore } from '../storage/store';
import { hasUnsentChanges } from './stored-replica';

/** A run of taps on a stepper makes one sync. */
const PAUSE_AFTER_EDIT_MS = SECOND;
const PULL_EVERY_MS = 5 * MINUTE;

const syncedParts = (data: UserData) => [data.inventory, data.bells, data.alertSettings];

/** Asks for a sync now, after edits, when the app or the network comes back, and now and then. */
export function startSyncTriggers(store: UserStore, request: () => void): () => void {
  let seen = syncedParts(store.get());
  let pause: ReturnType<typeof setTimeout> | undefined;

  function noticeEdits() {
    const before = seen;
    seen = syncedParts(store.get());
    if (shallow(seen, before) || !store.get().account.session) return;
    clearTimeout(pause);
    pause = setTimeout(() => hasUnsentChanges(store.get()) && request(), PAUSE_AFTER_EDIT_MS);
  }

  const timer = setInterval(() => focusManager.isFocused() && request(), PULL_EVERY_MS);
  const stops = [
    store.subscribe(noticeEdits),
    focusManager.subscribe((focused) => focused && request()),
    onlineManager.subscribe((online) => online && request()),
  ];
  request();
  return () => {
    stops.forEach((stop) => stop());
    clearInterval(timer);
    clearTimeout(pause);
  };
}
