import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './freePort';

export interface ThrowawayPostgres {
  url: string;
  /** Drops every connection, as an outage does, and keeps the data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  remove(): Promise<void>;
}

const output = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

/** Debian keeps the server's programs off the PATH. */
function programsFolder(): string {
  const onPath = process.env.PATH?.split(delimiter) ?? [];
  try {
    return onPath.find((dir) => existsSync(join(dir, 'initdb'))) ?? output('pg_config', '--bindir');
  } catch (cause) {
    throw new Error('Install PostgreSQL 15 or later, with initdb or pg_config on the PATH.', {
      cause,
    });
  }
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  return { uid: Number(output('id', '-u', 'nobody')), gid: Number(output('id', '-g', 'nobody')) };
}

function untilReady(server: ChildProcess): Promise<void> {
  let log = '';
  return new Promise((resolve, reject) => {
    const read = (chunk: Buffer) => {
      log += chunk.toString();
      if (!log.includes('ready to accept connections')) return;
      server.stderr?.off('data', read).resume();
      resolve();
    };
    server.stderr?.on('data', read);
    server.once('error', reject);
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/** A PostgreSQL of its own, in a temporary folder and on a free port, for tests and benchmarks. */
export async function startPostgres({ fsync = false } = {}): Promise<ThrowawayPostgres> {
  const programs = programsFolder();
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'church-directory-postgres-'));
  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password);
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  execFileSync(
    join(programs, 'initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'scram-sha-256', '--pwfile=password'].concat([
      '--encoding=UTF8',
      '--locale=C',
      '--no-sync',
    ]),
    options,
  );

  const port = await freePort();
  const settings = {
    port,
    fsync,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
  };
  const args = Object.entries(settings).map(([name, value]) => `--${name}=${value}`);
  let server: ChildProcess;

  function start(): Promise<void> {
    server = spawn(join(programs, 'postgres'), ['-D', 'data', ...args], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    return untilReady(server);
  }

  async function stop(): Promise<void> {
    if (server.kill('SIGINT')) await once(server, 'exit');
  }

  await start();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().finally(() => rmSync(folder, { recursive: true })),
  };
}
