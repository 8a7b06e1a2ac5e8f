import {
  isMinor,
  wallClock,
  type CalendarDate,
  type JoiningState,
  type Named,
} from '@church-directory/core';
import type { Clock } from '../../context';
import type { Queries } from '../../database/queries';

interface Facts extends Named {
  id: string;
  email: string | null;
  birthday: string | null;
  hasAccount: boolean;
  isEmailTaken: boolean;
  isInvited: boolean;
  mail: 'mail_waiting' | 'mail_failed' | null;
  /** They share a household or an address with a parent, and have no spouse or child of their own. */
  isDependant: boolean;
}

export interface Joiner extends Facts {
  state: JoiningState;
}

function isChild(person: Facts, today: CalendarDate): boolean {
  const isAgeKnown = person.birthday !== null && !person.birthday.startsWith('--');
  return isAgeKnown ? isMinor(person, today) : person.isDependant;
}

function stateOf(person: Facts, today: CalendarDate): JoiningState {
  if (person.hasAccount) return 'joined';
  if (isChild(person, today)) return 'child';
  if (!person.email) return 'no_email';
  if (person.isEmailTaken) return 'email_taken';
  return person.isInvited ? (person.mail ?? 'invited') : 'not_invited';
}

/** The church's active people, or those among `personIds`, each with how far they are. */
export async function readJoiners(
  { tx, churchId, today }: { tx: Queries; churchId: string; today: CalendarDate },
  personIds: string[] | null = null,
): Promise<Joiner[]> {
  const people = await tx.$queryRaw<Facts[]>`
    SELECT p."id", p."firstName", p."lastName", p."email", p."birthday",
      EXISTS (SELECT FROM "User" WHERE "personId" = p."id") AS "hasAccount",
      EXISTS (SELECT FROM "User" WHERE "email" = p."email" AND "churchId" = ${churchId})
        AS "isEmailTaken",
      EXISTS (SELECT FROM "Invitation" WHERE "personId" = p."id") AS "isInvited",
      (SELECT CASE WHEN "dueAt" IS NULL THEN 'mail_failed' ELSE 'mail_waiting' END
       FROM "QueuedMail" WHERE "email" = p."email" AND "churchId" = ${churchId}) AS "mail",
      (SELECT bool_or(r."kind" = 'parent' AND (kin."familyId" = p."familyId" OR kin."email" = p."email"))
         AND NOT bool_or(r."kind" IN ('spouse', 'child'))
       FROM "Relation" r JOIN "Person" kin ON kin."id" = r."relatedPersonId"
       WHERE r."personId" = p."id") IS TRUE AS "isDependant"
    FROM "Person" p
    WHERE p."churchId" = ${churchId} AND p."status" = 'active'
      AND (${personIds}::text[] IS NULL OR p."id" = ANY (${personIds}::text[]))`;
  return people.map((person) => ({ ...person, state: stateOf(person, today) }));
}

/** A birthday or a parent that was entered after an invitation may have shown someone to be a child. */
export async function invitedAdults(
  { db, clock }: { db: Queries; clock: Clock },
  churchId: string,
  email: string,
): Promise<Joiner[]> {
  const { timeZone } = await db.church.findUniqueOrThrow({ where: { id: churchId } });
  const invitations = await db.invitation.findMany({ where: { churchId, email } });
  const invited = await readJoiners(
    { tx: db, churchId, today: wallClock(timeZone, clock()).date },
    invitations.map(({ personId }) => personId),
  );
  return invited.filter(({ state }) => state !== 'child');
}
