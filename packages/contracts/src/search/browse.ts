import type { Catalogue } from '../catalogue';
import { splitItemId, type Family } from '../core';

const familiesOf = (catalogue: Catalogue) => catalogue.names.map((_, at) => catalogue.familyAt(at));

/** The game's categories, the largest first. */
export function categoriesOf(catalogue: Catalogue): string[] {
  const sizes = new Map<string, number>();
  for (const { category } of familiesOf(catalogue)) {
    if (category) sizes.set(category, (sizes.get(category) ?? 0) + 1);
  }
  return [...sizes].sort(([, a], [, b]) => b - a).map(([category]) => category);
}

export type ValueOrder = 'highest' | 'lowest';

/** Reconciling a whole game would stall a phone, so past this many one list's figure decides. */
const RECONCILED_HEAD = 200;

/** Families by the price of their starting form. Those without a price come last. */
export function browseFamilies(
  catalogue: Catalogue,
  { category, order }: { category: string | null; order: ValueOrder },
  now: number,
): Family[] {
  const sorted = (entries: { family: Family; price: number }[]) => [
    ...entries
      .filter(({ price }) => price >= 0)
      .sort((a, b) => (order === 'highest' ? b.price - a.price : a.price - b.price)),
    ...entries.filter(({ price }) => price < 0),
  ];
  const rough = sorted(
    familiesOf(catalogue).flatMap((family, at) =>
      category === null || family.category === category
        ? { family, price: catalogue.worthAt(at) }
        : [],
    ),
  );
  const head = rough
    .slice(0, RECONCILED_HEAD)
    .map(({ family }) => ({ family, price: shownPrice(catalogue, family, now) }));
  return [...sorted(head), ...rough.slice(RECONCILED_HEAD)].map(({ family }) => family);
}

function shownPrice(catalogue: Catalogue, family: Family, now: number): number {
  const itemId = catalogue.startingForm(family.id, now)?.id ?? family.id;
  const { consensus, low, high } = catalogue.value(itemId, now);
  return consensus ?? (low === null || high === null ? -1 : (low + high) / 2);
}

export interface Trends {
  rising: string[];
  falling: string[];
}

/**
 * The ids of the items that moved in the last week, the largest move first. Each family is there
 * once a direction, and an item that the lists cannot agree on is left out.
 */
export function weeklyTrends(catalogue: Catalogue, now: number): Trends {
  const moves = catalogue
    .movedItemIds()
    .flatMap((itemId) => {
      const { consensus, change7d } = catalogue.value(itemId, now);
      return consensus !== null && change7d?.pct ? { itemId, pct: change7d.pct } : [];
    })
    .sort((a, b) => Math.abs(b.pct) - Math.abs(a.pct));

  const towards = (sign: 1 | -1) => {
    const byFamily = new Map<string, string>();
    for (const { itemId, pct } of moves) {
      const { familyId } = splitItemId(itemId);
      if (Math.sign(pct) === sign && !byFamily.has(familyId)) byFamily.set(familyId, itemId);
    }
    return [...byFamily.values()];
  };
  return { rising: towards(1), falling: towards(-1) };
}
