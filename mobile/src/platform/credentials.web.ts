import { COOKIE_SESSION_HEADER, SIGNED_IN_COOKIE, type Tokens } from '@church-directory/core';

export function sessionHeaders(): Record<string, string> {
  return { [COOKIE_SESSION_HEADER]: '1' };
}

export const ownServerAddress: string | null = location.origin;

// The access token stays in memory, and the refresh token in a cookie that no script can read.
export function loadTokens(): Promise<Partial<Tokens>> {
  return Promise.resolve({});
}

export function saveTokens(): Promise<void> {
  return Promise.resolve();
}

/** Safari may clear all that a script stored, but it keeps the cookies that the server set. */
export function hasResumableSession(): boolean {
  return document.cookie.split('; ').includes(`${SIGNED_IN_COOKIE}=1`);
}

/** Needs no network, and no storage that could be cleared later. */
export function forbidResuming(): void {
  document.cookie = `${SIGNED_IN_COOKIE}=; path=/; max-age=0`;
}
