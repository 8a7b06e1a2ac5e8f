import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Context } from '../context';
import type { Queries } from '../database/queries';
import { migrationsOf, NO_TIMEOUT } from '../database/migrate';
import { flushToDisk, moveIntoPlace } from '../flushToDisk';
import { FORMAT, FORMAT_VERSION, type Header, type TableHeading } from './format';
import { BACKED_UP_TABLES, BATCH_BYTES, lockTables } from './tables';

export const UNFINISHED_SUFFIX = '.unfinished';

const line = (value: Header | TableHeading) => `${JSON.stringify(value)}\n`;

async function* dumpTable(tx: Queries, table: string): AsyncGenerator<string> {
  const [{ rows, bytes }] = await tx.$queryRawUnsafe<[{ rows: number; bytes: number }]>(
    `SELECT count(*)::int AS rows, pg_table_size('"${table}"')::float8 AS bytes FROM "${table}"`,
  );
  yield line({ table, rows });

  const perBatch = Math.ceil((rows * BATCH_BYTES) / Math.max(bytes, BATCH_BYTES));
  await tx.$executeRawUnsafe(
    `DECLARE dump NO SCROLL CURSOR FOR SELECT row_to_json(item.*)::text AS json FROM "${table}" item`,
  );
  for (let written = 0; written < rows; written += perBatch) {
    const batch = await tx.$queryRawUnsafe<{ json: string }[]>(`FETCH ${perBatch} FROM dump`);
    // A line break can only be white space inside a `json` column.
    yield batch.map(({ json }) => `${json.replaceAll('\n', ' ')}\n`).join('');
  }
  await tx.$executeRawUnsafe('CLOSE dump');
}

async function* dump(tx: Queries, now: Date): AsyncGenerator<string> {
  // Before the snapshot, to which the tables of a restore under way would look empty. Writes go on.
  await lockTables(tx, 'SHARE');
  yield line({
    format: FORMAT,
    version: FORMAT_VERSION,
    schema: await migrationsOf(tx).getDatabaseVersion(),
    createdAt: now.toISOString(),
    tables: BACKED_UP_TABLES.length,
  });
  for (const table of BACKED_UP_TABLES) yield* dumpTable(tx, table);
}

/** Every church as of one moment. The file appears whole or not at all, for its owner's eyes only. */
export async function writeBackup({ db, clock }: Context, file: string): Promise<void> {
  const unfinished = `${file}.${randomBytes(4).toString('hex')}${UNFINISHED_SUFFIX}`;
  try {
    await db.$transaction(
      (tx) =>
        pipeline(
          dump(tx, clock()),
          createGzip({ level: 1, chunkSize: BATCH_BYTES }),
          createWriteStream(unfinished, { flags: 'wx', mode: 0o600 }),
        ),
      { ...NO_TIMEOUT, isolationLevel: 'RepeatableRead' },
    );
    await flushToDisk(unfinished, 'file');
    await moveIntoPlace(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
