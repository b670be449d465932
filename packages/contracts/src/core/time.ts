import * as z from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant on the wire and in storage. Rules take instants as epoch milliseconds. */
export const Instant = z.iso.datetime({ offset: true }).max(40);
export const UtcDate = z.iso.date();

export const toInstant = (at: number): string => new Date(at).toISOString();

/** The UTC day that holds an instant, as YYYY-MM-DD. */
export const utcDate = (at: number): string => toInstant(at).slice(0, 10);

export const startOfUtcDay = (at: number): number => Math.floor(at / DAY) * DAY;
