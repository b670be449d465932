import { allShops, GameShops, Slug } from '@evenhand/contracts';
import { Elysia } from 'elysia';
import * as z from 'zod';
import type { Context } from '../context';
import { changeTag } from '../db/changes';
import type { ReplyCache } from '../plugins/reply-cache';
import { readShops } from '../services/shop/shops';
import { describeRoute, OR_UNCHANGED } from './describe';

export const shopRoutes = (ctx: Context, cache: ReplyCache) =>
  new Elysia().get(
    '/games/:id/shop',
    ({ params: { id }, request, set }) =>
      cache.send(changeTag(id, 'shop'), request, set, async () => {
        const body = await readShops(ctx, id);
        const rotations = allShops(body).map((shop) => Date.parse(shop.nextRotationAt));
        return { body, validUntil: Math.min(...rotations) };
      }),
    {
      params: z.object({ id: Slug }),
      detail: describeRoute(
        "A game's main shop and its others. 404 if it has none.",
        GameShops,
        OR_UNCHANGED,
      ),
    },
  );
