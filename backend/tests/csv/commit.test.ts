import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';
import { commit, csv, directoryOf, exportOf, importFile, preview } from './importing';

const server = await startTestServer();
const { db } = server;
const FILE = csv(
  'First,Last,Phone,Family,Groups,Medical notes',
  'Ana,Ruiz,555-0100,Ruiz,Choir,Asthma',
  'Bo,Ruiz,,Ruiz,Choir,',
);
const logOf = (churchId) => db.actionLog.findMany({ where: { churchId }, orderBy: { id: 'asc' } });
const previewsOf = (churchId) => db.importPreview.findMany({ where: { churchId } });

test('an import logs its counts, and what it changed about each person it updates', async () => {
  const church = await server.church();
  const ana = await church.addPerson({ phone: '555-0199' });
  await importFile(church.admin, FILE);
  expect(await logOf(church.id)).toMatchObject([
    {
      action: 'update',
      entityId: ana.id,
      actorUserId: church.admin.id,
      before: { phone: '555-0199', family: null, groups: null },
      after: { phone: '555-0100', family: 'Ruiz', groups: 'Choir' },
    },
    { action: 'import', entity: 'directory', after: { created: 1, updated: 1, skipped: 0 } },
  ]);
});

test('an export is a logged download', async () => {
  const church = await server.church();
  await church.addPerson();
  const { headers, raw } = await church.admin.get('/admin/export.csv');
  expect(headers['content-disposition']).toBe('attachment; filename="directory-2027-01-06.csv"');
  expect([...raw.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(await logOf(church.id)).toMatchObject([{ action: 'export', after: { people: 1 } }]);
});

test('an export holds nothing that a spreadsheet would run', async () => {
  const church = await server.church();
  await church.addPerson({
    firstName: '=1+1',
    lastName: '@x',
    phone: '+15550100',
    birthday: '--02-29',
  });
  expect(String(await exportOf(church.admin))).toContain(`'=1+1,'@x,,'+15550100,,'--02-29`);
});

test('a device gets the imported people in its next delta, and nothing after a repeat', async () => {
  const { admin } = await server.church();
  const changesAfter = async (work) => {
    const { stamp } = await directoryOf(admin);
    await work();
    return (await admin.get(`/sync?since=${stamp}`)).body;
  };
  expect((await changesAfter(() => importFile(admin, FILE))).groupMembers).toHaveLength(2);
  expect(await changesAfter(() => importFile(admin, FILE))).toMatchObject({
    full: false,
    people: [],
  });
});

test('only a few previews are kept, without unmapped columns, and none after its commit', async () => {
  const { admin, id: churchId } = await server.church();
  const ids = [];
  for (let count = 0; count < 4; count++) ids.push((await preview(admin, FILE)).id);
  const kept = await previewsOf(churchId);
  expect(kept.map(({ id }) => id).sort()).toEqual(ids.slice(1).sort());
  expect(JSON.stringify(kept)).not.toContain('Asthma');
  expect((await commit(admin, ids[0])).body.code).toBe('import_expired');
  await commit(admin, ids[3]);
  expect(await previewsOf(churchId)).toHaveLength(2);
});

test('a preview is applied once, also when it is sent twice at once', async () => {
  const { admin } = await server.church();
  const { id } = await preview(admin, FILE);
  const replies = await Promise.all([commit(admin, id), commit(admin, id)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await directoryOf(admin)).people).toHaveLength(2);
});

test('another church cannot commit a preview', async () => {
  const { id } = await preview((await server.church()).admin, FILE);
  expect((await commit((await server.church()).admin, id)).status).toBe(404);
});

test('a commit is refused once one of its people was edited or added, but not for others', async () => {
  const church = await server.church();
  const ana = await church.addPerson();
  const commitAfter = async (change) => {
    const { id } = await preview(church.admin, FILE);
    await change();
    return (await commit(church.admin, id)).status;
  };
  const data = { address: '1 Oak St', version: 2 };
  const edit = () => church.write(({ tx }) => tx.person.update({ where: { id: ana.id }, data }));
  expect(await commitAfter(edit)).toBe(409);
  expect(await commitAfter(() => church.addPerson({ firstName: 'Bo' }))).toBe(409);
  expect(await commitAfter(() => church.addPerson({ firstName: 'Zed' }))).toBe(200);
});

test('a failure in the middle of a commit leaves nothing behind', async () => {
  const { admin, id: churchId } = await server.church();
  const { id } = await preview(admin, FILE);
  const allowMembers = () =>
    db.$executeRaw`ALTER TABLE "GroupMember" DROP CONSTRAINT IF EXISTS refuse`;
  onTestFinished(allowMembers);
  await db.$executeRaw`ALTER TABLE "GroupMember" ADD CONSTRAINT refuse CHECK (false) NOT VALID`;

  expect((await commit(admin, id)).status).toBe(500);
  expect(await directoryOf(admin)).toMatchObject({ people: [], families: [], groups: [] });
  expect(await logOf(churchId)).toEqual([]);
  await allowMembers();
  expect((await commit(admin, id)).body.created).toBe(2);
});

test('a status column archives a person with all that follows, and restores them', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const withStatus = (status) =>
    importFile(church.admin, `First,Last,Status\nMel,Member,${status}`);
  expect((await withStatus('Archived')).counts.updated).toBe(1);
  expect((await member.get('/sync')).status).toBe(401);
  await withStatus('active');
  expect((await directoryOf(church.admin)).people).toMatchObject([{ status: 'active' }]);
  const actions = (await logOf(church.id)).map(({ action }) => action);
  expect(actions).toEqual(expect.arrayContaining(['archive', 'restore']));
});

test('an import cannot archive the last admin', async () => {
  const church = await server.church();
  const { id: personId } = await church.addPerson();
  await church.write(({ tx }) =>
    tx.user.update({ where: { id: church.admin.id }, data: { personId } }),
  );
  const { id } = await preview(
    church.admin,
    csv('First,Last,Status', 'Ana,Ruiz,archived', 'Bo,Li'),
  );
  expect((await commit(church.admin, id)).status).toBe(409);
  expect((await directoryOf(church.admin)).people).toMatchObject([{ status: 'active' }]);
});
