import * as z from 'zod';
import { FormAxis } from './forms';
import { Slug } from './ids';
import { Instant } from './time';

export const DEFAULT_MARGIN_PCT = 5;

export const Game = z.object({
  id: Slug,
  name: z.string(),
  marginPct: z.number().min(0).max(100),
  /** The main shop's period. */
  shopRotationMinutes: z.number().nullable(),
  /** When its newest price was measured, which an import of an old file does not advance. */
  updatedAt: Instant,
  /** What values are counted in, such as "Sharks". */
  unit: z.string().nullable(),
  /** An invented game, whose prices mean nothing. */
  sample: z.boolean(),
  /** How many items the game lets one side of a trade hold. */
  tradeSlots: z.number().int().nullable(),
  redeemHint: z.string().nullable(),
  formAxes: z.array(FormAxis),
});
export type Game = z.infer<typeof Game>;

export const GameList = z.array(Game);

/** A community list, as the app credits it. */
export const ListCredit = z.object({
  id: Slug,
  name: z.string(),
  homepage: z.string().nullable(),
  /** What its figures are, or its licence, where users should know. */
  note: z.string().nullable(),
});
export type ListCredit = z.infer<typeof ListCredit>;

export const ListKind = z.enum(['values', 'codes', 'stock']);
export type ListKind = z.infer<typeof ListKind>;

/** Every list that a game's data comes from. */
export const GameCredits = z.array(ListCredit.extend({ kind: ListKind }));
export type GameCredits = z.infer<typeof GameCredits>;
