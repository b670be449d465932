import { Slug, type Game } from '@evenhand/contracts';
import { eq, max, sql, TransactionRollbackError } from 'drizzle-orm';
import type { Context } from '../context';
import { announceChange } from '../db/changes';
import type { Database } from '../db/client';
import { games, type GameRow } from '../db/schema/games';
import { shops } from '../db/schema/shops';
import { sources } from '../db/schema/sources';
import type { GameDefinition } from '../games/definition';
import { Problem } from '../lib/problem';
import { addWares } from './shop/wares';

export function requireSlug(id: string, what: string): void {
  const [fault] = Slug.safeParse(id).error?.issues ?? [];
  if (fault) {
    throw new Problem('invalid', `"${id}" cannot be the id of a ${what}. ${fault.message}.`);
  }
}

export const definitionOf = (ctx: Context, id: string): GameDefinition | undefined =>
  ctx.definitions.find((definition) => definition.id === id);

export async function findGame(ctx: Context, id: string): Promise<GameRow | undefined> {
  if (!Slug.safeParse(id).success) return undefined;
  const [game] = await ctx.db.select().from(games).where(eq(games.id, id));
  return game;
}

export async function requireGame(ctx: Context, id: string): Promise<GameRow> {
  const game = await findGame(ctx, id);
  if (game) return game;
  const name = definitionOf(ctx, id)?.name;
  throw new Problem('not_found', name ? `${name} has no data yet.` : `There is no game "${id}".`);
}

/** The game, created from its definition if need be, with any list that the definition gained. */
export async function ensureGame(ctx: Context, id: string): Promise<GameRow> {
  const definition = definitionOf(ctx, id);
  const game = (await findGame(ctx, id)) ?? (definition && (await createDefined(ctx, definition)));
  if (!game) {
    throw new Problem('not_found', `There is no game "${id}". Add it first with "games add".`);
  }
  if (definition) await addDefinedLists(ctx, definition);
  return game;
}

async function createDefined(ctx: Context, definition: GameDefinition): Promise<GameRow> {
  const { shops: _shops, lists, nicknames, ...settings } = definition;
  await ctx.db.transaction(async (tx) => {
    const updatedAt = new Date(ctx.now());
    await tx
      .insert(games)
      .values({ ...settings, updatedAt })
      .onConflictDoNothing();
    await addDefinedShops(tx, definition);
  });
  return requireGame(ctx, definition.id);
}

async function addDefinedShops(db: Database, { id: gameId, shops: defined }: GameDefinition) {
  for (const [position, { sells = [], ...shop }] of defined.entries()) {
    const [added] = await db
      .insert(shops)
      .values({ ...shop, gameId, position })
      .onConflictDoNothing()
      .returning();
    const rows = sells.map((name) => ({ name }));
    if (added && rows.length > 0) await addWares(db, added, rows);
  }
}

async function addDefinedLists(ctx: Context, { id: gameId, lists }: GameDefinition) {
  const known = await ctx.db
    .select({ id: sources.id })
    .from(sources)
    .where(eq(sources.gameId, gameId));
  const missing = lists
    .map(({ id, name, homepage, note, reader, ownUnit }, position) => ({
      gameId,
      id,
      kind: reader.kind,
      name,
      homepage,
      note,
      position,
      ownUnit: ownUnit !== undefined,
      ratio: ownUnit?.startingRatio,
    }))
    .filter((list) => !known.some(({ id }) => id === list.id));
  if (missing.length > 0) await ctx.db.insert(sources).values(missing).onConflictDoNothing();
}

/**
 * Runs `work` in one transaction, while every other change to the game waits its turn.
 * A dry run gives the same result and is then rolled back.
 */
export async function changeGame<T>(
  ctx: Context,
  gameId: string,
  work: (ctx: Context) => Promise<T>,
  { dryRun = false }: { dryRun?: boolean } = {},
): Promise<T> {
  let rehearsed: { result: T } | undefined;
  try {
    return await ctx.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('game'), hashtext(${gameId}))`);
      const result = await work({ ...ctx, db: tx });
      if (!dryRun) return result;
      rehearsed = { result };
      return tx.rollback();
    });
  } catch (error) {
    if (rehearsed && error instanceof TransactionRollbackError) return rehearsed.result;
    throw error;
  }
}

/** Stores any new settings, dates the game, and outdates its cached replies. */
export async function touchGame(ctx: Context, id: string, settings: Partial<GameRow> = {}) {
  await ctx.db
    .update(games)
    .set({ ...settings, updatedAt: new Date(ctx.now()) })
    .where(eq(games.id, id));
  await announceChange(ctx.db, id, 'game');
}

/** The game as the app sees it. */
export async function describeGame(ctx: Context, game: GameRow): Promise<Game> {
  const [mainShop] = await ctx.db
    .select()
    .from(shops)
    .where(eq(shops.gameId, game.id))
    .orderBy(shops.position)
    .limit(1);
  const [newest] = await ctx.db
    .select({ measuredAt: max(sources.measuredAt) })
    .from(sources)
    .where(eq(sources.gameId, game.id));
  return {
    ...game,
    updatedAt: (newest?.measuredAt ?? game.updatedAt).toISOString(),
    shopRotationMinutes: mainShop?.rotationMinutes ?? null,
  };
}
