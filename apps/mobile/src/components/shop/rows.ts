import type { ShopState, Ware } from '@evenhand/contracts';
import { chunk } from '@/lib/chunk';

/** Something in stock. It has no id when the server could match its name to no item. */
export type Stocked = Pick<Ware, 'name' | 'price'> & { itemId?: string };

export type ShopRow =
  | { kind: 'label'; text: string }
  | { kind: 'stock'; wares: Stocked[] }
  | { kind: 'away'; ware: Ware };

/** The stock as a grid, then all else that the shop sells, dearest first as those are awaited most. */
export function shopRows(shop: ShopState, confirmed: boolean, columns: number): ShopRow[] {
  const stocked = shop.items.flatMap((id) => shop.wares.find(({ itemId }) => itemId === id) ?? []);
  const grid = chunk<Stocked>([...stocked, ...shop.unmatched], columns);
  const away = shop.wares
    .filter((ware) => !stocked.includes(ware))
    .sort((a, b) => (b.price ?? 0) - (a.price ?? 0));
  const section = (text: string, rows: ShopRow[]): ShopRow[] =>
    rows.length > 0 ? [{ kind: 'label', text }, ...rows] : [];
  return [
    ...section(
      confirmed ? 'In stock' : 'Last known stock',
      grid.map((wares) => ({ kind: 'stock', wares })),
    ),
    ...section(
      confirmed ? 'Out of stock' : 'Also sold here',
      away.map((ware) => ({ kind: 'away', ware })),
    ),
  ];
}
