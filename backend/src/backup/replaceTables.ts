import type { Queries } from '../database/queries';
import { sqlStateOf } from '../database/failures';
import { migrationsOf, VERSION_TABLE } from '../database/migrate';
import { OperatorError } from '../operatorError';
import { damaged, fromNewerRelease, type Backup } from './readBackup';
import { ALL_TABLES } from './tables';

const OWN_TABLES = [...ALL_TABLES, VERSION_TABLE];

/** The tables, functions and types in the schema, apart from those that an extension brought. */
const OBJECTS = `
  SELECT kind, object::text, name FROM (
    SELECT 'TABLE' AS kind, oid, oid::regclass::text AS object, relname::text AS name, relnamespace AS home
    FROM pg_class WHERE relkind = 'r'
    UNION ALL SELECT 'ROUTINE', oid, oid::regprocedure::text, NULL, pronamespace FROM pg_proc
    UNION ALL SELECT 'TYPE', oid, oid::regtype::text, NULL, typnamespace FROM pg_type WHERE typtype = 'e'
  ) objects
  WHERE home = quote_ident(current_schema())::regnamespace
    AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')`;

async function objectsOf(tx: Queries, kind: 'TABLE' | 'ROUTINE' | 'TYPE') {
  return tx.$queryRawUnsafe<{ object: string; name: string }[]>(`${OBJECTS} AND kind = $1`, kind);
}

async function dropEverything(tx: Queries): Promise<void> {
  const foreign = (await objectsOf(tx, 'TABLE')).find(({ name }) => !OWN_TABLES.includes(name));
  if (foreign) {
    throw new OperatorError(
      `The database also holds another program's table, ${foreign.name}. Restore into a database of its own.`,
    );
  }
  for (const kind of ['TABLE', 'ROUTINE', 'TYPE'] as const) {
    const objects = (await objectsOf(tx, kind)).map(({ object }) => object);
    await tx.$executeRawUnsafe(`DROP ${kind} ${objects.join(', ')}`);
  }
}

/**
 * Rows refer to each other in circles and must keep their stamps, so they are loaded without foreign
 * keys and triggers. Putting the keys back checks every row. Unlike a replica's role, this needs no superuser.
 */
async function withoutLinks(tx: Queries, load: () => Promise<void>): Promise<void> {
  const steps = await tx.$queryRaw<{ off: string; on: string }[]>`
    SELECT
      format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS "off",
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS "on"
    FROM pg_constraint WHERE contype = 'f' AND connamespace = quote_ident(current_schema())::regnamespace`;
  for (const { object } of await objectsOf(tx, 'TABLE')) {
    steps.push({
      off: `ALTER TABLE ${object} DISABLE TRIGGER USER`,
      on: `ALTER TABLE ${object} ENABLE TRIGGER USER; ANALYZE ${object}`,
    });
  }
  await tx.$executeRawUnsafe(steps.map((step) => step.off).join(';'));
  await load();
  await tx.$executeRawUnsafe(
    steps
      .map((step) => step.on)
      .reverse()
      .join(';'),
  );
}

async function advanceCounters(tx: Queries): Promise<void> {
  const counters = await tx.$queryRaw<{ statement: string }[]>`
    SELECT format('SELECT setval(pg_get_serial_sequence(%L, %L), max(%2$I)) FROM %1$s',
      quote_ident(table_name), column_name) AS statement
    FROM information_schema.columns WHERE table_schema = current_schema() AND is_identity = 'YES'`;
  for (const { statement } of counters) await tx.$executeRawUnsafe(statement);
}

async function loadRows(tx: Queries, backup: Backup): Promise<void> {
  for await (const { table, rows } of backup.batches()) {
    await tx.$executeRawUnsafe(
      `INSERT INTO "${table}" SELECT * FROM json_populate_recordset(NULL::"${table}", $1::json)`,
      rows,
    );
  }
  await advanceCounters(tx);
}

/** Rebuilds the schema as it was when the backup was made, fills it, and migrates it from there. */
export async function replaceTables(tx: Queries, backup: Backup): Promise<void> {
  const migrations = migrationsOf(tx);
  if (backup.header.schema > (await migrations.getMaxVersion())) throw fromNewerRelease();
  await dropEverything(tx);
  await migrations.migrate(String(backup.header.schema));
  try {
    await withoutLinks(tx, () => loadRows(tx, backup));
  } catch (error) {
    const isBadRow = /^(22|23|42P01)/.test(sqlStateOf(error) ?? '');
    throw isBadRow ? damaged() : error;
  }
  await migrations.migrate();
}
