import { expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations';
import { LIVE_CODES, WRONG_GUESSES } from '../../src/services/auth/codes';
import { startMailingServer } from '../support/mailingServer';
import { newEmail } from '../support/server';

const server = await startMailingServer({ MAIL_PER_DAY: '40' });
const { smtp, askForCode, answer } = server;

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));
const useNewestCode = (email) => answer(email, smtp.codeFor(email));
const from = (ip) => ({ 'x-forwarded-for': ip });
function guessWrong(email, count) {
  const sent = smtp.mailsTo(email).join();
  const guess = ['101010', '202020', '303030'].find((code) => !sent.includes(code));
  return times(count, () => answer(email, guess));
}

test('asking again leaves the code that is on its way alive', async () => {
  const email = newEmail();
  await askForCode(email);
  const first = smtp.codeFor(email);
  await askForCode(email);
  expect([(await answer(email, first)).status, (await useNewestCode(email)).status]).toEqual([
    200, 200,
  ]);
});

test.each([
  [9, 200],
  [10, 400],
])('after %i wrong guesses at once, the right six digits get %i', async (guesses, status) => {
  const email = newEmail();
  await askForCode(email);
  await guessWrong(email, guesses);
  expect((await useNewestCode(email)).status).toBe(status);
});

test('a stranger who uses up codes and guesses, hour after hour, never keeps the owner out', async () => {
  const { admin } = await server.church();
  for (let hour = 0; hour < 4; hour++) {
    await times(6, () => askForCode(admin.email));
    await guessWrong(admin.email, 11);
    await times(11, () => answer(admin.email, '0'.repeat(16)));
    server.passTime(20 * MINUTE_MS);

    expect((await askForCode(admin.email)).status).toBe(200);
    expect(smtp.codeFor(admin.email)).toHaveLength(16);
    await guessWrong(admin.email, 11);
    expect((await useNewestCode(admin.email)).status).toBe(200);
    server.passTime(40 * MINUTE_MS);
  }
});

test('a year of guessing has under one chance in a thousand, whether or not the owner signs in', async () => {
  const email = newEmail();
  let guessesChecked = 0;
  for (let day = 0; day <= 365; day += 15) {
    await askForCode(email);
    const replies = await guessWrong(email, 12);
    guessesChecked += replies.filter(({ body }) => body.code === 'wrong_code').length;
    expect((await server.signInByMail(email)).me.user.email).toBe(email);
    server.passTime(15 * DAY_MS);
  }
  expect(guessesChecked).toBe(13 * WRONG_GUESSES.limit);
  expect((guessesChecked * LIVE_CODES) / 1e6).toBeLessThan(1 / 1000);
});

test('an address gets five mails an hour and ten a day; past that its newest code works again', async () => {
  const email = newEmail();
  const sentOf = async () =>
    (await times(7, () => askForCode(email))).filter(({ body }) => body.sent).length;
  for (const expected of [5, 5, 0]) {
    server.passTime(HOUR_MS);
    expect(await sentOf()).toBe(expected);
  }
  expect(smtp.mails).toHaveLength(10);
  const codes = smtp.mailsTo(email).map((raw) => /^Subject: (\d+)/m.exec(raw)[1]);
  const replies = await Promise.all(codes.slice(5).map((code) => answer(email, code)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('one mailbox gets ten mails a day under all its tags, and its members still get theirs', async () => {
  const { id: churchId } = await server.church();
  const email = 'ana+church@example.org';
  await server.db.user.create({ data: { email, churchId, status: 'active' } });
  await times(30, (n) => askForCode(`ana+${n}@example.org`));
  expect(smtp.mails).toHaveLength(10);
  expect((await server.signInByMail('ana@example.org')).me.user.status).toBe('applicant');
  await askForCode(email);
  await vi.waitFor(() => expect(smtp.codeFor(email)).toBeDefined(), 20_000);
});

test('dots do not make another Gmail mailbox', async () => {
  const name = 'abcdefghijklmnop';
  await times(14, (n) => askForCode(`${name.slice(0, n + 1)}.${name.slice(n + 1)}@gmail.com`));
  expect(smtp.mails).toHaveLength(10);
});

test('strangers can spend only a share of the day’s mail, and cannot tell who still gets some', async () => {
  const { admin } = await server.church();
  await times(30, () => askForCode(newEmail(), from('192.0.2.1')));
  expect(smtp.mails).toHaveLength(20);
  await times(30, (n) => askForCode(newEmail(), from(`192.0.2.${n + 2}`)));
  expect(smtp.mails).toHaveLength(24);

  for (const email of [admin.email, newEmail()]) {
    for (let ask = 0; ask < 4; ask++)
      expect((await askForCode(email)).body).toEqual({ sent: true, isRationed: true });
  }
  await vi.waitFor(() => expect(smtp.mailsTo(admin.email)).toHaveLength(2), 20_000);
  expect((await useNewestCode(admin.email)).status).toBe(200);
  expect(smtp.mails).toHaveLength(26);
  server.passTime(DAY_MS);
  expect((await askForCode(newEmail())).body).toEqual({ sent: true });
});

test('by default a flood through the local proxy blocks its sender and no one else', async () => {
  const flood = (headers) =>
    times(1001, () => server.anonymous.post('/auth/otp/request', {}, headers));
  await flood({});
  const { body, headers } = (await flood(from('198.51.100.1'))).find(
    ({ status }) => status === 429,
  );
  expect(body.message).toContain('a minute');
  expect(Number(headers['retry-after'])).toBeLessThanOrEqual(60);
  for (const caller of [{}, from('198.51.100.2')])
    expect((await askForCode(newEmail(), caller)).status).toBe(200);
});

test('the mail begins with the code and names the church', async () => {
  const { admin } = await server.church({ name: 'St Brigid' });
  await askForCode(admin.email);
  expect(smtp.mailsTo(admin.email)[0]).toMatch(/^Subject: \d{6} [^]*directory of St Brigid/m);
});
