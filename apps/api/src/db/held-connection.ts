import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { connect } from './client';
import { DatabaseOutage } from './failures';

const BEATS_PER_TIMEOUT = 4;

/**
 * A connection that is kept open for its locks or to listen. It has a heartbeat, so that both
 * ends find out if it dies unannounced: `lost` aborts, and PostgreSQL frees what it held.
 */
export async function holdConnection(url: string, timeoutMs: number) {
  const client = await connect(url, timeoutMs);
  const lost = new AbortController();
  const query = <Row extends pg.QueryResultRow>(text: string, ...values: unknown[]) =>
    client.query<Row>(text, values).then(({ rows }) => rows, fail);
  const beat = () => client.query('select').catch(close);
  const heartbeat = setInterval(beat, timeoutMs / BEATS_PER_TIMEOUT);

  async function close(cause?: unknown): Promise<void> {
    clearInterval(heartbeat);
    if (cause) lost.abort(new DatabaseOutage(cause));
    await Promise.race([client.end(), sleep(timeoutMs, undefined, { ref: false })]);
  }

  function fail(cause: unknown): never {
    void close(cause);
    throw new DatabaseOutage(cause);
  }

  client.once('error', close);
  await query(`select set_config('idle_session_timeout', $1, false)`, timeoutMs);
  return {
    query,
    lost: lost.signal,
    close: () => close(),
    async listen(channel: string, hear: (payload: string) => void): Promise<void> {
      client.on('notification', ({ payload = '' }) => hear(payload));
      await query(`listen ${channel}`);
    },
  };
}
export type HeldConnection = Awaited<ReturnType<typeof holdConnection>>;
