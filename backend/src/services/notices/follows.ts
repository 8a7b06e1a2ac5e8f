import type { Context } from '../../context';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { fieldsHiddenFrom } from '../privacy/seenBy';
import { writeAsMember } from '../write/churchWrite';

/** The role is read again under the lock, so no follow outlives a demotion that races it. */
export function follow(context: Context, member: Member, personId: string): Promise<void> {
  return writeAsMember(context, member, async ({ tx, churchId }) => {
    const { role } = await tx.user.findUniqueOrThrow({ where: { id: member.id } });
    const hidden = found(await fieldsHiddenFrom(tx, { churchId, role }, personId));
    const person = found(await tx.person.findFirst({ where: { id: personId, status: 'active' } }));
    if (hidden.includes('birthday') || !person.birthday) throw new Refusal('birthday_not_shown');
    await tx.birthdayFollow.createMany({
      data: { churchId, userId: member.id, personId },
      skipDuplicates: true,
    });
  });
}

export function unfollow(context: Context, member: Member, personId: string): Promise<void> {
  return writeAsMember(context, member, async ({ tx, churchId }) => {
    found(await tx.person.findFirst({ where: { id: personId, churchId }, select: { id: true } }));
    await tx.birthdayFollow.deleteMany({ where: { userId: member.id, personId } });
  });
}
