import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { approve, inboxOf, logOf, meOf, reject } from './support';

const server = await startTestServer();

const apply = (user, joinCode, details = {}, headers?) =>
  user.post('/applications', { joinCode, name: 'Ana Ruiz', phone: '5550100', ...details }, headers);

async function applied(details?, settings?) {
  const church = await server.church(settings);
  const user = await server.applicant();
  const { body } = await apply(user, church.joinCode, details);
  return { church, user, id: body.id };
}

test('acceptance check 4: an application is pending in the Inbox, and approval opens the directory', async () => {
  const church = await server.church();
  const user = await server.applicant();
  const { status, body } = await apply(user, church.joinCode, { message: 'New in town' });
  expect([status, body.status]).toEqual([200, 'pending']);
  expect((await user.get('/sync')).status).toBe(403);
  expect(await meOf(user)).toMatchObject({ church: null, application: { status: 'pending' } });
  expect((await inboxOf(church)).applications).toMatchObject([
    { id: body.id, name: 'Ana Ruiz', email: user.email, message: 'New in town' },
  ]);

  expect((await approve(church.admin, body.id)).body).toMatchObject({
    id: body.id,
    status: 'approved',
  });
  expect((await user.get('/sync')).body.people).toMatchObject([
    { firstName: 'Ana', lastName: 'Ruiz', phone: '5550100', email: user.email },
  ]);
  expect((await meOf(user)).user).toMatchObject({ status: 'active', role: 'member' });
  expect((await inboxOf(church)).applications).toEqual([]);
  expect(await logOf(server, church)).toMatchObject([{ action: 'approve', entity: 'application' }]);
});

test('an application moves the stamp, which is how an admin’s device hears of it', async () => {
  const church = await server.church();
  const stamp = async () => (await church.admin.get('/sync')).body.stamp;
  const before = await stamp();
  await apply(await server.applicant(), church.joinCode);
  expect(await stamp()).not.toBe(before);
});

test('a join code ignores case, spaces and dashes', async () => {
  const { joinCode } = await server.church();
  const typed = ` ${joinCode.slice(0, 3)}-${joinCode.slice(3)} `.toLowerCase();
  expect((await apply(await server.applicant(), typed)).status).toBe(200);
});

test('each bad field is named', async () => {
  const { body } = await apply(await server.applicant(), 'ABC', {
    name: ' ',
    phone: '12',
    message: 'x'.repeat(501),
  });
  expect(Object.keys(body.fields)).toEqual(['joinCode', 'name', 'phone', 'message']);
});

test('ten misses, even sent together, hold back that user alone for an hour', async () => {
  const { joinCode } = await server.church();
  const user = await server.applicant();
  const misses = await Promise.all(Array.from({ length: 13 }, () => apply(user, 'ZZZZZZ')));
  expect(misses.filter(({ body }) => body.code === 'unknown_join_code')).toHaveLength(10);
  expect((await apply(user, joinCode)).status).toBe(429);
  expect((await apply(await server.applicant(), joinCode)).status).toBe(200);
  server.passTime(3_600_001);
  expect((await apply(user, joinCode)).status).toBe(200);
});

test('erasing one’s own account does not reset the misses', async () => {
  const user = await server.applicant();
  for (let miss = 0; miss < 10; miss++) await apply(user, 'ZZZZZZ');
  expect((await user.post('/deletion-requests')).body.status).toBe('done');
  const anew = await server.signIn(await server.db.user.create({ data: { email: user.email } }));
  expect((await apply(anew, 'ZZZZZZ')).status).toBe(429);
});

test('a right code is not counted as a miss', async () => {
  const { church, user } = await applied();
  for (let repeat = 0; repeat < 11; repeat++)
    expect((await apply(user, church.joinCode)).body.code).toBe('application_pending');
});

test('a user who applies to two churches at once gets one application', async () => {
  const churches = [await server.church(), await server.church()];
  const user = await server.applicant();
  const replies = await Promise.all(churches.map(({ joinCode }) => apply(user, joinCode)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a member cannot apply', async () => {
  const member = await (await server.church()).addMember();
  expect((await apply(member, (await server.church()).joinCode)).body.code).toBe('already_joined');
});

test('a repeated key gets the same application, also after its approval', async () => {
  const church = await server.church();
  const user = await server.applicant();
  const send = (from = user) => apply(from, church.joinCode, {}, { 'idempotency-key': 'k1' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  await approve(church.admin, first.body.id);
  expect((await send()).body).toMatchObject({ id: first.body.id, status: 'approved' });
  expect((await send(await server.applicant())).body.id).not.toBe(first.body.id);
});

test('a rejection needs a reason, which the applicant sees before applying again', async () => {
  const { church, user, id } = await applied();
  expect((await reject(church.admin, id, '  ')).body.fields).toHaveProperty('reason');
  await reject(church.admin, id, 'We have not met yet.');
  expect((await meOf(user)).application).toMatchObject({
    status: 'rejected',
    reason: 'We have not met yet.',
    decidedBy: church.admin.id,
  });
  expect((await user.get('/sync')).status).toBe(403);
  await apply(user, church.joinCode);
  expect((await meOf(user)).application.status).toBe('pending');
});

test('a created person has the confirmed name, and joins on the church’s today', async () => {
  const { church, user, id } = await applied({}, { timeZone: 'Pacific/Auckland' });
  await approve(church.admin, id, { firstName: 'Ana María', lastName: 'Ruiz López' });
  expect((await meOf(user)).person).toMatchObject({
    firstName: 'Ana María',
    lastName: 'Ruiz López',
    joinDate: '2027-01-07',
  });
});

test.each([
  ['Mary Ann Smith', 'Mary Ann', 'Smith'],
  ['Juan de la Cruz', 'Juan', 'de la Cruz'],
  ['Van Morrison', 'Van', 'Morrison'],
  ['Martin King, Jr.', 'Martin', 'King Jr.'],
  ['王小明', '小明', '王'],
  ['김 민준', '민준', '김'],
  ['Sukarno', 'Sukarno', '-'],
  [',', '-', '-'],
  [`${'a'.repeat(60)} B`, 'a'.repeat(50), 'B'],
])('approving %s with an empty body splits the name', async (name, firstName, lastName) => {
  const { church, user, id } = await applied({ name });
  await approve(church.admin, id);
  expect((await meOf(user)).person).toMatchObject({ firstName, lastName });
});

test('linking overwrites nothing', async () => {
  const { church, user, id } = await applied();
  const known = await church.addPerson({ firstName: 'Anita', phone: '5550999' });
  await approve(church.admin, id, { personId: known.id });
  expect((await meOf(user)).person.id).toBe(known.id);
  expect(await server.db.person.findMany({ where: { churchId: church.id } })).toEqual([known]);
});

test('a person who is taken, archived or of another church cannot be linked', async () => {
  const { church, id } = await applied();
  const refusalFor = async (person) =>
    (await approve(church.admin, id, { personId: person.id })).body.code;
  expect(await refusalFor((await church.addMember()).person)).toBe('link_taken');
  expect(await refusalFor(await church.addPerson({ status: 'archived' }))).toBe('link_archived');
  expect(await refusalFor(await (await server.church()).addPerson())).toBe('not_found');
  expect((await inboxOf(church)).applications).toHaveLength(1);
});

test('two admins approving at once create one person, and the loser is told', async () => {
  const { church, id } = await applied();
  const admins = [church.admin, await church.addMember({ role: 'admin' })];
  const replies = await Promise.all(admins.map((admin) => approve(admin, id)));
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'already_decided',
    'approved',
  ]);
  expect(await server.db.person.count({ where: { churchId: church.id, lastName: 'Ruiz' } })).toBe(
    1,
  );
});

test('neither a member nor another church’s admin can see or decide an application', async () => {
  const { church, id } = await applied();
  const [member, other] = [await church.addMember(), await server.church()];
  expect((await member.get('/admin/inbox')).status).toBe(403);
  expect((await approve(member, id)).status).toBe(403);
  expect((await inboxOf(other)).applications).toEqual([]);
  expect((await approve(other.admin, id)).status).toBe(404);
  expect((await reject(other.admin, id)).status).toBe(404);
});
