import { getCalendars, getLocales } from 'expo-localization';
import { createFormat, type Format } from './format';

let latest: { settings: string; format: Format } | undefined;

/** Formats for the phone's settings. It is the same object until they change. */
export function deviceFormat(): Format {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const settings = JSON.stringify([locale, calendar]);
  if (latest?.settings !== settings)
    latest = { settings, format: createFormat(locale, calendar.uses24hourClock) };
  return latest.format;
}
