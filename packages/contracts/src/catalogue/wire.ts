import * as z from 'zod';
import { Game, ListCredit, Slug } from '../core';

/** Comma-separated cells, one per row. An empty or missing cell holds the column's usual value. */
const Cells = z.string();

/** A column of few distinct values: each cell is a position in `values`, and empty is the first. */
const pooled = <T extends z.ZodType>(value: T) =>
  z.object({ values: z.array(value), cells: Cells });
const Labels = pooled(z.string().nullable());

/** Without a JIT, this checks thousands of names several times faster than `z.array` does. */
const Names = z
  .custom<string[]>((names) => Array.isArray(names) && names.every((n) => typeof n === 'string'))
  .meta({ type: 'array', items: { type: 'string' } });

/** One list's figures, a row per item: each family's forms in turn. */
const ListColumns = ListCredit.extend({
  copyOf: Slug.nullable(),
  /** Empty where the list gives no price. */
  values: Cells,
  measuredAt: pooled(z.number()),
  demand: Labels,
  /** Empty where it equals the value, and "-" where the list was not read on that day. */
  yesterday: Cells,
  weekAgo: Cells,
});
export type ListColumns = z.infer<typeof ListColumns>;

/**
 * The reply of `GET /games/{id}/items`, which phones also store as it is. Columns of text keep it
 * small, and quick to parse and check, since none is split until it is read.
 */
export const CatalogueWire = z.object({
  version: z.literal(1),
  game: Game,
  families: z.object({
    names: Names,
    /** How many family numbers were skipped before each one. */
    skipped: Cells,
    forms: pooled(z.array(z.string())),
    category: Labels,
    rarity: Labels,
    qualifier: Labels,
    image: Labels,
    /** Family positions with their nicknames. */
    aliases: z.array(z.tuple([z.number(), z.array(z.string())])),
  }),
  inShop: pooled(z.boolean()),
  lists: z.array(ListColumns),
  merged: z.array(z.tuple([z.string(), z.string()])),
});
export type CatalogueWire = z.infer<typeof CatalogueWire>;
