import type { AlertSettings, SyncedEntry, SyncedList } from '@evenhand/contracts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    displayName: text().notNull(),
    /** Names the account in the rate limit's table. Once this row is gone, it leads to nobody. */
    rateKey: uuid().notNull().defaultRandom(),
    alertSettings: jsonb().$type<AlertSettings>(),
    /** The highest revision among its entries. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    entryCount: integer().notNull().default(0),
    tombstoneCount: integer().notNull().default(0),
  },
  (table) => [unique().on(table.subject, table.issuer)],
);
export type AccountRow = typeof accounts.$inferSelect;

const accountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: accountReference(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** Inventory entries and bells. The server merges them whole and never queries their fields. */
export const syncedEntries = pgTable(
  'synced_entries',
  {
    accountId: accountReference(),
    list: text().$type<SyncedList>().notNull(),
    key: text().notNull(),
    /** Rises with every change to the account, so that a phone can ask for what is new. */
    revision: bigint({ mode: 'number' }).notNull(),
    deleted: boolean().notNull(),
    entry: jsonb().$type<SyncedEntry>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.list, table.key] }),
    // The condition always holds. It keeps the planner from using this index to look up a key.
    index()
      .on(table.accountId, table.list, table.revision)
      .where(sql`revision > 0`),
    index('synced_entries_tombstones')
      .on(table.accountId, table.revision)
      .where(sql`deleted`),
  ],
);
