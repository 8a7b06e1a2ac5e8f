import { expect, test } from 'vitest';
import { isSameAddress, peopleAtSharedAddress } from '../src';

test.each([
  ['12 North Oak Street, Apt. 4', '12 N Oak St #4', true],
  ['Avenida Juárez 8\nColonia Centro', 'Av. Juarez No. 8, Col. Centro', true],
  ['12 Oak St, Fairview, Apt 2', '12 Oak St, Fairview, Apt 3', false],
  ['1 23rd St', '12 3rd St', false],
  ['서울시 종로구 1', '서울시 중구 1', false],
  [null, null, false],
])('%j is the address %j: %s', (one, other, isSame) => {
  expect(isSameAddress(one, other)).toBe(isSame);
});

test.each([
  ['the one that most of them have', ['1 Oak St', '9 Elm Rd', '9 elm rd.', null], [1, 2]],
  ['the only one that is listed', [null, '1 Oak St', undefined], [1]],
  ['none where two are equally common', ['1 Oak St', '9 Elm Rd', '9 Elm Rd', '1 Oak St'], []],
  ['none where none is listed', [null, undefined], []],
  ['none without people', [], []],
])('a family’s address is %s', (_name, addresses, atHome) => {
  const household = addresses.map((address, id) => ({ id, address }));
  expect(peopleAtSharedAddress(household).map(({ id }) => id)).toEqual(atHome);
});
