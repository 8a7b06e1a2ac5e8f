import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in milliseconds, to the minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, 60_000);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);
  return now;
}
