import {
  AccountState,
  AlertLedger,
  AlertSettings,
  DEFAULT_ALERT_SETTINGS,
  EMPTY_ALERT_LEDGER,
  Instant,
  type InventoryEntry,
  ItemId,
  NO_SYNC_MARKS,
  ShopBell,
  SIGNED_OUT,
  Slug,
  SyncMarks,
} from '@evenhand/contracts';
import * as z from 'zod';
import { OutboxEntry } from '../outbox/entries';

const CodeAnswer = z.object({
  worked: z.boolean(),
  createdAt: Instant,
  /** False while the report still waits in the outbox. */
  synced: z.boolean(),
  /** How many had given the same answer before, so that the card never counts this one twice. */
  countBefore: z.number().int().optional(),
});
export type CodeAnswer = z.infer<typeof CodeAnswer>;

/**
 * Everything that the device keeps for its user, beside the inventory's rows. A change here needs
 * a migration: see migrations.ts.
 */
export const Fields = z.object({
  deviceId: z.uuid(),
  currentGameId: Slug.nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  serverOffsetMs: z.number(),
  bells: z.array(ShopBell),
  alertSettings: AlertSettings,
  alertLedger: AlertLedger,
  /** Item ids by game, newest first. */
  recentPicks: z.record(z.string(), z.array(ItemId)),
  codeAnswers: z.record(z.string(), CodeAnswer),
  /** The copied code that "Did it work?" is still to be answered for. */
  pendingQuestion: z.object({ gameId: Slug, codeId: z.string(), code: z.string() }).nullable(),
  outbox: z.array(OutboxEntry),
  account: AccountState,
  syncMarks: SyncMarks,
  /** Why earlier data was set aside, until the user has been told. */
  setAside: z.enum(['unreadable', 'newer']).nullable(),
});
export type Fields = z.infer<typeof Fields>;

export const FIELD_NAMES = Fields.keyof().options;

export interface UserData extends Fields {
  /** Every game's entries, tombstones included. Edit in place and add at the end. */
  inventory: InventoryEntry[];
}

export const defaultUserData = (deviceId: string): UserData => ({
  deviceId,
  currentGameId: null,
  theme: 'system',
  serverOffsetMs: 0,
  inventory: [],
  bells: [],
  alertSettings: DEFAULT_ALERT_SETTINGS,
  alertLedger: EMPTY_ALERT_LEDGER,
  recentPicks: {},
  codeAnswers: {},
  pendingQuestion: null,
  outbox: [],
  account: SIGNED_OUT,
  syncMarks: NO_SYNC_MARKS,
  setAside: null,
});
