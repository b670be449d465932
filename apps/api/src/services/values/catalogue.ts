import {
  decodeCatalogue,
  encodeCatalogue,
  makeFamilyId,
  makeItemId,
  type Catalogue,
  type CatalogueWire,
  type ListPrice,
} from '@evenhand/contracts';
import type { Context } from '../../context';
import type { FamilyRow } from '../../db/schema/items';
import type { SourceRow } from '../../db/schema/sources';
import { describeGame, requireGame } from '../games';
import { isShown } from '../items/family-book';
import { qualifiersOf } from '../items/qualifiers';
import { loadFamilies } from '../items/store';
import { soldItemIds } from '../shop/wares';
import { gameSources } from '../sources/registry';
import { hasValues } from './figure-store';
import { listPrice } from './list-price';
import { loadPricedList, type PricedList } from './priced-list';
import { dayOf } from './runs';

/** The catalogue that phones get, so the server's answers are the app's. */
export const loadCatalogue = async (ctx: Context, gameId: string): Promise<Catalogue> =>
  decodeCatalogue(await loadCatalogueWire(ctx, gameId));

/** The catalogue without its prices, which is all that finding an item by name takes. */
export const loadItemNames = async (ctx: Context, gameId: string): Promise<Catalogue> =>
  decodeCatalogue(await buildCatalogue(ctx, gameId, []));

/** Reads from one snapshot, so that an import which commits meanwhile is wholly in or out. */
export function loadCatalogueWire(outer: Context, gameId: string): Promise<CatalogueWire> {
  const build = async (ctx: Context) =>
    buildCatalogue(ctx, gameId, (await gameSources(ctx, gameId)).filter(hasValues));
  return outer.db.transaction((db) => build({ ...outer, db }), {
    isolationLevel: 'repeatable read',
  });
}

async function buildCatalogue(ctx: Context, gameId: string, sources: SourceRow[]) {
  const game = await describeGame(ctx, await requireGame(ctx, gameId));
  const stored = await loadFamilies(ctx.db, gameId);
  const sold = await soldItemIds(ctx.db, gameId);
  const lists: PricedList[] = [];
  for (const source of sources) {
    lists.push(await loadPricedList(ctx.db, source, dayOf(Number(source.measuredAt)) - 7));
  }

  const shown = stored.filter(isShown);
  const qualifiers = qualifiersOf(shown);
  const families = shown.map(({ number, name, aliases, category, rarity, imageUrl, forms }) => ({
    number,
    name,
    aliases,
    category,
    rarity,
    imageUrl,
    qualifier: qualifiers.get(number),
    items: forms.map((form) => ({
      form,
      inShop: sold.size > 0 && sold.has(makeItemId(makeFamilyId(gameId, number), form)),
      prices: pricesOf(lists, number, form),
    })),
  }));
  return encodeCatalogue({ game, lists: sources, families, merged: mergedIds(stored) });
}

function pricesOf(lists: PricedList[], familyNumber: number, form: string): ListPrice[] {
  const prices: ListPrice[] = [];
  for (const { source, families } of lists) {
    const series = families.get(familyNumber)?.get(form);
    const price = series && listPrice(source, series.runs);
    if (price) prices.push(price);
  }
  return prices;
}

function mergedIds(families: FamilyRow[]): Record<string, string> {
  const merged: Record<string, string> = {};
  for (const { gameId, number, mergedInto } of families) {
    if (mergedInto) merged[makeFamilyId(gameId, number)] = makeFamilyId(gameId, mergedInto);
  }
  return merged;
}
