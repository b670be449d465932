import type { AccountBackend } from '@/ports/account-backend';
import type { UserData } from '../storage/schema';
import type { Recipe } from '../storage/store';

/** What one run of the sync works with. It belongs to a single sign-in. */
export interface SyncLink {
  backend: AccountBackend;
  token: string;
  /** Saves a change and gives the data that results. Rejects once the sign-in has ended. */
  update(recipe: Recipe): Promise<UserData>;
}
