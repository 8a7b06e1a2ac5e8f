import type { Language, Tokens } from '@church-directory/core';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { Refusal } from '../../refusal';
import { randomToken } from './secret';

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SESSION_IDLE_MS = 90 * 86_400_000;

/** It names a session and nothing else: role and church are read afresh on every request. */
function issueAccessToken({ clock, secret }: Context, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setExpirationTime(Math.floor(clock().getTime() / 1000) + ACCESS_TOKEN_SECONDS)
    .sign(secret.signingKey);
}

export async function sessionIdOf(
  { clock, secret }: Context,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, secret.signingKey, {
      algorithms: ['HS256'],
      currentDate: clock(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

export async function startSession(
  context: Context,
  user: { id: string; status: string },
): Promise<Required<Tokens>> {
  if (user.status === 'suspended') throw new Refusal('suspended');
  const refreshToken = randomToken();
  const session = await context.db.session.create({
    data: {
      userId: user.id,
      tokenHash: context.secret.hash('session', refreshToken),
      lastUsedAt: context.clock(),
    },
  });
  return { accessToken: await issueAccessToken(context, session.id), refreshToken };
}

/** The user behind an address that has just been proved. A new one is an applicant. */
export async function userWithEmail(
  { db, clock }: Context,
  email: string,
  language: Language,
): Promise<{ id: string; status: string }> {
  await db.user.createMany({ data: { email, language, createdAt: clock() }, skipDuplicates: true });
  return db.user.findUniqueOrThrow({ where: { email } });
}

export async function refreshSession(context: Context, refreshToken: string): Promise<string> {
  const now = context.clock();
  const [session] = await context.db.session.updateManyAndReturn({
    where: {
      tokenHash: context.secret.hash('session', refreshToken),
      lastUsedAt: { gt: new Date(now.getTime() - SESSION_IDLE_MS) },
      user: { status: { not: 'suspended' } },
    },
    data: { lastUsedAt: now },
  });
  if (!session) throw new Refusal('signed_out');
  return issueAccessToken(context, session.id);
}

export async function endSession({ db, secret }: Context, refreshToken: string): Promise<void> {
  await db.session.deleteMany({ where: { tokenHash: secret.hash('session', refreshToken) } });
}

export async function signOutDevices(tx: Queries, userIds: string[]): Promise<void> {
  const theirs = { where: { userId: { in: userIds } } };
  await tx.session.deleteMany(theirs);
  await tx.deviceToken.deleteMany(theirs);
}
