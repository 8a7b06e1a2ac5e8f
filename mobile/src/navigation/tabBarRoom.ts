import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

export const useIsTabBarRoomTaken = create(() => false);

/** Hides the tab bar while the screen is in front and needs its height. */
export function useTabBarRoom(isNeeded: boolean): void {
  const isTaken = useIsFocused() && isNeeded;
  useLayoutEffect(() => {
    if (!isTaken) return;
    useIsTabBarRoomTaken.setState(true);
    return () => useIsTabBarRoomTaken.setState(false);
  }, [isTaken]);
}
