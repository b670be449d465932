import { Code, CodeList, CodeReportRequest, Slug } from '@evenhand/contracts';
import { Elysia } from 'elysia';
import * as z from 'zod';
import type { Context } from '../context';
import { changeTag } from '../db/changes';
import { clientAddress, createRateLimit } from '../plugins/rate-limit';
import type { ReplyCache } from '../plugins/reply-cache';
import { listCodes } from '../services/codes/codes';
import { reportCode } from '../services/codes/reports';
import { describeRoute, OR_UNCHANGED } from './describe';

const params = z.object({ id: Slug });

export function codeRoutes(ctx: Context, cache: ReplyCache) {
  const limitReports = createRateLimit(ctx, 'reports', ctx.env.REPORTS_PER_MINUTE);

  return new Elysia()
    .get(
      '/games/:id/codes',
      ({ params: { id }, request, set }) =>
        cache.send(changeTag(id, 'codes'), request, set, async () => {
          const { codes, validUntil } = await listCodes(ctx, id);
          return { body: codes, validUntil };
        }),
      {
        params,
        detail: describeRoute(
          "A game's codes: active first, then newest first",
          CodeList,
          OR_UNCHANGED,
        ),
      },
    )
    .post(
      '/codes/:id/reports',
      async ({ params: { id }, body, request }) => {
        await limitReports(clientAddress(ctx, request));
        const code = await reportCode(ctx, id, body);
        cache.forget(changeTag(code.gameId, 'codes'));
        return code;
      },
      {
        params,
        parse: 'json',
        body: CodeReportRequest,
        detail: describeRoute("Say whether a code worked. A device's first answer stands.", Code),
      },
    );
}
