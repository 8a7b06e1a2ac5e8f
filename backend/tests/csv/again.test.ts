import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import {
  actionsOf,
  csv,
  directoryOf,
  editPerson,
  exportOf,
  householdsOf,
  importFile,
  personCalled,
  preview,
  relationsOf,
} from './importing';

const server = await startTestServer();
const list = (...rows) => csv('First,Last,Address,Phone,Birthday,Email', ...rows);
const LYLE = 'Lyle,Tarrow,1 Elm St,555-0101,1970-01-20,lyle@example.org';
const PETRA = 'Petra,Tarrow,1 Elm St,555-0102,1972-02-21,';
const SAM = 'Sam,Tarrow,1 Elm St,,2015-03-22,';
const NOTHING = { created: 0, updated: 0 };

async function churchWith(file) {
  const church = await server.church();
  await importFile(church.admin, file);
  return church;
}
const peopleOf = async (admin) => (await directoryOf(admin)).people;
const exportText = async (admin) => String(await exportOf(admin));
const rowOf = (file, name) => file.split('\r\n').find((row) => row.startsWith(`${name},`));

describe('a list that is imported again', () => {
  test.each([
    ['their phones', (phone) => [`Al,Fox,1 Elm St,${phone},,`, 'Al,Fox,1 Elm St,555-0102,,']],
    [
      'the son’s birthday',
      (phone) => [`Al,Fox,1 Elm St,${phone},,al@example.org`, 'Al,Fox,1 Elm St,,2001-04-20,'],
    ],
    [
      'their birthdays, son first',
      (phone) => ['Al,Fox,1 Elm St,,2001-04-20,', `Al,Fox,1 Elm St,${phone},1970-01-20,`],
    ],
  ])('adds a mended father whom only %s tell from his son', async (_, rows) => {
    const { admin } = await churchWith(list(...rows('555')));
    const [son] = await peopleOf(admin);
    expect((await importFile(admin, list(...rows('555-0101')))).counts).toMatchObject({
      created: 1,
      updated: 0,
    });
    expect(await peopleOf(admin)).toContainEqual(son);
    expect(await householdsOf(admin)).toEqual(['Fox: Al Al']);
  });

  test('asks about a mended father who comes alone', async () => {
    const { admin } = await churchWith(list('Al,Fox,1 Elm St,555,,', 'Al,Fox,1 Elm St,555-0102,,'));
    expect(actionsOf(await preview(admin, list('Al,Fox,1 Elm St,555-0101,,')))).toEqual(['choice']);
  });

  test.each([
    ['birthday', 'Sam,Tarrow,1 Elm St,,2015-03-23,'],
    ['first name', 'Samuel,Tarrow,1 Elm St,,2015-03-22,'],
    ['whole first name', 'William,Tarrow,1 Elm St,,2015-03-22,'],
    ['last name', 'Sam,Abra,1 Elm St,,2015-03-22,'],
    ['address', 'Sam,Tarrow,9 Ash Rd,,2015-03-22,'],
  ])('asks about a child whose %s has changed', async (_, row) => {
    const { admin } = await churchWith(list(LYLE, PETRA, SAM));
    for (const file of [list(LYLE, PETRA, row), list(row)]) {
      const { rows, counts } = await importFile(admin, file);
      expect(rows.at(-1)).toMatchObject({ action: 'choice', existing: { name: 'Sam Tarrow' } });
      expect(counts).toMatchObject({ ...NOTHING, skipped: 1 });
    }
    expect((await importFile(admin, list(row), { choices: { 2: 'update' } })).counts.updated).toBe(
      1,
    );
    expect(await householdsOf(admin)).toEqual([`Tarrow: Lyle Petra ${row.split(',')[0]}`]);
  });

  test('adds a namesake at another address as their own household, when told to', async () => {
    const { admin } = await churchWith(list(LYLE, PETRA));
    await importFile(admin, list('Petra,Tarrow,9 Ash Rd,,,', 'Ned,Tarrow,9 Ash Rd,,,'), {
      choices: { 2: 'add' },
    });
    expect(await householdsOf(admin)).toEqual(['Tarrow: Lyle Petra', 'Tarrow: Ned Petra']);
  });

  const LAYOUTS = [
    ['an address', 'First,Last,Phone,Address', '1 Elm St'],
    ['a family name', 'First,Last,Phone,Family', 'Tarrow'],
    ['a family name and an address', 'First,Last,Phone,Family,Address', 'Tarrow,1 Elm St'],
    ['a household id', 'First,Last,Phone,Household ID', '7'],
  ];

  test.each(LAYOUTS)(
    'puts a mended row with %s in its family, even a renamed one',
    async (_, header, home) => {
      const petra = (phone) => `Petra,Tarrow,${phone},${home}`;
      const file = csv(header, `Lyle,Tarrow,,${home}`, petra('555'));
      const { admin } = await churchWith(file);
      const [family] = (await directoryOf(admin)).families;
      await admin.patch(`/admin/families/${family.id}`, { name: 'Tarrow-Quill' });
      expect((await importFile(admin, file)).counts).toMatchObject(NOTHING);
      await importFile(admin, csv(header, petra('555-0102')));
      expect(await householdsOf(admin)).toEqual(['Tarrow-Quill: Lyle Petra']);
    },
  );

  test('does not take another list’s household 1 for the first list’s', async () => {
    const { admin } = await churchWith(csv('First,Last,Household ID', 'Al,Fox,1', 'Bo,Fox,1'));
    await importFile(admin, csv('First,Last,Household ID', 'Cy,Lee,1'));
    expect(await householdsOf(admin)).toEqual(['Fox: Al Bo', 'Lee: Cy']);
  });

  test('takes back nothing that was changed in the app, unless told to', async () => {
    const file = (address) =>
      csv(
        'First,Last,Phone,Address,Family,Role,Groups,Status',
        `Al,Fox,555-0101,${address},Fox,Head,Choir,Active`,
        'Bo,Fox,,,Fox,Spouse,,Active',
      );
    const { admin } = await churchWith(file(''));
    const [al, bo] = [await personCalled(admin, 'Al'), await personCalled(admin, 'Bo')];
    const [choir] = (await directoryOf(admin)).groups;
    await editPerson(admin, al, { firstName: 'Albert', lastName: 'Reed', phone: '555-0199' });
    await editPerson(admin, bo, { familyId: null });
    await admin.delete(`/admin/groups/${choir.id}/members/${al.id}`);
    await admin.delete(`/admin/people/${al.id}/relations/${bo.id}`);
    await admin.post(`/admin/people/${bo.id}/archive`, {});

    const { rows, counts } = await importFile(admin, file('1 Elm St'));
    expect(counts).toEqual({ created: 0, updated: 1, unchanged: 1, skipped: 0 });
    expect(rows[0].existing.changes).toEqual([
      { field: 'address', before: null, after: '1 Elm St' },
    ]);
    expect(rows.map(({ existing }) => existing.heldBack.map(({ field }) => field))).toEqual([
      ['firstName', 'lastName', 'phone', 'groups'],
      ['family', 'status'],
    ]);
    expect(await relationsOf(admin)).toEqual([]);

    await importFile(admin, file('1 Elm St'), { choices: { 2: 'overwrite' } });
    expect(await personCalled(admin, 'Al')).toMatchObject({ id: al.id, phone: '555-0101' });
  });

  test('does not bring back someone who was erased, unless told that it is someone else', async () => {
    const { admin } = await churchWith(list(LYLE, PETRA));
    await admin.delete(`/admin/people/${(await personCalled(admin, 'Petra')).id}`);
    const { rows, counts } = await importFile(admin, list(LYLE, PETRA));
    expect([rows[1].doubt, counts.created]).toEqual(['erased', 0]);
    expect((await importFile(admin, list(PETRA), { choices: { 2: 'add' } })).counts.created).toBe(
      1,
    );
  });

  test('is read with the mapping and answers of the last one with its headers', async () => {
    const file = (...rows) =>
      Buffer.from(csv('Vorname,Nachname,Geboren,Status', ...rows), 'latin1');
    const answers = {
      mapping: ['firstName', 'lastName', 'birthday', 'status'],
      dateOrder: 'dmy',
      encoding: 'macintosh',
      archivedStatuses: ['Gast'],
    };
    const [ours, theirs] = [await server.church(), await server.church()];
    await importFile(ours.admin, file('Jos\x8e,Paz,4/5/1980,Gast'), answers);

    const next = file('Ren\x8e,Lee,6/7/1990,Gast');
    const { rows, isRemembered } = await preview(ours.admin, next);
    expect(isRemembered).toBe(true);
    expect(rows[0].person).toEqual({
      firstName: 'René',
      lastName: 'Lee',
      birthday: '1990-07-06',
      status: 'archived',
    });
    expect(actionsOf(await preview(theirs.admin, next))).toEqual(['error']);
    const monthFirst = await preview(ours.admin, file('Al,Fox,6/7/1990,', 'Bo,Li,6/27/1990,'));
    expect(monthFirst.rows[0].person.birthday).toBe('1990-06-07');
  });
});

describe('an export that is imported', () => {
  test('changes the edited cell, and takes back nothing that happened since', async () => {
    const { admin } = await churchWith(list(LYLE, PETRA, SAM, 'Ned,Vash,9 Ash Rd,555-0104,,'));
    const file = await exportText(admin);
    await editPerson(admin, await personCalled(admin, 'Lyle'), { phone: '555-0199' });
    await admin.post(`/admin/people/${(await personCalled(admin, 'Petra')).id}/archive`, {});
    await admin.delete(`/admin/people/${(await personCalled(admin, 'Sam')).id}`);

    const { rows, counts } = await importFile(admin, file.replace('555-0104', '555-0144'));
    expect(rows.map((row) => row.doubt ?? row.errors[0]?.code ?? row.action)).toEqual([
      'changed',
      'changed',
      'erased',
      'update',
    ]);
    expect(counts).toEqual({ created: 0, updated: 1, unchanged: 0, skipped: 3 });

    await importFile(admin, file.replace('lyle@', 'tarrow@'), { choices: { 2: 'update' } });
    expect(await personCalled(admin, 'Lyle')).toMatchObject({
      phone: '555-0199',
      email: 'tarrow@example.org',
    });
  });

  test('changes nothing after a spreadsheet has saved it', async () => {
    const { admin } = await churchWith(
      list('Al,Fox,,07700900123,1925-03-04,', 'Bo,Lee,,447700900123,1980-05-06,'),
    );
    const saved = (await exportText(admin))
      .replace('07700900123', '7700900123')
      .replace('447700900123', '4.47701E+11')
      .replace('1925-03-04', '4/3/25')
      .replace('1980-05-06', '06/05/1980');
    const previewed = await preview(admin, saved);
    expect([previewed.dateQuestion, ...actionsOf(previewed)]).toEqual([
      null,
      'unchanged',
      'unchanged',
    ]);
  });

  test('names the id of a row that was copied, above or below, and keeps the original', async () => {
    const { admin } = await churchWith(list(LYLE));
    const [file, [{ id }]] = [await exportText(admin), await peopleOf(admin)];
    const [original, copy] = [rowOf(file, 'Lyle'), rowOf(file, 'Lyle').replace('Lyle', 'Petra')];
    for (const both of [
      [original, copy],
      [copy, original],
    ]) {
      const { rows, counts } = await importFile(admin, file.replace(original, both.join('\r\n')));
      expect(rows[both.indexOf(copy)].errors[0].message).toContain(id);
      expect(counts).toMatchObject({ ...NOTHING, unchanged: 1 });
    }
  });

  test('says that an emptied cell or a dropped group is not applied', async () => {
    const { admin } = await churchWith(
      csv('First,Last,Phone,Groups', 'Al,Fox,555-0101,Choir; Youth'),
    );
    const file = (await exportText(admin)).replace('555-0101', '').replace('Youth (ministry)', '');
    const [{ action, notes }] = (await preview(admin, file)).rows;
    expect([action, ...notes.map(({ message }) => message)]).toEqual([
      'unchanged',
      expect.stringMatching(/^Not applied.*phone/),
      expect.stringMatching(/^Not applied.*Youth/),
    ]);
  });

  test('takes “Choir, Ushers” for two groups when both exist', async () => {
    const { admin } = await churchWith(csv('First,Last,Groups', 'Al,Fox,Choir; Ushers', 'Bo,Lee,'));
    const file = (await exportText(admin)).replace(/(Bo,Lee,{9})/, '$1"Choir, Ushers"');
    const { rows, newGroups } = await preview(admin, file);
    expect([newGroups, rows[1].person.groups]).toEqual([[], 'Choir; Ushers']);
  });

  test('moves someone whose family was changed and whose familyId was emptied', async () => {
    const { admin } = await churchWith(
      csv(
        'First,Last,Family,Address',
        'Al,Fox,Reed,1 Elm St',
        'Bo,Fox,Reed,',
        'Cy,Lee,Lowe,9 Ash Rd',
      ),
    );
    const [file, { familyId }] = [await exportText(admin), await personCalled(admin, 'Al')];
    await importFile(admin, file.replace('Reed', 'Lowe').replace(familyId, ''));
    expect(await householdsOf(admin)).toEqual(['Lowe: Al Cy', 'Reed: Bo']);
  });

  test('never shows what has become private, and hides a child whom it first shows to be one', async () => {
    const { admin } = await churchWith(list(LYLE, 'Sam,Vash,,555-0103,,'));
    const file = await exportText(admin);
    const privacy = { privateFields: ['phone'], unlisted: true };
    await admin.put(`/privacy/${(await personCalled(admin, 'Lyle')).id}`, privacy);
    await importFile(
      admin,
      file.replace('555-0101', '555-0111').replace('555-0103,,', '555-0103,,2015-03-22'),
    );
    await importFile(admin, csv('First,Last,Do Not Publish', 'Lyle,Tarrow,No'));
    expect(await personCalled(admin, 'Lyle')).toMatchObject({ ...privacy, phone: '555-0111' });
    expect(await personCalled(admin, 'Sam')).toMatchObject({ privateFields: ['email', 'phone'] });
  });

  test('from release 0.1.0, without the later columns, is still known as ours', async () => {
    const { admin } = await churchWith(list(LYLE, PETRA));
    const released = (await exportText(admin)).replace(/(,[^,\r\n]*){3}\r\n/g, '\r\n');
    expect(released).toMatch(
      /^\ufefffirstName,lastName,email,phone,address,birthday,anniversary,baptismDate,joinDate,family,groups,status,id,familyId,photoUrl,updatedAt,version\r\n/,
    );
    const { rows } = await preview(admin, released);
    expect(rows.map(({ action, notes }) => notes ?? action)).toEqual(['unchanged', 'unchanged']);
  });
});
