import type { Catalogue } from '../catalogue';
import type { Item } from '../core';
import { spelledExactly, spelledInPlural, spelledNearly, type LookUp } from '../search/dictionary';
import { readingsOf } from '../search/form-words';
import { itemsRead, qualifiedName } from '../search/resolve';
import { countsOf } from './quantities';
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

export function readMention(
  catalogue: Catalogue,
  tokens: Token[],
  { now, typos }: { now: number; typos: boolean },
): Mention | undefined {
  const marks = tokens.filter(({ role }) => role === 'mark');
  const words = tokens.filter(({ role }) => role !== 'mark').map(({ word }) => word);
  const counts = countsOf(words).map((count) => ({
    ...count,
    readings: readingsOf(catalogue.game.formAxes, count.words.join(' ').split(' ')),
  }));
  // "dark + blade" is not Dark Blade, but "2 +1 fruit storage" holds a plus of its own.
  const holdsMarks = (item: Item) => marks.every(({ raw }) => qualifiedName(item).includes(raw));

  const spelled = (fit: Mention['fit'], lookUp: LookUp): Mention[] =>
    counts.flatMap(({ quantity, readings, unusual }) => {
      const items = itemsRead(catalogue, readings, lookUp, now).filter(holdsMarks);
      if (items.length === 0) return [];
      const formFirst = readings.filter((reading) => !reading.formFollows);
      const formFollows = itemsRead(catalogue, formFirst, lookUp, now).length === 0;
      return { items, quantity, fit, unusual: unusual || formFollows };
    });

  const sure = spelled('exact', spelledExactly)[0] ?? spelled('plural', spelledInPlural)[0];
  if (sure) return sure;

  // "perm dark blade" is neither Permanent Dark and Blade, nor a typo of some other name.
  for (const { quantity, readings, unusual } of counts) {
    const formless = readings.map((reading) => ({ ...reading, optionIds: [] }));
    const items = itemsRead(catalogue, formless, spelledExactly, now)
      .filter(holdsMarks)
      .flatMap(({ familyId }) => catalogue.forms(familyId));
    if (items.length > 0) return { items, quantity, fit: 'noSuchForm', unusual };
  }

  const guesses = typos ? spelled('typo', spelledNearly) : [];
  return guesses.length === 1 ? guesses[0] : undefined;
}
