import { HOUR } from '@evenhand/contracts';

const REPORT_WINDOW = 48 * HOUR;
const FAILS_TO_EXPIRE = 5;
const WORKS_TO_REVIVE = 3;
/** Past this many, recent reports are kept by the hour, so that a report's cost has a bound. */
const MAX_TALLIES = 100;

type Tally = [at: number, works: number, fails: number];

/** What users' reports say of a code. */
export interface Standing {
  /** The reports within the window, oldest first. */
  recent: Tally[];
  /** Reports expired it, and have not revived it since. */
  failing: boolean;
  /** The last time that it met the revival rule, three "worked" reports were this new or newer. */
  vouchedAt: number | null;
}

export const NO_REPORTS: Standing = { recent: [], failing: false, vouchedAt: null };

/** The standing after a report made at `at` arrives at `now`. */
export function withReport(before: Standing, worked: boolean, at: number, now: number): Standing {
  const standing = standingAt(before, now);
  if (at + REPORT_WINDOW <= now) return standing;
  const added: Tally = worked ? [at, 1, 0] : [at, 0, 1];
  const recent = [...standing.recent, added].sort(([a], [b]) => a - b);
  return judge({ ...standing, recent: recent.length > MAX_TALLIES ? byHour(recent) : recent });
}

/** Lets old reports leave the window one by one, since each that leaves can tip either rule. */
export function standingAt(stored: Standing, now: number): Standing {
  let standing = stored;
  while (nextLeaveAt(standing) <= now) {
    const leaving = standing.recent[0]?.[0];
    standing = judge({ ...standing, recent: standing.recent.filter(([at]) => at !== leaving) });
  }
  return standing;
}

/** When time alone may next change the standing. */
export const nextLeaveAt = ({ recent }: Standing): number =>
  (recent[0]?.[0] ?? Infinity) + REPORT_WINDOW;

/** Reports from before the lists gave up on a code don't show that it still works. */
export function isActive({ failing, vouchedAt }: Standing, delistedAt: Date | null): boolean {
  if (failing) return false;
  return delistedAt === null || (vouchedAt !== null && vouchedAt >= delistedAt.getTime());
}

function judge(standing: Standing): Standing {
  let works = 0;
  let fails = 0;
  let vouchedAt: number | undefined;
  for (const [at, moreWorks, moreFails] of standing.recent.toReversed()) {
    works += moreWorks;
    fails += moreFails;
    if (works >= WORKS_TO_REVIVE) vouchedAt ??= at;
  }
  if (fails >= FAILS_TO_EXPIRE && fails > 2 * works) return { ...standing, failing: true };
  return vouchedAt === undefined ? standing : { ...standing, failing: false, vouchedAt };
}

/** Each hour takes the time of its oldest report, so that none counts for over 48 hours. */
function byHour(tallies: Tally[]): Tally[] {
  const hours = new Map<number, Tally>();
  for (const [at, works, fails] of tallies) {
    const hour = Math.floor(at / HOUR);
    const [oldest, hourWorks, hourFails] = hours.get(hour) ?? [at, 0, 0];
    hours.set(hour, [oldest, hourWorks + works, hourFails + fails]);
  }
  return [...hours.values()];
}
