import type { Context } from '../context';
import type { Queries } from '../database/queries';
import { lockSchema, NO_TIMEOUT } from '../database/migrate';
import { lockTables } from '../database/snapshot';
import { OperatorError } from '../operatorError';
import { resetEveryCopy } from '../services/write/churchWrite';
import { mergeIntoTable, readAccessFile, readAccessTable } from './accessChanges';
import { ACTIVE_ADMIN, carryOver, type Carried } from './carryOver';
import { recordBackup } from './lastBackup';
import { readBackup } from './readBackup';
import { replaceTables } from './replaceTables';
import { ALL_TABLES } from './tables';

export interface Restored {
  madeAt: string;
  churches: number;
  people: number;
  /** Null when neither the database nor the data folder knew of anything later. */
  carried: Carried | null;
}

/** What a restore must not turn back. The lock keeps a running server from adding to it meanwhile. */
async function whatOutlasts(tx: Queries) {
  await lockTables(tx, ALL_TABLES, 'EXCLUSIVE');
  return {
    // Running servers hold the secret in memory.
    secrets: await tx.secret.findMany({ where: { name: 'server' } }),
    accessChanges: await readAccessTable(tx),
    stamp: (await tx.church.aggregate({ _max: { stamp: true } }))._max.stamp?.getTime() ?? 0,
    admins: await tx.user.findMany({ where: ACTIVE_ADMIN }),
  };
}

/** One transaction: whatever goes wrong, the database stays as it was. No session survives it. */
export async function restoreBackup(
  { db, clock, config }: Context,
  file: string,
  { overwrite }: { overwrite: boolean },
): Promise<Restored> {
  const savedChanges = await readAccessFile(config.dataDir);
  const backup = await readBackup(file);
  try {
    return await db.$transaction(async (tx) => {
      await lockSchema(tx);
      if (!overwrite && (await tx.church.count()) > 0) {
        throw new OperatorError(
          'This database already holds a church. To replace everything in it, add --overwrite.',
        );
      }
      const live = await whatOutlasts(tx);
      await replaceTables(tx, backup);
      await tx.secret.createMany({ data: live.secrets });
      const records = [live.accessChanges, savedChanges].filter((changes) => changes.length > 0);
      for (const changes of records) await mergeIntoTable(tx, changes);
      const carried = records.length > 0 ? await carryOver(tx, clock(), live.admins) : null;
      await recordBackup(tx, new Date(backup.header.createdAt));
      // Past any stamp that a device may hold, even if the clock has gone back.
      await resetEveryCopy(tx, new Date(Math.max(clock().getTime(), live.stamp + 1)));
      return {
        madeAt: backup.header.createdAt,
        churches: await tx.church.count(),
        people: await tx.person.count(),
        carried,
      };
    }, NO_TIMEOUT);
  } finally {
    await backup.close();
  }
}
