import type * as z from 'zod';
import { parseJsonArray, unreadable } from './records';

/** The data that a Next.js page embeds, as one text. The page is never executed. */
export function pageData(html: string): string {
  const chunks = arraysAfter(html, 'self.__next_f.push(');
  if (chunks.length === 0) throw unreadable("it is not the list's page, or the page holds no data");
  return chunks
    .map(([type, text]) => (type === 1 && typeof text === 'string' ? text : ''))
    .join('');
}

/** The records under one of the keys. Menus use the same keys, so the records' shape decides. */
export function recordsUnder(data: string, keys: string[], shape: z.ZodType): unknown[] {
  return keys
    .flatMap((key) => arraysAfter(data, `"${key}":`))
    .filter((entries) => entries.slice(0, 50).some((entry) => shape.safeParse(entry).success))
    .reduce((longest, entries) => (entries.length > longest.length ? entries : longest), []);
}

/** The records of a page, or of a file that holds them as a bare JSON array. */
export function pageRecords(text: string, keys: string[], shape: z.ZodType): unknown[] {
  return /^\s*[[{]/.test(text) ? parseJsonArray(text) : recordsUnder(pageData(text), keys, shape);
}

function arraysAfter(text: string, marker: string): unknown[][] {
  const arrays: unknown[][] = [];
  let at = text.indexOf(`${marker}[`);
  while (at >= 0) {
    const end = endOfArray(text, at + marker.length);
    arrays.push(parseJsonArray(text.slice(at + marker.length, end)));
    at = text.indexOf(`${marker}[`, end);
  }
  return arrays;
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
