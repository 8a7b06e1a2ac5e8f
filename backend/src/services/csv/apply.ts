import { randomUUID } from 'node:crypto';
import type { GroupMember, PersonField, Relation } from '@church-directory/core';
import { Prisma } from '../../generated/client';
import { archivePeople, restorePeople } from '../directory/archiving';
import { DETAIL_COLUMNS, forEachDetail } from '../directory/personColumns';
import type { ChurchWrite, LogDraft } from '../write/churchWrite';
import type { StoredPerson } from './directory';
import type { Added } from './journal';
import type { Effect } from './planning/effect';
import type { Match } from './planning/match';
import type { Step, Update } from './planning/plan';

// Each statement takes all its rows as one JSON value: row by row, 5,000 people take ten times as long.

/** Gives the new ones their lasting ids, in the order of their passing ids, and returns them. */
function settleIds<Row extends { id: string; isNew?: true }>(used: (Row | undefined)[]): Row[] {
  const rows = [...new Set(used)].filter((row): row is Row => row?.isNew === true);
  const ids = rows.map(() => randomUUID()).sort();
  rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const [index, row] of rows.entries()) row.id = ids[index] ?? row.id;
  return rows;
}

async function insertFamiliesAndGroups(
  { tx, churchId }: ChurchWrite,
  effects: Effect[],
): Promise<Omit<Added, 'people'>> {
  const families = settleIds(effects.map(({ family }) => family));
  const groups = settleIds(effects.flatMap(({ memberships }) => memberships.map((m) => m.group)));
  await tx.$executeRaw`
    INSERT INTO "Family" ("churchId", "id", "name")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(families)}::json) AS item ("id" text, "name" text)`;
  await tx.$executeRaw`
    INSERT INTO "Group" ("churchId", "id", "name", "type")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(groups)}::json)
      AS item ("id" text, "name" text, "type" "GroupType")`;
  return { families: families.map(({ id }) => id), groups: groups.map(({ id }) => id) };
}

const TYPED_COLUMNS = Prisma.sql`${forEachDetail((column) => `${column} text`)},
  "familyId" text, "privateFields" "HideableField"[], "unlisted" boolean`;

/** What the statements write of a person, apart from their status. */
export type PersonValues = Pick<
  StoredPerson,
  PersonField | 'id' | 'familyId' | 'privateFields' | 'unlisted'
>;
type Placed = Effect & { id: string };

async function insertPeople({ tx, churchId, now }: ChurchWrite, people: Placed[]): Promise<void> {
  const rows = people.map(({ id, details, family, status, privateFields, unlisted }) => ({
    id,
    ...details,
    familyId: family?.id,
    privateFields,
    unlisted,
    status,
  }));
  await tx.$executeRaw`
    INSERT INTO "Person" ("churchId", "updatedAt", "id", ${DETAIL_COLUMNS}, "familyId", "privateFields", "unlisted", "status")
    SELECT ${churchId}, ${now}, "id", ${DETAIL_COLUMNS}, "familyId",
      coalesce("privateFields", '{}'), coalesce("unlisted", false), coalesce("status", 'active')
    FROM json_to_recordset(${JSON.stringify(rows)}::json)
      AS item ("id" text, ${TYPED_COLUMNS}, "status" "PersonStatus")`;
}

/** As in the app, a change of privacy alone leaves the version, so that no waiting request goes stale. */
export async function rewritePeople(
  { tx, churchId, now }: ChurchWrite,
  people: PersonValues[],
): Promise<void> {
  if (people.length === 0) return;
  const isEdited = Prisma.sql`(${forEachDetail((column) => `p.${column}`)}, p."familyId")
    IS DISTINCT FROM (${forEachDetail((column) => `item.${column}`)}, item."familyId")`;
  await tx.$executeRaw`
    UPDATE "Person" p SET
      ${forEachDetail((column) => `${column} = item.${column}`)},
      "familyId" = item."familyId",
      "privateFields" = item."privateFields",
      "unlisted" = item."unlisted",
      "version" = p."version" + (${isEdited})::int,
      "updatedAt" = ${now}
    FROM json_to_recordset(${JSON.stringify(people)}::json) AS item ("id" text, ${TYPED_COLUMNS})
    WHERE p."id" = item."id" AND p."churchId" = ${churchId}`;
}

function valuesAfter({ person, details, family, privateFields, unlisted }: Update): PersonValues[] {
  if (!family && !privateFields && !unlisted && Object.keys(details).length === 0) return [];
  const values = {
    familyId: family?.id ?? person.familyId,
    privateFields: privateFields ?? person.privateFields,
    unlisted: unlisted ?? person.unlisted,
  };
  return [Object.assign({ ...person }, details, values)];
}

export async function putMemberships(
  { tx, churchId }: ChurchWrite,
  rows: GroupMember[],
): Promise<void> {
  if (rows.length === 0) return;
  await tx.$executeRaw`
    INSERT INTO "GroupMember" ("churchId", "groupId", "personId", "isLeader")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}::json)
      AS item ("groupId" text, "personId" text, "isLeader" boolean)
    ON CONFLICT ("groupId", "personId") DO UPDATE SET "isLeader" = excluded."isLeader"`;
}

async function insertRelations({ tx, churchId }: ChurchWrite, rows: Relation[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.$executeRaw`
    INSERT INTO "Relation" ("churchId", "personId", "relatedPersonId", "kind")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}::json)
      AS item ("personId" text, "relatedPersonId" text, "kind" "RelationKind")`;
}

/** Until the transaction ends, the database does not take its writes for changes made in the app. */
export async function beginImporting({ tx }: ChurchWrite): Promise<void> {
  await tx.$executeRaw`SET LOCAL directory.importing = 'on'`;
}

export interface Applied {
  /** Of everyone who was added or changed. */
  ids: Map<Match, string>;
  added: Added;
  /** About those who were archived or restored. */
  log: LogDraft[];
}

/** Carries out the steps that add or update someone. */
export async function applySteps(write: ChurchWrite, steps: Step[]): Promise<Applied> {
  const ids = new Map(steps.map(({ match, update }) => [match, update?.person.id ?? randomUUID()]));
  const everyone = steps.map(({ match, written, update }) => ({
    ...(update ?? written),
    id: ids.get(match)!,
  }));
  const created = everyone.filter((_, at) => !steps[at]?.update);
  const updates = steps.flatMap(({ update }) => update ?? []);
  await beginImporting(write);
  // A connection keeps the plan it made for a foreign key while the table was small, and would scan
  // the table for every row. ANALYZE makes it plan again, and a small sample is enough for that.
  const isLarge = everyone.length > 200;
  if (isLarge) await write.tx.$executeRaw`SET LOCAL default_statistics_target = 10`;

  const added = await insertFamiliesAndGroups(write, everyone);
  if (isLarge) await write.tx.$executeRaw`ANALYZE "Family" ("churchId"), "Group" ("churchId")`;
  await insertPeople(write, created);
  if (isLarge) await write.tx.$executeRaw`ANALYZE "Person" ("churchId")`;
  await rewritePeople(write, updates.flatMap(valuesAfter));
  await putMemberships(
    write,
    everyone.flatMap(({ id, memberships }) =>
      memberships.map(({ group, isLeader }) => ({ groupId: group.id, personId: id, isLeader })),
    ),
  );
  await insertRelations(
    write,
    everyone.flatMap(({ id, relations }) =>
      relations.map(({ relative, kind }) => ({
        personId: id,
        relatedPersonId: ids.get(relative)!,
        kind,
      })),
    ),
  );

  const becoming = (wanted: Effect['status']) =>
    updates.filter(({ status }) => status === wanted).map(({ person }) => person.id);
  const log = [
    ...(await restorePeople(write, becoming('active'))),
    ...(await archivePeople(write, becoming('archived'))),
  ];
  return { ids, added: { ...added, people: created.map(({ id }) => id) }, log };
}
