import { delMany, get, getMany, keys, set } from 'idb-keyval';
import { openStore } from './indexedDb.web';
import { untilPageIsLeft } from './pageLeaving.web';
import { reportUnexpected } from './reportError';
import type { Storage } from './storage';

const store = openStore('keyval-store', 'keyval');

function lock<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  // Browsers offer locks over HTTPS and on localhost only, and Safari since 15.4.
  if (!('locks' in navigator)) return task();
  return untilPageIsLeft(async (left) => {
    const hold = () =>
      new Promise<Result>((resolve, reject) => {
        left.addEventListener('abort', reject);
        if (left.aborted) reject(new Error('The page was left.'));
        else task().then(resolve, reject);
      });
    return await navigator.locks.request(name, { signal: left }, hold);
  });
}

/** IndexedDB, because localStorage is full at about 11,000 people. */
export const storage: Storage = {
  get: (key) => get<string>(key, store),
  getMany: (wanted) => getMany<string>(wanted, store),
  set: (key, value) => set(key, value, store),
  remove: (unwanted) => delMany(unwanted, store),
  keys: () => keys<string>(store),
  lock,
};

export function askToKeepStorage(): void {
  if ('storage' in navigator && 'persist' in navigator.storage)
    navigator.storage.persist().catch(reportUnexpected);
}
