import type { FormAxis } from '@evenhand/contracts';

/** What a list says of one form of one item. */
export interface ValueRow {
  /** The list's own id. The forms of one record share it. */
  externalId?: string;
  /** Without the form. */
  name: string;
  /** As `makeForm` gives it; "" is plain. */
  form: string;
  /** In the list's own unit. Null is unpriced. */
  value: number | null;
  category?: string;
  rarity?: string;
  demand?: string;
  imageUrl?: string;
  aliases?: string[];
  /** Epoch milliseconds, where the row carries its own date. */
  measuredAt?: number;
  /** The list's own "last changed" stamp. */
  changedAt?: number;
  /** Where it stands in a spreadsheet, for messages. */
  line?: number;
}

export interface ValueReading {
  rows: ValueRow[];
  /** The game's axes with the forms that this reading brought in, if it brought any. */
  formAxes?: FormAxis[];
  warnings?: string[];
}

export interface CodeRow {
  code: string;
  reward: string;
  expired: boolean;
  firstSeenAt?: number;
}

export interface StockRow {
  name: string;
  /** A shop's id or name. Without one, the game's main shop. */
  shop?: string;
  price?: number;
}

export interface ReadOptions {
  formAxes: readonly FormAxis[];
  /** The address that the text came from. A file has none. */
  url?: string;
}

/** A reader is pure: text in, rows out. It throws a `Problem` on text that it cannot read. */
export type Reader =
  | { kind: 'values'; read(text: string, options: ReadOptions): ValueReading }
  | { kind: 'codes'; read(text: string, options: ReadOptions): CodeRow[] }
  | { kind: 'stock'; read(text: string, options: ReadOptions): StockRow[] };
