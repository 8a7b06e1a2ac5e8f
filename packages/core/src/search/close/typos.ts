import { bisect } from '../bisect';
import { END, SKELETON, SOUND } from './looseKeys';

const KEY_MARKS = [END, SOUND, SKELETON];

/** The letters that follow `start` in some of the sorted keys. */
function lettersAfter(keys: string[], start: string): string[] {
  const letters: string[] = [];
  let at = bisect(0, keys.length, (place) => keys[place]! <= start);
  while (keys[at]?.startsWith(start)) {
    const longer = keys[at]!.slice(0, start.length + 1);
    letters.push(longer.slice(-1));
    at = bisect(at, keys.length, (place) => keys[place]!.startsWith(longer));
  }
  return letters;
}

/**
 * What a term may have been before one letter went wrong, went missing, crept in or swapped with the
 * next. The keys are walked as a trie, so that only letters which lead somewhere are tried.
 */
export function corrections(term: string, keys: string[]): Set<string> {
  const meant = new Set<string>();
  for (let at = 0; at < term.length; at++) {
    const before = term.slice(0, at);
    const letters = lettersAfter(keys, before);
    if (letters.length === 0) break;
    const after = term.slice(at + 1);
    meant.add(before + after);
    meant.add(before + after.slice(0, 1) + term[at] + after.slice(1));
    for (const letter of letters.filter((next) => !KEY_MARKS.includes(next))) {
      meant.add(before + letter + after);
      meant.add(before + letter + term[at] + after);
    }
  }
  return meant;
}
