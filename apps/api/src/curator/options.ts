import { cleanText, isPriceInRange, parseNumber } from '@evenhand/contracts';
import { InvalidArgumentError, type Command } from 'commander';
import { parseDate } from '../upstream/sheets/dates';

const LARGEST_INTEGER = 2 ** 31 - 1;

export type GameOptions<Rest = unknown> = { game: string } & Rest;

/** Adds a command that works on the one game which `--game` names. */
export const gameCommand = (parent: Command, usage: string, description: string): Command =>
  parent.command(usage).description(description).requiredOption('--game <id>', 'the game');

/** Reads a whole number from 1 up. */
export function countOption(text: string): number {
  if (/^[1-9]\d*$/.test(text) && Number(text) <= LARGEST_INTEGER) return Number(text);
  throw new InvalidArgumentError('Write a whole number, from 1 up.');
}

export function positiveOption(text: string): number {
  const value = parseNumber(text);
  if (value !== undefined && isPriceInRange(value)) return value;
  throw new InvalidArgumentError('Give a number above 0.');
}

/** Reads a date or time as epoch milliseconds. Without a zone it is in UTC. */
export function timeOption(text: string): number {
  const at = parseDate(text);
  if (at !== undefined) return at;
  throw new InvalidArgumentError('Write it as 2027-01-31 or 2027-01-31T16:00Z.');
}

export const textOption = (shortest: number, longest: number) => (given: string) => {
  const text = cleanText(given);
  if (text.length >= shortest && text.length <= longest) return text;
  throw new InvalidArgumentError(`Give ${shortest} to ${longest} characters.`);
};
