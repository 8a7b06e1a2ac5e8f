import type { DeletionRequest } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Caller } from '../auth/caller';
import { writeChurch } from '../write/churchWrite';
import { eraseRecords } from '../directory/erasure';
import { viewDeletionRequest } from './requestViews';

function openRequest(context: Context, churchId: string, userId: string): Promise<DeletionRequest> {
  return writeChurch(context, churchId, async ({ tx, now }) => {
    if ((await tx.user.count({ where: { id: userId } })) === 0) throw new Refusal('signed_out');
    const admins = await tx.user.findMany({ where: { churchId, role: 'admin', status: 'active' } });
    if (admins.length === 1 && admins[0]?.id === userId) throw new Refusal('only_admin_deletion');
    const request =
      (await tx.deletionRequest.findFirst({ where: { userId, status: 'open' } })) ??
      (await tx.deletionRequest.create({ data: { churchId, userId, createdAt: now } }));
    return viewDeletionRequest(request, userId);
  });
}

/** Answers the church instead, if one has approved the user since their request came in. */
function eraseApplicant(
  { db, clock }: Context,
  userId: string,
): Promise<DeletionRequest | { churchId: string }> {
  return db.$transaction(async (tx) => {
    // A decision that is under way must finish first, or its log entry would escape the blanking.
    await tx.$executeRaw`
      SELECT FROM "Church"
      WHERE "id" IN (SELECT "churchId" FROM "Application" WHERE "userId" = ${userId})
      ORDER BY "id" FOR NO KEY UPDATE`;
    const user = await tx.user.findUnique({ where: { id: userId } });
    if (!user) throw new Refusal('signed_out');
    if (user.churchId) return { churchId: user.churchId };
    const { id, at } = await eraseRecords(
      { tx, churchId: null, now: clock() },
      { userId, personId: null },
    );
    return viewDeletionRequest({ id, status: 'done', createdAt: at }, userId);
  });
}

/** A member's request waits in the Inbox. A user with no church has no admin to wait for. */
export async function requestDeletion(context: Context, caller: Caller): Promise<DeletionRequest> {
  if (caller.churchId) return openRequest(context, caller.churchId, caller.id);
  const outcome = await eraseApplicant(context, caller.id);
  return 'churchId' in outcome ? openRequest(context, outcome.churchId, caller.id) : outcome;
}

export async function withdrawDeletionRequest(context: Context, caller: Caller): Promise<void> {
  if (!caller.churchId) return;
  await writeChurch(context, caller.churchId, ({ tx }) =>
    tx.deletionRequest.deleteMany({ where: { userId: caller.id, status: 'open' } }),
  );
}
