import { plural, quoteCell, readFormText, type FormAxis } from '@evenhand/contracts';
import { groupBy, sole } from '../../lib/group';
import type { ValueRow } from '../../upstream/rows';
import { contradict, nameKey } from '../items/names';
import type { Warn } from './records';

type IsName = (key: string) => boolean;
type Split = Pick<ValueRow, 'name' | 'form'>;

/**
 * Sheets without a form column write "Permanent Dough" or "Owl (NFR)". Such a row is read as a
 * form if the rest of its name is an item, in the game or in the sheet, and the whole is none yet.
 */
export function withFormsFromNames(
  rows: ValueRow[],
  axes: readonly FormAxis[],
  isItemName: IsName,
  warn: Warn,
): ValueRow[] {
  const isFormlessSheet = rows.every(({ line, form }) => line !== undefined && form === '');
  if (axes.length === 0 || !isFormlessSheet) return rows;

  const things = new Map(rows.map((row) => [`${row.name}\n${row.category}\n${row.rarity}`, row]));
  const inSheet = groupBy(things.values(), ({ name }) => nameKey(name));
  const isKnown: IsName = (key) => inSheet.has(key) || isItemName(key);
  const splits = new Map<string, Split>();
  for (const { name } of things.values()) {
    const split = !isItemName(nameKey(name)) && splitForm(name, axes, isKnown);
    if (split) splits.set(name, split);
  }
  const [example] = splits.keys();
  warn(
    example && `Read a form from ${plural(splits.size, 'name')}, such as ${quoteCell(example)}.`,
  );

  return rows.map((row) => {
    const split = splits.get(row.name);
    return split ? asForm(row, split, inSheet.get(nameKey(split.name))) : row;
  });
}

/** A form takes its plain row's traits, since a category of its own would make it a namesake. */
function asForm(row: ValueRow, split: Split, plainRows: ValueRow[] = []): ValueRow {
  const plain = sole(plainRows) ?? sole(plainRows.filter((other) => !contradict(other, row)));
  const isAmbiguous = plainRows.length > 0 && !plain;
  return isAmbiguous ? row : { ...row, ...split, category: plain?.category, rarity: plain?.rarity };
}

/** Takes as few words as it can for the form, so "Neon Fly Agaric" is a neon Fly Agaric. */
function splitForm(fullName: string, axes: readonly FormAxis[], isKnown: IsName) {
  const words = fullName.split(/,? (?:[-–] )?/);
  // The "M" of "Letter M" is no shorthand.
  const mayEndInForm = words.at(-1)?.length !== 1;

  function read(nameWords: string[], formWords: string[]) {
    const name = nameWords.join(' ');
    const form = isKnown(nameKey(name)) && readFormText(axes, formWords.join(' '));
    return form ? { name, form } : undefined;
  }

  for (let count = 1; count < words.length; count++) {
    const split =
      read(words.slice(count), words.slice(0, count)) ??
      (mayEndInForm && read(words.slice(0, -count), words.slice(-count)));
    if (split) return split;
  }
  return undefined;
}
