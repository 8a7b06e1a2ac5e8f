import { foldName, fullName, type Person } from '@church-directory/core';

const MOST_SUGGESTED = 4;

/** Households share an e-mail and a phone, so the name weighs most. */
const weights = { name: 4, email: 2, phone: 1 };
type Likeness = keyof typeof weights;

export interface Suggestion {
  person: Person;
  same: Likeness[];
}

const wordsOf = (name: string) => name.split(/[\s,-]+/).map(foldName);
/** The end of a number is the same with or without its country and area. */
const lastDigits = (phone: string) => phone.replace(/\D/g, '').slice(-7);

/**
 * The people whom an applicant may already be in the directory as, likeliest first. Those in
 * `linkedIds` have an account and cannot be linked; one of the same name is still worth a warning,
 * since they may be applying with a new address.
 */
export function suggestPeople(
  applicant: { name: string; email: string; phone: string },
  people: readonly Person[],
  linkedIds: readonly string[],
): { linkable: Suggestion[]; namesake: Person | undefined } {
  const linked = new Set(linkedIds);
  const words = new Set(wordsOf(applicant.name).filter(Boolean));
  const whole = foldName(applicant.name);
  const digits = lastDigits(applicant.phone);
  const hasWordOf = (name: string) => wordsOf(name).some((word) => words.has(word));
  const isSame: Record<Likeness, (person: Person) => boolean> = {
    name: (person) =>
      [person.firstName, person.lastName, person.otherNames ?? ''].filter(hasWordOf).length >= 2 ||
      foldName(fullName(person)) === whole,
    email: ({ email }) => email === applicant.email,
    phone: ({ phone }) => lastDigits(phone ?? '') === digits,
  };
  const likenesses = Object.keys(weights) as Likeness[];
  const score = ({ same }: Suggestion) => same.reduce((sum, like) => sum + weights[like], 0);
  const alike = people
    .map((person) => ({ person, same: likenesses.filter((like) => isSame[like](person)) }))
    .filter(({ same }) => same.length > 0)
    .sort((a, b) => score(b) - score(a));
  return {
    linkable: alike.filter(({ person }) => !linked.has(person.id)).slice(0, MOST_SUGGESTED),
    namesake: alike.find(({ person, same }) => linked.has(person.id) && same.includes('name'))
      ?.person,
  };
}
