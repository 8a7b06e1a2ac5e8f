import { unescapeFormula } from '../formulas';

/** Direction marks and zero-width spaces, which come along when a number or address is pasted. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const MAY_BE_DRESSED = /^['=]|[^ -~]|[.,]00?$/;
const NOTHING = /^([-–—?.]+|#?n\/a|na|none|null|\\n|unknown|ninguno|ninguna|no tiene)$/i;
/** UTF-8 that was once read as Windows-1252, and letters that a save replaced. */
const GARBLED = /[ÃÅÄ][\u0080-\u00bf‚„…™›‰‘“šœ]|â€|\ufffd|\p{L}\?|\?[\p{L}?]/u;

/** No script stacks so many marks, and putting them in order takes quadratic time. */
const PILE_OF_MARKS = /\p{M}{16}/u;

/** Without half a surrogate pair at its end, which the database would refuse. */
export function shortened(text: string, length: number): string {
  return text.length > length ? text.slice(0, length).replace(/[\ud800-\udbff]$/, '') : text;
}

export function plainText(cell: string): string {
  if (!MAY_BE_DRESSED.test(cell) || PILE_OF_MARKS.test(cell)) return cell;
  const text = /[^ -~]/.test(cell)
    ? cell.normalize().replace(INVISIBLE, '').replaceAll('\u00a0', ' ').trim()
    : cell;
  // `="0123"` is how programs stop Excel from dropping a leading zero.
  const bare = /^="([^"]*)"$/.exec(text)?.[1]?.trim() ?? unescapeFormula(text);
  // Programs that take a postcode, phone number or id for a quantity add a decimal.
  return bare.replace(/^(\d+)[.,]00?$/, '$1');
}

export function meansNothing(text: string): boolean {
  return NOTHING.test(text);
}

export function isGarbled(text: string): boolean {
  return GARBLED.test(text);
}

/** Such as `(his cell)` or `(work)`. An extension or an area code has digits, and stays. */
const ASIDE = /[([][^()[\]\d@]*[)\]]/g;

export function firstEmail(cell: string): string {
  const text = cell.replace(ASIDE, '').trim() || cell;
  const isList = text.indexOf('@') !== text.lastIndexOf('@');
  const first = (isList && text.split(/:::|[;,/|\s]/).find((part) => part.includes('@'))) || text;
  return (/<([^<>]*)>/.exec(first)?.[1] ?? first).replace(/^mailto:|[;,]$/gi, '');
}

const MOBILE = 'mobile|cell|m[oó]vil|celular|cel';
const MOBILE_LABEL = new RegExp(`\\b(${MOBILE})\\b|\\([mc]\\)`, 'i');
const PHONE_LABEL = new RegExp(`\\(?\\b(${MOBILE}|home|work|casa|tel|[mchw])\\b[.:)]?`, 'gi');

/** As in `Lyle: 555-0100` or `555-0100 - evenings`. */
const WORDS_AROUND = /^(?:\D*\p{L}[\s:]\s?)?([+(]?\d[\d ()+.-]{5,30}\d)(?:[\s,;]\D*)?$/u;

export function isMobileLabel(text: string): boolean {
  return MOBILE_LABEL.test(text);
}

export function isRoundedNumber(text: string): boolean {
  return /^\d([.,]\d+)?e\+?\d+$/i.test(text);
}

const NUMBER = /[+(]?\d[\d ()+.-]{5,30}\d/g;

/** Each number of a cell with the words that go with it, as in `Al: 555-0100 Bo: 555-0101`. */
export function phonesIn(text: string): string[] {
  const hasNumber = (part: string) => part.replace(/\D/g, '').length >= 7;
  const parts = text.split(/:::|[;,/|\n]| or? /).filter((part) => part.trim());
  if (parts.length > 1 && parts.every(hasNumber)) return parts;
  const numbers = [...text.matchAll(NUMBER)].filter(([number]) => hasNumber(number));
  if (numbers.length < 2) return [text];
  const isLabelFirst = /^\p{L}/u.test(text);
  const cuts = isLabelFirst
    ? numbers.slice(0, -1).map(({ index, 0: number }) => index + number.length)
    : numbers.slice(1).map(({ index }) => index);
  return [0, ...cuts].map((start, at) => text.slice(start, cuts[at]).trim());
}

/** The first number of the cell, or the one marked as mobile. */
export function firstPhone(text: string): string {
  if (/^[\d ()+.-]+$/.test(text)) return text;
  const numbers = phonesIn(text);
  return (
    (numbers.find(isMobileLabel) ?? numbers[0] ?? text)
      .replace(ASIDE, '')
      .replace(PHONE_LABEL, '')
      .replace(/^'/, '')
      .trim()
      .replace(WORDS_AROUND, '$1')
      // An area code may end in a slash.
      .replace(/^([^/]{2,8})\/(?=[^/]{6,}$)/, '$1 ')
      .trim() || text
  );
}
