import { Mutex } from 'async-mutex';
import { ApiError } from '@/api/ApiError';
import { storage, type Storage } from '@/platform/storage';

const PREFIX = 'user/';

export type UserStorage = Omit<Storage, 'lock'>;
export type ReadableStorage = Pick<Storage, 'get' | 'getMany'>;

let owner: string | null = null;
const turns = new Mutex();

function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  return turns.runExclusive(() => storage.lock('user storage', task));
}

function storageUnder(prefix: string): UserStorage {
  const full = (key: string) => prefix + key;
  return {
    get: (key) => storage.get(full(key)),
    getMany: (keys) => storage.getMany(keys.map(full)),
    set: (key, value) => storage.set(full(key), value),
    remove: (keys) => storage.remove(keys.map(full)),
    keys: async () =>
      (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function openUserStorage(userId: string): void {
  owner = userId;
}

/**
 * The one way to keep something of the signed-in user's on the device. Tasks take turns (so one must
 * not start another and wait for it), and none can write after the wipe at sign-out.
 */
export function withUserStorage<Result>(
  task: (own: UserStorage) => Promise<Result>,
): Promise<Result> {
  if (owner === null) return Promise.reject(ApiError.signedOut());
  const own = storageUnder(`${PREFIX}${owner}/`);
  return inTurn(() => task(own));
}

/** Reads without waiting for a turn, so another window's save may come between two reads. */
export function peekAtUserStorage<Result>(
  task: (own: ReadableStorage) => Promise<Result>,
): Promise<Result> {
  return owner === null
    ? Promise.reject(ApiError.signedOut())
    : task(storageUnder(`${PREFIX}${owner}/`));
}

export function wipeUserStorage(): Promise<void> {
  owner = null;
  const everyone = storageUnder(PREFIX);
  return inTurn(async () => everyone.remove([...(await everyone.keys())]));
}
