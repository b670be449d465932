import { cleanText, foldName, quoteCell, TableError } from '@evenhand/contracts';
import { load } from 'cheerio/slim';
import type { Reader } from '../rows';
import { dateReader } from '../sheets/dates';
import { mapRows, optionalCell, readSheet, requiredCell } from '../sheets/sheet';

const SHAPE = { required: ['code', 'reward'], optional: ['status', 'first_seen'] } as const;
const ACTIVE = new Set(['active', 'working', 'works', 'valid', 'new']);
const EXPIRED = new Set(['expired', 'likelyexpired', 'inactive', 'invalid', 'notworking']);

/** Codes from any spreadsheet. */
export const generalCodes = {
  kind: 'codes',
  read: (text) =>
    readSheet(text, SHAPE, (table) => {
      const readDate = dateReader(table, 'first_seen');
      return mapRows(table, ({ cells }) => ({
        code: requiredCell(cells.code, 'code'),
        reward: optionalCell(decodeEntities(cells.reward), 'reward') ?? '',
        expired: isExpired(cells.status),
        firstSeenAt: readDate(cells.first_seen),
      }));
    }),
} satisfies Reader;

function isExpired(status: string): boolean {
  if (!status || ACTIVE.has(foldName(status))) return false;
  if (EXPIRED.has(foldName(status))) return true;
  throw new TableError(`the status ${quoteCell(status)} is neither "active" nor "expired".`);
}

/** Rewards copied from web pages keep entities such as &#8220;. Angle brackets stay text. */
const decodeEntities = (text: string): string =>
  /&#?\w+;/.test(text) ? cleanText(load(text.replaceAll('<', '&lt;')).text()) : text;
