import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/client';
import { codeListings, codes } from '../../db/schema/codes';
import { sources, type SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import type { CodeRow } from '../../upstream/rows';
import { applyRead, type ListRead } from '../sources/apply-read';
import { lockCode, toCode } from './codes';
import { mergeEntries, toEntries, type Entry } from './entries';
import { NO_REPORTS } from './standing';

/** The list that holds the codes added one at a time. */
const CURATOR_LIST = { id: 'curator-codes', name: 'Evenhand' };

/** Takes a whole list: a code that it gave before and now leaves out counts as dropped. */
export const importCodes = (ctx: Context, read: ListRead<CodeRow>) =>
  applyRead(ctx, 'codes', read, async ({ db }, source, at) => {
    const entries = toEntries(source.gameId, read.rows, at);
    const ofSource = eq(codeListings.sourceKey, source.key);
    const listed = await db.select().from(codeListings).where(ofSource);
    if (listed.some(({ readAt }) => readAt > at)) {
      throw new Problem('conflict', `A newer copy of "${source.id}" is already in use.`);
    }

    const added = await saveEntries(db, source.gameId, entries, mergeEntries);
    await db.update(codeListings).set({ active: false, readAt: at }).where(ofSource);
    await saveListings(db, source, entries, at);

    const active = new Set(entries.filter((entry) => entry.wasActive).map(({ id }) => id));
    const wereActive = listed.filter((listing) => listing.active);
    const dropped = wereActive.filter(({ codeId }) => !active.has(codeId)).length;
    const warnings =
      dropped > wereActive.length / 2
        ? [`The list gave up ${dropped} of its ${wereActive.length} working codes.`]
        : [];
    return { codes: entries.length, active: active.size, added, dropped, warnings };
  });

/** Adds or corrects one code. The curator's spelling and reward replace a list's. */
export function addCode(ctx: Context, gameId: string, row: CodeRow) {
  const read = { gameId, sourceId: CURATOR_LIST.id, rows: [row], measuredAt: ctx.now() };
  return applyRead(ctx, 'codes', read, async ({ db }, source, at) => {
    await db.update(sources).set(CURATOR_LIST).where(eq(sources.key, source.key));
    const entries = toEntries(gameId, [row], at);
    await saveEntries(db, gameId, entries, (known, given) =>
      mergeEntries({ ...given, wasActive: given.wasActive || known.wasActive }, known),
    );
    await saveListings(db, source, entries, at);
    return { code: toCode(await lockCode(db, gameId, row.code), +at) };
  });
}

/** Writes the entries that are new or changed, and counts the new ones. */
async function saveEntries(
  db: Database,
  gameId: string,
  entries: Entry[],
  merge: (known: Entry, given: Entry) => Entry,
): Promise<number> {
  const { id, code, reward, wasActive, firstSeenAt } = codes;
  const stored = await db
    .select({ id, code, reward, wasActive, firstSeenAt })
    .from(codes)
    .where(eq(codes.gameId, gameId));
  const known = new Map(stored.map((entry) => [entry.id, entry]));
  const changed = entries
    .map((entry) => merge(known.get(entry.id) ?? entry, entry))
    .filter((entry) => !isDeepStrictEqual(entry, known.get(entry.id)));
  if (changed.length === 0) return 0;
  await db
    .insert(codes)
    .values(changed.map((entry) => ({ ...entry, gameId, standing: NO_REPORTS })))
    .onConflictDoUpdate({
      target: id,
      set: {
        code: sql`excluded.code`,
        reward: sql`excluded.reward`,
        wasActive: sql`excluded.was_active`,
        firstSeenAt: sql`excluded.first_seen_at`,
      },
    });
  return changed.filter((entry) => !known.has(entry.id)).length;
}

async function saveListings(db: Database, source: SourceRow, entries: Entry[], readAt: Date) {
  const { sourceKey, codeId } = codeListings;
  await db
    .insert(codeListings)
    .values(
      entries.map(({ id, wasActive }) => ({
        sourceKey: source.key,
        codeId: id,
        active: wasActive,
        readAt,
      })),
    )
    .onConflictDoUpdate({
      target: [sourceKey, codeId],
      set: { active: sql`excluded.active`, readAt },
    });
  await weighListings(db, source.gameId, readAt);
}

/** One list keeps a code active, unless it has gone unread for 72 h while others were read. */
async function weighListings(db: Database, gameId: string, at: Date) {
  const listed = sql`(
    select max(read_at) filter (where active) >= max(read_at) - interval '72 hours'
    from ${codeListings} where code_id = ${codes.id}
  )`;
  const mark = (delistedAt: Date | null, ...where: SQL[]) =>
    db
      .update(codes)
      .set({ delistedAt })
      .where(and(eq(codes.gameId, gameId), ...where));
  await mark(at, isNull(codes.delistedAt), sql`${listed} is not true`);
  await mark(null, isNotNull(codes.delistedAt), listed);
}
