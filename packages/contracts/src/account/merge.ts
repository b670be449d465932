import { toInstant } from '../core';

/** Anything that syncs: an inventory entry, a bell or the alert settings. */
export interface Versioned {
  updatedAt: string;
  deleted?: boolean;
}

export const stampOf = (version: Versioned): number => Date.parse(version.updatedAt);

/** The `updatedAt` of an edit. It is later than what it replaces, even on a slow clock. */
export const nextStamp = (previous: Versioned | undefined, now: number): string =>
  toInstant(previous ? Math.max(now, stampOf(previous) + 1) : now);

/**
 * Brings a time in the future back to now, so that a fast clock cannot outrank later edits.
 * The result may still be one tick after `replaces`, so that two quick edits keep their order.
 */
export function clampStamp<T extends Versioned>(version: T, now: number, replaces = 0): T {
  const latest = Math.max(now, replaces + 1);
  return stampOf(version) > latest ? { ...version, updatedAt: toInstant(latest) } : version;
}

const canonical = (version: Versioned) => JSON.stringify(version, Object.keys(version).sort());

export const isSameVersion = (a: Versioned, b: Versioned): boolean =>
  a === b || canonical(a) === canonical(b);

/** The later write wins. At equal times a deletion wins, and then the content decides. */
function outranks(a: Versioned, b: Versioned): boolean {
  const lead = stampOf(a) - stampOf(b) || Number(a.deleted ?? 0) - Number(b.deleted ?? 0);
  return lead === 0 ? canonical(a) > canonical(b) : lead > 0;
}

/** The one merge rule: which stands, the version that the server holds or the one a phone offers. */
export function mergeVersions<T extends Versioned>(
  held: T | undefined,
  offered: T,
  now: number,
): T {
  const candidate = clampStamp(offered, now, held && stampOf(held));
  return !held || outranks(candidate, held) ? candidate : held;
}
