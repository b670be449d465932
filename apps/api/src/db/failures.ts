import { DrizzleQueryError } from 'drizzle-orm';
import type pg from 'pg';
import { Problem } from '../lib/problem';

/** The database is away or overwhelmed, and the same work may succeed in a moment. */
export class DatabaseOutage extends Problem {
  constructor(cause: unknown, message = 'The service is briefly unavailable.') {
    super('unavailable', message, { cause, retryAfterSeconds: 2 });
  }
}

/** The driver's own error. Drizzle's wrapper quotes the query's values, which stay out of logs. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError || error instanceof DatabaseOutage
    ? withoutQuery(error.cause)
    : error;

/** PostgreSQL's SQLSTATE or the socket's code, or "" if there is neither. */
export function errorCode(error: unknown): string {
  const cause = withoutQuery(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

const SOCKET_FAULT = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|NOENT|AI_|HOST|NET)/;
// Connection, resource and shutdown faults; a deadlock; a transaction that was left idle;
// a server that has become a standby; and a database that is closed to connections.
const PASSING_FAULT = /^((08|53|57)...|40P01|25P03|25006|55000)$/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof DatabaseOutage;
  const code = errorCode(error);
  // A query that fails without a code got no answer from the server.
  return !code || SOCKET_FAULT.test(code) || PASSING_FAULT.test(code);
}

export function explainConnectionFailure({ host, port }: pg.Client, cause: unknown): Problem {
  const reason = (cause instanceof Error && cause.message) || errorCode(cause);
  return new DatabaseOutage(
    cause,
    `Cannot use PostgreSQL at ${host}:${port} (${reason}). ` +
      'Start the server, or set DATABASE_URL to one that you can reach.',
  );
}
