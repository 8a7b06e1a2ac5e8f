import type * as Close from './close/closeIndex';

let close: typeof Close | undefined;

export function loadedClose(): typeof Close | undefined {
  return close;
}

/** A script of its own, since its tables would be a third of the first one. */
export async function loadCloseMatches(): Promise<void> {
  close ??= await import('./close/closeIndex');
}
