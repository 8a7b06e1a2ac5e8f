import type { Reach } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import { Prisma } from '../../generated/client';

/** A church's group, or with `null` all of the church. */
export interface Audience {
  churchId: string;
  groupId: string | null;
}

function isWithin(personId: Prisma.Sql, groupId: string | null): Prisma.Sql {
  return groupId === null
    ? Prisma.sql`true`
    : Prisma.sql`${personId} IN (SELECT "personId" FROM "GroupMember" WHERE "groupId" = ${groupId})`;
}

/** A query for the users that an announcement reaches. */
export function recipientsOf({ churchId, groupId }: Audience): Prisma.Sql {
  return Prisma.sql`
    SELECT u.* FROM "User" u
    WHERE u."churchId" = ${churchId} AND u."status" = 'active'
      AND ${isWithin(Prisma.sql`u."personId"`, groupId)}`;
}

export async function countReach(db: Queries, audience: Audience): Promise<Reach> {
  const [reach] = await db.$queryRaw<[Reach]>`
    SELECT
      (SELECT count(*)::int FROM (${recipientsOf(audience)}) reached) AS "recipients",
      count(*) FILTER (WHERE u."id" IS NULL)::int AS "withoutAccount",
      count(*) FILTER (WHERE u."status" = 'suspended')::int AS "suspended"
    FROM "Person" p LEFT JOIN "User" u ON u."personId" = p."id"
    WHERE p."churchId" = ${audience.churchId} AND p."status" = 'active'
      AND ${isWithin(Prisma.sql`p."id"`, audience.groupId)}`;
  return reach;
}
