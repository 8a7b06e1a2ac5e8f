import { hideableFields, type HideableField } from '@church-directory/core';
import { nameKey } from '../nameKey';

export type Role = 'head' | 'spouse' | 'child';

const YES = /^(x|y|yes|true|t|1|-1|s[ií]|verdadero|checked|on|[✓✔☑☒✅√*•]\ufe0f?)$/i;
const NO = /^(n|no|false|f|0|falso|unchecked|off|☐)$/i;
const DEATH = /^[([]?(deceased|dec['’]?d\b|died|dead\b|passed away|fallec|difunt|finad|[†✝])/i;
const PRIVACY =
  /\b(unlisted|unpublished|ex[- ]?directory|(do not|don['’]?t|not to be|not for) (publi|list|print)\w*|not in (the )?directory|no publicar|dnp)\b/i;
/** Within a remark these may be about anything, so they count only alone or in brackets. */
const BARE_PRIVACY = /(^|[([])(private|confidential|withheld|privad[oa]|confidencial)($|[)\]])/i;

const WORDS_FOR: Partial<Record<HideableField, RegExp>> = {
  email: /e-?mail|correo/i,
  phone: /phone|cell|mobile|number|tel[eé]fono|celular|n[uú]mero/i,
  address: /(?<!mail ?)address|direcci[oó]n|domicilio/i,
  birthday: /birth|\bdob\b|cumplea|nacimiento/i,
};

/** `undefined` for anything but a yes or a no. */
export function readTick(text: string): boolean | undefined {
  return YES.test(text) ? true : NO.test(text) ? false : undefined;
}

export function marksDeath(text: string): boolean {
  return DEATH.test(text);
}

export function marksPrivacy(text: string): boolean {
  return PRIVACY.test(text) || BARE_PRIVACY.test(text);
}

/** What is left of `555-0100 (unlisted)`. */
export function withoutPrivacyMark(text: string): string {
  return text
    .replace(BARE_PRIVACY, '')
    .replace(PRIVACY, '')
    .replace(/\(\)|\[\]/, '')
    .replace(/^[\s,;:]+|[\s,;:-]{1,4}$/g, '');
}

export function fieldsNamedIn(text: string): HideableField[] {
  return hideableFields.filter((field) => WORDS_FOR[field]?.test(text) ?? text.includes(field));
}

/** The statuses whose meaning needs no asking. */
export function readStatus(text: string): 'active' | 'archived' | undefined {
  const word = nameKey(text);
  if (/^activ[eoa]$/.test(word)) return 'active';
  return /^archiv(ed|ad[oa])$/.test(word) ? 'archived' : undefined;
}

export function readRole(text: string): Role | undefined {
  const word = nameKey(text);
  if (/^(head|hoh$|primary|self$|husband$|father$|cabeza|jef[ea]|esposo$|padre$)/.test(word))
    return 'head';
  if (/^(spouse|wife|mother|conyuge|esposa|madre)$/.test(word)) return 'spouse';
  return /^((adult)?child|son|daughter|hij[oa]a?)$/.test(word) ? 'child' : undefined;
}
