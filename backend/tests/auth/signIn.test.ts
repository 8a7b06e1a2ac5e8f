import { afterAll, describe, expect, test } from 'vitest';
import { setupLink } from '../../src/services/church/churches';
import { newEmail, startTestServer } from '../support/server';
import { startSmtp } from '../support/smtp';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const smtp = await startSmtp();
const server = await startTestServer(smtp.settings);
const { anonymous } = server;
afterAll(smtp.stop);

const askForCode = (email, headers?) => anonymous.post('/auth/otp/request', { email }, headers);
const answer = (email, code, headers?) =>
  anonymous.post('/auth/otp/verify', { email, code }, headers);
const me = (accessToken) =>
  anonymous.get('/me', undefined, { authorization: `Bearer ${accessToken}` });
const refresh = (refreshToken) => anonymous.post('/auth/refresh', { refreshToken });

async function signInByMail(email = newEmail(), headers?) {
  await askForCode(email);
  return answer(email, smtp.codeFor(email), headers);
}

describe('set-up', () => {
  test('the link makes a church and signs its admin in, once', async () => {
    const token = new URL(await setupLink(server.context)).searchParams.get('token');
    const form = {
      churchName: 'Grace',
      timeZone: 'Europe/Madrid',
      firstName: 'Eva',
      lastName: 'Paz',
      email: newEmail(),
    };
    expect((await anonymous.post('/auth/setup', { ...form, token: 'guess' })).body.code).toBe(
      'setup_link_used',
    );
    const badZone = await anonymous.post('/auth/setup', {
      ...form,
      token,
      timeZone: 'Mars/Olympus',
    });
    expect(Object.keys(badZone.body.fields)).toEqual(['timeZone']);

    const { body } = await anonymous.post('/auth/setup', { ...form, token });
    expect((await me(body.accessToken)).body).toMatchObject({
      user: { role: 'admin', status: 'active' },
      church: { name: 'Grace', joinCode: expect.stringMatching(/^[A-Z3-9]{6}$/) },
      person: { firstName: 'Eva' },
    });
    expect(
      (await anonymous.post('/auth/setup', { ...form, email: newEmail(), token })).status,
    ).toBe(400);
    expect(await setupLink(server.context)).toBeNull();
  });

  test('Sign in names the church only while the server has no other', async () => {
    const named = async () => (await anonymous.get('/auth/options')).body.churchName;
    if ((await server.db.church.count()) === 0) await server.church({ name: 'Grace' });
    expect(await named()).toBe('Grace');
    await server.church();
    expect(await named()).toBeNull();
  });
});

describe('e-mail codes', () => {
  test('an unknown address becomes an applicant, whatever its case and spaces', async () => {
    const email = newEmail();
    await askForCode(` ${email.toUpperCase()} `);
    const code = smtp.codeFor(email);
    const { body } = await answer(email, `${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await me(body.accessToken)).body).toMatchObject({
      user: { email, status: 'applicant' },
      church: null,
    });
  });

  test('known and unknown addresses get the same reply', async () => {
    const { admin } = await server.church();
    const [known, unknown] = [await askForCode(admin.email), await askForCode(newEmail())];
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test('a wrong code is a 400 with a message in the language asked for', async () => {
    const reply = await answer(newEmail(), '123456', { 'accept-language': 'fr, es-MX;q=0.8' });
    expect(reply).toMatchObject({
      status: 400,
      body: { code: 'wrong_code', message: expect.stringContaining('código') },
    });
  });

  test('a code works once, even when sent twice at the same moment', async () => {
    const email = newEmail();
    await askForCode(email);
    const replies = await Promise.all([1, 2].map(() => answer(email, smtp.codeFor(email))));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('a code runs out after 15 minutes', async () => {
    const email = newEmail();
    await askForCode(email);
    server.passTime(15 * MINUTE);
    expect((await answer(email, smtp.codeFor(email))).status).toBe(400);
  });

  test('while mail cannot be sent the caller is told, and loses no sends', async () => {
    const email = newEmail();
    smtp.refusing = true;
    for (let sends = 0; sends < 5; sends++)
      expect((await askForCode(email)).body.code).toBe('mail_unavailable');
    smtp.refusing = false;
    expect((await signInByMail(email)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('an access token runs out, and the refresh token gets another', async () => {
    const { body } = await signInByMail();
    server.passTime(16 * MINUTE);
    expect((await me(body.accessToken)).status).toBe(401);
    expect((await me((await refresh(body.refreshToken)).body.accessToken)).status).toBe(200);
  });

  test('a refresh token lasts 90 days from its last use', async () => {
    const { refreshToken } = (await signInByMail()).body;
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.passTime(days * DAY);
      expect((await refresh(refreshToken)).status).toBe(status);
    }
  });

  test('signing out ends both tokens at once', async () => {
    const { accessToken, refreshToken } = (await signInByMail()).body;
    await anonymous.post('/auth/sign-out', { refreshToken });
    expect([(await me(accessToken)).status, (await refresh(refreshToken)).status]).toEqual([
      401, 401,
    ]);
  });

  test('a suspended user gets 401 at once and cannot sign in again', async () => {
    const member = await (await server.church()).addMember();
    await server.db.user.update({ where: { id: member.id }, data: { status: 'suspended' } });
    expect([
      (await member.get('/sync')).status,
      (await refresh(member.tokens.refreshToken)).status,
    ]).toEqual([401, 401]);
    expect((await signInByMail(member.email)).body.code).toBe('suspended');
  });

  test("a browser's refresh token is only ever in an HttpOnly cookie", async () => {
    const browser = { 'x-cookie-session': '1' };
    const { body, headers } = await signInByMail(newEmail(), browser);
    expect(Object.keys(body)).toEqual(['accessToken']);
    const [session, marker] = [headers['set-cookie']].flat();
    expect(session).toMatch(/HttpOnly; SameSite=Strict/);
    expect(marker).toMatch(/^signed-in=1;/);
    const cookie = session.split(';')[0];
    expect((await anonymous.post('/auth/refresh', {}, { cookie })).status).toBe(401);
    expect((await anonymous.post('/auth/refresh', {}, { cookie, ...browser })).status).toBe(200);
  });
});
