import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { z } from 'zod';
import { OperatorError, reasonOf } from '../operatorError';
import { envelope, FORMAT_VERSION, header, tableHeading, type Header } from './format';

/** How much of a table moves at a time. Prisma holds on to its last hundred queries. */
const BATCH_BYTES = 250_000;

/** Far more than the largest row, a photo. */
const LONGEST_LINE = 32_000_000;

export interface Batch {
  table: string;
  /** A JSON array, left unparsed: the database reads it, and loses no digit of a long number. */
  rows: string;
}

export interface Backup {
  header: Header;
  /** Ends only once the whole file has proved sound. */
  batches(): AsyncGenerator<Batch>;
  close(): Promise<unknown>;
}

export const fromNewerRelease = (): OperatorError =>
  new OperatorError('This backup was made by a newer Church Directory. Upgrade the program.');

export const damaged = (): OperatorError =>
  new OperatorError(
    'The file is damaged, or is not a Church Directory backup. Nothing was changed.',
  );

async function* linesOf(file: string): AsyncGenerator<string, void> {
  const unzip = createGunzip({ chunkSize: BATCH_BYTES });
  let open = '';
  try {
    // A failure of either stream surfaces in the loop.
    for await (const text of pipeline(createReadStream(file), unzip, () => {}).setEncoding(
      'utf8',
    )) {
      const lines = (open + (text as string)).split('\n');
      open = lines.pop() ?? '';
      yield* lines;
      if (open.length > LONGEST_LINE) break;
    }
  } catch (error) {
    const { syscall } = error as NodeJS.ErrnoException;
    throw syscall ? new OperatorError(`The backup cannot be read: ${reasonOf(error)}`) : damaged();
  }
  if (open) throw damaged();
}

function parse<Value>(schema: z.ZodType<Value>, line: string): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
}

export async function readBackup(file: string): Promise<Backup> {
  const lines = linesOf(file);
  const close = () => lines.return();

  async function nextLine(): Promise<string> {
    const next = await lines.next();
    if (next.done) throw damaged();
    return next.value;
  }

  async function* batchesOfTable(): AsyncGenerator<Batch> {
    const { table, rows } = parse(tableHeading, await nextLine());
    for (let left = rows; left > 0;) {
      const batch: string[] = [];
      for (let size = 0; left > 0 && size < BATCH_BYTES; left--) {
        const row = await nextLine();
        batch.push(row);
        size += row.length + 1;
      }
      yield { table, rows: `[${batch.join(',')}]` };
    }
  }

  try {
    const first = await nextLine();
    if (parse(envelope, first).version > FORMAT_VERSION) throw fromNewerRelease();
    const head = parse(header, first);
    return {
      header: head,
      close,
      async *batches() {
        for (let table = 0; table < head.tables; table++) yield* batchesOfTable();
        // Reading to the end is what checks gzip's checksum.
        if (!(await lines.next()).done) throw damaged();
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}
