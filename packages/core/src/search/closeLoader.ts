import * as close from './close/closeIndex';

/** The code and tables of close matches. A browser has them only after `loadCloseMatches`. */
export function loadedClose(): typeof close | undefined {
  return close;
}

export function loadCloseMatches(): Promise<void> {
  return Promise.resolve();
}
