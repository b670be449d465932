import type { Game, GameCredits } from '@evenhand/contracts';
import { and, eq, exists, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { games } from '../../db/schema/games';
import { sources } from '../../db/schema/sources';
import { describeGame, requireGame } from '../games';
import { gameSources } from '../sources/registry';

/** The games into which some list has been read. */
export async function listGamesWithData(ctx: Context): Promise<Game[]> {
  const read = ctx.db
    .select({ key: sources.key })
    .from(sources)
    .where(and(eq(sources.gameId, games.id), isNotNull(sources.lastSuccessAt)));
  const rows = await ctx.db.select().from(games).where(exists(read)).orderBy(games.name, games.id);
  return Promise.all(rows.map((game) => describeGame(ctx, game)));
}

export async function readCredits(ctx: Context, gameId: string): Promise<GameCredits> {
  await requireGame(ctx, gameId);
  return (await gameSources(ctx, gameId))
    .filter(({ lastSuccessAt }) => lastSuccessAt !== null)
    .map(({ id, name, homepage, note, kind }) => ({ id, name, homepage, note, kind }));
}
