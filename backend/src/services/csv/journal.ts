import {
  personDetailFields,
  type GroupMember,
  type ImportCounts,
  type LatestImport,
  type UndoneImport,
} from '@church-directory/core';
import type { Queries } from '../../database/queries';
import type { Member } from '../auth/caller';
import { churchTimeOf } from '../church/churchTime';
import type { ChurchWrite } from '../write/churchWrite';
import type { Directory, StoredPerson } from './directory';
import type { Match } from './planning/match';
import type { Update } from './planning/plan';

/** The ids of what an import added. */
export type Added = Record<'people' | 'families' | 'groups', string[]>;

/** What an import replaced in one person's record, and what it added to it. */
export interface Replaced {
  values: Partial<StoredPerson>;
  /** `wasMember` where it only made them a leader. */
  groups: { groupId: string; wasMember: boolean }[];
  relativeIds: string[];
  /** Their account, which archiving suspended. */
  suspendedUserId?: string;
}

export interface ImportRecord {
  id: string;
  idempotencyKey: string | null;
  counts: ImportCounts;
  added: Added;
  /** Without names, which erasure could not find here. */
  undone: (Omit<UndoneImport, 'kept'> & { keptIds: string[]; idempotencyKey?: string }) | null;
  stamp: Date;
}

const hasWritten = ({ created, updated }: ImportCounts) => created + updated > 0;

export function replacedBy(
  update: Update,
  directory: Directory,
  ids: Map<Match, string>,
): Replaced {
  const { person, details, family, status, privateFields, unlisted } = update;
  const current: GroupMember[] = directory.memberships.get(person.id) ?? [];
  const held = new Set(current.map(({ groupId }) => groupId));
  const fields = personDetailFields.filter((field) => field in details);
  return {
    values: {
      ...Object.fromEntries(fields.map((field) => [field, person[field]])),
      ...(family && { familyId: person.familyId }),
      ...(status && { status: person.status }),
      ...(privateFields && { privateFields: person.privateFields }),
      ...(unlisted && { unlisted: false }),
    },
    groups: update.memberships.map(({ group }) => ({
      groupId: group.id,
      wasMember: held.has(group.id),
    })),
    relativeIds: update.relations.flatMap(({ relative }) => ids.get(relative) ?? []),
  };
}

/** Newest first: the last import that wrote anything, and after it at most one that did not. */
export function readImports(db: Queries, churchId: string): Promise<ImportRecord[]> {
  return db.$queryRaw`
    SELECT "id", "idempotencyKey", "counts", "added", "undone", "stamp" FROM "Import"
    WHERE "churchId" = ${churchId} ORDER BY "stamp" DESC`;
}

/** The import that can be undone. One that changed nothing does not take its place. */
export async function findLatestImport(
  db: Queries,
  { church }: Member,
): Promise<LatestImport | null> {
  const latest = (await readImports(db, church.id)).find(({ counts }) => hasWritten(counts));
  if (!latest || latest.undone) return null;
  return {
    id: latest.id,
    churchTime: churchTimeOf(church.timeZone, latest.stamp),
    counts: latest.counts,
  };
}

export async function recordImport(
  { tx, churchId }: ChurchWrite,
  { id, idempotencyKey, counts, added }: Omit<ImportRecord, 'undone' | 'stamp'>,
  replaced: { personId: string; before: Replaced }[],
): Promise<void> {
  await tx.$executeRaw`
    DELETE FROM "Import" WHERE "churchId" = ${churchId}
      AND (${hasWritten(counts)} OR "counts" ->> 'created' = '0' AND "counts" ->> 'updated' = '0')`;
  await tx.$executeRaw`
    INSERT INTO "Import" ("id", "churchId", "idempotencyKey", "counts", "added", "stamp")
    SELECT ${id}, "id", ${idempotencyKey}, ${JSON.stringify(counts)}::json, ${JSON.stringify(added)}::json, "stamp"
    FROM "Church" WHERE "id" = ${churchId}`;
  if (!hasWritten(counts)) return;
  await tx.importChange.deleteMany({ where: { churchId } });
  await tx.$executeRaw`
    INSERT INTO "ImportChange" ("churchId", "personId", "before")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(replaced)}::json) AS item ("personId" text, "before" json)`;
}

/** Takes what the import replaced out of the journal, by person. */
export async function takeReplaced(
  { tx, churchId }: ChurchWrite,
  { counts }: ImportRecord,
): Promise<Map<string, Replaced>> {
  if (!hasWritten(counts)) return new Map();
  const rows = await tx.$queryRaw<{ personId: string; before: Replaced }[]>`
    DELETE FROM "ImportChange" WHERE "churchId" = ${churchId} RETURNING "personId", "before"`;
  return new Map(rows.map(({ personId, before }) => [personId, before]));
}
