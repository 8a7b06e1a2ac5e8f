import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../../src/durations';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';

const server = await startMailingServer({}, { maxClients: 10 });
const { smtp, askForCode, answer } = server;

test('a hundred people who ask at once all get a code, over three connections', async () => {
  const emails = Array.from({ length: 100 }, newEmail);
  const replies = await Promise.all(emails.map((email) => askForCode(email)));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  await vi.waitFor(() => expect(server.mailed()).toEqual(emails.sort()), 60_000);
  expect(smtp.connections).toBeLessThanOrEqual(3);
}, 120_000);

test('a server that is slow to acknowledge leaves the code valid, and gets each mail once', async () => {
  const church = await server.church();
  await church.admin.post('/admin/announcements', { title: 'Lunch', body: 'At noon' });
  let acknowledge;
  const acknowledged = new Promise((resolve) => (acknowledge = resolve));
  smtp.beforeAcknowledging = () => acknowledged;
  const announcing = server.sendMail();

  const email = newEmail();
  expect((await askForCode(email)).body).toEqual({ sent: true });
  expect((await answer(email, smtp.codeFor(email))).status).toBe(200);
  acknowledge();
  await announcing;
  server.passTime(DAY_MS);
  await server.sendMail();
  expect(smtp.mailsTo(church.admin.email)).toHaveLength(1);
}, 60_000);

test('mail that is cut off before it is acknowledged keeps its code, counts, and is repeated once', async () => {
  smtp.beforeAcknowledging = smtp.hangUp;
  const email = newEmail();
  for (let ask = 0; ask < 7; ask++) await askForCode(email);
  expect(smtp.mailsTo(email)).toHaveLength(5);
  expect((await answer(email, smtp.codeFor(email))).status).toBe(200);

  const { admin } = await server.church();
  await admin.post('/admin/announcements', { title: 'Lunch', body: 'At noon' });
  for (let day = 0; day < 4; day++) {
    server.passTime(DAY_MS);
    await Promise.allSettled([server.sendMail()]);
  }
  expect(smtp.mailsTo(admin.email)).toHaveLength(2);
});
