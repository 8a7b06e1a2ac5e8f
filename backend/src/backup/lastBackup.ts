import type { Queries } from '../database/queries';

export async function recordBackup(db: Queries, madeAt: Date): Promise<void> {
  await db.lastBackup.createMany({ data: { madeAt }, skipDuplicates: true });
  await db.lastBackup.deleteMany({ where: { madeAt: { lt: madeAt } } });
}

/** When the last backup that was finished began, or null if there is none on record. */
export async function lastBackupTime(db: Queries): Promise<string | null> {
  const last = await db.lastBackup.findFirst({ orderBy: { madeAt: 'desc' } });
  return last?.madeAt.toISOString() ?? null;
}
