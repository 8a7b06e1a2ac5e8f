import type { Application, NewApplication } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { spendAttempt } from '../auth/attempts';
import type { Caller } from '../auth/caller';
import { writeChurch } from '../write/churchWrite';
import { viewApplication } from './requestViews';

const MISSES_PER_HOUR = 10;

/**
 * The try is counted before the code is looked up, so guesses sent together cannot pass the limit. It
 * counts against the address, which outlasts an account that its user erases and makes anew.
 */
async function churchIdFor(context: Context, email: string, joinCode: string): Promise<string> {
  const limit = { kind: 'join', subject: email, perHour: MISSES_PER_HOUR };
  const attempt = await spendAttempt(context, limit);
  if (!attempt) throw new Refusal('too_many_join_codes');
  const church = await context.db.church.findUnique({ where: { joinCode } });
  if (!church) throw new Refusal('unknown_join_code');
  await attempt.refund();
  return church.id;
}

export async function applyToJoin(
  context: Context,
  caller: Caller,
  { joinCode, ...details }: NewApplication,
  idempotencyKey?: string,
): Promise<Application> {
  const userId = caller.id;
  const earlierCall = { where: { userId, idempotencyKey } };
  // First of all: by the time of a repeat, the code may be renewed or the user approved.
  const repeated = idempotencyKey && (await context.db.application.findFirst(earlierCall));
  if (repeated) return viewApplication(repeated);
  if (caller.churchId) throw new Refusal('already_joined');

  const churchId = await churchIdFor(context, caller.email, joinCode);
  return writeChurch(context, churchId, async ({ tx, now }) => {
    // This church's lock does not hold back the same user's application to another.
    const [user] = await tx.$queryRaw<{ churchId: string | null }[]>`
      SELECT "churchId" FROM "User" WHERE "id" = ${userId} FOR UPDATE`;
    if (!user) throw new Refusal('signed_out');
    const simultaneous = idempotencyKey && (await tx.application.findFirst(earlierCall));
    if (simultaneous) return viewApplication(simultaneous);
    if (user.churchId) throw new Refusal('already_joined');
    if (await tx.application.count({ where: { userId, status: 'pending' } }))
      throw new Refusal('application_pending');
    return viewApplication(
      await tx.application.create({
        data: { ...details, churchId, userId, idempotencyKey, createdAt: now },
      }),
    );
  });
}
