import * as z from 'zod';
import { Instant, ItemId, Slug, UtcDate } from '../core';

/** What one list says of one item. */
export const SourceValue = z.object({
  itemId: ItemId,
  sourceId: Slug,
  sourceName: z.string(),
  /** In the game's unit. */
  value: z.number(),
  measuredAt: Instant,
  /** The list that this one copies. A copy is shown but casts no vote. */
  copyOf: Slug.nullable(),
  demand: z.string().nullable(),
  /** The figure in the list's own unit, where that differs. Null in the catalogue. */
  listedValue: z.number().nullable(),
  /** The list's own "last changed" stamp. Null in the catalogue. */
  changedAt: Instant.nullable(),
});
export type SourceValue = z.infer<typeof SourceValue>;

export const Change = z.object({ abs: z.number(), pct: z.number().nullable(), from: z.number() });
export type Change = z.infer<typeof Change>;

export const ItemValue = z.object({
  itemId: ItemId,
  /**
   * `priced`: some list measured it within 72 h. `expired`: none did, and `low` and `high` are
   * the last known range. `unpriced`: no list gives a figure, and the figures here are null.
   */
  status: z.enum(['priced', 'expired', 'unpriced']),
  consensus: z.number().nullable(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  disputed: z.boolean(),
  /** How many independent lists count. */
  votes: z.number().int(),
  measuredAt: Instant.nullable(),
  changeTodayAbs: z.number().nullable(),
  changeTodayPct: z.number().nullable(),
  yesterdayValue: z.number().nullable(),
  change7d: Change.nullable(),
});
export type ItemValue = z.infer<typeof ItemValue>;

/** The reply of `GET /items/{id}/values`. */
export const ItemValues = ItemValue.extend({
  change30d: Change.nullable(),
  sources: z.array(SourceValue),
});
export type ItemValues = z.infer<typeof ItemValues>;

/** All null: not measured. A null `value` with `low` and `high`: the lists did not agree. */
export const DailyPoint = z.object({
  itemId: ItemId,
  date: UtcDate,
  value: z.number().nullable(),
  low: z.number().nullable(),
  high: z.number().nullable(),
});
export type DailyPoint = z.infer<typeof DailyPoint>;

export const CURVE_DAYS = 30;

/** The reply of `GET /items/{id}/history`: oldest first, ending today. */
export const ItemHistory = z.array(DailyPoint);

export const MAX_HISTORY_BATCH = 200;

/** A day in a batch: the consensus, a range where there was none, or null if not measured. */
export const BatchPoint = z.union([z.number(), z.tuple([z.number(), z.number()]), z.null()]);
export type BatchPoint = z.infer<typeof BatchPoint>;

/** The reply of `GET /games/{id}/history?items=a,b`: 30 days for each id as it was asked for. */
export const HistoryBatch = z.object({
  firstDate: UtcDate,
  items: z.record(z.string(), z.array(BatchPoint)),
});
export type HistoryBatch = z.infer<typeof HistoryBatch>;
