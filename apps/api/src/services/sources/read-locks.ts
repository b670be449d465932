import { SECOND } from '@evenhand/contracts';
import type { Context } from '../../context';
import { holdConnection } from '../../db/held-connection';

export interface ReadLocks {
  /** Aborts if the locks are lost, since another worker may then take over. */
  signal: AbortSignal;
  /** Takes a list until the work ends. False if someone else is reading it. */
  claimList(sourceKey: number): Promise<boolean>;
  withHost<T>(host: string, work: () => Promise<T>): Promise<T>;
}

/** Locks that belong to one connection, so PostgreSQL frees them when their worker dies. */
export async function withReadLocks<T>({ env }: Context, work: (locks: ReadLocks) => Promise<T>) {
  const timeoutMs = env.IMPORT_TIMEOUT_SECONDS * SECOND;
  const { query, lost, close } = await holdConnection(env.DATABASE_URL, timeoutMs);
  return work({
    signal: lost,
    async claimList(sourceKey) {
      const claim = `select pg_try_advisory_lock(hashtext('list'), $1) as claimed`;
      const [row] = await query<{ claimed: boolean }>(claim, sourceKey);
      return row?.claimed === true;
    },
    async withHost(host, ask) {
      await query(`select pg_advisory_lock(hashtext('host'), hashtext($1))`, host);
      return ask().finally(() =>
        query(`select pg_advisory_unlock(hashtext('host'), hashtext($1))`, host),
      );
    },
  }).finally(close);
}
