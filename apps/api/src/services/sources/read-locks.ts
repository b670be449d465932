import type { Context } from '../../context';
import { withConnection } from '../../db/client';
import { outage } from '../../db/failures';

export interface ReadLocks {
  /** Aborts if the locks are lost, since another worker may then take over. */
  signal: AbortSignal;
  /** Takes a list until the work ends. False if someone else is reading it. */
  claimList(sourceKey: number): Promise<boolean>;
  withHost<T>(host: string, work: () => Promise<T>): Promise<T>;
}

/** Locks that belong to one connection, so PostgreSQL frees them when their worker dies. */
export function withReadLocks<T>(ctx: Context, work: (locks: ReadLocks) => Promise<T>): Promise<T> {
  return withConnection(ctx.env.DATABASE_URL, async (client) => {
    const lost = new AbortController();
    client.once('error', (error) => lost.abort(outage(error)));
    // By default the server takes two hours to notice that a machine has vanished.
    await client.query(
      'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3',
    );
    return work({
      signal: lost.signal,
      async claimList(sourceKey) {
        const { rows } = await client.query<{ claimed: boolean }>(
          `select pg_try_advisory_lock(hashtext('list'), $1) as claimed`,
          [sourceKey],
        );
        return rows[0]?.claimed === true;
      },
      async withHost(host, ask) {
        await client.query(`select pg_advisory_lock(hashtext('host'), hashtext($1))`, [host]);
        return ask().finally(() =>
          client.query(`select pg_advisory_unlock(hashtext('host'), hashtext($1))`, [host]),
        );
      },
    });
  });
}
