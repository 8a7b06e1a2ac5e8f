import type { Context } from '../context';
import { freeBytesIn, LOG_FILE_BYTES } from '../database/diskSpace';
import { OperatorError } from '../operatorError';
import { Refusal } from '../refusal';

/** Anyone may ask, so the disk is tried no more often than this. */
const DISK_CHECK_MS = 1000;
const diskCheckedAt = new WeakMap<Context, number>();

/** A megabyte that must go to a temporary file, as a large sync's rows do. No row is written. */
const SPILL_TO_DISK = `
  DO $$ BEGIN
    SET LOCAL work_mem = '64kB';
    PERFORM count(*) FROM unnest(array_fill(repeat('x', 4000), ARRAY[250]));
  END $$`;

async function checkDisk({ db, config }: Context): Promise<void> {
  await db.$executeRawUnsafe(SPILL_TO_DISK);
  if (!config.databaseUrl && (await freeBytesIn(config.dataDir)) < LOG_FILE_BYTES) {
    const cause = new OperatorError('The disk that holds DATA_DIR is full.');
    throw new Refusal('database_unavailable', { cause });
  }
}

export async function checkHealth(context: Context): Promise<{ status: 'ok' }> {
  await context.db.$queryRaw`SELECT 1`;
  const now = context.clock().getTime();
  if (Math.abs(now - (diskCheckedAt.get(context) ?? 0)) >= DISK_CHECK_MS) {
    await checkDisk(context);
    diskCheckedAt.set(context, now);
  }
  return { status: 'ok' };
}
