import type { ListKind } from '@evenhand/contracts';
import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { gameReference } from './games';

/** One list of one game. */
export const sources = pgTable(
  'sources',
  {
    /** What other tables refer to. Curators and users see `id`. */
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    gameId: gameReference(),
    id: text().notNull(),
    kind: text().$type<ListKind>().notNull(),
    name: text().notNull(),
    homepage: text(),
    note: text(),
    /** The curator's order: lower is trusted first. */
    position: integer().notNull(),
    /** Addresses set by the curator. Null leaves those of the game's definition. */
    urls: text().array(),
    enabled: boolean().notNull().default(false),
    copyOf: text(),
    suspectedCopyOf: text(),
    ownUnit: boolean().notNull().default(false),
    /** Its figures were found, or accepted, to be in the game's unit. */
    unitChecked: boolean().notNull().default(false),
    /** Game units for one of its own. */
    ratio: doublePrecision(),
    /** Earlier ratios, oldest first, each with the day number on which it was replaced. */
    pastRatios: jsonb().$type<{ ratio: number; until: number }[]>().notNull().default([]),
    /** The last measurement of each day on which it was read, in epoch ms, oldest first. */
    readTimes: jsonb().$type<number[]>().notNull().default([]),
    /** Its newest measurement, which also dates every figure that has no date of its own. */
    measuredAt: instant(),
    lastAttemptAt: instant(),
    lastSuccessAt: instant(),
    /** When a read last found any figure changed. */
    lastChangeAt: instant(),
    lastError: text(),
  },
  (table) => [unique('sources_game_and_id').on(table.gameId, table.id)],
);
export type SourceRow = typeof sources.$inferSelect;

export const sourceReference = () =>
  integer()
    .notNull()
    .references(() => sources.key, { onDelete: 'cascade' });
