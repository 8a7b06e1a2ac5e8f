import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/durations';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';

const server = await startMailingServer();
const { smtp, signInByMail, db } = server;

async function moveTo(member, email) {
  await server.askForCode(email);
  return member.put('/me/email', { email, code: smtp.codeFor(email) });
}
const beginMove = ({ admin }, { id }, email) =>
  admin.put(`/admin/users/${id}/new-email`, { email });

test('a member moves their account with a code sent to the new address, and the old one opens nothing', async () => {
  const church = await server.church();
  const member = await church.addMember();
  await db.socialIdentity.create({ data: { issuer: 'i', subject: 's', userId: member.id } });
  const email = newEmail();
  expect((await member.put('/me/email', { email, code: '123456' })).body.code).toBe('wrong_code');
  // They tried the new address first, and landed on Join.
  const astray = await signInByMail(email);
  await astray.post('/applications', { joinCode: church.joinCode, name: 'M M', phone: '5550100' });

  expect((await moveTo(member, email)).status).toBe(204);
  expect((await member.get('/me')).body.user.email).toBe(email);
  expect((await signInByMail(email)).me.user.id).toBe(member.id);
  expect((await signInByMail(member.email)).me.user.status).toBe('applicant');
  expect(await db.socialIdentity.count()).toBe(0);
  expect((await church.admin.get('/admin/inbox')).body.applications).toEqual([]);
  expect((await church.admin.get('/admin/log')).body.entries[0]).toMatchObject({
    actorUserId: member.id,
    before: { email: member.email },
    after: { email },
  });
});

test('an address that belongs to any church’s user cannot be taken', async () => {
  const [church, other] = [await server.church(), await server.church()];
  const member = await church.addMember();
  expect((await moveTo(member, other.admin.email)).body.code).toBe('already_in_church');
  expect((await beginMove(church, member, church.admin.email)).body.code).toBe('email_in_use');
  expect((await beginMove(church, member, other.admin.email)).status).toBe(204);
  expect((await signInByMail(other.admin.email)).me.user.id).toBe(other.admin.id);
  expect((await member.get('/me')).body.user.email).toBe(member.email);
});

test('an admin starts the move, and signing in at the new address finishes it', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const email = newEmail();
  await beginMove(church, member, email);
  await server.sendMail();
  expect(smtp.mailsTo(email)).toEqual([expect.stringContaining('confirm your new address')]);
  const listed = async () => (await church.admin.get('/admin/users')).body.users[1];
  expect(await listed()).toMatchObject({ email: member.email, newEmail: email });

  expect((await signInByMail(email)).me.user).toMatchObject({ id: member.id, status: 'active' });
  expect(await listed()).toMatchObject({ email, newEmail: null });
  expect((await member.get('/me')).status).toBe(401);
});

test.each([
  ['cancelled', ({ admin }, { id }) => admin.delete(`/admin/users/${id}/new-email`)],
  ['replaced', (church, member) => beginMove(church, member, newEmail())],
  ['a week old', () => server.passTime(7 * DAY_MS)],
])('a move that is %s opens nothing', async (_case, end) => {
  const church = await server.church();
  const member = await church.addMember();
  const email = newEmail();
  await beginMove(church, member, email);
  await end(church, member);
  expect((await signInByMail(email)).me.user.status).toBe('applicant');
});
