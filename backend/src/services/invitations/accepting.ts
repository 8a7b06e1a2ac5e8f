import { fullName, type InvitationOffer } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Caller } from '../auth/caller';
import { appendLog, writeChurch } from '../write/churchWrite';
import { invitationEntry } from './inviting';
import { invitedAdults } from './states';

type Invitee = Pick<Caller, 'id' | 'email' | 'churchId' | 'personId'>;

export async function offersTo(context: Context, user: Invitee): Promise<InvitationOffer[]> {
  if (user.churchId) return [];
  const churches = await context.db.$queryRaw<{ id: string; name: string }[]>`
    SELECT "id", "name" FROM "Church"
    WHERE "id" IN (SELECT "churchId" FROM "Invitation" WHERE "email" = ${user.email})`;
  const offers: InvitationOffer[] = [];
  for (const church of churches) {
    for (const person of await invitedAdults(context, church.id, user.email))
      offers.push({ personId: person.id, name: fullName(person), churchName: church.name });
  }
  return offers.sort((one, other) => one.name.localeCompare(other.name));
}

/** Answers whether the invitation still stood. */
async function accept(context: Context, user: Invitee, personId: string): Promise<boolean> {
  const { email } = user;
  const invitation = await context.db.invitation.findFirst({ where: { personId, email } });
  if (!invitation) return false;
  return writeChurch(context, invitation.churchId, async (write) => {
    const { tx, churchId } = write;
    const invited = await invitedAdults({ ...context, db: tx }, churchId, email);
    const person = invited.find(({ id }) => id === personId);
    if (!person) return false;
    // This church's lock does not hold back another's approval of the same user.
    const { count } = await tx.user.updateMany({
      where: { id: user.id, churchId: null },
      data: { churchId, personId, status: 'active' },
    });
    if (count === 0) return false;
    await tx.application.deleteMany({ where: { userId: user.id, status: 'pending' } });
    await appendLog(write, user.id, [
      { ...invitationEntry(person), action: 'accept', about: [user.id] },
    ]);
    return true;
  });
}

export async function acceptInvitation(
  context: Context,
  caller: Invitee,
  personId: string,
): Promise<void> {
  // A repeat, after a reply that was lost.
  if (caller.personId === personId) return;
  if (!(await accept(context, caller, personId))) throw new Refusal('invitation_gone');
}

/** With several, the user is asked which one they are. */
export async function acceptOnlyInvitation(context: Context, user: Invitee): Promise<void> {
  const [only, another] = await offersTo(context, user);
  if (only && !another) await accept(context, user, only.personId);
}
