import { hideableFields } from '@church-directory/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const show = (admin, field, visible, role = 'member') =>
  admin.put('/admin/visibility', { field, role, visible });

async function followAndBeAlerted(church, user, person) {
  const owner = { churchId: church.id, userId: user.id };
  const words = { title: 'Today', body: 'Cake' };
  await church.write(async ({ tx }) => {
    await tx.birthdayFollow.create({ data: { ...owner, personId: person.id } });
    await tx.notice.createMany({
      data: [
        { ...owner, ...words, id: 'birthday', kind: 'birthday', personId: person.id },
        { ...owner, ...words, id: 'announcement', kind: 'announcement' },
      ],
    });
  });
}

async function held(user) {
  const { follows, notices } = (await user.get('/sync')).body;
  return { follows: follows.length, notices: notices.map(({ kind }) => kind).sort() };
}
const EVERYTHING = { follows: 1, notices: ['announcement', 'birthday'] };
const NO_BIRTHDAYS = { follows: 0, notices: ['announcement'] };

test('a new church hides only the address, and only from members', async () => {
  const { admin } = await server.church();
  const { visibility } = (await admin.get('/admin/visibility')).body;
  expect(visibility).toHaveLength(14);
  expect(visibility.filter(({ visible }) => !visible)).toEqual([
    { field: 'address', role: 'member', visible: false },
  ]);
});

test.each(hideableFields)(
  '%s leaves and reaches a member’s copy with its switch',
  async (field) => {
    const church = await server.church();
    const member = await church.addMember();
    await show(church.admin, field, true);
    let { stamp } = (await member.get('/sync')).body;

    for (const visible of [false, true]) {
      expect((await show(church.admin, field, visible)).status).toBe(200);
      const { body } = await member.get(`/sync?since=${stamp}`);
      expect(body.full).toBe(true);
      expect(field in body.people[0]).toBe(visible);
      stamp = body.stamp;
    }
  },
);

test('nothing can be hidden from admins', async () => {
  const { admin } = await server.church();
  expect(await show(admin, 'phone', false, 'admin')).toMatchObject({
    status: 400,
    body: { code: 'admins_see_all' },
  });
  expect((await show(admin, 'phone', true, 'admin')).status).toBe(200);
});

test('a change is logged, and repeating it neither logs nor forces a full sync', async () => {
  const { admin } = await server.church();
  await show(admin, 'phone', false);
  const { stamp } = (await admin.get('/sync')).body;
  await show(admin, 'phone', false);

  expect((await admin.get(`/sync?since=${stamp}`)).body.full).toBe(false);
  expect((await admin.get('/admin/log')).body.entries).toMatchObject([
    {
      entity: 'visibility',
      entityId: 'phone',
      before: { visible: true },
      after: { visible: false },
    },
  ]);
});

test('hiding birthdays removes members’ follows and alerts, and demotion an admin’s', async () => {
  const [church, elsewhere] = [await server.church(), await server.church()];
  const member = await church.addMember();
  const admin = await church.addMember({ role: 'admin' });
  const stranger = await elsewhere.addMember();
  const ana = await church.addPerson({ birthday: '1950-04-23' });
  await followAndBeAlerted(church, member, ana);
  await followAndBeAlerted(church, admin, ana);
  await followAndBeAlerted(elsewhere, stranger, await elsewhere.addPerson());

  await show(church.admin, 'phone', false);
  expect(await held(member)).toEqual(EVERYTHING);

  await show(church.admin, 'birthday', false);
  expect(await held(member)).toEqual(NO_BIRTHDAYS);
  expect(await held(admin)).toEqual(EVERYTHING);
  expect(await held(stranger)).toEqual(EVERYTHING);

  await church.admin.patch(`/admin/users/${admin.id}`, { role: 'member' });
  expect(await held(admin)).toEqual(NO_BIRTHDAYS);
});

test('a demoted admin keeps their follows while members see birthdays', async () => {
  const church = await server.church();
  const admin = await church.addMember({ role: 'admin' });
  await followAndBeAlerted(church, admin, await church.addPerson({ birthday: '--04-23' }));
  await church.admin.patch(`/admin/users/${admin.id}`, { role: 'member' });
  expect(await held(admin)).toEqual(EVERYTHING);
});
