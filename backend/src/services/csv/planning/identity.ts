import { fullName, hasYear, withoutYear, type CalendarDate } from '@church-directory/core';
import { nameKey } from '../nameKey';

/** What tells one person from another, folded for comparing. Empty where it is not known. */
export interface Identity {
  firstName: string;
  name: string;
  email: string;
  birthday: string;
  phone: string;
  family: string;
}

type Known = Partial<
  Record<'firstName' | 'lastName' | 'email' | 'birthday' | 'phone', string | null>
>;

/** "The Smith Family", "Smith Household" and "Smith" are one name. */
export function familyKey(name: string): string {
  return nameKey(name.replace(/^(the|(la )?familia) | (family|household)$/gi, ''));
}

export function identityOf(person: Known, family = ''): Identity {
  const { firstName, lastName } = person;
  return {
    firstName: nameKey(firstName ?? ''),
    name: firstName && lastName ? nameKey(fullName({ firstName, lastName })) : '',
    email: person.email ?? '',
    birthday: person.birthday ?? '',
    phone: person.phone?.replace(/\D/g, '') ?? '',
    family: familyKey(family),
  };
}

export function birthdaysDiffer(a: CalendarDate, b: CalendarDate): boolean {
  if (!a || !b || a === b) return false;
  return (hasYear(a) && hasYear(b)) || withoutYear(a) !== withoutYear(b);
}

export function bothKnownAndDiffer(a: string | undefined, b: string | undefined): boolean {
  return Boolean(a && b) && a !== b;
}

export function emailAndFirstName({ email, firstName }: Identity): string {
  return email && firstName && `${email} ${firstName}`;
}
