import { SECOND } from '@evenhand/contracts';
import { sql } from 'drizzle-orm';
import type pg from 'pg';
import { connect, type Database } from './client';

const CHANGES_CHANNEL = 'evenhand_changes';

/** `game` is a game's settings, lists or items, on which all of its replies depend. */
export type Topic = 'game' | 'codes' | 'shop';

export const changeTag = (gameId: string, topic: Topic): string => `${topic}:${gameId}`;

/** Has every API server drop the replies that this outdates, once the transaction commits. */
export async function announceChange(db: Database, gameId: string, topic: Topic): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANGES_CHANNEL}, ${changeTag(gameId, topic)})`);
}

/** Hears announcements, and reconnects by itself. Those made while not `connected` are missed. */
export async function followChanges(
  url: string,
  onChange: (tag: string) => void,
  onLost: () => void,
) {
  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const client = await connect(url);
    if (closed) return client.end();
    client.on('notification', ({ payload = '' }) => onChange(payload));
    await client.query(`listen ${CHANGES_CHANNEL}`);
    listening = client.once('end', () => {
      listening = undefined;
      onLost();
      retry();
    });
  }

  function retry(): void {
    if (!closed) setTimeout(() => void listen().catch(retry), SECOND / 2).unref();
  }

  await listen();
  return {
    connected: () => listening !== undefined,
    close: async () => {
      closed = true;
      await listening?.end();
    },
  };
}
