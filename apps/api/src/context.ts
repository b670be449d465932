import { SECOND } from '@evenhand/contracts';
import type pg from 'pg';
import type { DestinationStream, Logger } from 'pino';
import { createDatabase, createPool, migrateDatabase, type Database } from './db/client';
import type { Env } from './env';
import { GAME_DEFINITIONS } from './games';
import type { GameDefinition } from './games/definition';
import { createLog } from './log';

/** What every service works with. The server, the worker and the curator each open one. */
export interface Context {
  env: Env;
  db: Database;
  pool: pg.Pool;
  log: Logger;
  /** Epoch milliseconds. The only clock: neither services nor SQL read another. */
  now: () => number;
  definitions: readonly GameDefinition[];
  close(): Promise<void>;
}

export interface ContextOptions extends Partial<Pick<Context, 'now' | 'definitions'>> {
  logTo?: DestinationStream;
  /** How long the database may be silent. By default, long enough for an import. */
  timeoutSeconds?: number;
}

/** Migrates the database, then connects to it. */
export async function openContext(env: Env, options: ContextOptions = {}): Promise<Context> {
  const { now = () => Date.now(), definitions = GAME_DEFINITIONS, logTo } = options;
  const { timeoutSeconds = env.IMPORT_TIMEOUT_SECONDS } = options;
  await migrateDatabase(env.DATABASE_URL);
  const pool = createPool(env.DATABASE_URL, timeoutSeconds * SECOND);
  const log = createLog(env.LOG_LEVEL, logTo);
  return { env, db: createDatabase(pool), pool, log, now, definitions, close: () => pool.end() };
}
