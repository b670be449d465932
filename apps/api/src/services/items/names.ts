import { foldName } from '@evenhand/contracts';

export const MAX_NAME_LENGTH = 200;

/** One line of text, without the characters that PostgreSQL cannot store. */
export const tidy = (text: string): string => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();

/** The key under which names are equal. "Sword+" is not "Sword", and emoji alone are a name. */
export const nameKey = (name: string): string =>
  foldName(name.replace(/\+(?!\s*\w)/g, ' plus ')) || name;

export const TRAITS = ['category', 'rarity'] as const;
export type Traits = Record<(typeof TRAITS)[number], string | null>;

/** "Pet Wear" and "petwear" are one category, as are "Pets" and "pet". */
export const traitKey = (trait: string | null | undefined): string =>
  trait ? nameKey(trait).replace(/s$/, '') : '';

export const traitsKey = ({ category, rarity }: Partial<Traits>): string =>
  `${traitKey(category)} ${traitKey(rarity)}`;

/** Whether both give a category or a rarity, and differ on it. */
export const contradict = (a: Traits, b: Traits): boolean =>
  TRAITS.some((trait) => a[trait] && b[trait] && traitKey(a[trait]) !== traitKey(b[trait]));

export function letterPairs(name: string): Set<string> {
  const key = ` ${nameKey(name)} `;
  return new Set(Array.from({ length: key.length - 1 }, (_, at) => key.slice(at, at + 2)));
}

/** Dice's coefficient: 1 for sets that are equal, 0 for sets that share nothing. */
export const overlap = (shared: number, a: number, b: number): number => (2 * shared) / (a + b);

export function likeness(a: string, b: string): number {
  const [first, second] = [letterPairs(a), letterPairs(b)];
  return overlap([...first].filter((pair) => second.has(pair)).length, first.size, second.size);
}

/** A family's nicknames with more of them, less those that only respell its name or each other. */
export function withAliases(
  family: { name: string; aliases: string[] },
  more: readonly string[],
): string[] {
  if (more.length === 0) return family.aliases;
  const known = new Set([family.name, ...family.aliases].map(nameKey));
  const fresh = more.filter((alias) => !known.has(nameKey(alias)) && known.add(nameKey(alias)));
  return fresh.length > 0 ? [...family.aliases, ...fresh] : family.aliases;
}
