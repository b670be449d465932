import Big from 'big.js';

const SCALE = 10_000;
const MOST_DIGITS = 1e15;

/**
 * Adds up prices times quantities without rounding. A month of a large inventory is 60,000 terms,
 * so those that are a safe whole number of ten-thousandths stay doubles, and big.js takes the rest.
 */
export function createTally() {
  let parts = 0;
  const others = new Map<number, number>();
  return {
    add(price: number, quantity: number): void {
      const scaled = Math.round(price * SCALE);
      const term = scaled * quantity;
      if (scaled / SCALE === price && Math.abs(term) + Math.abs(parts) < MOST_DIGITS) parts += term;
      else others.set(price, (others.get(price) ?? 0) + quantity);
    },
    total: (): Big =>
      [...others].reduce(
        (sum, [price, quantity]) => sum.plus(new Big(price).times(quantity)),
        new Big(parts).div(SCALE),
      ),
  };
}
