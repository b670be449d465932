import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { webAddress } from '../fields';
import { undoubled } from '../formats/fruit-names';
import { categoryName, titleLabel } from '../formats/labels';
import {
  listLabel,
  listPrice,
  MAX_RECORDS,
  parseJsonArray,
  pricedReading,
  readRecords,
  RecordId,
  RecordName,
  unreadable,
} from '../formats/records';
import type { Reader, ValueRow } from '../rows';

const Entry = z.looseObject({
  id: RecordId,
  name: RecordName,
  tags: z.array(z.unknown()).max(50).catch([]),
});
const PERMANENT = /^permanent (?=.*\w)/i;
const FRUIT_TAG = /^(physical|permanent)$/i;

/** Reads `gamersbergvalue` alone: the feed's other two values are borrowed from other lists. */
export const gamersberg = {
  kind: 'values',
  read(text) {
    const { records, warnings } = readRecords(readEvents(text), Entry);
    return pricedReading(describeAsPhysical(records.map(toRow)), warnings);
  },
} satisfies Reader;

function readEvents(text: string): unknown[] {
  if (text.split(/[\r\n]/, MAX_RECORDS + 1).length > MAX_RECORDS) {
    throw unreadable(`the stream is over the limit of ${MAX_RECORDS} lines`);
  }
  const events: string[] = [];
  createParser({ onEvent: ({ data }) => events.push(data) }).feed(`${text}\n\n`);
  const lines = events.flatMap((data) => data.split('\n'));
  if (lines.length === 0) throw unreadable('it is not an event stream');
  if (lines.pop()?.trim() !== '[END]') throw unreadable('the stream is cut off before its end');
  return parseJsonArray(`[${lines.join(',')}]`);
}

function toRow(entry: z.infer<typeof Entry>): ValueRow {
  const isFruit = entry.tags.some((tag) => FRUIT_TAG.test(listLabel(tag) ?? ''));
  return {
    externalId: entry.id,
    name: undoubled(entry.name.replace(PERMANENT, '')),
    form: PERMANENT.test(entry.name) ? 'permanent' : '',
    value: listPrice(entry.gamersbergvalue),
    category: categoryName(isFruit ? 'fruits' : entry.tags[0]),
    rarity: titleLabel(entry.rarity),
    demand: listLabel(entry.demand),
    imageUrl: webAddress(entry.image),
  };
}

/** A permanent fruit is a form of the physical one, however the feed files it. */
function describeAsPhysical(rows: ValueRow[]): ValueRow[] {
  const physical = new Map(rows.filter((row) => !row.form).map((row) => [row.name, row]));
  return rows.map((row) => {
    const { category, rarity, imageUrl } = (row.form && physical.get(row.name)) || row;
    return { ...row, category, rarity, imageUrl };
  });
}
