import { formatAge, plural, type Code } from '@evenhand/contracts';
import { Option, type Command } from 'commander';
import { Problem } from '../../lib/problem';
import { listCodes, setCodeHidden } from '../../services/codes/codes';
import { addCode, importCodes } from '../../services/codes/import-codes';
import { PERIODS, setReportsVoided, summariseReports } from '../../services/codes/moderation';
import { readerFor } from '../../services/sources/registry';
import { readInputFile, type CuratorSession } from '../session';
import { table } from '../terminal';
import { timeOption } from '../time-option';

type Options<Rest = unknown> = { game: string } & Rest;
type Subcommand = (usage: string, description: string) => Command;

export function addCodeCommands(program: Command, session: CuratorSession): void {
  const codes = program.command('codes').description("a game's codes and users' reports on them");
  const subcommand: Subcommand = (usage, description) =>
    codes.command(usage).description(description).requiredOption('--game <id>', 'the game');
  addListing(subcommand, session);
  addEntry(subcommand, session);
  addModeration(subcommand, session);
}

function addListing(subcommand: Subcommand, session: CuratorSession): void {
  subcommand('list', 'show the codes as users see them')
    .option('--hidden', 'show the hidden codes instead')
    .action(async ({ game, hidden }: Options<{ hidden?: boolean }>) => {
      const ctx = await session.context();
      const { codes } = await listCodes(ctx, game, { hidden });
      session.print(codes, () => codeTable(codes, ctx.now()));
    });

  const setHidden = (hidden: boolean) => async (spelling: string, options: Options) => {
    const code = await setCodeHidden(await session.context(), options.game, spelling, hidden);
    session.print(code, () => `${code.code} is ${hidden ? 'hidden' : 'shown'}.`);
  };
  subcommand('hide <code>', 'keep a code from users, whatever its lists say').action(
    setHidden(true),
  );
  subcommand('unhide <code>', 'show a hidden code again').action(setHidden(false));
}

function addEntry(subcommand: Subcommand, session: CuratorSession): void {
  type Added = Options<{ reward: string; expired: boolean; firstSeen?: number }>;
  subcommand('add <code>', 'add a code, or correct its spelling or reward')
    .option('--reward <text>', 'what it gives', '')
    .option('--expired', 'it no longer works', false)
    .option('--first-seen <time>', 'when it came out (default: now)', timeOption)
    .action(async (spelling: string, { game, reward, expired, firstSeen }: Added) => {
      const ctx = await session.context();
      const row = { code: spelling, reward, expired, firstSeenAt: firstSeen };
      const { code } = await addCode(ctx, game, row);
      session.print(code, () => codeTable([code], ctx.now()));
    });

  type Imported = Options<{ source: string; measuredAt?: number; dryRun?: boolean }>;
  subcommand('import <file>', 'read a whole list: code, reward, and optionally status, first_seen')
    .requiredOption('--source <id>', 'the list that the file is a copy of')
    .option('--measured-at <time>', 'when the copy was made (default: now)', timeOption)
    .option('--dry-run', 'show what would change, and change nothing')
    .action(async (file: string, { game: gameId, source, measuredAt, dryRun }: Imported) => {
      const ctx = await session.context();
      const reader = readerFor(ctx, { gameId, id: source, kind: 'codes' });
      if (reader.kind !== 'codes') throw new Problem('invalid', `"${source}" lists no codes.`);
      const rows = reader.read(await readInputFile(file), { formAxes: [] });
      const read = { gameId, sourceId: source, rows, measuredAt: measuredAt ?? ctx.now(), dryRun };
      const summary = await importCodes(ctx, read);
      const { codes, active, added, dropped, warnings } = summary;
      const counts = `${plural(codes, 'code')}: ${active} active, ${added} new, ${dropped} given up.`;
      session.print(summary, () =>
        [dryRun ? `Dry run. ${counts}` : counts, ...warnings].join('\n'),
      );
    });
}

function addModeration(subcommand: Subcommand, session: CuratorSession): void {
  subcommand('reports <code>', "show a code's reports by when they arrived")
    .addOption(new Option('--by <period>', 'what a row covers').choices(PERIODS).default('hour'))
    .action(async (spelling: string, { game, by }: Options<{ by: (typeof PERIODS)[number] }>) => {
      const ctx = await session.context();
      const summary = await summariseReports(ctx, game, spelling, by);
      const rows = summary.periods.map((each) => [
        each.from.toISOString(),
        each.works,
        each.fails,
        each.voided,
      ]);
      session.print(summary, () =>
        [codeTable([summary.code], ctx.now()), table(['From', 'Yes', 'No', 'Voided'], rows)].join(
          '\n',
        ),
      );
    });

  type Voided = Options<{ since: number; until?: number; answer?: string; undo?: boolean }>;
  subcommand('void <code>', 'count a burst of false reports as if they had never arrived')
    .requiredOption('--since <time>', 'when the burst began', timeOption)
    .option('--until <time>', 'when it was over (default: now)', timeOption)
    .addOption(new Option('--answer <answer>', 'only these reports').choices(['yes', 'no']))
    .option('--undo', 'count them again')
    .action(async (spelling: string, { game, since, until, answer, undo }: Voided) => {
      const ctx = await session.context();
      const burst = { since, until, worked: answer ? answer === 'yes' : undefined };
      const result = await setReportsVoided(ctx, game, spelling, burst, !undo);
      const done = `${undo ? 'Restored' : 'Voided'} ${plural(result.reports, 'report')}.`;
      session.print(result, () => `${done}\n${codeTable([result.code], ctx.now())}`);
    });
}

const codeTable = (codes: Code[], now: number) =>
  table(
    ['Code', 'Reward', 'Status', 'First seen', 'Last worked', 'Yes', 'No'],
    codes.map((code) => [
      code.code,
      code.reward,
      code.status === 'active' ? 'active' : 'likely expired',
      formatAge(code.firstSeenAt, now),
      code.lastWorkedAt && formatAge(code.lastWorkedAt, now),
      code.worksCount,
      code.failsCount,
    ]),
  );
