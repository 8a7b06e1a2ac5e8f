/**
 * `YYYY-MM-DD`, or `--MM-DD` for a birthday without its year. Calendar dates are never `Date`s,
 * which would shift by a day with the reader's time zone.
 */
export type CalendarDate = string;

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

export function daysInMonth(year: number | null, month: number): number {
  const anyLeapYear = 2000;
  return new Date(Date.UTC(year ?? anyLeapYear, month, 0)).getUTCDate();
}

export function dateParts(date: CalendarDate): DateParts {
  return {
    year: date.startsWith('--') ? null : Number(date.slice(0, 4)),
    month: Number(date.slice(-5, -3)),
    day: Number(date.slice(-2)),
  };
}

export function calendarDate({ year, month, day }: DateParts): CalendarDate {
  const pad = (value: number, width: number) => String(value).padStart(width, '0');
  return `${year === null ? '-' : pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

export function isCalendarDate(text: string): boolean {
  if (!/^([12]\d{3}|-)-\d\d-\d\d$/.test(text)) return false;
  const { year, month, day } = dateParts(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
}

export function hasYear(date: CalendarDate): boolean {
  return !date.startsWith('--');
}

export function withoutYear(date: CalendarDate): CalendarDate {
  return `--${date.slice(-5)}`;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** What a clock and calendar on the wall show in `timeZone`. Throws for a zone it does not know. */
export function wallClock(
  timeZone: string,
  moment: Date,
): { date: CalendarDate; hour: number; minute: number } {
  let format = clockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    clockFormats.set(timeZone, format);
  }
  const parts = format.formatToParts(moment);
  const read = (type: string) => Number(parts.find((part) => part.type === type)?.value);
  return {
    date: calendarDate({ year: read('year'), month: read('month'), day: read('day') }),
    hour: read('hour'),
    minute: read('minute'),
  };
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** Minutes east of UTC in `timeZone` at `moment`. */
export function utcOffsetMinutes(timeZone: string, moment: Date): number {
  const { date, hour, minute } = wallClock(timeZone, moment);
  return Date.parse(date) / 60_000 + hour * 60 + minute - Math.floor(moment.getTime() / 60_000);
}

/** The church's date. Some phones lack some zones; they use the offset that the server last sent. */
export function churchToday(
  church: { timeZone: string; utcOffsetMinutes: number },
  now: Date,
): CalendarDate {
  try {
    return wallClock(church.timeZone, now).date;
  } catch {
    return new Date(now.getTime() + church.utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
  }
}
