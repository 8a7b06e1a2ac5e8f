import {
  dateOrders,
  isCalendarDate,
  type CalendarDate,
  type DateOrder,
} from '@church-directory/core';

/** What a written date means in each order that makes a real date of it. */
export type Readings = Partial<Record<DateOrder, CalendarDate>>;

const MONTHS = [
  'january|enero',
  'february|febrero',
  'march|marzo',
  'april|abril',
  'may|mayo',
  'june|junio',
  'july|julio',
  'august|agosto',
  'september|septiembre|setiembre',
  'october|octubre',
  'november|noviembre',
  'december|diciembre',
].map((names) => names.split('|'));

/** Most of a list's dates, which need none of the tidying below. */
const COMMONEST_FORM = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/;
const TIME = /[t ,]+\d\d?:\d\d(:\d\d([.,]\d+)?)?\s*([ap]\.?\s?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
const FILLER =
  /^(st|nd|rd|th|of|the|del?|º|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo)$/;
/** What other programs write for a year they were not told. */
const NO_YEAR = ['0000', '1604', '1885', '1900'];

export function isBlankDate(text: string): boolean {
  return /^[0\s/.:_-]*$/.test(text);
}

/** A spreadsheet's count of days, whose starting point differs from program to program. */
export function isSerialDate(text: string): boolean {
  return /^\d{5}([.,]\d+)?$/.test(text);
}

/** Whether the century had to be guessed. */
export function hasShortYear(text: string): boolean {
  return !/\d{4}/.test(text);
}

function dateOf(
  [day = '', month = '', year]: (string | undefined)[],
  today: CalendarDate,
): CalendarDate | undefined {
  if (day.length > 2 || month.length > 2) return undefined;
  const monthAndDay = `-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  let date = (year === undefined || NO_YEAR.includes(year) ? '-' : year) + monthAndDay;
  if (year?.length === 2) {
    const century = Number(today.slice(0, 2));
    date = `${`${century}${date}` > today ? century - 1 : century}${date}`;
  }
  return isCalendarDate(date) ? date : undefined;
}

const inAnyOrder = (date?: CalendarDate): Readings => ({ mdy: date, dmy: date, ymd: date });

export function readingsOf(text: string, today: CalendarDate): Readings {
  const [, first, second, year] = COMMONEST_FORM.exec(text) ?? [];
  if (year)
    return { mdy: dateOf([second, first, year], today), dmy: dateOf([first, second, year], today) };
  if (text.length > 60) return {};
  if (isCalendarDate(text) && !NO_YEAR.includes(text.slice(0, 4))) return inAnyOrder(text);
  const bare = text
    .toLowerCase()
    .replace(TIME, '')
    .replace(/^'/, '')
    .replace(/^--(\d\d)-?(\d\d)$/, '0000-$1-$2')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const tokens = bare.match(/\d+|[^\d\s/.,'\-–]+/g)?.filter((token) => !FILLER.test(token)) ?? [];
  const numbers = tokens.filter((token) => /^\d/.test(token));
  const [word, ...otherWords] = tokens.filter((token) => !/^\d/.test(token));
  const [a, b, c] = numbers;
  if (tokens.length > 3 || otherWords.length > 0) return {};

  if (word) {
    const isNamed = (name: string) => word.length >= 3 && name.startsWith(word);
    const month = String(MONTHS.findIndex((names) => names.some(isNamed)) + 1);
    return inAnyOrder(dateOf(a?.length === 4 ? [b, month, a] : [a, month, b], today));
  }
  if (a?.length === 4) return inAnyOrder(dateOf([c, b, a], today));
  return {
    mdy: dateOf([b, a, c], today),
    dmy: dateOf([a, b, c], today),
    ymd: dateOf(c === undefined ? [b, a] : [c, b, a], today),
  };
}

/**
 * The orders that a file's dates may be in: those that fit all of them, or, if the file mixes
 * orders, every one. A year of two digits comes first only where nothing else explains a date.
 */
export function possibleOrders(dates: Readings[]): DateOrder[] {
  const real = dates.filter(({ mdy, dmy, ymd }) => mdy ?? dmy ?? ymd);
  const needsYearFirst = real.some(({ mdy, dmy }) => !mdy && !dmy);
  const orders = dateOrders.filter((order) => order !== 'ymd' || needsYearFirst);
  const fitting = orders.filter((order) => real.every((readings) => readings[order]));
  // One slip such as 31/02/24 must not turn a whole file year first.
  return fitting.length > 0 && !needsYearFirst ? fitting : orders;
}

export function meaningsOf(readings: Readings, orders: DateOrder[]): CalendarDate[] {
  const dates = orders.map((order) => readings[order]).filter((date) => date !== undefined);
  return dates.length > 1 ? [...new Set(dates)] : dates;
}
