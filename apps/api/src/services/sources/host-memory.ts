import { DAY } from '@evenhand/contracts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { hostWaits, robotsFiles } from '../../db/schema/list-hosts';
import type { HostMemory } from '../../upstream/http/client';
import type { ReadLocks } from './read-locks';

const ROBOTS_LIFETIME = DAY;
/** So that one absurd header cannot silence a list for good. */
const LONGEST_HOLD = 7 * DAY;

export function hostMemory({ db, now }: Context, locks: ReadLocks): HostMemory {
  return {
    exclusively: locks.withHost,

    async waitsUntil(host) {
      const [wait] = await db.select().from(hostWaits).where(eq(hostWaits.host, host));
      return wait?.until.getTime() ?? 0;
    },

    async holdUntil(host, asked) {
      const until = new Date(Math.min(asked, now() + LONGEST_HOLD));
      await db
        .insert(hostWaits)
        .values({ host, until })
        .onConflictDoUpdate({ target: hostWaits.host, set: { until } });
    },

    async robots(origin, load) {
      const [kept] = await db.select().from(robotsFiles).where(eq(robotsFiles.origin, origin));
      if (kept && now() - kept.readAt.getTime() < ROBOTS_LIFETIME) return kept.body;
      const fresh = { body: await load(), readAt: new Date(now()) };
      await db
        .insert(robotsFiles)
        .values({ origin, ...fresh })
        .onConflictDoUpdate({ target: robotsFiles.origin, set: fresh });
      return fresh.body;
    },
  };
}
