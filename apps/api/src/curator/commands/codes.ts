import { plural } from '@evenhand/contracts';
import { Option, type Command } from 'commander';
import { listCodes, setCodeHidden } from '../../services/codes/codes';
import { addCode } from '../../services/codes/import-codes';
import {
  PERIODS,
  setReportsVoided,
  summariseReports,
  type Period,
} from '../../services/codes/moderation';
import { addFileImport } from '../file-import';
import { gameCommand, timeOption, type GameOptions } from '../options';
import type { CuratorSession } from '../session';
import { lines } from '../terminal';
import { codesText, reportsText } from '../text/codes';

export function addCodeCommands(program: Command, session: CuratorSession): void {
  const group = program.command('codes').description("a game's codes and users' reports on them");
  addListing(group, session);
  addEntry(group, session);
  addModeration(group, session);
}

function addListing(group: Command, session: CuratorSession): void {
  gameCommand(group, 'list', 'show the codes as users see them')
    .option('--hidden', 'show the hidden codes instead')
    .action(async ({ game, hidden }: GameOptions<{ hidden?: boolean }>) => {
      const ctx = await session.context();
      const { codes } = await listCodes(ctx, game, { hidden });
      session.print(codes, () => codesText(codes, ctx.now()));
    });

  const setHidden = (hidden: boolean) => async (spelling: string, options: GameOptions) => {
    const code = await setCodeHidden(await session.context(), options.game, spelling, hidden);
    session.print(code, () => `${code.code} is ${hidden ? 'hidden' : 'shown'}.`);
  };
  gameCommand(group, 'hide <code>', 'keep a code from users, whatever its lists say').action(
    setHidden(true),
  );
  gameCommand(group, 'unhide <code>', 'show a hidden code again').action(setHidden(false));
}

function addEntry(group: Command, session: CuratorSession): void {
  type Added = GameOptions<{ reward: string; expired: boolean; firstSeen?: number }>;
  gameCommand(group, 'add <code>', 'add a code, or correct its spelling or reward')
    .option('--reward <text>', 'what it gives', '')
    .option('--expired', 'it no longer works', false)
    .option('--first-seen <time>', 'when it came out (default: now)', timeOption)
    .action(async (spelling: string, { game, reward, expired, firstSeen }: Added) => {
      const ctx = await session.context();
      const row = { code: spelling, reward, expired, firstSeenAt: firstSeen };
      const { code } = await addCode(ctx, game, row);
      session.print(code, () => codesText([code], ctx.now()));
    });

  addFileImport(group, session, 'read a whole list, with "code" and "reward"', 'codes');
}

function addModeration(group: Command, session: CuratorSession): void {
  gameCommand(group, 'reports <code>', "show a code's reports by when they arrived")
    .addOption(new Option('--by <period>', 'what a row covers').choices(PERIODS).default('hour'))
    .action(async (spelling: string, { game, by }: GameOptions<{ by: Period }>) => {
      const ctx = await session.context();
      const summary = await summariseReports(ctx, game, spelling, by);
      session.print(summary, () => reportsText(summary, ctx.now()));
    });

  type Voided = GameOptions<{ since: number; until?: number; answer?: string; undo?: boolean }>;
  gameCommand(group, 'void <code>', 'count a burst of false reports as if they had never arrived')
    .requiredOption('--since <time>', 'when the burst began', timeOption)
    .option('--until <time>', 'when it was over (default: now)', timeOption)
    .addOption(new Option('--answer <answer>', 'only these reports').choices(['yes', 'no']))
    .option('--undo', 'count them again')
    .action(async (spelling: string, { game, since, until, answer, undo }: Voided) => {
      const ctx = await session.context();
      const burst = { since, until, worked: answer ? answer === 'yes' : undefined };
      const result = await setReportsVoided(ctx, game, spelling, burst, !undo);
      const done = `${undo ? 'Restored' : 'Voided'} ${plural(result.reports, 'report')}.`;
      session.print(result, () => lines(done, codesText([result.code], ctx.now())));
    });
}
