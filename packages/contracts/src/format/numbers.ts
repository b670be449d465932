import Big, { type BigSource } from 'big.js';

export interface Separators {
  decimal: string;
  group: string;
}

/** Stands where there is no figure to show. */
export const NO_FIGURE = '—';

const MINUS = '−';
const SHORTEN_FROM = 100_000;
const SUFFIXES = ['', 'K', 'M', 'B', 'T', 'Q'];

export type NumberFormat = ReturnType<typeof numberFormat>;

// Written out because Intl goes through doubles, and on Hermes has neither signs nor K and M.
export function numberFormat({ decimal, group }: Separators = { decimal: '.', group: ',' }) {
  function digits(size: Big, decimals?: number): string {
    const [whole = '', fraction] = size.toFixed(decimals).split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
    return fraction ? grouped + decimal + fraction : grouped;
  }

  function shortDigits(size: Big): string {
    const near = size.lt(10) ? size.prec(4) : size.round(2);
    if (near.lt(SHORTEN_FROM)) return digits(near);
    // Rounding comes before the choice of suffix, so that 999,950 is 1M and not 1000K.
    const rounded = size.prec(4);
    const step = Math.min(Math.floor(rounded.e / 3), SUFFIXES.length - 1);
    return digits(rounded.times(`1e-${step * 3}`)) + SUFFIXES[step];
  }

  const writer = (write: (size: Big) => string, plus: string) => (value: BigSource) => {
    const figure = new Big(value);
    return signOf(figure, plus) + write(figure.abs());
  };
  const full = writer(digits, '');
  const short = writer(shortDigits, '');

  return {
    /** Every digit: 9,999,000,000,000,001. */
    full,
    /** For lists: 0.004, 1,234.5, 90.24M. */
    short,
    /** +38,464 */
    signed: writer(digits, '+'),
    signedShort: writer(shortDigits, '+'),

    /** 80–120, or one figure where the ends are equal. Ends that differ never read the same. */
    range(low: BigSource, high: BigSource, write: (value: BigSource) => string = short): string {
      if (new Big(low).eq(high)) return write(low);
      return [low, high].map(write(low) === write(high) ? full : write).join('–');
    },

    /** +3.0%. Given a margin, it takes the decimals needed to stay on its own side of it. */
    percent(value: BigSource | null, marginPct?: number): string {
      if (value === null) return NO_FIGURE;
      const figure = new Big(value);
      const size = figure.abs();
      const decimals = marginPct === undefined ? 1 : decimalsBeside(size, marginPct);
      return `${signOf(figure, '+')}${digits(size, decimals)}%`;
    },
  };
}

function signOf(figure: Big, plus: string): string {
  if (figure.eq(0)) return '';
  return figure.lt(0) ? MINUS : plus;
}

function decimalsBeside(size: Big, limit: number): number {
  let decimals = 1;
  while (size.round(decimals).gt(limit) !== size.gt(limit)) decimals += 1;
  return decimals;
}
