import { STATUS_CODES } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND, toInstant } from '@evenhand/contracts';
import robotsParser from 'robots-parser';
import { followRedirects } from './redirects';
import {
  cacheAge,
  readFailure,
  request,
  retryAfter,
  type Reply,
  type RequestOptions,
} from './request';

/** A longer wait fails the read instead of holding a worker. */
const MAX_WAIT = 30 * SECOND;
const WAIT_AFTER_429 = MINUTE;
/** RFC 9309 lets a client ignore the rest. */
const MAX_ROBOTS_LENGTH = 512 * 1024;

/** What all workers know of the hosts. */
export interface HostMemory {
  /** Runs `work` while nobody else may ask this host. */
  exclusively<T>(host: string, work: () => Promise<T>): Promise<T>;
  waitsUntil(host: string): Promise<number>;
  holdUntil(host: string, until: number): Promise<void>;
  /** A site's robots.txt, from `load` unless a recent copy is kept. */
  robots(origin: string, load: () => Promise<string>): Promise<string>;
}

export interface ClientOptions extends RequestOptions {
  hosts: HostMemory;
  now: () => number;
  /** The wait between two pages. */
  pauseMs: number;
}

export interface Page {
  url: string;
  text: string;
  /** When the list was seen to hold this text: the time of the reply, less its age in a cache. */
  measuredAt: number;
}

/** Fetches a list's pages in turn, by the rules of conduct. */
export async function* fetchPages(urls: string[], options: ClientOptions): AsyncGenerator<Page> {
  for (const [at, url] of urls.entries()) {
    if (at > 0) await sleep(options.pauseMs, undefined, { signal: options.signal });
    const reply = await followRedirects(new URL(url), (next) => sendIfAllowed(next, options));
    if (reply.status !== 200) throw refusal(new URL(url).host, reply);
    yield { url, text: reply.text, measuredAt: options.now() - cacheAge(reply) };
  }
}

async function sendIfAllowed(url: URL, options: ClientOptions): Promise<Reply> {
  const address = new URL('/robots.txt', url);
  const text = await options.hosts.robots(url.origin, () => fetchRobots(address, options));
  const robots = robotsParser(address.href, text);
  if (!robots.isAllowed(url.href, options.userAgent)) {
    throw readFailure(`The robots.txt of ${url.host} does not allow reading this list.`);
  }
  const crawlDelay = (robots.getCrawlDelay(options.userAgent) ?? 0) * SECOND;
  return sendInTurn(url, options, crawlDelay);
}

/** By RFC 9309, a robots.txt that answers 4xx sets no rules, and one that fails forbids all. */
async function fetchRobots(url: URL, options: ClientOptions): Promise<string> {
  const reply = await followRedirects(url, (next) => sendInTurn(next, options, 0));
  if (reply.status === 429 || reply.status >= 500) throw refusal(`${url.host}/robots.txt`, reply);
  return reply.text.slice(0, MAX_ROBOTS_LENGTH).replaceAll('\0', '');
}

/** One request at a time to a host, and none before it is ready. A short 429 gets one more try. */
function sendInTurn(url: URL, options: ClientOptions, crawlDelay: number): Promise<Reply> {
  return options.hosts.exclusively(url.host, async () => {
    const { reply, wait } = await sendWhenReady(url, options, crawlDelay);
    if (reply.status !== 429 || wait > MAX_WAIT) return reply;
    return (await sendWhenReady(url, options, crawlDelay)).reply;
  });
}

async function sendWhenReady(url: URL, options: ClientOptions, crawlDelay: number) {
  const { hosts, now, pauseMs, signal } = options;
  const until = await hosts.waitsUntil(url.host);
  const left = until - now();
  if (left > MAX_WAIT) throw readFailure(`${url.host} asked us to wait until ${toInstant(until)}.`);
  if (left > 0) await sleep(left, undefined, { signal });

  const reply = await request(url, options);
  const unstated = reply.status === 429 ? 2 * pauseMs || WAIT_AFTER_429 : 0;
  const wait = Math.max(retryAfter(reply, now()) ?? unstated, crawlDelay);
  if (wait > 0) await hosts.holdUntil(url.host, now() + wait);
  return { reply, wait };
}

const refusal = (who: string, { status }: Reply) =>
  readFailure(`${who} answered ${status} (${STATUS_CODES[status] ?? 'unknown status'}).`);
