import type { Catalogue } from '@evenhand/contracts';
import type { Bells } from '@/hooks/use-bells';

export interface WareProps<Shown> {
  ware: Shown;
  /** Until it has loaded, a ware has no picture or trade value. */
  catalogue: Catalogue | undefined;
  currency: string | null;
  bells: Bells;
  now: number;
}
