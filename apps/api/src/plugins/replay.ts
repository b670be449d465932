import type { IncomingMessage, ServerResponse } from 'node:http';
import { SECOND } from '@evenhand/contracts';
import type { Context as Exchange } from 'elysia';
import type { ServerRequest } from 'srvx';
import { isUnchanged, type PreparedReply } from './prepared-reply';

/** Real clients ask in a handful of ways. Any others go through the app each time. */
const MAX_ANSWERS = 64;
const PLAIN_PATH = /^(\/[\w-]+)+$/;

interface Answer {
  status: number;
  headers: string[];
  body: Buffer | undefined;
}

/** All that the app's answer to a cached route depends on, besides the reply itself. */
const wayOfAsking = ({ headers }: Pick<IncomingMessage, 'headers'>, reply: PreparedReply) =>
  `${headers.origin}\n${headers['accept-encoding']}\n${isUnchanged(reply, headers['if-none-match'])}`;

/**
 * Repeats the app's own answers from the cache, without its routing, checks and hooks, which cost
 * more than sending does. An answer is repeated only within the second that its Date names.
 */
export function createReplay(
  current: (tag: string) => PreparedReply | undefined,
  now: () => number,
) {
  const tags = new Map<string | undefined, string>();
  let answers = new WeakMap<PreparedReply, Map<string, Answer>>();
  let second = 0;

  function answersOf(reply: PreparedReply): Map<string, Answer> {
    const thisSecond = Math.floor(now() / SECOND);
    if (thisSecond !== second) [second, answers] = [thisSecond, new WeakMap()];
    let known = answers.get(reply);
    if (!known) answers.set(reply, (known = new Map<string, Answer>()));
    return known;
  }

  return {
    note(
      tag: string,
      reply: PreparedReply,
      request: ServerRequest,
      set: Exchange['set'],
      body?: Buffer,
    ): void {
      const asked = request.runtime?.node?.req;
      const known = answersOf(reply);
      if (asked?.method !== 'GET' || !PLAIN_PATH.test(asked.url ?? '') || known.size >= MAX_ANSWERS)
        return;
      tags.set(asked.url, tag);
      const headers = Object.entries(set.headers).flat().map(String);
      known.set(wayOfAsking(asked, reply), { status: Number(set.status), headers, body });
    },

    /** False if the request is for the app to answer. */
    repeat(request: IncomingMessage, response: ServerResponse): boolean {
      const tag = request.method === 'GET' && tags.get(request.url);
      const reply = tag && current(tag);
      const answer = reply && answersOf(reply).get(wayOfAsking(request, reply));
      if (answer) response.writeHead(answer.status, answer.headers).end(answer.body);
      return Boolean(answer);
    },
  };
}
