import { furtherApart, sameDigits } from '@evenhand/contracts';
import { likeness } from '../items/likeness';

// The signs that an id with a new name is still the same thing.

const RESPELLING_LIKENESS = 0.8;
const STEADY_SHARE = 0.25;

/** Another number is no respelling: "Candy 2019" is not "Candy 2020". */
export const isRespelling = (a: string, b: string): boolean =>
  sameDigits(a, b) && likeness(a, b) >= RESPELLING_LIKENESS;

export const isSteady = (before?: number | null, after?: number | null): boolean =>
  before != null && after != null && !furtherApart(before, after, STEADY_SHARE, before);
