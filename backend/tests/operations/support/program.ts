import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { afterAll, vi } from 'vitest';
import { createPostgresDatabase, postgresUrl } from '../../support/database';

export const FROM_SOURCE = [
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
  fileURLToPath(new URL('../../../src/cli.ts', import.meta.url)),
];

const children = [];
const folders = [];

afterAll(async () => {
  await Promise.all(children.map((child) => child.signal('SIGKILL')));
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

export function newFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'church-directory-')));
  return folders.at(-1);
}

/** The settings of a new installation: on PostgreSQL when the suite runs there, else embedded. */
export async function newSettings() {
  return {
    DATA_DIR: newFolder(),
    ...(postgresUrl && { DATABASE_URL: await createPostgresDatabase() }),
  };
}

export const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 25 });

/** The real program in a process of its own, with no setting but those given. */
function launch(args, settings, { program = FROM_SOURCE, cwd = newFolder() } = {}) {
  const child = spawn(process.execPath, [...program, ...args], {
    cwd,
    env: { PORT: '0', ...settings },
  });
  const running = {
    output: '',
    hasEnded: false,
    exited: once(child, 'close').then(([code]) => ((running.hasEnded = true), code)),
    signal: (name) => (child.kill(name), running.exited),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (running.output += text));
  }
  children.push(running);
  return running;
}

export async function runCommand(args, settings, options?) {
  const running = launch(args, settings, options);
  return { code: await running.exited, output: running.output.trim() };
}

/** Calls a server over HTTP. Each method answers `{ status, body, headers }`. */
export function httpClient(url, { accessToken = '' } = {}) {
  const call =
    (method) =>
    async (path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const reply = await fetch(url + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const hasJson = reply.headers.get('content-type')?.includes('json');
      const { status, headers: replyHeaders } = reply;
      return { status, headers: replyHeaders, body: await (hasJson ? reply.json() : reply.text()) };
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH') };
}

export const ADMIN_EMAIL = 'office@example.org';

export async function serve(settings, options?) {
  const running = launch(['serve'], settings, options);
  await vi.waitUntil(() => running.hasEnded || running.output.includes('is running at'), {
    timeout: 100_000,
  });
  const url = /running at (\S+)/.exec(running.output)?.[1].replace('localhost', '127.0.0.1');
  if (!url) throw new Error(`The server did not start:\n${running.output}`);
  const anonymous = httpClient(url);

  /** Follows the printed link, and answers with the first admin's tokens. */
  async function setUp() {
    const { body } = await anonymous.post('/auth/setup', {
      token: /token=(\S+)/.exec(running.output)[1],
      churchName: 'Grace Church',
      timeZone: 'America/Chicago',
      email: ADMIN_EMAIL,
      firstName: 'Olga',
      lastName: 'Office',
    });
    return body;
  }
  return Object.assign(running, { url, anonymous, setUp, as: (tokens) => httpClient(url, tokens) });
}
