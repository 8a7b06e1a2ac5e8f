import {
  hasYear,
  isWrittenLastFirst,
  withoutSuffix,
  withoutYear,
  type CalendarDate,
  type PersonField,
} from '@church-directory/core';
import { AddressBook, type Place } from '../addresses';
import { memoized } from '../memoized';
import { familyKey, nameKey, surnameKey } from '../nameKey';

/** What tells one person from another, folded for comparing. Empty where it is not known. */
export interface Identity {
  firstName: string;
  surname: string;
  suffix: string;
  name: string;
  email: string;
  birthday: string;
  phone: string;
  place: Place;
  family: string;
}

type Known = Partial<Record<PersonField, string | null>>;

/** Without the zeros in front, which a spreadsheet drops. */
export function phoneDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^0+/, '');
}

export type Identify = (person: Known, address?: string | null, family?: string) => Identity;

export function createIdentifier(): Identify {
  const addresses = new AddressBook();
  const [firstKeyOf, familyKeyOf] = [memoized(nameKey), memoized(familyKey)];
  const lastKeysOf = memoized((lastName: string) => ({
    key: nameKey(lastName),
    surname: surnameKey(lastName),
    suffix: nameKey(lastName.slice(withoutSuffix(lastName).length)),
  }));
  return (person, address, family = '') => {
    const named = { firstName: person.firstName ?? '', lastName: person.lastName ?? '' };
    const firstName = firstKeyOf(named.firstName);
    const { key, surname, suffix } = lastKeysOf(named.lastName);
    return {
      firstName,
      surname,
      suffix,
      name: firstName && key && (isWrittenLastFirst(named) ? key + firstName : firstName + key),
      email: person.email ?? '',
      birthday: person.birthday ?? '',
      phone: phoneDigits(person.phone ?? ''),
      place: addresses.placeOf(address) ?? '',
      family: familyKeyOf(family),
    };
  };
}

export function birthdaysDiffer(a: CalendarDate, b: CalendarDate): boolean {
  if (!a || !b || a === b) return false;
  return (hasYear(a) && hasYear(b)) || withoutYear(a) !== withoutYear(b);
}

export function bothKnownAndDiffer(a: string | undefined, b: string | undefined): boolean {
  return Boolean(a && b) && a !== b;
}

export function emailAndFirstName({
  email,
  firstName,
}: Pick<Identity, 'email' | 'firstName'>): string {
  return email && firstName && `${email} ${firstName}`;
}

/** One begins the other, as Sam and Samuel, or they differ by a slip in one place. */
export function areNearNames(a: string, b: string): boolean {
  if (a === b) return true;
  if (!a || !b || /\d/.test(a + b)) return false;
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  let start = 0;
  while (start < short.length && short[start] === long[start]) start++;
  let end = 0;
  while (start + end < short.length && short.at(-1 - end) === long.at(-1 - end)) end++;
  const common = start + end;
  return common >= 2 && (start === short.length || long.length - common <= Math.min(2, common - 1));
}
