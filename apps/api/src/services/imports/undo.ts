import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportJournal } from '../../db/schema/imports';
import { listings } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { Problem } from '../../lib/problem';
import { openFamilyBook } from '../items/family-book';
import { loadFamilies, loadListed, loadListings, saveFamilies, saveListings } from '../items/store';
import { saveFigures } from '../values/figure-store';
import { closeImport, listImports } from './log';
import { reconcileLists } from './reconcile-lists';
import { withImport } from './review';

/** Undoes an import and gives the ids undone. Each builds on the last, so later ones go first. */
export const undoImport = (outer: Context, id: number, { withLater = false }): Promise<number[]> =>
  withImport(outer, id, 'applied', async (ctx, { gameId, sourceId }) => {
    const applied = await listImports(ctx, { gameId, sourceId, status: 'applied' });
    const later = applied.map((entry) => entry.id).filter((other) => other > id);
    if (later.length > 0 && !withLater) {
      throw new Problem(
        'conflict',
        `Later imports of ${sourceId} build on import ${id}: ${later.join(', ')}. Add --with-later to undo them too.`,
      );
    }
    for (const each of [...later, id]) await revert(ctx, each);
    await reconcileLists(ctx, gameId);
    return [...later, id];
  });

const revert = (outer: Context, id: number) =>
  withImport(outer, id, 'applied', async (ctx, { gameId, sourceKey, journal }) => {
    if (!journal) throw new Error(`Import ${id} has no journal`);
    await revertListings(ctx, sourceKey, journal);
    await revertFamilies(ctx, gameId, journal);
    await revertSources(ctx, sourceKey, journal);
    await closeImport(ctx, id, 'undone');
  });

async function revertListings({ db }: Context, sourceKey: number, journal: ImportJournal) {
  const { lastListing, figures: changes } = journal;
  await db
    .delete(figures)
    .where(and(eq(figures.sourceKey, sourceKey), gt(figures.listingNumber, lastListing)));
  await db
    .delete(listings)
    .where(and(eq(listings.sourceKey, sourceKey), gt(listings.number, lastListing)));
  await saveFigures(db, { removed: changes.added, added: changes.removed });
  const current = new Map((await loadListings(db, sourceKey)).map((row) => [row.number, row]));
  // The list's words go back. Its links stay, because the curator may have made them since.
  const restored = journal.listings.map((before) => {
    const { familyNumber, candidates } = current.get(before.number) ?? before;
    return { ...before, familyNumber, candidates };
  });
  await saveListings(db, restored);
}

const DETAILS = ['name', 'category', 'rarity', 'imageUrl'] as const;

/** Takes back what the import did to families, but not what a curator or another list did since. */
async function revertFamilies({ db }: Context, gameId: string, journal: ImportJournal) {
  const book = openFamilyBook(gameId, await loadFamilies(db, gameId));
  const listed = await loadListed(db, gameId);
  const keepForms = (number: number, kept: readonly string[]) =>
    book
      .get(number)
      .forms.filter((form) => kept.includes(form) || listed.get(number)?.forms.includes(form));

  const created = new Set(journal.newFamilies);
  for (const { before, after } of journal.families.filter(
    ({ after }) => !created.has(after.number),
  )) {
    const { number, aliases, ...family } = book.get(before.number);
    for (const key of DETAILS)
      if (family[key] === after[key]) book.edit(number, { [key]: before[key] });
    book.edit(number, {
      aliases: aliases.filter(
        (alias) => before.aliases.includes(alias) || !after.aliases.includes(alias),
      ),
      forms: keepForms(number, before.forms),
    });
  }
  for (const number of created) book.edit(number, { forms: keepForms(number, []) });
  await saveFamilies(
    db,
    book.changes().edited.map(({ after }) => after),
  );
}

async function revertSources(
  { db }: Context,
  sourceKey: number,
  { source, ratios }: ImportJournal,
) {
  const date = (at: number | null | undefined) => (at ? new Date(at) : null);
  await db
    .update(sources)
    .set({
      ...source,
      measuredAt: date(source.readTimes.at(-1)),
      lastChangeAt: date(source.lastChangeAt),
      lastSuccessAt: date(source.lastSuccessAt),
      suspectedCopyOf: null,
    })
    .where(eq(sources.key, sourceKey));
  for (const { key, replacedBy, ...before } of ratios) {
    await db
      .update(sources)
      .set(before)
      .where(and(eq(sources.key, key), eq(sources.ratio, replacedBy)));
  }
}
