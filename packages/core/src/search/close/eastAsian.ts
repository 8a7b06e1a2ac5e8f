import anyAscii from 'any-ascii';
import { JAPANESE_READINGS, CUSTOMARY_SPELLINGS } from './readings';
import { joinChoices, rewrite, type Rewrites } from './rewrite';

const HANGUL = /[가-힣]/;
const KANA = /[ぁ-ヺ]/;
const MOST_READINGS = 12;

/** Beside the official Seong-u and Hyeon-su: Sung-woo and Hyun-soo, and the older McCune–Reischauer. */
const KOREAN_SYSTEMS: Rewrites[] = [
  [
    [/^u/, 'woo'],
    [/ui/, 'ee'],
    [/([^ey]|^y)u/, '$1oo'],
    [/yeong/, 'young'],
    [/eo(?=.)/, 'u'],
    [/^g/, 'k'],
    [/^a$/, 'ah'],
  ],
  [
    [/^g/, 'k'],
    [/^d/, 't'],
    [/^b/, 'p'],
    [/^j/, 'ch'],
    [/e([ou])/, '$1'],
  ],
];

/** Beside pinyin's Zhi-hao: Chih-hao, as in Taiwan. */
const WADE_GILES: Rewrites = [
  [/^(zh|ch|sh|r)i$/, '$1ih'],
  [/^[zc](?!h)/, 'ts'],
  [/^(zh|j|q)/, 'ch'],
  [/^x/, 'hs'],
  [/^r/, 'j'],
  [/^g/, 'k'],
  [/^d/, 't'],
  [/^b/, 'p'],
  [/ong/, 'ung'],
  [/ian$/, 'ien'],
  [/([iu]e)$/, '$1h'],
];

/** any-ascii reads a small kana as a full one, so they are marked first. */
const SMALL_KANA: Rewrites = [
  [/[ゃゅょャュョぁぃぅぇぉァィゥェォ]/g, '_$&'],
  [/[っッ]/g, '='],
];
const HEPBURN: Rewrites = [
  [/(sh|ch|j)i_y|[aeiou]_/g, '$1'],
  [/=(.)/g, '$1$1'],
];
const SHORT_VOWELS: Rewrites = [[/(o)[ou]|(u)u/g, '$1$2']];

const syllableSpellings = new Map<string, string[]>();

/** The official spelling, and then one for each of the other systems. */
function spellSyllable(syllable: string): string[] {
  let spellings = syllableSpellings.get(syllable);
  if (!spellings) {
    const official = anyAscii(syllable).toLowerCase();
    const systems = HANGUL.test(syllable) ? KOREAN_SYSTEMS : [WADE_GILES];
    spellings = [official, ...systems.map((system) => rewrite(official, system))];
    syllableSpellings.set(syllable, spellings);
  }
  return spellings;
}

/** None unless every character has a known reading. */
function japaneseReadings(word: string): string[] {
  return [...word.replace(/(.)々/u, '$1$1')].reduce(
    (starts, kanji) =>
      starts
        .flatMap((start) => (JAPANESE_READINGS.get(kanji) ?? []).map((next) => start + next))
        .slice(0, MOST_READINGS),
    [''],
  );
}

function spellingsByScript(word: string): string[] {
  if (!KANA.test(word))
    return joinChoices([...word].map(spellSyllable)).concat(japaneseReadings(word));
  const long = rewrite(anyAscii(rewrite(word, SMALL_KANA)), HEPBURN);
  return [long, rewrite(long, SHORT_VOWELS)];
}

/** Ways to write a Han, Hangul or kana word in ASCII. */
export function eastAsianSpellings(word: string): string[] {
  return [...spellingsByScript(word), ...(CUSTOMARY_SPELLINGS.get(word) ?? [])];
}
