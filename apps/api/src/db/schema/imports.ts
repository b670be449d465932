import { boolean, index, integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import type { ValueReading } from '../../upstream/rows';
import { instant } from '../columns';
import type { FamilyRow, ListingRow } from './items';
import { sourceReference, type SourceRow } from './sources';
import type { FigureRow } from './values';

/** In the list's own unit. Null is unpriced. */
export interface PriceMove {
  name: string;
  form: string;
  from: number;
  to: number | null;
}

export interface ImportReport {
  rows: number;
  priced: number;
  /** Figures that differ from the list's previous ones, new figures included. */
  changed: number;
  newItems: number;
  /** Records that wait for the curator to say which item they are. */
  ambiguous: number;
  largestMoves: PriceMove[];
  warnings: string[];
  holdReason: string | null;
}

export interface RatioChange extends Pick<SourceRow, 'key' | 'ratio' | 'pastRatios'> {
  replacedBy: number;
}

/** What an import replaced, which is all that undoing it needs. */
export interface ImportJournal {
  source: {
    readTimes: number[];
    unitChecked: boolean;
    lastChangeAt: number | null;
    lastSuccessAt: number | null;
  };
  ratios: RatioChange[];
  /** Listings numbered above this came with the import, as did all of their figures. */
  lastListing: number;
  listings: ListingRow[];
  figures: { removed: FigureRow[]; added: FigureRow[] };
  newFamilies: number[];
  families: { before: FamilyRow; after: FamilyRow }[];
  /** The ids of the options that it added to the game's forms. */
  newFormOptions: string[];
}

/** The recent imports of each value list. */
export const imports = pgTable(
  'imports',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    sourceKey: sourceReference(),
    status: text()
      .$type<'applied' | 'held' | 'rejected' | 'superseded' | 'accepted' | 'undone'>()
      .notNull(),
    polled: boolean().notNull(),
    importedAt: instant().notNull(),
    measuredAt: instant().notNull(),
    report: json().$type<ImportReport>().notNull(),
    /** Kept only while the import is held. */
    reading: json().$type<ValueReading>(),
    /** Kept only while the import is applied. */
    journal: json().$type<ImportJournal>(),
  },
  (table) => [index('imports_by_source').on(table.sourceKey, table.id)],
);
export type ImportRow = typeof imports.$inferSelect;
