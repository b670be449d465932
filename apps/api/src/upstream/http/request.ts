import { DAY, SECOND } from '@evenhand/contracts';
import { Problem } from '../../lib/problem';
import { MAX_LIST_BYTES, readText, tooLarge } from '../../lib/text';

export interface RequestOptions {
  userAgent: string;
  /** For the whole exchange, so that a reply that trickles in ends too. */
  timeoutMs: number;
  signal: AbortSignal;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Empty unless the status is 200. */
  text: string;
}

export const readFailure = (message: string): Problem => new Problem('unavailable', message);

/** One GET within the time and size limits. Redirects are left to the caller. */
export async function request(url: URL, options: RequestOptions): Promise<Reply> {
  const deadline = AbortSignal.timeout(options.timeoutMs);
  let response: Response | undefined;
  try {
    response = await fetch(url, {
      headers: { 'user-agent': options.userAgent },
      redirect: 'manual',
      signal: AbortSignal.any([options.signal, deadline]),
    });
    return {
      status: response.status,
      headers: response.headers,
      text: await readBody(url, response),
    };
  } catch (error) {
    options.signal.throwIfAborted();
    if (error instanceof Problem) throw error;
    if (deadline.aborted) {
      throw readFailure(`${url.host} took longer than ${options.timeoutMs / SECOND} s.`);
    }
    if (response) throw readFailure(`The reply from ${url.host} was cut off.`);
    throw readFailure(`Cannot reach ${url.host} (${reason(error)}).`);
  }
}

async function readBody(url: URL, { status, headers, body }: Response): Promise<string> {
  const what = `The reply from ${url.host}`;
  const fits = Number(headers.get('content-length')) <= MAX_LIST_BYTES;
  if (status === 200 && fits && body) return readText(body, what, MAX_LIST_BYTES);
  await body?.cancel();
  if (status === 200 && !fits) throw tooLarge(what, MAX_LIST_BYTES);
  return '';
}

function reason(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return reason(error.cause);
  return 'code' in error ? String(error.code) : error.message;
}

const seconds = (header: string | null): number | undefined =>
  header && /^\d+$/.test(header) ? Math.min(Number(header) * SECOND, 365 * DAY) : undefined;

/** How long a cache had held the reply. Of several values, HTTP says to use the first. */
export const cacheAge = ({ headers }: Reply): number =>
  seconds(headers.get('age')?.split(',')[0] ?? null) ?? 0;

/** The wait that a reply asks for, in milliseconds. A date counts from the server's own clock. */
export function retryAfter({ headers }: Reply, now: number): number | undefined {
  const header = headers.get('retry-after');
  const sentAt = Date.parse(headers.get('date') ?? '') || now;
  const wait = seconds(header) ?? (header?.includes(':') ? Date.parse(header) - sentAt : NaN);
  return Number.isNaN(wait) ? undefined : Math.max(wait, 0);
}
