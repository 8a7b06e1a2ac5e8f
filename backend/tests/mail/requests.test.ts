import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/durations';
import { queueRequestReminders } from '../../src/services/mail/requestReminders';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';

const server = await startMailingServer();
const { smtp, sendMail } = server;

async function applyTo({ joinCode }, headers?) {
  const applicant = await server.signInByMail(newEmail(), headers);
  const details = { joinCode, name: 'Al Ng', phone: '5550100' };
  const { id } = (await applicant.post('/applications', details)).body;
  return { ...applicant, id, decisions: () => smtp.mailsTo(applicant.me.user.email).slice(1) };
}

test('an applicant is mailed the decision once, in their language, with the reason', async () => {
  const church = await server.church();
  const [welcome, refused] = [
    await applyTo(church),
    await applyTo(church, { 'accept-language': 'es' }),
  ];
  await church.admin.post(`/admin/requests/${welcome.id}/approve`, {});
  await church.admin.post(`/admin/requests/${refused.id}/reject`, { reason: 'Ven a vernos' });
  await sendMail();
  await sendMail();
  expect(welcome.decisions()).toEqual([
    expect.stringMatching(/Grace Church has approved[^]*http:\/\/localhost:3000/),
  ]);
  expect(refused.decisions()).toEqual([expect.stringMatching(/no fue aprobada[^]*Ven a vernos/)]);
});

test('an applicant who erases their account before the decision goes out gets nothing', async () => {
  const church = await server.church();
  const applicant = await applyTo(church);
  await church.admin.post(`/admin/requests/${applicant.id}/reject`, { reason: 'No' });
  await applicant.post('/deletion-requests');
  await sendMail();
  expect(applicant.decisions()).toEqual([]);
});

test('admins hear of waiting requests once a day at most, unless they turn that off', async () => {
  const church = await server.church();
  const [unwilling, member] = [await church.addMember({ role: 'admin' }), await church.addMember()];
  await unwilling.patch('/me', { requestEmails: false });
  expect((await unwilling.get('/sync')).body.viewer.preferences.requestEmails).toBe(false);
  async function mailsAfter(hours) {
    server.passTime(hours * HOUR_MS);
    await Promise.all([1, 2].map(() => queueRequestReminders(server.context)));
    await sendMail();
    return smtp.mailsTo(church.admin.email).length;
  }
  expect(await mailsAfter(0)).toBe(0);
  const { id } = await applyTo(church);
  expect([await mailsAfter(0), await mailsAfter(23), await mailsAfter(1)]).toEqual([1, 1, 2]);
  expect(smtp.mailsTo(church.admin.email)[0]).toContain('Requests waiting at Grace Church: 1');
  await church.admin.post(`/admin/requests/${id}/approve`, {});
  expect(await mailsAfter(48)).toBe(2);
  expect([unwilling, member].flatMap(({ email }) => smtp.mailsTo(email))).toEqual([]);
});
