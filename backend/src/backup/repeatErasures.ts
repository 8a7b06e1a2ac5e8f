import type { Queries } from '../database/queries';
import type { Erasure, User } from '../generated/client';
import { eraseRecords } from '../services/directory/erasure';

/** Erases again whoever was erased after the backup was made, and answers how many that was. */
export async function repeatErasures(tx: Queries, erasures: Erasure[]): Promise<number> {
  const known = new Set((await tx.erasure.findMany()).map(({ id }) => id));
  const later = erasures.filter(({ id }) => !known.has(id));
  for (const erasure of later) {
    const repeat = await eraseRecords({ tx, churchId: erasure.churchId, now: erasure.at }, erasure);
    // Under its first id, by which a later backup knows it.
    await tx.erasure.update({ where: { id: repeat.id }, data: { id: erasure.id } });
  }
  return later.length;
}

/** If every admin in the backup has since been erased, the church keeps the admins it has now. */
export async function reinstateAdmins(tx: Queries, admins: User[]): Promise<void> {
  const standing = { role: 'admin', status: 'active' } as const;
  for (const { id: churchId } of await tx.church.findMany()) {
    if ((await tx.user.count({ where: { churchId, ...standing } })) > 0) continue;
    for (const { id, email } of admins.filter((admin) => admin.churchId === churchId)) {
      await tx.application.deleteMany({ where: { user: { email }, status: 'pending' } });
      await tx.user.upsert({
        where: { email },
        create: { id, email, churchId, ...standing },
        update: { churchId, ...standing },
      });
    }
  }
}
