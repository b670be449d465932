import type pg from 'pg';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { createDatabase, createPool, migrateDatabase, type Database } from './db/client';
import { withoutQuery } from './db/failures';
import type { Env } from './env';
import { GAME_DEFINITIONS } from './games';
import type { GameDefinition } from './games/definition';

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
}

/** Migrates the database, then connects to it. */
export async function openContext(env: Env, options: ContextOptions = {}): Promise<Context> {
  const { now = () => Date.now(), definitions = GAME_DEFINITIONS, logTo } = options;
  await migrateDatabase(env.DATABASE_URL);
  const pool = createPool(env.DATABASE_URL);
  const serializers = { err: (error: Error) => stdSerializers.err(withoutQuery(error) as Error) };
  const log = pino({ level: env.LOG_LEVEL, serializers }, logTo);
  return { env, db: createDatabase(pool), pool, log, now, definitions, close: () => pool.end() };
}
