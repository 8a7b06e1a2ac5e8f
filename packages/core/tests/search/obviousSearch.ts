import anyAscii from 'any-ascii';
import { isWrittenLastFirst } from '../../src';
import { hangulKeystrokes } from '../../src/search/hangul';

// The rules of docs/search.md, one person and one term at a time, with no index.

const APOSTROPHES_AND_HYPHENS = /['’ʻʼ`´-]/g;
const NOT_A_LETTER = /[^\p{L}\p{M}\p{N}]+/u;

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u05b0-\u05bc\u064b-\u065f]/g, '')
    .replace(/\p{Script=Latin}/gu, (letter) => anyAscii(letter).toLowerCase())
    .replace(/\p{Script=Hangul}/gu, hangulKeystrokes)
    .replaceAll('ς', 'σ');
const split = (text) => fold(text).split(NOT_A_LETTER).filter(Boolean);
const wordsOf = (name) => split(name.replace(APOSTROPHES_AND_HYPHENS, ' '));
const termsOf = (text) => split(text.replace(APOSTROPHES_AND_HYPHENS, ''));

const matches = (name, term) =>
  wordsOf(name).some((_, at, words) => words.slice(at).join('').startsWith(term));

function inOrder(rows, namesOf) {
  const key = (row) => [...namesOf(row).map((name) => wordsOf(name).join('')), row.id].join('\0');
  return [...rows].sort((left, right) => (key(left) < key(right) ? -1 : 1));
}

export function obviousSearch(source, text, { groupId, familyId }) {
  const terms = termsOf(text);
  const isIn = (person, id) =>
    source.groupMembers.some((row) => row.personId === person.id && row.groupId === id);

  function bestField(person, term) {
    const { firstName, lastName } = person;
    const own = [firstName, lastName, isWrittenLastFirst(person) ? lastName + firstName : ''];
    if (own.some((name) => matches(name, term))) return 0;
    if (source.families.some(({ id, name }) => id === person.familyId && matches(name, term)))
      return 1;
    if (source.groups.some(({ id, name }) => isIn(person, id) && matches(name, term))) return 2;
    return Infinity;
  }
  const people = inOrder(source.people, (person) => [person.lastName, person.firstName])
    .filter((person) => !groupId || isIn(person, groupId))
    .filter((person) => !familyId || person.familyId === familyId);
  const withWeakest = (field) =>
    people.filter(
      (person) => Math.max(0, ...terms.map((term) => bestField(person, term))) === field,
    );
  const byOwnName = (rows) =>
    inOrder(rows, (row) => [row.name]).filter(
      ({ name }) => terms.length > 0 && terms.every((term) => matches(name, term)),
    );

  return {
    byName: withWeakest(0),
    byFamily: withWeakest(1),
    byGroup: withWeakest(2),
    families: byOwnName(source.families),
    groups: byOwnName(source.groups),
  };
}
