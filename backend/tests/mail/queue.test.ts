import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations';
import { createMailer } from '../../src/mailer';
import { sendQueuedMail } from '../../src/services/mail/queue';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';
import { smtpError, startSmtp } from '../support/smtp';

const server = await startMailingServer({ MAIL_PER_DAY: '20', MAIL_PER_MINUTE: '8' });
const { context, smtp, sendMail, mailed } = server;

/** A church of `size` users that has just announced something. */
async function announcing(size) {
  const church = await server.church();
  const users = Array.from({ length: size - 1 }, () => ({
    email: newEmail(),
    churchId: church.id,
    status: 'active',
  }));
  await server.db.user.createMany({ data: users });
  await church.admin.post('/admin/announcements', { title: 'Lunch', body: 'At noon' });
  async function shown() {
    const { announcements, mailHoldUp } = (await church.admin.get('/admin/announcements')).body;
    return { ...announcements[0].mail, mailHoldUp };
  }
  return { emails: [church.admin, ...users].map(({ email }) => email).sort(), shown };
}

async function sendAfter(milliseconds) {
  server.passTime(milliseconds);
  await Promise.allSettled([sendMail()]);
}

test('mail is paced, stops at its share of the day, leaves room for codes, and goes on tomorrow', async () => {
  const { emails, shown } = await announcing(20);
  await sendMail();
  await sendMail();
  expect(await shown()).toEqual({ waiting: 12, failed: 0, mailHoldUp: null });
  await sendAfter(MINUTE_MS);
  await sendAfter(HOUR_MS);
  expect(await shown()).toEqual({ waiting: 6, failed: 0, mailHoldUp: 'budget' });
  expect(smtp.connections).toBeLessThanOrEqual(3);

  await sendAfter(DAY_MS);
  expect(mailed()).toEqual(emails);
  expect((await server.signInByMail(newEmail())).me.user.status).toBe('applicant');
});

test.each([
  '550 5.4.5 Daily user sending limit exceeded',
  '554 5.2.0 STOREDRV.Submission.Exception:SubmissionQuotaExceededException',
  '450 4.7.1 Error: too many messages',
])('"%s" pauses all mail for an hour and costs no one their mail', async (reply) => {
  const { emails, shown } = await announcing(3);
  let asked = 0;
  smtp.onRecipient = () => Promise.reject(smtpError(reply), asked++);
  for (let halfHours = 0; halfHours < 10; halfHours++) await sendAfter(30 * MINUTE_MS);
  expect(asked).toBe(5);
  expect(await shown()).toEqual({ waiting: 3, failed: 0, mailHoldUp: 'quota' });
  smtp.onRecipient = null;
  await sendAfter(HOUR_MS);
  expect(mailed()).toEqual(emails);
});

test.each(['550 5.1.1 No such user', '552 5.2.2 Mailbox over quota'])(
  '"%s" holds up no one else, and fails after three tries',
  async (reply) => {
    const { emails, shown } = await announcing(3);
    let asked = 0;
    smtp.onRecipient = (to) => to === emails[0] && Promise.reject(smtpError(reply), asked++);
    await expect(sendMail()).rejects.toThrow('not sent');
    expect(mailed()).toEqual(emails.slice(1));
    for (let day = 0; day < 4; day++) await sendAfter(DAY_MS);
    expect(asked).toBe(3);
    expect(await shown()).toEqual({ waiting: 0, failed: 1, mailHoldUp: null });
  },
);

test('mail waits out a server that is down or refusing, and then goes once', async () => {
  const { emails, shown } = await announcing(2);
  const stopped = await startSmtp();
  await stopped.stop();
  const mailer = createMailer({ ...context.config, smtpUrl: stopped.settings.SMTP_URL });
  await expect(sendQueuedMail({ ...context, mailer })).rejects.toThrow('not sent');
  // Paused, so that the log is not filled every few seconds.
  await sendQueuedMail({ ...context, mailer });

  smtp.refusing = true;
  for (let hours = 0; hours < 4; hours++) await sendAfter(12 * HOUR_MS);
  expect(await shown()).toEqual({ waiting: 2, failed: 0, mailHoldUp: 'unavailable' });
  smtp.refusing = false;
  await sendAfter(2 * MINUTE_MS);
  expect(mailed()).toEqual(emails);
});

test('after three days of trouble, what waited has failed', async () => {
  const { shown } = await announcing(2);
  smtp.refusing = true;
  for (let day = 0; day < 4; day++) await sendAfter(DAY_MS);
  expect(await shown()).toEqual({ waiting: 0, failed: 2, mailHoldUp: null });
});

test('two servers share the mail, and each goes once', async () => {
  const { emails } = await announcing(8);
  await Promise.all([sendMail(), sendMail()]);
  expect(mailed()).toEqual(emails);
});

test('mail that a crashed server had claimed is sent by another', async () => {
  const { emails } = await announcing(1);
  await new Promise((claimed) =>
    sendQueuedMail({ ...context, mailer: { send: () => new Promise(claimed) } }),
  );
  await sendMail();
  expect(mailed()).toEqual([]);
  await sendAfter(10 * MINUTE_MS);
  expect(mailed()).toEqual(emails);
});
