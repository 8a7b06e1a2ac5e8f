import { join } from 'node:path';
import { applySync } from '@church-directory/core';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/database/connect';
import { storeBirthdayNotices } from '../../src/services/notices/birthdayNotices';
import { postgresUrl } from '../support/database';
import { newEmail } from '../support/server';
import { startSmtp } from '../support/smtp';
import {
  ADMIN_EMAIL,
  eventually,
  newFolder,
  newSettings,
  runCommand,
  serve,
} from './support/program';

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  let smtp, settings, one, two, tokens;
  beforeAll(async () => {
    smtp = await startSmtp();
    settings = { ...(await newSettings()), ...smtp.settings };
    // Started together, so they also race to migrate and to make the secret.
    [one, two] = await Promise.all([serve(settings), serve(settings)]);
    tokens = await one.setUp();
    return () => smtp.stop();
  });

  async function signIn(email) {
    await one.anonymous.post('/auth/otp/request', { email });
    return (await two.anonymous.post('/auth/otp/verify', { email, code: smtp.codeFor(email) }))
      .body;
  }

  test('share the set-up link, which still works only once', async () => {
    const tokenOf = ({ output }) => /token=(\S+)/.exec(output)[1];
    expect(tokenOf(two)).toBe(tokenOf(one));
    expect(await two.setUp()).toMatchObject({ code: 'setup_link_used' });
  });

  test("honour each other's codes, tokens and sign-outs", async () => {
    const session = await signIn(ADMIN_EMAIL);
    const refreshed = (await one.anonymous.post('/auth/refresh', session)).body;
    expect((await two.as(refreshed).get('/me')).body.user.email).toBe(ADMIN_EMAIL);
    await one.anonymous.post('/auth/sign-out', session);
    expect((await two.as(refreshed).get('/me')).status).toBe(401);
  });

  test('send five codes an hour between them', async () => {
    const email = newEmail();
    const replies = await Promise.all(
      [one, two].flatMap((server) =>
        Array.from({ length: 5 }, () => server.anonymous.post('/auth/otp/request', { email })),
      ),
    );
    expect(replies.filter(({ body }) => body.sent)).toHaveLength(5);
    expect(smtp.mails.filter(({ to }) => to.includes(email))).toHaveLength(5);
  });

  test('keep a device up to date that asks them in turn while both are written to', async () => {
    let copy = applySync(null, (await one.as(tokens).get('/sync')).body);
    const sync = async (server) =>
      (copy = applySync(copy, (await server.as(tokens).get(`/sync?since=${copy.stamp}`)).body));
    const writing = [one, two, one, two].map(async (server, writer) => {
      for (let serial = 0; serial < 25; serial++) {
        await server
          .as(tokens)
          .post('/admin/people', { firstName: `${writer} ${serial}`, lastName: 'Ruiz' });
      }
    });
    for (let round = 0; round < 40; round++) await sync(round % 2 ? one : two);
    await Promise.all(writing);
    await sync(two);
    expect(copy.people).toHaveLength(101);
  });

  test('run their jobs side by side, and still alert and mail each member once', async () => {
    const databases = await Promise.all([1, 2].map(() => openDatabase(readConfig(settings))));
    onTestFinished(() => Promise.all(databases.map((database) => database.close())));
    const db = databases[0].client;
    const { id: personId, churchId } = await db.person.findFirst();
    await db.person.update({ where: { id: personId }, data: { birthday: '--02-29' } });
    const emails = Array.from({ length: 12 }, newEmail).sort();
    for (const email of emails) {
      const user = await db.user.create({ data: { email, churchId, status: 'active' } });
      await db.birthdayFollow.create({ data: { churchId, personId, userId: user.id } });
    }

    const clock = () => new Date('2024-02-29T15:00:00Z');
    await Promise.all(databases.map(({ client }) => storeBirthdayNotices({ db: client, clock })));
    expect(await db.notice.count({ where: { id: { contains: '2024-02-29' } } })).toBe(12);

    await one.as(tokens).post('/admin/announcements', { title: 'Picnic', body: 'On Sunday' });
    const mailed = () => smtp.mails.flatMap(({ to }) => to).filter((to) => emails.includes(to));
    await eventually(async () => {
      expect(mailed().length).toBeGreaterThan(0);
      expect(await db.queuedMail.count()).toBe(0);
    });
    expect(mailed().sort()).toEqual(emails);
  });

  test('go on through a backup and a restore', async () => {
    const file = join(newFolder(), 'church.backup');
    await runCommand(['backup', file], settings);
    await two.as(tokens).post('/admin/people', { firstName: 'Later', lastName: 'Ruiz' });
    expect(await runCommand(['restore', file, '--overwrite'], settings)).toMatchObject({ code: 0 });

    expect((await two.as(tokens).get('/sync')).status).toBe(401);
    const three = await serve(settings);
    const session = await signIn(ADMIN_EMAIL);
    for (const server of [one, two, three]) {
      const { people } = (await server.as(session).get('/sync')).body;
      expect(people.map(({ firstName }) => firstName)).toContain('Olga');
      expect(people.map(({ firstName }) => firstName)).not.toContain('Later');
    }
  }, 180_000);
});
