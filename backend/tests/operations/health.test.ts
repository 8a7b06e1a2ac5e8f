import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { pretendRoom } from './support/diskSpace';

const server = await startTestServer();

/** For the connection in use, and for any that replaces it. */
async function limitTemporaryFiles(kilobytes) {
  const [{ name }] = await server.db.$queryRaw`SELECT current_database()::text AS name`;
  const setting = `SET temp_file_limit = ${kilobytes}`;
  await server.db.$executeRawUnsafe(`ALTER DATABASE ${name} ${setting}; ${setting}`);
}

async function healthASecondLater() {
  server.passTime(1000);
  return (await server.anonymous.get('/health')).status;
}

test('the server is unhealthy while its database can write no temporary file', async () => {
  expect(await healthASecondLater()).toBe(200);
  await limitTemporaryFiles(0);
  expect(await healthASecondLater()).toBe(503);
  expect((await server.anonymous.get('/health')).body.code).toBe('database_unavailable');
  await limitTemporaryFiles(-1);
  expect(await healthASecondLater()).toBe(200);
});

test('the server is unhealthy while the data folder has no room for the next log file', async () => {
  let room = 15e6;
  pretendRoom(() => room);
  expect(await healthASecondLater()).toBe(503);
  room = 20e6;
  expect(await healthASecondLater()).toBe(200);
});
