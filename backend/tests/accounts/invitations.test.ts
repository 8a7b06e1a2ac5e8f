import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/durations';
import { formWith } from '../everyRoute/support/furnishedChurch';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';
import { smtpError } from '../support/smtp';

const server = await startMailingServer();
const { smtp, signInByMail, sendMail } = server;

const invite = async ({ admin }, ...people) =>
  (await admin.post('/admin/invitations', { personIds: people.map(({ id }) => id) })).body;
async function statesOf({ admin }, ...people) {
  const listed = (await admin.get('/admin/invitations')).body.people;
  return people.map(({ id }) => listed.find(({ personId }) => personId === id)?.state);
}
const offersTo = async (user) => (await user.get('/invitations')).body.offers;

test('an invited person needs only their address and the code, and it is all logged', async () => {
  const church = await server.church();
  const ana = await church.addPerson({ email: newEmail() });
  expect(await invite(church, ana, ana)).toEqual({ invited: 1, skipped: 0 });
  expect(await invite(church, ana)).toEqual({ invited: 0, skipped: 1 });
  expect(await statesOf(church, ana)).toEqual(['mail_waiting']);
  await sendMail();
  expect(smtp.mailsTo(ana.email)).toEqual([
    expect.stringMatching(/^Subject: Grace Church invites[^]*localhost:3000[^]*te invita/m),
  ]);
  expect(await statesOf(church, ana)).toEqual(['invited']);

  const joined = await signInByMail(ana.email, { 'accept-language': 'es' });
  expect(joined.me).toMatchObject({
    user: { status: 'active', role: 'member', language: 'es' },
    person: { id: ana.id },
  });
  expect(await statesOf(church, ana)).toEqual(['joined']);
  expect((await church.admin.get('/admin/log')).body.entries).toMatchObject([
    { entity: 'invitation', action: 'accept', actorUserId: joined.me.user.id },
    { entity: 'invitation', action: 'create', label: 'Ana Ruiz', actorUserId: church.admin.id },
  ]);
  expect((await church.admin.delete(`/admin/invitations/${ana.id}`)).status).toBe(409);
});

test('a listed address grants nothing until it is invited', async () => {
  const church = await server.church();
  const ana = await church.addPerson({ email: newEmail() });
  const stranger = await signInByMail(ana.email);
  expect([stranger.me.user.status, await offersTo(stranger)]).toEqual(['applicant', []]);
  expect((await stranger.post(`/invitations/${ana.id}/accept`)).status).toBe(404);
});

test('a household with one address gets one mail, and its adults pick who they are', async () => {
  const church = await server.church();
  const { body: family } = await church.admin.post('/admin/families', { name: 'Ruiz' });
  const email = newEmail();
  const add = (firstName, birthday?) =>
    church.addPerson({ firstName, birthday, email, familyId: family.id });
  const [ana, luis, teen, unaged, grown] = [
    await add('Ana'),
    await add('Luis'),
    await add('Teo', '2009-01-07'),
    await add('Uma', '--05-01'),
    await add('Gil', '2009-01-06'),
  ];
  for (const { id } of [unaged, grown])
    await church.admin.put(`/admin/people/${ana.id}/relations/${id}`, { kind: 'child' });
  const everyone = [ana, luis, grown, teen, unaged, await church.addPerson()];
  expect(await invite(church, ...everyone)).toEqual({ invited: 3, skipped: 3 });
  await sendMail();
  expect(smtp.mails).toHaveLength(1);

  const user = await signInByMail(email);
  expect((await offersTo(user)).map(({ name }) => name)).toEqual([
    'Ana Ruiz',
    'Gil Ruiz',
    'Luis Ruiz',
  ]);
  const statuses = [];
  for (const { id } of [teen, luis, luis, ana])
    statuses.push((await user.post(`/invitations/${id}/accept`)).status);
  expect(statuses).toEqual([404, 204, 204, 404]);
  expect((await statesOf(church, ...everyone)).join(' ')).toBe(
    'email_taken joined email_taken child child no_email',
  );
});

const edit = (admin, { id }, changes) =>
  admin.patch(`/admin/people/${id}`, { version: 1, ...changes });

test.each([
  ['withdrawn', (admin, { id }) => admin.delete(`/admin/invitations/${id}`)],
  ['erased', (admin, { id }) => admin.delete(`/admin/people/${id}`)],
  ['given another address', (admin, ana) => edit(admin, ana, { email: newEmail() })],
  ['found to be a child', (admin, ana) => edit(admin, ana, { birthday: '2015-01-01' })],
  [
    'archived and restored',
    async (admin, { id }) => {
      await admin.post(`/admin/people/${id}/archive`);
      return admin.post(`/admin/people/${id}/restore`);
    },
  ],
  [
    'given another address by an import',
    async (admin, { id }) => {
      const file = `id,First name,Last name,Email\n${id},Ana,Ruiz,${newEmail()}`;
      const preview = await admin.post('/admin/import/preview', formWith('file', file));
      return admin.post('/admin/import/commit', { id: preview.body.id });
    },
  ],
])('someone %s is not mailed, and not let in', async (_case, change) => {
  const church = await server.church();
  const ana = await church.addPerson({ email: newEmail() });
  await invite(church, ana);
  expect((await change(church.admin, ana)).status).toBeLessThan(300);
  await sendMail();
  expect(smtp.mails).toEqual([]);
  const user = await signInByMail(ana.email);
  expect([user.me.user.status, await offersTo(user)]).toEqual(['applicant', []]);
});

test('an edit that keeps the address, and a spouse’s withdrawal, leave an invitation standing', async () => {
  const church = await server.church();
  const email = newEmail();
  const [ana, luis] = [await church.addPerson({ email }), await church.addPerson({ email })];
  await invite(church, ana, luis);
  await edit(church.admin, ana, { email, phone: '5550100' });
  await church.admin.delete(`/admin/invitations/${luis.id}`);
  await sendMail();
  expect(smtp.mails).toHaveLength(1);
  expect((await signInByMail(email)).me.person.id).toBe(ana.id);
});

test('a waiting applicant who is invited can accept, which closes their application', async () => {
  const church = await server.church();
  const applicant = await server.applicant();
  const { joinCode } = church;
  await applicant.post('/applications', { joinCode, name: 'Ana Ruiz', phone: '5550100' });
  const ana = await church.addPerson({ email: applicant.email });
  await invite(church, ana);
  await applicant.post(`/invitations/${ana.id}/accept`);
  expect((await applicant.get('/sync')).status).toBe(200);
  expect((await church.admin.get('/admin/inbox')).body.applications).toEqual([]);
});

test('an invitation neither readmits a suspended user nor takes one from another church', async () => {
  const [church, other] = [await server.church(), await server.church()];
  const suspended = await church.addMember();
  await church.admin.patch(`/admin/users/${suspended.id}`, { status: 'suspended', personId: null });
  const twin = await church.addPerson({ email: suspended.email });
  const foreign = await church.addPerson({ email: other.admin.email });
  expect(await invite(church, twin, foreign)).toEqual({ invited: 1, skipped: 1 });
  expect((await signInByMail(suspended.email)).tokens.code).toBe('suspended');
  expect((await signInByMail(other.admin.email)).me.church.id).toBe(other.id);
});

test('the office sees a mail that failed, and can send it again', async () => {
  const church = await server.church();
  const ana = await church.addPerson({ email: newEmail() });
  await invite(church, ana);
  smtp.onRecipient = () => Promise.reject(smtpError('550 No such user'));
  for (let tries = 0; tries < 3; tries++) {
    await expect(sendMail()).rejects.toThrow('not sent');
    server.passTime(DAY_MS);
  }
  expect(await statesOf(church, ana)).toEqual(['mail_failed']);
  smtp.onRecipient = null;
  await invite(church, ana);
  await sendMail();
  expect(await statesOf(church, ana)).toEqual(['invited']);
});
