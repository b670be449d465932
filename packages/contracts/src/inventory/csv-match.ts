import type { Catalogue } from '../catalogue';
import { foldName, type Item, makeItemId } from '../core';
import { qualifiedName, resolveItem } from '../search';
import { quoteCell, readFormText } from '../table';

export type ImportMatch =
  | { status: 'matched'; itemId: string; /** Missing if only the id is known. */ item?: Item }
  | { status: 'choice'; items: Item[] }
  | { status: 'skipped'; reason: string };

interface Naming {
  name: string;
  form: string;
}

const matched = (item: Item): ImportMatch => ({ status: 'matched', itemId: item.id, item });
export const skipped = (reason: string): ImportMatch => ({ status: 'skipped', reason });

/** An id is kept even where the catalogue lacks it, so that an export always comes back whole. */
export function matchId(
  catalogue: Catalogue | undefined,
  itemId: string,
  naming: Naming,
  now: number,
): ImportMatch {
  const item = catalogue?.item(itemId);
  const byId: ImportMatch = item ? matched(item) : { status: 'matched', itemId };
  const asExported = item && !naming.form && naming.name === qualifiedName(item);
  if (!catalogue || !naming.name || asExported) return byId;

  // Someone may have copied a row and changed its name but not its id.
  const byName = matchName(catalogue, naming, now);
  if (byName.status !== 'matched' || !byName.item || byName.itemId === item?.id) return byId;
  return item ? { status: 'choice', items: [byName.item, item] } : byName;
}

export function matchName(catalogue: Catalogue, naming: Naming, now: number): ImportMatch {
  if (!naming.name) return skipped('It has no name.');
  const form = readFormText(catalogue.game.formAxes, naming.form);
  if (form === undefined) return skipped(`${quoteCell(naming.form)} is not a form.`);

  const found = resolveItem(catalogue, naming.name, now);
  if (found.kind === 'none') return skipped(`${catalogue.game.name} has no item of this name.`);

  const inForm = (item: Item) => catalogue.item(makeItemId(item.familyId, form));
  if (found.kind === 'choices') {
    const items = form ? found.items.flatMap((item) => inForm(item) ?? []) : [];
    return { status: 'choice', items: items.length > 0 ? items : found.items };
  }

  // Search starts a bare name on a form that has a price. In a list of belongings it means plain.
  const asked = inForm(found.item);
  const namesForm = found.item.form !== '' && !isBareName(catalogue, found.item, naming.name);
  if (!form) return matched(namesForm ? found.item : (asked ?? found.item));
  if (!asked) return skipped(`It has no form ${quoteCell(naming.form)}.`);
  const clashes = namesForm && asked.id !== found.item.id;
  return clashes ? { status: 'choice', items: [found.item, asked] } : matched(asked);
}

function isBareName(catalogue: Catalogue, item: Item, text: string): boolean {
  const family = catalogue.family(item.familyId);
  const names = family ? [family.name, qualifiedName(family), ...family.aliases] : [];
  return names.some((name) => foldName(name) === foldName(text));
}
