import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { UNFINISHED_SUFFIX, writeBackup } from '../backup/writeBackup';
import type { Context } from '../context';
import type { Job } from './job';

const DAY_MS = 86_400_000;
const DAYS_KEPT = 14;
const NIGHTLY_FILE = /^nightly-\d{4}-\d\d-\d\d\.backup$/;

/** A night begins at 03:00 by the server's own clock. */
function fileOfNight(time: number): string {
  const minutesBehindUtc = new Date(time).getTimezoneOffset() + 3 * 60;
  return `nightly-${new Date(time - minutesBehindUtc * 60_000).toISOString().slice(0, 10)}.backup`;
}

async function backUpOncePerNight(context: Context): Promise<void> {
  const folder = join(context.config.dataDir, 'backups');
  const now = context.clock().getTime();
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const files = await readdir(folder);
  // An empty database has nothing to keep, and its backups would push out those of a lost one.
  if (files.includes(fileOfNight(now)) || (await context.db.church.count()) === 0) return;

  const remove = (names: string[]) => Promise.all(names.map((name) => rm(join(folder, name))));
  await remove(files.filter((name) => name.endsWith(UNFINISHED_SUFFIX)));
  await writeBackup(context, join(folder, fileOfNight(now)));
  const expired = fileOfNight(now - DAYS_KEPT * DAY_MS);
  await remove(files.filter((name) => NIGHTLY_FILE.test(name) && name <= expired));
}

/** Looks every hour, so that a machine that is off at night catches up. */
export const nightlyBackupJob: Job = {
  name: 'nightly backup',
  schedule: '10 * * * *',
  run: backUpOncePerNight,
};
