import { sep } from 'node:path';
import type { Pool } from 'pg';
import Postgrator from 'postgrator';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../paths';

/** Applies the missing migrations, all or none. Servers that start together take turns. */
export async function migrate(pool: Pool): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query('BEGIN');
    await connection.query(`SELECT pg_advisory_xact_lock(hashtext('church-directory migrations'))`);
    const migrations = new Postgrator({
      driver: 'pg',
      migrationPattern: `${MIGRATIONS_FOLDER.replaceAll(sep, '/').replace(/[*?()[\]{}]/g, '[$&]')}/*.sql`,
      newline: 'LF',
      execQuery: (sql) => connection.query(sql),
    });
    if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
      throw new OperatorError(
        'This database was written by a newer Church Directory. Upgrade the program.',
      );
    }
    await migrations.migrate();
    await connection.query('COMMIT');
    connection.release();
  } catch (error) {
    await connection.query('ROLLBACK').finally(() => connection.release());
    throw error;
  }
}
