import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts } from '../../db/schema/accounts';

/** Sign-ins and synced entries go with the account's row. Gives the number of accounts. */
async function deleteWhere(ctx: Context, condition?: SQL): Promise<number> {
  const { rowCount } = await ctx.db.delete(accounts).where(condition);
  return rowCount ?? 0;
}

export const deleteAccount = (ctx: Context, id: string) => deleteWhere(ctx, eq(accounts.id, id));

export const deletePlayer = (ctx: Context, platformId: string) =>
  deleteWhere(ctx, eq(accounts.subject, platformId));

export const deleteAllAccounts = (ctx: Context) => deleteWhere(ctx);
