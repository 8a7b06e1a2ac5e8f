import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { outboxFolder } from '../../src/mailer';
import { runJob } from '../notices/support';
import { newEmail, startTestServer } from '../support/server';

const server = await startTestServer();

test('an erased address leaves the outbox, and the mail of others stays', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const listed = await church.addPerson({ email: `${'long'.repeat(15)}.${newEmail()}` });
  await church.admin.post('/admin/invitations', { personIds: [listed.id] });
  await church.admin.post('/admin/announcements', { title: 'Lunch', body: 'At noon' });
  await runJob('queued mail', server.context);
  await server.anonymous.post('/auth/otp/request', { email: member.email });
  const folder = outboxFolder(server.context.config);
  const outbox = () => readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
  expect(outbox()).toHaveLength(4);

  // Files carry the real time.
  server.setTime(Date.now() + 2000);
  const admin = await server.signIn(church.admin);
  for (const id of [member.personId, listed.id]) await admin.delete(`/admin/people/${id}`);
  await runJob('outbox after erasures', server.context);
  expect(outbox()).toEqual([expect.stringContaining(admin.email)]);
});
