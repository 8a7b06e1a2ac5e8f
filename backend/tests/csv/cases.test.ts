import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { directoryOf, exportOf, importFile } from './importing';

const server = await startTestServer();
const read = (name) => readFileSync(new URL(`cases/${name}`, import.meta.url));
const { files } = JSON.parse(read('expected.json'));

test.each(Object.entries(files))('%s gives the expected people, once', async (name, expected) => {
  const { admin } = await server.church();
  const { rows } = await importFile(admin, read(name));

  const { people, families, groups } = await directoryOf(admin);
  expect(people).toHaveLength(expected.people.length);
  for (const person of expected.people) {
    const stored = people.find(({ firstName }) => firstName === person.firstName);
    expect({ ...stored, phoneDigits: stored?.phone?.replace(/[^+\d]/g, '') }).toMatchObject(person);
  }
  expect(families).toHaveLength(expected.families ?? 0);
  expect(groups).toHaveLength(expected.groups ?? 0);
  const errorLines = rows.filter(({ action }) => action === 'error').map(({ line }) => line);
  expect(errorLines).toEqual(expected.errorLines ?? []);

  for (const again of [read(name), await exportOf(admin)]) {
    const { counts } = await importFile(admin, again);
    expect(counts).toMatchObject({ created: 0, updated: 0, unchanged: people.length });
  }
  expect((await directoryOf(admin)).people).toEqual(people);
});

test('acceptance check 7: of three rows, one with a bad e-mail, two are created', async () => {
  const { admin } = await server.church();
  const { rows, counts } = await importFile(admin, read('one-bad-email.csv'));
  expect(counts).toEqual({ created: 2, updated: 0, unchanged: 0, skipped: 1 });
  expect(rows.flatMap(({ errors }) => errors)).toEqual([
    {
      code: 'email',
      column: 'email',
      value: 'bea@',
      message: 'Enter an e-mail address like name@example.org.',
    },
  ]);
});
