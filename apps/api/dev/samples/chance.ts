import { hash } from 'node:crypto';

/** A number from 0 up to 1 that looks random, but is the same at every start for the same keys. */
export const chance = (...keys: (string | number)[]): number =>
  hash('md5', keys.join('|'), 'buffer').readUInt32BE() / 2 ** 32;
