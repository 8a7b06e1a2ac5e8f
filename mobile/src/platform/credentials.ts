import type { Tokens } from '@church-directory/core';
import * as SecureStore from 'expo-secure-store';

/** Sent with every request to tell the server where this platform keeps its refresh token. */
export const sessionHeaders = (): Record<string, string> => ({});

/** The server's address, where the platform knows it. On a phone the user types it. */
export const ownServerAddress: string | null = null;

// Readable by a background sync while the phone is locked, and never moved to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadTokens(): Promise<Partial<Tokens>> {
  const stored = await SecureStore.getItemAsync('tokens', options);
  return stored ? (JSON.parse(stored) as Partial<Tokens>) : {};
}

export function saveTokens(tokens: Partial<Tokens>): Promise<void> {
  return SecureStore.setItemAsync('tokens', JSON.stringify(tokens), options);
}

/** Whether a session outlived the storage that named its user. An iPhone's keychain outlives the app, and must not sign a new install in. */
export const hasResumableSession: () => boolean = () => false;
export const forbidResuming: () => void = () => {};
