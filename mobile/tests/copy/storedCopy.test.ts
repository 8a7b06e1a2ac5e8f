import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadCopy, saveCopy } from '@/stores/copy/storedCopy';
import { openUserStorage, wipeUserStorage } from '@/stores/session/userStorage';
import { copyOf } from '../support/copies';

const setItem = AsyncStorage.setItem.getMockImplementation();
const everything = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

function failAfter(writes) {
  AsyncStorage.setItem.mockImplementation((...args) =>
    writes-- > 0 ? setItem(...args) : Promise.reject(new Error('database or disk is full')),
  );
}

beforeEach(async () => {
  AsyncStorage.setItem.mockImplementation(setItem);
  await AsyncStorage.clear();
  openUserStorage('user-1');
});

test('a large copy comes back whole, from keys that Android can hold', async () => {
  const stored = { copy: copyOf(12_000), syncedAt: 1 };
  await saveCopy(stored);
  expect(await loadCopy()).toEqual(stored);
  const sizes = (await everything()).map(([, value]) => value.length);
  expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(2_000_000);
  expect(Math.max(...sizes)).toBeLessThan(500_000);
});

test('one edit rewrites one chunk and the manifest', async () => {
  await saveCopy({ copy: copyOf(2000), syncedAt: 1 });
  const { copy } = await loadCopy();
  const people = copy.people.map((person, at) =>
    at === 700 ? { ...person, phone: '5550199' } : person,
  );
  AsyncStorage.setItem.mockClear();
  await saveCopy({ copy: { ...copy, people }, syncedAt: 2 });
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
  expect((await loadCopy()).copy.people).toEqual(people);
});

test.each([0, 1, 2, 3])(
  'a save that stops after %i writes leaves the old copy whole',
  async (writes) => {
    const old = { copy: copyOf(600), syncedAt: 1 };
    await saveCopy(old);
    const before = await everything();
    failAfter(writes);
    await expect(saveCopy({ copy: copyOf(1500), syncedAt: 2 })).rejects.toThrow('full');
    expect(await loadCopy()).toEqual(old);
    expect(await everything()).toEqual(before);
  },
);

test('a field that became hidden leaves the device even when the new copy cannot be saved', async () => {
  await saveCopy({ copy: copyOf(10), syncedAt: 1 });
  const copy = copyOf(0);
  copy.viewer.hiddenFields.push('phone');
  failAfter(0);
  await expect(saveCopy({ copy, syncedAt: 2 })).rejects.toThrow();
  expect(await everything()).toEqual([]);
});

test.each([
  ['made a field private', (people) => delete people[3].phone],
  ['left the list', (people) => people.splice(3, 1)],
])('the old copy goes too if someone in it has %s', async (_change, change) => {
  await saveCopy({ copy: copyOf(10), syncedAt: 1 });
  const copy = copyOf(10);
  change(copy.people);
  failAfter(0);
  await expect(saveCopy({ copy, syncedAt: 2 })).rejects.toThrow();
  expect(await everything()).toEqual([]);
});

test('a copy with a missing or damaged chunk counts as none, and is reported', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await saveCopy({ copy: copyOf(600), syncedAt: 1 });
  const chunk = (await AsyncStorage.getAllKeys()).find((key) => key.includes('people'));
  await AsyncStorage.setItem(chunk, '[{"id":');
  expect(await loadCopy()).toBeNull();
  await AsyncStorage.removeItem(chunk);
  expect(await loadCopy()).toBeNull();
  expect(logged).toHaveBeenCalledTimes(2);
});

test('a save under way at sign-out leaves nothing behind', async () => {
  await Promise.all([saveCopy({ copy: copyOf(2000), syncedAt: 1 }), wipeUserStorage()]);
  expect(await everything()).toEqual([]);
});
