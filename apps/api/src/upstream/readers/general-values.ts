import {
  foldName,
  parsePrice,
  settleDecimalMark,
  TableError,
  type Table,
} from '@evenhand/contracts';
import { webAddress } from '../fields';
import type { Reader, ReadOptions, ValueReading, ValueRow } from '../rows';
import { dateReader } from '../sheets/dates';
import { formReader } from '../sheets/forms';
import { mapRows, optionalCell, readSheet, requiredCell } from '../sheets/sheet';

const SHAPE = {
  required: ['name', 'value'],
  optional: ['id', 'form', 'aliases', 'category', 'rarity', 'demand', 'image_url', 'measured_at'],
  lists: ['aliases'],
} as const;
type Column = (typeof SHAPE)['required' | 'optional'][number];

const MAX_ALIASES = 20;
const TOTAL = /^(grand )?(totals?|sum):?$/i;

/** Values from any spreadsheet. */
export const generalValues = {
  kind: 'values',
  read: (text, options) => readSheet(text, SHAPE, (table) => readValues(table, options)),
} satisfies Reader;

function readValues(sheet: Table<Column>, { formAxes }: ReadOptions): ValueReading {
  const warnings: string[] = [];
  const table = itemsOnly(sheet, warnings);
  const forms = formReader(formAxes);
  const rows = readRows(table, forms.read);

  const badImage = table.rows.find(({ cells }, at) => cells.image_url && !rows[at]?.imageUrl);
  if (badImage) {
    warnings.push(`Left out images that are not http(s) addresses, first in row ${badImage.line}.`);
  }
  if (forms.added.length === 0) return { rows, warnings };
  warnings.push(`New forms: ${forms.added.join(', ')}.`);
  return { rows, warnings, formAxes: forms.axes };
}

/** A closing total is no item, and nor is a row named only with a rule or emoji. */
function itemsOnly(table: Table<Column>, warnings: string[]): Table<Column> {
  const rows = table.rows.filter(({ line, cells: { id, name } }, at) => {
    const isTotal = at > 1 && at === table.rows.length - 1 && TOTAL.test(name || id);
    if (!isTotal && (!name || /[a-z]/i.test(name) || foldName(name))) return true;
    warnings.push(
      `Left out row ${line}, ${isTotal ? 'which is a total' : 'whose name has no letter or digit'}.`,
    );
    return false;
  });
  return { ...table, rows };
}

function readRows(table: Table<Column>, readForm: (text: string) => string): ValueRow[] {
  const mark = settleDecimalMark(table, 'value');
  const readDate = dateReader(table, 'measured_at');
  return mapRows(table, ({ line, cells }) => ({
    externalId: optionalCell(cells.id, 'id'),
    name: requiredCell(cells.name, 'name'),
    form: readForm(cells.form),
    value: parsePrice(cells.value, mark),
    category: optionalCell(cells.category, 'category'),
    rarity: optionalCell(cells.rarity, 'rarity'),
    demand: optionalCell(cells.demand, 'demand'),
    imageUrl: webAddress(cells.image_url),
    aliases: readAliases(cells.aliases),
    measuredAt: readDate(cells.measured_at),
    line,
  }));
}

function readAliases(cell: string): string[] | undefined {
  if (!cell) return undefined;
  const aliases = cell.split(/[,;|]/).flatMap((alias) => optionalCell(alias.trim(), 'alias') ?? []);
  if (aliases.length > MAX_ALIASES) throw new TableError(`there are over ${MAX_ALIASES} aliases.`);
  return [...new Set(aliases)];
}
