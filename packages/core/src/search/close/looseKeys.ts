import { foldName, runOn, spelledWords } from '../fold';
import { alphabetSpellings } from './alphabets';
import { eastAsianSpellings } from './eastAsian';
import { skeletonOf, soundOf } from './sounds';

/** Every key ends in this, so that a term with it finds whole words and one without finds starts. */
export const END = ' ';
/** Three kinds of key share one table; these keep sounds and skeletons apart from spellings. */
export const SOUND = '~';
export const SKELETON = '#';

const ASCII = /^[A-Za-z0-9]*$/;
const EAST_ASIAN = /[\u3005-\u9fff\uac00-\ud7af\u{20000}-\u{3134f}]/u;
/** From Greek to Khmer. */
const OTHER_ALPHABET = /[\u0370-\u10ff\u1200-\u17ff]/;

/** A word folded, and then the other ways to write it in ASCII. */
export function spellingsOf(word: string): string[] {
  if (ASCII.test(word)) return [word.toLowerCase()];
  const composed = word.normalize('NFKC').toLowerCase();
  const others = EAST_ASIAN.test(composed)
    ? eastAsianSpellings(composed)
    : alphabetSpellings(composed);
  const plain = others.map((other) => other.toLowerCase().replace(/[^a-z0-9]/g, ''));
  return [...new Set([foldName(word), ...plain])].filter(Boolean);
}

function wordKeys(word: string): string[] {
  const keys: string[] = [];
  const needsSkeleton = OTHER_ALPHABET.test(word);
  for (const spelling of spellingsOf(word)) {
    keys.push(spelling + END);
    if (!ASCII.test(spelling)) continue;
    keys.push(SOUND + soundOf(spelling) + END);
    if (needsSkeleton) keys.push(SKELETON + skeletonOf(spelling) + END);
  }
  return keys;
}

/** Makes the function that gives a name's keys. It works each distinct word out once. */
export function looseKeyMaker(): (name: string) => string[] {
  const keysOfWord = new Map<string, string[]>();
  const remembered = (word: string): string[] => {
    let keys = keysOfWord.get(word);
    if (!keys) keysOfWord.set(word, (keys = wordKeys(word)));
    return keys;
  };
  return (name) => {
    if (ASCII.test(name)) return remembered(name);
    const words = spelledWords(name);
    return [...new Set([...words, ...runOn(words)].flatMap(remembered))];
  };
}
