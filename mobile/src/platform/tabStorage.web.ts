import { reportUnexpected } from './reportError';
import type { TabValue } from './tabStorage';

/** A browser that refuses storage loses the value at a reload, and no more. */
function withStorage<Result>(work: (storage: Storage) => Result): Result | null {
  try {
    return work(sessionStorage);
  } catch (error) {
    reportUnexpected(error);
    return null;
  }
}

export function keptInTab(key: string): TabValue {
  return {
    get: () => withStorage((storage) => storage.getItem(key)),
    set: (text) =>
      void withStorage((storage) =>
        text === null ? storage.removeItem(key) : storage.setItem(key, text),
      ),
  };
}

export function clearTabStorage(): void {
  withStorage((storage) => storage.clear());
}
