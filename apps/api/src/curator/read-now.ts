import { MINUTE, SECOND } from '@evenhand/contracts';
import type { Context } from '../context';
import type { SourceRow } from '../db/schema/sources';
import { Problem } from '../lib/problem';
import { listSources } from '../services/sources/overview';
import { readSource, type ReadOutcome } from '../services/sources/read-source';
import { addressesOf, pickSource } from '../services/sources/settings';
import type { CuratorSession } from './session';
import { outcomeText } from './text/sources';

const MAX_TIMEOUT = 5 * MINUTE;

export interface ReadNowOptions {
  game: string;
  timeout: number;
  dryRun?: boolean;
}

/** Reads each list even if another fails, and then fails if any did. */
export async function readNow(session: CuratorSession, ids: string[], options: ReadNowOptions) {
  const { game, timeout, dryRun = false } = options;
  const ctx = await session.context();
  const timeoutMs = Math.min(Math.ceil(timeout * SECOND), MAX_TIMEOUT);
  const outcomes: ReadOutcome[] = [];
  for (const source of chooseSources(ctx, await listSources(ctx, game), ids)) {
    session.progress(`Reading ${source.id}…`);
    const onPage = (done: number, total: number) =>
      total > 1 && session.progress(`  Page ${done} of ${total}`);
    outcomes.push(await readSource(ctx, source, { dryRun, timeoutMs, onPage }));
  }
  const text = outcomes.map((outcome) => outcomeText(outcome, dryRun)).join('\n');
  if (outcomes.some(({ status }) => status === 'failed')) throw new Problem('unavailable', text);
  session.print(outcomes, () => text);
}

/** An address that ships with the product is not contacted until its terms have been shown. */
function chooseSources(ctx: Context, all: SourceRow[], ids: string[]): SourceRow[] {
  const named = [...new Set(ids)].map((id) => pickSource(all, id));
  const chosen = named.length > 0 ? named : all.filter((source) => source.enabled);
  const local = chosen.find((source) => addressesOf(ctx, source).length === 0);
  if (local) throw new Problem('invalid', `"${local.id}" has no address. See "sources set --url".`);
  const off = chosen.find((source) => !source.enabled && source.urls === null);
  if (off || chosen.length === 0) {
    const subject = off ? `"${off.id}" is` : "The game's lists are";
    throw new Problem('invalid', `${subject} switched off. See "sources enable".`);
  }
  return chosen;
}
