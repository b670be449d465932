import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** When each host may next be asked, by its Retry-After or crawl delay. All workers share it. */
export const hostWaits = pgTable('host_waits', {
  host: text().primaryKey(),
  until: instant().notNull(),
});

export const robotsFiles = pgTable('robots_files', {
  origin: text().primaryKey(),
  /** Empty for a site that has none. */
  body: text().notNull(),
  readAt: instant().notNull(),
});
