import { mkdirSync, readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { lastBackupTime } from '../../src/backup/lastBackup';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { nightlyBackupJob } from '../../src/jobs/nightlyBackup';
import { startTestServer } from '../support/server';
import { pretendRoom } from './support/diskSpace';

const server = await startTestServer();
const { db, context } = server;
const church = await server.church();
const folder = join(server.dataDir, 'backups');

const files = () => readdirSync(folder).sort();
const nights = (...days) =>
  days.map((day) => `nightly-2027-01-${`${day}`.padStart(2, '0')}.backup`);

function runAt(day, hour, stopping?) {
  server.setTime(new Date(2027, 0, day, hour));
  return nightlyBackupJob.run(context, stopping);
}

/** Files that claim a size and take no room. */
function putFiles(names, bytes = 0) {
  for (const name of names) {
    writeFileSync(join(folder, name), '');
    truncateSync(join(folder, name), bytes);
  }
}

beforeEach(async () => {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  await db.lastBackup.deleteMany();
});

test('the embedded server keeps one backup a night for 14 nights, and leaves other files alone', async () => {
  putFiles(['mine.backup', ...nights(1, 2), 'nightly-2027-01-03.backup.0a.unfinished']);
  await runAt(15, 11);
  expect(files()).toEqual(['mine.backup', ...nights(2, 15)]);
  await runAt(16, 2);
  expect(files()).toEqual(['mine.backup', ...nights(2, 15)]);
  await runAt(30, 3);
  expect(files()).toEqual(['mine.backup', ...nights(30)]);

  const madeAt = new Date(2027, 0, 30, 3).toISOString();
  expect(await lastBackupTime(db)).toBe(madeAt);
  await restoreBackup(context, join(folder, ...nights(30)), { overwrite: true });
  expect(await lastBackupTime(db)).toBe(madeAt);
});

test('on a full disk, expired backups go although no new one can be made, but never the newest', async () => {
  putFiles(nights(1, 2, 3));
  pretendRoom(() => 0);
  await expect(runAt(30, 3)).rejects.toThrow('There is no room for a backup');
  expect(files()).toEqual(nights(3));
  expect(await lastBackupTime(db)).toBeNull();
});

test('the oldest backups make room for a new one, unless that would not be enough', async () => {
  pretendRoom(() => 0);
  putFiles(nights(1, 2, 3, 4), 1e6);
  await expect(runAt(5, 3)).rejects.toThrow('There is no room for a backup');
  expect(files()).toEqual(nights(1, 2, 3, 4));

  putFiles(nights(1, 2, 3, 4), 30e6);
  await runAt(5, 4);
  expect(files()).toEqual(nights(3, 4, 5));
});

test('a backup gives up when the server stops, and leaves nothing behind', async () => {
  await expect(runAt(1, 3, AbortSignal.abort())).rejects.toThrow('aborted');
  expect(files()).toEqual([]);
  expect(await db.$queryRaw`SELECT 1 FROM pg_namespace WHERE nspname = 'snapshot'`).toEqual([]);
});

const person = (id, firstName) =>
  `INSERT INTO "Person" ("id", "churchId", "firstName", "lastName") VALUES ('${id}', '${church.id}', ${firstName}, 'Ruiz')`;
/** Writes a row while one of the database's rules is off, as a bad disk might. */
const behindItsBack = (setRule, write) => `${setRule(false)}; ${write}; ${setRule(true)}`;

test.each([
  [
    'a link to a row that is gone',
    behindItsBack(
      (on) => `SET session_replication_role = ${on ? 'origin' : 'replica'}`,
      `INSERT INTO "Milestone" VALUES ('damaged', '${church.id}', 'gone', 'Wed', '2000-01-01')`,
    ),
  ],
  [
    'a row that is there twice',
    behindItsBack(
      (on) =>
        `UPDATE pg_index SET indisunique = ${on} WHERE indexrelid IN ('"Person_pkey"'::regclass, '"Person_id_churchId_key"'::regclass)`,
      `${person('damaged', "'Ana'")}; ${person('damaged', "'Ana'")}`,
    ),
  ],
  [
    'a value out of bounds',
    `ALTER TABLE "Person" DROP CONSTRAINT "Person_firstName_check"; ${person('damaged', "''")};
     ALTER TABLE "Person" ADD CHECK (length("firstName") BETWEEN 1 AND 50) NOT VALID`,
  ],
])('%s gives no backup, since none could be restored', async (_, damage) => {
  await db.$executeRawUnsafe(damage);
  onTestFinished(() =>
    db.$executeRawUnsafe(`DELETE FROM "Milestone"; DELETE FROM "Person" WHERE "id" = 'damaged'`),
  );
  putFiles(nights(1));
  await expect(runAt(30, 3)).rejects.toThrow('table "Person" is damaged');
  expect(files()).toEqual(nights(1));
  expect(await lastBackupTime(db)).toBeNull();
});
