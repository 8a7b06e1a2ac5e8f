import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { writeBackup } from '../backup/writeBackup';
import type { Context } from '../context';
import { freeBytesIn, LOG_FILE_BYTES } from '../database/diskSpace';
import { betweenRequests } from '../database/snapshot';
import { DAY_MS, MINUTE_MS } from '../durations';
import { UNFINISHED_SUFFIX } from '../flushToDisk';
import { OperatorError } from '../operatorError';
import type { Job } from './job';

const DAYS_KEPT = 14;
const NIGHTLY_FILE = /^nightly-\d{4}-\d\d-\d\d\.backup$/;

/** A night begins at 03:00 by the server's own clock. */
function fileOfNight(time: number): string {
  const minutesBehindUtc = new Date(time).getTimezoneOffset() + 3 * 60;
  return `nightly-${new Date(time - minutesBehindUtc * MINUTE_MS).toISOString().slice(0, 10)}.backup`;
}

/** A backup that filled the disk would stop the database. Files go, oldest first, only if that is enough. */
async function makeRoom({ db }: Context, folder: string, spare: string[]): Promise<void> {
  const [{ bytes }] = await db.$queryRaw<[{ bytes: number }]>`
    SELECT sum(pg_table_size(relid))::float8 AS bytes FROM pg_stat_user_tables`;
  let missing = bytes + 2 * LOG_FILE_BYTES - (await freeBytesIn(folder));
  const going = [];
  for (const name of spare) {
    if (missing <= 0) break;
    missing -= (await stat(join(folder, name))).size;
    going.push(name);
  }
  if (missing > 0) {
    throw new OperatorError(
      `There is no room for a backup in ${folder}. Free at least ${Math.ceil(missing / 1e6)} MB on its disk.`,
    );
  }
  for (const name of going) await rm(join(folder, name));
}

async function backUpOncePerNight(context: Context, stopping?: AbortSignal): Promise<void> {
  const folder = join(context.config.dataDir, 'backups');
  const now = context.clock().getTime();
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = (await readdir(folder)).sort();
  // An empty database has nothing to keep, and its backups would push out those of a lost one.
  if (files.includes(fileOfNight(now)) || (await context.db.church.count()) === 0) return;

  const remove = (names: string[]) => Promise.all(names.map((name) => rm(join(folder, name))));
  const isExpired = (name: string) => name <= fileOfNight(now - DAYS_KEPT * DAY_MS);
  // The newest stays, however old, until there is a newer one.
  const older = files.filter((name) => NIGHTLY_FILE.test(name));
  const newest = older.splice(-1);

  await remove(files.filter((name) => name.endsWith(UNFINISHED_SUFFIX)));
  await remove(older.filter(isExpired));
  const spare = older.filter((name) => !isExpired(name));
  await makeRoom(context, folder, spare);
  await writeBackup(context, join(folder, fileOfNight(now)), betweenRequests(stopping));
  await remove(newest.filter(isExpired));
}

/** Looks every hour, so that a machine that is off at night, or a backup that failed, catches up. */
export const nightlyBackupJob: Job = {
  name: 'nightly backup',
  schedule: '10 * * * *',
  run: backUpOncePerNight,
};
