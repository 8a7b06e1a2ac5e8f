export const statePrefix = 'web.';

/** Leaves the page, since browsers block pop-ups. The answer comes back in the sign-in screen's address. */
export function visitProvider(url: string): Promise<null> {
  location.assign(url);
  return Promise.resolve(null);
}
