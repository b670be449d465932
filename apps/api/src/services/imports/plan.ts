import type { Context } from '../../context';
import type { GameRow } from '../../db/schema/games';
import type { ImportReport } from '../../db/schema/imports';
import type { ListingRow } from '../../db/schema/items';
import type { SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import type { ValueReading } from '../../upstream/rows';
import { definitionOf } from '../games';
import { loadFamilyBook, loadListings } from '../items/store';
import { gameSources } from '../sources/registry';
import { hasValues, loadFigures, type ListFigures } from '../values/figure-store';
import { loadPricedList, toPricedList, type PricedList } from '../values/priced-list';
import { dayOf } from '../values/runs';
import { growAxes } from './axes';
import { checkUnit, largestMoves, sweepingMove } from './guards';
import { withFormsFromNames } from './named-forms';
import { planFigures } from './plan-figures';
import { planItems } from './plan-items';
import { toRecords, type Warn } from './records';

export interface Delivery {
  reading: ValueReading;
  /** Epoch milliseconds. It dates the rows that carry no date of their own. */
  measuredAt: number;
  /** Read from the list's address, with no curator to see what happens. */
  polled: boolean;
}

/** Works out all that a reading would change, and whether it should be held. It stores nothing. */
export async function planImport(
  ctx: Context,
  game: GameRow,
  source: SourceRow,
  { reading, measuredAt, polled }: Delivery,
) {
  const warnings = [...(reading.warnings ?? [])];
  const warn: Warn = (message) => {
    if (message) warnings.push(message);
  };

  const book = await loadFamilyBook(ctx.db, game.id);
  const forms = growAxes(game.formAxes, reading.formAxes);
  const rows = withFormsFromNames(reading.rows, forms.axes, book.hasName, warn);
  const { records, times } = toRecords(rows, { measuredAt, now: ctx.now() }, warn);
  const priced = rows.filter(({ value }) => value !== null).length;
  if (polled && priced === 0) throw new Problem('invalid', 'The list has no prices.');

  const listings = await loadListings(ctx.db, source.key);
  const figures = await loadFigures(ctx.db, source, dayOf(times.oldest) - 1);
  const nicknames = definitionOf(ctx, game.id)?.nicknames ?? {};
  const setting = { source, polled, book, listings, figures, nicknames, times };
  const items = planItems(records, setting, warn);
  const prices = planFigures(items.entries, setting, warn);

  const planned = items.entries.map(({ listing }) => listing);
  const { own, lists } = await listsWith(ctx, source, [...planned, ...items.absent], figures);
  const unit = checkUnit(own, lists);
  const report: ImportReport = {
    rows: rows.length,
    priced,
    changed: prices.changed,
    newItems: items.families.created.length,
    ambiguous: planned.filter(({ familyNumber }) => familyNumber === null).length,
    largestMoves: largestMoves(prices.moves),
    warnings,
    holdReason: sweepingMove(prices.moves) ?? unit.doubt ?? null,
  };
  return { source, forms, times, items, prices, own, lists, unitChecked: unit.checked, report };
}
export type ImportPlan = Awaited<ReturnType<typeof planImport>>;

/** The game's lists in order of trust, with one of them as it would stand after the import. */
async function listsWith(
  ctx: Context,
  source: SourceRow,
  listings: ListingRow[],
  figures: ListFigures,
) {
  const own = toPricedList(source, listings, figures);
  const lists: PricedList[] = [];
  for (const other of await gameSources(ctx, source.gameId)) {
    if (other.key === source.key) lists.push(own);
    else if (hasValues(other)) lists.push(await loadPricedList(ctx.db, other));
  }
  return { own, lists };
}
