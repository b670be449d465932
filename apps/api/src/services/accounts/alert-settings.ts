import { DEFAULT_ALERT_SETTINGS, mergeVersions, type AlertSettings } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { accounts, type AccountRow } from '../../db/schema/accounts';
import { withAccount } from './sessions';

export const alertSettingsOf = (account: AccountRow): AlertSettings =>
  account.alertSettings ?? DEFAULT_ALERT_SETTINGS;

/** Keeps the later of the stored and the offered settings, and gives it. */
export const mergeAlertSettings = (ctx: Context, accountId: string, offered: AlertSettings) =>
  withAccount(ctx, accountId, async (tx, account): Promise<AlertSettings> => {
    const alertSettings = mergeVersions(account.alertSettings ?? undefined, offered, ctx.now());
    await tx.update(accounts).set({ alertSettings }).where(eq(accounts.id, accountId));
    return alertSettings;
  });
