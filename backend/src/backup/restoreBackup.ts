import type { Context } from '../context';
import type { Queries } from '../database/queries';
import { lockSchema, NO_TIMEOUT } from '../database/migrate';
import { OperatorError } from '../operatorError';
import { resetEveryCopy } from '../services/write/churchWrite';
import { readBackup } from './readBackup';
import { reinstateAdmins, repeatErasures } from './repeatErasures';
import { replaceTables } from './replaceTables';
import { lockTables } from './tables';

export interface Restored {
  madeAt: string;
  churches: number;
  people: number;
  erasuresRepeated: number;
}

/** What a restore must not turn back. The lock keeps a running server from adding to it meanwhile. */
async function whatOutlasts(tx: Queries) {
  await lockTables(tx, 'EXCLUSIVE');
  return {
    // Running servers hold the secret in memory.
    secrets: await tx.secret.findMany({ where: { name: 'server' } }),
    erasures: await tx.erasure.findMany({ orderBy: { at: 'asc' } }),
    stamp: (await tx.church.aggregate({ _max: { stamp: true } }))._max.stamp?.getTime() ?? 0,
    admins: await tx.user.findMany({ where: { role: 'admin', status: 'active' } }),
  };
}

/** One transaction: whatever goes wrong, the database stays as it was. No session survives it. */
export async function restoreBackup(
  { db, clock }: Context,
  file: string,
  { overwrite }: { overwrite: boolean },
): Promise<Restored> {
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
      const erasuresRepeated = await repeatErasures(tx, live.erasures);
      await reinstateAdmins(tx, live.admins);
      // Past any stamp that a device may hold, even if the clock has gone back.
      await resetEveryCopy(tx, new Date(Math.max(clock().getTime(), live.stamp + 1)));
      return {
        madeAt: backup.header.createdAt,
        churches: await tx.church.count(),
        people: await tx.person.count(),
        erasuresRepeated,
      };
    }, NO_TIMEOUT);
  } finally {
    await backup.close();
  }
}
