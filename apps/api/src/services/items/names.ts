import { foldName } from '@evenhand/contracts';

/** One line of text, without the characters that PostgreSQL cannot store. */
export const tidy = (text: string): string => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();

const TELLING_MARKS = /\+(?!\s*\w)|(?<=\d)\.(?=\d)/g;
const spellMark = (mark: string) => (mark === '+' ? ' plus ' : ' point ');

/**
 * The key under which names are equal. "Sword+" is not "Sword", "1.5x Luck" is not "15x Luck",
 * and emoji alone are a name.
 */
export const nameKey = (name: string): string =>
  foldName(name.replace(TELLING_MARKS, spellMark)) || name;

export const TRAITS = ['category', 'rarity'] as const;
export type Traits = Record<(typeof TRAITS)[number], string | null>;

/** "Pet Wear" and "petwear" are one category, as are "Pets" and "pet". */
export const traitKey = (trait: string | null | undefined): string =>
  trait ? nameKey(trait).replace(/s$/, '') : '';

export const traitsKey = ({ category, rarity }: Partial<Traits>): string =>
  `${traitKey(category)} ${traitKey(rarity)}`;

/** Whether both give a category or a rarity, and differ on it. */
export const contradict = (a: Partial<Traits>, b: Partial<Traits>): boolean =>
  TRAITS.some((trait) => a[trait] && b[trait] && traitKey(a[trait]) !== traitKey(b[trait]));

/** A family's nicknames with more of them, less those that only respell its name or each other. */
export function withAliases(
  family: { name: string; aliases: string[] },
  more: readonly string[],
): string[] {
  if (more.length === 0) return family.aliases;
  const known = new Set([family.name, ...family.aliases].map(nameKey));
  const fresh: string[] = [];
  for (const alias of more) {
    const key = nameKey(alias);
    if (!known.has(key)) fresh.push(alias);
    known.add(key);
  }
  return fresh.length > 0 ? [...family.aliases, ...fresh] : family.aliases;
}
