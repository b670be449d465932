import { markdownTable } from 'markdown-table';

// Control and direction characters, with which a list's text could rewrite the terminal.
const UNSAFE = /(?!\n)[\p{Cc}\p{Bidi_Control}]/gu;

/** Spells such characters as escapes. In JSON, the result still means the same. */
export const inert = (text: string): string =>
  text.replace(UNSAFE, (char) => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** Joins lines, and leaves out those that don't apply. */
export const lines = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

type Cell = string | number | null | undefined;

export function table(head: string[], rows: Cell[][]): string {
  if (rows.length === 0) return 'Nothing to show.';
  const text = (cell: Cell) => inert(String(cell ?? '—')).replaceAll('\n', '; ');
  return markdownTable([head, ...rows.map((row) => row.map(text))]);
}
