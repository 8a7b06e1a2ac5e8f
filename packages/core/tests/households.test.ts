import { expect, test } from 'vitest';
import { housematesOf, partnerOf } from '../src';

const person = (id, values) => ({ id, lastName: id, familyId: null, status: 'active', ...values });
const wed = { familyId: 'ruiz', anniversary: '1976-01-20' };
const spouses = [
  { personId: 'ana', relatedPersonId: 'luis', kind: 'spouse' },
  { personId: 'luis', relatedPersonId: 'ana', kind: 'spouse' },
];

test.each([
  ['spouses, whatever their dates', [{}, { anniversary: '1980-05-05' }], spouses, 'luis'],
  ['the two of a family with one date', [wed, wed, { familyId: 'ruiz' }], [], 'luis'],
  ['those too when she is archived', [{ ...wed, status: 'archived' }, wed], [], 'luis'],
  ['no one who is archived', [wed, { ...wed, status: 'archived' }], spouses, undefined],
  ['not two families with one date', [wed, { ...wed, familyId: 'paz' }], [], undefined],
  ['not two of three with one date', [wed, wed, wed], [], undefined],
  ['a second marriage before a first', [wed, {}, wed], spouses, 'tom'],
])('a couple is %s', (_rule, rows, relations, partner) => {
  const people = rows.map((values, at) => person(['ana', 'luis', 'tom'][at], values));
  expect(partnerOf('ana', { people, relations })?.id).toBe(partner);
});

test('housemates are the active family, relatives and namesakes at one address, however it is typed', () => {
  const address = '12 Quince Lane\nSpringfield';
  const people = [
    person('ana', { familyId: 'ruiz', address }),
    person('family', { familyId: 'ruiz', address: '12 quince lane, Springfield' }),
    person('luis', { address }),
    person('namesake', { lastName: 'ana', address }),
    person('stranger', { address }),
    person('archived', { familyId: 'ruiz', address, status: 'archived' }),
    person('student', { familyId: 'ruiz', address: 'College Hall' }),
  ];
  expect(housematesOf(people[0], { people, relations: spouses }).map(({ id }) => id)).toEqual([
    'family',
    'luis',
    'namesake',
  ]);
});
