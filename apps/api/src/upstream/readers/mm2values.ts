import * as z from 'zod';
import { webAddress } from '../fields';
import { readParts, type Part } from '../formats/html';
import { categoryName } from '../formats/labels';
import {
  listLabel,
  listPrice,
  readRecords,
  RecordId,
  RecordName,
  unreadable,
} from '../formats/records';
import type { Reader } from '../rows';

const Block = z.looseObject({ id: RecordId, name: RecordName, value: z.string() });

/** A whole page may be priced in barter text, so a page without numbers is still a good read. */
export const mm2values = {
  kind: 'values',
  read(text, { url }) {
    const { records, warnings } = readRecords(readParts(text, 'div.stackable', readBlock), Block);
    if (records.length === 0) throw unreadable("it is not one of the list's pages of items");
    const page = url && new URL(url).searchParams.get('p');
    const category = categoryName(page === 'legend' ? 'legendary' : page);
    const rows = records.map((block) => ({
      externalId: block.id,
      name: block.name,
      form: '',
      value: listPrice(block.value),
      category,
      demand: listLabel(block.demand),
      imageUrl: webAddress(block.image, 'https://www.mm2values.com'),
    }));
    return { rows, warnings };
  },
} satisfies Reader;

function readBlock(block: Part) {
  const text = block.text();
  const button = block.find('[onclick*="stackValue("]').attr('onclick') ?? '';
  return {
    id: /,\s*['"]?(\w+)['"]?\s*\)[\s;]*$/.exec(button.slice(-300))?.[1],
    // A chroma's name sits in a nested div, and its bold runs on over the value.
    name: (block.find('b').first().text() || text).split('Value:')[0],
    // The printed value, because the button's own figure turns barter text into a number.
    value: /Value:(.*?)(Range:|Demand:|$)/m.exec(text)?.[1],
    demand: /Demand:\s*([\d.]+)/.exec(text)?.[1],
    image: block.find('img').attr('src'),
  };
}
