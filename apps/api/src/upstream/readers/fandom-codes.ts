import { cleanText, quoteCell } from '@evenhand/contracts';
import * as z from 'zod';
import { MAX_LENGTH } from '../fields';
import { readParts, type Part } from '../formats/html';
import { listText, parseJson, unreadable } from '../formats/records';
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
    const rows = readParts(parse?.text['*'] ?? '', 'table#tpt-1 tr', readRow).flat();
    if (rows.length === 0) throw unreadable('the page has no table of working codes');
    return rows;
  },
} satisfies Reader;

const textOf = (cell: Part) => cleanText(cell.text().slice(0, MAX_LENGTH.reward));

function readRow(row: Part): CodeRow[] {
  const tag = row.find('td code').first();
  const code = listText(tag.text());
  const reward = tag.closest('td').next('td');
  // A note across the table's width has no cells after it.
  if (!code || code.length > MAX_LENGTH.code || reward.length === 0) return [];
  const firstSeenAt = parseDate(textOf(reward.next('td')));
  return [{ code, reward: textOf(reward), expired: false, firstSeenAt }];
}
