import { ItemId, makeFamilyId, makeItemId, splitItemId } from '@evenhand/contracts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/client';
import { families, listings } from '../../db/schema/items';
import { sources, type SourceRow } from '../../db/schema/sources';
import { figures } from '../../db/schema/values';
import { groupBy } from '../../lib/group';
import { figuresOfListing } from '../items/store';
import { latestOrSince, toRun } from './figure-store';
import type { Run } from './runs';
import type { ListUnit } from './units';

/** Each list's runs for one item, the most trusted list first. */
export interface ItemFigures {
  /** The id that it has now, which after a merge is not the one asked for. */
  itemId: string;
  lists: { list: ListUnit & Pick<SourceRow, 'id' | 'name' | 'copyOf'>; runs: Run[] }[];
}

/** The figures of a few of a game's items, by index look-ups alone. Unknown ids are left out. */
export async function loadItemFigures(
  db: Database,
  gameId: string,
  itemIds: readonly string[],
  sinceDay: number,
) {
  const asked = itemIds
    .filter((id) => ItemId.safeParse(id).success)
    .map((id) => ({ id, ...splitItemId(id) }))
    .filter((item) => item.gameId === gameId);
  const found = new Map<string, ItemFigures>();
  if (asked.length === 0) return found;
  const heirs = await loadHeirs(
    db,
    gameId,
    asked.map((item) => item.familyNumber),
  );
  const numbers = [...heirs.values()].map(({ number }) => number);
  const rows = await loadRows(
    db,
    gameId,
    numbers,
    [...new Set(asked.map(({ form }) => form))],
    sinceDay,
  );
  const byItem = groupBy(rows, ({ familyNumber, figure }) => `${familyNumber} ${figure.form}`);
  for (const { id, familyNumber, form } of asked) {
    const heir = heirs.get(familyNumber);
    if (!heir?.forms.includes(form)) continue;
    const byList = groupBy(byItem.get(`${heir.number} ${form}`) ?? [], ({ list }) => list.id);
    found.set(id, {
      itemId: makeItemId(makeFamilyId(gameId, heir.number), form),
      lists: [...byList.values()].map((group) => ({
        list: group[0].list,
        runs: group.map(({ figure, list }) => toRun(figure, list)),
      })),
    });
  }
  return found;
}

/** For each family number, that family or the one that it was merged into. */
async function loadHeirs(db: Database, gameId: string, numbers: number[]) {
  const heir = alias(families, 'heir');
  const rows = await db
    .select({ asked: families.number, number: heir.number, forms: heir.forms })
    .from(families)
    .innerJoin(
      heir,
      and(
        eq(heir.gameId, families.gameId),
        eq(heir.number, sql`coalesce(${families.mergedInto}, ${families.number})`),
      ),
    )
    .where(and(eq(families.gameId, gameId), inArray(families.number, numbers)));
  return new Map(rows.map((row) => [row.asked, row]));
}

function loadRows(
  db: Database,
  gameId: string,
  numbers: number[],
  forms: string[],
  sinceDay: number,
) {
  const { id, name, copyOf, ownUnit, ratio, pastRatios, measuredAt } = sources;
  return db
    .select({
      familyNumber: listings.familyNumber,
      list: { id, name, copyOf, ownUnit, ratio, pastRatios, measuredAt },
      figure: figures,
    })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .innerJoin(figures, figuresOfListing)
    .where(
      and(
        eq(sources.gameId, gameId),
        inArray(listings.familyNumber, numbers),
        inArray(figures.form, forms),
        latestOrSince(sinceDay),
      ),
    )
    .orderBy(sources.position, sources.key, listings.number);
}
