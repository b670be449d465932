import { MINUTE } from '@evenhand/contracts';
import type { Context as Exchange } from 'elysia';
import type { Context } from '../context';
import { changeTag, followChanges, type Topic } from '../db/changes';
import { prepareReply, sendReply, type PreparedReply } from './prepared-reply';

/** Bounds the harm of an announcement lost on a connection that died without notice. */
const LONGEST_KEEP = 5 * MINUTE;

/** The tag of the list of games, which a change to any game outdates. */
export const ALL_GAMES = 'games';

/** `validUntil` is for a reply that time alone outdates. */
type Build = () => Promise<{ body: unknown; validUntil?: number }>;

interface Entry {
  pending: Promise<PreparedReply>;
  reply?: PreparedReply;
  validUntil: number;
}

/** Keeps the replies that are the same for everyone, until `announceChange` outdates them. */
export async function createReplyCache(ctx: Context) {
  const entries = new Map<string, Entry>();

  function forget(tag: string): void {
    const [topic, gameId = ''] = tag.split(':');
    const topics: Topic[] = topic === 'game' ? ['game', 'codes', 'shop'] : [topic as Topic];
    for (const each of topics) entries.delete(changeTag(gameId, each));
    if (topic !== 'codes') entries.delete(ALL_GAMES);
  }

  function start(tag: string, build: Build): Entry {
    const entry: Entry = {
      validUntil: ctx.now() + LONGEST_KEEP,
      pending: build()
        .then(async ({ body, validUntil = Infinity }) => {
          entry.validUntil = Math.min(entry.validUntil, validUntil);
          return (entry.reply = await prepareReply(body, tag.startsWith('game:')));
        })
        .catch((error: unknown) => {
          if (entries.get(tag) === entry) entries.delete(tag);
          throw error;
        }),
    };
    if (changes.connected()) entries.set(tag, entry);
    return entry;
  }

  const changes = await followChanges(ctx.env.DATABASE_URL, forget, () => entries.clear());

  return {
    /** For a route's own write, so that its next read does not race the announcement. */
    forget,
    close: changes.close,
    /** `tag` is `changeTag(…)` or `ALL_GAMES`. Callers that arrive together share one build. */
    send(tag: string, request: Request, set: Exchange['set'], build: Build) {
      const kept = entries.get(tag);
      const { reply, pending } = kept && ctx.now() < kept.validUntil ? kept : start(tag, build);
      if (reply) return sendReply(reply, request, set);
      return pending.then((built) => sendReply(built, request, set));
    },
  };
}
export type ReplyCache = Awaited<ReturnType<typeof createReplyCache>>;
