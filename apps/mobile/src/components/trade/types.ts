import type { Catalogue, Judgement, TradeSide } from '@evenhand/contracts';
import type { LineEdit } from './line-editor';

/** A verdict, with the prices and the time that it was reached on. */
export interface Judged {
  judgement: Judgement;
  catalogue: Catalogue;
  now: number;
}

export type OpenSheet =
  | { kind: 'picker'; side: TradeSide }
  | ({ kind: 'line' } & LineEdit)
  | { kind: 'text' | 'even-up' | 'why' | 'share' };
