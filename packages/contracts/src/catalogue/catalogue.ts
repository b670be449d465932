import type { Family, Game, Item, ListCredit } from '../core';
import type { ItemValue, SourceValue } from '../values';

export interface ValueList extends ListCredit {
  copyOf: string | null;
}

/**
 * A game's items and each list's figures. It builds objects only when they are asked for, and
 * reconciles at the time given, so prices keep aging on a phone that is offline. Every id that
 * it takes may be one that has since been merged into another.
 */
export interface Catalogue {
  readonly game: Game;
  readonly lists: readonly ValueList[];
  /** Family names by position, for search. */
  readonly names: readonly string[];
  /** Nicknames by family position, for the families that have any. */
  readonly aliases: ReadonlyMap<number, readonly string[]>;
  familyAt(position: number): Family;
  family(familyId: string): Family | undefined;
  item(itemId: string): Item | undefined;
  /** The family's items, plainest first. */
  forms(familyId: string): Item[];
  /** The plainest form with a current price, else with any price, else the plainest. */
  startingForm(familyId: string, now: number): Item | undefined;
  sources(itemId: string): SourceValue[];
  /** An unknown id is unpriced. */
  value(itemId: string, now: number): ItemValue;
  /** One list's figure for a family's plainest priced form, or -1. For ordering, never to show. */
  worthAt(position: number): number;
  /** Items for which some list's figure differs from its own of a week before. */
  movedItemIds(): string[];
  /** Ids of items whose current median lies in a range, those nearest its middle first. */
  pricedBetween(low: number, high: number, now: number): Iterable<string>;
}
