import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../operatorError';

type Release = () => Promise<void>;

const inUse = (folder: string) =>
  new OperatorError(
    `Church Directory is already running on ${folder}, and the embedded database serves one process at a time.\n` +
      'Stop that one (Ctrl-C where it runs, or systemctl stop church-directory), then run this command again.',
  );

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

async function listen(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy())
    .listen(path)
    .unref();
  await once(server, 'listening');
  return server;
}

async function isAlive(path: string): Promise<boolean> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return codeOf(error) !== 'ECONNREFUSED' && codeOf(error) !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}

async function lockWithPipe(folder: string): Promise<Release> {
  const name = createHash('sha256')
    .update((await realpath(folder)).toLowerCase())
    .digest('hex');
  try {
    const server = await listen(`\\\\.\\pipe\\church-directory-${name}`);
    return () => server[Symbol.asyncDispose]();
  } catch (error) {
    throw codeOf(error) === 'EADDRINUSE' ? inUse(folder) : error;
  }
}

/** Each contender listens before it looks for others, so two can never both win. */
async function lockWithSocket(folder: string): Promise<Release> {
  // A socket's path may be only about 100 bytes long, so the folder is reached by a short link.
  const scratch = await mkdtemp(join(tmpdir(), 'cd-'));
  const link = join(scratch, 'l');
  const own = `${randomBytes(6).toString('hex')}.lock`;
  try {
    await symlink(folder, link);
    const server = await listen(join(link, own));
    const release = async () => {
      server.close();
      await rm(join(folder, own), { force: true });
    };
    for (const other of await readdir(folder)) {
      if (other === own || !/^[0-9a-f]{12}\.lock$/.test(other)) continue;
      if (await isAlive(join(link, other))) {
        await release();
        throw inUse(folder);
      }
      await rm(join(folder, other), { force: true });
    }
    return release;
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/**
 * Two processes on one embedded database silently lose rows. The lock is a listening socket that
 * carries nothing: the system drops it the moment its process dies, and keeps it while the process
 * is merely busy or asleep, which neither a process id nor a timestamp can tell.
 */
export function lockFolder(folder: string): Promise<Release> {
  return process.platform === 'win32' ? lockWithPipe(folder) : lockWithSocket(folder);
}
