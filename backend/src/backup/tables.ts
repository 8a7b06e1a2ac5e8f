import type { Queries } from '../database/queries';
import { Prisma } from '../generated/client';

/** Who is signed in and what signs them in. Left out, a stolen backup opens no running server. */
const NOT_BACKED_UP: string[] = [
  'Secret',
  'Session',
  'SignInCode',
  'Attempt',
  'ImportPreview',
] satisfies Prisma.ModelName[];

export const ALL_TABLES: string[] = Object.values(Prisma.ModelName);
export const BACKED_UP_TABLES = ALL_TABLES.filter((table) => !NOT_BACKED_UP.includes(table));

/** How much of a table moves at a time. Prisma holds on to its last hundred queries. */
export const BATCH_BYTES = 250_000;

export async function lockTables(tx: Queries, mode: 'SHARE' | 'EXCLUSIVE'): Promise<void> {
  const tables = ALL_TABLES.map((table) => `"${table}"`).join(', ');
  await tx.$executeRawUnsafe(`LOCK ${tables} IN ACCESS ${mode} MODE`);
}
