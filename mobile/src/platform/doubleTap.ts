import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/constants/gestures';

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/**
 * Wraps every pressable's handler, so that a double tap acts once, whatever has come under the finger
 * meanwhile. A press anywhere else, or one made without touching the screen, always acts.
 */
export function oncePerTap(onPress: () => void): (event?: unknown) => void {
  return (event) => {
    const touch = (event as Partial<GestureResponderEvent> | undefined)?.nativeEvent;
    if (touch?.pageX !== undefined) {
      const { timestamp, pageX, pageY } = touch;
      const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.radius;
      if (isNear && timestamp - last.timestamp < DOUBLE_TAP.ms) return;
      last = { timestamp, pageX, pageY };
    }
    onPress();
  };
}
