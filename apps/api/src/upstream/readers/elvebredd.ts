import { foldName } from '@evenhand/contracts';
import * as z from 'zod';
import { webAddress } from '../fields';
import { categoryName, titleLabel } from '../formats/labels';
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

const Entry = z.looseObject({ id: RecordId, name: RecordName, type: z.string() });
type Entry = z.infer<typeof Entry>;

/** In the order of PET_FORMS. A pet's bare `rvalue` is not read, as its meaning varies by pet. */
const PET_KEYS = ['rvalue', 'nvalue', 'mvalue'].flatMap((level) =>
  ['nopotion', 'ride', 'fly', 'fly&ride'].map((potion) => `${level} - ${potion}`),
);
/** Empty spreadsheet rows, and the calculator's buttons for "add something". */
const JUNK_NAME = /^(nan|none|((big|small) )?add|add (big|small))$/i;

export const elvebredd = {
  kind: 'values',
  read(text) {
    const entries = pageRecords(text, ['pets', 'initialPets'], Entry);
    const { records, warnings } = readRecords(entries, Entry);
    const shown = records.filter((entry) => !entry.hidden && !JUNK_NAME.test(entry.name));
    return pricedReading(withoutLeftovers(shown).flatMap(toRows), warnings);
  },
} satisfies Reader;

/**
 * A repeated name is another item if its rarity or price differs. A repeat that has no rarity,
 * or says exactly the same, is a leftover.
 */
function withoutLeftovers(entries: Entry[]): Entry[] {
  const keyed = entries.map((entry) => ({ entry, name: `${entry.type}\n${foldName(entry.name)}` }));
  const rated = new Set(
    keyed.filter(({ entry }) => listLabel(entry.rarity)).map(({ name }) => name),
  );
  const kept = new Map<string, Entry>();
  for (const { entry, name } of keyed) {
    const rarity = listLabel(entry.rarity);
    const key = `${name}\n${rarity}\n${listPrice(entry.value ?? entry.rvalue)}`;
    if (!kept.has(key) && (rarity || !rated.has(name))) kept.set(key, entry);
  }
  return [...kept.values()];
}

function toRows(entry: Entry): ValueRow[] {
  const item = {
    externalId: entry.id,
    name: entry.name,
    form: '',
    value: listPrice(entry.type === 'eggs' ? (entry.rvalue ?? entry.value) : entry.value),
    category: categoryName(entry.type),
    rarity: titleLabel(entry.rarity),
    imageUrl: webAddress(entry.image, 'https://elvebredd.com'),
  };
  const prices = entry.type === 'pets' ? PET_KEYS.map((key) => listPrice(entry[key])) : [];
  if (prices.every((price) => price === null)) return [item];
  return pricedForms(PET_FORMS.map((form, at) => ({ ...item, form, value: prices[at] ?? null })));
}
