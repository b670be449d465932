import { TableError } from './table';

const MAX_SPACED_QUOTES = 1_000_000;

/**
 * Readies quoted cells for the parser:
 * - People type a space after the separator, and CSV only opens a quote straight after it.
 * - The text ends at a cell that runs on past its closing mark, so that the parser reports that row
 *   without first collecting an error for each mark in the rest of the file.
 */
export function tidyQuotes(csv: string, separator: string): string {
  const isEdge = (at: number) => !csv[at] || csv[at] === separator || csv[at] === '\n';
  const kept: string[] = [];
  let from = 0;
  for (let at = csv.indexOf('"'); at >= 0; at = csv.indexOf('"', at + 1)) {
    let start = at;
    while (csv[start - 1] === ' ') start -= 1;
    if (!isEdge(start - 1)) continue;
    const closing = closingMark(csv, at);
    if (closing < 0) break;
    if (start < at) {
      kept.push(csv.slice(from, start));
      from = at;
    }
    if (kept.length > MAX_SPACED_QUOTES) {
      throw new TableError('Too many quoted cells start with a space. Remove those spaces.');
    }
    let end = closing + 1;
    while (!isEdge(end) && !csv[end]?.trim()) end += 1;
    if (!isEdge(end)) return kept.join('') + csv.slice(from, end + 1);
    at = closing;
  }
  return kept.join('') + csv.slice(from);
}

/** Two marks in a row stand for one in the text. */
function closingMark(csv: string, opening: number): number {
  let at = csv.indexOf('"', opening + 1);
  while (at >= 0 && csv[at + 1] === '"') at = csv.indexOf('"', at + 2);
  return at;
}
