import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP reply, such as `smtpError('550 No such user')`. */
export const smtpError = (reply) =>
  Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/**
 * A local SMTP server. `mails` fills with `{ to, raw }`; `refusing` makes it turn all mail away.
 * `onRecipient(address)` and `beforeAcknowledging()` may wait, or throw an `smtpError`.
 */
export async function startSmtp(port = 0, options = {}) {
  const state = { mails: [], refusing: false, connections: 0 };
  const reply = (work, done) =>
    Promise.resolve()
      .then(work)
      .then(() => done(), done);
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => reply(() => state.connections++, done),
    onMailFrom: (_address, _session, done) => done(state.refusing ? new Error('Not now') : null),
    onRcptTo: ({ address }, _session, done) => reply(() => state.onRecipient?.(address), done),
    onData: (stream, session, done) =>
      reply(async () => {
        const to = session.envelope.rcptTo.map(({ address }) => address);
        const raw = await text(stream);
        state.mails.push({ to, raw });
        await state.beforeAcknowledging?.();
      }, done),
    ...options,
  });
  // A client that hangs up in the middle of a mail is part of some tests.
  server.on('error', (error) => (state.lastError = error));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const listening = server.server.address().port;
  /** The mails to one address, oldest first, without their soft line breaks. */
  const mailsTo = (email) =>
    state.mails
      .filter(({ to }) => to.includes(email))
      .map(({ raw }) => raw.replaceAll('=\r\n', ''));
  return Object.assign(state, {
    port: listening,
    settings: { SMTP_URL: `smtp://127.0.0.1:${listening}`, MAIL_FROM: 'office@example.org' },
    mailsTo,
    codeFor: (email) =>
      mailsTo(email)
        .map((raw) => /^Subject: (\d+)/m.exec(raw)?.[1])
        .findLast(Boolean),
    hangUp() {
      for (const connection of server.connections) connection.close();
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
