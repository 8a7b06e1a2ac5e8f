import { applySync } from '@church-directory/core';
import { describe, expect, test } from 'vitest';
import { storeBirthdayNotices } from '../../src/services/notices/birthdayNotices';
import { approve, logOf, meOf } from '../requests/support';
import { startTestServer } from '../support/server';
import { addFamily, addPhoto, edit, relate, setPrivacy, unlist } from './support';

const server = await startTestServer();

/** A device that has synced once. Calling it syncs again, and answers its copy. */
async function deviceOf(user) {
  let copy = (await user.get('/sync')).body;
  return async () => (copy = applySync(copy, (await user.get(`/sync?since=${copy.stamp}`)).body));
}

const personIn = (copy, id) => copy.people.find((person) => person.id === id);

async function churchWithAna(values = {}) {
  const church = await server.church();
  const family = await addFamily(church);
  const details = { phone: '5550100', birthday: '1950-01-06', familyId: family.id, ...values };
  const ana = await church.addMember({ firstName: 'Ana', ...details });
  const other = await church.addMember();
  return { church, family, ana, other, sync: await deviceOf(other) };
}

test('a private field leaves other devices in a delta, and stays with its owner and admins', async () => {
  const { church, ana, other } = await churchWithAna();
  const { stamp } = (await other.get('/sync')).body;
  const reply = await setPrivacy(ana, ana.personId, ['phone', 'email', 'phone']);
  const { shown, ...privacy } = reply.body;
  expect(privacy).toEqual({ privateFields: ['email', 'phone'], unlisted: false });
  expect((await ana.get(`/privacy/${ana.personId}`)).body).toEqual(reply.body);

  const delta = (await other.get(`/sync?since=${stamp}`)).body;
  expect(delta).toMatchObject({ full: false, people: [{ id: ana.personId }] });
  expect(delta.people).toEqual([shown]);
  expect(JSON.stringify(delta.people)).not.toMatch(/phone|private|unlisted/);
  const whole = { phone: '5550100', ...privacy };
  expect((await meOf(ana)).person).toMatchObject(whole);
  expect(personIn((await church.admin.get('/sync')).body, ana.personId)).toMatchObject(whole);
});

test('a setting is logged once, and leaves a waiting request fresh', async () => {
  const { church, ana } = await churchWithAna();
  const request = await ana.post('/change-requests', { changes: { phone: null }, baseVersion: 1 });
  await setPrivacy(ana, ana.personId, ['phone']);
  await setPrivacy(ana, ana.personId, ['phone']);
  expect((await logOf(server, church)).filter(({ entity }) => entity === 'person')).toMatchObject([
    { actorUserId: ana.id, before: { privateFields: '' }, after: { privateFields: 'phone' } },
  ]);
  expect((await approve(church.admin, request.body.id)).status).toBe(200);
});

test.each([
  { privateFields: ['firstName'], unlisted: false },
  { privateFields: 'phone', unlisted: false },
  { privateFields: [] },
  { privateFields: [], unlisted: false, role: 'admin' },
])('%o is refused', async (body) => {
  const { ana } = await churchWithAna();
  expect((await ana.put(`/privacy/${ana.personId}`, body)).status).toBe(400);
});

test('an unlisted member still reads the directory, and their own record, family and photos', async () => {
  const { church, family, ana, other, sync } = await churchWithAna();
  const photos = [
    await addPhoto(church, `people/${ana.personId}`),
    await addPhoto(church, `families/${family.id}`),
  ];
  await unlist(ana, ana.personId);

  expect(JSON.stringify(await sync())).not.toMatch(new RegExp(`${ana.personId}|Ruiz`));
  expect((await ana.get('/sync')).body.people).toMatchObject([{ id: other.personId }]);
  expect(await meOf(ana)).toMatchObject({ person: { unlisted: true }, family: { name: 'Ruiz' } });
  for (const url of photos) {
    expect((await ana.get(url)).status).toBe(200);
    expect((await other.get(url)).status).toBe(404);
  }
  expect((await other.put(`/follows/${ana.personId}`)).status).toBe(404);
  expect((await unlist(other, ana.personId)).status).toBe(404);
});

test('a family whose people are all archived is gone, until someone joins it', async () => {
  const { church, family, ana, other, sync } = await churchWithAna();
  const photoUrl = await addPhoto(church, `families/${family.id}`);
  await church.admin.post(`/admin/people/${ana.personId}/archive`);
  expect((await sync()).families).toEqual([]);
  expect((await other.get(photoUrl)).status).toBe(404);
  await church.addPerson({ familyId: family.id });
  expect((await sync()).families).toMatchObject([{ photoUrl }]);
});

test('a private birthday ends members’ follows and notices, and not an admin’s', async () => {
  const { church, ana, other, sync } = await churchWithAna();
  for (const user of [other, church.admin]) await user.put(`/follows/${ana.personId}`);
  await storeBirthdayNotices(server.context);
  expect((await sync()).notices).toHaveLength(1);

  await setPrivacy(ana, ana.personId, ['birthday']);
  expect(await sync()).toMatchObject({ follows: [], notices: [] });
  expect((await other.put(`/follows/${ana.personId}`)).body.code).toBe('birthday_not_shown');
  expect((await church.admin.get('/sync')).body).toMatchObject({ follows: [{}], notices: [{}] });
});

test('a follow ends when the birthday is cleared', async () => {
  const { church, ana, other, sync } = await churchWithAna();
  await other.put(`/follows/${ana.personId}`);
  await edit(server, church, ana.personId, { birthday: null });
  expect((await sync()).follows).toEqual([]);
  expect((await other.delete(`/follows/${ana.personId}`)).status).toBe(204);
});

test('a private anniversary is not shown by the spouse, but a housemate’s own date is', async () => {
  const anniversary = '1975-06-21';
  const { church, family, ana, sync } = await churchWithAna({ anniversary });
  const husband = await church.addPerson({ anniversary, familyId: family.id });
  const son = await church.addPerson({ anniversary: '2005-05-05', familyId: family.id });
  await sync();
  await setPrivacy(ana, ana.personId, ['anniversary']);
  expect(JSON.stringify(await sync())).not.toContain(anniversary);
  expect(personIn(await sync(), son.id).anniversary).toBe('2005-05-05');

  await setPrivacy(ana, ana.personId);
  expect(personIn(await sync(), husband.id).anniversary).toBe(anniversary);
});

test('a parent sets the privacy of children who live with them and have no account, and of nobody else', async () => {
  const { church, family, ana, other } = await churchWithAna();
  const atHome = { familyId: family.id, phone: '5550177' };
  const child = await church.addPerson({ firstName: 'Leo', ...atHome });
  const [movedOut, withAccount, lodger, mother] = [
    await church.addPerson(),
    (await church.addMember(atHome)).person,
    await church.addPerson(atHome),
    await church.addPerson(atHome),
  ];
  for (const { id } of [child, movedOut, withAccount])
    await relate(church, ana.personId, 'child', id);
  await relate(church, ana.personId, 'parent', mother.id);

  expect((await setPrivacy(ana, child.id, ['phone'], true)).status).toBe(200);
  expect((await meOf(ana)).children).toEqual([
    { id: child.id, firstName: 'Leo', lastName: 'Ruiz' },
  ]);
  expect((await setPrivacy(ana, child.id)).status).toBe(200);
  for (const { id } of [movedOut, withAccount, lodger, mother, other.person]) {
    expect((await unlist(ana, id)).status).toBe(403);
    expect((await ana.get(`/privacy/${id}`)).status).toBe(403);
  }
});

describe('children', () => {
  test.each([
    ['2009-01-07', ['email', 'phone']],
    ['2009-01-06', []],
    ['--01-07', []],
  ])('someone born %s starts with %o private', async (birthday, privateFields) => {
    const { admin } = await server.church();
    const added = await admin.post('/admin/people', { firstName: 'Leo', lastName: 'Ng', birthday });
    expect(added.body.privateFields).toEqual(privateFields);
  });

  test('a birthday that comes later protects a child, and correcting it keeps what was chosen', async () => {
    const { church, sync } = await churchWithAna();
    const { id } = await church.addPerson({ phone: '5550177', birthday: '--03-01' });
    await setPrivacy(church.admin, id, ['address']);
    expect(personIn(await sync(), id).phone).toBe('5550177');

    const dated = await edit(server, church, id, { birthday: '2014-03-01' });
    expect(dated.body.privateFields).toEqual(['email', 'phone', 'address']);
    expect(personIn(await sync(), id)).not.toHaveProperty('phone');

    await setPrivacy(church.admin, id);
    const corrected = await edit(server, church, id, { birthday: '2015-03-01' });
    expect(corrected.body.privateFields).toEqual([]);
  });
});
