import { createHash } from 'node:crypto';
import type { ColumnKind, DateOrder, OldEncoding } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import type { ChurchWrite } from '../write/churchWrite';

/** What a committed import leaves for the next file with the same headers. */
export interface LayoutMemory {
  /** By column, where the admin chose otherwise than the guess, which may differ from file to file. */
  corrections: Record<number, ColumnKind | null>;
  dateOrder?: DateOrder;
  encoding?: OldEncoding;
  archivedStatuses: string[];
  /** The family made of each household id, by `householdMark`. */
  households: Record<string, string>;
  /** The `nameMark` of each faulty row that shared its name with a sound one. */
  skippedNames: string[];
}

const hashOf = (text: string) => createHash('sha256').update(text).digest('base64url');

export function hashHeaders(headers: string[]): string {
  return hashOf(headers.join('\n').trimEnd().toLowerCase());
}

/** A household's id may be a name, which erasure could not find here. */
export function householdMark(id: string): string {
  return /^[\d-]+$/.test(id) ? id : hashOf(id).slice(0, 12);
}

export async function recallLayout(
  db: Queries,
  churchId: string,
  headersHash: string,
): Promise<LayoutMemory | undefined> {
  const [layout] = await db.$queryRaw<{ memory: LayoutMemory }[]>`
    SELECT "memory" FROM "ImportLayout" WHERE "churchId" = ${churchId} AND "headersHash" = ${headersHash}`;
  return layout?.memory;
}

export async function rememberLayout(
  { tx, churchId }: ChurchWrite,
  headersHash: string,
  memory: LayoutMemory,
): Promise<void> {
  await tx.$executeRaw`
    INSERT INTO "ImportLayout" VALUES (${churchId}, ${headersHash}, ${JSON.stringify(memory)}::json)
    ON CONFLICT ("churchId", "headersHash") DO UPDATE SET "memory" = excluded."memory"`;
}
