import { expect, onTestFinished, test } from 'vitest';
import { SMTPServer } from 'smtp-server';
import { once } from 'node:events';
import { readConfig } from '../../src/config';
import { describeForLog } from '../../src/errorLog';
import { createMailer } from '../../src/mailer';
import { startTestServer } from '../support/server';

const { db, church } = await startTestServer();
const PRIVATE = 'anaruiz';

async function failureOf(work) {
  try {
    await work();
  } catch (error) {
    return error;
  }
  throw new Error('It did not fail.');
}

async function mailerTo(options, login = '') {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://${login}127.0.0.1:${smtp.server.address().port}`;
  const mailer = createMailer(readConfig({ SMTP_URL, MAIL_FROM: 'office@example.org' }));
  return () => mailer.send({ to: `${PRIVATE}@example.org`, subject: '123456', text: '' });
}

test('an error is logged by its kind and place, without the values that it quotes', async () => {
  const { id: churchId } = await church();
  const refusedRecipient = await mailerTo({
    authOptional: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
  });
  for (const [work, kind] of [
    [() => db.person.create({ data: { churchId, firstName: PRIVATE } }), 'ValidationError'],
    [() => db.person.create({ data: { churchId, firstName: PRIVATE, lastName: '' } }), '23514'],
    [() => db.$queryRaw`SELECT ${PRIVATE}::int`, '22P02'],
    [() => JSON.parse(`${PRIVATE}`), 'SyntaxError'],
    [() => Promise.reject(new Error(`Bad value\n    at ${PRIVATE}:1:1`)), 'Error'],
    [refusedRecipient, 'EENVELOPE 550'],
  ]) {
    const logged = describeForLog(await failureOf(work));
    expect(logged.message).toContain(kind);
    expect(logged.stack).toMatch(/:\d+:\d+/);
    expect(JSON.stringify(logged)).not.toContain(PRIVATE);
  }
});

test("the mail server's password is not sent without encryption", async () => {
  const passwords = [];
  const send = await mailerTo(
    {
      onAuth: ({ password }, _session, done) => (passwords.push(password), done(null, { user: 1 })),
    },
    'office:hunter2@',
  );
  expect(describeForLog(await failureOf(send)).message).toContain('ETLS');
  expect(passwords).toEqual([]);
});
