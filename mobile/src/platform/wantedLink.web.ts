import { reportUnexpected } from './reportError';

const KEY = 'wantedLink';

/** It outlasts a visit to a sign-in provider, and a reload while the code is fetched from the mail app. */
export const wantedLink = {
  get(): string | null {
    try {
      return sessionStorage.getItem(KEY);
    } catch (error) {
      reportUnexpected(error);
      return null;
    }
  },
  set(path: string | null): void {
    try {
      if (path === null) sessionStorage.removeItem(KEY);
      else sessionStorage.setItem(KEY, path);
    } catch (error) {
      reportUnexpected(error);
    }
  },
};
