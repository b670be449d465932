export const SIDES = ['give', 'get'] as const;
export type Side = (typeof SIDES)[number];

export const MAX_TRADE_QUANTITY = 99;
export const MAX_TRADE_LINES = 20;

export interface TradeLine {
  side: Side;
  itemId: string;
  quantity: number;
}
