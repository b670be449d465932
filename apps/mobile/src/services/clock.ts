import { SECOND } from '@evenhand/contracts';
import { createSignal } from '@/lib/signal';
import type { OffsetBounds } from '@/ports/backend';
import type { UserStore } from './storage/store';

/** Servers differ a little among themselves, and countdowns should not jump for that. */
const TOLERANCE_MS = SECOND;

export type Clock = ReturnType<typeof createClock>;

/** The device's clock, corrected by the last known offset of the server's. */
export function createClock(store: UserStore) {
  const corrected = createSignal();
  let measured: number | undefined;
  const offset = () => measured ?? store.get().serverOffsetMs;

  return {
    now: (): number => Date.now() + offset(),
    /** What the device's own clock will read at this instant. */
    toDevice: (at: number): number => at - offset(),
    fromDevice: (reading: number): number => reading + offset(),
    onCorrected: corrected.subscribe,
    correct({ least, most }: OffsetBounds): void {
      const fits = (guess: number) => guess >= least - TOLERANCE_MS && guess <= most + TOLERANCE_MS;
      if (fits(offset())) return;
      const serverOffsetMs = fits(0) ? 0 : Math.round((least + most) / 2);
      measured = serverOffsetMs;
      corrected.emit();
      void store.tryUpdate(() => ({ serverOffsetMs }));
    },
  };
}
