import type * as z from 'zod';
import { parseJsonArray, unreadable } from './records';

/** Both are far more than any list's page has. */
const MAX_CHUNKS = 50_000;
const MAX_USES_OF_KEY = 1000;

/** The data that a Next.js page embeds, as one text. The page is never executed. */
export function pageData(html: string): string {
  let data = '';
  for (const [type, text] of arraysAfter(html, 'self.__next_f.push(', MAX_CHUNKS)) {
    if (type === 1 && typeof text === 'string') data += text;
  }
  if (!data) throw unreadable("it is not the list's page, or the page holds no data");
  return data;
}

/** The records under one of the keys. Menus use the same keys, so the records' shape decides. */
export function recordsUnder(data: string, keys: string[], shape: z.ZodType): unknown[] {
  const fits = (entry: unknown) => shape.safeParse(entry).success;
  let longest: unknown[] = [];
  for (const key of keys) {
    for (const entries of arraysAfter(data, `"${key}":`, MAX_USES_OF_KEY)) {
      if (entries.length > longest.length && entries.slice(0, 50).some(fits)) longest = entries;
    }
  }
  return longest;
}

/** The records of a page, or of a file that holds them as a bare JSON array. */
export function pageRecords(text: string, keys: string[], shape: z.ZodType): unknown[] {
  return /^\s*[[{]/.test(text) ? parseJsonArray(text) : recordsUnder(pageData(text), keys, shape);
}

function* arraysAfter(text: string, marker: string, most: number): Generator<unknown[]> {
  for (let count = 1, at = text.indexOf(`${marker}[`); at >= 0; count++) {
    if (count > most) throw unreadable(`the page's data is in over ${most} parts`);
    const end = endOfArray(text, at + marker.length);
    yield parseJsonArray(text.slice(at + marker.length, end));
    at = text.indexOf(`${marker}[`, end);
  }
}

function endOfArray(text: string, start: number): number {
  let depth = 0;
  let quoted = false;
  for (let at = start; at < text.length; at++) {
    const char = text[at];
    if (char === '\\') at++;
    else if (char === '"') quoted = !quoted;
    else if (!quoted && char === '[') depth++;
    else if (!quoted && char === ']' && --depth === 0) return at + 1;
  }
  throw unreadable("the page's data is cut off");
}
