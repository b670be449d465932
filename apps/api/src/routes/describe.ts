import { openapi } from '@elysia/openapi';
import { ErrorReply } from '@evenhand/contracts';
import type { DocumentDecoration } from 'elysia';
import * as z from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** As input, an object may have more fields than it names, so a reply can gain one. */
function toSchema(schema: z.ZodType): object {
  const { $schema, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}

const json = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: toSchema(schema) } },
});

/** A route's OpenAPI entry. Unlike Elysia's `response`, it does not validate each reply again. */
export const describeRoute = (
  summary: string,
  reply: z.ZodType,
  others?: DocumentDecoration['responses'],
): DocumentDecoration => ({
  summary,
  responses: {
    200: json('Success', reply),
    ...others,
    default: { $ref: '#/components/responses/Failure' },
  },
});

export const OR_UNCHANGED = { 304: { description: 'It still has the ETag in If-None-Match' } };
export const orUnavailable = (reply: z.ZodType) => ({ 503: json('Unavailable', reply) });
export const SIGNED_IN: DocumentDecoration = { security: [{ serverToken: [] }] };

export const openApiRoute = () =>
  openapi({
    provider: null,
    specPath: '/openapi.json',
    mapJsonSchema: { zod: toSchema },
    documentation: {
      info: {
        title: 'Evenhand API',
        description: 'Dated item prices, codes, shop stock and synced inventories.',
        version: manifest.version,
      },
      components: {
        responses: { Failure: json('A refusal or a failure', ErrorReply) },
        securitySchemes: {
          serverToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/session' },
        },
      },
    },
  });
