import {
  qualifiedName,
  quoteCell,
  resolveItem,
  splitItemId,
  type Catalogue,
  type Item,
} from '@evenhand/contracts';
import { Problem } from '../../lib/problem';

const MAX_CHOICES = 8;

export const choicesText = (items: readonly Item[]): string =>
  items
    .slice(0, MAX_CHOICES)
    .map((item) => `${qualifiedName(item)} [${item.id}]`)
    .join(', ');

/** The one item that a name, nickname or id stands for. It never guesses. */
export function requireItem(catalogue: Catalogue, text: string, now: number): Item {
  const found = resolveItem(catalogue, text, now);
  if (found.kind === 'item') return found.item;
  if (found.kind === 'none') {
    throw new Problem('not_found', `${catalogue.game.name} has no item ${quoteCell(text)}.`);
  }
  throw new Problem(
    'invalid',
    `${quoteCell(text)} does not name one item. Did you mean ${choicesText(found.items)}?`,
  );
}

/** The number of the family that a name or an id stands for. A family may have no plain item. */
export function requireFamily(catalogue: Catalogue, text: string, now: number): number {
  const { id } = catalogue.family(text.trim()) ?? requireItem(catalogue, text, now);
  return splitItemId(id).familyNumber;
}
