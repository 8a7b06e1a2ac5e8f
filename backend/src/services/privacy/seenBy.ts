import type { HideableField, Role } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import { Prisma } from '../../generated/client';

export interface Onlooker {
  churchId: string;
  role: Role;
}

/**
 * The one rule of what a viewer sees, as a table: for each `personId` of the church, whether they
 * are shown (`isShown`) and which of their fields are not (`hiddenFields`). It lives in the database,
 * whose triggers ask it too.
 */
export function seenBy({ churchId, role }: Onlooker): Prisma.Sql {
  return Prisma.sql`seen_by(${churchId}, ${role}::"Role")`;
}

/** A condition on a row of "Family". To members, its name and photo would tell of people who are not shown. */
export function isFamilyShown(onlooker: Onlooker): Prisma.Sql {
  return onlooker.role === 'admin'
    ? Prisma.sql`true`
    : Prisma.sql`EXISTS (
        SELECT FROM "Person" p JOIN ${seenBy(onlooker)} seen ON seen."personId" = p."id"
        WHERE p."familyId" = "Family"."id" AND seen."isShown")`;
}

/** `null` for someone who is not shown, as for someone who does not exist. */
export async function fieldsHiddenFrom(
  db: Queries,
  onlooker: Onlooker,
  personId: string,
): Promise<HideableField[] | null> {
  const [sight] = await db.$queryRaw<{ hiddenFields: HideableField[] }[]>`
    SELECT to_json("hiddenFields") AS "hiddenFields" FROM ${seenBy(onlooker)}
    WHERE "personId" = ${personId} AND "isShown"`;
  return sight?.hiddenFields ?? null;
}
