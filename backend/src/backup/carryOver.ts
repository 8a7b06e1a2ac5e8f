import { wallClock } from '@church-directory/core';
import type { Queries } from '../database/queries';
import type { Erasure, User } from '../generated/client';
import { dropHiddenBirthdays } from '../services/church/visibility';
import { archivePeople } from '../services/directory/archiving';
import { eraseRecords } from '../services/directory/erasure';
import type { ChurchWrite } from '../services/write/churchWrite';
import { withdrawals } from './withdrawals';

export type Admin = Pick<User, 'id' | 'email' | 'churchId'>;

/** How many of each kind, under a label for the operator. */
export type Carried = Record<string, number>;

export const ACTIVE_ADMIN = { role: 'admin', status: 'active' } as const;

/** Begins a statement in which `later` holds the latest recorded state of a table's rows. */
const withLater = (source: string) => `
  WITH later AS MATERIALIZED (
    SELECT item.* FROM "AccessChange", jsonb_populate_record(NULL::"${source}", "values") item
    WHERE "source" = '${source}')`;

async function repeatErasures(tx: Queries): Promise<number> {
  const erasures = await tx.$queryRawUnsafe<Erasure[]>(`${withLater('Erasure')}
    SELECT * FROM later WHERE "id" NOT IN (SELECT "id" FROM "Erasure") ORDER BY "at"`);
  for (const erasure of erasures) {
    const repeat = await eraseRecords({ tx, churchId: erasure.churchId, now: erasure.at }, erasure);
    // Under its first id, by which a later backup knows it.
    await tx.erasure.update({ where: { id: repeat.id }, data: { id: erasure.id } });
  }
  return erasures.length;
}

/** If none of the backup's admins is one still, the church keeps the admins that it had last. */
async function keepLastAdmins({ tx, churchId }: ChurchWrite, present: Admin[]): Promise<number> {
  if ((await tx.user.count({ where: { churchId, ...ACTIVE_ADMIN } })) > 0) return 0;
  let admins = present.filter((admin) => admin.churchId === churchId);
  if (admins.length === 0) {
    admins = await tx.$queryRawUnsafe<Admin[]>(
      `${withLater('User')}
       SELECT "id", "email" FROM later WHERE "churchId" = $1 AND "role" = 'admin' AND "status" = 'active'`,
      churchId,
    );
  }
  for (const { id, email } of admins) {
    await tx.application.deleteMany({ where: { user: { email }, status: 'pending' } });
    await tx.user.upsert({
      where: { email },
      create: { id, email, churchId, ...ACTIVE_ADMIN },
      update: { churchId, ...ACTIVE_ADMIN },
    });
  }
  return admins.length;
}

async function repeatArchiving(write: ChurchWrite): Promise<number> {
  const people = await write.tx.$queryRawUnsafe<{ id: string }[]>(
    `${withLater('Person')} SELECT "id" FROM later WHERE "status" = 'archived'`,
  );
  const ids = people.map(({ id }) => id);
  const log = await archivePeople(write, ids);
  return log.filter(({ action }) => action === 'archive').length;
}

/** Takes from the restored rows whatever the table AccessChange says has been withdrawn since. */
export async function carryOver(tx: Queries, now: Date, presentAdmins: Admin[]): Promise<Carried> {
  const carried: Carried = {};
  const count = (label: string, rows: number) => {
    if (rows > 0) carried[label] = (carried[label] ?? 0) + rows;
  };

  await tx.$executeRaw`SET LOCAL church_directory.restoring = on`;
  count('Erasures repeated', await repeatErasures(tx));
  for (const { label, source, statements } of withdrawals) {
    for (const [step, statement] of statements.entries()) {
      const rows = await tx.$executeRawUnsafe(`${withLater(source)} ${statement}`);
      if (step === 0) count(label, rows);
    }
  }
  for (const { id: churchId, timeZone } of await tx.church.findMany()) {
    const write = { tx, churchId, now, today: wallClock(timeZone, now).date };
    count(
      'Admins kept, as none of the earlier ones is left',
      await keepLastAdmins(write, presentAdmins),
    );
    count('People archived', await repeatArchiving(write));
    await dropHiddenBirthdays(write);
  }
  return carried;
}
