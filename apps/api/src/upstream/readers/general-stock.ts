import { parsePrice, settleDecimalMark } from '@evenhand/contracts';
import type { Reader } from '../rows';
import { mapRows, optionalCell, readSheet, requiredCell } from '../sheets/sheet';

const SHAPE = { required: ['name'], optional: ['shop', 'price'] } as const;

/** A shop's stock from any spreadsheet. */
export const generalStock = {
  kind: 'stock',
  read: (text) =>
    readSheet(text, SHAPE, (table) => {
      const mark = settleDecimalMark(table, 'price');
      return mapRows(table, ({ cells }) => ({
        name: requiredCell(cells.name, 'name'),
        shop: optionalCell(cells.shop, 'shop'),
        price: parsePrice(cells.price, mark) ?? undefined,
      }));
    }),
} satisfies Reader;
