import { useRef, useState } from 'react';
import { messageOf } from '@/api/ApiError';
import { toast } from '@/components/ui/Toasts';

/** For a button's work: a second press meanwhile does nothing, and a failure is shown as a toast. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): { run: (...args: Args) => void; isBusy: boolean } {
  const [isBusy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const run = (...args: Args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    work(...args)
      .catch((error: unknown) => toast(messageOf(error), 'danger'))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  };
  return { run, isBusy };
}
