import { COUNTING_WINDOW, furtherApart, median } from '@evenhand/contracts';
import type { PricedList } from '../values/priced-list';
import { newestRun } from '../values/runs';
import { inGameUnit } from '../values/units';

/** Fewer prices than this say nothing about a list as a whole. */
export const MIN_SAMPLE = 20;
const COPY = { shared: 50, share: 0.95, tolerance: 0.001 };

/** The two lists' prices for each item that both measured at about the same time. */
function sharedPrices(list: PricedList, other: PricedList) {
  const pairs: { own: number; theirs: number }[] = [];
  list.families.forEach((forms, family) => {
    other.families.get(family)?.forEach((series, form) => {
      const own = newestRun(forms.get(form)?.runs ?? []);
      const theirs = newestRun(series.runs);
      if (!own?.value || !theirs?.value) return;
      if (Math.abs(own.measuredAt - theirs.measuredAt) > COUNTING_WINDOW) return;
      pairs.push({ own: own.value, theirs: theirs.value });
    });
  });
  return pairs;
}

/** The most trusted list that counts in the game's unit. `lists` stand in the curator's order. */
export const referenceOf = (lists: readonly PricedList[]): PricedList | undefined =>
  lists.find(({ source }) => !source.ownUnit && source.copyOf === null);

/** How many of the reference's units one of the list's is worth, if they share enough items. */
export function measureRatio(list: PricedList, reference: PricedList): number | undefined {
  const ratios = sharedPrices(list, reference).map(({ own, theirs }) => theirs / own);
  return ratios.length < MIN_SAMPLE ? undefined : Number(median(ratios).toPrecision(6));
}

export function looksCopied(list: PricedList, original: PricedList): boolean {
  const pairs = sharedPrices(list, original);
  let misses = 0;
  for (const { own, theirs } of pairs) {
    const price = inGameUnit(list.source, own) ?? own;
    const originalPrice = inGameUnit(original.source, theirs) ?? theirs;
    if (furtherApart(price, originalPrice, COPY.tolerance, originalPrice)) misses += 1;
    if (pairs.length - misses < pairs.length * COPY.share) return false;
  }
  return pairs.length >= COPY.shared;
}
