import { parseNumber, type DecimalMark } from './numbers';
import { quoteCell, TableError } from './table';

/** Below 2^53, so that every whole price is exact. */
const MAX_PRICE = 1e15;
const MIN_PRICE = 1e-9;

const UNPRICED =
  /^([-–—?]*|null|none|n\/?a|tb[ad]|unknown|unpriced|priceless|o\/?c|owner['’]?s choice|untrade?able)$/i;
/** A price in other items: "2 X (T1) Legend" or "x3 T1 Rares". */
const BARTER = /^(\d+([.,]\d+)? ?[x×]|[x×] ?\d+([.,]\d+)?)[ (]+[a-z]/i;

export const isPriceInRange = (value: number): boolean => value >= MIN_PRICE && value <= MAX_PRICE;

/** A sheet's price, where 0 is a price and null is unpriced. Junk throws a `TableError`. */
export function parsePrice(text: string, mark: DecimalMark = '.'): number | null {
  const value = parseNumber(text, mark);
  if (value === undefined) {
    if (UNPRICED.test(text) || BARTER.test(text)) return null;
    throw new TableError(
      `${quoteCell(text)} is not a price. Write a number such as 1500 or 1.5k, or N/A for none.`,
    );
  }
  if (value === -1) return null;
  if (value === 0) return 0;
  if (isPriceInRange(value)) return value;
  throw new TableError(
    value < 0
      ? `the price ${quoteCell(text)} is negative.`
      : `the price ${quoteCell(text)} is outside the limits of 10^-9 to 10^15.`,
  );
}
