import { delMany, get, getMany, keys, set } from 'idb-keyval';
import type { Storage } from './storage';

/** IndexedDB, because localStorage is full at about 11,000 people. */
export const storage: Storage = {
  get: (key) => get<string>(key),
  getMany: (wanted) => getMany<string>(wanted),
  set: (key, value) => set(key, value),
  remove: (unwanted) => delMany(unwanted),
  keys: () => keys<string>(),
  // Browsers offer locks over HTTPS and on localhost only.
  lock: async (name, task) =>
    'locks' in navigator ? await navigator.locks.request(name, task) : task(),
};
