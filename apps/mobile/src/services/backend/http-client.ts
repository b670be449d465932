import { ERROR_STATUS, ErrorReply, SECOND } from '@evenhand/contracts';
import type * as z from 'zod';
import { readJson } from '@/lib/read-json';
import { createSignal } from '@/lib/signal';
import { BackendError, type FailureKind, type OffsetBounds, type Tagged } from '@/ports/backend';

const TIME_LIMIT_MS = 15 * SECOND;
const NOT_MODIFIED = 304;

interface CallOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  body?: unknown;
  token?: string;
  /** The tag of the copy in hand, which the server need not send again. */
  tag?: string | null;
}

interface Reply {
  response: Response;
  text: string;
}

export type Request = <T>(path: string, schema: z.ZodType<T>, options?: CallOptions) => Promise<T>;

export function createHttpClient(baseUrl: string, timeLimitMs = TIME_LIMIT_MS) {
  const root = baseUrl.replace(/\/$/, '');
  const serverTime = createSignal<OffsetBounds>();

  function noteServerTime({ ok, status, headers }: Response, sentAt: number): void {
    // An error page may come from something in between, with a clock of its own.
    if (!ok && status !== NOT_MODIFIED) return;
    // The header drops the milliseconds, and was written at some point during the round trip.
    const stamp = Date.parse(headers.get('date') ?? '');
    if (stamp) serverTime.emit({ least: stamp - Date.now(), most: stamp + SECOND - sentAt });
  }

  async function exchange(path: string, options: CallOptions): Promise<Reply> {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeLimitMs);
    const sentAt = Date.now();
    try {
      const response = await fetch(root + path, { ...toInit(options), signal: limit.signal });
      noteServerTime(response, sentAt);
      return { response, text: await response.text() };
    } catch {
      // On phones an aborted fetch rejects like any other, so only the signal tells them apart.
      throw limit.signal.aborted
        ? new BackendError('timeout', 'The server took too long to answer.')
        : new BackendError('network', 'The server could not be reached.');
    } finally {
      clearTimeout(timer);
    }
  }

  const request: Request = async (path, schema, options = {}) =>
    readReply(await exchange(path, options), schema);

  /** Resolves with `known` itself if that is still current. */
  async function requestIfChanged<T>(path: string, schema: z.ZodType<T>, known?: Tagged<T>) {
    const reply = await exchange(path, { tag: known?.tag });
    if (known && reply.response.status === NOT_MODIFIED) return known;
    return { wire: readReply(reply, schema), tag: reply.response.headers.get('etag') };
  }

  return { request, requestIfChanged, onServerTime: serverTime.subscribe };
}

function toInit({ method = 'GET', body, token, tag }: CallOptions): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (tag) headers['if-none-match'] = tag;
  if (body !== undefined) headers['content-type'] = 'application/json';
  return { method, headers, body: JSON.stringify(body) };
}

function readReply<T>({ response, text }: Reply, schema: z.ZodType<T>): T {
  const { status, headers } = response;
  if (response.ok) {
    const body = readJson(text, schema);
    if (body.success) return body.data;
    throw new BackendError('bad-reply', "The server's answer could not be read.", { status });
  }
  const error = readJson(text, ErrorReply).data?.error;
  // Without our error shape, the answer came from something in between, such as a school's filter.
  const kind = error ? kindOf(status) : 'server';
  throw new BackendError(kind, error?.message ?? 'The server is not answering properly.', {
    status,
    code: error?.code,
    retryAfterMs: Number(headers.get('retry-after')) * SECOND || 0,
  });
}

function kindOf(status: number): FailureKind {
  if (status === ERROR_STATUS.unauthorized) return 'unauthorized';
  return status >= 500 || status === ERROR_STATUS.rate_limited ? 'server' : 'refused';
}
