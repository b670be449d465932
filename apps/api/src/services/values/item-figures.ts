import { ItemId, makeFamilyId, makeItemId, splitItemId } from '@evenhand/contracts';
import { and, eq, inArray } from 'drizzle-orm';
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

/** The figures of a few of a game's items, by the ids asked for. Unknown ids are left out. */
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
  const heirs = await loadHeirs(db, gameId, [...new Set(asked.map((item) => item.familyNumber))]);
  const rows = await loadRows(db, gameId, {
    numbers: [...heirs.values()].map(({ number }) => number),
    forms: [...new Set(asked.map(({ form }) => form))],
    sinceDay,
  });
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
  const load = (wanted: number[]) =>
    db
      .select({ number: families.number, forms: families.forms, mergedInto: families.mergedInto })
      .from(families)
      .where(and(eq(families.gameId, gameId), inArray(families.number, wanted)));
  const asked = await load(numbers);
  const merged = asked.flatMap(({ mergedInto }) => mergedInto ?? []);
  const heirs = merged.length > 0 ? await load(merged) : [];
  return new Map(
    asked.map((family) => [
      family.number,
      heirs.find(({ number }) => number === family.mergedInto) ?? family,
    ]),
  );
}

function loadRows(
  db: Database,
  gameId: string,
  { numbers, forms, sinceDay }: { numbers: number[]; forms: string[]; sinceDay: number },
) {
  // An ordered subquery is run once for each listing, so it goes by the index even just after a
  // large import, when the planner has no statistics and a plain join reads the whole list.
  const own = db
    .select()
    .from(figures)
    .where(and(figuresOfListing, inArray(figures.form, forms), latestOrSince(sinceDay)))
    .orderBy(figures.form, figures.firstDay)
    .as('own');
  const { form, firstDay, value, demand, changedAt } = own;
  const { id, name, copyOf, ownUnit, ratio, pastRatios, measuredAt } = sources;
  return db
    .select({
      familyNumber: listings.familyNumber,
      list: { id, name, copyOf, ownUnit, ratio, pastRatios, measuredAt },
      figure: { form, firstDay, value, demand, changedAt, measuredAt: own.measuredAt },
    })
    .from(listings)
    .innerJoin(sources, eq(sources.key, listings.sourceKey))
    .crossJoinLateral(own)
    .where(and(eq(sources.gameId, gameId), inArray(listings.familyNumber, numbers)))
    .orderBy(sources.position, sources.key, listings.number);
}
