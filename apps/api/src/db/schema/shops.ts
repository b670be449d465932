import {
  boolean,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { gameReference } from './games';
import { sourceReference } from './sources';

/** What a shop sells in one rotation: wares by their folded names, at the shop's prices. */
export type Stock = { nameKey: string; price: number | null }[];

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
    /** The last confirmed stock, of the rotation that holds `observedAt`. */
    stock: jsonb().$type<Stock>().notNull().default([]),
    observedAt: instant(),
    setByCurator: boolean().notNull().default(false),
    /** The confirmed stock before that. */
    earlierStock: jsonb().$type<Stock>().notNull().default([]),
  },
  (table) => [unique('shops_game_and_id').on(table.gameId, table.id)],
);
export type ShopRow = typeof shops.$inferSelect;

const shopReference = () =>
  integer()
    .notNull()
    .references(() => shops.key, { onDelete: 'cascade' });

/** Everything that a shop is known to sell. */
export const wares = pgTable(
  'wares',
  {
    shopKey: shopReference(),
    nameKey: text().notNull(),
    name: text().notNull(),
    /** The curator's choice. Without one, the name finds the item. */
    itemId: text(),
    /** These two are of the rotations before the shop's last confirmed one. */
    price: doublePrecision(),
    lastSeenAt: instant(),
  },
  (table) => [primaryKey({ name: 'wares_key', columns: [table.shopKey, table.nameKey] })],
);
export type WareRow = typeof wares.$inferSelect;

/** What one feed last said of one shop. */
export const stockReadings = pgTable(
  'stock_readings',
  {
    shopKey: shopReference(),
    sourceKey: sourceReference(),
    stock: jsonb().$type<Stock>().notNull(),
    observedAt: instant().notNull(),
    /** Its last reading before the rotation that holds `observedAt`. */
    earlierStock: jsonb().$type<Stock>().notNull(),
    /** Its last reading that confirmed that rotation. A stale copy afterwards doesn't undo it. */
    vote: jsonb().$type<Stock>(),
  },
  (table) => [
    primaryKey({ name: 'stock_readings_key', columns: [table.shopKey, table.sourceKey] }),
  ],
);
export type ReadingRow = typeof stockReadings.$inferSelect;
