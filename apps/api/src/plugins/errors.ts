import { ERROR_STATUS, type ErrorReply } from '@evenhand/contracts';
import { Elysia, NotFoundError, ParseError, ValidationError } from 'elysia';
import type { Context } from '../context';
import { DatabaseOutage, isDatabaseOutage } from '../db/failures';
import { Problem } from '../lib/problem';

/** Gives every failure the one error shape. */
export function errorReplies(ctx: Context) {
  return new Elysia().onError({ as: 'global' }, ({ error, set, request, path }): ErrorReply => {
    const { code, message, details } = toProblem(error);
    set.status = ERROR_STATUS[code];
    if (details.retryAfterSeconds) set.headers['retry-after'] = String(details.retryAfterSeconds);
    if (set.status >= 500) {
      const level = code === 'internal' ? 'error' : 'warn';
      ctx.log[level]({ method: request.method, path, err: error }, 'request failed');
    }
    return { error: { code, message } };
  });
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof NotFoundError) return new Problem('not_found', 'There is no such route.');
  if (error instanceof ParseError) {
    return error.cause instanceof Problem
      ? error.cause
      : new Problem('invalid', 'The request body is not valid JSON.');
  }
  if (error instanceof ValidationError) {
    const [fault] = error.all;
    const where =
      fault && 'path' in fault && fault.path ? `${error.type} (${fault.path})` : error.type;
    return new Problem('invalid', `Invalid ${where}: ${fault?.summary ?? 'wrong shape'}`);
  }
  if (isDatabaseOutage(error)) return new DatabaseOutage(error);
  return new Problem('internal', 'Something went wrong on our side.');
}
