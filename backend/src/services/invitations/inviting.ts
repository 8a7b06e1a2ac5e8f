import {
  canBeInvited,
  fullName,
  wallClock,
  type InvitationsReply,
  type Named,
} from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { findPerson } from '../directory/personRecords';
import { describeMail } from '../mail/queue';
import { writeAsAdmin, type LogDraft } from '../write/churchWrite';
import { readJoiners } from './states';

export function invitationEntry(person: Named & { id: string }): Omit<LogDraft, 'action'> {
  return { entity: 'invitation', entityId: person.id, label: fullName(person) };
}

export async function listInvitations(
  context: Context,
  { churchId, church }: Member,
): Promise<InvitationsReply> {
  const today = wallClock(church.timeZone, context.clock()).date;
  const joiners = await readJoiners({ tx: context.db, churchId, today });
  return {
    people: joiners.map(({ id, state }) => ({ personId: id, state })),
    ...(await describeMail(context, churchId)),
  };
}

/** Passes over those who cannot be invited or already are, so a repeat sends nothing twice. */
export function invite(
  context: Context,
  admin: Member,
  givenIds: string[],
): Promise<{ invited: number; skipped: number }> {
  const personIds = [...new Set(givenIds)];
  return writeAsAdmin(context, admin, async (write) => {
    const { tx, churchId, now } = write;
    const ours = await tx.person.count({ where: { churchId, id: { in: personIds } } });
    if (ours < personIds.length) throw new Refusal('not_found');

    const invited = (await readJoiners(write, personIds)).filter(({ state }) =>
      canBeInvited(state),
    );
    const invitedIds = invited.map(({ id }) => id);
    await tx.$executeRaw`
      INSERT INTO "Invitation" ("personId", "churchId", "email", "invitedAt")
      SELECT "id", "churchId", "email", ${now} FROM "Person" WHERE "id" = ANY (${invitedIds})
      ON CONFLICT DO NOTHING`;
    await tx.$executeRaw`
      INSERT INTO "QueuedMail" ("churchId", "kind", "email", "dueAt")
      SELECT ${churchId}, 'invitation', "email", ${now}
      FROM "Invitation" WHERE "personId" = ANY (${invitedIds}) GROUP BY "email"
      ON CONFLICT ("email", "churchId") DO UPDATE SET "dueAt" = ${now}, "tries" = 0
      WHERE "QueuedMail"."dueAt" IS NULL`;
    return {
      result: { invited: invited.length, skipped: personIds.length - invited.length },
      log: invited.map((person) => ({ ...invitationEntry(person), action: 'create' })),
    };
  });
}

export function withdrawInvitation(
  context: Context,
  admin: Member,
  personId: string,
): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const person = await findPerson(write, personId);
    const { count } = await write.tx.invitation.deleteMany({ where: { personId } });
    if (count === 0 && (await write.tx.user.count({ where: { personId } })))
      throw new Refusal('invitation_taken', { values: { name: fullName(person) } });
    return {
      result: undefined,
      log: count > 0 ? [{ ...invitationEntry(person), action: 'delete' }] : [],
    };
  });
}
