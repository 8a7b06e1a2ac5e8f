import { expect, test } from 'vitest';
import { startMailingServer } from '../support/mailingServer';
import { START } from '../support/server';
import { addGroup, noticesOf, runJob } from './support';

const server = await startMailingServer();
const { db, context, smtp, sendMail, mailed } = server;

const lunch = { title: 'Lunch', body: 'Bring a dish.' };
const announce = async (church, values = {}, headers = {}) =>
  (await church.admin.post('/admin/announcements', { ...lunch, ...values }, headers)).body;
const emailsOf = (...users) => users.map(({ email }) => email).sort();

test('acceptance check 11: only the group’s members receive an announcement, and it shows sent', async () => {
  const church = await server.church();
  const [singer, other] = [await church.addMember(), await church.addMember()];
  const archived = await church.addPerson({ firstName: 'Gone' });
  const choir = await addGroup(church, [singer.person, await church.addPerson(), archived]);
  await db.person.update({ where: { id: archived.id }, data: { status: 'archived' } });

  const reach = { recipients: 1, withoutAccount: 1, suspended: 0 };
  expect((await church.admin.get(`/admin/announcements/reach?groupId=${choir.id}`)).body).toEqual(
    reach,
  );
  const sent = await announce(church, { groupId: choir.id });
  expect(sent).toMatchObject({
    ...lunch,
    ...reach,
    deliveryStatus: 'sent',
    groupName: 'Choir',
    sentBy: church.admin.id,
    sentAt: START,
    mail: { waiting: 1, failed: 0 },
  });
  expect((await church.admin.get('/admin/announcements')).body).toEqual({
    announcements: [sent],
    mailIsSetUp: true,
    mailHoldUp: null,
  });
  expect(await noticesOf(singer)).toMatchObject([{ ...lunch, kind: 'announcement' }]);
  expect([await noticesOf(other), await noticesOf(church.admin)]).toEqual([[], []]);

  await sendMail();
  await sendMail();
  expect(mailed()).toEqual([singer.email]);
  expect(smtp.mails[0].raw).toMatch(
    /^Subject: Grace Church: Lunch\r$[^]*^Bring a dish\.[^]*January 6, 2027/m,
  );
  expect(await db.actionLog.findMany({ where: { entityId: sent.id } })).toMatchObject([
    { action: 'send', entity: 'announcement', after: { ...lunch, group: 'Choir' } },
  ]);
});

test('"everyone" is this church’s active users, and mail goes to those who want it, in their language', async () => {
  const church = await server.church();
  const [spanish, noMail, suspended] = [
    await church.addMember(),
    await church.addMember(),
    await church.addMember(),
  ];
  const foreign = await server.church();
  await spanish.patch('/me', { language: 'es' });
  await noMail.patch('/me', { announcementEmails: false });
  await church.admin.patch(`/admin/users/${suspended.id}`, { status: 'suspended' });

  expect(await announce(church)).toMatchObject({ recipients: 3, withoutAccount: 0, suspended: 1 });
  await sendMail();
  expect(await noticesOf(noMail)).toHaveLength(1);
  expect(await noticesOf(foreign.admin)).toEqual([]);
  expect((await foreign.admin.get('/admin/announcements')).body.announcements).toEqual([]);
  expect(mailed()).toEqual(emailsOf(church.admin, spanish));
  expect(smtp.mails.find(({ to }) => to[0] === spanish.email).raw).toContain('6 de enero de 2027');
});

test('an announcement that reaches no one has failed, with the reason', async () => {
  const church = await server.church();
  const choir = await addGroup(church, [await church.addPerson()]);
  expect(await announce(church, { groupId: choir.id })).toMatchObject({
    deliveryStatus: 'failed',
    failureReason: 'no_recipients',
    withoutAccount: 1,
  });
});

test('a repeated call announces once, unless its words have changed', async () => {
  const church = await server.church();
  const key = { 'idempotency-key': 'first-try' };
  const [first, second] = await Promise.all([announce(church, {}, key), announce(church, {}, key)]);
  expect(second).toEqual(first);
  expect(await db.actionLog.count({ where: { entityId: first.id } })).toBe(1);
  await announce(church, { title: 'Supper' }, key);
  expect((await noticesOf(church.admin)).map(({ title }) => title)).toEqual(['Supper', 'Lunch']);
});

test('what a crash left queued is delivered once, and never widens when its group has gone', async () => {
  const church = await server.church();
  const queued = { ...lunch, churchId: church.id };
  await db.announcement.createMany({
    data: [
      { ...queued, sentAt: START },
      { ...queued, sentAt: new Date(0), groupId: 'removed', groupName: 'Choir' },
    ],
  });
  await Promise.all([1, 2].map(() => runJob('queued announcements', context)));
  expect(await noticesOf(church.admin)).toHaveLength(1);
  expect((await church.admin.get('/admin/announcements')).body.announcements).toMatchObject([
    { deliveryStatus: 'sent' },
    { deliveryStatus: 'failed', failureReason: 'group_removed' },
  ]);
});

test('bad words and another church’s group are refused, and nothing is stored', async () => {
  const church = await server.church();
  const foreign = await addGroup(await server.church(), []);
  expect((await announce(church, { title: 'x'.repeat(81), body: ' \n' })).fields).toEqual({
    title: 'This is too long. Please shorten it.',
    body: 'Please fill this in.',
  });
  expect((await announce(church, { groupId: '' })).code).toBe('invalid');
  expect((await announce(church, { groupId: foreign.id })).code).toBe('not_found');
  expect((await church.admin.get(`/admin/announcements/reach?groupId=${foreign.id}`)).status).toBe(
    404,
  );
  expect(await db.announcement.count({ where: { churchId: church.id } })).toBe(0);
  expect(
    (await announce(church, { title: '🎉'.repeat(80), body: '🎉'.repeat(500) })).deliveryStatus,
  ).toBe('sent');
});

test('an admin’s words stay text in the mail', async () => {
  const church = await server.church();
  await announce(church, { title: 'Hi\r\nBcc: x@example.org', body: '{{church}} <b>$&</b>' });
  await sendMail();
  expect(mailed()).toEqual([church.admin.email]);
  expect(smtp.mails[0].raw).not.toMatch(/^Bcc:/m);
  expect(smtp.mails[0].raw).toMatch(/text\/plain[^]*^\{\{church\}\} <b>\$&<\/b>/m);
});

test('mail that waited is not sent to someone who has since turned it off or been suspended', async () => {
  const church = await server.church();
  const [unwilling, suspended] = [await church.addMember(), await church.addMember()];
  await announce(church);
  await unwilling.patch('/me', { announcementEmails: false });
  await church.admin.patch(`/admin/users/${suspended.id}`, { status: 'suspended' });
  await sendMail();
  expect(mailed()).toEqual([church.admin.email]);
  expect(await db.queuedMail.count()).toBe(0);
});
