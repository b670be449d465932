import { cors } from '@elysia/cors';
import { node } from '@elysia/node';
import { Elysia } from 'elysia';
import type { Context } from './context';
import { errorReplies } from './plugins/errors';
import { jsonBodies } from './plugins/json-body';
import type { ReplyCache } from './plugins/reply-cache';
import { accountRoutes } from './routes/account';
import { codeRoutes } from './routes/codes';
import { openApiRoute } from './routes/describe';
import { healthRoutes } from './routes/health';
import { pageRoutes } from './routes/pages';
import { shopRoutes } from './routes/shop';
import { valueRoutes } from './routes/values';

export function buildApp(ctx: Context, cache: ReplyCache) {
  return new Elysia({ adapter: node() })
    .headers({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' })
    .onRequest(({ set }) => {
      // The app corrects its clock by this, so it comes from the clock that dates the data.
      set.headers.date = new Date(ctx.now()).toUTCString();
    })
    .use(
      cors({
        origin: ctx.env.WEB_ORIGINS.map((address) => new URL(address).origin),
        methods: 'GET, POST, PUT, DELETE',
        allowedHeaders: ['Authorization', 'Content-Type', 'If-None-Match'],
        exposeHeaders: ['ETag', 'Date', 'Retry-After'],
        credentials: false,
        maxAge: 86_400,
      }),
    )
    .use(errorReplies(ctx))
    .use(jsonBodies())
    .use(openApiRoute())
    .use(healthRoutes(ctx))
    .use(valueRoutes(ctx, cache))
    .use(codeRoutes(ctx, cache))
    .use(shopRoutes(ctx, cache))
    .use(accountRoutes(ctx))
    .use(pageRoutes(ctx));
}
