import { furtherApart } from '@evenhand/contracts';
import { likeness } from '../items/names';

// The signs that an id with a new name is still the same thing.

export const isRespelling = (a: string, b: string): boolean => likeness(a, b) >= 0.8;

export const isSteady = (before?: number | null, after?: number | null): boolean =>
  before != null && after != null && !furtherApart(before, after, 0.25, before);
