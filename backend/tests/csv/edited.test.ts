import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { csv, directoryOf, editPerson, importFile } from './importing';

const server = await startTestServer();

// Few names, so that most households have a namesake in another.
const FIRST_NAMES = ['Ana', 'Ann', 'Sam', 'Lyle'];
const LAST_NAMES = ['Fox', 'Reed'];
const HOUSEHOLD_COLUMNS = {
  Address: () => '',
  Family: ({ lastName }) => lastName,
  'Household ID': ({ home }) => home + 1,
};

const member = fc.record({
  firstName: fc.constantFrom(...FIRST_NAMES),
  hasEmail: fc.boolean(),
  hasBirthday: fc.boolean(),
});
const household = fc.record({
  lastName: fc.constantFrom(...LAST_NAMES),
  members: fc.uniqueArray(member, {
    minLength: 1,
    maxLength: 3,
    selector: ({ firstName }) => firstName,
  }),
});

/** The date of joining is never edited or matched by, so it says who someone really is. */
function peopleOf(households) {
  return households.flatMap(({ lastName, members }, home) =>
    members.map(({ firstName, hasEmail, hasBirthday }, at) => ({
      home,
      firstName,
      lastName,
      email: hasEmail ? `home${home}@example.org` : '',
      birthday: hasBirthday ? `197${home}-01-2${at}` : '',
      phone: `555-01${home}${at}`,
      address: `${home + 1} Elm St`,
      joinDate: `199${home}-0${at + 1}-15`,
    })),
  );
}

function listOf(people, column) {
  const fields = ['firstName', 'lastName', 'email', 'birthday', 'phone', 'address', 'joinDate'];
  const extra = column === 'Address' ? 'Remarks' : column;
  return csv(
    [...fields, extra],
    ...people.map((person) => [...fields.map((field) => person[field]), person.household]),
  );
}

/** A value that nobody else has. `side` keeps the list's edits apart from the app's. */
const EDITS = {
  firstName: ({ firstName }, side) => firstName + ['y', 'ie'][side],
  lastName: (_, side) => ['Lowe', 'Vash'][side],
  email: (_, side, who) => `edited${side}${who}@example.org`,
  birthday: (_, side, who) => `198${side}-02-1${who}`,
  phone: (_, side, who) => `555-09${side}${who}`,
  address: (_, side, who) => `${side + 1}${who} Ash Rd`,
};
const edit = fc.record({ who: fc.nat(8), field: fc.constantFrom(...Object.keys(EDITS)) });
const edits = fc.uniqueArray(edit, { maxLength: 3, selector: ({ who }) => who });
const story = fc.record({
  households: fc.array(household, { minLength: 1, maxLength: 3 }),
  column: fc.constantFrom(...Object.keys(HOUSEHOLD_COLUMNS)),
  inList: edits,
  inApp: edits,
  archived: fc.nat(8),
});

test('after edits to both the list and the directory, no one is doubled, merged or reverted', async () => {
  await fc.assert(
    fc.asyncProperty(story, async ({ households, column, inList, inApp, archived }) => {
      const { admin } = await server.church();
      const people = peopleOf(households).map((person) => ({
        ...person,
        household: HOUSEHOLD_COLUMNS[column](person),
      }));
      const storedNow = async () => {
        const stored = (await directoryOf(admin)).people;
        expect(stored).toHaveLength(people.length);
        return people.map(({ joinDate }) => stored.find((person) => person.joinDate === joinDate));
      };
      await importFile(admin, listOf(people, column));

      const imported = await storedNow();
      for (const { who, field } of inApp.filter(({ who }) => people[who]))
        await editPerson(admin, imported[who], { [field]: EDITS[field](people[who], 1, who) });
      if (people[archived]) await admin.post(`/admin/people/${imported[archived].id}/archive`, {});
      const before = await storedNow();
      const edited = people.map((person, who) => {
        const { field } = inList.find((each) => each.who === who) ?? {};
        return field ? { [field]: EDITS[field](person, 0, who) } : {};
      });
      await importFile(
        admin,
        listOf(
          people.map((person, who) => ({ ...person, ...edited[who] })),
          column,
        ),
      );

      const after = await storedNow();
      for (const [who, person] of after.entries()) {
        const { version, updatedAt, familyId } = person;
        const same = {
          ...before[who],
          version,
          updatedAt,
          familyId: before[who].familyId ?? familyId,
        };
        expect(person).toBeOneOf([same, { ...same, ...edited[who] }]);
      }
    }),
    { seed: 12, numRuns: 30 },
  );
}, 120_000);
