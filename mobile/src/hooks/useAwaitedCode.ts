import type { CodeReply } from '@church-directory/core';
import { useEffect, useState } from 'react';
import { requestCode } from '@/api/signIn';
import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';
import { readJson } from '@/stores/readJson';
import { whenSignedOut } from '@/stores/session/signOutTasks';

const KEY = 'awaitedCode';
const KEPT_MS = 3_600_000;

export interface AwaitedCode extends CodeReply {
  purpose: 'signIn' | 'move';
  email: string;
  askedAt: number;
}

export interface CodeWait {
  /** `undefined` until the device has been read. */
  awaited: AwaitedCode | null | undefined;
  ask: (email: string) => Promise<CodeReply>;
  forget: () => Promise<void>;
}

const remove = () => storage.remove([KEY]).catch(reportUnexpected);
whenSignedOut(remove);

async function recall(purpose: AwaitedCode['purpose']): Promise<AwaitedCode | null> {
  try {
    const stored = await readJson<AwaitedCode>(KEY);
    if (stored?.purpose === purpose && Date.now() - stored.askedAt < KEPT_MS) return stored;
    if (stored) await remove();
  } catch (error) {
    reportUnexpected(error);
  }
  return null;
}

/** The code that the user has gone to fetch. Stored, as phones reload the app while mail is read. */
export function useAwaitedCode(purpose: AwaitedCode['purpose']): CodeWait {
  const [awaited, setAwaited] = useState<AwaitedCode | null>();
  useEffect(() => void recall(purpose).then(setAwaited), [purpose]);
  return {
    awaited,
    async ask(email) {
      const asked = { ...(await requestCode(email)), purpose, email, askedAt: Date.now() };
      await storage.set(KEY, JSON.stringify(asked)).catch(reportUnexpected);
      setAwaited(asked);
      return asked;
    },
    async forget() {
      await remove();
      setAwaited(null);
    },
  };
}
