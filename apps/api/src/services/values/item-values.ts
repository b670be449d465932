import {
  changeSince,
  CURVE_DAYS,
  DAY,
  dayPoint,
  reconcile,
  splitItemId,
  toInstant,
  utcDate,
  type BatchPoint,
  type DailyPoint,
  type HistoryBatch,
  type ItemValues,
} from '@evenhand/contracts';
import type { Context } from '../../context';
import { Problem } from '../../lib/problem';
import { loadItemFigures, type ItemFigures } from './item-figures';
import { listPrice, valueOn } from './list-price';
import { dayOf } from './runs';

async function requireFigures(
  ctx: Context,
  itemId: string,
  sinceDay: number,
): Promise<ItemFigures> {
  const found = await loadItemFigures(ctx.db, splitItemId(itemId).gameId, [itemId], sinceDay);
  const item = found.get(itemId);
  if (!item) throw new Problem('not_found', `There is no item "${itemId}".`);
  return item;
}

export async function readItemValues(ctx: Context, askedId: string): Promise<ItemValues> {
  const now = ctx.now();
  const { itemId, lists } = await requireFigures(ctx, askedId, dayOf(now) - 30);
  const priced = lists.flatMap(({ list, runs }) => {
    const price = listPrice(list, runs);
    return price ? { list, price } : [];
  });
  const votes = priced.filter(({ list }) => list.copyOf === null).map(({ price }) => price);
  return {
    ...reconcile(itemId, votes, now),
    change30d: changeSince(votes, (vote) => vote.monthAgo, now),
    sources: priced.map(({ list, price }) => ({
      itemId,
      sourceId: list.id,
      sourceName: list.name,
      value: price.value,
      measuredAt: toInstant(price.measuredAt),
      copyOf: list.copyOf,
      demand: price.demand,
      listedValue: list.ownUnit ? price.listedValue : null,
      changedAt: price.changedAt === null ? null : toInstant(price.changedAt),
    })),
  };
}

function curve({ lists }: ItemFigures, firstDay: number, days: number) {
  const voters = lists.filter(({ list }) => list.copyOf === null);
  return Array.from({ length: days }, (_, at) =>
    dayPoint(voters.flatMap(({ list, runs }) => valueOn(list, runs, firstDay + at) ?? [])),
  );
}

/** One point for each of the last `days` days, ending today. */
export async function readItemHistory(
  ctx: Context,
  askedId: string,
  days: number,
): Promise<DailyPoint[]> {
  const firstDay = dayOf(ctx.now()) - days + 1;
  const item = await requireFigures(ctx, askedId, firstDay);
  return curve(item, firstDay, days).map((point, at) => ({
    itemId: item.itemId,
    date: utcDate((firstDay + at) * DAY),
    ...point,
  }));
}

export async function readHistoryBatch(
  ctx: Context,
  gameId: string,
  itemIds: readonly string[],
): Promise<HistoryBatch> {
  const firstDay = dayOf(ctx.now()) - CURVE_DAYS + 1;
  const items: HistoryBatch['items'] = {};
  for (const [id, item] of await loadItemFigures(ctx.db, gameId, itemIds, firstDay)) {
    items[id] = curve(item, firstDay, CURVE_DAYS).map(
      ({ value, low, high }): BatchPoint =>
        value ?? (low === null || high === null ? null : [low, high]),
    );
  }
  return { firstDate: utcDate(firstDay * DAY), items };
}
