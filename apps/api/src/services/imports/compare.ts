import { COUNTING_WINDOW, furtherApart, median } from '@evenhand/contracts';
import type { Database } from '../../db/client';
import type { ListingRow } from '../../db/schema/items';
import type { SourceRow } from '../../db/schema/sources';
import { loadListings } from '../items/store';
import { loadFigures, type ListFigures } from '../values/figure-store';
import { inGameUnit } from '../values/units';

/** Fewer prices than this say nothing about a list as a whole. */
export const MIN_SAMPLE = 20;
const COPY = { shared: 50, share: 0.95, tolerance: 0.001 };

interface Price {
  value: number;
  measuredAt: number;
}

/** A list with its latest prices, in its own unit, by family number and form. */
export interface PricedList {
  source: SourceRow;
  prices: Map<number, Map<string, Price>>;
}

export function toPricedList(
  source: SourceRow,
  listings: readonly ListingRow[],
  figures: ListFigures,
): PricedList {
  const prices: PricedList['prices'] = new Map();
  for (const { number, familyNumber } of listings) {
    if (familyNumber === null) continue;
    const forms = prices.get(familyNumber) ?? new Map<string, Price>();
    prices.set(familyNumber, forms);
    for (const [form, { runs }] of figures.get(number) ?? []) {
      const run = runs.at(-1);
      if (run?.value == null || run.measuredAt <= (forms.get(form)?.measuredAt ?? 0)) continue;
      forms.set(form, { value: run.value, measuredAt: run.measuredAt });
    }
  }
  return { source, prices };
}

export const hasValues = (source: SourceRow): boolean => source.measuredAt !== null;

export async function loadPricedLists(
  db: Database,
  sources: readonly SourceRow[],
): Promise<PricedList[]> {
  const lists: PricedList[] = [];
  for (const source of sources.filter(hasValues)) {
    lists.push(
      toPricedList(source, await loadListings(db, source.key), await loadFigures(db, source)),
    );
  }
  return lists;
}

/** The two lists' prices for each item that both measured at about the same time. */
function sharedPrices(a: PricedList, b: PricedList): [number, number][] {
  const pairs: [number, number][] = [];
  for (const [family, forms] of a.prices) {
    const others = b.prices.get(family);
    if (!others) continue;
    for (const [form, price] of forms) {
      const other = others.get(form);
      if (
        price.value &&
        other?.value &&
        Math.abs(price.measuredAt - other.measuredAt) <= COUNTING_WINDOW
      ) {
        pairs.push([price.value, other.value]);
      }
    }
  }
  return pairs;
}

/** The most trusted list that counts in the game's unit. `lists` stand in the curator's order. */
export const referenceOf = (lists: readonly PricedList[]): PricedList | undefined =>
  lists.find(({ source }) => !source.ownUnit && source.copyOf === null);

/** How many of the reference's units one of the list's is worth, if they share enough items. */
export function measureRatio(list: PricedList, reference: PricedList): number | undefined {
  const ratios = sharedPrices(list, reference).map(([own, theirs]) => theirs / own);
  return ratios.length < MIN_SAMPLE ? undefined : Number(median(ratios).toPrecision(6));
}

export function looksCopied(list: PricedList, original: PricedList): boolean {
  const pairs = sharedPrices(list, original);
  let misses = 0;
  for (const [own, theirs] of pairs) {
    const [a, b] = [
      inGameUnit(list.source, own) ?? own,
      inGameUnit(original.source, theirs) ?? theirs,
    ];
    if (furtherApart(a, b, COPY.tolerance, b)) misses += 1;
    if (pairs.length - misses < pairs.length * COPY.share) return false;
  }
  return pairs.length >= COPY.shared;
}
