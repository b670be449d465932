import * as z from 'zod';
import { Instant } from '../core';

const Counts = z.object({ inventory: z.number(), bells: z.number() });

/** What the first sync after a sign-in found. */
export const SignInSummary = z.object({ serverHeld: Counts, phoneAdded: Counts });
export type SignInSummary = z.infer<typeof SignInSummary>;

/** A sign-in as the device remembers it. Its token is in secure storage, under `id`. */
export const DeviceSession = z.object({
  id: z.string(),
  userId: z.string(),
  displayName: z.string(),
  lastSyncAt: Instant.nullable(),
  summary: SignInSummary.nullable(),
  /** Why the server turned away part of the last sync. */
  refusal: z.string().nullable(),
});
export type DeviceSession = z.infer<typeof DeviceSession>;

export const AccountState = z.object({
  session: DeviceSession.nullable(),
  /** The server, not the user, ended the last sign-in. */
  endedByServer: z.boolean(),
});
export type AccountState = z.infer<typeof AccountState>;

export const SIGNED_OUT: AccountState = { session: null, endedByServer: false };

const ListMarks = z.object({
  cursor: z.number(),
  /**
   * For each entry ever synced, the time of the last version known to be on the server.
   * An entry with any other time is waiting to be sent.
   */
  stamps: z.record(z.string(), z.number()),
});
export type ListMarks = z.infer<typeof ListMarks>;

/** What this device has synced with one account. The marks outlast a sign-out. */
export const SyncMarks = z.object({
  userId: z.string().nullable(),
  inventory: ListMarks,
  bells: ListMarks,
  /** The same for the alert settings. Null until they have met the account's. */
  alertsStamp: z.number().nullable(),
});
export type SyncMarks = z.infer<typeof SyncMarks>;

export const NO_SYNC_MARKS: SyncMarks = {
  userId: null,
  inventory: { cursor: 0, stamps: {} },
  bells: { cursor: 0, stamps: {} },
  alertsStamp: null,
};
