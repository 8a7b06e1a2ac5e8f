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

const KANA = /[\u3040-\u30ff]/;

/** A fifth of Koreans are 김, so a Korean or Chinese avatar has the given name. */
export function initials(person: Named): string {
  if (isWrittenLastFirst(person)) {
    const given = [...person.firstName.normalize()];
    return KANA.test(person.firstName) ? given[0]! : given.slice(-2).join('');
  }
  return [person.firstName, person.lastName]
    .map((name) => /[\p{L}\p{N}]/u.exec(name)?.[0] ?? '')
    .join('')
    .toUpperCase();
}
