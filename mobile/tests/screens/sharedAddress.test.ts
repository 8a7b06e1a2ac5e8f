import { peopleAtSharedAddress } from '@/screens/families/sharedAddress';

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
