import { SECOND } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import { fetchPages, type Page } from '../../upstream/http/client';
import { hostMemory } from './host-memory';
import type { ReadLocks } from './read-locks';
import { listDefinition } from './registry';
import { addressesOf } from './settings';

export const REQUEST_TIMEOUT = 30 * SECOND;

export interface FetchOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  onPage?: (done: number, total: number) => void;
}

/** All of a list's pages. If one fails they all do, so that half a list is never taken for it. */
export async function fetchList(
  ctx: Context,
  source: SourceRow,
  locks: ReadLocks,
  { timeoutMs = REQUEST_TIMEOUT, signal, onPage }: FetchOptions,
): Promise<Page[]> {
  const urls = addressesOf(ctx, source);
  if (urls.length === 0) throw new Problem('invalid', `"${source.id}" has no address.`);
  const contact = ctx.env.CONTACT_EMAIL ? `; ${ctx.env.CONTACT_EMAIL}` : '';
  const pages: Page[] = [];
  for await (const page of fetchPages(urls, {
    userAgent: `Evenhand/1.0 (trade value checker${contact})`,
    timeoutMs,
    signal: signal ? AbortSignal.any([signal, locks.signal]) : locks.signal,
    hosts: hostMemory(ctx, locks),
    now: ctx.now,
    pauseMs: listDefinition(ctx, source)?.pauseMs ?? 0,
  })) {
    pages.push(page);
    onPage?.(pages.length, urls.length);
  }
  return pages;
}
