import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

const CRAMPED_BELOW = 480;
const SCANT_BELOW = 280;

/** The reader's text size, as a multiple of the usual one. A browser's has to be measured. */
export const useTextScale = create(() => Dimensions.get('window').fontScale);

/** How little height is left: on a small phone with its keyboard open, or one held sideways. */
export interface Room {
  isLow: boolean;
  /** Low for the size of the text. */
  isCramped: boolean;
  /** So low that there is room for a field and a row or two. */
  isScant: boolean;
}

export function useRoom(): Room {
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
  const height = useWindowDimensions().height - keyboardHeight;
  const forText = height / Math.max(1, useTextScale());
  return {
    isLow: height < CRAMPED_BELOW,
    isCramped: forText < CRAMPED_BELOW,
    isScant: forText < SCANT_BELOW,
  };
}
