import anyAscii from 'any-ascii';
import { joinChoices, rewrite, type Rewrites } from './rewrite';

/**
 * Model-labelled: where the ways people write their names differ from any-ascii's one way.
 * Choices in the same position belong to one system, and are used together.
 */
const CHOICES = new Map(
  [
    'ä:ae ö:oe ü:ue ø:oe å:aa æ:a œ:o đ:dj ð:th þ:t ə:a ñ:ny|ni š:sh č:ch|c ć:ch|c ž:zh ş:sh ș:sh ț:ts',
    'ου:ou|u ού:ou|u ευ:ev|ef|eu εύ:ev|ef|eu αυ:av|af|au αύ:av|af|au μπ:mp|b|mb ντ:nt|d|nd γγ:ng',
    'γκ:gk|g|ng γι:gi|y|ge χ:ch|h φ:f|f|ph η:i|i|e ή:i|i|e β:v|v|b αι:ai|e ει:ei|i οι:oi|i κ:k|k|c',
    // English habit, Russian passports, the Latin of Serbia, and Ukraine's own system.
    'ий:iy|y|ij|ii ия:iya|ia|ija|iia ье:e|ye ё:e|yo й:y|i|j|i я:ya|ia|ja|ia ю:yu|yu|ju|iu ъ:a|u',
    'х:kh|h|h ц:ts|ts|c ч:ch|ch|c ш:sh|sh|s ж:zh|j|z щ:shch|sht г:g|g|g|h и:i|i|i|y ђ:dj|dj|d кс:ks|x',
    'ու:u և:ev',
    'ו:o|v|o|v ח:h|h|ch|ch ב:b כ:k ך:ch פ:p ף:f א:a ע:a י:i ה:h|h|a צ:tz ץ:tz',
    'و:ou|w ي:i ی:i ى:a ة:a ا:a أ:a إ:i آ:a ع:a ث:th|s ذ:dh|z ظ:z|d ق:q|g',
    'श:sh ष:sh च:ch ं:n|m|ng व:v|w ृ:ri শ:sh ষ:sh চ:ch',
  ]
    .flatMap((line) => line.split(' '))
    .map((entry) => entry.split(':') as [string, string])
    .map(([letters, choices]) => [letters, choices.split('|')]),
);
const HAS_CHOICES = new RegExp(
  `(${[...CHOICES.keys()].sort((left, right) => right.length - left.length).join('|')})`,
);

const INDIC_CONSONANT = '[क-हক-হਕ-ਹક-હକ-ହக-ஹక-హಕ-ಹക-ഹ]';
/** What a script leaves unwritten, or writes out of order. */
const AS_SPOKEN: Rewrites = [
  [new RegExp(`${INDIC_CONSONANT}(?=${INDIC_CONSONANT}|\\u0902)`, 'g'), '$&a'],
  [/([เ-ไເ-ໄ])(.)/g, '$2$1'],
  [/^[יي]/, 'y'],
];
const ARABIC_ARTICLE = /^ال(?=...)/;

/** Ways to write a lower-case word of any alphabet in ASCII. */
export function alphabetSpellings(word: string): string[] {
  const pieces = rewrite(word, AS_SPOKEN)
    .split(HAS_CHOICES)
    .map((piece) => CHOICES.get(piece) ?? [anyAscii(piece)]);
  const spellings = joinChoices(pieces);
  return ARABIC_ARTICLE.test(word)
    ? [...spellings, ...alphabetSpellings(word.slice(2))]
    : spellings;
}
