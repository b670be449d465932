import type { Catalogue } from '../catalogue';
import type { Item } from '../core';
import { spelledExactly, spelledInPlural, spelledNearly, type LookUp } from '../search/dictionary';
import { readingsOf, type Reading } from '../search/form-words';
import { itemsRead, qualifiedName } from '../search/resolve';
import { countsOf, type Counted } from './quantities';
import type { Token } from './tokens';

/** Some words taken as a count, a form and a name. */
export interface Mention {
  /** More than one, where the words fit several items equally well. */
  items: Item[];
  quantity: number;
  fit: 'exact' | 'plural' | 'noSuchForm' | 'typo';
  /** The count or the form is on the end where people seldom put it. */
  unusual: boolean;
}

interface Wording extends Counted {
  readings: Reading[];
}
type Find = (readings: Reading[], lookUp: LookUp) => Item[];

export function readMention(
  catalogue: Catalogue,
  tokens: Token[],
  { now, typos }: { now: number; typos: boolean },
): Mention | undefined {
  const marks = tokens.filter(({ role }) => role === 'mark');
  const words = tokens.filter(({ role }) => role !== 'mark').map(({ word }) => word);
  const wordings = countsOf(words).map((count) => ({
    ...count,
    readings: readingsOf(catalogue.game.formAxes, count.words.join(' ').split(' ')),
  }));
  // "dark + blade" is not Dark Blade, but "2 +1 fruit storage" holds a plus of its own.
  const find: Find = (readings, lookUp) =>
    itemsRead(catalogue, readings, lookUp, now).filter((item) =>
      marks.every(({ raw }) => qualifiedName(item).includes(raw)),
    );
  const all = (read: (wording: Wording) => Mention | undefined) =>
    wordings.map(read).filter((mention) => mention && mention.items.length > 0);

  const sure =
    all((wording) => spelledRight(find, wording, 'exact'))[0] ??
    all((wording) => spelledRight(find, wording, 'plural'))[0] ??
    all((wording) => inMissingForm(find, wording, catalogue))[0];
  if (sure || !typos) return sure;
  const guesses = all(({ readings, quantity, unusual }) => ({
    items: find(readings, spelledNearly),
    quantity,
    fit: 'typo',
    unusual,
  }));
  return guesses.length === 1 ? guesses[0] : undefined;
}

function spelledRight(find: Find, wording: Wording, fit: 'exact' | 'plural'): Mention | undefined {
  const { readings, quantity, unusual } = wording;
  const lookUp = fit === 'exact' ? spelledExactly : spelledInPlural;
  const items = find(readings, lookUp);
  if (items.length === 0) return undefined;

  // "f laming zebra" spells Flaming Zebra, but may be one that flies and has lost a letter.
  const fitting = readings.filter((reading) => find([reading], lookUp).length > 0);
  const shorter = readings.filter(({ name }) =>
    fitting.every((one) => name.length < one.name.length),
  );
  const rivals = find(shorter, spelledNearly).filter(
    ({ id }) => !items.some((item) => item.id === id),
  );
  const formFollows = fitting.every((reading) => reading.formFollows);
  return { items: [...items, ...rivals], quantity, fit, unusual: unusual || formFollows };
}

/** "perm dark blade" is neither Permanent Dark and Blade, nor a typo of some other name. */
function inMissingForm(
  find: Find,
  { readings, quantity, unusual }: Wording,
  catalogue: Catalogue,
): Mention {
  const formless = readings.slice(1).map((reading) => ({ ...reading, optionIds: [] }));
  const items = find(formless, spelledExactly).flatMap(({ familyId }) => catalogue.forms(familyId));
  return { items, quantity, fit: 'noSuchForm', unusual };
}
