import { hash, randomBytes } from 'node:crypto';
import { DAY, type SessionReply } from '@evenhand/contracts';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/client';
import { accounts, sessions, type AccountRow } from '../../db/schema/accounts';
import { Problem } from '../../lib/problem';

/** A sign-in ends when it has not been used for this long. */
export const SESSION_DAYS = 90;

export type Identity = Pick<AccountRow, 'issuer' | 'subject' | 'displayName'>;

const hashToken = (token: string) => hash('sha256', token, 'base64url');
const expiryFrom = (now: number) => new Date(now + SESSION_DAYS * DAY);

export const signedOut = () => new Problem('unauthorized', 'Sign in to do this.');

/** Signs a player in, creating their account the first time. */
export function openSession(ctx: Context, identity: Identity): Promise<SessionReply> {
  const { displayName } = identity;
  const serverToken = randomBytes(32).toString('base64url');
  return ctx.db.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values(identity)
      .onConflictDoUpdate({ target: [accounts.subject, accounts.issuer], set: { displayName } })
      .returning({ id: accounts.id });
    if (!account) throw signedOut();
    await tx
      .delete(sessions)
      .where(and(eq(sessions.accountId, account.id), lte(sessions.expiresAt, new Date(ctx.now()))));
    await tx.insert(sessions).values({
      tokenHash: hashToken(serverToken),
      accountId: account.id,
      expiresAt: expiryFrom(ctx.now()),
    });
    return { userId: account.id, displayName, serverToken };
  });
}

/** The account that a token is signed in to, if any. Use renews the token, once a day at most. */
export async function resumeSession(ctx: Context, token: string): Promise<AccountRow | undefined> {
  const thisSession = eq(sessions.tokenHash, hashToken(token));
  const [found] = await ctx.db
    .select({ account: accounts, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(thisSession, gt(sessions.expiresAt, new Date(ctx.now()))));
  const expiresAt = expiryFrom(ctx.now());
  if (found && expiresAt.getTime() - found.expiresAt.getTime() >= DAY) {
    await ctx.db.update(sessions).set({ expiresAt }).where(thisSession);
  }
  return found?.account;
}

export async function endSession(ctx: Context, token: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Runs a write while holding the account, so that its writes and its deletion take turns. */
export const withAccount = <T>(
  ctx: Context,
  accountId: string,
  write: (tx: Database, account: AccountRow) => Promise<T>,
): Promise<T> =>
  ctx.db.transaction(async (tx) => {
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) throw signedOut();
    return write(tx, account);
  });
