import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  birthdayAlertTime,
  calendarDate,
  churchToday,
  dateParts,
  isCalendarDate,
  isTimeZone,
  utcOffsetMinutes,
  wallClock,
  withoutYear,
} from '../src';

test.each(['2024-02-29', '2000-02-29', '--02-29', '1931-12-31'])('%s is a date', (date) => {
  expect(isCalendarDate(date)).toBe(true);
  expect(calendarDate(dateParts(date))).toBe(date);
});

test.each([
  '2027-02-29',
  '1900-02-29',
  '--02-30',
  '2027-13-01',
  '2027-04-00',
  '27-04-01',
  '0000-01-01',
  '2027-1-1',
  '',
])('"%s" is no date', (text) => expect(isCalendarDate(text)).toBe(false));

test('a date can lose its year, once or twice', () => {
  expect(withoutYear('1950-04-23')).toBe('--04-23');
  expect(withoutYear('--04-23')).toBe('--04-23');
});

test('adding days crosses months, years, leap days and clock changes', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(addDays('2027-03-01', -1)).toBe('2027-02-28');
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

test.each([
  ['America/Chicago', '2027-01-06', 0, 0, -360],
  ['Pacific/Pago_Pago', '2027-01-05', 19, 0, -660],
  ['Asia/Kathmandu', '2027-01-06', 11, 45, 345],
  ['Pacific/Kiritimati', '2027-01-06', 20, 0, 840],
])('at 06:00 UTC the wall clock in %s shows %s %i:%i', (zone, date, hour, minute, offset) => {
  const moment = new Date('2027-01-06T06:00:30Z');
  expect(wallClock(zone, moment)).toEqual({ date, hour, minute });
  expect(utcOffsetMinutes(zone, moment)).toBe(offset);
});

test('a phone that lacks the church’s zone goes by the offset that it was sent', () => {
  const church = { timeZone: 'Nowhere/Known', utcOffsetMinutes: -360 };
  expect(isTimeZone(church.timeZone)).toBe(false);
  expect(churchToday(church, new Date('2027-01-06T05:59:00Z'))).toBe('2027-01-05');
  expect(churchToday(church, new Date('2027-01-06T06:00:00Z'))).toBe('2027-01-06');
  expect(birthdayAlertTime(church, '2027-01-06')).toBe(Date.parse('2027-01-06T14:00:00Z'));
});

test('a birthday alert is due at 08:00 on the church’s clock, on the days that clocks change too', () => {
  const changes = [
    '2027-03-14',
    '2027-03-28',
    '2027-04-04',
    '2027-09-26',
    '2027-10-03',
    '2027-11-07',
  ];
  const days = fc.oneof(
    fc.constantFrom(...changes),
    fc.nat(730).map((ahead) => addDays('2027-01-01', ahead)),
  );
  fc.assert(
    fc.property(fc.constantFrom(...Intl.supportedValuesOf('timeZone')), days, (timeZone, date) => {
      const time = birthdayAlertTime({ timeZone, utcOffsetMinutes: 0 }, date);
      expect(wallClock(timeZone, new Date(time))).toEqual({ date, hour: 8, minute: 0 });
    }),
    { seed: 8, numRuns: 2000 },
  );
});
