import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { Context } from '../context';
import { VERSION_TABLE } from '../database/migrate';
import { inOneTransaction, type Snapshot, type WithSnapshot } from '../database/snapshot';
import { writeWholeFile } from '../flushToDisk';
import { checkTables } from './checkTables';
import { FORMAT, FORMAT_VERSION, type Header, type TableHeading } from './format';
import { recordBackup } from './lastBackup';
import { BACKED_UP_TABLES } from './tables';

/** About what the embedded database reads in the time that it takes for one photo. */
const SLICE_BYTES = 40_000;

const line = (value: Header | TableHeading) => `${JSON.stringify(value)}\n`;

/** Gzip members in a row are one gzip file. Photos hold no repeats, and looking for some takes most of the time. */
function pack(text: string, table?: string): Promise<Buffer> {
  const strategy = table === 'Photo' ? constants.Z_HUFFMAN_ONLY : constants.Z_DEFAULT_STRATEGY;
  return promisify(gzip)(text, { level: 1, strategy, chunkSize: 4 * SLICE_BYTES });
}

async function* dump(snapshot: Snapshot, madeAt: Date): AsyncGenerator<Buffer> {
  const [migrated] = await snapshot.ask<{ version: number }>(
    `SELECT max(version)::int AS version FROM ${VERSION_TABLE}`,
  );
  yield pack(
    line({
      format: FORMAT,
      version: FORMAT_VERSION,
      schema: migrated!.version,
      createdAt: madeAt.toISOString(),
      tables: snapshot.tables.length,
    }),
  );
  for (const { name, bytes, places } of snapshot.tables) {
    yield pack(line({ table: name, rows: places.length }));
    const perSlice = Math.ceil((places.length * SLICE_BYTES) / Math.max(bytes, SLICE_BYTES));
    for (let first = 0; first < places.length; first += perSlice) {
      const rows = await snapshot.rowsAt(name, places.slice(first, first + perSlice));
      // A line break can only be white space inside a `json` column.
      yield pack(rows.map((row) => `${row.replaceAll('\n', ' ')}\n`).join(''), name);
    }
  }
}

/** Every church as of one moment. The file appears only if a restore would take it. */
export async function writeBackup(
  { db, clock }: Context,
  file: string,
  withSnapshot: WithSnapshot = inOneTransaction,
): Promise<void> {
  const madeAt = clock();
  await withSnapshot(db, BACKED_UP_TABLES, async (snapshot) => {
    await checkTables(snapshot);
    await writeWholeFile(file, dump(snapshot, madeAt));
  });
  await recordBackup(db, madeAt);
}
