import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out an error as it appears. Browsers and Android do so for a live region, which iOS lacks. */
export function useSpokenError(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
