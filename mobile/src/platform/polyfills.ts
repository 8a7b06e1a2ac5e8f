/** Hermes has all that the app uses. */
export function withPolyfills(start: () => void): void {
  start();
}
