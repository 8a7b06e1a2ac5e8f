import { createHash } from 'node:crypto';
import { foldName, fullName, withoutSuffix, type Named } from '@church-directory/core';

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function nameKey(name: string): string {
  return foldName(name) || name;
}

/** `Smith` for "The Smith Family" and "Smith Household". */
export function bareFamilyName(name: string): string {
  return name.replace(/^(the|(la )?familia) | (family|household)$/gi, '');
}

export function familyKey(name: string): string {
  return nameKey(bareFamilyName(name));
}

/** The same for a father and his "Jr.", and for Kowalski and Kowalska. */
export function surnameKey(lastName: string): string {
  return nameKey(withoutSuffix(lastName))
    .replace(/(?<=[oe]v|[ое]в|ин)[aа]$/, '')
    .replace(/(?<=[sc]k)a$/, 'i');
}

/** Enough to know a name again, and too little to give it back: countless others share the mark. */
export function nameMark({ firstName = '', lastName = '' }: Partial<Named>): string {
  const key = nameKey(fullName({ firstName, lastName }));
  return createHash('sha256').update(key).digest('hex').slice(0, 6);
}
