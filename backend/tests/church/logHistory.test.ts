import { expect, test } from 'vitest';
import { csv, importFile } from '../csv/importing';
import { entriesOf, ok } from '../directory/support';
import { approve } from '../requests/support';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const logOf = async ({ admin }, query = '') => (await ok(admin.get(`/admin/log?${query}`))).entries;
const actorsOf = async (church) =>
  (await logOf(church)).map(({ actorName }) => actorName).reverse();
const addGroup = (admin) => ok(admin.post('/admin/groups', { name: 'Choir', type: 'team' }));

async function relinkedAdmin() {
  const church = await server.church();
  const user = await church.addMember({ role: 'admin', firstName: 'Eva', lastName: 'Paz' });
  const successor = await church.addPerson();
  await addGroup(user);
  await ok(user.patch(`/admin/users/${user.id}`, { personId: successor.id }));
  await addGroup(user);
  return { church, user, successor };
}

test('an entry keeps who its actor was, though their account is linked to someone else', async () => {
  const { church } = await relinkedAdmin();
  expect(await actorsOf(church)).toEqual(['Eva Paz', 'Eva Paz', 'Ana Ruiz']);
});

test('erasing whom an account once was takes their name off its entries, and leaves the rest', async () => {
  const { church, user } = await relinkedAdmin();
  await ok(user.delete(`/admin/people/${user.person.id}`));
  expect(await actorsOf(church)).toEqual([null, null, 'Ana Ruiz', 'Ana Ruiz']);
  expect(JSON.stringify(await logOf(church))).not.toMatch(/Eva|Paz/);
  expect(await logOf(church, 'entity=user')).toMatchObject([
    { label: user.email, erasedFields: ['person'] },
  ]);
});

test('an admin who erases themselves is named in no entry, not even that one', async () => {
  const { church, user, successor } = await relinkedAdmin();
  await ok(user.delete(`/admin/people/${successor.id}`));
  expect(await actorsOf(church)).toEqual([null, null, null, null]);
});

test('an announcement’s entry says whether it was sent', async () => {
  const church = await server.church();
  const empty = await addGroup(church.admin);
  for (const groupId of [null, empty.id])
    await ok(church.admin.post('/admin/announcements', { title: 'Tea', body: 'At 4', groupId }));
  const entries = await logOf(church, 'entity=announcement');
  expect(entries.map(({ deliveryStatus }) => deliveryStatus)).toEqual(['failed', 'sent']);
});

test('a person’s history holds what concerned them, and nothing about others', async () => {
  const church = await server.church();
  const { admin } = church;
  const ana = await church.addMember({ firstName: 'Ana', email: 'ana@example.org' });
  const luis = await church.addPerson({ firstName: 'Luis' });
  const id = ana.personId;
  const changes = { phone: '5550100' };
  await ok(
    approve(admin, (await ok(ana.post('/change-requests', { changes, baseVersion: 1 }))).id),
  );
  await ok(admin.patch(`/admin/people/${luis.id}`, { version: 1, ...changes }));
  await ok(admin.put(`/admin/people/${luis.id}/relations/${id}`, { kind: 'sibling' }));
  await ok(admin.post(`/admin/people/${id}/milestones`, { label: 'Elder', date: '2020-01-05' }));
  await ok(admin.put(`/admin/groups/${(await addGroup(admin)).id}/members/${id}`, {}));
  await importFile(
    admin,
    csv('First name,Last name,Email,Phone', 'Ana,Member,ana@example.org,5550199'),
  );

  const history = await logOf(church, `personId=${id}`);
  expect(history.map(({ action, entity }) => `${action} ${entity}`).reverse()).toEqual([
    'approve changeRequest',
    'create relation',
    'create milestone',
    'create groupMember',
    'update person',
    'import directory',
  ]);
  const stranger = await (await server.church()).addPerson();
  expect((await admin.get(`/admin/log?personId=${stranger.id}`)).status).toBe(404);
});

test('entries about living housemates and relatives lose only what names the erased', async () => {
  const church = await server.church();
  const { admin } = church;
  const [zenobia, luis] = [
    await church.addPerson({ firstName: 'Zenobia' }),
    await church.addPerson({ firstName: 'Luis' }),
  ];
  const shared = await ok(admin.post('/admin/families', { name: 'Quill', personId: zenobia.id }));
  const edit = { version: 1, familyId: shared.id, phone: '5550100' };
  await ok(admin.patch(`/admin/people/${luis.id}`, edit));
  await ok(admin.put(`/admin/people/${luis.id}/relations/${zenobia.id}`, { kind: 'parent' }));
  await ok(admin.post('/admin/families', { name: 'Soto', personId: luis.id }));
  await ok(admin.delete(`/admin/people/${zenobia.id}`));

  expect((await entriesOf(church)).filter(({ label }) => label === 'Luis Ruiz')).toEqual(
    [
      ['update person', { family: null, phone: null }, { phone: '5550100' }],
      ['create relation', null, { kind: 'parent' }],
      ['update person', {}, { family: 'Soto' }],
    ].map(([what, before, after]) => ({ what, label: 'Luis Ruiz', before, after })),
  );
  const history = await logOf(church, `personId=${luis.id}`);
  expect(history.flatMap(({ erasedFields }) => erasedFields)).toEqual([
    'family',
    'relatedPerson',
    'family',
  ]);
  expect(JSON.stringify(await logOf(church))).not.toMatch(/Zenobia|Quill/);
});
