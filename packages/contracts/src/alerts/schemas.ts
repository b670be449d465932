import * as z from 'zod';
import { Instant, ItemId, Slug, toInstant } from '../core';

export const MAX_DAILY_CAP = 20;
export const MAX_LEAD_MINUTES = 240;
export const MAX_FOLLOWED_GAMES = 200;

const LeadMinutes = z.number().int().min(1).max(MAX_LEAD_MINUTES);
const ClockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:MM, as in 22:00');

/** A bell's identity is its item. Removing one leaves a tombstone, so that the removal syncs. */
export const ShopBell = z.object({
  id: z.uuid(),
  gameId: Slug,
  itemId: ItemId,
  leadMinutes: LeadMinutes,
  createdAt: Instant,
  updatedAt: Instant,
  deleted: z.boolean(),
});
export type ShopBell = z.infer<typeof ShopBell>;

/** What syncs. The count sent today is per device, and follows from its alert records. */
export const AlertSettings = z.object({
  enabled: z.boolean(),
  priceMoves: z.boolean(),
  bells: z.boolean(),
  newCodes: z.boolean(),
  dailyCap: z.number().int().min(1).max(MAX_DAILY_CAP),
  quietStart: ClockTime,
  quietEnd: ClockTime,
  bellLeadMinutes: LeadMinutes,
  followedGameIds: z.array(Slug).max(MAX_FOLLOWED_GAMES),
  updatedAt: Instant,
});
export type AlertSettings = z.infer<typeof AlertSettings>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  enabled: true,
  priceMoves: true,
  bells: true,
  newCodes: true,
  dailyCap: 5,
  quietStart: '22:00',
  quietEnd: '08:00',
  bellLeadMinutes: 10,
  followedGameIds: [],
  updatedAt: toInstant(0),
};

export const AlertTarget = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('move'), gameId: Slug, itemId: ItemId }),
  z.object({ kind: z.literal('bell'), gameId: Slug, shopId: Slug }),
  z.object({ kind: z.literal('code'), gameId: Slug, codeId: z.string() }),
]);
export type AlertTarget = z.infer<typeof AlertTarget>;

export const Alert = z.object({
  /** The same event always gives the same id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  target: AlertTarget,
});
export type Alert = z.infer<typeof Alert>;

/** `sent` is set once the delivery time has passed, and stays set if the clock goes back. */
export const AlertRecord = Alert.extend({ deliverAt: Instant, sent: z.boolean() });
export type AlertRecord = z.infer<typeof AlertRecord>;

/** What one device remembers between runs of the planner. */
export const AlertLedger = z.object({
  records: z.array(AlertRecord),
  /** When each alert that quiet hours or the cap ruled out was dropped, by id. */
  dropped: z.record(z.string(), Instant),
  /** The ids of the codes already seen in each followed game. */
  knownCodes: z.record(z.string(), z.array(z.string())),
});
export type AlertLedger = z.infer<typeof AlertLedger>;

export const EMPTY_ALERT_LEDGER: AlertLedger = { records: [], dropped: {}, knownCodes: {} };
