import type { Catalogue } from '@evenhand/contracts';
import type { Bells } from '@/hooks/use-bells';
import type { Format } from '@/lib/format';

export interface WareProps<Shown> {
  ware: Shown;
  /** Until it has loaded, a ware has no picture or trade value. */
  catalogue: Catalogue | undefined;
  currency: string | null;
  bells: Bells;
  now: number;
}

/** "5,000 Coins": what the shop charges, which is not the trade value. */
export const shopPrice = (price: number, currency: string | null, format: Format): string =>
  `${format.short(price)} ${currency ?? 'in the shop'}`;
