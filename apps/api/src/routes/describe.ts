import { ErrorReply } from '@evenhand/contracts';
import type { DocumentDecoration } from 'elysia';
import * as z from 'zod';

const json = (description: string, schema: z.ZodType) => ({
  description,
  content: {
    'application/json': {
      schema: z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }) as object,
    },
  },
});

/** A route's OpenAPI entry. Unlike Elysia's `response`, it does not validate each reply again. */
export const describeRoute = (summary: string, reply: z.ZodType): DocumentDecoration => ({
  summary,
  responses: { 200: json('Success', reply), default: json('Failure', ErrorReply) },
});
