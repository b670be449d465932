import { plural } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { ImportReport } from '../../db/schema/imports';
import type { SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import type { ValueReading } from '../../upstream/rows';
import { loadFamilies, loadListings } from '../items/store';
import { gameSources } from '../sources/registry';
import { loadFigures } from '../values/figure-store';
import { dayOf } from '../values/runs';
import {
  loadPricedLists,
  measureRatio,
  referenceOf,
  toPricedList,
  type PricedList,
} from './compare';
import {
  FROZEN_DAYS,
  isFrozen,
  isOtherUnit,
  largestMoves,
  otherUnitReason,
  shortList,
  sweepingMove,
} from './guards';
import { addEntries, lastOfEachDay, readTimesOf } from './plan-figures';
import { planItems } from './plan-items';
import { toRecords } from './records';

export interface Delivery {
  reading: ValueReading;
  /** Epoch milliseconds. It dates the rows that carry no date of their own. */
  measuredAt: number;
  /** Read from the list's address, not from a curator's file. Only a polled list can freeze. */
  polled: boolean;
}

/** Works out all that a reading would change, and whether it should be held. It stores nothing. */
export async function planImport(
  ctx: Context,
  source: SourceRow,
  { reading, measuredAt, polled }: Delivery,
) {
  const warnings = [...(reading.warnings ?? [])];
  const warn = (message: string | undefined) => void (message && warnings.push(message));
  const records = toRecords(reading.rows, { measuredAt, now: ctx.now() }, warn);
  const priced = reading.rows.filter(({ value }) => value !== null).length;
  if (polled && priced === 0) throw new Problem('invalid', 'The list has no prices.');
  const read = readTimesOf(records);
  const [oldest = measuredAt] = read;
  const newest = read.at(-1) ?? measuredAt;

  const stored = await loadStored(ctx, source, dayOf(oldest) - 1);
  const { figures } = stored;
  const items = planItems(records, stored, warn);
  if (newest >= Number(source.measuredAt)) warn(shortList(records.length, source, figures));
  const { changed, overtaken, moves } = addEntries(figures, items.entries, {
    stored: source.readTimes,
    read,
  });
  if (overtaken > 0)
    warn(`Left out ${plural(overtaken, 'row')} for which a later figure is known on that day.`);
  const frozen = polled && changed === 0 && isFrozen(source, newest);
  if (frozen)
    warn(
      `Nothing on the list has changed for ${FROZEN_DAYS} days, so its figures are left to age.`,
    );

  const listings = [...items.entries.map(({ listing }) => listing), ...items.absent];
  const own = toPricedList(source, stored.others.length > 0 ? listings : [], figures);
  const lists = [...stored.others, own].sort(
    (a, b) => a.source.position - b.source.position || a.source.key - b.source.key,
  );
  const unit = checkUnit(own, lists);
  for (const list of referenceOf(lists) === own ? stored.others : []) {
    const { doubt } = checkUnit(list, lists);
    warn(doubt && `${list.source.id}: ${doubt}`);
  }
  const report: ImportReport = {
    rows: reading.rows.length,
    priced,
    changed,
    newItems: items.families.created.length,
    ambiguous: items.entries.filter(({ listing }) => listing.familyNumber === null).length,
    largestMoves: largestMoves(moves),
    warnings,
    holdReason: sweepingMove(moves) ?? unit.doubt ?? null,
  };
  const readTimes = frozen ? source.readTimes : lastOfEachDay([...source.readTimes, ...read]);
  return {
    source,
    items,
    figures,
    frozen,
    newest,
    readTimes,
    own,
    lists,
    unitChecked: unit.checked,
    report,
  };
}
export type ImportPlan = Awaited<ReturnType<typeof planImport>>;

async function loadStored(ctx: Context, source: SourceRow, sinceDay: number) {
  const siblings = (await gameSources(ctx, source.gameId)).filter(({ key }) => key !== source.key);
  return {
    source,
    families: await loadFamilies(ctx.db, source.gameId),
    listings: await loadListings(ctx.db, source.key),
    figures: await loadFigures(ctx.db, source, sinceDay),
    nicknames: ctx.definitions.find(({ id }) => id === source.gameId)?.nicknames ?? {},
    others: await loadPricedLists(ctx.db, siblings),
  };
}

/**
 * A list is held up to the reference until it has once passed or been accepted. A later change
 * of unit shows as a sweeping move.
 */
function checkUnit(own: PricedList, lists: PricedList[]): { checked: boolean; doubt?: string } {
  const { ownUnit, unitChecked } = own.source;
  const reference = referenceOf(lists);
  if (ownUnit || unitChecked || !reference || reference === own) return { checked: unitChecked };
  const ratio = measureRatio(own, reference);
  if (isOtherUnit(ratio)) return { checked: true, doubt: otherUnitReason(ratio, reference.source) };
  return { checked: ratio !== undefined };
}
