import {
  decodeCatalogue,
  encodeCatalogue,
  makeFamilyId,
  makeItemId,
  splitItemId,
  type Catalogue,
  type CatalogueWire,
  type ListPrice,
} from '@evenhand/contracts';
import type { Context } from '../../context';
import type { Database } from '../../db/client';
import type { SourceRow } from '../../db/schema/sources';
import { groupBy } from '../../lib/group';
import { describeGame, requireGame } from '../games';
import { hasValues } from '../imports/compare';
import { qualifiersOf } from '../items/qualifiers';
import { isShown, loadFamilies, loadListings } from '../items/store';
import { soldItemIds } from '../shop/wares';
import { gameSources } from '../sources/registry';
import { loadFigures } from './figure-store';
import { listPrice } from './list-price';
import { dayOf } from './runs';

/** The catalogue that phones get, so the server's answers are the app's. */
export const loadCatalogue = async (ctx: Context, gameId: string): Promise<Catalogue> =>
  decodeCatalogue(await loadCatalogueWire(ctx, gameId));

/** Reads from one snapshot, so that an import which commits meanwhile is wholly in or out. */
export const loadCatalogueWire = (ctx: Context, gameId: string): Promise<CatalogueWire> =>
  ctx.db.transaction((db) => buildCatalogue({ ...ctx, db }, gameId), {
    isolationLevel: 'repeatable read',
  });

async function buildCatalogue(ctx: Context, gameId: string): Promise<CatalogueWire> {
  const game = await describeGame(ctx, await requireGame(ctx, gameId));
  const lists = (await gameSources(ctx, gameId)).filter(hasValues);
  const pricers: Pricer[] = [];
  for (const list of lists) pricers.push(await loadPricer(ctx.db, list));
  const stored = await loadFamilies(ctx.db, gameId);
  const merged: Record<string, string> = {};
  for (const { number, mergedInto } of stored) {
    if (mergedInto) merged[makeFamilyId(gameId, number)] = makeFamilyId(gameId, mergedInto);
  }
  const sold = new Set(
    [...(await soldItemIds(ctx.db, gameId))]
      .map(splitItemId)
      .map(({ familyId, form }) => makeItemId(merged[familyId] ?? familyId, form)),
  );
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
      prices: pricers.map((price) => price(number, form)).filter((price) => price !== undefined),
    })),
  }));
  return encodeCatalogue({ game, lists, families, merged });
}

type Pricer = (familyNumber: number, form: string) => ListPrice | undefined;

async function loadPricer(db: Database, list: SourceRow): Promise<Pricer> {
  const listings = groupBy(await loadListings(db, list.key), (listing) => listing.familyNumber);
  const figures = await loadFigures(db, list, dayOf(Number(list.measuredAt)) - 7);
  return (familyNumber, form) => {
    const runs = listings
      .get(familyNumber)
      ?.flatMap(({ number }) => figures.get(number)?.get(form)?.runs ?? []);
    return runs && listPrice(list, runs);
  };
}
