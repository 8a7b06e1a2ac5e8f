import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { DAY_MS, timeAfter } from '../../durations';
import { UNDECIDED } from '../requests/requestViews';

export async function countWaitingRequests(db: Queries, churchId: string): Promise<number> {
  return (
    (await db.application.count({ where: { churchId, status: 'pending' } })) +
    (await db.changeRequest.count({ where: { churchId, status: { in: UNDECIDED } } })) +
    (await db.deletionRequest.count({ where: { churchId, status: 'open' } }))
  );
}

/** Queues a mail for each admin who wants one, has requests waiting, and had none for a day. */
export async function queueRequestReminders({ db, clock }: Context): Promise<void> {
  const dayAgo = timeAfter(clock(), -DAY_MS);
  const admins = await db.user.findMany({
    where: {
      role: 'admin',
      status: 'active',
      requestEmails: true,
      OR: [{ requestsMailedAt: null }, { requestsMailedAt: { lte: dayAgo } }],
    },
  });
  for (const { id: userId, churchId } of admins) {
    if (!churchId || (await countWaitingRequests(db, churchId)) === 0) continue;
    await db.queuedMail.createMany({
      data: { kind: 'requests', churchId, userId, dueAt: clock() },
      skipDuplicates: true,
    });
  }
}
