import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const change = (admin, user, values) => admin.patch(`/admin/users/${user.id}`, values);
const logOf = async (admin) => (await admin.get('/admin/log')).body.entries;
const refresh = ({ tokens }) =>
  server.anonymous.post('/auth/refresh', { refreshToken: tokens.refreshToken });
const activeAdmins = ({ id }) =>
  server.db.user.count({ where: { churchId: id, role: 'admin', status: 'active' } });

test('acceptance check 10: the only admin cannot demote themselves', async () => {
  const { admin } = await server.church();
  const reply = await change(admin, admin, { role: 'member' });
  expect(reply).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  expect(reply.body.message).toMatch(/at least one admin/);
  expect((await admin.get('/me')).body.user.role).toBe('admin');
  expect(await logOf(admin)).toEqual([]);
});

test('the only admin cannot suspend themselves, and a suspended admin is no stand-in', async () => {
  const church = await server.church();
  const { admin } = church;
  const other = await church.addMember({ role: 'admin' });
  await change(admin, other, { status: 'suspended' });

  expect((await change(admin, admin, { status: 'suspended' })).body.code).toBe('last_admin');
  expect((await change(admin, admin, { role: 'member' })).body.code).toBe('last_admin');
  expect((await admin.get('/me')).status).toBe(200);
});

test('a promotion takes effect at once, is logged, and lets the first admin step down', async () => {
  const church = await server.church();
  const member = await church.addMember();

  expect((await change(church.admin, member, { role: 'admin' })).body).toEqual({
    id: member.id,
    email: member.email,
    newEmail: null,
    personId: member.personId,
    role: 'admin',
    status: 'active',
  });
  expect(await logOf(member)).toMatchObject([
    {
      actorUserId: church.admin.id,
      action: 'update',
      entity: 'user',
      label: `Mel Member (${member.email})`,
      before: { role: 'member' },
      after: { role: 'admin' },
    },
  ]);
  expect((await change(church.admin, church.admin, { role: 'member' })).status).toBe(200);
  expect((await church.admin.get('/admin/users')).status).toBe(403);
});

test.each([
  ['demote each other', { role: 'member' }, true],
  ['suspend each other', { status: 'suspended' }, true],
  ['both step down', { role: 'member' }, false],
])('when two admins %s at once, one remains', async (_, values, isMutual) => {
  for (let round = 0; round < 5; round++) {
    const church = await server.church();
    const [first, second] = [church.admin, await church.addMember({ role: 'admin' })];
    const replies = await Promise.all([
      change(first, isMutual ? second : first, values),
      change(second, isMutual ? first : second, values),
    ]);
    const [winner, loser] = replies.sort((a, b) => a.status - b.status);
    expect(winner.status).toBe(200);
    expect(['admins_only', 'signed_out', 'last_admin']).toContain(loser.body.code);
    expect(await activeAdmins(church)).toBe(1);
  }
});

test('a demoted admin’s next sync is a full one without the hidden fields', async () => {
  const church = await server.church();
  const other = await church.addMember({ role: 'admin' });
  await church.addPerson({ address: '12 Quince Lane' });
  const { stamp } = (await other.get('/sync')).body;

  await change(church.admin, other, { role: 'member' });
  const { body } = await other.get(`/sync?since=${stamp}`);
  expect(body).toMatchObject({ full: true, viewer: { role: 'member' } });
  expect(JSON.stringify(body)).not.toContain('Quince');
});

test('suspension gives 401 at once, and reactivation does not revive the old devices', async () => {
  const church = await server.church();
  const member = await church.addMember();

  await change(church.admin, member, { status: 'suspended' });
  expect((await member.get('/sync')).status).toBe(401);
  await change(church.admin, member, { status: 'active' });
  expect((await refresh(member)).status).toBe(401);
  expect((await (await server.signIn(member)).get('/sync')).status).toBe(200);
});

test('signing out all devices ends each of that user’s sessions and no one else’s', async () => {
  const church = await server.church();
  const phone = await church.addMember();
  const tablet = await server.signIn(phone);
  await server.db.deviceToken.create({ data: { token: 'a', userId: phone.id, platform: 'web' } });

  expect((await church.admin.delete(`/admin/users/${phone.id}/sessions`)).status).toBe(204);
  for (const device of [phone, tablet]) {
    expect((await device.get('/sync')).status).toBe(401);
    expect((await refresh(device)).status).toBe(401);
  }
  expect(await server.db.deviceToken.count({ where: { userId: phone.id } })).toBe(0);
  expect(await logOf(church.admin)).toMatchObject([{ action: 'sign_out', entityId: phone.id }]);
});

test('linking another person withdraws the request made for the old one', async () => {
  const church = await server.church();
  const member = await church.addMember({ firstName: 'Sam', lastName: 'Lee' });
  const namesake = await church.addPerson({ firstName: 'Sam', lastName: 'Lee' });
  const asked = { personId: member.personId, requestedBy: member.id };
  await server.db.changeRequest.create({
    data: { ...asked, churchId: church.id, changes: { phone: '5550100' }, baseVersion: 1 },
  });

  await change(church.admin, member, { personId: namesake.id });
  expect((await member.get('/me')).body).toMatchObject({
    person: { id: namesake.id },
    pendingRequest: null,
  });
  expect(await server.db.changeRequest.count({ where: asked })).toBe(0);
  const entry = await server.db.actionLog.findFirst({ where: { churchId: church.id } });
  expect(entry).toMatchObject({ before: { person: 'Sam Lee' }, after: { person: 'Sam Lee' } });
  expect(entry.about).toEqual([member.id, member.personId, namesake.id]);

  await change(church.admin, member, { personId: null });
  expect((await member.get('/sync')).body.viewer.personId).toBeNull();
});

test('a person who is archived, taken or of another church cannot be linked', async () => {
  const [church, elsewhere] = [await server.church(), await server.church()];
  const member = await church.addMember();
  const link = async ({ id }) => (await change(church.admin, church.admin, { personId: id })).body;

  expect((await link(await church.addPerson({ status: 'archived' }))).message).toMatch(
    /^Ana Ruiz is archived/,
  );
  expect((await link(member.person)).message).toContain(`already linked to ${member.email}`);
  expect((await link(await elsewhere.addPerson())).code).toBe('not_found');
  expect(await logOf(church.admin)).toEqual([]);
});

test('a user whose person is archived stays suspended until linked to another', async () => {
  const church = await server.church();
  const member = await church.addMember({ status: 'archived' });
  await change(church.admin, member, { status: 'suspended' });

  const refused = await change(church.admin, member, { status: 'active' });
  expect(refused.body.code).toBe('account_person_archived');
  const personId = (await church.addPerson()).id;
  expect((await change(church.admin, member, { status: 'active', personId })).status).toBe(200);
});

test('a change to nothing logs nothing, and other fields or statuses are refused', async () => {
  const { admin } = await server.church();
  expect((await change(admin, admin, { role: 'admin', personId: null })).status).toBe(200);
  expect(await logOf(admin)).toEqual([]);
  for (const values of [{ status: 'applicant' }, { email: 'a@example.org' }, { role: 'owner' }])
    expect((await change(admin, admin, values)).status).toBe(400);
});

test('the list holds the church’s own users, admins first', async () => {
  const church = await server.church();
  const member = await church.addMember();
  await server.applicant();
  const { users } = (await church.admin.get('/admin/users')).body;
  expect(users.map(({ id }) => id)).toEqual([church.admin.id, member.id]);
});
