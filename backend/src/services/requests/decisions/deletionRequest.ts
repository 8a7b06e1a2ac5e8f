import { deletionDeclined } from '../../../i18n/deletionDeclined';
import { Refusal } from '../../../refusal';
import { completeDeletionRequest } from '../../directory/erasure';
import type { FindUndecided } from './undecided';

export const findDeletionRequest: FindUndecided = async (write, id) => {
  const { tx, churchId, now } = write;
  const request = await tx.deletionRequest.findFirst({
    where: { id, churchId },
    include: { user: true },
  });
  if (!request) return null;
  const { user } = request;
  if (!user) throw new Refusal('already_decided');

  return {
    approve: async () => ({
      ...(await completeDeletionRequest(write, id)),
      result: { status: 'done' },
    }),

    // A deletion request is only ever open or done, so a declined one goes and a notice says why.
    async reject(reason) {
      await tx.deletionRequest.delete({ where: { id } });
      await tx.notice.create({
        data: {
          id: `declined-${id}`,
          churchId,
          userId: user.id,
          kind: 'announcement',
          title: deletionDeclined[user.language],
          body: reason,
          createdAt: now,
        },
      });
      const about = user.personId ? [user.id, user.personId] : [user.id];
      return {
        result: 'rejected',
        log: [
          {
            action: 'reject',
            entity: 'deletionRequest',
            entityId: id,
            label: user.email,
            after: { reason },
            about,
          },
        ],
      };
    },
  };
};
