import { InvalidArgumentError, Option, type Command } from 'commander';
import type { SourceSettings } from '../services/sources/settings';
import { webAddress } from '../upstream/fields';
import { positiveOption, textOption, type GameOptions } from './options';

type PlainSettings = Pick<SourceSettings, 'name' | 'homepage' | 'note' | 'ratio'>;

export interface SettingOptions extends GameOptions, PlainSettings {
  url?: string[];
  resetUrl?: boolean;
  ownUnit?: boolean;
  gameUnit?: boolean;
}

function addressOption(text: string): string {
  const url = webAddress(text);
  if (url) return url;
  throw new InvalidArgumentError('Give an http or https address, without a password.');
}

export const withSettingOptions = (command: Command): Command =>
  command
    .option(
      '--url <address>',
      'where to read it; repeat for a list of several pages',
      (text, earlier: string[] | undefined) => [...(earlier ?? []), addressOption(text)],
    )
    .option('--name <name>', 'its name in the app', textOption(1, 60))
    .option('--homepage <address>', 'where its credit in the app leads', addressOption)
    .option('--note <text>', 'what users should know of its figures or licence', textOption(1, 200))
    .option('--own-unit', "it counts in a unit of its own, to be converted to the game's")
    .option(
      '--ratio <number>',
      'game units for one of its own, until the ratio can be measured',
      positiveOption,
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
