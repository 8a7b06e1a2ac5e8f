export interface Named {
  firstName: string;
  lastName: string;
}

const EAST_ASIAN =
  /^[\u1100-\u11ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{3134f}]+$/u;

/** Han, Hangul and kana names are written last name first, with no space. */
export function isWrittenLastFirst({ firstName, lastName }: Named): boolean {
  return EAST_ASIAN.test(lastName) && EAST_ASIAN.test(firstName);
}

export function fullName(person: Named): string {
  return isWrittenLastFirst(person)
    ? person.lastName + person.firstName
    : `${person.firstName} ${person.lastName}`;
}

export function initials(person: Named): string {
  if (isWrittenLastFirst(person)) return [...person.lastName][0] ?? '';
  return [person.firstName, person.lastName]
    .map((name) => /[\p{L}\p{N}]/u.exec(name)?.[0] ?? '')
    .join('')
    .toUpperCase();
}
