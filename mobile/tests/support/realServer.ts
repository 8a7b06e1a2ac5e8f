import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { codeInOutbox } from '../../../bench/outbox';

/** The real server for one test file, with 60 people, admin@example.org and member@example.org. */
export function realServer() {
  let child;
  const server = {
    codeFor: (email) => codeInOutbox(server.outbox, email),
  };
  beforeAll(async () => {
    child = fork(join(__dirname, 'serveChurch.mts'), { execArgv: ['--import', 'tsx'] });
    const [started] = await once(child, 'message');
    Object.assign(server, started);
  });
  afterAll(() => child.disconnect());
  return server;
}
