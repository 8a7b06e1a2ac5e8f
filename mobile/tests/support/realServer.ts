import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The real server for one test file, with 60 people, admin@example.org and member@example.org. */
export function realServer() {
  let child;
  const server = {
    codeFor: (email) =>
      readdirSync(server.outbox)
        .filter((name) => name.endsWith('.eml'))
        .sort()
        .map((name) => readFileSync(join(server.outbox, name), 'utf8'))
        .filter((mail) => mail.includes(`To: ${email}`))
        .map((mail) => /^Subject: (\d{6})/m.exec(mail)?.[1])
        .findLast(Boolean),
  };
  beforeAll(async () => {
    child = fork(join(__dirname, 'serveChurch.mts'), { execArgv: ['--import', 'tsx'] });
    const [started] = await once(child, 'message');
    Object.assign(server, started);
  });
  afterAll(() => child.disconnect());
  return server;
}
