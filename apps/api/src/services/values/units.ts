import type { SourceRow } from '../../db/schema/sources';

export type ListUnit = Pick<SourceRow, 'ownUnit' | 'ratio' | 'pastRatios'>;

/** Drops the noise of a list's own arithmetic, as in 0.5700000000000001. Whole numbers stay. */
export const withoutNoise = (value: number): number =>
  Number.isInteger(value) ? value : Number(value.toPrecision(12));

export const ratioOn = ({ ratio, pastRatios }: ListUnit, day: number): number | null =>
  pastRatios.find(({ until }) => day < until)?.ratio ?? ratio;

/**
 * A list's figure in the game's unit, at a day's ratio or else the current one.
 * Null while a list with its own unit has no ratio.
 */
export function inGameUnit(unit: ListUnit, listed: number, day = Infinity): number | null {
  if (!unit.ownUnit) return listed;
  const ratio = ratioOn(unit, day);
  return ratio === null ? null : Number((listed * ratio).toPrecision(4));
}
