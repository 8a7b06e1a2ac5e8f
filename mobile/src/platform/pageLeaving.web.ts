import { hasResumableSession } from './credentials.web';

// Browsers freeze a page that is left, to show it again on Back. Frozen with a lock or an IndexedDB
// transaction in hand, it would block every other page of the app. So it lets go of them as it leaves.

const unfinished = new Set<AbortController>();
let mustReload = false;
let isAway = false;

addEventListener('pagehide', () => {
  isAway = true;
  // Other pages may change the storage or sign the user out before this one is shown again.
  mustReload ||= unfinished.size > 0 || hasResumableSession();
  for (const work of unfinished) work.abort();
});

addEventListener('pageshow', () => {
  if (mustReload) location.reload();
  else isAway = false;
});

const never = new Promise<never>(() => {});

/** Runs `work`, which must let go of what it holds when `left` aborts. It then never settles. */
export async function untilPageIsLeft<Result>(
  work: (left: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (isAway) {
    mustReload = true;
    return never;
  }
  const own = new AbortController();
  unfinished.add(own);
  return work(own.signal).finally(() => {
    unfinished.delete(own);
    return own.signal.aborted ? never : undefined;
  });
}
