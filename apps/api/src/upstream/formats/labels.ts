import { foldName } from '@evenhand/contracts';
import { capitalise } from '../fields';
import { listLabel } from './records';

/** One spelling for each category, so that two lists' items are browsed together. */
const CATEGORIES = [
  ['Pets', 'Eggs', 'Pet Wear', 'Toys', 'Stickers', 'Vehicles', 'Strollers', 'Gifts', 'Houses'],
  ['Fruits', 'Gamepasses', 'Limiteds', 'Skins'],
  ['Booths', 'Boxes', 'Cards', 'Charms', 'Consumables', 'Crop Seeds', 'Enchants', 'Hoverboards'],
  ['Lootboxes', 'Potions', 'Seeds', 'Tools', 'Towers', 'Ultimates', 'XP Potions'],
].flat();

const BY_SPELLING = new Map(
  CATEGORIES.flatMap((name) =>
    [name, name.replace(/(?<=x|ss)es$|s$/, '')].map((spelling) => [foldName(spelling), name]),
  ),
);

/** "ultra rare" as "Ultra Rare". */
export function titleLabel(value: unknown): string | undefined {
  const label = listLabel(value);
  return label && capitalise(label);
}

/** "petwear" and "pet wear" as "Pet Wear". */
export function categoryName(value: unknown): string | undefined {
  const label = titleLabel(value);
  return label && (BY_SPELLING.get(foldName(label)) ?? label);
}
