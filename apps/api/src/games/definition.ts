import type { FormAxis } from '@evenhand/contracts';
import type { Reader } from '../upstream/rows';

export interface ListDefinition {
  id: string;
  name: string;
  reader: Reader;
  /** The pages that make up one read, in order. */
  urls: string[];
  homepage: string | null;
  /** What the curator reads before switching it on. */
  terms: string;
  /** Shown to users beside the list's name. */
  note?: string;
  /** The wait between two of its pages. */
  pauseMs?: number;
  /** Set for a list that does not count in the game's unit. */
  ownUnit?: { startingRatio?: number };
}

export interface ShopDefinition {
  id: string;
  name: string;
  currency: string | null;
  rotationMinutes: number;
  /** Minutes after 00:00 UTC at which a rotation starts. */
  offsetMinutes: number;
  /** The wares that it starts with, so that one which has not been seen yet can take a bell. */
  sells?: string[];
}

export interface GameDefinition {
  id: string;
  name: string;
  unit: string | null;
  marginPct: number;
  sample?: boolean;
  tradeSlots: number | null;
  redeemHint: string | null;
  formAxes: FormAxis[];
  /** The first is the main shop. */
  shops: ShopDefinition[];
  /** In order of trust. The first value list in the game's unit is the reference list. */
  lists: ListDefinition[];
  /** Nicknames by official name. */
  nicknames: Record<string, string[]>;
}
