import * as z from 'zod';
import { pageData, recordsUnder } from '../formats/next-page';
import { listPrice, readRecords, RecordName, someStock } from '../formats/records';
import type { Reader } from '../rows';

const Fruit = z.looseObject({ name: RecordName });

export const fruitybloxStock = {
  kind: 'stock',
  read(text) {
    const data = pageData(text);
    const rows = ['normal', 'mirage'].flatMap((shop) => {
      const { records } = readRecords(recordsUnder(data, [shop], Fruit), Fruit);
      return records.map(({ name, price }) => ({
        name,
        shop,
        price: listPrice(price) ?? undefined,
      }));
    });
    return someStock(rows);
  },
} satisfies Reader;
