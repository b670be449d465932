import { Problem } from './problem';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;

/** UTF-8 bytes as text, without a byte-order mark. */
function decodeText(bytes: Uint8Array, what: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('invalid', `${what} is not UTF-8 text. Save it as UTF-8 and try again.`);
  }
}

/** Reads a stream as text, and stops as soon as it passes the limit. */
export async function readText(
  chunks: AsyncIterable<Uint8Array>,
  what: string,
  maxBytes: number,
): Promise<string> {
  const parts: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge(what, maxBytes);
    parts.push(chunk);
  }
  return decodeText(Buffer.concat(parts), what);
}

export const tooLarge = (what: string, maxBytes: number): Problem =>
  new Problem('too_large', `${what} is over the limit of ${maxBytes / 1024 / 1024} MB.`);
