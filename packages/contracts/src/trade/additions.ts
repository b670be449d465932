import type { Catalogue } from '../catalogue';
import { splitItemId } from '../core';
import { ageOf } from '../values';
import { linesOn, MAX_TRADE_LINES, MAX_TRADE_QUANTITY, otherSide, type TradeSide } from './lines';
import type { PricedLine, Span } from './priced-lines';

export interface Addition extends PricedLine {
  /** Wanted by the user if it is to be got, or owned if it is to be given. */
  mine: boolean;
}

export interface Gap {
  side: TradeSide;
  /** What an addition must be worth. */
  worth: Span<number>;
  lines: readonly PricedLine[];
  /** The user's own items for this side, each with the most that the side may hold of it. */
  mine: ReadonlyMap<string, number>;
}

interface Ranked extends Addition {
  flaws: number;
  distance: number;
}

/** How many families of the catalogue are compared, nearest in price first. */
const SHORTLIST = 30;
const AGE_FLAWS = { fresh: 0, aging: 2, old: 4 };

/** Additions that look like closing a gap, best first. They are sized in doubles, so unproven. */
export function likelyAdditions(gap: Gap, catalogue: Catalogue, now: number): Addition[] {
  const { side, worth, lines, mine } = gap;
  const ideal = (worth.low + worth.high) / 2;
  const held = new Map(linesOn(lines, side).map((line) => [line.value.itemId, line.quantity]));
  const opposite = new Set(linesOn(lines, otherSide(side)).map((line) => line.value.itemId));
  const found = new Map<string, Ranked>();
  const families = new Set<string>();

  function consider(id: string, limit = MAX_TRADE_QUANTITY, isMine = false): void {
    const value = catalogue.value(id, now);
    const { itemId, consensus, disputed, measuredAt } = value;
    const low = disputed ? value.low : consensus;
    const high = disputed ? value.high : consensus;
    if (!low || !high || !measuredAt || opposite.has(itemId) || found.has(itemId)) return;
    const quantity = Math.max(1, Math.ceil(worth.low / low));
    if (quantity * high > worth.high || quantity + (held.get(itemId) ?? 0) > limit) return;
    const flaws =
      AGE_FLAWS[ageOf(measuredAt, now)] + (disputed ? 4 : 0) + (value.votes > 1 ? 0 : 1);
    const distance = Math.abs((quantity * (low + high)) / 2 - ideal);
    found.set(itemId, { side, itemId, quantity, value, mine: isMine, flaws, distance });
    families.add(splitItemId(itemId).familyId);
  }

  for (const [id, limit] of mine) consider(id, Math.min(limit, MAX_TRADE_QUANTITY), true);
  for (const id of held.keys()) consider(id);
  if (held.size < MAX_TRADE_LINES) {
    for (const id of fittingIds(worth, catalogue, now)) {
      if (families.size >= SHORTLIST) break;
      consider(id);
    }
  }
  return [...found.values()].sort(bestFirst).map(({ flaws, distance, ...addition }) => addition);
}

const bestFirst = (a: Ranked, b: Ranked): number =>
  Number(b.mine) - Number(a.mine) ||
  a.flaws - b.flaws ||
  a.quantity - b.quantity ||
  a.distance - b.distance;

/** Items of which one would do, then those of which two would, and so on. */
function* fittingIds(worth: Span<number>, catalogue: Catalogue, now: number): Generator<string> {
  let ceiling = Infinity;
  for (let quantity = 1; quantity <= MAX_TRADE_QUANTITY; quantity++) {
    const floor = worth.low / quantity;
    yield* catalogue.pricedBetween(floor, Math.min(worth.high / quantity, ceiling), now);
    ceiling = floor;
  }
}
