import { addDays, calendarDate, dateParts, daysInMonth, type CalendarDate } from './calendar';
import type { Person, Relation } from './contracts/directory';
import { couplesAmong } from './households';
import { foldName } from './search';

/** Today and this many days after it. */
export const CELEBRATION_DAYS = 30;

export interface Celebration {
  kind: 'birthday' | 'anniversary';
  date: CalendarDate;
  /** Two for a couple's anniversary. */
  people: [Person] | [Person, Person];
  /** The age reached or the years married. Members' birthdays come without a year, and have none. */
  years: number | null;
}

/** 29 February falls on the 28th in a year that lacks it. */
function occurrenceIn(year: number, date: CalendarDate): CalendarDate {
  const { month, day } = dateParts(date);
  return calendarDate({ year, month, day: Math.min(day, daysInMonth(year, month)) });
}

const yearOf = (date: CalendarDate) => Number(date.slice(0, 4));

/** Today has not passed, and a planned date first comes round on the day itself. */
export function nextOccurrence(date: CalendarDate, today: CalendarDate): CalendarDate {
  const year = Math.max(yearOf(today), dateParts(date).year ?? 0);
  const first = occurrenceIn(year, date);
  return first >= today ? first : occurrenceIn(year + 1, date);
}

/** Whole years since `date`, or `null` if it has no year or is yet to come. */
export function ageOn(date: CalendarDate, today: CalendarDate): number | null {
  const { year } = dateParts(date);
  if (year === null || date > today) return null;
  return yearOf(today) - year - (occurrenceIn(yearOf(today), date) > today ? 1 : 0);
}

/** The `MM-DD` of the dates that are celebrated on `day`. */
export function monthDaysOn(day: CalendarDate): string[] {
  const own = day.slice(-5);
  return own !== '02-29' && occurrenceIn(yearOf(day), '--02-29') === day ? [own, '02-29'] : [own];
}

function daysAhead(today: CalendarDate): Map<string, CalendarDate> {
  const days = new Map<string, CalendarDate>();
  for (let ahead = 0; ahead <= CELEBRATION_DAYS; ahead++) {
    const day = addDays(today, ahead);
    for (const monthDay of monthDaysOn(day)) days.set(monthDay, day);
  }
  return days;
}

/** A couple's anniversary is listed once, unless their records disagree on its date. */
function pairUp(married: Person[], relations: readonly Relation[]): Celebration['people'][] {
  const couples = couplesAmong(married, relations)
    .filter(([one, other]) => one.anniversary === other.anniversary)
    .map((couple) => couple.sort((one, other) => (sortKey(one) < sortKey(other) ? -1 : 1)));
  const paired = new Set(couples.flat());
  const alone = married.filter((person) => !paired.has(person));
  return [...couples, ...alone.map((person): [Person] => [person])];
}

function sortKey({ lastName, firstName, id }: Person): string {
  return `${foldName(lastName)}\t${foldName(firstName)}\t${id}`;
}

/** By date, then birthdays before anniversaries, then by name. */
export function upcomingCelebrations(
  { people, relations }: { people: readonly Person[]; relations: readonly Relation[] },
  today: CalendarDate,
): Celebration[] {
  const days = daysAhead(today);
  const dayOf = (date: CalendarDate | null | undefined) => {
    const day = date ? days.get(date.slice(-5)) : undefined;
    return date && day && date <= day ? day : undefined;
  };
  const active = people.filter(({ status }) => status === 'active');
  const born = active.filter(({ birthday }) => dayOf(birthday));
  const married = active.filter(({ anniversary }) => dayOf(anniversary));

  const entry = (kind: Celebration['kind'], rank: number) => (who: Celebration['people']) => {
    const since = who[0][kind]!;
    const date = dayOf(since)!;
    const celebration: Celebration = { kind, date, people: who, years: ageOn(since, date) };
    return { celebration, order: `${date}${rank}${sortKey(who[0])}` };
  };
  return [
    ...born.map((person): [Person] => [person]).map(entry('birthday', 0)),
    ...pairUp(married, relations).map(entry('anniversary', 1)),
  ]
    .sort((left, right) => (left.order < right.order ? -1 : 1))
    .map(({ celebration }) => celebration);
}

/** The Sunday on or before `day`: a congregation's week begins with its service. */
export function startOfWeek(day: CalendarDate): CalendarDate {
  return addDays(day, -new Date(day).getUTCDay());
}
