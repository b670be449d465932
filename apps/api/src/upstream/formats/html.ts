import { load, type CheerioAPI } from 'cheerio/slim';
import { unreadable } from './records';

/** Far more than any list's page has. Parsing time grows with the square of the nesting. */
const MAX_TAGS = 30_000;
const MAX_LENGTH = 4_000_000;
const MAX_DEPTH = 1000;

export type Part = ReturnType<ReturnType<CheerioAPI['root']>['contents']>;

/** Reads each matching part of a page, with line breaks as text and without scripts or footnote marks. */
export function readParts<Result>(
  html: string,
  selector: string,
  read: (part: Part) => Result,
): Result[] {
  if (html.length > MAX_LENGTH)
    throw unreadable(`the page is over the limit of ${MAX_LENGTH} characters`);
  if (html.split('<', MAX_TAGS + 1).length > MAX_TAGS) {
    throw unreadable(`the page is over the limit of ${MAX_TAGS} tags`);
  }
  // A search takes the square of the number of outermost tags, so there is just one.
  const $ = load(`<whole-page>${html}`);
  checkDepth($.root().toArray());
  $('script, style, sup').remove();
  $('br, hr').text('\n');
  // Each is moved out of the page, or a part that was never closed would hold all the later ones.
  const parts = $(selector)
    .toArray()
    .map((element) => $('<div>').append(element));
  return parts.map(read);
}

function checkDepth(top: Part[number][]): void {
  for (let level = top, depth = 0; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) throw unreadable('the page is nested too deeply');
    level = level.flatMap((node) => ('children' in node ? node.children : []));
  }
}
