import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Context } from '../context';
import type { Queries } from '../database/queries';
import { writeWholeFile } from '../flushToDisk';
import { OperatorError } from '../operatorError';

// Triggers fill the table AccessChange. A copy of it lies in the data folder, for when the database is lost.

const accessChange = z.object({
  source: z.string(),
  key: z.string(),
  values: z.record(z.string(), z.unknown()),
  revision: z.int(),
});
export type AccessChange = z.infer<typeof accessChange>;

const savedChanges = z.object({ version: z.literal(1), changes: z.array(accessChange) });

export const accessFile = (dataDir: string): string => join(dataDir, 'access-changes.json');

export async function readAccessTable(db: Queries): Promise<AccessChange[]> {
  const [{ changes }] = await db.$queryRaw<[{ changes: AccessChange[] }]>`
    SELECT coalesce(json_agg(item), '[]') AS changes FROM "AccessChange" item`;
  return changes;
}

export async function readAccessFile(dataDir: string): Promise<AccessChange[]> {
  const file = accessFile(dataDir);
  try {
    return savedChanges.parse(JSON.parse(await readFile(file, 'utf8'))).changes;
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') return [];
    if (syscall) throw error;
    throw new OperatorError(
      `${file} is damaged, or from a newer Church Directory. It says what was withdrawn since the backup. ` +
        'To restore without it, move it aside.',
    );
  }
}

/** Those of `changes` that `known` has no record of, or only an earlier one. */
function laterThan(known: AccessChange[], changes: AccessChange[]): AccessChange[] {
  const revisions = new Map(known.map((change) => [rowOf(change), change.revision]));
  return changes.filter((change) => change.revision > (revisions.get(rowOf(change)) ?? -1));
}

const rowOf = ({ source, key }: AccessChange) => `${source} ${key}`;

export async function mergeIntoTable(tx: Queries, changes: AccessChange[]): Promise<void> {
  await tx.$executeRaw`
    INSERT INTO "AccessChange" AS known
    SELECT * FROM json_populate_recordset(NULL::"AccessChange", ${JSON.stringify(changes)}::json)
    ON CONFLICT ("source", "key") DO UPDATE SET "values" = excluded."values", "revision" = excluded."revision"
    WHERE excluded."revision" > known."revision"`;
}

const oneAtATime = pLimit(1);

/** Adds to the file and never takes from it: the database may be a new one in place of one that was lost. */
export function saveAccessChanges({ db, config }: Context): Promise<void> {
  return oneAtATime(async () => {
    const saved = await readAccessFile(config.dataDir).catch((error: unknown) => {
      // The table replaces a damaged file.
      if (error instanceof OperatorError) return [];
      throw error;
    });
    const later = laterThan(saved, await readAccessTable(db));
    if (later.length === 0) return;
    const changes = new Map([...saved, ...later].map((change) => [rowOf(change), change]));
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    await writeWholeFile(accessFile(config.dataDir), [
      JSON.stringify({ version: 1, changes: [...changes.values()] }),
    ]);
  });
}

/** Differs after any change, since revisions only rise. */
export async function accessFingerprint(db: Queries): Promise<string | null> {
  const [{ sum }] = await db.$queryRaw<[{ sum: string | null }]>`
    SELECT sum("revision")::text AS sum FROM "AccessChange"`;
  return sum;
}
