import type { Me } from '@church-directory/core';
import type { Context } from '../../context';
import type { Caller } from '../auth/caller';
import { SEES_EVERYTHING, viewPerson } from '../directory/personView';
import {
  UNDECIDED,
  viewApplication,
  viewChangeRequest,
  viewDeletionRequest,
} from '../requests/requestViews';

/** One that awaits its decision comes before them all. */
const LATEST_FIRST = { decidedAt: { sort: 'desc', nulls: 'first' } } as const;

export async function describeCaller({ db }: Context, caller: Caller): Promise<Me> {
  const { church, hiddenFields, followedPersonIds, ...user } = caller;
  const [person, application, deletion] = await Promise.all([
    user.personId
      ? db.person.findUnique({
          where: { id: user.personId },
          include: {
            changeRequests: {
              where: { OR: [{ requestedBy: user.id }, { status: { in: UNDECIDED } }] },
              orderBy: LATEST_FIRST,
              take: 2,
            },
          },
        })
      : null,
    db.application.findFirst({
      where: { userId: user.id },
      orderBy: LATEST_FIRST,
    }),
    db.deletionRequest.findFirst({ where: { userId: user.id, status: 'open' } }),
  ]);
  const requests = person?.changeRequests.map(viewChangeRequest) ?? [];
  return {
    user,
    church: church && {
      id: church.id,
      name: church.name,
      timeZone: church.timeZone,
      ...(user.role === 'admin' && { joinCode: church.joinCode }),
    },
    person: person && viewPerson(person, SEES_EVERYTHING),
    application: application && viewApplication(application),
    pendingRequest: requests.find(({ status }) => UNDECIDED.includes(status)) ?? null,
    lastDecidedRequest: requests.find(({ status }) => !UNDECIDED.includes(status)) ?? null,
    deletionRequest: deletion && viewDeletionRequest(deletion, user.id),
  };
}
