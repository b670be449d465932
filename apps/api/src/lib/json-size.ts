import { Problem } from './problem';

/** An entry, and one list or object within it. */
const CONTAINERS_PER_ENTRY = 2;

/**
 * Refuses JSON that is short in bytes but would be huge once parsed: the three bytes of `{},`
 * take sixty in memory. Text that is not JSON passes, and is left to the parser.
 */
export function checkJsonSize(
  text: string,
  what: string,
  maxEntries: number,
  maxDepth = 500,
): void {
  const tooMany = () =>
    new Problem('too_large', `${what} is over the limit of ${maxEntries} rows.`);
  const enclosing: number[] = [];
  let entries = 0;
  let containers = 0;
  for (let at = Math.max(0, text.search(/\S/)); at < text.length; at++) {
    const char = text[at];
    if (char === '"') {
      while (++at < text.length && text[at] !== '"') if (text[at] === '\\') at++;
    } else if (char === '[' || char === '{') {
      if (enclosing.push(entries) > maxDepth) {
        throw new Problem('invalid', `${what} is nested over ${maxDepth} levels deep.`);
      }
      if (containers++ > maxEntries * CONTAINERS_PER_ENTRY) throw tooMany();
      entries = 1;
    } else if (char === ']' || char === '}') entries = enclosing.pop() ?? 0;
    else if (char === ',' && ++entries > maxEntries) throw tooMany();
    if (enclosing.length === 0) return;
  }
}
