import { useEffect, useState } from 'react';
import { AFTER_PAINT_MS } from './useSearchIndex';

/** Close matches wait until the matches are painted. When there are none, they are the answer. */
export function useIsTimeForClose(text: string, hasMatches: boolean): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return !hasMatches || settled === text;
}
