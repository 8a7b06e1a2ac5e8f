import { setTimeout as sleep } from 'node:timers/promises';
import type { PrismaClient } from '../generated/client';
import { NO_TIMEOUT } from './migrate';
import type { Queries } from './queries';

export interface FrozenTable {
  name: string;
  bytes: number;
  /** Each row's `ctid`. A row stays in its place for as long as nobody changes it. */
  places: string[];
}

/** Some tables as of one moment. */
export interface Snapshot {
  tables: FrozenTable[];
  /** Each row as JSON. */
  rowsAt(table: string, places: string[]): Promise<string[]>;
  /** Any other question. Its answer may be as of a later moment. */
  ask<Row>(sql: string, ...values: unknown[]): Promise<Row[]>;
}

export type WithSnapshot = (
  db: PrismaClient,
  tables: string[],
  work: (snapshot: Snapshot) => Promise<void>,
) => Promise<void>;

async function listRows(tx: Queries, names: string[]): Promise<FrozenTable[]> {
  const tables = [];
  for (const name of names) {
    const [{ bytes, places }] = await tx.$queryRawUnsafe<[{ bytes: number; places?: string }]>(`
      SELECT pg_table_size('"${name}"')::float8 AS bytes, string_agg(ctid::text, ' ') AS places
      FROM "${name}"`);
    tables.push({ name, bytes, places: places?.split(' ') ?? [] });
  }
  return tables;
}

const presentRow = (table: string) =>
  `(SELECT row_to_json(item.*)::text FROM "${table}" item WHERE item.ctid = wanted.place)`;

function snapshotOf(
  tables: FrozenTable[],
  ask: Snapshot['ask'],
  rowIn: (table: string) => string,
): Snapshot {
  return {
    tables,
    ask,
    async rowsAt(table, places) {
      const rows = await ask<{ json: string }>(
        `SELECT ${rowIn(table)} AS json FROM unnest(string_to_array($1, ' ')::tid[]) wanted (place)`,
        places.join(' '),
      );
      return rows.map(({ json }) => json);
    },
  };
}

export async function lockTables(
  tx: Queries,
  tables: string[],
  mode: 'SHARE' | 'EXCLUSIVE',
): Promise<void> {
  const names = tables.map((table) => `"${table}"`).join(', ');
  await tx.$executeRawUnsafe(`LOCK ${names} IN ACCESS ${mode} MODE`);
}

/** Holds a connection throughout: for PostgreSQL, and for a command that has the database to itself. */
export const inOneTransaction: WithSnapshot = (db, tables, work) =>
  db.$transaction(
    async (tx) => {
      // Before the snapshot, to which the tables of a restore under way would look empty. Writes go on.
      await lockTables(tx, tables, 'SHARE');
      const ask: Snapshot['ask'] = (sql, ...values) => tx.$queryRawUnsafe(sql, ...values);
      await work(snapshotOf(await listRows(tx, tables), ask, presentRow));
    },
    { ...NO_TIMEOUT, isolationLevel: 'RepeatableRead' },
  );

/** The first row to leave a place is the one that the snapshot listed there. */
const KEEP_CHANGED_ROWS = `
  CREATE SCHEMA snapshot;
  CREATE UNLOGGED TABLE snapshot.kept (name text, place tid, json text, PRIMARY KEY (name, place));
  CREATE FUNCTION snapshot.keep() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO snapshot.kept VALUES (TG_TABLE_NAME, OLD.ctid, row_to_json(OLD)) ON CONFLICT DO NOTHING;
    RETURN NULL;
  END $$`;

const keepRowsOf = (table: string) =>
  `CREATE TRIGGER keep AFTER UPDATE OR DELETE ON "${table}" FOR EACH ROW EXECUTE FUNCTION snapshot.keep()`;

const keptOrPresentRow = (table: string) =>
  `coalesce((SELECT json FROM snapshot.kept WHERE (name, kept.place) = ('${table}', wanted.place)), ${presentRow(table)})`;

/** Takes the triggers with it. A crash leaves them behind, so each start calls this too. */
export async function dropKeptRows(db: Queries): Promise<void> {
  await db.$executeRaw`DROP SCHEMA IF EXISTS snapshot CASCADE`;
}

const UNNOTICED_MS = 4;
const LONGEST_REST_MS = 5000;

/** Long enough that fewer than one request in twenty waits noticeably. */
function restAfter(milliseconds: number): number {
  const noticeable = Math.max(0, milliseconds - UNNOTICED_MS);
  return Math.min(milliseconds + 24 * noticeable, LONGEST_REST_MS);
}

/**
 * For a server on the embedded database, whose one connection a transaction would take from every
 * request. Rows are read a few at a time, while triggers keep those that writes change meanwhile.
 */
export function betweenRequests(signal?: AbortSignal): WithSnapshot {
  return async (db, tables, work) => {
    async function ask<Row>(sql: string, ...values: unknown[]): Promise<Row[]> {
      const start = performance.now();
      const rows = await db.$queryRawUnsafe<Row[]>(sql, ...values);
      await sleep(restAfter(performance.now() - start), null, { signal });
      return rows;
    }

    const frozen = await db.$transaction(async (tx) => {
      await dropKeptRows(tx);
      await tx.$executeRawUnsafe([KEEP_CHANGED_ROWS, ...tables.map(keepRowsOf)].join(';'));
      return listRows(tx, tables);
    });
    try {
      await work(snapshotOf(frozen, ask, keptOrPresentRow));
    } finally {
      await dropKeptRows(db);
    }
  };
}
