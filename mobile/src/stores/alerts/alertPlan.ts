import {
  BIRTHDAY_ID_PREFIX,
  birthdayAlertTime,
  birthdayNoticeId,
  birthdayMessage,
  churchToday,
  nextOccurrence,
  NOTICES_KEPT,
  type CalendarDate,
  type Language,
  type LocalCopy,
  type Notice,
} from '@church-directory/core';
import { findById } from '@/stores/copy/lookups';

/** More than a copy holds, since another tab's copy may be older. */
const HEARD_KEPT = 3 * NOTICES_KEPT;
/** A device that was off for months should not sound for each announcement it missed. */
const ANNOUNCEMENTS_AT_ONCE = 5;

/** What this device has done about alerts, so that none sounds twice. */
export interface AlertRecord {
  /** The ids of notices that need no alert any more, oldest first. */
  heard: string[];
  /** What was handed to the system, by id. */
  scheduled: Record<string, { time: number; title: string }>;
}

export interface AlertSituation {
  copy: LocalCopy;
  followed: ReadonlySet<string>;
  /** The ids that the system still holds for later. */
  waiting: readonly string[];
  /** Stopping an app by force drops its alarms on Android, and Notifee goes on listing them. */
  mayHaveBeenDropped: boolean;
  scheduleLimit: number;
  isPermitted: boolean;
  language: Language;
  now: number;
}

export interface AlertPlan {
  record: AlertRecord;
  /** Oldest first. */
  show: Notice[];
  unschedule: string[];
  schedule: { personId: string; date: CalendarDate }[];
}

/** Soonest first. */
function followedBirthdays({ copy, followed }: AlertSituation, today: CalendarDate) {
  return [...followed]
    .flatMap((personId) => {
      const person = findById(copy.people, personId);
      if (!person?.birthday || person.status !== 'active') return [];
      const date = nextOccurrence(person.birthday, today);
      return { id: birthdayNoticeId(personId, date), person, date };
    })
    .sort((left, right) => (left.date + left.id < right.date + right.id ? -1 : 1));
}

/** `before` is `null` on a device that has just signed in, to which every notice is old. */
export function planAlerts(before: AlertRecord | null, situation: AlertSituation): AlertPlan {
  const { copy, waiting, isPermitted, now } = situation;
  const { church, preferences } = copy.viewer;
  const today = churchToday(church, new Date(now));
  const birthdays =
    isPermitted && preferences.birthdayAlerts ? followedBirthdays(situation, today) : [];

  const heard = new Set(before?.heard ?? copy.notices.map(({ id }) => id).reverse());
  for (const [id, { time }] of Object.entries(before?.scheduled ?? {}))
    if (time <= now && !waiting.includes(id)) heard.add(id);

  const unheard = copy.notices.filter(({ id }) => !heard.has(id)).reverse();
  for (const { id } of unheard) heard.add(id);
  const isToday = new Set(birthdays.filter(({ date }) => date === today).map(({ id }) => id));
  const announcements =
    isPermitted && preferences.announcementAlerts
      ? unheard.filter(({ kind }) => kind === 'announcement').slice(-ANNOUNCEMENTS_AT_ONCE)
      : [];
  const show = [...announcements, ...unheard.filter(({ id }) => isToday.has(id))];

  const scheduled: AlertRecord['scheduled'] = {};
  const schedule: AlertPlan['schedule'] = [];
  const ahead = birthdays.filter(({ id }) => !heard.has(id)).slice(0, situation.scheduleLimit);
  for (const { id, person, date } of ahead) {
    const time = birthdayAlertTime(church, date);
    const { title } = birthdayMessage(person, situation.language);
    const held = waiting.includes(id) ? before?.scheduled[id] : undefined;
    if (time > now) {
      scheduled[id] = { time, title };
      const isInPlace =
        held?.time === time && held.title === title && !situation.mayHaveBeenDropped;
      if (!isInPlace) schedule.push({ personId: person.id, date });
    } else if (held) {
      // A dozing phone sounds late. With no network, that is the only alert there will be.
      scheduled[id] = held;
    }
  }

  // An id holds its date, so it must leave the device when that person's birthday does.
  const mayStay = (id: string) =>
    !id.startsWith(BIRTHDAY_ID_PREFIX) || findById(copy.people, id.split(':')[1])?.birthday;
  return {
    record: { heard: [...heard].filter(mayStay).slice(-HEARD_KEPT), scheduled },
    show,
    unschedule: waiting.filter((id) => !(id in scheduled)),
    schedule,
  };
}
