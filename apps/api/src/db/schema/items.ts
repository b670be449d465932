import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { gameReference } from './games';
import { sourceReference } from './sources';

/** All forms of one thing. An item is a family and one of its `forms`; see `makeItemId`. */
export const families = pgTable(
  'families',
  {
    gameId: gameReference(),
    /** Counts up within the game. A row is never deleted, so a number is never reused. */
    number: integer().notNull(),
    name: text().notNull(),
    category: text(),
    rarity: text(),
    imageUrl: text(),
    aliases: text().array().notNull(),
    /** Empty once it is merged away or its import is undone, which hides it. */
    forms: text().array().notNull(),
    /** The key of the list whose name, category, rarity and picture it follows. */
    describedBy: integer(),
    /** Always a family that is not itself merged. */
    mergedInto: integer(),
  },
  (table) => [primaryKey({ name: 'families_key', columns: [table.gameId, table.number] })],
);
export type FamilyRow = typeof families.$inferSelect;

/** One record of one list, in the list's own words, and the family that it is linked to. */
export const listings = pgTable(
  'listings',
  {
    sourceKey: sourceReference(),
    /** Counts up within the list. */
    number: integer().notNull(),
    externalId: text(),
    name: text().notNull(),
    category: text(),
    rarity: text(),
    /** Null while it waits for the curator. Its figures are kept meanwhile. */
    familyNumber: integer(),
    /** The families that a waiting record might be. */
    candidates: integer().array(),
  },
  (table) => [
    primaryKey({ name: 'listings_key', columns: [table.sourceKey, table.number] }),
    index('listings_by_family').on(table.familyNumber, table.sourceKey),
  ],
);
export type ListingRow = typeof listings.$inferSelect;
