import type { ErrorReply } from '@evenhand/contracts';
import { Command, CommanderError } from 'commander';
import type { Context } from '../context';
import { withoutQuery } from '../db/failures';
import { Problem } from '../lib/problem';
import { addAccountCommands } from './commands/accounts';
import { addCodeCommands } from './commands/codes';
import { addGameCommands } from './commands/games';
import { addImportCommands } from './commands/imports';
import { addItemCommands } from './commands/items';
import { addShopCommands } from './commands/shop';
import { addSourceCommands } from './commands/sources';
import { addTradeCommands } from './commands/trade';
import type { CuratorSession } from './session';
import { inert } from './terminal';

const COMMAND_GROUPS = [
  addGameCommands,
  addImportCommands,
  addSourceCommands,
  addItemCommands,
  addTradeCommands,
  addCodeCommands,
  addShopCommands,
  addAccountCommands,
];

interface Surroundings {
  context: () => Promise<Context>;
  out: (text: string) => void;
  err: (text: string) => void;
}

/** Runs one command line and returns its exit code. */
export async function runCurator(args: string[], { context, out, err }: Surroundings) {
  const program = new Command('curator')
    .description("Looks after Evenhand's games, lists, items, codes and shops.")
    .option('--json', 'print the result as JSON')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: out, writeErr: err, outputError: () => undefined })
    .exitOverride();
  const wantsJson = () => program.opts<{ json?: boolean }>().json;
  const session: CuratorSession = {
    context,
    print: (data, text) => out(`${inert(wantsJson() ? JSON.stringify(data, null, 2) : text())}\n`),
    progress: (message) => err(`${inert(message)}\n`),
  };
  for (const add of COMMAND_GROUPS) add(program, session);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (failure) {
    if (failure instanceof CommanderError && failure.code.startsWith('commander.help')) {
      return failure.exitCode;
    }
    const error = describeFailure(failure);
    if (wantsJson()) session.print({ error }, () => error.message);
    err(`${inert(error.message)}\n`);
    return 1;
  }
}

function describeFailure(failure: unknown): ErrorReply['error'] {
  if (failure instanceof Problem) return { code: failure.code, message: failure.message };
  if (failure instanceof CommanderError) return { code: 'invalid', message: failure.message };
  return { code: 'internal', message: String(withoutQuery(failure)) };
}
