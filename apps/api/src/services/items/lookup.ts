import {
  foldName,
  qualifiedName,
  quoteCell,
  resolveItem,
  splitItemId,
  type Catalogue,
  type Family,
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

/**
 * The number of the family that a name or an id stands for. A form is refused, since dropping it
 * would put a Neon Owl's price or nickname on the plain Owl.
 */
export function requireFamily(catalogue: Catalogue, text: string, now: number): number {
  const byId = catalogue.family(text.trim());
  if (byId) return splitItemId(byId.id).familyNumber;
  const item = requireItem(catalogue, text, now);
  const family = catalogue.family(item.familyId);
  if (item.form && family && !goesBy(family, text)) {
    throw new Problem(
      'invalid',
      `${quoteCell(text)} is one form of ${family.name}, and this would apply to all of its forms. ` +
        'Leave the form out if you mean that.',
    );
  }
  return splitItemId(item.id).familyNumber;
}

const goesBy = (family: Family, text: string): boolean =>
  [family.name, qualifiedName(family), ...family.aliases].map(foldName).includes(foldName(text));
