import { create } from 'zustand';
import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';
import { readEntries } from '@/stores/queue/queueStorage';
import { readJson } from '@/stores/readJson';
import { withUserStorage } from './userStorage';

const KEY = 'revocation';

/** Why the server ended the session. It is stored, since a background sync may be the one to hear. */
export interface Revocation {
  reason: string;
  /** What was still waiting to be sent, and was wiped with the rest. */
  hasLostRequest: boolean;
  hasLostFollow: boolean;
}

export const useRevocation = create<{ revocation: Revocation | null }>(() => ({
  revocation: null,
}));

export async function restoreRevocation(): Promise<void> {
  useRevocation.setState({ revocation: await readJson<Revocation>(KEY) });
}

/** Call it just before the user's storage is wiped. */
export async function noteRevocation(reason: string): Promise<void> {
  const revocation = { reason, hasLostRequest: false, hasLostFollow: false };
  await withUserStorage(async (own) => {
    // Another window may have heard first, and wiped the queue.
    Object.assign(revocation, await readJson<Revocation>(KEY));
    const kinds = new Set((await readEntries(own)).map(({ write }) => write.kind));
    revocation.hasLostRequest ||= kinds.has('changeRequest') || kinds.has('application');
    revocation.hasLostFollow ||= kinds.has('follow');
    await storage.set(KEY, JSON.stringify(revocation));
  }).catch(reportUnexpected);
  useRevocation.setState({ revocation });
}

export function forgetRevocation(): Promise<void> {
  useRevocation.setState({ revocation: null });
  return storage.remove([KEY]).catch(reportUnexpected);
}
