import { fullName, type Inbox } from '@church-directory/core';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { churchTimeOf } from '../church/churchTime';
import { SEES_EVERYTHING, viewFamily, viewPerson } from '../directory/personView';
import { UNDECIDED, viewApplication, viewChangeRequest, viewDeletionRequest } from './requestViews';

/** Reads only what awaits a decision, by index, so the size of the church plays no part. */
export function readInbox({ db }: Context, { churchId, church }: Member): Promise<Inbox> {
  const sent = ({ createdAt }: { createdAt: Date }) => ({
    churchTime: churchTimeOf(church.timeZone, createdAt),
  });
  const orderBy = [{ createdAt: 'asc' as const }, { id: 'asc' as const }];
  return db.$transaction(
    async (tx) => {
      const applications = await tx.application.findMany({
        where: { churchId, status: 'pending' },
        include: { user: true },
        orderBy,
      });
      const changeRequests = await tx.changeRequest.findMany({
        where: { churchId, status: { in: UNDECIDED } },
        include: { person: { include: { family: true } }, family: true },
        orderBy,
      });
      const deletionRequests = await tx.deletionRequest.findMany({
        where: { churchId, status: 'open' },
        include: { user: { include: { person: true } } },
        orderBy,
      });
      return {
        applications: applications.map((row) => ({
          ...viewApplication(row),
          ...sent(row),
          email: row.user.email,
        })),
        changeRequests: changeRequests.map((row) => ({
          ...viewChangeRequest(row),
          ...sent(row),
          person: viewPerson(row.person, SEES_EVERYTHING),
          family: row.person.family && viewFamily(row.person.family),
          photoFamily: row.family && viewFamily(row.family),
        })),
        deletionRequests: deletionRequests.flatMap(({ user, ...row }) =>
          user
            ? {
                ...viewDeletionRequest(row, user.id),
                ...sent(row),
                email: user.email,
                name: user.person && fullName(user.person),
              }
            : [],
        ),
      };
    },
    // Each `include` is a query of its own: an erasure between two would leave a row without its person.
    { isolationLevel: 'RepeatableRead' },
  );
}
