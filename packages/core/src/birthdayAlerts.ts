import { utcOffsetMinutes, type CalendarDate } from './calendar';
import type { Viewer } from './contracts/sync';
import { fillIn, type Language, type Phrase } from './language';
import { fullName, type Named } from './names';

/** On the church's clock. */
export const BIRTHDAY_ALERT_HOUR = 8;

const wording = {
  title: { en: 'Birthday: {{name}}', es: 'Cumpleaños: {{name}}' },
  body: { en: '{{name}} has a birthday today.', es: 'Hoy cumple años {{name}}.' },
} satisfies Record<string, Phrase>;

export const BIRTHDAY_ID_PREFIX = 'birthday:';

/** The server's notice and a phone's own alert share this id, so that only one of them sounds. */
export function birthdayNoticeId(personId: string, day: CalendarDate): string {
  return `${BIRTHDAY_ID_PREFIX}${personId}:${day}`;
}

export function dayOfBirthdayNotice(id: string): CalendarDate {
  return id.slice(id.lastIndexOf(':') + 1);
}

export function birthdayMessage(
  person: Named,
  language: Language,
): { title: string; body: string } {
  const values = { name: fullName(person) };
  return {
    title: fillIn(wording.title, language, values),
    body: fillIn(wording.body, language, values),
  };
}

/** When the alert of `day` is due, in milliseconds. A phone that lacks the zone uses its last offset. */
export function birthdayAlertTime(
  church: Pick<Viewer['church'], 'timeZone' | 'utcOffsetMinutes'>,
  day: CalendarDate,
): number {
  const at = (offset: number) => Date.parse(day) + (BIRTHDAY_ALERT_HOUR * 60 - offset) * 60_000;
  const corrected = (guess: number) => at(utcOffsetMinutes(church.timeZone, new Date(guess)));
  try {
    // Twice, since the clocks may change between the first guess and the answer.
    return corrected(corrected(at(0)));
  } catch {
    return at(church.utcOffsetMinutes);
  }
}
