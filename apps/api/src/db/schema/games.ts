import type { FormAxis } from '@evenhand/contracts';
import { boolean, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const games = pgTable('games', {
  id: text().primaryKey(),
  name: text().notNull(),
  marginPct: doublePrecision().notNull(),
  unit: text(),
  sample: boolean().notNull().default(false),
  tradeSlots: integer(),
  redeemHint: text(),
  formAxes: jsonb().$type<FormAxis[]>().notNull().default([]),
  updatedAt: instant().notNull(),
});
export type GameRow = typeof games.$inferSelect;

export const gameReference = () =>
  text()
    .notNull()
    .references(() => games.id, { onDelete: 'cascade' });
