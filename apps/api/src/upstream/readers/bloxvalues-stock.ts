import * as z from 'zod';
import { listPrice, parseStock, RecordName, someStock } from '../formats/records';
import type { Reader } from '../rows';

const SHOPS = { regular: 'normal', mirage: 'mirage' };
const Dealer = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['regular', 'mirage']));
const Reply = z.array(z.looseObject({ name: RecordName, type: Dealer }));

export const bloxvaluesStock = {
  kind: 'stock',
  read: (text) =>
    someStock(
      parseStock(text, Reply).map(({ name, type, price }) => ({
        name,
        shop: SHOPS[type],
        price: listPrice(price) ?? undefined,
      })),
    ),
} satisfies Reader;
