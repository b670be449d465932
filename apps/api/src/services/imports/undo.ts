import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import type { ImportJournal } from '../../db/schema/imports';
import { listings } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { Problem } from '../../lib/problem';
import { requireGame, touchGame } from '../games';
import type { FamilyBook } from '../items/family-book';
import {
  loadFamilyBook,
  loadListed,
  loadListings,
  saveFamilies,
  saveListings,
  type Listed,
} from '../items/store';
import { saveFigures } from '../values/figure-store';
import { shrinkAxes } from './axes';
import { closeImport, listImports } from './log';
import { reconcileLists } from './reconcile-lists';
import { withImport, type OpenImport } from './review';

const DETAILS = ['name', 'category', 'rarity', 'imageUrl'] as const;

/** Undoes an import and gives the ids undone. Each builds on the last, so later ones go first. */
export const undoImport = (outer: Context, id: number, { withLater = false }): Promise<number[]> =>
  withImport(outer, id, 'applied', async (ctx, { gameId, sourceId }) => {
    const applied = await listImports(ctx, { gameId, sourceId, status: 'applied' });
    const later = applied.map((entry) => entry.id).filter((other) => other > id);
    if (later.length > 0 && !withLater) {
      throw new Problem(
        'conflict',
        `Later imports of ${sourceId} build on import ${id}: ${later.join(', ')}. ` +
          'Add --with-later to undo them too.',
      );
    }
    const undone = [...later, id];
    for (const each of undone) await withImport(ctx, each, 'applied', revert);
    await reconcileLists(ctx, gameId);
    return undone;
  });

async function revert(ctx: Context, { id, gameId, sourceKey, journal }: OpenImport) {
  if (!journal) throw new Error(`Import ${id} has no journal`);
  await revertListings(ctx, sourceKey, journal);
  const listed = await loadListed(ctx.db, gameId);
  const book = await loadFamilyBook(ctx.db, gameId);
  revertFamilies(book, listed, journal);
  await saveFamilies(ctx.db, book.changes());
  await dropUnusedOptions(ctx, gameId, journal.newFormOptions, [...book.all(), ...listed.values()]);
  await revertSources(ctx, sourceKey, journal);
  await closeImport(ctx, id, 'undone');
}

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

/** Takes back what the import did to families, but not what a curator or another list did since. */
function revertFamilies(book: FamilyBook, listed: Listed, journal: ImportJournal): void {
  const remainingForms = (number: number, earlier: readonly string[]) =>
    book
      .get(number)
      .forms.filter((form) => earlier.includes(form) || listed.get(number)?.forms.includes(form));

  const created = new Set(journal.newFamilies);
  for (const number of created) book.edit(number, { forms: remainingForms(number, []) });

  for (const { before, after } of journal.families) {
    const { number } = before;
    if (created.has(number)) continue;
    const family = book.get(number);
    for (const detail of DETAILS) {
      if (family[detail] === after[detail]) book.edit(number, { [detail]: before[detail] });
    }
    const brought = after.aliases.filter((alias) => !before.aliases.includes(alias));
    book.edit(number, {
      aliases: family.aliases.filter((alias) => !brought.includes(alias)),
      forms: remainingForms(number, before.forms),
    });
  }
}

async function dropUnusedOptions(
  ctx: Context,
  gameId: string,
  optionIds: string[],
  users: { forms: string[] }[],
) {
  if (optionIds.length === 0) return;
  const used = new Set(users.flatMap(({ forms }) => forms.flatMap((form) => form.split('-'))));
  const unused = optionIds.filter((id) => !used.has(id));
  const { formAxes } = await requireGame(ctx, gameId);
  await touchGame(ctx, gameId, { formAxes: shrinkAxes(formAxes, unused) });
}

async function revertSources({ db }: Context, sourceKey: number, journal: ImportJournal) {
  const { source, ratios } = journal;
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
