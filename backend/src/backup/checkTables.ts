import type { Snapshot } from '../database/snapshot';
import { OperatorError } from '../operatorError';

const columns = (table: string, numbers: string) => `(
  SELECT string_agg(quote_ident(attname), ', ' ORDER BY place)
  FROM unnest(${numbers}) WITH ORDINALITY AS key (number, place)
  JOIN pg_attribute ON attrelid = ${table} AND attnum = number)`;

/** A full sample reads the table itself, where an index may still vouch for rows that are gone. */
const rowsOf = (table: string) => `${table}::regclass::text || ' TABLESAMPLE SYSTEM (100)'`;

/** For each rule that a restore enforces, a query for the rows that break it. */
const SEARCHES = `
  SELECT coalesce(lost, own)::regclass::text AS "table", search FROM (
    SELECT attrelid AS own, NULL::oid AS lost, format('SELECT FROM %s WHERE num_nulls(%s) > 0',
      ${rowsOf('attrelid')}, string_agg(quote_ident(attname), ', ')) AS search
    FROM pg_attribute WHERE attnotnull AND attnum > 0 AND attrelid = ANY ($1::text[]::regclass[])
    GROUP BY attrelid
    UNION ALL
    SELECT conrelid, NULL, format('SELECT FROM %s WHERE NOT %s', ${rowsOf('conrelid')}, pg_get_expr(conbin, conrelid))
    FROM pg_constraint WHERE contype = 'c'
    UNION ALL
    SELECT indrelid, NULL, format('SELECT FROM %s WHERE %s AND (%3$s) IS NOT NULL GROUP BY %3$s HAVING count(*) > 1',
      ${rowsOf('indrelid')}, coalesce(pg_get_expr(indpred, indrelid), 'true'),
      (SELECT string_agg(pg_get_indexdef(indexrelid, place, true), ', ') FROM generate_series(1, indnkeyatts) place))
    FROM pg_index WHERE indisunique
    UNION ALL
    SELECT conrelid, confrelid, format('SELECT %s FROM %s WHERE (%1$s) IS NOT NULL EXCEPT SELECT %3$s FROM %4$s',
      ${columns('conrelid', 'conkey')}, ${rowsOf('conrelid')}, ${columns('confrelid', 'confkey')}, ${rowsOf('confrelid')})
    FROM pg_constraint WHERE contype = 'f'
  ) rules WHERE own = ANY ($1::text[]::regclass[])`;

/** The database checks a row when it is written, and does not notice what a bad disk does to it later. */
export async function checkTables(snapshot: Snapshot): Promise<void> {
  const names = snapshot.tables.map(({ name }) => `"${name}"`);
  const searches = await snapshot.ask<{ table: string; search: string }>(SEARCHES, names);
  for (const { table, search } of searches) {
    const broken = await snapshot.ask(`SELECT 1 AS found FROM (${search}) broken LIMIT 1`);
    if (broken.length > 0) {
      throw new OperatorError(
        `The database's table ${table} is damaged, so no backup was made: it could not be restored. ` +
          'Check the disk, then restore the last good backup.',
      );
    }
  }
}
