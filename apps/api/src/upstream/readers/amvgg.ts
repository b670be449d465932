import * as z from 'zod';
import { categoryName } from '../formats/labels';
import { pageRecords } from '../formats/next-page';
import { PET_FORMS } from '../formats/pet-forms';
import {
  listLabel,
  listPrice,
  pricedForms,
  pricedReading,
  readRecords,
  RecordId,
  RecordName,
} from '../formats/records';
import type { Reader, ValueRow } from '../rows';
import { parseDate } from '../sheets/dates';

const Entry = z
  .looseObject({ id: RecordId, name: RecordName, lastUpdatedAt: z.string().max(60).catch('') })
  .refine((entry) => 'value' in entry || 'regularValue' in entry, 'no value field');

/** In the order of PET_FORMS. `regular`, `neon` and `mega` mean fly and ride, not the plain pet. */
const PET_KEYS = [
  ['npRegular', 'r', 'f', 'regular'],
  ['npNeon', 'nr', 'nf', 'neon'],
  ['npMega', 'mr', 'mf', 'mega'],
].flat();
const PET_FIELDS = PET_FORMS.map((form, at) => ({
  form,
  value: `${PET_KEYS[at]}Value`,
  demand: `${PET_KEYS[at]}Demand`,
}));
const ITEM_FIELDS = [{ form: '', value: 'value', demand: 'demand' }];

/** The site works out most pets' other forms in the browser. Only stated prices are read. */
export const amvgg = {
  kind: 'values',
  read(text, { url }) {
    const { records, warnings } = readRecords(pageRecords(text, ['pets', 'items'], Entry), Entry);
    const page = url && /\/values\/(\w+)/.exec(url)?.[1];
    const rows = records.flatMap((entry) => toRows(entry, page));
    return pricedReading(rows, warnings);
  },
} satisfies Reader;

function toRows(entry: z.infer<typeof Entry>, page: string | undefined): ValueRow[] {
  const isPet = 'regularValue' in entry;
  const category = categoryName(page ?? entry.kind ?? (isPet && 'pets'));
  const changedAt = parseDate(entry.lastUpdatedAt.replace(/^\$D/, ''));
  return pricedForms(
    (isPet ? PET_FIELDS : ITEM_FIELDS).map(({ form, value, demand }) => ({
      externalId: entry.id,
      name: entry.name,
      form,
      value: listPrice(entry[value]),
      demand: listLabel(entry[demand]),
      category,
      changedAt,
    })),
  );
}
