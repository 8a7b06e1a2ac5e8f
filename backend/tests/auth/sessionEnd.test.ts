import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/durations';
import { startTestServer } from '../support/server';

const server = await startTestServer();

test.each([
  ['suspended', (admin, { id }) => admin.patch(`/admin/users/${id}`, { status: 'suspended' })],
  ['suspended', (admin, { personId }) => admin.post(`/admin/people/${personId}/archive`)],
  ['erased', (admin, { personId }) => admin.delete(`/admin/people/${personId}`)],
  ['revoked', (admin, { id }) => admin.delete(`/admin/users/${id}/sessions`)],
  ['expired', () => server.passTime(90 * DAY_MS)],
])('a device is told that its session was %s (%#)', async (reason, end) => {
  const church = await server.church();
  const member = await church.addMember();
  await end(church.admin, member);
  const { refreshToken } = member.tokens;
  expect(await server.anonymous.post('/auth/refresh', { refreshToken })).toMatchObject({
    status: 401,
    body: { code: 'signed_out', reason, message: expect.stringContaining('signed out') },
  });
  const kept = JSON.stringify(await server.db.endedSession.findMany());
  for (const detail of [member.id, member.email, refreshToken]) expect(kept).not.toContain(detail);
});
