import type { ComponentType } from 'react';

/** Supplies the banner at the foot of Trade. The app labels it and clips it to `height`. */
export interface AdSlot {
  height: number;
  Banner: ComponentType;
  /** Called when the user reports the ad on show, which the stores require to be possible. */
  report(): Promise<void>;
}
