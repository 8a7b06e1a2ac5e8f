import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  ageOn,
  nextOccurrence,
  startOfWeek,
  upcomingCelebrations,
  withoutYear,
} from '../src';

const person = (firstName, values) => ({
  id: firstName,
  firstName,
  lastName: 'Ruiz',
  familyId: null,
  status: 'active',
  ...values,
});
const spouses = (one, other) => [
  { personId: one, relatedPersonId: other, kind: 'spouse' },
  { personId: other, relatedPersonId: one, kind: 'spouse' },
];
const listed = (today, people, relations = []) =>
  upcomingCelebrations({ people, relations }, today).map(
    ({ date, kind, people, years }) =>
      `${date} ${kind} ${people.map(({ id }) => id).join('+')} ${years}`,
  );

test('acceptance check 9: a birthday of 29 February is listed on 28 February in 2027', () => {
  const people = [person('Ana', { birthday: '1980-02-29' })];
  expect(listed('2027-02-10', people)).toEqual(['2027-02-28 birthday Ana 47']);
  expect(listed('2027-03-01', people)).toEqual([]);
  expect(listed('2028-02-10', people)).toEqual(['2028-02-29 birthday Ana 48']);
});

test('an anniversary of 29 February follows the same rule', () => {
  expect(listed('2027-02-28', [person('Ana', { anniversary: '2004-02-29' })])).toEqual([
    '2027-02-28 anniversary Ana 23',
  ]);
});

test('today and the thirtieth day are listed, across the new year; yesterday and the day after are not', () => {
  const born = ['12-19', '12-20', '01-19', '01-20'].map((day) =>
    person(day, { birthday: `1950-${day}` }),
  );
  expect(listed('2027-12-20', born)).toEqual([
    '2027-12-20 birthday 12-20 77',
    '2028-01-19 birthday 01-19 78',
  ]);
});

test('a birthday without a year has no age, and hidden, empty and archived ones are left out', () => {
  const people = [
    person('Ana', { birthday: '--01-10' }),
    person('Hidden', {}),
    person('Empty', { birthday: null, anniversary: null }),
    person('Gone', { birthday: '1950-01-10', anniversary: '1975-01-10', status: 'archived' }),
  ];
  expect(listed('2027-01-06', people)).toEqual(['2027-01-10 birthday Ana null']);
});

test('a planned wedding is listed on its day, and not in the years before it', () => {
  const people = [person('Ana', { anniversary: '2028-01-10' })];
  expect(listed('2027-01-06', people)).toEqual([]);
  expect(listed('2028-01-06', people)).toEqual(['2028-01-10 anniversary Ana 0']);
});

test('a couple is listed once, whether they are spouses or only of one family', () => {
  const anniversary = '2002-01-10';
  const people = [
    person('Luis', { anniversary }),
    person('Ana', { anniversary }),
    person('Eva', { anniversary, familyId: 'paz' }),
    person('Tom', { anniversary, familyId: 'paz' }),
    person('Stranger', { anniversary }),
    person('Unrelated', { anniversary }),
  ];
  expect(listed('2027-01-06', people, spouses('Luis', 'Ana'))).toEqual(
    ['Ana+Luis', 'Eva+Tom', 'Stranger', 'Unrelated'].map(
      (who) => `2027-01-10 anniversary ${who} 25`,
    ),
  );
});

test('spouses stand alone when their dates differ or one is archived', () => {
  const people = [
    person('Ana', { anniversary: '2002-01-10' }),
    person('Luis', { anniversary: '2002-01-11' }),
    person('Eva', { anniversary: '2002-01-12' }),
    person('Tom', { anniversary: '2002-01-12', status: 'archived' }),
  ];
  expect(
    listed('2027-01-06', people, [...spouses('Ana', 'Luis'), ...spouses('Eva', 'Tom')]),
  ).toEqual([
    '2027-01-10 anniversary Ana 25',
    '2027-01-11 anniversary Luis 25',
    '2027-01-12 anniversary Eva 25',
  ]);
});

test('a day lists birthdays first, by last name with accents ignored', () => {
  const people = [
    person('Wed', { lastName: 'Abad', anniversary: '2026-01-10' }),
    person('Zoe', { lastName: 'Zamora', birthday: '--01-10' }),
    person('Ana', { lastName: 'Álvarez', birthday: '--01-10' }),
  ];
  expect(listed('2027-01-06', people).map((line) => line.split(' ')[2])).toEqual([
    'Ana',
    'Zoe',
    'Wed',
  ]);
});

test.each([
  ['1950-04-23', '2027-04-22', 76],
  ['1950-04-23', '2027-04-23', 77],
  ['1980-02-29', '2027-02-27', 46],
  ['1980-02-29', '2027-02-28', 47],
  ['1980-02-29', '2028-02-28', 47],
  ['2027-01-06', '2027-01-06', 0],
  ['2027-01-07', '2027-01-06', null],
  ['--04-23', '2027-04-23', null],
])('born %s, on %s the age is %s', (birthday, today, age) => {
  expect(ageOn(birthday, today)).toBe(age);
});

test('a week starts on Sunday', () => {
  expect(['2027-01-02', '2027-01-03', '2027-01-09'].map(startOfWeek)).toEqual([
    '2026-12-27',
    '2027-01-03',
    '2027-01-03',
  ]);
});

test('the list and the alerts agree with a walk through the calendar, day by day', () => {
  const day = (first, span) => fc.nat(span).map((ahead) => addDays(first, ahead));
  const birthdays = fc.oneof(day('1980-01-01', 365), day('1980-02-27', 3));
  const todays = fc.oneof(day('2027-01-01', 1461), day('2027-01-25', 40), day('2028-01-25', 40));
  fc.assert(
    fc.property(birthdays, todays, fc.boolean(), (full, today, isAdmin) => {
      const isTheDay = (date) =>
        date.endsWith(full.slice(5)) ||
        (full.endsWith('02-29') && date.endsWith('02-28') && addDays(date, 1).endsWith('03-01'));
      let ahead = 0;
      while (!isTheDay(addDays(today, ahead))) ahead++;
      const birthday = isAdmin ? full : withoutYear(full);
      expect(nextOccurrence(birthday, today)).toBe(addDays(today, ahead));
      expect(listed(today, [person('Ana', { birthday })]).map((line) => line.slice(0, 10))).toEqual(
        ahead <= 30 ? [addDays(today, ahead)] : [],
      );
    }),
    { seed: 29, numRuns: 1000 },
  );
});
