import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { approve, formOf, inboxOf, meOf, picture } from './support';

const server = await startTestServer();
const photo = await picture().jpeg().toBuffer();

async function waitingRequest() {
  const church = await server.church();
  const ana = await church.addMember();
  const { body } = await ana.post('/photos', formOf({ photo }), { 'idempotency-key': 'k1' });
  return { church, ana, id: body.id };
}

const isWaiting = async (user) => (await user.get('/sync')).body.hasWaitingRequest;

test.each(['id', 'key'])(
  'a request withdrawn by its %s leaves the Inbox, with its photo',
  async (by) => {
    const { church, ana, id } = await waitingRequest();
    expect(await isWaiting(ana)).toBe(true);
    expect((await ana.delete(`/change-requests/${by === 'id' ? id : 'k1'}`)).status).toBe(204);
    expect(await isWaiting(ana)).toBe(false);
    expect((await inboxOf(church)).changeRequests).toEqual([]);
    expect(await server.db.photo.count({ where: { churchId: church.id } })).toBe(0);
    expect((await approve(church.admin, id)).status).toBe(404);
    expect((await ana.post('/photos', formOf({ photo }))).status).toBe(200);
  },
);

test('nobody withdraws another’s request, or one that was answered', async () => {
  const { church, ana, id } = await waitingRequest();
  for (const name of [id, 'k1'])
    expect((await church.admin.delete(`/change-requests/${name}`)).status).toBe(404);
  await approve(church.admin, id);
  expect((await ana.delete(`/change-requests/${id}`)).body.code).toBe('request_answered');
  expect((await meOf(ana)).lastDecidedRequest.status).toBe('approved');
});

test('a withdrawn deletion request can no longer be approved', async () => {
  const church = await server.church();
  const [ana, ben] = [await church.addMember(), await church.addMember()];
  const { id } = (await ana.post('/deletion-requests')).body;
  await ben.post('/deletion-requests');
  expect((await ana.delete('/deletion-requests')).status).toBe(204);
  expect((await approve(church.admin, id)).status).toBe(404);
  expect((await inboxOf(church)).deletionRequests).toMatchObject([{ userId: ben.id }]);
});

test('the only admin is told to appoint another before asking for deletion', async () => {
  const church = await server.church();
  expect((await church.admin.post('/deletion-requests')).body.code).toBe('only_admin_deletion');
  await church.addMember({ role: 'admin' });
  expect((await church.admin.post('/deletion-requests')).body.status).toBe('open');
});
