import type { FormOption } from '@evenhand/contracts';
import type { GameDefinition } from '../../src/games/definition';
import { chance } from './chance';
import type { Shape } from './shapes';

export interface SampleItem {
  name: string;
  category: string;
  rarity: string;
  /** The plain form's usual price. */
  worth: number;
  /** Each form's label, with what it multiplies the price by. */
  forms: Record<string, number>;
  shape: Shape;
  hue: number;
}

/** An invented game: its definition without lists, and what those lists will say. */
export interface SampleGame extends Omit<GameDefinition, 'lists' | 'sample'> {
  listNames: [string, string, string];
  items: SampleItem[];
  /** Newest first. */
  codes: [code: string, reward: string][];
}

const RARITIES = ['Common', 'Uncommon', 'Rare', 'Epic', 'Legendary'];

interface Range {
  category: string;
  /** The first word of a name, with the hue of its picture. */
  kinds: Record<string, number>;
  things: Record<string, Shape>;
  worth: [cheapest: number, dearest: number];
  forms?: Record<string, number>;
}

/** Every kind of every thing, priced evenly on a logarithmic scale. */
export function itemRange({ category, kinds, things, worth, forms }: Range): SampleItem[] {
  const [cheapest, dearest] = worth;
  return Object.entries(kinds).flatMap(([kind, hue]) =>
    Object.entries(things).map(([thing, shape]) => {
      const name = `${kind} ${thing}`;
      const rank = chance(name, 'worth');
      return {
        name,
        category,
        rarity: RARITIES[Math.floor(rank * RARITIES.length)] ?? '',
        worth: cheapest * (dearest / cheapest) ** rank,
        forms: { '': 1, ...forms },
        shape,
        hue,
      };
    }),
  );
}

export const formOption = (label: string, short = ''): FormOption => ({
  id: label.toLowerCase(),
  label,
  short,
  words: [],
});
