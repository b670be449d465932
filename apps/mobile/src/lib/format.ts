import { numberFormat } from '@evenhand/contracts';
import dayjs from 'dayjs';

interface Locale {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

type Moment = number | string;

export type Format = ReturnType<typeof createFormat>;
/** A number, or an exact decimal. */
export type Figure = Parameters<Format['full']>[0];

/** Numbers and dates as a locale writes them. */
export function createFormat(locale: Locale, uses24hourClock: boolean | null = null) {
  const decimal = locale.decimalSeparator ?? '.';
  const group = locale.digitGroupingSeparator ?? (decimal === ',' ? '.' : ',');

  function writer(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (at: Moment) =>
      (format ??= new Intl.DateTimeFormat(locale.languageTag, options)).format(new Date(at));
  }

  const day = { day: 'numeric', month: 'short' } as const;
  const clock: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24hourClock !== null) clock.hourCycle = uses24hourClock ? 'h23' : 'h12';
  const time = writer(clock);
  const dateTime = writer({ ...day, ...clock });

  return {
    ...numberFormat({ decimal, group }),
    /** 4:05 PM */
    time,
    /** Jan 2, 4:05 PM */
    dateTime,
    /** A day of the curve, which is the same day in every time zone. */
    utcDay: writer({ ...day, timeZone: 'UTC' }),
    /** The time alone if it is today's, else with its date. */
    moment: (at: Moment, now: number) => (dayjs(at).isSame(now, 'day') ? time(at) : dateTime(at)),
  };
}
