// Sets up the loader of further scripts.
import 'expo';
import { reportUnexpected } from './reportError';

/** Only a browser that lacks something fetches the polyfills, and `start` waits for them. */
export function withPolyfills(start: () => void): void {
  // Of those that are filled in, every browser got one of these two last.
  if ('findLastIndex' in Array.prototype && 'structuredClone' in window) start();
  else import('./forOldBrowsers.web').then(start, reportUnexpected);
}
