import { randomUUID } from 'node:crypto';
import {
  groupTypes,
  hideableFields,
  nameField,
  personDetailFields,
  personDetails,
  personFields,
} from '@church-directory/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { directoryOf, exportOf, importFile } from './importing';

const server = await startTestServer();

const AWKWARD = [
  ...`,;|"'=+-@*() \né😀?`,
  ':::',
  'Ana',
  'N/A',
  '(team)',
  'leader',
  'e\u0301',
  'Ã©',
];
const text = fc
  .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 5 })
  .map((pieces) => pieces.join(''));
// Few common names, so that namesakes and shared e-mails are the rule.
const name = fc
  .oneof(fc.constantFrom('García', 'Garcia', 'Ana'), text)
  .filter((value) => value.trim())
  .map((value) => nameField.parse(value));
const maybe = (...values) => fc.constantFrom(null, ...values);
const BY_INPUT = {
  name,
  line: name,
  paragraph: text,
  email: maybe('a@example.org', '+b@example.org', "o'c@example.org"),
  phone: maybe('+52 55 5010 0144', '07700900123', '5550100.0', '-5550100'),
  birthday: maybe('--02-29', '1900-05-02', '1985-03-04'),
  date: maybe('1885-01-01', '1999-12-31', '2027-01-06'),
};
function valuesOf({ input, isRequired, isPast }) {
  if (input === 'date' && !isPast) return fc.oneof(BY_INPUT.date, fc.constant('2030-06-01'));
  return isRequired ? BY_INPUT[input] : fc.option(BY_INPUT[input]);
}
const details = fc
  .record(
    Object.fromEntries(
      Object.entries(personFields).map(([field, traits]) => [field, valuesOf(traits)]),
    ),
  )
  .map((values) => personDetails.parse(values));
const congregations = fc.record({
  families: fc.array(name, { minLength: 3, maxLength: 3 }),
  groups: fc.array(fc.record({ name, type: fc.constantFrom(...groupTypes) }), {
    minLength: 3,
    maxLength: 3,
  }),
  people: fc.array(
    fc.record({
      details,
      standing: fc.record({
        status: fc.constantFrom('active', 'archived'),
        privateFields: fc.subarray(hideableFields),
        unlisted: fc.boolean(),
      }),
      family: maybe(0, 1, 2),
      leads: fc.array(maybe(true, false), { minLength: 3, maxLength: 3 }),
    }),
    { minLength: 1, maxLength: 12, size: 'max' },
  ),
});

async function seed({ tx, churchId }, congregation) {
  const stored = (values) => ({ id: randomUUID(), churchId, ...values });
  const families = congregation.families.map((name) => stored({ name }));
  const groups = congregation.groups.map(stored);
  const people = congregation.people.map(({ details, standing, family }) =>
    stored({ ...details, ...standing, familyId: families[family]?.id }),
  );
  const members = congregation.people.flatMap(({ leads }, person) =>
    leads.flatMap((isLeader, group) =>
      isLeader === null
        ? []
        : { churchId, personId: people[person].id, groupId: groups[group].id, isLeader },
    ),
  );
  await tx.family.createMany({ data: families });
  await tx.group.createMany({ data: groups });
  await tx.person.createMany({ data: people });
  await tx.groupMember.createMany({ data: members });
}

/** The directory without its ids. A file of people cannot hold a family or group that has none. */
function contentOf({ people, families, groups, groupMembers }) {
  const sorted = (items) => items.map((item) => JSON.stringify(item)).sort();
  const describe = (person) =>
    [...personDetailFields, 'status', 'privateFields', 'unlisted'].map((field) => person[field]);
  const peopled = (lists) => sorted(lists.filter(({ members }) => members.length > 0));
  const person = (id) => describe(people.find((candidate) => candidate.id === id));
  return {
    people: sorted(people.map(describe)),
    families: peopled(
      families.map(({ id, name }) => ({
        name,
        members: sorted(people.filter(({ familyId }) => familyId === id).map(describe)),
      })),
    ),
    groups: peopled(
      groups.map(({ id, name, type }) => ({
        name,
        type,
        members: sorted(
          groupMembers
            .filter(({ groupId }) => groupId === id)
            .map(({ personId, isLeader }) => [person(personId), isLeader]),
        ),
      })),
    ),
  };
}

test('an export changes nothing in its own church, and rebuilds it in an empty one', async () => {
  await fc.assert(
    fc.asyncProperty(congregations, async (congregation) => {
      const [home, empty] = [await server.church(), await server.church()];
      await home.write((write) => seed(write, congregation));
      const original = contentOf(await directoryOf(home.admin));
      const file = await exportOf(home.admin);
      const everyone = congregation.people.length;

      expect((await importFile(home.admin, file)).counts.unchanged).toBe(everyone);
      expect(contentOf(await directoryOf(home.admin))).toEqual(original);

      expect((await importFile(empty.admin, file)).counts.created).toBe(everyone);
      expect(contentOf(await directoryOf(empty.admin))).toEqual(original);
      expect((await importFile(empty.admin, file)).counts.unchanged).toBe(everyone);
    }),
    { seed: 6, numRuns: 30 },
  );
}, 120_000);
