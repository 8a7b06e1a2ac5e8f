import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fullName, highlight, indexDirectory, letterHeading, letterSections } from '../../src';
import { obviousSearch } from './obviousSearch';

const SEEDED = { seed: 20, numRuns: 300 };

// Few pieces, many of them alike once folded, so that names and terms often meet.
const letters = [...'aaAnnzÁñłLßsøOｎЁеςΣ김기잇王小かがשָבि1', 'a\u0301', 'la', 'de'];
const breaks = [..."   -’ʻ'.,(🙂"];
const textOf = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { maxLength }).map((some) => some.join(''));
const wordsOf = (words, maxLength) =>
  fc
    .array(fc.constantFrom(...words.split(' ')), { minLength: 1, maxLength })
    .map((some) => some.join(' '));
const phrase = wordsOf('na la tea fam', 3);
const name = fc.oneof(
  phrase,
  fc.tuple(phrase, fc.constantFrom('&', 'and', 'y'), phrase).map((parts) => parts.join(' ')),
  textOf([...letters, ...breaks], 6),
  textOf([...'anAñ -'], 4),
  textOf([...'김王小'], 2),
);
const query = fc.oneof(
  { arbitrary: wordsOf('na la n tea team t fam familia y and min', 3), weight: 3 },
  textOf([...'ㄱㅇㅁ'], 2),
  textOf([...letters, ...breaks], 3),
  textOf([...'an '], 4),
  textOf([...'기王小'], 3),
);

const rowsOf = (prefix, fields, maxLength) =>
  fc.uniqueArray(fc.record({ id: idOf(prefix, maxLength), ...fields }), {
    selector: (row) => row.id,
    maxLength,
    size: 'max',
  });
const idOf = (prefix, most) => fc.nat(most).map((number) => prefix + number);
const source = fc.record({
  people: rowsOf(
    'p',
    {
      firstName: name,
      lastName: name,
      otherNames: fc.option(name, { freq: 2 }),
      familyId: fc.option(idOf('f', 4)),
    },
    14,
  ),
  families: rowsOf('f', { name }, 4),
  groups: rowsOf('g', { name, type: fc.constantFrom('team', 'ministry') }, 3),
  groupMembers: fc.uniqueArray(fc.record({ groupId: idOf('g', 3), personId: idOf('p', 14) }), {
    selector: (row) => row.groupId + row.personId,
    maxLength: 20,
  }),
});
const chips = fc.oneof(
  fc.constant({}),
  fc.record({ groupId: idOf('g', 3), familyId: idOf('f', 4) }, { requiredKeys: [] }),
);
const searches = fc.array(fc.tuple(query, chips), { minLength: 8, maxLength: 8 });

function expectObviousAnswers(index, given, asked) {
  for (const [text, filters] of asked) {
    // A chip for a group that is not in the directory leaves no one.
    const groupMembers = given.groupMembers.filter((row) =>
      given.groups.some(({ id }) => id === row.groupId),
    );
    expect(index.search(text, filters)).toEqual(
      obviousSearch({ ...given, groupMembers }, text, filters),
    );
  }
}

test('the index answers as the rules do, warmed up or not', () => {
  fc.assert(
    fc.property(source, searches, fc.boolean(), (given, asked, isWarm) => {
      const index = indexDirectory(given);
      if (isWarm) index.warmUp();
      expectObviousAnswers(index, given, asked);
    }),
    SEEDED,
  );
});

const changeOne = (rows, fields) => rows.map((row, at) => (at === 0 ? { ...row, ...fields } : row));
const SYNCS = [
  (old) => ({ people: old.people.map((person) => ({ ...person, phone: '5550100' })) }),
  (old) =>
    Object.fromEntries(
      Object.entries(structuredClone(old)).map(([list, rows]) => [list, rows.reverse()]),
    ),
  (old) => ({ people: changeOne(old.people, { firstName: 'an' }) }),
  (old) => ({ people: changeOne(old.people, { lastName: 'na' }) }),
  (old) => ({ people: changeOne(old.people, { otherNames: 'anna' }) }),
  (old) => ({ groups: changeOne(old.groups, { type: 'team' }) }),
  (old) => ({ people: changeOne(old.people, { familyId: 'f1' }) }),
  (old) => ({ people: changeOne(old.people, { id: 'new' }) }),
  (old) => ({ people: old.people.slice(1) }),
  (old) => ({ families: changeOne(old.families, { name: 'an' }) }),
  (old) => ({ groups: changeOne(old.groups, { name: 'na' }) }),
  (old) => ({ groupMembers: changeOne(old.groupMembers, { groupId: 'g1' }) }),
  (old) => ({ groupMembers: old.groupMembers.slice(1) }),
];

test('after any syncs, an index made from the previous one answers as a new one does', () => {
  const syncs = fc.array(fc.constantFrom(...SYNCS), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(source, syncs, searches, (given, changes, asked) => {
      let index = indexDirectory(given);
      for (const change of changes) {
        index.warmUp();
        index.closeMatches('anna');
        given = { ...given, ...change(given) };
        index = indexDirectory(given, index);
      }
      expectObviousAnswers(index, given, [['a', {}], ['n', {}], ...asked]);
      expect(index.closeMatches('anna')).toEqual(indexDirectory(given).closeMatches('anna'));
    }),
    SEEDED,
  );
});

test('close matches repeat no match and no one, and keep to the chips', () => {
  fc.assert(
    fc.property(source, searches, (given, asked) => {
      const index = indexDirectory(given);
      for (const [text, filters] of asked) {
        const { byName, byFamily, byGroup } = index.search(text, filters);
        const shown = [...byName, ...byFamily, ...byGroup, ...index.closeMatches(text, filters)];
        expect(new Set(shown).size).toBe(shown.length);
        expect(index.search('', filters).byName).toEqual(expect.arrayContaining(shown));
      }
    }),
    SEEDED,
  );
});

test('a person found by name has bold letters, and anyone else has a reason', () => {
  fc.assert(
    fc.property(source, query, (given, text) => {
      const index = indexDirectory(given);
      const { byName, byFamily, byGroup } = index.search(text);
      fc.pre(byName !== index.search('').byName);
      for (const person of byName) {
        const { otherNames, ...reasons } = index.reasons(person, text);
        expect(highlight(otherNames ?? person, text).some(({ matched }) => matched)).toBe(true);
        expect(reasons).toEqual({ family: null, groups: [] });
      }
      for (const person of byFamily)
        expect(index.reasons(person, text).family.id).toBe(person.familyId);
      for (const person of byGroup) expect(index.reasons(person, text).groups).not.toEqual([]);
      for (const { under, people } of index.underGroups(byGroup, text))
        for (const { id } of people)
          expect(given.groupMembers).toContainEqual({ groupId: under.id, personId: id });
    }),
    SEEDED,
  );
});

test('any name is found as it is spelled, is shown unchanged, and falls under its heading', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    name,
  );
  const people = rowsOf('p', { firstName: anyText, lastName: anyText }, 10);
  fc.assert(
    fc.property(people, anyText, (given, text) => {
      const index = indexDirectory({ people: given, families: [], groups: [], groupMembers: [] });
      for (const person of given) {
        expect(index.search(fullName(person)).byName).toContain(person);
        expect(
          highlight(person, text)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(fullName(person));
      }
      expect(index.closeMatches(text).length).toBeLessThanOrEqual(given.length);

      const everyone = index.search('').byName;
      const headings = everyone.map(letterHeading);
      const starts = headings.flatMap((letter, start) =>
        letter === headings[start - 1] ? [] : { letter, start },
      );
      expect(letterSections(everyone)).toEqual(starts);
    }),
    SEEDED,
  );
});
