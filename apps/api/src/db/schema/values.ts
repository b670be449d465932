import {
  bigint,
  boolean,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { sourceReference } from './sources';

const epochMs = () => bigint({ mode: 'number' });

/**
 * A run of consecutive UTC days on which a list gave one figure for one form of one record.
 * A new row starts when the figure changes or a day is missed.
 */
export const figures = pgTable(
  'figures',
  {
    sourceKey: sourceReference(),
    listingNumber: integer().notNull(),
    form: text().notNull(),
    /** Days since 1970-01-01. */
    firstDay: integer().notNull(),
    /** In the list's own unit. Null is unpriced. */
    value: doublePrecision(),
    demand: text(),
    /** The run's end. Null stands for the list's `measuredAt`, so an unchanged read writes nothing. */
    measuredAt: epochMs(),
    changedAt: epochMs(),
    /** The newest run of its record and form. */
    latest: boolean().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'figures_key',
      columns: [table.sourceKey, table.listingNumber, table.form, table.firstDay],
    }),
  ],
);
export type FigureRow = typeof figures.$inferSelect;
