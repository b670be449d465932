import { and, desc, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { imports, type ImportRow } from '../../db/schema/imports';
import { sources } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';

/** Of each list. Hourly reads can be undone for longer than their values count. */
const KEPT_IMPORTS = 100;

/** Adds an import to the log, which it keeps short, and gives its id. */
export async function logImport(
  ctx: Context,
  entry: Omit<typeof imports.$inferInsert, 'importedAt'>,
): Promise<number> {
  const ofList = eq(imports.sourceKey, entry.sourceKey);
  if (entry.polled) {
    await ctx.db
      .update(imports)
      .set({ status: 'superseded', reading: null })
      .where(and(ofList, eq(imports.status, 'held'), eq(imports.polled, true)));
  }
  const expired = ctx.db
    .select({ id: imports.id })
    .from(imports)
    .where(and(ofList, ne(imports.status, 'held')))
    .orderBy(desc(imports.id))
    .offset(KEPT_IMPORTS - 1);
  await ctx.db.delete(imports).where(inArray(imports.id, expired));
  const [added] = await ctx.db
    .insert(imports)
    .values({ ...entry, importedAt: new Date(ctx.now()) })
    .returning({ id: imports.id });
  if (!added) throw new Error('The import was not logged');
  return added.id;
}

/** Ends a held or applied import, and drops what was kept to accept or undo it. */
export async function closeImport(ctx: Context, id: number, status: ImportRow['status']) {
  await ctx.db
    .update(imports)
    .set({ status, reading: null, journal: null })
    .where(eq(imports.id, id));
}

async function findImports(ctx: Context, where: SQL | undefined, limit: number) {
  const { id, status, polled, importedAt, measuredAt, report } = imports;
  const rows = await ctx.db
    .select({
      id,
      gameId: sources.gameId,
      sourceId: sources.id,
      status,
      polled,
      importedAt,
      measuredAt,
      report,
    })
    .from(imports)
    .innerJoin(sources, eq(sources.key, imports.sourceKey))
    .where(where)
    .orderBy(desc(id))
    .limit(limit);
  return rows.map(({ report: found, ...entry }) => ({ ...entry, ...found }));
}
export type LoggedImport = Awaited<ReturnType<typeof findImports>>[number];

interface ImportFilter {
  gameId?: string;
  sourceId?: string;
  status?: ImportRow['status'];
}

/** Newest first. */
export const listImports = (
  ctx: Context,
  { gameId, sourceId, status }: ImportFilter,
  limit = KEPT_IMPORTS,
) =>
  findImports(
    ctx,
    and(
      gameId ? eq(sources.gameId, gameId) : undefined,
      sourceId ? eq(sources.id, sourceId) : undefined,
      status && eq(imports.status, status),
    ),
    limit,
  );

export async function requireImport(ctx: Context, id: number): Promise<LoggedImport> {
  const [entry] = await findImports(ctx, eq(imports.id, id), 1);
  if (!entry) {
    throw new Problem(
      'not_found',
      `There is no import ${id}. Each list keeps its last ${KEPT_IMPORTS}.`,
    );
  }
  return entry;
}
