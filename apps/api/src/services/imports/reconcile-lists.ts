import { furtherApart } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { RatioChange } from '../../db/schema/imports';
import { sources, type SourceRow } from '../../db/schema/sources';
import { touchGame } from '../games';
import { gameSources } from '../sources/registry';
import { dayOf } from '../values/runs';
import { ratioOn } from '../values/units';
import {
  loadPricedLists,
  looksCopied,
  measureRatio,
  referenceOf,
  type PricedList,
} from './compare';

const RATIO_DRIFT = 0.02;

/** Measures a game's ratios and looks for copies again. Call it inside `changeGame`. */
export async function reconcileLists(ctx: Context, gameId: string): Promise<SourceRow[]> {
  const lists = await loadPricedLists(ctx.db, await gameSources(ctx, gameId));
  await compareLists(ctx, lists);
  await touchGame(ctx, gameId);
  return lists.map(({ source }) => source);
}

/** Stores each list's ratio and suspected original, in `lists` too, and gives the ratios replaced. */
export async function compareLists(ctx: Context, lists: PricedList[]): Promise<RatioChange[]> {
  async function update(list: PricedList, fields: Partial<SourceRow>): Promise<void> {
    await ctx.db.update(sources).set(fields).where(eq(sources.key, list.source.key));
    list.source = { ...list.source, ...fields };
  }

  const replaced: RatioChange[] = [];
  const reference = referenceOf(lists);
  for (const list of lists) {
    const { key, ownUnit, ratio, pastRatios } = list.source;
    const measured = ownUnit && reference && measureRatio(list, reference);
    if (!measured || (ratio !== null && !furtherApart(measured, ratio, RATIO_DRIFT, ratio)))
      continue;
    replaced.push({ key, ratio, pastRatios, replacedBy: measured });
    await update(list, { ratio: measured, pastRatios: retireRatio(list.source, reference.source) });
  }

  for (const [at, list] of lists.entries()) {
    const trusted = list.source.copyOf === null ? lists.slice(0, at) : [];
    const original = trusted.find(
      (other) => other.source.copyOf === null && looksCopied(list, other),
    );
    const suspectedCopyOf = original?.source.id ?? null;
    if (suspectedCopyOf !== list.source.suspectedCopyOf) await update(list, { suspectedCopyOf });
  }
  return replaced;
}

/** Earlier days keep the ratio that they had. */
function retireRatio(source: SourceRow, reference: SourceRow): SourceRow['pastRatios'] {
  const until = dayOf(Math.max(Number(source.measuredAt), Number(reference.measuredAt)));
  const ratio = ratioOn(source, until - 1);
  const earlier = source.pastRatios.filter((past) => past.until < until);
  return ratio === null ? earlier : [...earlier, { ratio, until }];
}
