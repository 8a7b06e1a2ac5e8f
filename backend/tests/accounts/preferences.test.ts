import { expect, test } from 'vitest';
import { DEVICES_PER_USER } from '../../src/services/accounts/devices';
import { startTestServer } from '../support/server';

const server = await startTestServer();

test('a preference changes alone, and reaches the next sync', async () => {
  const member = await (await server.church()).addMember();
  const { stamp } = (await member.get('/sync')).body;
  const expected = {
    language: 'en',
    birthdayAlerts: false,
    announcementAlerts: true,
    announcementEmails: true,
    requestEmails: true,
  };
  expect((await member.patch('/me', { birthdayAlerts: false })).body).toEqual(expected);
  expect((await member.get(`/sync?since=${stamp}`)).body.viewer.preferences).toEqual(expected);
});

test('nothing but preferences can be changed through /me', async () => {
  const member = await (await server.church()).addMember();
  const { status, body } = await member.patch('/me', { role: 'admin', language: 'fr' });
  expect([status, Object.keys(body.fields).sort()]).toEqual([400, ['language', 'role']]);
  expect((await member.get('/me')).body.user).toMatchObject({ role: 'member', language: 'en' });
});

test('a device belongs to whoever registered it last', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const device = { token: 'a'.repeat(64), platform: 'ios' };
  for (const user of [church.admin, member, member])
    expect((await user.post('/devices', device)).status).toBe(204);
  expect(await server.db.deviceToken.findMany({ where: { token: device.token } })).toEqual([
    { ...device, userId: member.id },
  ]);
});

test('a user keeps a limited number of devices, the newest among them', async () => {
  const member = await (await server.church()).addMember();
  const tokens = Array.from(
    { length: DEVICES_PER_USER + 2 },
    (_, at) => `installation-number-${at}`,
  );
  for (const token of tokens) await member.post('/devices', { token, platform: 'web' });
  const kept = await server.db.deviceToken.findMany({ where: { userId: member.id } });
  expect(kept).toHaveLength(DEVICES_PER_USER);
  expect(kept.map(({ token }) => token)).toContain(tokens.at(-1));
});
