import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { SECOND } from '@evenhand/contracts';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { DatabaseOutage, explainConnectionFailure } from './failures';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** A lost connection also fails the query that needs it, which is where it is handled. */
const leaveToQuery = () => undefined;

/**
 * A connection can die without either end being told. With `timeoutMs`, we give up a query that
 * gets no answer, and PostgreSQL gives up a transaction, and its locks, that hears nothing more.
 */
function settings(url: string, timeoutMs?: number): pg.ClientConfig {
  // Like psql, use the system's user when the address names none, even if USER is unset.
  if (!url.includes('@')) pg.defaults.user ??= userInfo().username;
  return {
    connectionString: url,
    fallback_application_name: 'evenhand',
    connectionTimeoutMillis: 10 * SECOND,
    query_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // Only in this mode does a timeout close the connection. Otherwise the pool hands it out again.
    pipeline: timeoutMs !== undefined,
  };
}

export function createPool(url: string, timeoutMs: number): pg.Pool {
  return new pg.Pool(settings(url, timeoutMs))
    .on('error', leaveToQuery)
    .on('connect', (client) => client.on('error', leaveToQuery));
}

export async function connect(url: string, timeoutMs?: number): Promise<pg.Client> {
  const client = new pg.Client(settings(url, timeoutMs));
  client.on('error', leaveToQuery);
  await client.connect().catch((error: unknown) => {
    throw explainConnectionFailure(client, error);
  });
  return client;
}

export async function withConnection<T>(url: string, work: (client: pg.Client) => Promise<T>) {
  const client = await connect(url);
  return work(client).finally(() => client.end());
}

const onDriver = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

export function createDatabase(pool: pg.Pool): Database {
  const db = onDriver(pool);
  // Drizzle's own version never gives back a connection on which BEGIN failed.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseOutage(error);
    });
    return onDriver(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

/** Safe to call from many processes at once: they take turns. */
export const migrateDatabase = (url: string): Promise<void> =>
  withConnection(url, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('evenhand migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  });
