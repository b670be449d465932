import type { Command } from 'commander';
import { Problem } from '../../lib/problem';
import { deleteAllAccounts, deletePlayer } from '../../services/accounts/deletion';
import type { CuratorSession } from '../session';

export function addAccountCommands(program: Command, session: CuratorSession): void {
  const group = program.command('accounts').description("delete players' accounts");

  group
    .command('delete')
    .description('delete one account and all its data, at its owner’s request')
    .argument('<platform-id>', "the player's Roblox user id")
    .action(async (platformId: string) => {
      const deleted = await deletePlayer(await session.context(), platformId.trim());
      if (deleted === 0) throw new Problem('not_found', `No account has the id ${platformId}.`);
      session.print({ deleted }, () => `Deleted the account of ${platformId}.`);
    });

  group
    .command('purge')
    .description('delete every account and all synced data')
    .option('--yes', 'confirm, as this cannot be undone')
    .action(async ({ yes }: { yes?: boolean }) => {
      if (!yes) throw new Problem('invalid', 'This deletes every account. Add --yes to confirm.');
      const deleted = await deleteAllAccounts(await session.context());
      session.print({ deleted }, () => `Accounts deleted: ${deleted}.`);
    });
}
