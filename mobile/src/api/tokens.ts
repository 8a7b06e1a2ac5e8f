import type { Tokens } from '@church-directory/core';
import { loadTokens, saveTokens } from '@/platform/credentials';
import { ApiError } from './ApiError';
import { callPublic } from './signIn';

/** The tokens of one sign-in. A call holds on to the one it began with, so it is never repeated as another user. */
export class TokenKeeper {
  private refreshing: Promise<string> | undefined;
  private isOpen = true;

  /** Without tokens, those in the secure store are read at the first call. */
  constructor(private tokens?: Partial<Tokens>) {}

  async accessToken(): Promise<string> {
    this.tokens ??= await loadTokens();
    this.assertOpen();
    return this.tokens.accessToken ?? this.refresh();
  }

  /** Calls that fail together share one refresh. */
  refresh(): Promise<string> {
    this.refreshing ??= this.exchange().finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  close(): void {
    this.isOpen = false;
  }

  private async exchange(): Promise<string> {
    this.assertOpen();
    const refreshToken = this.tokens?.refreshToken;
    const { accessToken } = await callPublic('POST /auth/refresh', { body: { refreshToken } });
    this.assertOpen();
    this.tokens = { accessToken, refreshToken };
    await saveTokens(this.tokens);
    return accessToken;
  }

  private assertOpen(): void {
    if (!this.isOpen) throw ApiError.signedOut();
  }
}

/** Ends the stored session on the server, then forgets its tokens. */
export async function revokeStoredSession(): Promise<void> {
  const { refreshToken } = await loadTokens();
  await callPublic('POST /auth/sign-out', { body: { refreshToken } });
  await saveTokens({});
}
