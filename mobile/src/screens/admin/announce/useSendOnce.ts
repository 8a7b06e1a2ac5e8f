import { useRef } from 'react';
import { uniqueKey } from '@/api/uniqueKey';

/**
 * Gives a form's creating call its idempotency key. Only an answer renews the key, so Retry after a
 * lost one creates nothing twice.
 */
export function useSendOnce(): <Reply>(send: (key: string) => Promise<Reply>) => Promise<Reply> {
  const unanswered = useRef<string | null>(null);
  return async (send) => {
    unanswered.current ??= uniqueKey();
    const reply = await send(unanswered.current);
    unanswered.current = null;
    return reply;
  };
}
