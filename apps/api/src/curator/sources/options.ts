import { cleanText, isPriceInRange, parseNumber } from '@evenhand/contracts';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { SourceSettings } from '../../services/sources/settings';
import { webAddress } from '../../upstream/fields';

export interface SettingOptions extends Pick<
  SourceSettings,
  'name' | 'homepage' | 'note' | 'ratio'
> {
  game: string;
  url?: string[];
  resetUrl?: boolean;
  ownUnit?: boolean;
  gameUnit?: boolean;
}

function address(text: string): string {
  const url = webAddress(text);
  if (url) return url;
  throw new InvalidArgumentError('Give an http or https address, without a password.');
}

export function positiveNumber(text: string): number {
  const value = parseNumber(text);
  if (value !== undefined && isPriceInRange(value)) return value;
  throw new InvalidArgumentError('Give a number above 0.');
}

const textUpTo = (limit: number) => (given: string) => {
  const text = cleanText(given);
  if (text && text.length <= limit) return text;
  throw new InvalidArgumentError(`Give 1 to ${limit} characters.`);
};

export const withSettingOptions = (command: Command): Command =>
  command
    .option(
      '--url <address>',
      'where to read it; repeat for a list of several pages',
      (text, earlier: string[] | undefined) => [...(earlier ?? []), address(text)],
    )
    .option('--name <name>', 'its name in the app', textUpTo(60))
    .option('--homepage <address>', 'where its credit in the app leads', address)
    .option('--note <text>', 'what users should know of its figures or licence', textUpTo(200))
    .option('--own-unit', "it counts in a unit of its own, to be converted to the game's")
    .option(
      '--ratio <number>',
      'game units for one of its own, until the ratio can be measured',
      positiveNumber,
    )
    .addOption(
      new Option('--game-unit', "it counts in the game's unit").conflicts(['ownUnit', 'ratio']),
    );

export function toSettings(options: SettingOptions): SourceSettings {
  const { name, homepage, note, ratio } = options;
  const urls = options.resetUrl ? null : options.url;
  const declaresUnit = options.ownUnit || options.gameUnit || ratio !== undefined;
  return {
    name,
    homepage,
    note,
    urls,
    ratio,
    ownUnit: declaresUnit ? !options.gameUnit : undefined,
  };
}
