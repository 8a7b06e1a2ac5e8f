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

/** Only a syllable's first consonant is followed by a vowel. */
const initialsOf = (key) =>
  key.replace(/(?:[ㄱ-ㅎ][ㅏ-ㅣ][ㄱ-ㅣ]*)/g, (run) => run.match(/[ㄱ-ㅎ](?=[ㅏ-ㅣ])/g).join(''));

const matches = (name, term) =>
  wordsOf(name)
    .map((_, at, words) => words.slice(at).join(''))
    .some((key) => key.startsWith(term) || initialsOf(key).startsWith(term));

const FAMILY = ['family', 'familia'];
const OF_TYPE = { team: ['team', 'equipo'], ministry: ['ministry', 'ministerio'] };

/** The terms that match a name, or one of the words printed with it beside another term that does. */
function termsMatching(terms, name, printed = []) {
  const hasAnd =
    /&/.test(name) ||
    wordsOf(name)
      .slice(1, -1)
      .some((word) => word === 'and' || word === 'y');
  const words = hasAnd ? [...printed, 'and', 'y'] : printed;
  const isNamed = terms.some((term) => matches(name, term));
  return terms.filter(
    (term) => matches(name, term) || (isNamed && words.some((word) => word.startsWith(term))),
  );
}

const without = (terms, taken) => terms.filter((term) => !taken.includes(term));

function inOrder(rows, namesOf) {
  const key = (row) => [...namesOf(row).map((name) => wordsOf(name).join('')), row.id].join('\0');
  return [...rows].sort((left, right) => (key(left) < key(right) ? -1 : 1));
}

export function obviousSearch(source, text, { groupId, familyId }) {
  const terms = [...new Set(termsOf(text))];
  const isIn = (person, id) =>
    source.groupMembers.some((row) => row.personId === person.id && row.groupId === id);

  const ofFamily = ({ name }) => termsMatching(terms, name, FAMILY);
  const ofGroup = ({ name, type }) => termsMatching(terms, name, OF_TYPE[type]);

  function groupsTake(left, person) {
    if (left.length === 0) return true;
    const leftBy = (group) => without(left, ofGroup(group));
    const fewest = Math.min(left.length - 1, ...source.groups.map((group) => leftBy(group).length));
    return source.groups.some(
      (group) =>
        isIn(person, group.id) &&
        leftBy(group).length === fewest &&
        groupsTake(leftBy(group), person),
    );
  }

  function weakestField(person) {
    const { firstName, lastName, otherNames } = person;
    const own = [
      firstName,
      lastName,
      otherNames ?? '',
      isWrittenLastFirst(person) ? lastName + firstName : '',
    ];
    const notByName = without(
      terms,
      own.flatMap((name) => termsMatching(terms, name)),
    );
    if (notByName.length === 0) return 0;
    const left = without(
      notByName,
      source.families.filter(({ id }) => id === person.familyId).flatMap(ofFamily),
    );
    if (left.length === 0) return 1;
    return groupsTake(left, person) ? 2 : Infinity;
  }
  const people = inOrder(source.people, (person) => [person.lastName, person.firstName])
    .filter((person) => !groupId || isIn(person, groupId))
    .filter((person) => !familyId || person.familyId === familyId);
  const withWeakest = (field) => people.filter((person) => weakestField(person) === field);
  const byOwnName = (rows, termsOfRow) =>
    inOrder(rows, (row) => [row.name]).filter(
      (row) => terms.length > 0 && termsOfRow(row).length === terms.length,
    );

  return {
    byName: withWeakest(0),
    byFamily: withWeakest(1),
    byGroup: withWeakest(2),
    families: byOwnName(source.families, ofFamily),
    groups: byOwnName(source.groups, ofGroup),
  };
}
