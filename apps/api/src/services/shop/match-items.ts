import {
  foldName,
  foldWords,
  formLabel,
  makeFamilyId,
  makeItemId,
  splitItemId,
  type FormAxis,
} from '@evenhand/contracts';
import type { FamilyRow } from '../../db/schema/items';
import type { WareRow } from '../../db/schema/shops';
import { groupBy, sole } from '../../lib/group';

type Family = Pick<FamilyRow, 'number' | 'name' | 'forms' | 'mergedInto'>;

/**
 * Finds a ware's item: the curator's choice, or else the only item with that official name.
 * Nicknames don't count, since a shop's "Cat" need not be the item that traders call so.
 */
export function itemMatcher(gameId: string, axes: FormAxis[], families: Family[]) {
  const byNumber = new Map(families.map((family) => [family.number, family]));
  const survivor = (number: number) => byNumber.get(byNumber.get(number)?.mergedInto ?? number);
  const itemId = (family: Family, form: string) =>
    makeItemId(makeFamilyId(gameId, family.number), form);

  const byName = groupBy(families, ({ name }) => foldName(name));
  const familiesNamed = (key: string) =>
    new Set(byName.get(key)?.flatMap(({ number }) => survivor(number) ?? []));

  /** The items that some folded words stand for, when the first `count` of them are a form's label. */
  function itemsSplitAt(words: string[], count: number): string[] {
    const label = words.slice(0, count).join('');
    return [...familiesNamed(words.slice(count).join(''))].flatMap((family) =>
      family.forms
        .filter((form) => foldName(formLabel(axes, form)) === label)
        .map((form) => itemId(family, form)),
    );
  }

  return (ware: Pick<WareRow, 'name' | 'itemId'>): string | null => {
    if (ware.itemId) {
      const { familyNumber, form } = splitItemId(ware.itemId);
      const family = survivor(familyNumber);
      if (family?.forms.includes(form)) return itemId(family, form);
    }
    const words = foldWords(ware.name).split(' ');
    return sole(words.flatMap((_, count) => itemsSplitAt(words, count))) ?? null;
  };
}
