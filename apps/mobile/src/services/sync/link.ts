import { SECOND } from '@evenhand/contracts';
import type { AccountBackend } from '@/ports/account-backend';
import type { Clock } from '../clock';
import type { UserData } from '../storage/schema';
import type { Recipe } from '../storage/store';

/** What one run of the sync works with. It belongs to a single sign-in. */
export interface SyncLink {
  backend: AccountBackend;
  token: string;
  clock: Clock;
  /** Saves a change and gives the data that results. Rejects once the sign-in has ended. */
  update(recipe: Recipe): Promise<UserData>;
}

/** How far ahead of the server the corrected clock may be. */
const CLOCK_ERROR_MS = 3 * SECOND;

/** A time that the server has surely reached. Its last reply is old if the app was suspended. */
export const serverNow = ({ clock }: SyncLink, serverTime: string): number =>
  Math.max(Date.parse(serverTime), clock.now() - CLOCK_ERROR_MS);
