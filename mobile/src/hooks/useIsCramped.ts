import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 480;

/** Whether little height is left: on a small phone with its keyboard open, or one held sideways. */
export function useIsCramped(): boolean {
  // A browser's keyboard shrinks the window instead.
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height - keyboardHeight < CRAMPED_BELOW;
}
