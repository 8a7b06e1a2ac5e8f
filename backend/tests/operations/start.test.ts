import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/database/connect';
import { FROM_SOURCE, newFolder, newSettings, runCommand, serve } from './support/program';

async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, free: () => once(server.close(), 'close') };
}

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ PUBLIC_URL: 'directory.example.org' }, 'PUBLIC_URL must look like'],
  [{ PUBLIC_URL: 'https://example.org/church' }, 'PUBLIC_URL must have no path'],
  [{ DATABASE_URL: 'mysql://localhost/church' }, 'DATABASE_URL must look like'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM is needed when SMTP_URL is set'],
  [{ OIDC_CLIENT_ID: 'church' }, 'OIDC_ISSUER is needed'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY must list the proxies' addresses"],
  [{ TRUST_PROXY: '1' }, "TRUST_PROXY must list the proxies' addresses"],
  [{ TRUST_PROXY: '127.0.0.1, 0.0.0.0/0' }, "TRUST_PROXY must list the proxies' addresses"],
])('the bad setting %o is explained', (settings, message) => {
  expect(() => readConfig(settings)).toThrow(message);
});

test('a bad setting ends the program with one line', async () => {
  expect(await runCommand(['serve'], { PORT: '70000' })).toEqual({
    code: 1,
    output: 'The setting PORT must be a number from 0 to 65535.',
  });
});

test('a data folder that cannot be made ends it with one line', async () => {
  const file = join(newFolder(), 'file');
  writeFileSync(file, '');
  expect(await runCommand(['serve'], { DATA_DIR: join(file, 'data') })).toEqual({
    code: 1,
    output: expect.stringMatching(/^The folder DATA_DIR cannot be written to: .*$/),
  });
});

test('an unreachable database ends it with one line, without the password', async () => {
  const { port, free } = await occupyPort();
  await free();
  const DATABASE_URL = `postgres://church:hunter2@127.0.0.1:${port}/church`;
  expect(await runCommand(['serve'], { DATABASE_URL })).toEqual({
    code: 1,
    output: `The database cannot be opened: connect ECONNREFUSED 127.0.0.1:${port}`,
  });
});

test('a busy port ends it with one line, and port 0 prints the port that was picked', async () => {
  const settings = await newSettings();
  const { port, free } = await occupyPort();
  const refused = await runCommand(['serve'], { ...settings, PORT: String(port) });
  await free();
  expect(refused).toEqual({
    code: 1,
    output: `Another program is using port ${port}. Stop it, or set another PORT.`,
  });

  const server = await serve(settings);
  expect((await server.anonymous.get('/health')).body).toEqual({ status: 'ok' });
  expect(server.output).toContain(`:${new URL(server.url).port}/setup?token=`);
}, 180_000);

test('under npm start, the server stops with the shell that npm ran it in', async () => {
  const args = JSON.stringify([...FROM_SOURCE, 'serve']);
  const shell = `child_process.spawn(process.execPath, ${args}, { stdio: 'inherit' })`;
  const settings = { ...(await newSettings()), npm_lifecycle_event: 'start' };
  const server = await serve(settings, { program: ['-e', shell] });
  await server.signal('SIGTERM');
  await expect(server.anonymous.get('/health')).rejects.toThrow('fetch failed');
}, 180_000);

test('a database of a newer release is refused', async () => {
  const config = readConfig(await newSettings());
  const database = await openDatabase(config);
  await database.client.$executeRaw`INSERT INTO schemaversion (version) VALUES (999)`;
  await database.close();
  await expect(openDatabase(config)).rejects.toThrow('written by a newer Church Directory');
});
