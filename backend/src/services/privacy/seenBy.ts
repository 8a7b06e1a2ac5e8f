import type { HideableField, Role } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import { Prisma } from '../../generated/client';

export interface ViewerRole {
  churchId: string;
  role: Role;
}

/**
 * The one rule of what a viewer sees. It stands in a FROM list after `"Person" p`, and adds whether
 * `p` is shown (`isShown`) and which of their fields are not (`hiddenFields`). It lives in the
 * database, whose triggers ask it too.
 */
export function seenBy({ churchId, role }: ViewerRole): Prisma.Sql {
  return Prisma.sql`seen_by(${churchId}, ${role}::"Role", p)`;
}

/** A condition on a row of "Family". To members, its name and photo would tell of people who are not shown. */
export function isFamilyShown(viewer: ViewerRole): Prisma.Sql {
  return viewer.role === 'admin'
    ? Prisma.sql`true`
    : Prisma.sql`EXISTS (
        SELECT FROM "Person" p, ${seenBy(viewer)} WHERE p."familyId" = "Family"."id" AND "isShown")`;
}

/** `null` for someone who is not shown, as for someone who does not exist. */
export async function fieldsHiddenFrom(
  db: Queries,
  viewer: ViewerRole,
  personId: string,
): Promise<HideableField[] | null> {
  const [seen] = await db.$queryRaw<{ hiddenFields: HideableField[] }[]>`
    SELECT to_json("hiddenFields") AS "hiddenFields" FROM "Person" p, ${seenBy(viewer)}
    WHERE p."id" = ${personId} AND p."churchId" = ${viewer.churchId} AND "isShown"`;
  return seen?.hiddenFields ?? null;
}
