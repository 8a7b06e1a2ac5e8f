import { useEffect, useState } from 'react';

/** Longer than a quick typist's pause, so that no key has to wait for them. */
const AFTER_TYPING_MS = 300;

/** Close matches wait until the matches are painted. When there are none, they are the answer. */
export function useIsTimeForClose(text: string, hasMatches: boolean): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), AFTER_TYPING_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return !hasMatches || settled === text;
}
