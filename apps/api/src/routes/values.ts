import {
  CatalogueWire,
  CURVE_DAYS,
  GameCredits,
  GameList,
  HistoryBatch,
  ItemHistory,
  ItemValues,
  MAX_HISTORY_BATCH,
} from '@evenhand/contracts';
import { Elysia } from 'elysia';
import * as z from 'zod';
import type { Context } from '../context';
import { changeTag } from '../db/changes';
import { Problem } from '../lib/problem';
import { ALL_GAMES, type ReplyCache } from '../plugins/reply-cache';
import { requireGame } from '../services/games';
import { loadCatalogueWire } from '../services/values/catalogue';
import { listGamesWithData, readCredits } from '../services/values/game-list';
import { readHistoryBatch, readItemHistory, readItemValues } from '../services/values/item-values';
import { describeRoute, OR_UNCHANGED } from './describe';

/** Elysia gives null for an id whose percent-encoding is broken. */
const IdParams = z.object({ id: z.string('it is not percent-encoded UTF-8') });
const HistoryQuery = z.object({
  days: z.coerce.number().int().min(1).max(366).default(CURVE_DAYS),
});
const BatchQuery = z.object({
  items: z
    .union([z.string(), z.array(z.string())])
    .describe(`Up to ${MAX_HISTORY_BATCH} item ids, with commas between them`),
});

function batchIds({ items }: z.infer<typeof BatchQuery>): string[] {
  const ids = [items].flat().flatMap((text) => text.split(','));
  if (ids.length > MAX_HISTORY_BATCH) {
    throw new Problem('invalid', `Ask for at most ${MAX_HISTORY_BATCH} items at a time.`);
  }
  return ids;
}

export const valueRoutes = (ctx: Context, cache: ReplyCache) =>
  new Elysia()
    .get(
      '/games',
      ({ request, set }) =>
        cache.send(ALL_GAMES, request, set, async () => ({ body: await listGamesWithData(ctx) })),
      { detail: describeRoute('The games that have data.', GameList, OR_UNCHANGED) },
    )
    .get(
      '/games/:id/items',
      ({ params: { id }, request, set }) =>
        cache.send(changeTag(id, 'game'), request, set, async () => ({
          body: await loadCatalogueWire(ctx, id),
        })),
      {
        params: IdParams,
        detail: describeRoute(
          "A game's items and each list's figures, in columns.",
          CatalogueWire,
          OR_UNCHANGED,
        ),
      },
    )
    .get('/games/:id/credits', ({ params }) => readCredits(ctx, params.id), {
      params: IdParams,
      detail: describeRoute("The lists that a game's data comes from.", GameCredits),
    })
    .get(
      '/games/:id/history',
      async ({ params, query }) =>
        readHistoryBatch(ctx, (await requireGame(ctx, params.id)).id, batchIds(query)),
      {
        query: BatchQuery,
        params: IdParams,
        detail: describeRoute(
          'The last 30 days of several items. Unknown ids are left out.',
          HistoryBatch,
        ),
      },
    )
    .get('/items/:id/values', ({ params }) => readItemValues(ctx, params.id), {
      params: IdParams,
      detail: describeRoute("An item's reconciled value, and what each list says.", ItemValues),
    })
    .get('/items/:id/history', ({ params, query }) => readItemHistory(ctx, params.id, query.days), {
      query: HistoryQuery,
      params: IdParams,
      detail: describeRoute('A point for each UTC day, null where no list was read.', ItemHistory),
    });
