import { InvalidArgumentError } from 'commander';

const LARGEST_INTEGER = 2 ** 31 - 1;

/** Reads an argument as a whole number from 1 up. */
export function countOption(text: string): number {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= LARGEST_INTEGER) return Number(text);
  throw new InvalidArgumentError('Write a whole number, from 1 up.');
}
