import type { Family, FormAxis, Game } from '../core';
import { writeCells, writePooled } from './columns';
import { toImagePattern } from './image-pattern';
import { writeList, type ListInput, type ListPrice } from './list-columns';
import type { CatalogueWire } from './wire';

interface ItemInput {
  /** Plain if left out. */
  form?: string;
  inShop?: boolean;
  prices?: readonly ListPrice[];
}

export interface FamilyInput extends Partial<Omit<Family, 'id' | 'name'>> {
  /** The number in the family's id. */
  number: number;
  name: string;
  items: readonly ItemInput[];
}

export interface CatalogueInput {
  game: Game;
  lists: readonly ListInput[];
  families: readonly FamilyInput[];
  /** Former item or family ids, each with the id that it was merged into. */
  merged?: Readonly<Record<string, string>>;
}

export function encodeCatalogue(input: CatalogueInput): CatalogueWire {
  const byPlainness = plainestFirst(input.game.formAxes);
  const families = [...input.families].sort((a, b) => a.number - b.number);
  const itemsByFamily = families.map((family) => [...family.items].sort(byPlainness));
  const items = itemsByFamily.flat();
  const labels = (key: 'category' | 'rarity' | 'qualifier') =>
    writePooled(families.map((family) => family[key] ?? null));
  return {
    version: 1,
    game: input.game,
    families: {
      names: families.map((family) => family.name),
      skipped: writeCells(
        families.map(({ number }, at) => number - (families[at - 1]?.number ?? 0) - 1 || ''),
      ),
      forms: writePooled(
        itemsByFamily.map((forms) => forms.map((item) => item.form ?? '')),
        (forms) => JSON.stringify(forms),
      ),
      category: labels('category'),
      rarity: labels('rarity'),
      qualifier: labels('qualifier'),
      image: writePooled(
        families.map(({ imageUrl, name }) => (imageUrl ? toImagePattern(imageUrl, name) : null)),
      ),
      aliases: families.flatMap(({ aliases }, at): [number, string[]][] =>
        aliases?.length ? [[at, [...aliases]]] : [],
      ),
    },
    inShop: writePooled(items.map((item) => item.inShop ?? false)),
    lists: input.lists.map((list) =>
      writeList(
        list,
        items.map((item) => item.prices?.find((price) => price.sourceId === list.id)),
      ),
    ),
    merged: Object.entries(input.merged ?? {}),
  };
}

/** Orders forms as their options are listed, by the first axis and then by the next. */
function plainestFirst(axes: readonly FormAxis[]) {
  const ranks = new Map<string, number>();
  function rankOf(form = ''): number {
    let rank = ranks.get(form);
    if (rank === undefined) {
      const ids = form.split('-');
      rank = axes.reduce((sum, { options }) => {
        const at = options.findIndex((option) => ids.includes(option.id));
        return sum * options.length + Math.max(at, 0);
      }, 0);
      ranks.set(form, rank);
    }
    return rank;
  }
  return (a: ItemInput, b: ItemInput) => rankOf(a.form) - rankOf(b.form);
}
