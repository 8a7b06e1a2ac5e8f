import { dateParts, type CalendarDate } from '@church-directory/core';
import { getLocales } from 'expo-localization';
import { currentLanguage } from '.';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Uses the device's region where it speaks the app's language, so Britain reads "23 April". */
function formatOf(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const language = currentLanguage();
  const key = language + JSON.stringify(options);
  let format = formats.get(key);
  if (!format) {
    const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
    format = new Intl.DateTimeFormat(region ? `${language}-${region}` : language, options);
    formats.set(key, format);
  }
  return format;
}

/** "April 23, 1961", or "April 23" for a date without a year. The device's time zone plays no part. */
export function formatDate(date: CalendarDate, options?: Intl.DateTimeFormatOptions): string {
  const { year, month, day } = dateParts(date);
  const shown = options ?? {
    day: 'numeric',
    month: 'long',
    year: year === null ? undefined : 'numeric',
  };
  return formatOf({ ...shown, timeZone: 'UTC' }).format(Date.UTC(year ?? 2000, month - 1, day));
}

/** A moment on the device's own clock: "Jan 6, 2027, 9:41 AM". */
export function formatMoment(
  moment: string | number,
  options: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
): string {
  return formatOf(options).format(new Date(moment));
}

export function isDayWrittenFirst(): boolean {
  return formatDate('2000-11-22', { day: 'numeric', month: 'numeric' }).startsWith('22');
}
