import { integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { gameReference } from './games';

export const shops = pgTable(
  'shops',
  {
    key: integer().primaryKey().generatedAlwaysAsIdentity(),
    gameId: gameReference(),
    id: text().notNull(),
    name: text().notNull(),
    currency: text(),
    rotationMinutes: integer().notNull(),
    offsetMinutes: integer().notNull(),
    /** The lowest is the game's main shop. */
    position: integer().notNull(),
  },
  (table) => [unique('shops_game_and_id').on(table.gameId, table.id)],
);
export type ShopRow = typeof shops.$inferSelect;
