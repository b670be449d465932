import { MINUTE, SECOND } from '@evenhand/contracts';
import type { Context as Exchange } from 'elysia';
import type { Context } from '../context';
import { changeTag, followChanges, type Topic } from '../db/changes';
import { prepareReply, sendReply, type PreparedReply } from './prepared-reply';
import { createReplay } from './replay';

/** Bounds how long a change that nobody announced, such as one made in SQL, goes unseen. */
const LONGEST_KEEP = 5 * MINUTE;
/** A build that has read nothing yet cannot be out of date. */
const NOT_BEGUN = Infinity;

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
export async function createReplyCache({ env, log, now }: Context) {
  const entries = new Map<string, Entry>();
  const replay = createReplay((tag) => current(tag)?.reply, now);

  function current(tag: string): Entry | undefined {
    const kept = entries.get(tag);
    return kept && now() < kept.validUntil ? kept : undefined;
  }

  function outdate(tag: string): void {
    const entry = entries.get(tag);
    if (entry && entry.validUntil !== NOT_BEGUN) entry.validUntil = 0;
  }

  function forget(tag: string): void {
    const [topic, gameId = ''] = tag.split(':');
    const topics: Topic[] = topic === 'game' ? ['game', 'codes', 'shop'] : [topic as Topic];
    for (const each of topics) outdate(changeTag(gameId, each));
    if (topic !== 'codes') outdate(ALL_GAMES);
  }

  /** Builds of one reply take turns, so that a burst of changes costs two builds, not one each. */
  function start(tag: string, build: Build): Entry {
    const entry: Entry = {
      validUntil: NOT_BEGUN,
      pending: Promise.allSettled([entries.get(tag)?.pending])
        .then(async () => {
          entry.validUntil = now() + LONGEST_KEEP;
          const { body, validUntil = Infinity } = await build();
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

  const changes = await followChanges(env.DATABASE_URL, env.DATABASE_TIMEOUT_SECONDS * SECOND, {
    onChange: forget,
    onBack: () => log.info('database back'),
    onLost(err) {
      entries.clear();
      log.warn({ err }, 'database lost');
    },
  });

  return {
    /** For a route's own write, so that its next read does not race the announcement. */
    forget,
    close: changes.close,
    repeat: replay.repeat,
    /** `tag` is `changeTag(…)` or `ALL_GAMES`. Callers that arrive together share one build. */
    send(tag: string, request: Request, set: Exchange['set'], build: Build) {
      function answer(reply: PreparedReply) {
        const body = sendReply(reply, request, set);
        replay.note(tag, reply, request, set, body);
        return body;
      }
      const { reply, pending } = current(tag) ?? start(tag, build);
      // One that waited for a build is not noted, as its Date is from before the wait.
      return reply ? answer(reply) : pending.then((built) => sendReply(built, request, set));
    },
  };
}
export type ReplyCache = Awaited<ReturnType<typeof createReplyCache>>;
