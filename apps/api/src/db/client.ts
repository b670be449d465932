import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { SECOND } from '@evenhand/contracts';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { explainConnectionFailure } from './failures';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** A lost connection also fails the query that needs it, which is where it is handled. */
const leaveToQuery = () => undefined;

function settings(url: string): pg.ClientConfig {
  // Like psql, use the system's user when the address names none, even if USER is unset.
  if (!url.includes('@')) pg.defaults.user ??= userInfo().username;
  return { connectionString: url, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
}

export function createPool(url: string): pg.Pool {
  return new pg.Pool(settings(url))
    .on('error', leaveToQuery)
    .on('connect', (client) => client.on('error', leaveToQuery));
}

export async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client(settings(url));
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

const onDriver = (client: pg.Pool | pg.Client | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

export function createDatabase(pool: pg.Pool): Database {
  const db = onDriver(pool);
  // Drizzle's own version never gives back a connection on which BEGIN failed.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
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
