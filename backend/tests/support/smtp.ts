import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server. `mails` fills with `{ to, raw }`; `refusing` makes it turn mail away. */
export async function startSmtp(port = 0) {
  const state = { mails: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, done) => done(state.refusing ? new Error('Not now') : null),
    async onData(stream, session, done) {
      state.mails.push({
        to: session.envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const listening = server.server.address().port;
  return Object.assign(state, {
    port: listening,
    settings: { SMTP_URL: `smtp://127.0.0.1:${listening}`, MAIL_FROM: 'office@example.org' },
    codeFor: (email) =>
      /^Subject: (\d{6})/m.exec(state.mails.findLast(({ to }) => to.includes(email)).raw)[1],
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
