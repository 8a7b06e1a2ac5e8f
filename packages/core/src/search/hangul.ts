const INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const VOWELS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
  ' ',
);
const FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
/** A keyboard joins these two initials into ㅀ and ㅄ, which decompose to no modern letter. */
const PAIRS: Record<string, string> = { '\u111a': 'ㄹㅎ', '\u1121': 'ㅂㅅ' };

/**
 * The keys that type one part of a decomposed syllable. On the way to 이수 a Korean keyboard shows
 * 잇, and on the way to 황 it shows 호; only as keystrokes is each the start of the other.
 */
export function hangulKeystrokes(jamo: string): string | undefined {
  const code = jamo.charCodeAt(0);
  return INITIALS[code - 0x1100] ?? VOWELS[code - 0x1161] ?? FINALS[code - 0x11a8] ?? PAIRS[jamo];
}

export const HANGUL_VOWEL = /[ㅏ-ㅣ]/;

/** Cuts each syllable of folded text down to its first consonant: 김민수 becomes ㄱㅁㅅ. */
export function hangulInitials(keystrokes: string): string {
  return keystrokes.replace(/([ㄱ-ㅎ])[ㅏ-ㅣ]+(?:[ㄱ-ㅎ](?![ㅏ-ㅣ]))*/g, '$1');
}
