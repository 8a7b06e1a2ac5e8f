import { afterAll, beforeEach } from 'vitest';
import { sendQueuedMail } from '../../src/services/mail/queue';
import { apiClient, startTestServer } from './server';
import { startSmtp } from './smtp';

/** A test server with a local SMTP server. Each test starts with no mail sent, waiting or counted. */
export async function startMailingServer(settings = {}, smtpOptions = {}) {
  const smtp = await startSmtp(0, smtpOptions);
  const server = await startTestServer({ ...smtp.settings, ...settings });
  const { anonymous, context, db } = server;
  afterAll(smtp.stop);
  beforeEach(async () => {
    const behaviour = { refusing: false, onRecipient: null, beforeAcknowledging: null };
    Object.assign(smtp, { mails: [], connections: 0, ...behaviour });
    for (const table of [db.queuedMail, db.mailTrouble, db.attempt]) await table.deleteMany();
  });

  const askForCode = (email, headers?) => anonymous.post('/auth/otp/request', { email }, headers);
  const answer = (email, code, headers?) =>
    anonymous.post('/auth/otp/verify', { email, code }, headers);
  /** Signs in as the app does. Answers an API client, with its `tokens` and its `me`. */
  async function signInByMail(email, headers?) {
    await askForCode(email, headers);
    const { body: tokens } = await answer(email, smtp.codeFor(email), headers);
    const client = apiClient(server.app, async () => ({
      authorization: `Bearer ${tokens.accessToken}`,
    }));
    return { ...client, tokens, me: (await client.get('/me')).body };
  }
  return {
    ...server,
    smtp,
    askForCode,
    answer,
    signInByMail,
    sendMail: () => sendQueuedMail(context),
    mailed: () => smtp.mails.flatMap(({ to }) => to).sort(),
  };
}
