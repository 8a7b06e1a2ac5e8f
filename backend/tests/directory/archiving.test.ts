import { expect, test } from 'vitest';
import { storeBirthdayNotices } from '../../src/services/notices/birthdayNotices';
import { formOf, inboxOf } from '../requests/support';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, jpeg, ok } from './support';

const server = await startTestServer();
const archive = (admin, id, options?) => admin.post(`/admin/people/${id}/archive`, options);
const restore = (admin, id) => admin.post(`/admin/people/${id}/restore`);

async function couple() {
  const church = await server.church();
  const anniversary = '1980-06-01';
  const ana = await church.addMember({ firstName: 'Ana', anniversary, birthday: '1950-01-06' });
  const luis = await church.addMember({ firstName: 'Luis', anniversary });
  await ok(
    church.admin.put(`/admin/people/${ana.personId}/relations/${luis.personId}`, {
      kind: 'spouse',
    }),
  );
  return { church, admin: church.admin, ana, luis };
}

test('archiving takes a person out of rosters, counts and alerts, and restoring brings all back', async () => {
  const { admin, ana, luis } = await couple();
  const group = await ok(admin.post('/admin/groups', { name: 'Choir', type: 'team' }));
  await ok(admin.put(`/admin/groups/${group.id}/members/${ana.personId}`, { isLeader: true }));
  await ok(luis.put(`/follows/${ana.personId}`));
  const before = await copyOf(luis);

  expect(await ok(archive(admin, ana.personId))).toMatchObject({ status: 'archived', version: 2 });
  await storeBirthdayNotices(server.context);
  expect(await ok(luis.get(`/sync?since=${before.stamp}`))).toMatchObject({
    full: true,
    people: [{ firstName: 'Luis', anniversary: '1980-06-01' }],
    relations: [],
    groupMembers: [],
    notices: [],
  });
  expect((await ok(admin.get('/admin/dashboard'))).activeMembers).toBe(1);

  await ok(restore(admin, ana.personId));
  await storeBirthdayNotices(server.context);
  const after = await copyOf(luis);
  expect(after.relations).toHaveLength(2);
  expect(after).toMatchObject({
    groupMembers: before.groupMembers,
    notices: [{ personId: ana.personId }],
  });
});

test('archiving closes their request with its photo, and signs their user out', async () => {
  const { church, admin, ana } = await couple();
  const request = await ok(ana.post('/photos', formOf({ photo: await jpeg() })));

  await ok(archive(admin, ana.personId));
  await ok(archive(admin, ana.personId));
  expect((await inboxOf(church)).changeRequests).toEqual([]);
  expect(await server.db.changeRequest.findUnique({ where: { id: request.id } })).toMatchObject({
    status: 'rejected',
    reason: 'Closed because the record was archived.',
  });
  expect((await admin.get(request.changes.photoUrl)).status).toBe(404);
  expect((await ana.get('/sync')).status).toBe(401);
  expect((await entriesOf(church)).slice(1)).toMatchObject([
    { what: 'archive person', label: 'Ana Member' },
    { what: 'update user', label: ana.email, after: { status: 'suspended' } },
  ]);
});

test("the spouse's anniversary is cleared on request, and no other relative's", async () => {
  const { church, admin, ana, luis } = await couple();
  const sister = await church.addPerson({ anniversary: '1990-01-01' });
  await ok(admin.put(`/admin/people/${ana.personId}/relations/${sister.id}`, { kind: 'sibling' }));

  await ok(archive(admin, ana.personId, { clearSpouseAnniversary: true }));
  const { people } = await copyOf(admin);
  expect(Object.fromEntries(people.map(({ id, anniversary }) => [id, anniversary]))).toEqual({
    [ana.personId]: '1980-06-01',
    [luis.personId]: null,
    [sister.id]: '1990-01-01',
  });
  expect((await entriesOf(church)).at(-1)).toMatchObject({
    label: 'Luis Member',
    before: { anniversary: '1980-06-01' },
  });
});

test('restoring lifts no suspension but names the account, whose old devices stay signed out', async () => {
  const { church, admin, ana } = await couple();
  await ok(archive(admin, ana.personId));

  expect(await ok(restore(admin, ana.personId))).toMatchObject({
    person: { status: 'active' },
    suspendedUser: { id: ana.id, email: ana.email },
  });
  expect((await server.db.user.findUnique({ where: { id: ana.id } })).status).toBe('suspended');
  await ok(admin.patch(`/admin/users/${ana.id}`, { status: 'active' }));
  expect((await ana.get('/sync')).status).toBe(401);

  const withoutAccount = await church.addPerson({ status: 'archived' });
  expect((await ok(restore(admin, withoutAccount.id))).suspendedUser).toBeNull();
});

test.each([
  ['archive', archive],
  ['erase', (admin, id) => admin.delete(`/admin/people/${id}`)],
])(
  'one admin remains when two %s each other at once, and cannot then go too',
  async (_verb, act) => {
    const church = await server.church();
    const admins = [
      await church.addMember({ role: 'admin' }),
      await church.addMember({ role: 'admin' }),
    ];
    await ok(admins[0].patch(`/admin/users/${church.admin.id}`, { role: 'member' }));

    const replies = await Promise.all(
      admins.map((admin, at) => act(admin, admins[1 - at].personId)),
    );
    const winners = admins.filter((_admin, at) => replies[at].status < 300);
    expect(winners).toHaveLength(1);

    const [last] = winners;
    const before = await copyOf(last);
    const { status, body } = await act(last, last.personId);
    expect([status, body.code]).toEqual([409, 'last_admin']);
    expect(await copyOf(last)).toEqual(before);
  },
);
