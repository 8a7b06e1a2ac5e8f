import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, ok, putPhoto } from './support';

const server = await startTestServer();
const choir = { name: 'Choir', type: 'ministry', description: 'Thursdays' };

test('a person is in one family at a time, and the log names the families', async () => {
  const church = await server.church();
  const { admin } = church;
  const ana = await church.addPerson();
  const ruiz = await ok(admin.post('/admin/families', { name: 'Ruiz', personId: ana.id }));
  const paz = await ok(admin.post('/admin/families', { name: 'Paz' }));
  const inFamily = ({ id }) => `/admin/families/${id}/members/${ana.id}`;

  expect((await ok(admin.put(inFamily(paz)))).familyId).toBe(paz.id);
  expect((await ok(admin.delete(inFamily(ruiz)))).familyId).toBe(paz.id);
  expect((await ok(admin.delete(inFamily(paz)))).familyId).toBeNull();
  expect(await entriesOf(church)).toMatchObject([
    { what: 'create family', label: 'Ruiz' },
    { what: 'update person', before: { family: null }, after: { family: 'Ruiz' } },
    { what: 'create family', label: 'Paz' },
    { what: 'update person', before: { family: 'Ruiz' }, after: { family: 'Paz' } },
    { what: 'update person', before: { family: 'Paz' }, after: { family: null } },
  ]);
});

test('removing a family keeps its people and deletes its photo', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const { id } = await ok(
    church.admin.post('/admin/families', { name: 'Ruiz', personId: member.personId }),
  );
  const { photoUrl } = await ok(putPhoto(church.admin, `families/${id}`));
  const { stamp } = await copyOf(member);

  await ok(church.admin.delete(`/admin/families/${id}`));
  expect(await ok(member.get(`/sync?since=${stamp}`))).toMatchObject({
    full: true,
    families: [],
    people: [{ id: member.personId, familyId: null }],
  });
  expect((await member.get(photoUrl)).status).toBe(404);
  expect((await entriesOf(church)).at(-1)).toMatchObject({ what: 'delete family', label: 'Ruiz' });
});

test('a family is not renamed over a name that its editor has not seen', async () => {
  const { admin } = await server.church();
  const { id } = await ok(admin.post('/admin/families', { name: 'Ruiz' }));
  const rename = (name) => admin.patch(`/admin/families/${id}`, { name, was: { name: 'Ruiz' } });

  expect((await ok(rename('Ruiz Paz'))).name).toBe('Ruiz Paz');
  expect((await rename('Ruiz Paz')).status).toBe(200);
  expect((await rename('Paz')).body.code).toBe('edited_meanwhile');
  expect((await copyOf(admin)).families).toMatchObject([{ name: 'Ruiz Paz' }]);
});

test("two edits of a group both hold, unless the second would overwrite the first's field", async () => {
  const church = await server.church();
  const { id } = await ok(church.admin.post('/admin/groups', choir));
  const edit = (changes) => church.admin.patch(`/admin/groups/${id}`, { ...changes, was: choir });

  await ok(edit({ description: 'Fridays' }));
  await ok(edit({ name: 'Adult choir' }));
  expect((await edit({ type: 'team', description: '' })).status).toBe(409);
  expect((await copyOf(church.admin)).groups).toEqual([
    { id, name: 'Adult choir', type: 'ministry', description: 'Fridays' },
  ]);
  expect(await entriesOf(church)).toEqual([
    { what: 'create group', label: 'Choir', before: null, after: choir },
    {
      what: 'update group',
      label: 'Choir',
      before: { description: 'Thursdays' },
      after: { description: 'Fridays' },
    },
    {
      what: 'update group',
      label: 'Adult choir',
      before: { name: 'Choir' },
      after: { name: 'Adult choir' },
    },
  ]);
});

test.each([
  ['name', ''],
  ['name', 'x'.repeat(51)],
  ['type', 'club'],
  ['description', 'x'.repeat(501)],
])('a group with a bad %s is refused', async (field, value) => {
  const { admin } = await server.church();
  const { status, body } = await admin.post('/admin/groups', { ...choir, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('someone joins a group, leads it and leaves it, and adding them again demotes no one', async () => {
  const church = await server.church();
  const { admin } = church;
  const ana = await church.addPerson();
  const group = await ok(admin.post('/admin/groups', { name: 'Choir', type: 'team' }));
  const path = `/admin/groups/${group.id}/members/${ana.id}`;

  expect(await ok(admin.put(path))).toEqual({
    groupId: group.id,
    personId: ana.id,
    isLeader: false,
  });
  await ok(admin.put(path, { isLeader: true }));
  await ok(admin.put(path));
  expect((await copyOf(admin)).groupMembers).toMatchObject([{ isLeader: true }]);
  await ok(admin.delete(path));
  await ok(admin.delete(path));
  expect((await copyOf(admin)).groupMembers).toEqual([]);
  expect((await entriesOf(church)).slice(1)).toMatchObject([
    { what: 'create groupMember', label: 'Ana Ruiz', after: { group: 'Choir', isLeader: false } },
    { what: 'update groupMember', before: { isLeader: false }, after: { isLeader: true } },
    { what: 'delete groupMember', before: { group: 'Choir', isLeader: true } },
  ]);
});

test('removing a group takes its roster and keeps its people', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const { id } = await ok(church.admin.post('/admin/groups', choir));
  await ok(church.admin.put(`/admin/groups/${id}/members/${member.personId}`));

  await ok(church.admin.delete(`/admin/groups/${id}`));
  expect(await copyOf(member)).toMatchObject({
    groups: [],
    groupMembers: [],
    people: [{ id: member.personId }],
  });
  expect((await entriesOf(church)).at(-1)).toMatchObject({ what: 'delete group', before: choir });
});
