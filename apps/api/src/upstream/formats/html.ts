import { load, type CheerioAPI } from 'cheerio/slim';
import { unreadable } from './records';

/** Far more than any list's page has. Parsing time grows with the square of the nesting. */
const MAX_TAGS = 30_000;

/** Parses a page for `read`, with line breaks as text and without scripts or footnote marks. */
export function readHtml<Result>(html: string, read: ($: CheerioAPI) => Result): Result {
  if (html.split('<', MAX_TAGS + 1).length > MAX_TAGS) {
    throw unreadable(`the page is over the limit of ${MAX_TAGS} tags`);
  }
  try {
    const $ = load(html);
    $('script, style, sup').remove();
    $('br, hr').text('\n');
    return read($);
  } catch (error) {
    throw error instanceof RangeError ? unreadable('the page is nested too deeply') : error;
  }
}
