import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Context as Exchange } from 'elysia';
import Negotiator from 'negotiator';

const ENCODINGS = ['br', 'gzip', 'identity'] as const;
type Encoding = (typeof ENCODINGS)[number];

/** Past this size, Brotli's best level would keep the first caller waiting for seconds. */
const BEST_BROTLI_BYTES = 600_000;

/** A JSON reply that is serialised, compressed and tagged once, then sent many times. */
export interface PreparedReply extends Record<Encoding, Buffer> {
  tag: string;
}

/** `lasting` is for a reply that is sent often enough to repay the slowest compression. */
export async function prepareReply(body: unknown, lasting: boolean): Promise<PreparedReply> {
  const identity = Buffer.from(JSON.stringify(body));
  const quality = lasting && identity.length <= BEST_BROTLI_BYTES ? 11 : 5;
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(identity, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
    promisify(gzip)(identity, { level: 9 }),
  ]);
  return { identity, br, gzip: gzipped, tag: `"${hash('sha1', identity, 'base64url')}"` };
}

export const isUnchanged = ({ tag }: PreparedReply, ifNoneMatch?: string | null): boolean =>
  ifNoneMatch?.includes(tag) ?? false;

export function sendReply(reply: PreparedReply, request: Request, set: Exchange['set']) {
  set.headers.etag = `W/${reply.tag}`;
  set.headers['cache-control'] = 'no-cache';
  set.headers.vary = 'Origin, Accept-Encoding';
  if (isUnchanged(reply, request.headers.get('if-none-match'))) {
    set.status = 304;
    return undefined;
  }
  const encoding = chooseEncoding(request.headers.get('accept-encoding') ?? '');
  set.headers['content-type'] = 'application/json';
  set.headers['content-length'] = String(reply[encoding].length);
  if (encoding !== 'identity') set.headers['content-encoding'] = encoding;
  return reply[encoding];
}

function chooseEncoding(accepted: string): Encoding {
  const negotiator = new Negotiator({ headers: { 'accept-encoding': accepted } });
  const allowed = negotiator.encodings([...ENCODINGS]);
  return ENCODINGS.find((candidate) => allowed.includes(candidate)) ?? 'identity';
}
