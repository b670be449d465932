import { cleanText, quoteCell } from '@evenhand/contracts';
import type { StoredCode } from '../../db/schema/codes';
import { Problem } from '../../lib/problem';
import { MAX_LENGTH } from '../../upstream/fields';
import type { CodeRow } from '../../upstream/rows';
import { codeId } from './codes';

/** The part of a code that lists supply. */
export type Entry = Pick<StoredCode, 'id' | 'code' | 'reward' | 'wasActive' | 'firstSeenAt'>;

/** A list's rows as one entry per code, which is active if any of its rows is. */
export function toEntries(gameId: string, rows: CodeRow[], readAt: Date): Entry[] {
  const entries = new Map<string, Entry>();
  for (const row of rows) {
    const entry = toEntry(gameId, row, readAt);
    entries.set(entry.id, mergeEntries(entries.get(entry.id) ?? entry, entry));
  }
  return [...entries.values()];
}

/** The first active entry gives the spelling and the reward. A blank reward waits for another's. */
export function mergeEntries(earlier: Entry, later: Entry): Entry {
  const [lead, other] = later.wasActive && !earlier.wasActive ? [later, earlier] : [earlier, later];
  return {
    ...lead,
    reward: lead.reward || other.reward,
    firstSeenAt: new Date(Math.min(+lead.firstSeenAt, +other.firstSeenAt)),
  };
}

function toEntry(gameId: string, row: CodeRow, readAt: Date): Entry {
  const code = cleanText(row.code);
  const reward = cleanText(row.reward);
  const fault = (text: string) => new Problem('invalid', `${quoteCell(code)}: ${text}.`);
  if (!code || code.length > MAX_LENGTH.code) {
    throw fault(`a code has 1 to ${MAX_LENGTH.code} characters`);
  }
  if (reward.length > MAX_LENGTH.reward) {
    throw fault(`a reward has at most ${MAX_LENGTH.reward} characters`);
  }
  const firstSeenAt = new Date(Math.max(0, Math.min(row.firstSeenAt ?? Infinity, +readAt)));
  return { id: codeId(gameId, code), code, reward, wasActive: !row.expired, firstSeenAt };
}
