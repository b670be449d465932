import { cleanText, quoteCell } from '@evenhand/contracts';
import type { CheerioAPI } from 'cheerio/slim';
import * as z from 'zod';
import { MAX_LENGTH } from '../fields';
import { readHtml } from '../formats/html';
import { parseJson, unreadable } from '../formats/records';
import type { CodeRow, Reader } from '../rows';
import { parseDate } from '../sheets/dates';

/** MediaWiki sends its errors with status 200. */
const Reply = z.object({
  error: z.object({ code: z.string(), info: z.string().optional() }).optional(),
  parse: z.object({ text: z.object({ '*': z.string() }) }).optional(),
});

/** Reads only the working table: the page's steps for redeeming use `<code>` too. */
export const fandomCodes = {
  kind: 'codes',
  read(text) {
    const { error, parse } = parseJson(text, Reply);
    if (error) throw unreadable(`the wiki answered ${quoteCell(error.info ?? error.code)}`);
    const rows = readHtml(parse?.text['*'] ?? '', readWorkingTable);
    if (rows.length === 0) throw unreadable('the page has no table of working codes');
    return rows;
  },
} satisfies Reader;

function readWorkingTable($: CheerioAPI): CodeRow[] {
  return $('table#tpt-1 tr')
    .toArray()
    .flatMap((row) => {
      const tag = $(row).find('td code').first();
      const code = cleanText(tag.text());
      if (!code || code.length > MAX_LENGTH.code) return [];
      const [reward, date] = tag
        .closest('td')
        .nextAll('td')
        .toArray()
        .map((cell) => cleanText($(cell).text().slice(0, MAX_LENGTH.reward)));
      // A note across the table's width has no cells after it.
      if (reward === undefined) return [];
      return [{ code, reward, expired: false, firstSeenAt: parseDate(date ?? '') }];
    });
}
