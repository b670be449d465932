import {
  foldName,
  foldWords,
  quoteCell,
  readFormText,
  TableError,
  type FormAxis,
  type FormOption,
} from '@evenhand/contracts';
import { capitalise } from '../fields';
import { requiredCell } from './sheet';

const MAX_SHEET_FORMS = 40;

/** Holds the forms that sheets bring in, since nothing tells how they combine with others. */
const SHEET_AXIS: FormAxis = {
  id: 'variant',
  name: 'Variant',
  options: [{ id: 'novariant', label: 'Normal', short: '', words: [] }],
};

const sortedWords = (label: string) => foldWords(label).split(' ').sort().join(' ');

/** Reads a sheet's `form` cells. A form that the game lacks becomes a new option. */
export function formReader(gameAxes: readonly FormAxis[]) {
  const existing = gameAxes.find((axis) => axis.id === SHEET_AXIS.id);
  const own = structuredClone(existing ?? SHEET_AXIS);
  const axes = existing ? gameAxes.with(gameAxes.indexOf(existing), own) : [...gameAxes, own];
  const added: string[] = [];
  const known = new Map<string, string>();

  function add(text: string): string {
    const label = requiredCell(text, 'form');
    const reordered = own.options.find(
      (option) => sortedWords(option.label) === sortedWords(label),
    );
    if (reordered) return reordered.id;
    if (own.options.length > MAX_SHEET_FORMS) {
      throw new TableError(`${quoteCell(label)} is past the limit of ${MAX_SHEET_FORMS} forms.`);
    }
    const option = newOption(axes, label);
    own.options.push(option);
    added.push(option.label);
    return option.id;
  }

  function read(text: string): string {
    const form = known.get(text) ?? readFormText(axes, text) ?? add(text);
    known.set(text, form);
    return form;
  }

  return { read, axes, added };
}

function newOption(axes: readonly FormAxis[], label: string): FormOption {
  const taken = new Set(axes.flatMap((axis) => axis.options.map((option) => option.id)));
  const stem = foldName(label).replace(/[^a-z0-9]/g, '') || 'form';
  let id = stem;
  for (let count = 2; taken.has(id); count++) id = `${stem}${count}`;
  return { id, label: capitalise(label), short: '', words: [] };
}
