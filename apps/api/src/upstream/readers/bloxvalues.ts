import * as z from 'zod';
import { webAddress } from '../fields';
import { categoryName, titleLabel } from '../formats/labels';
import {
  listLabel,
  listPrice,
  parseJsonArray,
  pricedForms,
  pricedReading,
  readRecords,
  RecordName,
} from '../formats/records';
import type { Reader, ValueRow } from '../rows';
import { parseDate } from '../sheets/dates';

const Entry = z.looseObject({ name: RecordName });

export const bloxvalues = {
  kind: 'values',
  read(text) {
    const { records, warnings } = readRecords(parseJsonArray(text), Entry);
    return pricedReading(records.flatMap(toRows), warnings);
  },
} satisfies Reader;

function toRows(entry: z.infer<typeof Entry>): ValueRow[] {
  const item = {
    name: entry.name,
    category: categoryName(entry.category),
    rarity: titleLabel(entry.rarity),
    demand: listLabel(entry.demand),
    imageUrl: webAddress(entry.image, 'https://bloxvalues.net'),
    changedAt: parseDate(listLabel(entry.last_updated) ?? ''),
  };
  return pricedForms([
    { ...item, form: '', value: listPrice(entry.value_reg) },
    { ...item, form: 'permanent', value: listPrice(entry.value_perm) },
  ]);
}
