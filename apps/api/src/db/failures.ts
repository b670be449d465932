import { DrizzleQueryError } from 'drizzle-orm';
import type pg from 'pg';
import { Problem } from '../lib/problem';

/** The driver's own error. Drizzle's wrapper quotes the query's values, which stay out of logs. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** PostgreSQL's SQLSTATE or the socket's code, or "" if there is neither. */
export function errorCode(error: unknown): string {
  const cause = error instanceof Problem ? error.cause : withoutQuery(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

// Socket errors, PostgreSQL's classes 08, 53 and 57, and a database closed to connections.
const OUTAGE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_|EHOST|ENET|(08|53|57)...$|55000$)/;

export function isDatabaseOutage(error: unknown): boolean {
  const code = errorCode(error);
  // A query that fails without a code got no answer from the server.
  return code ? OUTAGE.test(code) : error instanceof DrizzleQueryError;
}

export function explainConnectionFailure({ host, port }: pg.Client, cause: unknown): Problem {
  const reason = (cause instanceof Error && cause.message) || errorCode(cause);
  return new Problem(
    'unavailable',
    `Cannot use PostgreSQL at ${host}:${port} (${reason}). ` +
      'Start the server, or set DATABASE_URL to one that you can reach.',
    { cause },
  );
}

export const outage = (cause: unknown): Problem =>
  new Problem('unavailable', 'The service is briefly unavailable.', {
    cause,
    retryAfterSeconds: 2,
  });
