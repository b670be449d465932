import {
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
import type { Standing } from '../../services/codes/standing';
import { instant } from '../columns';
import { gameReference } from './games';
import { sourceReference } from './sources';

export const codes = pgTable(
  'codes',
  {
    id: text().primaryKey(),
    gameId: gameReference(),
    code: text().notNull(),
    reward: text().notNull(),
    /** Some list has called it active, which settles its spelling. */
    wasActive: boolean().notNull(),
    firstSeenAt: instant().notNull(),
    /** Since when its lists call it expired. Null while one calls it active. */
    delistedAt: instant(),
    hidden: boolean().notNull().default(false),
    worksCount: integer().notNull().default(0),
    failsCount: integer().notNull().default(0),
    lastWorkedAt: instant(),
    standing: jsonb().$type<Standing>().notNull(),
  },
  (table) => [index('codes_game').on(table.gameId)],
);
export type StoredCode = typeof codes.$inferSelect;

const codeReference = () =>
  text()
    .notNull()
    .references(() => codes.id, { onDelete: 'cascade' });

/** What one list last said of one code. Dropping it counts as calling it expired. */
export const codeListings = pgTable(
  'code_listings',
  {
    sourceKey: sourceReference(),
    codeId: codeReference(),
    active: boolean().notNull(),
    readAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'code_listings_key', columns: [table.sourceKey, table.codeId] }),
    index('code_listings_code').on(table.codeId),
  ],
);

export const codeReports = pgTable(
  'code_reports',
  {
    codeId: codeReference(),
    /** Salted with the code, so that one device's reports cannot be joined up. */
    deviceHash: text().notNull(),
    id: uuid().notNull(),
    worked: boolean().notNull(),
    createdAt: instant().notNull(),
    receivedAt: instant().notNull(),
    voided: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'code_reports_key', columns: [table.codeId, table.deviceHash] }),
    unique('code_reports_id').on(table.codeId, table.id),
  ],
);
