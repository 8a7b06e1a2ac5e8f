import { rewrite, type Rewrites } from './rewrite';

/** As lines of one text, so that each pattern runs once and not once a word. */
function rewriteAll(words: string[], rewrites: Rewrites): string[] {
  return words.length === 0 ? [] : rewrite(words.join('\n'), rewrites).split('\n');
}

/** Gentler than Soundex, which would offer Robert for Rupert: only spellings that sound the same. */
const SAME_SOUND: Rewrites = [
  [/^(m)a(c)(?=...)|^(s)ain(t)/gm, '$1$2$3$4'],
  [/(..[^aeiou\n])e$|([aou])e|([aeiou])h(?![aeiou])|(t)h|d(t)|k(h)|(s)c(?=h)/gm, '$1$2$3$4$5$6$7'],
  [/ph|[vw]$/gm, 'f'],
  [/w/gm, 'v'],
  [/x/gm, 'ks'],
  [/ch(?=[lr])|qu(?=[ei])|q|c(?![ehiy])/gm, 'k'],
  [/c(?!h)|t?z/gm, 's'],
  [/[ae][iy](?=.)|ee|ie|e?y/gm, 'i'],
  [/o[ou]/gm, 'u'],
  [/sen$/gm, 'son'],
  [/(.)\1+/gm, '$1'],
];

/** Equal for Mueller and Muller, Catherine and Katherine, González and Gonzales. Takes folded words. */
export function soundsOf(words: string[]): string[] {
  return rewriteAll(words, SAME_SOUND);
}

const SPANISH_FOR_ENGLISH: Rewrites = [
  [/^h?w(?=a)/gm, 'ju'],
  [/ah(?![aeiou])/gm, 'a'],
  [/(^|[^cs])h/gm, '$1j'],
  [/[ae]y(?![aeiou])/gm, 'e'],
  [/ee/gm, 'i'],
  [/oo/gm, 'u'],
  [/ny(?=[aeiou])/gm, 'n'],
  [/y(?=[aeiou])/gm, 'll'],
];

/** How Spanish may write what an English ear heard: Jorge for `horhay`, Trujillo for `trooheeyo`. */
export function spanishSoundsOf(word: string): string[] {
  const spelled = rewrite(word, SPANISH_FOR_ENGLISH);
  if (spelled === word) return [];
  const others = [spelled.replace(/j(?=[ei])/g, 'g'), spelled.replace(/^jua/, 'joa')];
  return soundsOf([...new Set([spelled, ...others])]);
}

const CONSONANTS: Rewrites = [
  [/^[aeiou]+/gm, 'A'],
  [/^h/gm, 'H'],
  [/^w/gm, 'b'],
  [/^y/gm, 'Y'],
  [/x/gm, 'ks'],
  [/t[sz]|z/gm, 's'],
  [/[cq]/gm, 'k'],
  [/d?j/gm, 'g'],
  [/v/gm, 'b'],
  [/f/gm, 'p'],
  [/[aeiouhwy]/gm, ''],
  [/(.)\1+/gm, '$1'],
];

/**
 * Words' consonants, with those that transliterations confuse made one. Hebrew and Arabic do not
 * write their vowels, so this is all that יוסף and Yosef, or مريم and Maryam, have in common.
 */
export function skeletonsOf(words: string[]): string[] {
  return rewriteAll(words, CONSONANTS);
}
