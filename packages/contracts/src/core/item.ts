import * as z from 'zod';
import { ItemId, Slug } from './ids';

/** One priced form of a family. */
export const Item = z.object({
  id: ItemId,
  gameId: Slug,
  /** With its form: "Neon Fly Ride Frost Dragon". */
  name: z.string(),
  aliases: z.array(z.string()),
  imageUrl: z.string().nullable(),
  /** One of the game's shops sells it, now or in some rotations. */
  inShop: z.boolean(),
  familyId: ItemId,
  form: z.string(),
  /** What tells it from another family of the same name, such as "Godly knife". */
  qualifier: z.string().nullable(),
});
export type Item = z.infer<typeof Item>;

/** All forms of one thing. Search shows a row per family. */
export interface Family {
  id: string;
  name: string;
  aliases: readonly string[];
  category: string | null;
  rarity: string | null;
  qualifier: string | null;
  imageUrl: string | null;
}
