import type { CodeAnswer, Language, Tokens } from '@church-directory/core';
import type { Context } from '../../context';
import type { User } from '../../generated/client';
import { finishAdminMove } from '../accounts/moving';
import { acceptOnlyInvitation } from '../invitations/accepting';
import { redeemCode } from './codes';
import { startSession } from './sessions';

/** The user behind an address that has just been proved. Unless it was expected, an applicant. */
export async function userWithEmail(
  context: Context,
  email: string,
  language: Language,
): Promise<User> {
  const { db, clock } = context;
  await finishAdminMove(context, email);
  await db.user.createMany({ data: { email, language, createdAt: clock() }, skipDuplicates: true });
  return db.user.findUniqueOrThrow({ where: { email } });
}

export async function admit(context: Context, user: User): Promise<Required<Tokens>> {
  await acceptOnlyInvitation(context, user);
  return startSession(context, user);
}

export async function signInWithCode(
  context: Context,
  answer: CodeAnswer,
  language: Language,
): Promise<Required<Tokens>> {
  await redeemCode(context, answer);
  return admit(context, await userWithEmail(context, answer.email, language));
}
