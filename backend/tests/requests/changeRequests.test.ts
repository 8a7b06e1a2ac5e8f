import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { approve, inboxOf, logOf, meOf, reject } from './support';

const server = await startTestServer();

const request = (member, changes, headers?) =>
  member.post('/change-requests', { changes, baseVersion: member.person.version }, headers);

async function churchWithAna(values = {}) {
  const church = await server.church();
  const ana = await church.addMember({
    firstName: 'Ana',
    lastName: 'Ruiz',
    phone: '5550100',
    ...values,
  });
  const edit = async (changes) => {
    const { id, version } = (await meOf(ana)).person;
    return (await church.admin.patch(`/admin/people/${id}`, { ...changes, version })).body;
  };
  return { church, ana, edit };
}

test('a request changes nothing until approval applies it, raises the version and is logged', async () => {
  const { church, ana } = await churchWithAna({ address: '1 Elm St' });
  const { stamp } = (await ana.get('/sync')).body;
  const { body } = await request(ana, { firstName: 'Ana', phone: '555 0199', address: '' });
  expect(body.changes).toEqual({ phone: '555 0199', address: null });
  expect(await meOf(ana)).toMatchObject({ person: { phone: '5550100' }, pendingRequest: body });
  expect((await inboxOf(church)).changeRequests).toMatchObject([
    { id: body.id, person: { phone: '5550100', address: '1 Elm St' } },
  ]);

  await approve(church.admin, body.id);
  expect(await meOf(ana)).toMatchObject({
    person: { phone: '555 0199', address: null, version: 2 },
    pendingRequest: null,
    lastDecidedRequest: { status: 'approved', decidedBy: church.admin.id },
  });
  expect((await ana.get(`/sync?since=${stamp}`)).body.people).toMatchObject([{ version: 2 }]);
  expect(await logOf(server, church)).toMatchObject([
    { action: 'approve', before: { phone: '5550100' }, after: { phone: '555 0199' } },
  ]);
});

test('acceptance check 5: a second request is blocked with a message', async () => {
  const { ana } = await churchWithAna();
  const replies = await Promise.all(['5550101', '5550102'].map((phone) => request(ana, { phone })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(replies.find(({ status }) => status === 409).body.message).toMatch(
    /already have a request/,
  );
});

test('acceptance check 6: approving after an admin’s edit marks the request stale and changes nothing', async () => {
  const { church, ana, edit } = await churchWithAna();
  const { id } = (await request(ana, { phone: '5550199' })).body;
  const edited = await edit({ phone: '5550155' });

  expect(await approve(church.admin, id)).toMatchObject({ status: 409, body: { code: 'stale' } });
  expect((await meOf(ana)).person).toEqual(edited);
  expect((await inboxOf(church)).changeRequests).toMatchObject([
    { id, status: 'stale', person: { phone: '5550155' } },
  ]);
  expect((await request(ana, { phone: '5550177' })).body.code).toBe('request_pending');
});

test('a stale request is approved only by naming the current version', async () => {
  const { church, ana, edit } = await churchWithAna();
  const { id } = (await request(ana, { phone: '5550199' })).body;
  const seen = await edit({ firstName: 'Anita' });
  await approve(church.admin, id);
  expect((await approve(church.admin, id)).body.code).toBe('stale');
  const current = await edit({ lastName: 'Paz' });
  expect((await approve(church.admin, id, { version: seen.version })).body.code).toBe('stale');

  await approve(church.admin, id, { version: current.version });
  expect((await meOf(ana)).person).toMatchObject({ lastName: 'Paz', phone: '5550199', version: 4 });
  const actions = (await logOf(server, church)).map(({ action }) => action);
  expect(actions).toEqual(['update', 'mark_stale', 'update', 'approve']);
});

test('a rejection shows its reason and leaves room for the next request', async () => {
  const { church, ana } = await churchWithAna();
  await reject(church.admin, (await request(ana, { phone: '5550199' })).body.id, 'A typo?');
  await request(ana, { phone: '5550188' });
  expect(await meOf(ana)).toMatchObject({
    person: { phone: '5550100', version: 1 },
    pendingRequest: { changes: { phone: '5550188' } },
    lastDecidedRequest: { status: 'rejected', reason: 'A typo?' },
  });
});

test('of an approval and a rejection at once, one holds whole and the other is told', async () => {
  const { church, ana } = await churchWithAna();
  const other = await church.addMember({ role: 'admin' });
  const { id } = (await request(ana, { phone: '5550199' })).body;
  const [approval, rejection] = await Promise.all([approve(church.admin, id), reject(other, id)]);
  const isApproved = approval.status === 200;
  expect((isApproved ? rejection : approval).body.code).toBe('already_decided');
  expect((await meOf(ana)).person.phone).toBe(isApproved ? '5550199' : '5550100');
  expect(await logOf(server, church)).toHaveLength(1);
});

test('a repeated key gets the same request, also after its decision', async () => {
  const { church, ana } = await churchWithAna();
  const send = () => request(ana, { phone: '5550199' }, { 'idempotency-key': 'k1' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  await reject(church.admin, first.body.id);
  expect((await send()).body).toMatchObject({ id: first.body.id, status: 'rejected' });
  expect((await inboxOf(church)).changeRequests).toEqual([]);
});

test.each([
  ['1950-04-23', '--05-01', '1950-05-01'],
  ['1950-04-23', '1951-04-23', '1951-04-23'],
  ['1952-04-23', '--02-29', '1952-02-29'],
  ['1950-04-23', '--02-29', '--02-29'],
  [null, '--05-01', '--05-01'],
  ['1950-04-23', null, null],
])('the birthday %s, edited to %s, becomes %s', async (birthday, edited, expected) => {
  const { church, ana } = await churchWithAna({ birthday });
  await approve(church.admin, (await request(ana, { birthday: edited })).body.id);
  expect((await meOf(ana)).person.birthday).toBe(expected);
});

test.each([
  [{ birthYear: null }, '--04-23'],
  [{ birthYear: null, birthday: '--04-23' }, '--04-23'],
  [{ birthYear: null, birthday: '--05-01' }, '--05-01'],
  [{ birthYear: null, birthday: null }, null],
])('%o removes the year', async (changes, expected) => {
  const { church, ana } = await churchWithAna({ birthday: '1950-04-23' });
  await approve(church.admin, (await request(ana, changes)).body.id);
  expect((await meOf(ana)).person.birthday).toBe(expected);
});

test.each([
  { phone: '12' },
  { email: 'ana@' },
  { firstName: '' },
  { lastName: 'x'.repeat(51) },
  { baptismDate: '2027-01-07' },
  { birthday: '--12-01' },
  { status: 'archived' },
  { familyId: 'other' },
  { photoUrl: '/photos/other' },
])('%o is refused, with the field named', async (changes) => {
  const { ana } = await churchWithAna({ birthday: '2027-01-02' });
  const { status, body } = await request(ana, changes);
  expect(status).toBe(400);
  expect(Object.keys(body.fields)).toEqual([`changes.${Object.keys(changes)[0]}`]);
});

test('a planned anniversary may be in the future', async () => {
  const { ana } = await churchWithAna();
  expect((await request(ana, { anniversary: '2028-06-01' })).status).toBe(200);
});

test('a request that changes nothing, or comes from a user with no person, is refused', async () => {
  const { church, ana } = await churchWithAna({ birthday: '1950-04-23' });
  const unchanged = await request(ana, { phone: '5550100', birthday: '--04-23' });
  expect(unchanged.body.code).toBe('nothing_to_change');
  const body = { changes: { phone: '5550199' }, baseVersion: 1 };
  expect((await church.admin.post('/change-requests', body)).body.code).toBe('no_own_record');
});

test('another church’s admin cannot see or decide a request', async () => {
  const { ana } = await churchWithAna();
  const { id } = (await request(ana, { phone: '5550199' })).body;
  const other = await server.church();
  expect((await inboxOf(other)).changeRequests).toEqual([]);
  expect((await approve(other.admin, id)).status).toBe(404);
});

test('approving a deletion request erases its member, and their decided requests in the log', async () => {
  const { church, ana } = await churchWithAna();
  await approve(church.admin, (await request(ana, { phone: '5550199' })).body.id);
  await reject(church.admin, (await ana.post('/deletion-requests')).body.id, 'Sure, Ana?');
  const { id } = (await ana.post('/deletion-requests')).body;
  expect((await inboxOf(church)).deletionRequests).toMatchObject([
    { id, name: 'Ana Ruiz', email: ana.email },
  ]);

  expect((await approve(church.admin, id)).body.status).toBe('done');
  expect((await approve(church.admin, id)).body.code).toBe('already_decided');
  expect((await ana.get('/me')).status).toBe(401);
  expect(await logOf(server, church)).toMatchObject(
    ['approve', 'reject', 'erase'].map((action) => ({ action, label: null, after: null })),
  );
});

test('a declined deletion request tells its member why', async () => {
  const { church, ana } = await churchWithAna();
  await reject(church.admin, (await ana.post('/deletion-requests')).body.id, 'Sent by mistake.');
  expect((await ana.get('/sync')).body.notices).toMatchObject([{ body: 'Sent by mistake.' }]);
  expect((await meOf(ana)).deletionRequest).toBeNull();
  expect((await inboxOf(church)).deletionRequests).toEqual([]);
});
