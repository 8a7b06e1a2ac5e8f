import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';

/** How each open dialog is closed, the topmost last. */
const useClosers = create<(() => void)[]>(() => []);

export function useClosedByBack(close: (() => void) | undefined): void {
  const isWanted = close !== undefined;
  const closeNow = useEffectEvent(() => close?.());
  useEffect(() => {
    if (!isWanted) return;
    const closer = () => closeNow();
    useClosers.setState((closers) => [...closers, closer], true);
    return () => useClosers.setState((closers) => closers.filter((one) => one !== closer), true);
  }, [isWanted]);
}

/**
 * React Navigation keeps the browser's history as long as a navigator's `history`, or as its routes if
 * it has none. While a dialog is open, the stack gets one that is a step longer, as a drawer does.
 * Back restores the state without it. Calling `pushState` here would race the library's own moves.
 */
export function useDialogHistory(
  { history }: NavigationState,
  navigation: NavigationHelpers<ParamListBase>,
): void {
  const closers = useClosers();
  const tookStep = useRef(false);
  useEffect(() => {
    const state = navigation.getState();
    const hasStep = state.history !== undefined;
    const closed = tookStep.current && !hasStep ? closers[closers.length - 1] : undefined;
    closed?.();
    tookStep.current = closers.some((closer) => closer !== closed);
    if (tookStep.current === hasStep) return;
    const steps = tookStep.current ? [...state.routes.map(({ key }) => key), 'dialog'] : undefined;
    navigation.dispatch(CommonActions.reset({ ...state, history: steps }));
  }, [closers, history, navigation]);
}
