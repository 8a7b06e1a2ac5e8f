import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { csv, directoryOf, editPerson, importFile, personCalled, preview } from './importing';

const server = await startTestServer();
const undo = (admin, id, headers?) => admin.post('/admin/import/undo', { id }, headers);
const latestOf = async (admin) => (await admin.get('/admin/import/latest')).body.latest;
const HEADER = 'First,Last,Phone,Household ID,Role,Groups,Status,Unlisted';
const BEFORE = csv(HEADER, 'Al,Fox,555-0101,1,,Choir,,', 'Bo,Fox,,1,,,,', 'Cy,Fox,,1,,,,');
const AFTER = csv(
  HEADER,
  'Al,Fox,555-0111,1,Head,Choir (leader); Youth,,',
  'Bo,Fox,555-0102,1,Spouse,Choir,,yes',
  'Cy,Fox,,2,Head,,,',
  'Di,Lee,,2,Spouse,Youth,,',
  'Mel,Member,,,,,Deceased,',
);

async function contentOf(admin) {
  const { people, families, groups, groupMembers, relations } = await directoryOf(admin);
  const kept = people.map((person) => ({ ...person, version: 0, updatedAt: '' }));
  return [kept, families, groups, groupMembers, relations].map((rows) =>
    rows.map((row) => JSON.stringify(row)).sort(),
  );
}

async function importedTwice() {
  const church = await server.church();
  const member = await church.addMember();
  await importFile(church.admin, BEFORE);
  const before = await contentOf(church.admin);
  const { id } = await importFile(church.admin, AFTER);
  return { ...church, member, before, importId: id };
}

test('undoing removes what the import added, returns what it changed, and is logged', async () => {
  const { admin, member, before, importId } = await importedTwice();
  expect(await latestOf(admin)).toMatchObject({ id: importId, counts: { created: 1, updated: 4 } });
  expect((await undo(admin, importId)).body).toEqual({ removed: 1, restored: 4, kept: [] });
  expect(await contentOf(admin)).toEqual(before);
  expect(await server.db.user.findUnique({ where: { id: member.id } })).toMatchObject({
    status: 'active',
  });
  expect((await admin.get('/admin/log')).body.entries[0]).toMatchObject({
    action: 'undo_import',
    after: { removed: 1 },
  });
  expect(await latestOf(admin)).toBeNull();
  expect((await importFile(admin, AFTER)).counts).toMatchObject({ created: 1, updated: 4 });
});

test('records that have changed since stay as they are, and are named', async () => {
  const { admin, importId } = await importedTwice();
  for (const name of ['Al', 'Di'])
    await editPerson(admin, await personCalled(admin, name), { address: '1 Elm St' });
  const { kept } = (await undo(admin, importId)).body;
  expect(kept.map(({ name }) => name).sort()).toEqual(['Al Fox', 'Di Lee']);
  expect(await personCalled(admin, 'Al')).toMatchObject({ phone: '555-0111' });
  expect(await personCalled(admin, 'Di')).toMatchObject({ familyId: expect.any(String) });
  expect(await personCalled(admin, 'Bo')).toMatchObject({ phone: null });
});

test('only the latest import is undone, once, and by its own church', async () => {
  const { admin } = await server.church();
  const first = await importFile(admin, BEFORE);
  const second = await importFile(admin, AFTER);
  await importFile(admin, AFTER);
  expect((await undo(admin, first.id)).body.code).toBe('import_not_latest');
  expect((await undo((await server.church()).admin, second.id)).status).toBe(404);
  expect((await undo(admin, second.id)).status).toBe(200);
  expect((await undo(admin, second.id)).body.code).toBe('import_undone');
});

test('after a lost reply, a commit or an undo under the same key gets its result', async () => {
  const { admin } = await server.church();
  const { id } = await preview(admin, BEFORE);
  for (const path of ['commit', 'undo']) {
    const send = () => admin.post(`/admin/import/${path}`, { id }, { 'idempotency-key': path });
    const [first, again] = [await send(), await send()];
    expect([again.status, again.body]).toEqual([200, first.body]);
  }
});

test('erasing someone takes their values out of what is kept for undoing and matching', async () => {
  const { admin, id: churchId, importId } = await importedTwice();
  const al = await personCalled(admin, 'Al');
  await editPerson(admin, al, { phone: '555-0121' });
  const tables = [
    server.db.import,
    server.db.importChange,
    server.db.importLayout,
    server.db.formerValue,
    server.db.erasedName,
  ];
  const stored = async () =>
    JSON.stringify(
      await Promise.all(tables.map((table) => table.findMany({ where: { churchId } }))),
    );
  expect(await stored()).toMatch(/555-0101.*555-0111/);
  await admin.delete(`/admin/people/${al.id}`);
  expect(await stored()).not.toMatch(/555-01[01]1|Fox/);
  await undo(admin, importId);
  expect(await personCalled(admin, 'Al')).toBeUndefined();
});
