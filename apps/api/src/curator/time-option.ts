import { InvalidArgumentError } from 'commander';
import { parseDate } from '../upstream/sheets/dates';

/** Reads an option's date or time as epoch milliseconds. Without a zone it is in UTC. */
export function timeOption(text: string): number {
  const at = parseDate(text);
  if (at !== undefined) return at;
  throw new InvalidArgumentError('Write it as 2027-01-31 or 2027-01-31T16:00Z.');
}
