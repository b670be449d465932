/** The wait after this many failed tries. Jittered, so that phones don't all return at once. */
export const backOff = (attempt: number, firstMs: number, longestMs: number): number =>
  Math.min(firstMs * 2 ** attempt, longestMs) * (0.75 + Math.random() / 4);
