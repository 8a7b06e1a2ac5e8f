import type { CodeAnswer } from '@church-directory/core';
import type { Context } from '../../context';
import { DAY_MS, timeAfter } from '../../durations';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { redeemCode } from '../auth/codes';
import { signOutDevices } from '../auth/sessions';
import { eraseRecords } from '../directory/erasure';
import {
  appendLog,
  writeAsAdmin,
  writeAsMember,
  writeChurch,
  type ChurchWrite,
} from '../write/churchWrite';
import { entryAbout, findUser } from './accounts';

const MOVE_LIFE_MS = 7 * DAY_MS;

/** Takes an account to an address that has just been proved, unless a church's user has it. */
async function move(write: ChurchWrite, userId: string, email: string): Promise<boolean> {
  const { tx, now } = write;
  const holder = await tx.user.findUnique({ where: { email } });
  if (holder?.churchId) return holder.id === userId;
  // Whoever tried the new address first became an applicant, who is the same person.
  if (holder)
    await eraseRecords({ tx, now, churchId: null }, { userId: holder.id, personId: null });

  const was = await findUser(write, userId);
  await tx.user.update({ where: { id: userId }, data: { email } });
  await tx.accountMove.deleteMany({ where: { OR: [{ userId }, { email }] } });
  // They would go on admitting whoever holds the old mailbox.
  await tx.socialIdentity.deleteMany({ where: { userId } });
  await appendLog(write, userId, [
    { ...entryAbout(was), action: 'update', before: { email: was.email }, after: { email } },
  ]);
  return true;
}

/** The code is an ordinary sign-in code, asked for at the new address. */
export async function moveOwnAccount(
  context: Context,
  member: Member,
  answer: CodeAnswer,
): Promise<void> {
  if (answer.email === member.email) return;
  await redeemCode(context, answer);
  await writeAsMember(context, member, async (write) => {
    if (!(await move(write, member.id, answer.email))) throw new Refusal('already_in_church');
  });
}

/** Lets the account move once someone signs in with `newEmail`, or with `null` takes that back. */
export function setNewEmail(
  context: Context,
  admin: Member,
  userId: string,
  newEmail: string | null,
): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const { tx, churchId, now } = write;
    const user = await findUser(write, userId);
    const before = { newEmail: user.move?.email ?? null };
    if (before.newEmail === newEmail) return { result: undefined, log: [] };
    await tx.accountMove.deleteMany({
      where: { churchId, OR: [{ userId }, { expiresAt: { lte: now } }] },
    });
    await tx.queuedMail.deleteMany({ where: { kind: 'move', userId } });
    if (newEmail) {
      // Only this church is looked at: its admin may not learn who belongs to another.
      const taken = { OR: [{ email: newEmail }, { move: { email: newEmail } }] };
      if (await tx.user.count({ where: { churchId, ...taken } })) throw new Refusal('email_in_use');
      const expiresAt = timeAfter(now, MOVE_LIFE_MS);
      await tx.accountMove.create({ data: { userId, churchId, email: newEmail, expiresAt } });
      await tx.queuedMail.create({ data: { kind: 'move', churchId, userId, dueAt: now } });
    }
    return {
      result: undefined,
      log: [{ ...entryAbout(user), action: 'update', before, after: { newEmail } }],
    };
  });
}

/** Called when `email` has been proved. Whoever got in through the lost mailbox is signed out. */
export async function finishAdminMove(context: Context, email: string): Promise<void> {
  const where = { email, expiresAt: { gt: context.clock() } };
  const begun = await context.db.accountMove.findFirst({ where, orderBy: { expiresAt: 'asc' } });
  if (!begun) return;
  const { userId, churchId } = begun;
  await writeChurch(context, churchId, async (write) => {
    const isStillWanted = (await write.tx.accountMove.count({ where: { ...where, userId } })) > 0;
    if (isStillWanted && (await move(write, userId, email)))
      await signOutDevices(write.tx, [userId]);
  });
}
