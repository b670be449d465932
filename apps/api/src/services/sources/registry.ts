import type { ListKind } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { sources, type SourceRow } from '../../db/schema/sources';
import type { ListDefinition } from '../../games/definition';
import { Problem } from '../../lib/problem';
import { generalReader } from '../../upstream/readers/general';
import type { Reader } from '../../upstream/rows';
import { requireSlug } from '../games';

/** A game's lists, the most trusted first. */
export const gameSources = (ctx: Context, gameId: string): Promise<SourceRow[]> =>
  ctx.db
    .select()
    .from(sources)
    .where(eq(sources.gameId, gameId))
    .orderBy(sources.position, sources.key);

/** The list with this id, added after the game's others if it is new. The game must exist. */
export async function ensureSource(
  ctx: Context,
  gameId: string,
  id: string,
  kind: ListKind,
): Promise<SourceRow> {
  requireSlug(id, 'list');
  const known = await gameSources(ctx, gameId);
  const source = known.find((each) => each.id === id);
  if (source && source.kind !== kind) {
    throw new Problem('invalid', `"${id}" is a list of ${source.kind}, not of ${kind}.`);
  }
  if (source) return source;
  const position = (known.at(-1)?.position ?? -1) + 1;
  await ctx.db
    .insert(sources)
    .values({ gameId, id, kind, name: id, position })
    .onConflictDoNothing();
  return ensureSource(ctx, gameId, id, kind);
}

export const listDefinition = (
  ctx: Context,
  source: Pick<SourceRow, 'gameId' | 'id'>,
): ListDefinition | undefined =>
  ctx.definitions.find(({ id }) => id === source.gameId)?.lists.find(({ id }) => id === source.id);

/** A list in the game's definition has its own reader. Any other is read as a spreadsheet. */
export const readerFor = (
  ctx: Context,
  source: Pick<SourceRow, 'gameId' | 'id' | 'kind'>,
): Reader => listDefinition(ctx, source)?.reader ?? generalReader(source.kind);
