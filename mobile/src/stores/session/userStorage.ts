import { storage, type Storage } from '@/platform/storage';

const PREFIX = 'user/';

export type UserStorage = Omit<Storage, 'lock'>;

let owner: string | null = null;
let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(() => storage.lock('user storage', task));
  lastTurn = turn.catch(() => {});
  return turn;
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
  if (owner === null) return Promise.reject(new Error('No one is signed in.'));
  const own = storageUnder(`${PREFIX}${owner}/`);
  return inTurn(() => task(own));
}

export function wipeUserStorage(): Promise<void> {
  owner = null;
  const everyone = storageUnder(PREFIX);
  return inTurn(async () => everyone.remove([...(await everyone.keys())]));
}
