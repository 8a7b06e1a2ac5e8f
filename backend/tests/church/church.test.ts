import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();

test('a new name and time zone reach members at their next sync, and are logged', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const { stamp } = (await member.get('/sync')).body;

  const details = { name: 'St Brigid', timeZone: 'Asia/Kolkata' };
  expect((await church.admin.patch('/admin/church', details)).body).toEqual({
    ...details,
    id: church.id,
    joinCode: church.joinCode,
  });
  await church.admin.patch('/admin/church', details);

  expect((await member.get(`/sync?since=${stamp}`)).body.viewer.church).toMatchObject({
    ...details,
    utcOffsetMinutes: 330,
  });
  expect((await church.admin.get('/admin/log')).body.entries).toMatchObject([
    { entity: 'church', before: { name: 'Grace Church' }, after: details },
  ]);
});

test('an unknown zone, a blank name and a chosen join code are refused by field', async () => {
  const { admin } = await server.church();
  const wrong = { name: ' ', timeZone: 'Mars/Olympus', joinCode: 'AAAAAA' };
  const { status, body } = await admin.patch('/admin/church', wrong);
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual(['joinCode', 'name', 'timeZone']);
});

test('renewing the join code replaces the old one', async () => {
  const church = await server.church();
  const { joinCode } = (await church.admin.post('/admin/church/join-code')).body;
  expect(joinCode).toMatch(/^[A-Z\d]{6}$/);
  expect(joinCode).not.toBe(church.joinCode);
  expect((await church.admin.get('/me')).body.church.joinCode).toBe(joinCode);
});
