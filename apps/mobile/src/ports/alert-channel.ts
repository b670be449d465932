import type { Alert, AlertTarget } from '@evenhand/contracts';

export type AlertPermission = 'granted' | 'denied' | 'undecided';

/** Delivers alerts as system notifications. What is sent, and when, is decided above it. */
export interface AlertChannel {
  /** Asks for permission if the system still allows asking. */
  register(): Promise<AlertPermission>;
  /** Reads the permission without asking. */
  permission(): Promise<AlertPermission>;
  /** Replaces any pending alert with the same id. `at` is on the device's own clock. */
  schedule(alert: Alert, at: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Calls back when the user opens an alert. Returns the way to stop listening. */
  onReceive(listener: (target: AlertTarget) => void): () => void;
}
