import { fullName, personDetailFields, type UndoneImport } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { archivePeople, logStatusChange, restorePeople } from '../directory/archiving';
import { eraseFromLog } from '../directory/logErasure';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { beginImporting, putMemberships, rewritePeople } from './apply';
import { readDirectory, type Directory, type StoredPerson } from './directory';
import { readImports, takeReplaced, type ImportRecord, type Replaced } from './journal';

type Restoration = Replaced & { person: StoredPerson };

async function findImport({ tx, churchId }: ChurchWrite, id: string): Promise<ImportRecord> {
  const record = (await readImports(tx, churchId)).find((each) => each.id === id);
  if (record) return record;
  const wasImported = await tx.actionLog.count({
    where: { churchId, entity: 'directory', action: 'import', entityId: id },
  });
  throw new Refusal(wasImported ? 'import_not_latest' : 'not_found');
}

/** Whatever is edited, or gains or loses a group, relative or milestone, takes a later stamp. */
async function changedSince(
  { tx, churchId }: ChurchWrite,
  { stamp, added }: ImportRecord,
): Promise<Set<string>> {
  const rows = await tx.$queryRaw<{ id: string }[]>`
    SELECT "id" FROM "Person" WHERE "churchId" = ${churchId} AND "stamp" > ${stamp}
    UNION ALL SELECT "id" FROM "Family" WHERE "churchId" = ${churchId} AND "stamp" > ${stamp}
    UNION ALL SELECT "id" FROM "Group" WHERE "churchId" = ${churchId} AND "stamp" > ${stamp}
    UNION ALL SELECT "personId" FROM "User" WHERE "personId" = ANY (${added.people})`;
  return new Set(rows.map(({ id }) => id));
}

function logRestoration({ person, values }: Restoration): LogDraft[] {
  const fields = personDetailFields.filter((field) => field in values);
  if (fields.length === 0) return [];
  return [
    {
      action: 'update',
      entity: 'person',
      entityId: person.id,
      label: fullName(person),
      before: Object.fromEntries(fields.map((field) => [field, person[field]])),
      after: Object.fromEntries(fields.map((field) => [field, values[field] ?? null])),
    },
  ];
}

async function restoreLinks(
  write: ChurchWrite,
  restorations: Restoration[],
  kept: Set<string>,
): Promise<void> {
  const joined = restorations.flatMap(({ person, groups }) =>
    groups.map((group) => ({ ...group, personId: person.id, isLeader: false })),
  );
  const related = restorations.flatMap(({ person, relativeIds }) =>
    relativeIds
      .filter((id) => !kept.has(id))
      .map((id) => ({ personId: person.id, relatedPersonId: id })),
  );
  await write.tx.$executeRaw`
    DELETE FROM "GroupMember" m USING json_to_recordset(${JSON.stringify(joined)}::json) AS item ("groupId" text, "personId" text)
    WHERE m."groupId" = item."groupId" AND m."personId" = item."personId"`;
  await putMemberships(
    write,
    joined.filter(({ wasMember }) => wasMember),
  );
  await write.tx.$executeRaw`
    DELETE FROM "Relation" r USING json_to_recordset(${JSON.stringify(related)}::json) AS item ("personId" text, "relatedPersonId" text)
    WHERE r."personId" = item."personId" AND r."relatedPersonId" = item."relatedPersonId"`;
}

async function restoreStatuses(
  write: ChurchWrite,
  restorations: Restoration[],
): Promise<LogDraft[]> {
  const having = (status: StoredPerson['status']) =>
    restorations.filter(({ values }) => values.status === status).map(({ person }) => person.id);
  const restored = await restorePeople(write, having('active'));
  const users = await write.tx.user.updateManyAndReturn({
    where: {
      id: { in: restorations.flatMap(({ suspendedUserId }) => suspendedUserId ?? []) },
      status: 'suspended',
    },
    data: { status: 'active' },
  });
  const reinstated = users.map((user) => logStatusChange(user, 'suspended', 'active'));
  return [...restored, ...reinstated, ...(await archivePeople(write, having('archived')))];
}

async function restore(
  write: ChurchWrite,
  restorations: Restoration[],
  { families }: Directory,
  kept: Set<string>,
): Promise<LogDraft[]> {
  const people = restorations.map(({ person, values }) => ({ ...person, ...values }));
  for (const person of people) if (!families.has(person.familyId ?? '')) person.familyId = null;
  await rewritePeople(write, people);
  await restoreLinks(write, restorations, kept);
  return [...restorations.flatMap(logRestoration), ...(await restoreStatuses(write, restorations))];
}

/** A family or group stays while anyone is in it. */
async function remove(
  { tx }: ChurchWrite,
  { added }: ImportRecord,
  kept: Set<string>,
): Promise<number> {
  const unchanged = (ids: string[]) => ids.filter((id) => !kept.has(id));
  const ownIds = unchanged(added.people);
  const removed = await tx.$executeRaw`DELETE FROM "Person" WHERE "id" = ANY (${ownIds})`;
  // Nobody could ask to have these erased later, so the log forgets their names now.
  await eraseFromLog(tx, { ownIds, familyIds: [] });
  await tx.$executeRaw`
    DELETE FROM "Family" f WHERE "id" = ANY (${unchanged(added.families)})
      AND NOT EXISTS (SELECT FROM "Person" WHERE "familyId" = f."id")`;
  await tx.$executeRaw`
    DELETE FROM "Group" g WHERE "id" = ANY (${unchanged(added.groups)})
      AND NOT EXISTS (SELECT FROM "GroupMember" WHERE "groupId" = g."id")`;
  return removed;
}

function named(ids: string[], { people, families, groups }: Directory): UndoneImport['kept'] {
  const wanted = new Set(ids);
  return [
    ...people.map((person) => ({ kind: 'person' as const, id: person.id, name: fullName(person) })),
    ...[...families.values()].map(({ id, name }) => ({ kind: 'family' as const, id, name })),
    ...[...groups.values()].map(({ id, name }) => ({ kind: 'group' as const, id, name })),
  ].filter(({ id }) => wanted.has(id));
}

/** What the import added goes and what it changed returns, except for records that have changed since. */
export function undoImport(
  context: Context,
  admin: Member,
  id: string,
  idempotencyKey?: string,
): Promise<UndoneImport> {
  return writeAsAdmin(context, admin, async (write) => {
    const record = await findImport(write, id);
    const directory = await readDirectory(write);
    if (record.undone) {
      const { removed, restored, keptIds } = record.undone;
      if (!idempotencyKey || idempotencyKey !== record.undone.idempotencyKey)
        throw new Refusal('import_undone');
      return { result: { removed, restored, kept: named(keptIds, directory) }, log: [] };
    }

    const changed = await changedSince(write, record);
    const replaced = await takeReplaced(write, record);
    const { people, families, groups } = record.added;
    const kept = new Set(
      [...people, ...families, ...groups, ...replaced.keys()].filter((each) => changed.has(each)),
    );
    const restorations = directory.people.flatMap((person) => {
      const before = replaced.get(person.id);
      return before && !kept.has(person.id) ? { ...before, person } : [];
    });

    await beginImporting(write);
    const log = await restore(write, restorations, directory, kept);
    const counts = { removed: await remove(write, record, kept), restored: restorations.length };
    await write.tx.import.update({
      where: { id },
      data: {
        added: { people: [], families: [], groups: [] },
        undone: { ...counts, keptIds: [...kept], idempotencyKey },
      },
    });
    const summary: LogDraft = {
      action: 'undo_import',
      entity: 'directory',
      entityId: id,
      after: { ...counts, kept: kept.size },
      about: restorations.map(({ person }) => person.id),
    };
    return { result: { ...counts, kept: named([...kept], directory) }, log: [...log, summary] };
  });
}
