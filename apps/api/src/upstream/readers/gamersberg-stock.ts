import * as z from 'zod';
import { undoubled } from '../formats/fruit-names';
import { listPrice, parseStock, RecordName, someStock } from '../formats/records';
import type { Reader, StockRow } from '../rows';

const Shelf = z.array(z.looseObject({ name: RecordName, onSale: z.boolean() })).nullish();
const Reply = z.object({ data: z.array(z.object({ normalStock: Shelf, mirageStock: Shelf })) });

export const gamersbergStock = {
  kind: 'stock',
  read(text) {
    const { data } = parseStock(text, Reply);
    // Joining several readings could mix two rotations, so each shop takes the first with stock.
    const rows = (['normal', 'mirage'] as const).flatMap((shop) => {
      const readings = data.map((reading) => onSale(reading[`${shop}Stock`], shop));
      return readings.find((stock) => stock.length > 0) ?? [];
    });
    return someStock(rows);
  },
} satisfies Reader;

const onSale = (shelf: z.infer<typeof Shelf>, shop: string): StockRow[] =>
  (shelf ?? [])
    .filter((fruit) => fruit.onSale)
    .map(({ name, price }) => ({
      name: undoubled(name),
      shop,
      price: listPrice(price) ?? undefined,
    }));
