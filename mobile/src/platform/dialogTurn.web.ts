import { useEffect, useState } from 'react';

/** A browser stacks dialogs by itself. What is left is to hand the focus back afterwards. */
export function useDialogTurn(): boolean {
  // react-native-web notes the opener too late, once an `autoFocus` field has taken the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener?.focus();
      }),
    [opener],
  );
  return true;
}
