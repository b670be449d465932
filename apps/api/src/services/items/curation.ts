import { makeFamilyId } from '@evenhand/contracts';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { families, listings, type FamilyRow } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { Problem } from '../../lib/problem';
import { changeGame, touchGame } from '../games';
import { reconcileLists } from '../imports/reconcile-lists';
import { openFamilyBook, type FamilyBook } from './family-book';
import { describeListing, loadNamedListings, requireListing } from './list-records';
import { nameKey, withAliases } from './names';
import { figuresOfListing, loadFamilies, loadListed, saveFamilies, saveListings } from './store';

/** Edits a game's families under its lock, then saves them. */
export const editFamilies = <T>(
  outer: Context,
  gameId: string,
  edit: (book: FamilyBook, ctx: Context) => T | Promise<T>,
) =>
  changeGame(outer, gameId, async (ctx) => {
    const book = openFamilyBook(gameId, await loadFamilies(ctx.db, gameId));
    const result = await edit(book, ctx);
    const { edited, added } = book.changes();
    await saveFamilies(
      ctx.db,
      edited.map(({ after }) => after),
      added,
    );
    await touchGame(ctx, gameId);
    return result;
  });

/** Makes two families one. The first one's ids lead to the second from then on. */
export const mergeFamilies = (
  outer: Context,
  gameId: string,
  from: number,
  into: number,
  { force = false },
) =>
  editFamilies(outer, gameId, async (book, ctx) => {
    const [family, heir] = [book.heirOf(from), book.heirOf(into)];
    if (family === heir) throw new Problem('invalid', `Both are ${heir.name} already.`);
    if (!force) await refuseIfListedApart(ctx, family, heir);
    await merge(ctx, book, family, heir);
    await reconcileLists(ctx, gameId);
    return {
      from: makeFamilyId(gameId, family.number),
      into: makeFamilyId(gameId, heir.number),
      name: heir.name,
    };
  });

async function refuseIfListedApart({ db }: Context, a: FamilyRow, b: FamilyRow): Promise<void> {
  const [list] = await db
    .select({ id: sources.id })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .innerJoin(figures, and(figuresOfListing, isNull(figures.measuredAt)))
    .where(and(eq(sources.gameId, a.gameId), inArray(listings.familyNumber, [a.number, b.number])))
    .groupBy(sources.id, figures.form)
    .having(sql`count(distinct ${listings.familyNumber}) = 2`);
  if (!list) return;
  throw new Problem(
    'conflict',
    `${list.id} lists "${a.name}" and "${b.name}" as two items, and a merge cannot be undone. Add --force to merge them anyway.`,
  );
}

async function merge(
  ctx: Context,
  book: FamilyBook,
  family: FamilyRow,
  heir: FamilyRow,
): Promise<void> {
  book.edit(heir.number, {
    category: heir.category ?? family.category,
    rarity: heir.rarity ?? family.rarity,
    imageUrl: heir.imageUrl ?? family.imageUrl,
    aliases: withAliases(heir, [family.name, ...family.aliases]),
    forms: [...new Set([...heir.forms, ...family.forms])],
  });
  const earlier = await ctx.db
    .select({ number: families.number })
    .from(families)
    .where(and(eq(families.gameId, family.gameId), eq(families.mergedInto, family.number)));
  for (const { number } of [family, ...earlier])
    book.edit(number, { forms: [], mergedInto: heir.number });
  const moved = await loadNamedListings(ctx, family.gameId, family.number);
  await saveListings(
    ctx.db,
    moved.map((listing) => ({ ...listing, familyNumber: heir.number })),
  );
}

/**
 * Links a list's record, with all of its history, to a family or else to a new one of its own.
 * A family that this leaves on no list is merged into the other, so its ids keep resolving.
 */
export const linkListing = (
  outer: Context,
  gameId: string,
  row: string,
  into: number | undefined,
) =>
  editFamilies(outer, gameId, async (book, ctx) => {
    const listing = await requireListing(ctx, gameId, row);
    const { name, category, rarity, sourceKey, familyNumber: former } = listing;
    const wasAlone = former !== null && (await loadNamedListings(ctx, gameId, former)).length === 1;
    if (into ? book.heirOf(into).number === former : wasAlone)
      return describeListing(gameId, listing);

    const familyNumber = into
      ? book.heirOf(into).number
      : book.create({ ...listing, key: nameKey(name) }, sourceKey);
    const linked = { ...listing, familyNumber, candidates: null };
    await saveListings(ctx.db, [linked]);
    const listed = (await loadListed(ctx.db, gameId, familyNumber)).get(familyNumber)?.forms ?? [];
    const family = book.get(familyNumber);
    book.edit(familyNumber, {
      category: family.category ?? category,
      rarity: family.rarity ?? rarity,
      forms: [...new Set([...family.forms, ...listed])],
    });
    if (wasAlone) await merge(ctx, book, book.get(former), book.get(familyNumber));
    await reconcileLists(ctx, gameId);
    return describeListing(gameId, linked);
  });
