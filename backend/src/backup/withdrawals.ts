/** One way in which a backup may allow more than the church does now. */
export interface Withdrawal {
  /** For the operator, before the number of rows that the first statement changed. */
  label: string;
  /** The table whose latest recorded rows the statements read as `later`. */
  source: 'Church' | 'DeletionRequest' | 'FieldVisibility' | 'Invitation' | 'Person' | 'User';
  statements: [string, ...string[]];
}

const isRelinked = `u."id" = later."id" AND u."personId" <> coalesce(later."personId", '')`;
const isMoved = `u."id" = later."id" AND u."email" <> later."email"`;

const turnOff = (setting: string) => `
  UPDATE "User" u SET "${setting}" = false FROM later
  WHERE u."id" = later."id" AND u."${setting}" AND NOT later."${setting}"`;

/** Each only takes away. What was granted since the backup is lost, like any other change. */
export const withdrawals: Withdrawal[] = [
  {
    label: 'Accounts suspended',
    source: 'User',
    statements: [
      `UPDATE "User" u SET "status" = 'suspended' FROM later
       WHERE u."id" = later."id" AND u."status" = 'active' AND later."status" = 'suspended'`,
    ],
  },
  {
    label: 'Admins demoted',
    source: 'User',
    statements: [
      `UPDATE "User" u SET "role" = 'member' FROM later
       WHERE u."id" = later."id" AND u."role" = 'admin' AND later."role" = 'member'`,
    ],
  },
  {
    label: 'Accounts unlinked from a person',
    source: 'User',
    statements: [
      `, closed AS (
         DELETE FROM "ChangeRequest" USING "User" u, later
         WHERE ${isRelinked} AND "requestedBy" = u."id" AND "ChangeRequest"."status" IN ('pending', 'stale'))
       UPDATE "User" u SET "personId" = NULL FROM later WHERE ${isRelinked}`,
    ],
  },
  {
    label: 'Accounts moved to a new address',
    source: 'User',
    statements: [
      // All let go of their old address first, since one may have taken another's.
      `UPDATE "User" u SET "email" = u."id" FROM later WHERE ${isMoved}`,
      `DELETE FROM "SocialIdentity" USING "User" u WHERE "userId" = u."id" AND u."email" = u."id"`,
      `DELETE FROM "User" holder USING "User" u, later
       WHERE ${isMoved} AND holder."email" = later."email" AND holder."churchId" IS NULL`,
      // Should another member hold the new address, the account has none until an admin moves it.
      `UPDATE "User" u SET "email" = later."email" FROM later
       WHERE ${isMoved} AND later."email" NOT IN (SELECT "email" FROM "User")`,
    ],
  },
  {
    label: 'Announcement e-mails turned off',
    source: 'User',
    statements: [turnOff('announcementEmails')],
  },
  {
    label: 'E-mails about requests turned off',
    source: 'User',
    statements: [turnOff('requestEmails')],
  },
  {
    label: 'Deletion requests withdrawn or declined',
    source: 'DeletionRequest',
    statements: [
      `DELETE FROM "DeletionRequest" d USING later
       WHERE d."userId" = later."userId" AND d."status" = 'open' AND d."id" IS DISTINCT FROM later."id"`,
    ],
  },
  {
    label: 'Deletion requests still waiting',
    source: 'DeletionRequest',
    statements: [
      `INSERT INTO "DeletionRequest"
       SELECT later.* FROM later JOIN "User" u ON (u."id", u."churchId") = (later."userId", later."churchId")
       ON CONFLICT DO NOTHING`,
    ],
  },
  {
    label: 'Invitations withdrawn, used or lapsed',
    source: 'Invitation',
    statements: [
      `DELETE FROM "Invitation" i USING later
       WHERE i."personId" = later."personId" AND i."invitedAt" <= later."invitedAt"`,
    ],
  },
  {
    label: 'Join codes renewed',
    source: 'Church',
    statements: [
      `UPDATE "Church" c SET "joinCode" = later."joinCode" FROM later
       WHERE c."id" = later."id" AND c."joinCode" <> later."joinCode"`,
    ],
  },
  {
    label: 'Fields hidden from members',
    source: 'FieldVisibility',
    statements: [
      `INSERT INTO "FieldVisibility" AS v
       SELECT * FROM later WHERE NOT "visible" AND "churchId" IN (SELECT "id" FROM "Church")
       ON CONFLICT ("churchId", "field", "role") DO UPDATE SET "visible" = false WHERE v."visible"`,
    ],
  },
  {
    label: 'People with more fields private',
    source: 'Person',
    statements: [
      `UPDATE "Person" p
       SET "privateFields" = ARRAY(SELECT DISTINCT unnest(p."privateFields" || later."privateFields") ORDER BY 1)
       FROM later WHERE p."id" = later."id" AND NOT p."privateFields" @> later."privateFields"`,
    ],
  },
  {
    label: 'People unlisted',
    source: 'Person',
    statements: [
      `UPDATE "Person" p SET "unlisted" = true FROM later
       WHERE p."id" = later."id" AND later."unlisted" AND NOT p."unlisted"`,
    ],
  },
];
