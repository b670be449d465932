import Big from 'big.js';

// Each figure stands for the decimal that it prints as. Doubles settle the cases in which they
// cannot be wrong, which is nearly all of them, and big.js the rest.

export function median(values: readonly number[]): number {
  const sorted = values.length > 2 ? [...values].sort((a, b) => a - b) : values;
  const below = sorted[(sorted.length - 1) >> 1];
  const above = sorted[sorted.length >> 1];
  if (below === undefined || above === undefined) throw new RangeError('No values have a median');
  if (below === above) return below;
  if (Number.isInteger(below) && Number.isInteger(above)) return (below + above) / 2;
  return new Big(below).plus(above).times(0.5).toNumber();
}

/** Whether `a` and `b` are further apart than `share` of `base`. */
export function furtherApart(a: number, b: number, share: number, base: number): boolean {
  const excess = Math.abs(a - b) - share * base;
  if (Math.abs(excess) > (a + b) * 1e-12) return excess > 0;
  return new Big(a).minus(b).abs().gt(new Big(base).times(share));
}
