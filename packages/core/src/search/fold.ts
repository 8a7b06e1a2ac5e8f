import { HANGUL_VOWEL, hangulInitials, hangulKeystrokes } from './hangul';
import { LATIN_LETTERS } from './latinLetters';

/** Splits a name into words, and vanishes from a query. */
const JOINER = '-';
/** Splits both. */
const SEPARATOR = ' ';

/** Up to here, looking through a list is quicker than making a set. */
const FEW_TERMS = 8;

export const ONE_PLAIN_WORD = /^[A-Za-z0-9]+$/;
const PLAIN = /^[A-Za-z0-9 ]*$/;
const WORD_BREAK = /[ -]/;
const HAN = /[\u3400-\u4dbf\u4e00-\u9fff]/;
const LETTER_OR_DIGIT = /[\p{L}\p{M}\p{N}]/u;
const APOSTROPHE = /['`´‘’‛′＇｀׳ʹʻʼʽʾʿ]/;
/** With the invisible characters that come along when text is pasted. */
const HYPHEN = /[-־－\u2010-\u2013\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
/** Accents, Hebrew and Arabic points, and variation selectors. Other scripts' marks are letters. */
const IGNORED_MARKS = [
  [0x0300, 0x036f],
  [0x0483, 0x0489],
  [0x0591, 0x05c7],
  [0x0610, 0x061a],
  [0x0640, 0x0640],
  [0x064b, 0x065f],
  [0x0670, 0x0670],
  [0x06d6, 0x06ed],
  [0x08ca, 0x08ff],
  [0x1ab0, 0x1aff],
  [0x1dc0, 0x1dff],
  [0x20d0, 0x20ff],
  [0xfe00, 0xfe2f],
  [0xe0100, 0xe01ef],
] as const;

/** The Latin part of any-ascii's table. The rest is 170 KB, which only close matches need. */
const PLAIN_LATIN = new Map(
  Object.entries(LATIN_LETTERS).flatMap(([plain, letters]) =>
    [...letters].map((letter) => [letter, plain] as const),
  ),
);

function punctuation(character: string): string | undefined {
  if (APOSTROPHE.test(character) || HYPHEN.test(character)) return JOINER;
  return LETTER_OR_DIGIT.test(character) ? undefined : SEPARATOR;
}

function foldDecomposed(character: string): string {
  const code = character.codePointAt(0)!;
  if (IGNORED_MARKS.some(([first, last]) => code >= first && code <= last)) return '';
  if (character === 'ς') return 'σ';
  if (code < 0x80) return character;
  return hangulKeystrokes(character) ?? PLAIN_LATIN.get(character) ?? character;
}

function foldCharacter(character: string): string {
  if (HAN.test(character)) return character;
  return (
    punctuation(character) ??
    [...character.normalize('NFKD').toLowerCase()]
      .map((part) => punctuation(part) ?? foldDecomposed(part))
      .join('')
  );
}

/** A directory has few distinct characters, and on Android each `normalize` crosses into Java. */
const foldedCharacters = new Map<string, string>();

function remembered(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) foldedCharacters.set(character, (folded = foldCharacter(character)));
  return folded;
}

function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  let folded = '';
  for (const character of text) folded += remembered(character);
  return folded;
}

function splitAsSpelled(text: string, joinerBecomes: string): string[] {
  const spaced = text.replace(/[^A-Za-z0-9]/gu, (character) => {
    const folded = remembered(character);
    if (folded === JOINER) return joinerBecomes;
    return folded === SEPARATOR ? SEPARATOR : character;
  });
  return spaced.split(SEPARATOR).filter(Boolean);
}

/** A name's words, not folded. */
export function spelledWords(name: string): string[] {
  return splitAsSpelled(name, SEPARATOR);
}

/** A query's terms, not folded. */
export function spelledTerms(text: string): string[] {
  return splitAsSpelled(text, '');
}

/** `O’Dell-Muñoz` is `o`, `dell` and `munoz`. A break at either end leaves an empty word there. */
export function foldPieces(name: string): string[] {
  return fold(name).split(WORD_BREAK);
}

/** A name without case, accents or separators: `de la Cruz` is `delacruz`. */
export function foldName(name: string): string {
  return ONE_PLAIN_WORD.test(name) ? name.toLowerCase() : foldPieces(name).join('');
}

/** What a term may be the start of: `delacruz`, `lacruz` and `cruz`; for Korean, the initials too. */
export function nameKeys(name: string): string[] {
  if (ONE_PLAIN_WORD.test(name)) return [name.toLowerCase()];
  const folded = fold(name);
  const keys = WORD_BREAK.test(folded) ? runOn(folded.split(WORD_BREAK)) : [folded];
  return HANGUL_VOWEL.test(folded) ? keys.concat(keys.map(hangulInitials)) : keys;
}

/** Each word with all that follow it. */
export function runOn(words: string[]): string[] {
  const keys = words.filter(Boolean);
  for (let at = keys.length - 2; at >= 0; at--) keys[at] += keys[at + 1]!;
  return keys;
}

/** The distinct terms of a query, folded. */
export function queryTerms(text: string): string[] {
  if (ONE_PLAIN_WORD.test(text)) return [text.toLowerCase()];
  const terms = fold(text).replaceAll(JOINER, '').split(SEPARATOR);
  if (terms.length > FEW_TERMS) return [...new Set(terms)].filter(Boolean);
  return terms.filter((term, at) => term && terms.indexOf(term) === at);
}
