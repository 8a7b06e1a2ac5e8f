import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** React Native reports no dismissal for a modal that was unmounted, so the gap is timed. */
const DISMISSAL_MS = 100;

const useShown = create<{ id?: string }>(() => ({}));
let open: string[] = [];
let isDismissing = false;

function showNewest(): void {
  const newest = open[open.length - 1];
  const { id } = useShown.getState();
  if (isDismissing || id === newest) return;
  if (id === undefined) return useShown.setState({ id: newest });
  isDismissing = true;
  useShown.setState({ id: undefined });
  setTimeout(() => {
    isDismissing = false;
    showNewest();
  }, DISMISSAL_MS);
}

/**
 * Whether this dialog may show. iOS drops a modal that is presented while another is up or still
 * leaving, so the newest one shows alone, once the last has gone.
 */
export function useDialogTurn(): boolean {
  const id = useId();
  useLayoutEffect(() => {
    // A dialog makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    open.push(id);
    showNewest();
    return () => {
      open = open.filter((other) => other !== id);
      showNewest();
    };
  }, [id]);
  return useShown((shown) => shown.id === id);
}
