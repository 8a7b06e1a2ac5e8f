import { randomUUID } from 'node:crypto';
import { archivePeople, restorePeople } from '../directory/archiving';
import { DETAIL_COLUMNS, forEachDetail } from '../directory/personColumns';
import type { ChurchWrite, LogDraft } from '../write/churchWrite';
import type { Effect, Update } from './planning/plan';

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
): Promise<void> {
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
}

const TYPED_DETAILS = forEachDetail((column) => `${column} text`);

type Placed = Effect & { id: string };

async function insertPeople({ tx, churchId, now }: ChurchWrite, people: Placed[]): Promise<void> {
  const rows = people.map(({ id, details, family, status = 'active' }) => ({
    id,
    ...details,
    familyId: family?.id,
    status,
  }));
  await tx.$executeRaw`
    INSERT INTO "Person" ("churchId", "updatedAt", "id", ${DETAIL_COLUMNS}, "familyId", "status")
    SELECT ${churchId}, ${now}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}::json) AS item ("id" text, ${TYPED_DETAILS},
      "familyId" text, "status" "PersonStatus")`;
}

async function updatePeople({ tx, churchId, now }: ChurchWrite, people: Placed[]): Promise<void> {
  const rows = people
    .filter(({ details, family }) => family ?? Object.keys(details).length > 0)
    .map(({ id, details, family }) => ({ id, ...details, familyId: family?.id }));
  await tx.$executeRaw`
    UPDATE "Person" p SET
      ${forEachDetail((column) => `${column} = coalesce(item.${column}, p.${column})`)},
      "familyId" = coalesce(item."familyId", p."familyId"),
      "version" = p."version" + 1,
      "updatedAt" = ${now}
    FROM json_to_recordset(${JSON.stringify(rows)}::json) AS item ("id" text, ${TYPED_DETAILS}, "familyId" text)
    WHERE p."id" = item."id" AND p."churchId" = ${churchId}`;
}

async function joinGroups({ tx, churchId }: ChurchWrite, people: Placed[]): Promise<void> {
  const rows = people.flatMap(({ id, memberships }) =>
    memberships.map(({ group, isLeader }) => ({ groupId: group.id, personId: id, isLeader })),
  );
  await tx.$executeRaw`
    INSERT INTO "GroupMember" ("churchId", "groupId", "personId", "isLeader")
    SELECT ${churchId}, item.*
    FROM json_to_recordset(${JSON.stringify(rows)}::json)
      AS item ("groupId" text, "personId" text, "isLeader" boolean)
    ON CONFLICT ("groupId", "personId") DO UPDATE SET "isLeader" = excluded."isLeader"`;
}

/** Returns the log entries of those who were archived or restored. */
export async function applyEffects(
  write: ChurchWrite,
  creates: Effect[],
  updates: Update[],
): Promise<LogDraft[]> {
  const added = creates.map((effect) => ({ ...effect, id: randomUUID() }));
  const changed = updates.map((update) => ({ ...update, id: update.person.id }));
  const everyone = [...added, ...changed];
  // A connection keeps the plan it made for a foreign key while the table was small, and would scan
  // the table for every row. ANALYZE makes it plan again, and a small sample is enough for that.
  const isLarge = everyone.length > 200;
  if (isLarge) await write.tx.$executeRaw`SET LOCAL default_statistics_target = 10`;

  await insertFamiliesAndGroups(write, everyone);
  if (isLarge) await write.tx.$executeRaw`ANALYZE "Family" ("churchId"), "Group" ("churchId")`;
  await insertPeople(write, added);
  if (isLarge) await write.tx.$executeRaw`ANALYZE "Person" ("churchId")`;
  await updatePeople(write, changed);
  await joinGroups(write, everyone);

  const becoming = (wanted: Effect['status']) =>
    changed.filter(({ status }) => status === wanted).map(({ id }) => id);
  return [
    ...(await restorePeople(write, becoming('active'))),
    ...(await archivePeople(write, becoming('archived'))),
  ];
}
