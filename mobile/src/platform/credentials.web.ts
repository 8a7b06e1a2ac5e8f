import { COOKIE_SESSION_HEADER, type Tokens } from '@church-directory/core';

export const sessionHeaders: Record<string, string> = { [COOKIE_SESSION_HEADER]: '1' };

export const ownServerAddress: string | null = location.origin;

// The access token stays in memory, and the refresh token in a cookie that no script can read.
export function loadTokens(): Promise<Partial<Tokens>> {
  return Promise.resolve({});
}

export function saveTokens(): Promise<void> {
  return Promise.resolve();
}
