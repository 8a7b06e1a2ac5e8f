import {
  fillIn,
  type ErrorReply,
  type Language,
  type SessionEnd,
  type Tokens,
} from '@church-directory/core';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { DAY_MS, timeAfter } from '../../durations';
import { sessionEnds } from '../../i18n/sessionEnds';
import { Refusal } from '../../refusal';
import { randomToken } from './secret';

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SESSION_IDLE_MS = 90 * DAY_MS;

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

class SessionOver extends Refusal {
  constructor(private readonly reason: SessionEnd) {
    super('signed_out');
  }

  override reply(language: Language): ErrorReply {
    const { code, reason } = this;
    return { code, message: fillIn(sessionEnds[reason], language), reason };
  }
}

export async function refreshSession(context: Context, refreshToken: string): Promise<string> {
  if (!refreshToken) throw new SessionOver('expired');
  const { db, clock, secret } = context;
  const tokenHash = secret.hash('session', refreshToken);
  const [session] = await db.session.updateManyAndReturn({
    where: {
      tokenHash,
      lastUsedAt: { gt: timeAfter(clock(), -SESSION_IDLE_MS) },
      user: { status: { not: 'suspended' } },
    },
    data: { lastUsedAt: clock() },
  });
  if (session) return issueAccessToken(context, session.id);
  const ended = await db.endedSession.findUnique({ where: { tokenHash } });
  throw new SessionOver(ended?.reason ?? 'expired');
}

export async function endSession({ db, secret }: Context, refreshToken: string): Promise<void> {
  await db.session.deleteMany({ where: { tokenHash: secret.hash('session', refreshToken) } });
}

/** Call it after a suspension, not before, so that the devices are told of it. */
export async function signOutDevices(tx: Queries, userIds: string[]): Promise<void> {
  await tx.$executeRaw`
    WITH ended AS (DELETE FROM "Session" WHERE "userId" = ANY (${userIds}) RETURNING *)
    INSERT INTO "EndedSession" ("tokenHash", "lastUsedAt", "reason")
    SELECT "tokenHash", "lastUsedAt",
      CASE u."status" WHEN 'suspended' THEN 'suspended' ELSE 'revoked' END::"SessionEnd"
    FROM ended JOIN "User" u ON u."id" = ended."userId"`;
  await tx.deviceToken.deleteMany({ where: { userId: { in: userIds } } });
}
