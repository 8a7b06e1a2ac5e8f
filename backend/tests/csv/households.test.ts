import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import {
  actionsOf,
  csv,
  directoryOf,
  householdsOf,
  importFile,
  personCalled,
  preview,
  relationsOf,
} from './importing';

const server = await startTestServer();
const read = (name) => readFileSync(new URL(`households/${name}`, import.meta.url));
const { files } = JSON.parse(read('expected.json'));
const sorted = (homes) => homes.map((names) => [...names].sort().join(' ')).sort();

async function homesOf(admin) {
  const homes = new Map();
  for (const { id, familyId, firstName } of (await directoryOf(admin)).people)
    homes.set(familyId ?? id, [...(homes.get(familyId ?? id) ?? []), firstName]);
  return sorted([...homes.values()]);
}

/** Imports the file into an empty church, and checks that doing so again changes nothing. */
async function imported(file, options?) {
  const church = await server.church();
  const { rows } = await importFile(church.admin, file, options);
  expect(rows.flatMap(({ errors }) => errors)).toEqual([]);
  const again = await importFile(church.admin, file);
  expect(again.counts).toEqual({ created: 0, updated: 0, unchanged: rows.length, skipped: 0 });
  return church;
}

test.each(Object.entries(files))(
  '%s makes the expected households, once',
  async (name, expected) => {
    const church = await imported(read(name));
    const { admin } = church;
    expect(await homesOf(admin)).toEqual(sorted(expected.homes));
    const { people } = await directoryOf(admin);
    for (const person of expected.people ?? [])
      expect(people).toContainEqual(expect.objectContaining(person));
    expect(await relationsOf(admin)).toEqual(expect.arrayContaining(expected.relations ?? []));
    const seen = JSON.stringify(await directoryOf(await church.addMember()));
    for (const text of expected.unseen ?? []) expect(seen).not.toContain(text);
  },
);

test.each([
  [
    'addresses written in different ways',
    [
      'Name,Address',
      'Al Fox,"12 N. Oak Ave., Apt 2, Dover"',
      'Bo Fox,12 north oak avenue #2',
      'Cy Fox,"12 N Oak Ave, Apt 3, Dover"',
      'Di Fox,"12 N Oak Ave Apt 3, Lewes"',
    ],
    ['Al Bo', 'Cy', 'Di'],
  ],
  ['a town without a street', ['Name,City', 'Al Fox,Dover', 'Bo Fox,Dover'], ['Al', 'Bo']],
  [
    'two other last names at an address',
    ['Name,Address', 'Al Fox,1 Elm St', 'Bo Fox,1 Elm St', 'Cy Lee,1 Elm St', 'Di Paz,1 Elm St'],
    ['Al Bo', 'Cy', 'Di'],
  ],
  [
    'two last names for each person',
    [
      'Nombre,Apellidos,Dirección',
      'Juan,García López,Calle Sol 5',
      'Eva,Pérez Ruiz,C/ Sol 5',
      'Leo,García Pérez,"Calle Sol, 5"',
    ],
    ['Eva Juan Leo'],
  ],
  [
    'a child without an address, far from the parents',
    [
      'First,Last,Family,Address',
      'Al,Fox,Fox,1 Elm St',
      'Bo,Fox,Fox,2 Ash Rd',
      'Cy,Lee,Lee,3 Oak St',
      'Di,Fox,Fox,',
      'Ed,Lee,Lee,',
    ],
    ['Al', 'Bo', 'Cy Ed', 'Di'],
  ],
  [
    'a spouse and children who have rows of their own',
    [
      'First,Last,Spouse,Children,Address',
      'Al,Fox,Bo,"Cy, Di",1 Elm St',
      'Bo,Fox,Al,"Cy, Di",1 Elm St',
      'Cy,Fox,,,1 Elm St',
    ],
    ['Al Bo Cy Di'],
  ],
  [
    'spouses who name each other, with no address',
    ['First,Last,Spouse,Children', 'Al,Fox,Bo Lee,Cy', 'Bo,Lee,Al Fox,Cy Fox'],
    ['Al Bo Cy'],
  ],
  [
    'two heads of one family name, with no address',
    [
      'First,Last,Family,Role',
      'Al,Fox,Fox,Head',
      'Bo,Fox,Fox,Spouse',
      'Cy,Fox,Fox,Head',
      'Di,Fox,Fox,Child',
    ],
    ['Al Bo', 'Cy Di'],
  ],
  [
    'an empty row under each',
    ['Last,First,Phone', 'Fox,Al,555-0100', '', ',Bo,555-0101'],
    ['Al Bo'],
  ],
  [
    'a son with his father’s name',
    ['First,Last,Children,Phone', 'Al,Fox,"Al, Bo (7)",555-0100'],
    ['Al Al Bo'],
  ],
])('households are found in a list with %s', async (_, lines, homes) => {
  expect(await homesOf((await imported(csv(...lines))).admin)).toEqual(homes);
});

const { admin } = await server.church();
const namesIn = async (...lines) =>
  (await preview(admin, csv(...lines))).rows.map(
    ({ person, errors }) => errors[0]?.code ?? `${person.firstName}|${person.lastName}`,
  );

test.each([
  ['Mary Ann & Owen Vash', 'Mary Ann|Vash', 'Owen|Vash'],
  ['Owen Vash and Greta Lind', 'Owen|Vash', 'Greta|Lind'],
  ['Owen Vash & Greta', 'Owen|Vash', 'Greta|Vash'],
  ['Rev. Owen & Dr. Greta Vash', 'Owen|Vash', 'Greta|Vash'],
  ['Vash, Owen Jr. & Greta', 'Owen|Vash Jr.', 'Greta|Vash'],
  ['Vash, Owen/Greta', 'Owen|Vash', 'Greta|Vash'],
  ['Mr. and Mrs. Owen Vash', 'Owen|Vash'],
  ['Vash, Mr. & Mrs. Owen', 'Owen|Vash'],
  ['Mr & Mrs Vash', 'noName'],
  ['Juan y María Paz', 'Juan|Paz', 'María|Paz'],
  ['Juan Carlos y María Paz', 'Juan Carlos|Paz', 'María|Paz'],
  ['José Ortega y Gasset', 'José|Ortega y Gasset'],
  ['Ortega y Gasset, José', 'José|Ortega y Gasset'],
  ['Robert (Bob) Reed', 'Robert|Reed'],
  ['Paz, Juan y María', 'Juan|Paz', 'María|Paz'],
  ['Vash, Owen, Greta & Sam', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash'],
  ['Vash, Owen, Greta, Sam', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash'],
  ['Vash, Owen & Greta; Sam, Jo', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash', 'Jo|Vash'],
  ['Owen & Greta Vash, Sam, Jo', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash', 'Jo|Vash'],
  ['Owen Vash; Greta Lind', 'Owen|Vash', 'Greta|Lind'],
  ['Vash, Owen & Lind, Greta', 'Owen|Vash', 'Greta|Lind'],
  ['Vash, Owen, Jr. & Greta', 'Owen|Vash Jr.', 'Greta|Vash'],
  ['Vash, Owen, T. & Greta', 'Owen T.|Vash', 'Greta|Vash'],
  ['Owen & Greta Vash and family', 'Owen|Vash', 'Greta|Vash'],
  ['Juan Paz e hijos', 'Juan|Paz'],
  ['The Van Dyke Family', 'noName'],
  ['The Vash Family', 'noName'],
  ['Familia Paz Soto', 'noName'],
  ['Juan Familia', 'Juan|Familia'],
  ['The Anh Nguyen', 'The Anh|Nguyen'],
])('the name cell "%s" holds %s', async (cell, ...names) => {
  expect(await namesIn('Name,Phone', `"${cell}",555-0100`)).toEqual(names);
});

test.each([
  ['Nora Quill', 'Owen, Greta & Sam Vash', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash'],
  ['Nora Quill', 'Owen, Greta (Gigi), and Sam Vash', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash'],
  ['Nora Quill', 'Juan, María y Eva Paz', 'Juan|Paz', 'María|Paz', 'Eva|Paz'],
  ['Nora Quill', 'Vash, Owen & Greta', 'Owen|Vash', 'Greta|Vash'],
  ['Quill, Nora', 'Vash, Owen & Greta Lind', 'Owen|Vash', 'Greta|Lind'],
])('in a list that writes "%s", the cell "%s" holds %s', async (above, cell, ...names) => {
  const found = await namesIn('Name,Phone', `"${above}",555-0100`, `"${cell}",555-0101`);
  expect(found).toEqual(['Nora|Quill', ...names]);
});

test.each([
  ['Last,First', 'Vash,Owen & family', 'Owen|Vash'],
  ['Family,Names', 'The Vash Family,"Owen, Greta, Sam"', 'Owen|Vash', 'Greta|Vash', 'Sam|Vash'],
  ['Family,Names', 'Vash,Owen & Greta', 'Owen|Vash', 'Greta|Vash'],
  ['Family,Name', 'Vash,"Abra, Sam"', 'Sam|Abra'],
  ['Last,Husband,Wife', 'Vash,Owen,Greta\nQuill,,Nora', 'Owen|Vash', 'Greta|Vash', 'Nora|Quill'],
  ['Last,First,Spouse,Children', 'Vash,Owen,widower,grown', 'Owen|Vash'],
  ['Last,First', 'Vash / Lind,Owen / Greta', 'Owen|Vash', 'Greta|Lind'],
  [
    'Apellidos,Nombre,Cónyuge',
    'Soto Lara,Luis,María Elena Ríos Vega',
    'Luis|Soto Lara',
    'María Elena|Ríos Vega',
  ],
])('under "%s", the row %j holds %s', async (header, row, ...names) => {
  expect(await namesIn(header, row)).toEqual(names);
});

test.each([
  ['Al: 555-0101 Bo: 555-0102', '555-0101', '555-0102'],
  ['555-0102 (B); 555-0101 (A)', '555-0101', '555-0102'],
  ['555-0102 (Bo)', '555-0100', '555-0102'],
])('a couple’s mobile cell "%s" gives each their own number', async (cell, ...phones) => {
  const { rows } = await preview(admin, csv('Name,Home Ph.,Cell', `Al & Bo Fox,555-0100,${cell}`));
  expect(rows.map(({ person }) => person.phone)).toEqual(phones);
});

test('a row without a last name starts no household, and joins none after a gap or elsewhere', async () => {
  const lines = [
    'Last,First,Address',
    ',Al,',
    'Fox,Bo,1 Elm St',
    ',Cy,2 Ash Rd',
    'Lee,Di,',
    ',,',
    ',Ed,',
    'Paz,Flo,',
    ',Total: 6,',
  ];
  expect(await namesIn(...lines)).toEqual([
    'noName',
    'Bo|Fox',
    'noName',
    'Di|Lee',
    'noName',
    'Flo|Paz',
    'noName',
  ]);
});

test('a spouse has their own columns, shares the home, and never the birthday', async () => {
  const { rows } = await preview(
    admin,
    csv(
      'Last,First,Spouse,Children,Birthday,Spouse Birthday,Anniversary,Home Phone,Cell,Email,Spouse Email',
      'Fox,Al,Bo,Cy (2015-03-20),1980-01-15,1982-02-16,2005-06-18,555-0100,555-0101,al@example.org,bo@example.org',
    ),
  );
  expect(rows).toMatchObject([
    { line: 2, key: '2.1', person: { birthday: '1980-01-15', phone: '555-0101' } },
    {
      line: 2,
      key: '2.2',
      person: {
        birthday: '1982-02-16',
        anniversary: '2005-06-18',
        phone: '555-0100',
        email: 'bo@example.org',
      },
    },
    { line: 2, key: '2.3', person: { birthday: '2015-03-20', privateFields: 'email, phone' } },
  ]);
  expect(rows[2].person).not.toHaveProperty('anniversary');
});

test('the preview lists the households that it will make, and anyone can be left out', async () => {
  const church = await server.church();
  const { households, rows, counts } = await importFile(
    church.admin,
    read('spouse-and-children.csv'),
    { choices: { '2.3': 'skip', 3: 'skip' } },
  );
  expect(households).toMatchObject([{ name: 'Tarrow', isNew: true }]);
  expect(rows.filter(({ household }) => household === households[0].id)).toHaveLength(4);
  expect(counts).toMatchObject({ created: 3, skipped: 2 });
  expect(await householdsOf(church.admin)).toEqual(['Tarrow: Jo Lyle Petra']);
});

describe('marks', () => {
  const personOf = async (header, cells) =>
    (await preview(admin, csv(`First,Last,${header}`, `Al,Fox,${cells}`))).rows[0].person;

  test.each([
    ['Status', 'Deceased', { status: 'archived' }],
    ['Deceased', 'x', { status: 'archived' }],
    ['Notes', 'Died 2019', { status: 'archived' }],
    ['Notes', 'Husband died in 2019', {}],
    ['Status', 'Do not publish', { unlisted: 'yes' }],
    ['Notes', 'Asked that we do not print anything', { unlisted: 'yes' }],
    ['Phone', '555-0100,unlisted', { phone: '555-0100', unlisted: 'yes' }],
    ['Phone', '555-0100,prefers mornings', { phone: '555-0100' }],
    ['Phone,', '555-0100,do not publish', { phone: '555-0100', unlisted: 'yes' }],
    ['Include in directory', 'No', { unlisted: 'yes' }],
    ['Unlisted', 'FALSE', {}],
    ['Do Not Publish', 'phone only', { privateFields: 'phone' }],
    ['Unlisted Phone', 'Y', { privateFields: 'phone' }],
    ['Phone', '555-0100 (unlisted)', { phone: '555-0100', privateFields: 'phone' }],
    ['Phone', 'Al: 555-0100 - evenings', { phone: '555-0100' }],
    ['Address,City', 'unlisted,', { privateFields: 'address' }],
  ])('under "%s", "%s" gives %j', async (header, cells, expected) => {
    expect(await personOf(header, cells)).toEqual({
      firstName: 'Al',
      lastName: 'Fox',
      ...expected,
    });
  });

  test('in a couple’s row, a death must say whose it is', async () => {
    const { rows } = await preview(
      admin,
      csv('Name,Status', 'Al & Bo Fox,Deceased', 'Cy (deceased) & Di Lee,'),
    );
    expect(rows.map(({ errors, person }) => errors[0]?.code ?? person.status)).toEqual([
      'whoDied',
      'whoDied',
      'archived',
      undefined,
    ]);
  });

  test('a widow is left with no anniversary to celebrate', async () => {
    const file = (died) =>
      csv(
        'First,Last,Family,Anniversary,Died',
        `Al,Fox,Fox,1970-06-20,${died}`,
        'Bo,Fox,Fox,1970-06-20,',
      );
    const church = await imported(file(''));
    await importFile(church.admin, file('2026'));
    expect(await personCalled(church.admin, 'Bo')).toMatchObject({
      anniversary: null,
      status: 'active',
    });
    expect(actionsOf(await preview(church.admin, file('2026')))).toEqual([
      'unchanged',
      'unchanged',
    ]);
  });

  test('the admin chooses which other statuses are listed', async () => {
    const file = csv('First,Last,Status', 'Al,Fox,Member', 'Bo,Lee,Inactive', 'Cy,Paz,inactive');
    expect((await preview(admin, file)).statuses).toEqual([
      { status: 'Member', people: 1, isArchived: false },
      { status: 'Inactive', people: 2, isArchived: false },
    ]);
    const church = await imported(file, { archivedStatuses: ['Inactive'] });
    const statusOf = async (name) => (await personCalled(church.admin, name)).status;
    expect([await statusOf('Al'), await statusOf('Cy')]).toEqual(['active', 'archived']);
  });
});

test('a row with a faulty cell is skipped, until the admin has it imported without that cell', async () => {
  const file = csv('First,Last,Joined,Phone', 'Al,Fox,1998,555-0100', ',Lee,1998,');
  const strict = await preview(admin, file);
  expect([strict.mendable, ...actionsOf(strict)]).toEqual([1, 'error', 'error']);
  const { rows } = await preview(admin, file, { omitFaultyCells: true });
  expect(rows).toMatchObject([
    {
      action: 'create',
      person: { phone: '555-0100' },
      notes: [{ code: 'omitted', value: '1998' }],
    },
    { action: 'error' },
  ]);
});

test('a column of ticks is the group that heads it', async () => {
  const file = csv('First,Last,Choir,Ushers', 'Al,Fox,x,no', 'Bo,Lee,,Leader', 'Cy,Paz,TRUE,✓');
  const { rows } = await preview(admin, file, {
    mapping: ['firstName', 'lastName', 'groups', 'groups'],
  });
  expect(rows.map(({ person }) => person.groups)).toEqual([
    'Choir',
    'Ushers (leader)',
    'Choir; Ushers',
  ]);
});
