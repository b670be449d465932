import { SECOND } from '@evenhand/contracts';
import { sql } from 'drizzle-orm';
import type { Database } from './client';
import { holdConnection, type HeldConnection } from './held-connection';

const CHANGES_CHANNEL = 'evenhand_changes';

/** `game` is a game's settings, lists or items, on which all of its replies depend. */
export type Topic = 'game' | 'codes' | 'shop';

export const changeTag = (gameId: string, topic: Topic): string => `${topic}:${gameId}`;

/** Has every API server drop the replies that this outdates, once the transaction commits. */
export async function announceChange(db: Database, gameId: string, topic: Topic): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANGES_CHANNEL}, ${changeTag(gameId, topic)})`);
}

interface Follower {
  onChange(tag: string): void;
  onLost(reason: unknown): void;
  onBack(): void;
}

/** Hears announcements, and reconnects by itself. Those made while not `connected` are missed. */
export async function followChanges(url: string, timeoutMs: number, follower: Follower) {
  let listening: HeldConnection;
  let closed = false;

  async function listen(): Promise<void> {
    const connection = await holdConnection(url, timeoutMs);
    await connection.listen(CHANGES_CHANNEL, follower.onChange);
    if (closed) return connection.close();
    connection.lost.throwIfAborted();
    connection.lost.addEventListener('abort', () => {
      follower.onLost(connection.lost.reason);
      retry();
    });
    listening = connection;
  }

  function retry(): void {
    if (!closed) setTimeout(() => void listen().then(follower.onBack, retry), SECOND / 2).unref();
  }

  await listen();
  return {
    connected: () => !listening.lost.aborted,
    close: () => {
      closed = true;
      return listening.close();
    },
  };
}
