import { makeFamilyId } from '@evenhand/contracts';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { listings, type FamilyRow } from '../../db/schema/items';
import { sources } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { Problem } from '../../lib/problem';
import { reconcileLists } from '../imports/reconcile-lists';
import { editFamilies } from './edit-families';
import type { FamilyBook } from './family-book';
import { loadNamedListings } from './list-records';
import { withAliases } from './names';
import { figuresOfListing, saveListings } from './store';

/** Makes two families one. The first one's ids lead to the second from then on. */
export const mergeFamilies = (
  outer: Context,
  gameId: string,
  { from, into, force }: { from: number; into: number; force?: boolean },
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
    `${list.id} lists "${a.name}" and "${b.name}" as two items, and a merge cannot be undone. ` +
      'Add --force to merge them anyway.',
  );
}

/** Moves a family's forms, names and listings to its heir. */
export async function merge(ctx: Context, book: FamilyBook, family: FamilyRow, heir: FamilyRow) {
  book.edit(heir.number, {
    category: heir.category ?? family.category,
    rarity: heir.rarity ?? family.rarity,
    imageUrl: heir.imageUrl ?? family.imageUrl,
    aliases: withAliases(heir, [family.name, ...family.aliases]),
    forms: [...new Set([...heir.forms, ...family.forms])],
  });
  const mergedEarlier = book.all().filter(({ mergedInto }) => mergedInto === family.number);
  for (const { number } of [family, ...mergedEarlier]) {
    book.edit(number, { forms: [], mergedInto: heir.number });
  }
  const own = await loadNamedListings(ctx, family.gameId, { familyNumber: family.number });
  const moved = own.map((listing) => ({ ...listing, familyNumber: heir.number }));
  await saveListings(ctx.db, moved);
}
