import { sep } from 'node:path';
import Postgrator from 'postgrator';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Queries } from './queries';

export const VERSION_TABLE = 'schemaversion';

/** For migrations, backups and restores, which take as long as the church is large. */
export const NO_TIMEOUT = { timeout: 86_400_000 };

export function migrationsOf(tx: Queries): Postgrator {
  return new Postgrator({
    driver: 'pg',
    schemaTable: VERSION_TABLE,
    migrationPattern: `${MIGRATIONS_FOLDER.replaceAll(sep, '/').replace(/[*?()[\]{}]/g, '[$&]')}/*.sql`,
    newline: 'LF',
    // Prisma reads rows from a single statement only, and runs several only if it reads none.
    async execQuery(sql) {
      if (/^\s*SELECT[^;]*;?\s*$/.test(sql)) return { rows: await tx.$queryRawUnsafe(sql) };
      await tx.$executeRawUnsafe(sql);
      return { rows: [] };
    },
  });
}

/** Whoever changes the schema takes turns: servers that start together, and a restore. */
export async function lockSchema(tx: Queries): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('church-directory migrations'))`;
}

/** Applies the missing migrations. In one transaction, that is all of them or none. */
export async function migrate(tx: Queries): Promise<void> {
  await lockSchema(tx);
  const migrations = migrationsOf(tx);
  if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
    throw new OperatorError(
      'This database was written by a newer Church Directory. Upgrade the program.',
    );
  }
  await migrations.migrate();
}
