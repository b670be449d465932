import { hash } from 'node:crypto';
import { cleanText, type Code } from '@evenhand/contracts';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { announceChange } from '../../db/changes';
import type { Database } from '../../db/client';
import { codes, type StoredCode } from '../../db/schema/codes';
import { Problem } from '../../lib/problem';
import { requireGame } from '../games';
import { isActive, nextLeaveAt, standingAt } from './standing';

/** Spellings that differ only in case or surrounding space share an id. */
export const codeId = (gameId: string, spelling: string): string =>
  hash('sha256', `${gameId}:${cleanText(spelling).toLowerCase()}`).slice(0, 16);

export const toCode = (row: StoredCode, now: number): Code => ({
  id: row.id,
  gameId: row.gameId,
  code: row.code,
  reward: row.reward,
  firstSeenAt: row.firstSeenAt.toISOString(),
  lastWorkedAt: row.lastWorkedAt?.toISOString() ?? null,
  worksCount: row.worksCount,
  failsCount: row.failsCount,
  status: isActive(standingAt(row.standing, now), row.delistedAt) ? 'active' : 'likely_expired',
});

/** A game's codes, active ones first and newest first, and until when that holds by itself. */
export async function listCodes(ctx: Context, gameId: string, { hidden = false } = {}) {
  await requireGame(ctx, gameId);
  const now = ctx.now();
  const stored = await ctx.db
    .select()
    .from(codes)
    .where(and(eq(codes.gameId, gameId), eq(codes.hidden, hidden)))
    .orderBy(desc(codes.firstSeenAt), codes.code);
  const rows = stored.map((row) => ({ ...row, standing: standingAt(row.standing, now) }));
  const rank = (code: Code) => Number(code.status !== 'active');
  return {
    codes: rows.map((row) => toCode(row, now)).sort((a, b) => rank(a) - rank(b)),
    validUntil: rows.reduce((first, row) => Math.min(first, nextLeaveAt(row.standing)), Infinity),
  };
}

/** Finds a code by any of its spellings. Within a transaction, reports then wait their turn. */
export async function lockCode(db: Database, gameId: string, spelling: string) {
  const [row] = await db
    .select()
    .from(codes)
    .where(eq(codes.id, codeId(gameId, spelling)))
    .for('no key update');
  if (!row) throw new Problem('not_found', `${gameId} has no code "${spelling}".`);
  return row;
}

/** A hidden code stays hidden whatever its lists go on to say. */
export const setCodeHidden = (ctx: Context, gameId: string, spelling: string, hidden: boolean) =>
  ctx.db.transaction(async (tx) => {
    const row = await lockCode(tx, gameId, spelling);
    await tx.update(codes).set({ hidden }).where(eq(codes.id, row.id));
    await announceChange(tx, gameId, 'codes');
    return { ...toCode(row, ctx.now()), hidden };
  });
