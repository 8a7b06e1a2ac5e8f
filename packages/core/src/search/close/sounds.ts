export type Rewrites = readonly (readonly [RegExp, string])[];

export function rewrite(word: string, rewrites: Rewrites): string {
  return rewrites.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

/** Gentler than Soundex, which would offer Robert for Rupert: only spellings that sound the same. */
const SAME_SOUND: Rewrites = [
  [/^(m)a(c)(?=...)|^(s)ain(t)/, '$1$2$3$4'],
  [/(..[^aeiou])e$|([aou])e|([aeiou])h(?![aeiou])|(t)h|d(t)|k(h)|(s)c(?=h)/g, '$1$2$3$4$5$6$7'],
  [/ph|[vw]$/g, 'f'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/ch(?=[lr])|qu(?=[ei])|q|c(?![ehiy])/g, 'k'],
  [/c(?!h)|t?z/g, 's'],
  [/[ae][iy](?=.)|ee|ie|e?y/g, 'i'],
  [/o[ou]/g, 'u'],
  [/sen$/, 'son'],
  [/(.)\1+/g, '$1'],
];

/** Equal for Mueller and Muller, Catherine and Katherine, González and Gonzales. Takes a folded word. */
export function soundOf(word: string): string {
  return rewrite(word, SAME_SOUND);
}

const CONSONANTS: Rewrites = [
  [/^[aeiou]+/, 'A'],
  [/^h/, 'H'],
  [/^w/, 'b'],
  [/^y/, 'Y'],
  [/x/g, 'ks'],
  [/t[sz]|z/g, 's'],
  [/[cq]/g, 'k'],
  [/d?j/g, 'g'],
  [/v/g, 'b'],
  [/f/g, 'p'],
  [/[aeiouhwy]/g, ''],
  [/(.)\1+/g, '$1'],
];

/**
 * A word's consonants, with those that transliterations confuse made one. Hebrew and Arabic do not
 * write their vowels, so this is all that יוסף and Yosef, or مريم and Maryam, have in common.
 */
export function skeletonOf(word: string): string {
  return rewrite(word, CONSONANTS);
}
