import { expect, test } from 'vitest';
import { storeBirthdayNotices } from '../../src/services/notices/birthdayNotices';
import { csv, importFile, preview } from '../csv/importing';
import { approve, formOf, inboxOf, meOf, reject } from '../requests/support';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, jpeg, ok, putPhoto } from './support';

const server = await startTestServer();

/** The rows that match, out of every table that the database has. */
async function rowsMatching(pattern) {
  const tables = await server.db
    .$queryRaw`SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'`;
  const found = [];
  for (const { tablename } of tables) {
    const rows = await server.db.$queryRawUnsafe(
      `SELECT to_jsonb(t)::text AS row FROM "${tablename}" t`,
    );
    found.push(...rows.filter(({ row }) => pattern.test(row)).map(({ row }) => [tablename, row]));
  }
  return found;
}

const tablesOf = (rows) => [...new Set(rows.map(([table]) => table))].sort();
const signUp = async (email) => server.signIn(await server.db.user.create({ data: { email } }));
const apply = (user, { joinCode }, name, phone = '5550100') =>
  ok(user.post('/applications', { joinCode, name, phone, message: `I am ${name}` }));

const DETAILS =
  /Zenobia|Quillfeather|Maidenhall|867 5309|867 5310|Wisteria|1931-01-06|1957-08-19|Ordination/i;

/** Zenobia leaves a trace through every door that the API has. */
async function richHistory() {
  const [church, elsewhere] = [await server.church(), await server.church()];
  const { admin } = church;
  const friend = await church.addMember();
  const user = await signUp('zenobia@example.org');
  await ok(
    reject(
      elsewhere.admin,
      (await apply(user, elsewhere, 'Zenobia Quillfeather')).id,
      'Zenobia is unknown here',
    ),
  );
  await ok(approve(admin, (await apply(user, church, 'Zenobia Quillfeather', '555 867 5309')).id));
  const { id } = (await meOf(user)).person;
  const person = `/admin/people/${id}`;

  await ok(admin.patch(person, { version: 1, birthday: '1931-01-06', address: '9 Wisteria Way' }));
  const removed = await ok(admin.post('/admin/families', { name: 'Maidenhall', personId: id }));
  await ok(admin.delete(`/admin/families/${removed.id}`));
  const left = await ok(admin.post('/admin/families', { name: 'Maidenhall II', personId: id }));
  await ok(putPhoto(admin, `families/${left.id}`));
  await ok(admin.post('/admin/families', { name: 'Quillfeather', personId: id }));
  await ok(admin.put(`/admin/people/${friend.personId}/relations/${id}`, { kind: 'sibling' }));
  await ok(admin.post(`${person}/milestones`, { label: 'Ordination', date: '1957-08-19' }));
  const group = await ok(admin.post('/admin/groups', { name: 'Choir', type: 'team' }));
  await ok(admin.put(`/admin/groups/${group.id}/members/${id}`, { isLeader: true }));

  const photo = await jpeg();
  const ask = (changes) => ok(user.post('/photos', formOf({ photo, familyPhoto: photo, changes })));
  await ok(approve(admin, (await ask({ phone: '555 867 5310' })).id));
  await ok(reject(admin, (await ask({ address: '10 Wisteria Way' })).id, 'No such house, Zenobia'));
  await ask({ address: '11 Wisteria Way' });

  const file = (address) =>
    csv(
      'First name,Last name,Email,Address',
      `Zenobia,Quillfeather,zenobia@example.org,${address}`,
    );
  await importFile(admin, file('12 Wisteria Way'));
  await preview(admin, file('13 Wisteria Way'));
  await ok(friend.put(`/follows/${id}`));
  await storeBirthdayNotices(server.context);

  await ok(admin.patch(`/admin/users/${user.id}`, { role: 'admin' }));
  await ok(user.post('/admin/announcements', { title: 'Supper', body: 'At six.' }));
  await ok(user.patch(`/admin/people/${friend.personId}`, { version: 1, phone: '5550100' }));
  return { church, friend, user, personId: id, request: await ok(user.post('/deletion-requests')) };
}

test.each([
  ['completing their request', ({ church, request }) => approve(church.admin, request.id)],
  [
    'erasing their record',
    ({ church, personId }) => church.admin.delete(`/admin/people/${personId}`),
  ],
])("after %s, no table holds any of a person's details", async (_way, erase) => {
  const history = await richHistory();
  const { church, friend, user, personId } = history;
  const churchId = church.id;
  const { stamp } = await copyOf(friend);
  const logged = await server.db.actionLog.count({ where: { churchId } });
  expect(tablesOf(await rowsMatching(DETAILS))).toEqual([
    'AccessChange',
    'ActionLog',
    'Application',
    'ChangeRequest',
    'Family',
    'FormerValue',
    'ImportChange',
    'ImportPreview',
    'Milestone',
    'Notice',
    'Person',
    'User',
  ]);

  await ok(erase(history));
  expect(await rowsMatching(DETAILS)).toEqual([]);
  expect(tablesOf(await rowsMatching(new RegExp(`${user.id}|${personId}`)))).toEqual([
    'AccessChange',
    'ActionLog',
    'Erasure',
  ]);
  expect(await server.db.photo.count({ where: { churchId } })).toBe(0);
  expect(await server.db.erasure.findMany({ where: { churchId } })).toMatchObject([
    { userId: user.id, personId },
  ]);

  expect((await user.get('/sync')).status).toBe(401);
  expect(
    (await server.anonymous.post('/auth/refresh', { refreshToken: user.tokens.refreshToken }))
      .status,
  ).toBe(401);
  expect(await ok(friend.get(`/sync?since=${stamp}`))).toMatchObject({
    full: true,
    people: [{ id: friend.personId }],
  });
  expect(await inboxOf(church)).toEqual({
    applications: [],
    changeRequests: [],
    deletionRequests: [],
  });
  expect(await server.db.actionLog.count({ where: { churchId } })).toBe(logged + 1);
  expect(await entriesOf(church)).toContainEqual(
    expect.objectContaining({ label: 'Mel Member', after: { phone: '5550100' } }),
  );
});

test('a family stays, with its photo, while anyone is left in it, archived or not', async () => {
  const church = await server.church();
  const family = await ok(church.admin.post('/admin/families', { name: 'Ruiz' }));
  const { photoUrl } = await ok(putPhoto(church.admin, `families/${family.id}`));
  const ana = await church.addPerson({ familyId: family.id });
  await church.addPerson({ familyId: family.id, status: 'archived' });

  await ok(church.admin.delete(`/admin/people/${ana.id}`));
  expect((await copyOf(church.admin)).families).toEqual([{ ...family, photoUrl }]);
  expect((await entriesOf(church)).map(({ label }) => label)).toEqual(['Ruiz', 'Ruiz', null]);
});

test('asking twice for deletion gives the same open request, and erases nothing yet', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(member.post('/deletion-requests'))),
  );

  expect(first).toMatchObject({ userId: member.id, status: 'open' });
  expect(second).toEqual(first);
  expect((await inboxOf(church)).deletionRequests).toMatchObject([{ id: first.id }]);
  expect((await meOf(member)).deletionRequest).toEqual(first);
});

test('the deletion of an admin who has become the only one waits until there is another', async () => {
  const church = await server.church();
  const other = await church.addMember({ role: 'admin' });
  const { id } = await ok(church.admin.post('/deletion-requests'));
  await ok(church.admin.patch(`/admin/users/${other.id}`, { role: 'member' }));
  expect((await approve(church.admin, id)).body.code).toBe('last_admin');

  await church.addMember({ role: 'admin' });
  await ok(approve(church.admin, id));
  expect((await church.admin.get('/me')).status).toBe(401);
});

test("a user with no church is erased at once, from every church's Inbox and log", async () => {
  const [first, second] = [await server.church(), await server.church()];
  const user = await signUp('octavius@example.org');
  await ok(reject(first.admin, (await apply(user, first, 'Octavius Brandywine')).id));
  await apply(user, second, 'Octavius Brandywine');
  const details = /Octavius|Brandywine/i;
  expect(tablesOf(await rowsMatching(details))).toEqual(['ActionLog', 'Application', 'User']);

  expect(await ok(user.post('/deletion-requests'))).toMatchObject({
    userId: user.id,
    status: 'done',
  });
  expect(await rowsMatching(details)).toEqual([]);
  expect((await user.get('/me')).status).toBe(401);
  expect(await server.db.erasure.count({ where: { userId: user.id, churchId: null } })).toBe(1);
});

test('an applicant who asks for deletion while being approved ends up erased or in the Inbox', async () => {
  const church = await server.church();
  for (let round = 0; round < 5; round++) {
    const user = await server.applicant();
    const { id } = await apply(user, church, `Racer${round} Swift`);
    const [approval, deletion] = await Promise.all([
      approve(church.admin, id),
      ok(user.post('/deletion-requests')),
    ]);
    const isKept = (await rowsMatching(new RegExp(`Racer${round}`))).length > 0;
    expect([
      [200, 'open', true],
      [404, 'done', false],
    ]).toContainEqual([approval.status, deletion.status, isKept]);
  }
});
