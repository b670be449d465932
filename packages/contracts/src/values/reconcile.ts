import { toInstant } from '../core';
import { COUNTING_WINDOW } from './age';
import { changeSince } from './change';
import { agrees, consensusOf } from './consensus';
import type { ItemValue } from './schemas';
import type { Vote } from './vote';

/** An item's price at `now`. A list that copies another has no place among the votes. */
export function reconcile(itemId: string, votes: readonly Vote[], now: number): ItemValue {
  if (votes.length === 0) return unpriced(itemId);
  const latest = newest(votes, () => true);
  const expired = now - latest > COUNTING_WINDOW;
  // The last known range is the one that stood when the item was last measured.
  const since = (expired ? latest : now) - COUNTING_WINDOW;
  const counting = votes.filter((vote) => vote.measuredAt >= since);
  const found = consensusOf(counting.map((vote) => vote.value));
  const consensus = expired ? null : found.consensus;
  const measuredAt =
    consensus === null
      ? Math.min(
          newest(counting, (value) => value === found.low),
          newest(counting, (value) => value === found.high),
        )
      : newest(counting, (value) => agrees(value, consensus));
  const today = changeSince(counting, (vote) => vote.yesterday, now);
  return {
    itemId,
    status: expired ? 'expired' : 'priced',
    consensus,
    low: found.low,
    high: found.high,
    disputed: !expired && found.disputed,
    votes: expired ? 0 : counting.length,
    measuredAt: toInstant(measuredAt),
    changeTodayAbs: today?.abs ?? null,
    changeTodayPct: today?.pct ?? null,
    yesterdayValue: today?.from ?? null,
    change7d: changeSince(counting, (vote) => vote.weekAgo, now),
  };
}

const newest = (votes: readonly Vote[], wanted: (value: number) => boolean): number =>
  votes.reduce(
    (at, vote) => (vote.measuredAt > at && wanted(vote.value) ? vote.measuredAt : at),
    0,
  );

const unpriced = (itemId: string): ItemValue => ({
  itemId,
  status: 'unpriced',
  consensus: null,
  low: null,
  high: null,
  disputed: false,
  votes: 0,
  measuredAt: null,
  changeTodayAbs: null,
  changeTodayPct: null,
  yesterdayValue: null,
  change7d: null,
});
