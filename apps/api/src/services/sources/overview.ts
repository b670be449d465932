import { SECOND } from '@evenhand/contracts';
import type { Context } from '../../context';
import { games } from '../../db/schema/games';
import type { SourceRow } from '../../db/schema/sources';
import { changeGame, ensureGame } from '../games';
import { isFrozen } from '../imports/guards';
import { gameSources, listDefinition } from './registry';
import { addressesOf } from './settings';

const OWN_TERMS = 'You added this address. Check that its owner allows automated reading.';

/** Every list of one game or of all, those that are so far only defined included. */
export async function listSources(ctx: Context, gameId?: string): Promise<SourceRow[]> {
  const stored = await ctx.db.select({ id: games.id }).from(games);
  const every = [...new Set([...ctx.definitions, ...stored].map(({ id }) => id))].sort();
  const rows: SourceRow[] = [];
  for (const id of gameId === undefined ? every : [gameId]) {
    const load = (draft: Context) => ensureGame(draft, id).then(() => gameSources(draft, id));
    rows.push(...(await changeGame(ctx, id, load, { dryRun: true })));
  }
  return rows;
}

/** A list as the curator sees it. */
export function describeSource(ctx: Context, source: SourceRow) {
  const { gameId, id, kind, name, enabled, copyOf, suspectedCopyOf, ownUnit, ratio } = source;
  const urls = addressesOf(ctx, source);
  const measuredAt = source.measuredAt ?? source.lastSuccessAt;
  return {
    gameId,
    id,
    kind,
    name,
    enabled,
    health: healthOf(source),
    measuredAt: measuredAt?.toISOString() ?? null,
    ageSeconds: measuredAt && Math.round((ctx.now() - measuredAt.getTime()) / SECOND),
    lastAttemptAt: source.lastAttemptAt?.toISOString() ?? null,
    lastError: source.lastError,
    copyOf,
    suspectedCopyOf,
    ownUnit,
    ratio,
    urls,
    terms: listDefinition(ctx, source)?.terms ?? (urls.length > 0 ? OWN_TERMS : null),
  };
}
export type SourceDescription = ReturnType<typeof describeSource>;

function healthOf(source: SourceRow): 'failing' | 'unread' | 'frozen' | 'ok' {
  if (source.lastError) return 'failing';
  if (!source.lastSuccessAt) return 'unread';
  const isPolled = source.kind === 'values' && source.lastAttemptAt !== null;
  return isPolled && isFrozen(source, source.lastSuccessAt.getTime()) ? 'frozen' : 'ok';
}
