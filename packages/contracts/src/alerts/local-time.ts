import { DAY, MINUTE } from '../core';
import type { AlertSettings } from './schemas';

/** The device's time zone. */
export interface Zone {
  /** Milliseconds ahead of UTC at an instant. */
  offsetAt(at: number): number;
  /** An instant as the user's clock shows it, such as "16:00". */
  clockTime(at: number): string;
}

type QuietHours = Pick<AlertSettings, 'quietStart' | 'quietEnd'>;

export const localDay = (at: number, zone: Zone): number =>
  Math.floor((at + zone.offsetAt(at)) / DAY);

const sinceMidnight = (time: string): number =>
  (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE;

/** The start is quiet and the end is not. Equal times mean no quiet hours. */
export function isQuiet(at: number, hours: QuietHours, zone: Zone): boolean {
  const start = sinceMidnight(hours.quietStart);
  const end = sinceMidnight(hours.quietEnd);
  const time = (at + zone.offsetAt(at)) % DAY;
  return start <= end ? start <= time && time < end : start <= time || time < end;
}

/** The first instant from `at` on that is not quiet. It walks, so a clock change cannot fool it. */
export function afterQuiet(at: number, hours: QuietHours, zone: Zone): number {
  let next = at;
  while (isQuiet(next, hours, zone)) next = (Math.floor(next / MINUTE) + 1) * MINUTE;
  return next;
}
