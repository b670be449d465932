import { DEFAULT_MARGIN_PCT, type Game } from '@evenhand/contracts';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { games, type GameRow } from '../db/schema/games';
import { families } from '../db/schema/items';
import { Problem } from '../lib/problem';
import {
  changeGame,
  definitionOf,
  describeGame,
  ensureGame,
  findGame,
  requireGame,
  requireSlug,
  touchGame,
} from './games';

export type GameSettings = Partial<
  Pick<GameRow, 'name' | 'marginPct' | 'unit' | 'tradeSlots' | 'redeemHint'>
>;

export function addGame(
  outer: Context,
  id: string,
  settings: GameSettings & { name: string },
): Promise<Game> {
  requireSlug(id, 'game');
  return changeGame(outer, id, async (ctx) => {
    if (await findGame(ctx, id)) {
      throw new Problem('conflict', `There is a game "${id}" already. Change it with "games set".`);
    }
    if (!definitionOf(ctx, id)) {
      await ctx.db.insert(games).values({
        id,
        name: settings.name,
        marginPct: DEFAULT_MARGIN_PCT,
        updatedAt: new Date(ctx.now()),
      });
    }
    return setGame(ctx, id, settings);
  });
}

export const setGame = (outer: Context, id: string, settings: GameSettings): Promise<Game> =>
  changeGame(outer, id, async (ctx) => {
    await ensureGame(ctx, id);
    await touchGame(ctx, id, settings);
    return describeGame(ctx, await requireGame(ctx, id));
  });

/** Every game with its number of items, including those that so far have only a definition. */
export async function listAllGames(ctx: Context) {
  const stored = await ctx.db
    .select({
      id: games.id,
      name: games.name,
      marginPct: games.marginPct,
      unit: games.unit,
      items: sql`coalesce(sum(cardinality(${families.forms})), 0)`.mapWith(Number),
    })
    .from(games)
    .leftJoin(families, eq(families.gameId, games.id))
    .groupBy(games.id);
  const unused = ctx.definitions
    .filter((definition) => !stored.some(({ id }) => id === definition.id))
    .map(({ id, name, marginPct, unit }) => ({ id, name, marginPct, unit, items: 0 }));
  return [...stored, ...unused].sort((a, b) => a.id.localeCompare(b.id));
}
