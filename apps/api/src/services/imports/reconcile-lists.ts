import { furtherApart } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { RatioChange } from '../../db/schema/imports';
import { sources, type SourceRow } from '../../db/schema/sources';
import { touchGame } from '../games';
import { gameSources } from '../sources/registry';
import { hasValues } from '../values/figure-store';
import { loadPricedList, type PricedList } from '../values/priced-list';
import { dayOf } from '../values/runs';
import { ratioOn } from '../values/units';
import { looksCopied, measureRatio, referenceOf } from './compare';

const RATIO_DRIFT = 0.02;

/** Measures a game's ratios and looks for copies again. Call it inside `changeGame`. */
export async function reconcileLists(ctx: Context, gameId: string): Promise<SourceRow[]> {
  const lists: PricedList[] = [];
  for (const source of await gameSources(ctx, gameId)) {
    if (hasValues(source)) lists.push(await loadPricedList(ctx.db, source));
  }
  await compareLists(ctx, lists);
  await touchGame(ctx, gameId);
  return lists.map(({ source }) => source);
}

/** Stores each list's ratio and suspected original, in `lists` too, and gives the ratios replaced. */
export async function compareLists(ctx: Context, lists: PricedList[]): Promise<RatioChange[]> {
  const replaced = await updateRatios(ctx, lists);
  await flagCopies(ctx, lists);
  return replaced;
}

async function updateRatios(ctx: Context, lists: PricedList[]): Promise<RatioChange[]> {
  const reference = referenceOf(lists);
  if (!reference) return [];
  const replaced: RatioChange[] = [];
  for (const list of lists.filter(({ source }) => source.ownUnit)) {
    const { key, ratio, pastRatios } = list.source;
    const measured = measureRatio(list, reference);
    if (measured === undefined) continue;
    if (ratio !== null && !furtherApart(measured, ratio, RATIO_DRIFT, ratio)) continue;
    replaced.push({ key, ratio, pastRatios, replacedBy: measured });
    const retired = retireRatio(list.source, reference.source);
    await update(ctx, list, { ratio: measured, pastRatios: retired });
  }
  return replaced;
}

/** Of two lists that say the same, the less trusted one is taken for the copy. */
async function flagCopies(ctx: Context, lists: PricedList[]): Promise<void> {
  const votes = ({ source }: PricedList) => source.copyOf === null;
  for (const [at, list] of lists.entries()) {
    const moreTrusted = votes(list) ? lists.slice(0, at).filter(votes) : [];
    const original = moreTrusted.find((other) => looksCopied(list, other));
    const suspectedCopyOf = original?.source.id ?? null;
    if (suspectedCopyOf !== list.source.suspectedCopyOf) {
      await update(ctx, list, { suspectedCopyOf });
    }
  }
}

async function update(ctx: Context, list: PricedList, fields: Partial<SourceRow>): Promise<void> {
  await ctx.db.update(sources).set(fields).where(eq(sources.key, list.source.key));
  list.source = { ...list.source, ...fields };
}

/** Earlier days keep the ratio that they had. */
function retireRatio(source: SourceRow, reference: SourceRow): SourceRow['pastRatios'] {
  const until = dayOf(Math.max(Number(source.measuredAt), Number(reference.measuredAt)));
  const ratio = ratioOn(source, until - 1);
  const earlier = source.pastRatios.filter((past) => past.until < until);
  return ratio === null ? earlier : [...earlier, { ratio, until }];
}
