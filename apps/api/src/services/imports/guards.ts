import { DAY, median } from '@evenhand/contracts';
import type { PriceMove } from '../../db/schema/imports';
import type { SourceRow } from '../../db/schema/sources';
import type { ListFigures } from '../values/figure-store';
import type { PricedList } from '../values/priced-list';
import { dayOf } from '../values/runs';
import { measureRatio, MIN_SAMPLE, referenceOf } from './compare';

const MAX_MEDIAN_MOVE = 0.5;
const OTHER_UNIT_FACTOR = 2;
const SHORT_LIST_SHARE = 0.8;
const FROZEN_DAYS = 14;
const MOVES_SHOWN = 10;

/** As a share of the earlier price. Losing its price is as large a move as falling to nothing. */
const sizeOf = ({ from, to }: PriceMove): number => Math.abs((to ?? 0) - from) / from;

export const largestMoves = (moves: readonly PriceMove[]): PriceMove[] =>
  moves
    .filter(({ from, to }) => from !== to)
    .sort((a, b) => sizeOf(b) - sizeOf(a))
    .slice(0, MOVES_SHOWN);

export function sweepingMove(moves: readonly PriceMove[]): string | undefined {
  const move = moves.length < MIN_SAMPLE ? 0 : median(moves.map(sizeOf));
  if (move <= MAX_MEDIAN_MOVE) return undefined;
  return `Its prices moved ${Math.round(move * 100)}% at the median, over ${moves.length} items.`;
}

/**
 * A list is held up to the reference until it has once passed or been accepted. A later change
 * of unit shows as a sweeping move.
 */
export function checkUnit(
  list: PricedList,
  lists: PricedList[],
): { checked: boolean; doubt?: string } {
  const { ownUnit, unitChecked } = list.source;
  const reference = referenceOf(lists);
  if (ownUnit || unitChecked || !reference || reference === list) return { checked: unitChecked };
  const ratio = measureRatio(list, reference);
  if (ratio === undefined) return { checked: false };
  if (Math.max(ratio, 1 / ratio) <= OTHER_UNIT_FACTOR) return { checked: true };
  const worth = `about ${Number(ratio.toPrecision(3))} on ${reference.source.id}`;
  return { checked: true, doubt: `It looks to be in another unit: 1 on it is ${worth}.` };
}

export const FROZEN_NOTICE = `Nothing on the list has changed for ${FROZEN_DAYS} days, so its figures are left to age.`;

export const isFrozen = ({ lastChangeAt }: SourceRow, at: number): boolean =>
  lastChangeAt !== null && at - lastChangeAt.getTime() >= FROZEN_DAYS * DAY;

/** Warns of a reading with far fewer records than the list had on the day of its last one. */
export function shortList(
  records: number,
  source: SourceRow,
  figures: ListFigures,
): string | undefined {
  const lastDay = dayOf(Number(source.measuredAt));
  let before = 0;
  for (const forms of figures.values()) {
    const seen = [...forms.values()].some(
      ({ runs }) => dayOf(runs.at(-1)?.measuredAt ?? 0) === lastDay,
    );
    if (seen) before += 1;
  }
  if (records >= before * SHORT_LIST_SHARE) return undefined;
  return `The list is short: ${records} of the ${before} items that it had. The rest will age.`;
}
