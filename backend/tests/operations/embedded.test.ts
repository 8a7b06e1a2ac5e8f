import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { writeBackup } from '../../src/backup/writeBackup';
import { withContext } from '../../src/commands/withContext';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/database/connect';
import { lockFolder } from '../../src/database/folderLock';
import { betweenRequests } from '../../src/database/snapshot';
import { upkeepJob } from '../../src/jobs/housekeeping';
import { addChurch } from '../../src/services/church/churches';
import { postgresUrl } from '../support/database';
import { newFolder, runCommand, serve } from './support/program';

const ADD_CHURCH = 'add-church --name Hope --time-zone UTC --admin-email a@example.org'.split(' ');

describe.skipIf(postgresUrl)('the embedded database', () => {
  let dataDir, db;
  beforeAll(async () => {
    dataDir = newFolder();
    const database = await openDatabase({ dataDir });
    db = database.client;
    await db.$executeRaw`CREATE TABLE scratch (id int UNIQUE DEFERRABLE INITIALLY DEFERRED, filler text)`;
    return () => database.close();
  });
  const add = (on, id) => on.$executeRaw`INSERT INTO scratch VALUES (${id})`;
  const has = async (id) => (await db.$queryRaw`SELECT 1 FROM scratch WHERE id = ${id}`).length > 0;
  afterEach(() => vi.restoreAllMocks());

  test('flushes its log to the disk before it acknowledges a commit', async () => {
    const flushed = [];
    const fsync = fs.fsyncSync;
    await db.$transaction(async (tx) => {
      await add(tx, 1);
      vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
        flushed.push(fs.fstatSync(fd).ino);
        fsync(fd);
      });
    });
    const log = join(dataDir, 'database/pg_wal');
    const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    expect(logFiles).toContain(flushed[0]);
  });

  test('is closed to other users of the machine', () => {
    expect(fs.statSync(join(dataDir, 'database')).mode & 0o777).toBe(0o700);
  });

  test('rolls back after an SQL error inside a transaction, and serves those who waited', async () => {
    const failing = db.$transaction(async (tx) => {
      await add(tx, 2);
      await tx.$queryRaw`SELECT 1 / ${0}::int`;
    });
    const waiting = db.$transaction((tx) => add(tx, 3));
    await expect(failing).rejects.toThrow('division by zero');
    await waiting;
    expect([await has(2), await has(3)]).toEqual([false, true]);
  });

  test('reports a failed COMMIT as a failure, and goes on', async () => {
    const twice = db.$transaction(async (tx) => void [await add(tx, 4), await add(tx, 4)]);
    await expect(twice).rejects.toThrow(/unique/i);
    await add(db, 5);
    expect([await has(4), await has(5)]).toEqual([false, true]);
  });

  test('goes on after thousands of failed statements', async () => {
    for (let round = 0; round < 2000; round++) {
      await expect(db.$queryRaw`SELECT 1 / ${0}::int`).rejects.toThrow('division by zero');
    }
    expect(await has(6)).toBe(false);
  });

  test('has fresh statistics and a checkpoint after a large write, once upkeep has run', async () => {
    await db.$executeRaw`
      INSERT INTO scratch SELECT n, repeat('x', 1000) FROM generate_series(1000, 20999) n`;
    await upkeepJob.run({ db });
    const [state] = await db.$queryRaw`
      SELECT reltuples::int AS rows, (pg_current_wal_lsn() - redo_lsn)::int AS "logBytes"
      FROM pg_class, pg_control_checkpoint() WHERE relname = 'scratch'`;
    expect(state.rows).toBeGreaterThanOrEqual(20_000);
    expect(state.logBytes).toBeLessThan(100_000);
  });
});

describe.skipIf(postgresUrl)('the data folder', () => {
  test('refuses a second server or command, and is taken over after kill -9, at a long path too', async () => {
    const settings = { DATA_DIR: join(newFolder(), 'a folder (with a long name) '.repeat(7), 'é') };
    const first = await serve(settings);
    for (const args of [['serve'], ADD_CHURCH, ['backup', 'copy']]) {
      const refused = await runCommand(args, settings);
      expect(refused).toEqual({
        code: 1,
        output: expect.stringContaining(`is already running on ${settings.DATA_DIR}`),
      });
      expect(refused.output).toContain('then run this command again');
      expect(refused.output).not.toContain('DATA_DIR');
    }
    await first.signal('SIGKILL');
    expect(await runCommand(ADD_CHURCH, settings)).toMatchObject({ code: 0 });
    expect(fs.readdirSync(settings.DATA_DIR)).not.toContainEqual(expect.stringMatching(/lock$/));
  }, 180_000);

  test('is made only where there is nothing, so a database that lost PG_VERSION can be mended', async () => {
    const dataDir = newFolder();
    const inDatabase = (path) => join(dataDir, 'database', path);
    fs.mkdirSync(inDatabase('.'));
    const made = await openDatabase({ dataDir });
    await made.client.secret.create({ data: { name: 'kept', value: 'yes' } });
    await made.close();

    fs.rmSync(inDatabase('PG_VERSION'));
    await expect(openDatabase({ dataDir })).rejects.toThrow('copy base/1/PG_VERSION');
    fs.copyFileSync(inDatabase('base/1/PG_VERSION'), inDatabase('PG_VERSION'));
    const mended = await openDatabase({ dataDir });
    expect(await mended.client.secret.findMany()).toEqual([{ name: 'kept', value: 'yes' }]);
    await mended.close();
  });

  test("gives no backup once a table has lost its file's contents", async () => {
    const config = readConfig({ DATA_DIR: newFolder() });
    const [{ path }] = await withContext(config, async (context) => {
      await addChurch(context, {
        name: 'Hope',
        timeZone: 'UTC',
        admin: { email: 'a@example.org' },
      });
      await context.db.$executeRaw`VACUUM ANALYZE`;
      return context.db.$queryRaw`SELECT pg_relation_filepath('"Church"') AS path`;
    });
    fs.truncateSync(join(config.dataDir, 'database', path));

    const folder = newFolder();
    const backingUp = withContext(config, (context) => writeBackup(context, join(folder, 'copy')));
    await expect(backingUp).rejects.toThrow('table "Church" is damaged');
    expect(fs.readdirSync(folder)).toEqual([]);
  });

  test('keeps no changed rows for a backup that a crash cut short', async () => {
    const dataDir = newFolder();
    const first = await openDatabase({ dataDir });
    const cutShort = betweenRequests()(first.client, ['Person'], () => first.close());
    await expect(cutShort).rejects.toThrow();

    const { client, close } = await openDatabase({ dataDir });
    expect(await client.$queryRaw`SELECT 1 FROM pg_trigger WHERE tgname = 'keep'`).toEqual([]);
    await close();
  });

  test('is never won by two that ask at once', async () => {
    const folder = newFolder();
    for (let round = 0; round < 20; round++) {
      const tries = await Promise.allSettled([1, 2, 3].map(() => lockFolder(folder)));
      const won = tries.filter(({ status }) => status === 'fulfilled');
      expect(won.length).toBeLessThan(2);
      await won[0]?.value();
    }
  });

  test('on a failing disk acknowledges nothing, stops the server, and recovers at the next start', async () => {
    const settings = { DATA_DIR: newFolder() };
    const fault = join(newFolder(), 'fault');
    const preload = new URL('./support/failingDisk.js', import.meta.url);
    const server = await serve({ ...settings, FAULT: fault, NODE_OPTIONS: `--import=${preload}` });
    const tokens = await server.setUp();

    fs.writeFileSync(fault, '');
    await expect(server.anonymous.post('/auth/refresh', tokens)).rejects.toThrow('fetch failed');
    expect(await server.exited).toBe(1);
    expect(server.output).toContain('Check the disk that holds DATA_DIR');

    const restarted = await serve(settings);
    expect((await restarted.as(tokens).get('/me')).body.church.name).toBe('Grace Church');
  }, 180_000);
});
