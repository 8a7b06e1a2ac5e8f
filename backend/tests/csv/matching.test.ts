import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import {
  actionsOf,
  commit,
  csv,
  directoryOf,
  exportOf,
  householdsOf,
  importFile,
  preview,
} from './importing';

const server = await startTestServer();
const people = (...rows) => csv('First,Last,Email,Birthday,Phone', ...rows);

async function churchWith(file) {
  const { admin } = await server.church();
  await importFile(admin, file);
  return admin;
}

describe('people', () => {
  test('a couple who share an e-mail are each updated, and a blank cell keeps its value', async () => {
    const admin = await churchWith(
      people('Tom,Reed,r@example.org,1960-01-02', 'Sue,Reed,r@example.org'),
    );
    const { rows } = await importFile(
      admin,
      people('Sue,Lowe,R@example.org', 'Tom,Reed,r@example.org,,555-0100'),
    );
    expect(rows.map(({ existing }) => existing.changes)).toEqual([
      [{ field: 'lastName', before: 'Reed', after: 'Lowe' }],
      [{ field: 'phone', before: null, after: '555-0100' }],
    ]);
    expect((await directoryOf(admin)).people).toContainEqual(
      expect.objectContaining({ phone: '555-0100', birthday: '1960-01-02', version: 2 }),
    );
  });

  test('a father and son of one name stay two, in whichever order they come', async () => {
    for (const email of ['', 'f@example.org']) {
      const admin = await churchWith(people(`Jo,Fox,${email},1950-01-01`));
      const file = people(`Jo,Fox,${email},1980-01-01`, `Jo,Fox,${email},1950-01-01,555-0100`);
      expect(actionsOf(await importFile(admin, file))).toEqual(['create', 'update']);
      expect(actionsOf(await preview(admin, file))).toEqual(['unchanged', 'unchanged']);
    }
  });

  test('a row that fits two people is an error', async () => {
    const admin = await churchWith(people('Jo,Fox,,1950-01-01', 'Jo,Fox,,1980-01-01'));
    const { rows } = await preview(admin, people('Jo,Fox,,,555-0100'));
    expect(rows[0].errors).toMatchObject([{ code: 'namesakes' }]);
  });

  test('a person who is listed twice is written once', async () => {
    const { admin } = await server.church();
    const file = people('Jo,Fox,jo@example.org', 'JO,FOX,,,555-0100');
    const { rows, counts } = await importFile(admin, file);
    expect(counts).toMatchObject({ created: 1, skipped: 1 });
    expect(rows[1].errors[0].message).toContain('row 2');
    expect(actionsOf(await preview(admin, file))).toEqual(['unchanged', 'error']);
  });

  test('a poorer spelling or a birthday without its year changes nothing', async () => {
    const admin = await churchWith(people('José,Muñoz,,1961-04-23', 'Mary Ann,Lee', 'Ines,Paz'));
    const file = csv('Nombre completo,Birthday', 'JOSE MUNOZ,Apr 23', 'Mary Ann Lee', 'Inés Paz');
    expect(actionsOf(await preview(admin, file))).toEqual(['unchanged', 'unchanged', 'update']);
  });

  test('an id finds its person under any name, but only in its own church', async () => {
    const [ours, theirs] = [await server.church(), await server.church()];
    const { id } = await ours.addPerson();
    const file = csv('id,First,Last', `${id},Bea,Soto`, `${id},Cy,Tran`);
    expect(actionsOf(await preview(ours.admin, file))).toEqual(['update', 'error']);
    expect(actionsOf(await importFile(theirs.admin, file))).toEqual(['create', 'create']);
    expect((await directoryOf(ours.admin)).people).toMatchObject([{ firstName: 'Ana' }]);
  });
});

describe('a known e-mail under another first name', () => {
  const robert = people('Robert,Reed,r@example.org,,555-0100');
  const withBob = () => churchWith(people('Bob,Reed,r@example.org'));

  test.each([
    [undefined, { skipped: 1 }, ['Bob']],
    ['update', { updated: 1 }, ['Robert']],
    ['add', { created: 1 }, ['Bob', 'Robert']],
  ])('waits for a choice: %s', async (choice, expected, names) => {
    const admin = await withBob();
    const { rows, counts } = await importFile(admin, robert, { choices: { 2: choice } });
    expect(rows).toMatchObject([{ action: 'choice', existing: { name: 'Bob Reed' } }]);
    expect(counts).toMatchObject(expected);
    expect((await directoryOf(admin)).people.map((p) => p.firstName).sort()).toEqual(names);
  });

  test('is someone new when the owner is in the file, even on a faulty row', async () => {
    const admin = await withBob();
    const withOwner = (phone) => preview(admin, `${robert}\nBob,Reed,r@example.org,,${phone}`);
    expect(actionsOf(await withOwner(''))).toEqual(['create', 'unchanged']);
    expect(actionsOf(await withOwner('12'))).toEqual(['create', 'error']);
  });

  test('cannot update one person from two rows', async () => {
    const admin = await withBob();
    const { id } = await preview(admin, `${robert}\nSue,Reed,r@example.org`);
    expect((await commit(admin, id, { 2: 'update', 3: 'update' })).body.code).toBe(
      'import_same_person',
    );
    expect((await commit(admin, id, { 2: 'update', 3: 'add' })).status).toBe(200);
  });
});

test('a known name under another e-mail waits for a choice', async () => {
  const admin = await churchWith(people('Bob,Reed,office@example.org'));
  const file = people('Bob,Reed,bob@example.org');
  const { rows, counts } = await importFile(admin, file, { choices: { 2: 'update' } });
  expect(rows).toMatchObject([{ action: 'choice', existing: { name: 'Bob Reed' } }]);
  expect(counts).toMatchObject({ created: 0, updated: 1 });
});

describe('families', () => {
  const garcias = csv(
    'First,Last,Household ID,Household',
    'Ana,García,1,García',
    'Bo,García,2,García',
    'Cy,García,1,García',
  );

  test('a surname alone makes no family', async () => {
    expect(await householdsOf(await churchWith(people('Ana,Ruiz', 'Bo,Ruiz')))).toEqual([]);
  });

  test('two households of one name stay two, and a newcomer joins the right one', async () => {
    const admin = await churchWith(garcias);
    await importFile(admin, `${garcias}\nDi,García,2,García`);
    expect(await householdsOf(admin)).toEqual(['García: Ana Cy', 'García: Bo Di']);
  });

  test('namesakes in two households are told apart by their housemates', async () => {
    const file = (first, second) =>
      csv(
        'FamilyID,First,Last,Phone',
        `1,Jo,Fox,${first}`,
        `2,Jo,Fox,${second}`,
        '1,Al,Fox',
        '2,Bo,Fox',
      );
    const admin = await churchWith(file('', ''));
    expect((await importFile(admin, file('', ''))).counts.unchanged).toBe(4);
    const { rows } = await importFile(admin, file('555-0101', '555-0102'));
    expect(rows.flatMap(({ existing }) => existing.changes)).toMatchObject([
      { field: 'phone' },
      { field: 'phone' },
    ]);
    expect(await householdsOf(admin)).toEqual(['Fox: Al Jo', 'Fox: Bo Jo']);
  });

  test('a name that two families share places no newcomer by chance', async () => {
    const admin = await churchWith(garcias);
    const file = csv('First,Last,Family', 'Di,García,García');
    expect((await preview(admin, file)).rows[0].errors).toMatchObject([
      { code: 'namesakeFamilies' },
    ]);
    await importFile(admin, `${file}\nBo,García,The Garcia Family`);
    expect(await householdsOf(admin)).toEqual(['García: Ana Cy', 'García: Bo Di']);
  });

  test('a household with only an id takes its people’s surname', async () => {
    const admin = await churchWith(
      csv('FamilyID,First,Last', '1,Al,Lowe', '1,Bo,Reed', '1,Cy,Reed', '0,Di,Fox'),
    );
    expect(await householdsOf(admin)).toEqual(['Reed: Al Bo Cy']);
  });

  test('an export whose family name was edited beside its id is not silently ignored', async () => {
    const admin = await churchWith(csv('First,Last,Family', 'Ana,Ruiz,Lowe'));
    const edited = String(await exportOf(admin)).replace('Lowe', 'Reed');
    expect((await preview(admin, edited)).rows[0].errors).toMatchObject([{ code: 'otherFamily' }]);
  });
});

describe('groups', () => {
  test('are found by name in any case, and no one is taken out of one', async () => {
    const admin = await churchWith(csv('First,Last,Groups', 'Ana,Ruiz,Choir; Ushers'));
    const file = csv('First,Last,Groups', 'Ana,Ruiz,CHOIR (leader); Youth');
    const { rows, newGroups } = await importFile(admin, file);
    expect(newGroups).toEqual(['Youth']);
    expect(rows[0].existing.changes[0].after).toContain('Choir (leader)');
    const { groupMembers } = await directoryOf(admin);
    expect(groupMembers.map(({ isLeader }) => isLeader).sort()).toEqual([false, false, true]);
  });

  test('keep a comma in their name where the file separates them otherwise', async () => {
    const file = csv('First,Last,Groups', 'Ana,Ruiz,"Faith, Hope"', 'Bo,Li,Choir; Youth');
    const admin = await churchWith(file);
    expect((await directoryOf(admin)).groups.map(({ name }) => name)).toContain('Faith, Hope');
    const known = await preview(admin, csv('First,Last,Groups', 'Cy,Fox,"Faith, Hope"'));
    expect(known.newGroups).toEqual([]);
  });
});
