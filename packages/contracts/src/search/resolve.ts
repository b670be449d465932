import type { Catalogue } from '../catalogue';
import { foldWords, type Item } from '../core';
import { spelledExactly, type LookUp } from './dictionary';
import { itemInForm, readingsOf, type Reading } from './form-words';
import { createSearch } from './search';

export type Resolution =
  { kind: 'item'; item: Item } | { kind: 'choices'; items: Item[] } | { kind: 'none' };

const MOST_SUGGESTIONS = 5;

/** The name that tells an item from every other: "Neon Ride Owl", "Candy (Godly knife)". */
export const qualifiedName = ({ name, qualifier }: Pick<Item, 'name' | 'qualifier'>): string =>
  qualifier ? `${name} (${qualifier})` : name;

/**
 * The item that an id, name or nickname stands for, with an optional form before or after it.
 * An exact name always wins. A typo, part of a name or a shared name only ever gives choices.
 */
export function resolveItem(catalogue: Catalogue, text: string, now: number): Resolution {
  const typed = text.trim().toLowerCase();
  const byId = typed.includes('_') && catalogue.item(typed);
  if (byId) return { kind: 'item', item: byId };

  const readings = readingsOf(catalogue.game.formAxes, foldWords(typed).split(' '));
  const bare = itemsRead(catalogue, readings.slice(0, 1), spelledExactly, now);
  const folded = bare.length > 0 ? bare : itemsRead(catalogue, readings, spelledExactly, now);
  // "Sword" and "Sword+" fold alike.
  const asTyped = folded.filter(({ name }) => name.toLowerCase() === typed);
  const [item, ...others] = asTyped.length > 0 ? asTyped : folded;
  if (item && others.length === 0) return { kind: 'item', item };

  const items = item ? folded : suggestItems(catalogue, typed, now);
  return items.length > 0 ? { kind: 'choices', items } : { kind: 'none' };
}

/** Every item that any of the readings stands for. Without a form, that is the starting form. */
export function itemsRead(
  catalogue: Catalogue,
  readings: Reading[],
  lookUp: LookUp,
  now: number,
): Item[] {
  const items = new Map<string, Item>();
  for (const { name, optionIds } of readings) {
    for (const position of lookUp(catalogue, name.join(''))) {
      const { id } = catalogue.familyAt(position);
      const item =
        optionIds.length > 0
          ? itemInForm(catalogue, id, optionIds)
          : catalogue.startingForm(id, now);
      if (item) items.set(item.id, item);
    }
  }
  return [...items.values()];
}

export const suggestItems = (catalogue: Catalogue, text: string, now: number): Item[] =>
  createSearch(catalogue)(text, MOST_SUGGESTIONS).flatMap(
    (hit) => hit.item ?? catalogue.startingForm(hit.family.id, now) ?? [],
  );
