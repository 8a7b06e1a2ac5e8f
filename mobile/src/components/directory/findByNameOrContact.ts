import { findPeople, type DirectoryIndex, type Found, type Person } from '@church-directory/core';

const SHORTEST = 3;
const LIKE_A_PHONE = /^[\d\s().+-]+$/;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** By name as everywhere, and then by any part of a phone number or an e-mail address. */
export function findByNameOrContact(index: DirectoryIndex, text: string): Found<Person> {
  const byName = findPeople(index, text);
  const isPhone = LIKE_A_PHONE.test(text);
  const part = isPhone ? digitsOf(text) : text.trim().toLowerCase();
  if (part.length < SHORTEST) return byName;

  const byContact = index
    .search('')
    .byName.filter(
      ({ phone, email }) =>
        (isPhone && digitsOf(phone ?? '').includes(part)) || email?.toLowerCase().includes(part),
    );
  const matches = new Set(byName.matches.concat(byContact));
  return {
    matches: [...matches],
    close: () =>
      part.includes('@') ? [] : byName.close().filter((person) => !matches.has(person)),
  };
}
