import { DAY, median } from '@evenhand/contracts';
import type { PriceMove } from '../../db/schema/imports';
import type { SourceRow } from '../../db/schema/sources';
import type { ListFigures } from '../values/figure-store';
import { dayOf } from '../values/runs';
import { MIN_SAMPLE } from './compare';

const MAX_MEDIAN_MOVE = 0.5;
const OTHER_UNIT_FACTOR = 2;
const SHORT_LIST_SHARE = 0.8;
export const FROZEN_DAYS = 14;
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

/** Whether a ratio to the reference list is too far from 1 for both to count in one unit. */
export const isOtherUnit = (ratio: number | undefined): ratio is number =>
  ratio !== undefined && Math.max(ratio, 1 / ratio) > OTHER_UNIT_FACTOR;

export const otherUnitReason = (ratio: number, reference: SourceRow): string =>
  `It looks to be in another unit: 1 on it is about ${Number(ratio.toPrecision(3))} on ${reference.id}.`;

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
