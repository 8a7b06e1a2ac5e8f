import type { Person } from '@church-directory/core';
import { unescapeFormula } from '../formulas';
import { nameKey } from '../nameKey';

/** Direction marks and zero-width spaces, which come along when a number or address is pasted. */
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const MAY_BE_DRESSED = /^['=]|[^ -~]|[.,]00?$/;
const NOTHING = /^([-–—?.]+|#?n\/a|na|none|null|\\n|unknown|ninguno|ninguna|no tiene)$/i;
/** UTF-8 that was once read as Windows-1252, and letters that a save replaced. */
const GARBLED = /[ÃÅÄ][\u0080-\u00bf‚„…™›‰‘“šœ]|â€|\ufffd|\p{L}\?|\?[\p{L}?]/u;

export function plainText(cell: string): string {
  if (!MAY_BE_DRESSED.test(cell)) return cell;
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

export function readStatus(text: string): Person['status'] | undefined {
  const word = nameKey(text);
  if (/^activ[eoa]$/.test(word)) return 'active';
  return /^archiv(ed|ad[oa])$/.test(word) ? 'archived' : undefined;
}

export function firstEmail(text: string): string {
  const isList = text.indexOf('@') !== text.lastIndexOf('@');
  const first = (isList && text.split(/:::|[;,/|\s]/).find((part) => part.includes('@'))) || text;
  return (/<([^<>]*)>/.exec(first)?.[1] ?? first).replace(/^mailto:|[;,]$/gi, '');
}

const MOBILE = 'mobile|cell|m[oó]vil|celular|cel';
const MOBILE_LABEL = new RegExp(`\\b(${MOBILE})\\b|\\([mc]\\)`, 'i');
const PHONE_LABEL = new RegExp(`\\(?\\b(${MOBILE}|home|work|casa|tel|[mchw])\\b[.:)]?`, 'gi');

export function isMobileLabel(text: string): boolean {
  return MOBILE_LABEL.test(text);
}

export function isRoundedNumber(text: string): boolean {
  return /^\d([.,]\d+)?e\+?\d+$/i.test(text);
}

/** The first number of the cell, or the one marked as mobile. */
export function firstPhone(text: string): string {
  if (/^[\d ()+.-]+$/.test(text)) return text;
  const hasNumber = (part: string) => part.replace(/\D/g, '').length >= 7;
  const parts = text.split(/:::|[;,/|\n]| or? /).filter((part) => part.trim());
  const isList = parts.length > 0 && parts.every(hasNumber);
  const number = (isList && (parts.find(isMobileLabel) ?? parts[0])) || text;
  return (
    number
      .replace(PHONE_LABEL, '')
      .replace(/^'/, '')
      // An area code may end in a slash.
      .replace(/^([^/]{2,8})\/(?=[^/]{6,}$)/, '$1 ')
      .trim() || text
  );
}
