import type { ListKind } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { sources, type SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { changeGame, ensureGame } from '../games';
import { reconcileLists } from '../imports/reconcile-lists';
import { ensureSource, gameSources, listDefinition } from './registry';

export type SourceSettings = Partial<
  Pick<SourceRow, 'name' | 'homepage' | 'note' | 'urls' | 'ownUnit' | 'ratio'>
>;

/** Where a list is read from. A list that is only imported from files has no address. */
export const addressesOf = (ctx: Context, source: SourceRow): string[] =>
  source.urls ?? listDefinition(ctx, source)?.urls ?? [];

export function pickSource(all: SourceRow[], id: string): SourceRow {
  const source = all.find((each) => each.id === id);
  if (source) return source;
  const known = all.map((each) => each.id).join(', ') || 'none';
  throw new Problem('not_found', `The game has no list "${id}". It has: ${known}.`);
}

/** Makes one change to a game's lists, reconciles them again, and gives them as they now are. */
function changeSources(
  outer: Context,
  gameId: string,
  change: (ctx: Context, all: SourceRow[]) => Promise<unknown>,
): Promise<SourceRow[]> {
  return changeGame(outer, gameId, async (ctx) => {
    await ensureGame(ctx, gameId);
    await change(ctx, await gameSources(ctx, gameId));
    await reconcileLists(ctx, gameId);
    return gameSources(ctx, gameId);
  });
}

const update = (ctx: Context, { key }: SourceRow, fields: Partial<SourceRow>) =>
  ctx.db.update(sources).set(fields).where(eq(sources.key, key));

function requireValues({ id, kind }: SourceRow): void {
  if (kind !== 'values')
    throw new Problem('invalid', `"${id}" is a list of ${kind}, not of values.`);
}

function applySettings(ctx: Context, source: SourceRow, settings: SourceSettings) {
  if (settings.ownUnit === undefined) return update(ctx, source, settings);
  requireValues(source);
  const keepsRatio = settings.ownUnit === source.ownUnit && settings.ratio === undefined;
  const unit = keepsRatio ? {} : { ratio: settings.ratio ?? null, pastRatios: [] };
  return update(ctx, source, { ...settings, ...unit });
}

export const addSource = (
  outer: Context,
  gameId: string,
  { id, kind, ...settings }: SourceSettings & { id: string; kind: ListKind },
) =>
  changeSources(outer, gameId, async (ctx, all) => {
    if (all.some((source) => source.id === id)) {
      throw new Problem(
        'conflict',
        `There is already a list "${id}". Change it with "sources set".`,
      );
    }
    const source = await ensureSource(ctx, gameId, id, kind);
    await applySettings(ctx, source, { ...settings, name: settings.name ?? id });
  });

export const changeSource = (
  outer: Context,
  gameId: string,
  id: string,
  settings: SourceSettings,
) =>
  changeSources(outer, gameId, async (ctx, all) => {
    if (Object.values(settings).every((value) => value === undefined)) {
      throw new Problem('invalid', 'Name a setting to change, such as --url or --own-unit.');
    }
    const source = pickSource(all, id);
    await applySettings(ctx, source, settings);
    // The address that it returns to is read only after the curator has seen that site's terms.
    if (settings.urls === null) await update(ctx, source, { enabled: false });
  });

/** Switches the named lists on or off, or with no names, all of the game's that have an address. */
export const switchSources = (outer: Context, gameId: string, ids: string[], enabled: boolean) =>
  changeSources(outer, gameId, async (ctx, all) => {
    const remote = all.filter((source) => addressesOf(ctx, source).length > 0);
    const chosen = ids.length > 0 ? ids.map((id) => pickSource(all, id)) : enabled ? remote : all;
    const local = chosen.find((source) => !remote.includes(source));
    if (enabled && (local || chosen.length === 0)) {
      const fault = local ? `"${local.id}" has no address` : 'No list of the game has an address';
      throw new Problem('invalid', `${fault}. Give one with "sources add" or "sources set".`);
    }
    for (const source of chosen) await update(ctx, source, { enabled });
  });

/** A copy is shown but casts no vote. With no original, the list votes again. */
export const markCopy = (outer: Context, gameId: string, id: string, copyOf: string | null) =>
  changeSources(outer, gameId, async (ctx, all) => {
    const source = pickSource(all, id);
    requireValues(source);
    if (copyOf === null) return update(ctx, source, { copyOf });
    const original = pickSource(all, copyOf);
    requireValues(original);
    if (original === source) throw new Problem('invalid', 'A list cannot be a copy of itself.');
    if (original.copyOf) {
      throw new Problem('invalid', `"${copyOf}" is itself a copy of "${original.copyOf}".`);
    }
    const copies = all.filter((each) => each === source || each.copyOf === id);
    for (const copy of copies) await update(ctx, copy, { copyOf });
  });

/** Puts the named lists first, in this order. The others keep theirs. */
export const orderSources = (outer: Context, gameId: string, ids: string[]) =>
  changeSources(outer, gameId, async (ctx, all) => {
    const ordered = new Set([...ids.map((id) => pickSource(all, id)), ...all]);
    for (const [position, source] of [...ordered].entries())
      await update(ctx, source, { position });
  });
